import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useReceivePayment } from '@/api/customer-accounts';
import { FormContent } from '@/components/form/form-screen';
import { useAppForm } from '@/components/form/use-app-form';
import { formatMoney } from '@/lib/money';
import { formatCount, joinDetails } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';
import { PaymentFields } from '../payments/payment-fields';
import { DEFAULT_PAYMENT_VALUES, usePaymentSchema } from '../payments/payment-schema';
import { type AccountFormProps, AccountFormScreen } from './account-form-screen';
import { AllocationFields } from './allocation-fields';
import {
  createAllocationInput,
  createAllocationsSchema,
  getAccountDecimals,
} from './allocation-schema';
import { usePaymentLocation } from './use-payment-location';

function ReceivePaymentForm({ customerId, account }: AccountFormProps): ReactElement {
  const { currency, balance, invoiceBalance, credit, openInvoices } = account;
  const navigation = useNavigation();
  const receivePayment = useReceivePayment(customerId);
  const { locationId, locationField } = usePaymentLocation(openInvoices[0]?.locationId);
  const decimalCount = getAccountDecimals(account);
  const form = useAppForm({
    schema: usePaymentSchema(decimalCount).shape({
      allocations: createAllocationsSchema(decimalCount),
    }),
    defaultValues: {
      ...DEFAULT_PAYMENT_VALUES,
      amount: balance > 0 ? balance : invoiceBalance,
      allocations: [],
    },
    onSubmit: ({ allocations, ...values }) =>
      receivePayment({ ...createAllocationInput(allocations), ...values, locationId }),
    onSuccess() {
      showSuccessToast('Payment recorded', { hasCheckmark: true });
      navigation.goBack();
    },
  });
  return (
    <FormContent form={form} submitLabel="Confirm payment">
      <PaymentFields
        currency={currency}
        amountHint={joinDetails(
          `${formatMoney(invoiceBalance, currency)} open on ${formatCount(openInvoices.length, 'invoice')}`,
          credit > 0 && `${formatMoney(credit, currency)} of unused credit`,
        )}
      >
        {locationField}
      </PaymentFields>
      <AllocationFields customerId={customerId} account={account} />
    </FormContent>
  );
}

export function ReceivePaymentScreen({
  route,
}: StaticScreenProps<{ customerId: string }>): ReactElement {
  return (
    <AccountFormScreen
      title="Receive payment"
      customerId={route.params.customerId}
      Form={ReceivePaymentForm}
    />
  );
}
