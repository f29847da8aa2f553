import { InvoiceScreen } from '@/screens/garage/invoices/invoice-screen';
import { InvoicesScreen } from '@/screens/garage/invoices/invoices-screen';

export const invoiceRoutes = {
  Invoices: { screen: InvoicesScreen, linking: 'invoices' },
  Invoice: { screen: InvoiceScreen, linking: 'invoices/:invoiceId' },
};
