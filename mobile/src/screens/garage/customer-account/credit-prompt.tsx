import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useCustomerPayments, useRefundCustomer } from '@/api/customer-accounts';
import type { CustomerAccount } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useCanBill, useIsAdmin } from '@/context/account-context';
import { formatMoney } from '@/lib/money';
import { PaymentFormSheet } from '../payments/payment-form-sheet';
import { usePaymentLocation } from './use-payment-location';

/** Stays mounted without credit, so that a sheet that refunded all of it can complete. */
export function CreditPrompt({
  customerId,
  account,
}: {
  customerId: string;
  account: CustomerAccount;
}): ReactElement {
  const { credit, applicableCredit, currency } = account;
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const canBill = useCanBill();
  const refundCustomer = useRefundCustomer(customerId);
  const { data: payments } = useCustomerPayments(customerId);
  const { locationId, locationField } = usePaymentLocation();
  const [isRefundSheetOpen, setIsRefundSheetOpen] = useState(false);
  const canApplyCredit = applicableCredit > 0;
  const creditText = `${formatMoney(credit, currency)} of unused credit`;
  return (
    <>
      {canBill && credit > 0 && (
        <PromptCard
          icon="wallet"
          color={colors.success}
          title={creditText}
          message={
            canApplyCredit
              ? 'It’s already off the balance. Use it to pay an open invoice.'
              : 'You can use it on their next invoice.'
          }
        >
          {isAdmin && (
            <Button
              label="Refund credit"
              variant="secondary"
              isCompact
              isFlexible
              onPress={() => setIsRefundSheetOpen(true)}
            />
          )}
          {canApplyCredit && (
            <Button
              label="Use credit"
              variant="tinted"
              isCompact
              isFlexible
              onPress={() => navigation.navigate('ApplyCredit', { customerId })}
            />
          )}
          {!isAdmin && !canApplyCredit && <Text variant="caption">An admin can refund it.</Text>}
        </PromptCard>
      )}
      {isRefundSheetOpen && (
        <PaymentFormSheet
          kind="refund"
          title="Refund credit"
          subtitle={creditText}
          currency={currency}
          defaultAmount={credit}
          defaultMethod={payments?.find(({ kind }) => kind === 'payment')?.method}
          onSubmit={(input) => refundCustomer({ ...input, locationId })}
          onClose={() => setIsRefundSheetOpen(false)}
        >
          {locationField}
        </PaymentFormSheet>
      )}
    </>
  );
}
