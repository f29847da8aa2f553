import * as yup from 'yup';
import type { AllocationInput, OpenInvoice } from '@/api/schema.generated';
import { createLedgerAmountSchema } from '../payments/payment-schema';

export interface AllocationValues {
  amount: number;
  /** Empty while the server allocates `amount` to the oldest invoice first. */
  allocations: { invoice: OpenInvoice; amount?: number }[];
}

export function createAllocationsSchema(
  currency: string,
): yup.Schema<AllocationValues['allocations']> {
  return yup
    .array(
      yup.object({
        invoice: yup.mixed<OpenInvoice>().required(),
        amount: createLedgerAmountSchema(currency).max(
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
