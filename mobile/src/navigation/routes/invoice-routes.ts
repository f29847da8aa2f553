import { ApplyCreditScreen } from '@/screens/garage/customer-account/apply-credit-screen';
import { ReceivePaymentScreen } from '@/screens/garage/customer-account/receive-payment-screen';
import { InvoiceScreen } from '@/screens/garage/invoices/invoice-screen';

export const invoiceRoutes = {
  Invoice: { screen: InvoiceScreen, linking: 'invoices/:invoiceId' },
  ReceivePayment: { screen: ReceivePaymentScreen, linking: 'customers/:customerId/payment' },
  ApplyCredit: { screen: ApplyCreditScreen, linking: 'customers/:customerId/credit' },
};
