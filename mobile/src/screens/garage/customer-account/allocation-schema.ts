import * as yup from 'yup';
import type { AllocationInput, CustomerAccount, OpenInvoice } from '@/api/schema.generated';
import { getMoneyDecimals } from '@/lib/money';
import { createLedgerAmountSchema } from '../payments/payment-schema';

export interface AllocationValues {
  amount: number;
  /** Empty while the server allocates `amount` to the oldest invoice first. */
  allocations: { invoice: OpenInvoice; amount?: number }[];
}

/** The decimals of `currency`, or more if a stored balance has more. */
export function getAccountDecimals({ currency, balance, openInvoices }: CustomerAccount): number {
  const storedAmounts = [balance, ...openInvoices.map((invoice) => invoice.balance)];
  return Math.max(...storedAmounts.map((amount) => getMoneyDecimals(currency, amount)));
}

export function createAllocationsSchema(
  decimalCount: number,
): yup.Schema<AllocationValues['allocations']> {
  return yup
    .array(
      yup.object({
        invoice: yup.mixed<OpenInvoice>().required(),
        amount: createLedgerAmountSchema(decimalCount).max(
          yup.ref<number>('invoice.balance'),
          'That is more than is left on this invoice',
        ),
      }),
    )
    .required();
}

export function createAllocationInput(
  allocations: AllocationValues['allocations'],
): AllocationInput {
  return allocations.length === 0
    ? {}
    : {
        allocations: allocations.map(({ invoice, amount = 0 }) => ({
          invoiceId: invoice.id,
          amount,
        })),
      };
}
