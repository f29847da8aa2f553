import { InvoiceScreen } from '@/screens/garage/invoices/invoice-screen';

export const invoiceRoutes = {
  Invoice: { screen: InvoiceScreen, linking: 'invoices/:invoiceId' },
};
