import { useWatch } from 'react-hook-form';
import type { Schema } from 'yup';
import { usePaymentPreview } from '@/api/customer-accounts';
import type { CustomerAccount, PaymentPreview } from '@/api/schema.generated';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { createPaymentAmountSchema } from '../payments/payment-schema';
import {
  type AllocationValues,
  createAllocationInput,
  createAllocationsSchema,
  getAccountDecimals,
} from './allocation-schema';

interface AllocationPreview {
  /** Null while the field is invalid. */
  amount: number | null;
  preview: PaymentPreview | undefined;
  /** True while `preview` belongs to earlier values. */
  isStale: boolean;
}

function parseValue<Value>(schema: Schema<Value>, value: unknown): Value | null {
  return schema.isValidSync(value) ? schema.validateSync(value) : null;
}

/** The server's allocation of the surrounding form's `AllocationValues`. */
export function useAllocationPreview(
  customerId: string,
  account: CustomerAccount,
): AllocationPreview {
  const { invoiceBalance, openInvoices } = account;
  const decimalCount = getAccountDecimals(account);
  const currentValues = useWatch<AllocationValues, ['amount', 'allocations']>({
    name: ['amount', 'allocations'],
  });
  const debouncedValues = useDebouncedValue(currentValues);
  const amount = parseValue(
    createPaymentAmountSchema(decimalCount).max(invoiceBalance),
    debouncedValues[0],
  );
  const allocations = parseValue(createAllocationsSchema(decimalCount), debouncedValues[1]);
  const automaticInput = amount === null ? null : { amount };
  const isSplitPayable = allocations?.every(({ invoice, amount: share = 0 }) =>
    openInvoices.some(({ id, balance }) => id === invoice.id && share <= balance),
  );
  const splitInput = allocations && isSplitPayable ? createAllocationInput(allocations) : null;
  const input = allocations?.length === 0 ? automaticInput : splitInput;
  const query = usePaymentPreview(customerId, openInvoices, input);
  return {
    amount,
    preview: query.data,
    isStale: query.isPlaceholderData || query.isLoading || currentValues !== debouncedValues,
  };
}
