import type { Payment } from '@/api/schema.generated';
import { PAYMENT_METHOD_APPEARANCE } from '../invoices/invoice-messages';

export function getPaymentNoun({ kind, isDeposit }: Pick<Payment, 'kind' | 'isDeposit'>): string {
  return isDeposit ? 'deposit' : kind;
}

/** Returns text such as "Cheque payment" or "Cash deposit". */
export function formatPaymentTitle(
  payment: Pick<Payment, 'kind' | 'isDeposit' | 'method'>,
): string {
  return `${PAYMENT_METHOD_APPEARANCE[payment.method].label} ${getPaymentNoun(payment)}`;
}
