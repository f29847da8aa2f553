import type { Invoice, Payment } from '@/api/schema.generated';
import type { MenuEntry } from '@/components/ui/menu-sheet';
import { formatCalendarDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { formatPaymentTitle } from '../payments/payment-messages';
import { PAYMENT_METHOD_APPEARANCE } from './invoice-messages';

/** A `Payment` identifies its correction sheet. */
export type InvoiceSheetKey =
  | 'actionMenu'
  | 'refundMenu'
  | 'paymentMenu'
  | 'payment'
  | 'credit'
  | 'writeOff'
  | 'void'
  | Payment;

type SheetOpener = (sheetKey: InvoiceSheetKey) => void;

function createCreditItem({ total, credited }: Invoice, openSheet: SheetOpener): MenuEntry {
  return (
    credited < total && {
      title: 'Reduce the bill',
      subtitle: 'A credit note for goodwill or a returned part',
      icon: 'tag',
      onPress: () => openSheet('credit'),
    }
  );
}

export function listActionItems(invoice: Invoice, openSheet: SheetOpener): MenuEntry[] {
  if (invoice.status === 'void') {
    return [];
  }
  return [
    invoice.paid > 0
      ? {
          title: 'Refund',
          subtitle: 'Return money, or correct a mistyped payment',
          icon: 'rotate-left',
          onPress: () => openSheet('refundMenu'),
        }
      : createCreditItem(invoice, openSheet),
    invoice.balance > 0 && {
      title: 'Write off the debt',
      subtitle: 'Stop collecting what is left to pay',
      icon: 'eraser',
      onPress: () => openSheet('writeOff'),
    },
    invoice.credited === 0 && {
      title: 'Correct the invoice',
      subtitle:
        invoice.paid > 0
          ? 'Void and reissue it, keeping its payments'
          : 'Void it, then change the work and reissue it',
      icon: 'ban',
      isDestructive: true,
      onPress: () => openSheet('void'),
    },
  ];
}

export function listRefundItems(invoice: Invoice, openSheet: SheetOpener): MenuEntry[] {
  const onlyPayment = invoice.payments.length === 1 ? invoice.payments[0] : undefined;
  return [
    {
      title: 'The payment was wrong',
      subtitle: 'Correct or remove it, on its original date',
      icon: 'pen',
      onPress: () => openSheet(onlyPayment ?? 'paymentMenu'),
    },
    createCreditItem(invoice, openSheet),
  ];
}

export function listPaymentItems(
  { payments, currency }: Invoice,
  openSheet: SheetOpener,
): MenuEntry[] {
  return payments.map((payment) => ({
    title: `${formatPaymentTitle(payment)} of ${formatMoney(payment.amount, currency)}`,
    subtitle: joinDetails(formatCalendarDate(payment.date), payment.reference),
    icon: PAYMENT_METHOD_APPEARANCE[payment.method].icon,
    onPress: () => openSheet(payment),
  }));
}
