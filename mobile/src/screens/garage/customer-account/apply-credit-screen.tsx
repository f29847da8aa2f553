import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useApplyCredit } from '@/api/customer-accounts';
import { FormContent } from '@/components/form/form-screen';
import { useAppForm } from '@/components/form/use-app-form';
import { formatMoney } from '@/lib/money';
import { showSuccessToast } from '@/lib/toasts';
import { AmountField } from '../payments/payment-fields';
import { createPaymentAmountSchema } from '../payments/payment-schema';
import { type AccountFormProps, AccountFormScreen } from './account-form-screen';
import { AllocationFields } from './allocation-fields';
import {
  createAllocationInput,
  createAllocationsSchema,
  getAccountDecimals,
} from './allocation-schema';

function ApplyCreditForm({ customerId, account }: AccountFormProps): ReactElement {
  const { currency, credit, applicableCredit } = account;
  const navigation = useNavigation();
  const applyCredit = useApplyCredit(customerId);
  const decimalCount = getAccountDecimals(account);
  const form = useAppForm({
    schema: yup.object({
      amount: createPaymentAmountSchema(decimalCount),
      allocations: createAllocationsSchema(decimalCount),
    }),
    defaultValues: { amount: applicableCredit, allocations: [] },
    onSubmit: ({ amount, allocations }) =>
      applyCredit({ ...createAllocationInput(allocations), amount }),
    onSuccess() {
      showSuccessToast('Credit used', { hasCheckmark: true });
      navigation.goBack();
    },
  });
  return (
    <FormContent form={form} submitLabel="Pay with credit">
      <AmountField currency={currency} hint={`${formatMoney(credit, currency)} of unused credit`} />
      <AllocationFields customerId={customerId} account={account} />
    </FormContent>
  );
}

export function ApplyCreditScreen({
  route,
}: StaticScreenProps<{ customerId: string }>): ReactElement {
  return (
    <AccountFormScreen
      title="Use credit"
      customerId={route.params.customerId}
      Form={ApplyCreditForm}
    />
  );
}
