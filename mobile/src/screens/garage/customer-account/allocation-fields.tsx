import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { CustomerAccount, OpenInvoice, PaymentPreview } from '@/api/schema.generated';
import { TextField } from '@/components/form/text-fields';
import { AmountText } from '@/components/money/amount-text';
import { Banner } from '@/components/ui/banner';
import { Card, ListCard } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { colors, opacities } from '@/constants/theme';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import type { AllocationValues } from './allocation-schema';
import { OpenInvoiceRow } from './open-invoice-row';
import { useAllocationPreview } from './use-allocation-preview';

type Allocation = PaymentPreview['allocations'][number];

function AllocatedAmount({
  allocation: { amount, remainingBalance },
  currency,
}: {
  allocation: Allocation;
  currency: string;
}): ReactElement {
  const isSettled = remainingBalance === 0;
  return (
    <Column gap="none" align="flex-end">
      <AmountText variant="label" amount={amount} currency={currency} />
      <Text variant="caption" color={isSettled ? colors.success : undefined}>
        {isSettled ? 'Pays it off' : `${formatMoney(remainingBalance, currency)} left`}
      </Text>
    </Column>
  );
}

/** Shows and edits how the form's `amount` is allocated to the open invoices. */
export function AllocationFields({
  customerId,
  account,
}: {
  customerId: string;
  account: CustomerAccount;
}): ReactElement {
  const { currency, openInvoices } = account;
  const { control, clearErrors } = useFormContext<AllocationValues>();
  const { errors } = useFormState({ control });
  const { fields, replace: replaceAllocations } = useFieldArray({ control, name: 'allocations' });
  const { amount, preview, isStale } = useAllocationPreview(customerId, account);
  const isEditing = fields.length > 0;

  function getAllocation({ id, balance }: OpenInvoice): Allocation {
    return (
      preview?.allocations.find(({ invoiceId }) => invoiceId === id) ?? {
        invoiceId: id,
        amount: 0,
        remainingBalance: balance,
      }
    );
  }

  function toggleEditing(): void {
    clearErrors('allocations');
    replaceAllocations(
      isEditing
        ? []
        : openInvoices.map((invoice) => ({ invoice, amount: getAllocation(invoice).amount })),
    );
  }

  const action = { label: isEditing ? 'Oldest first' : 'Edit split', onPress: toggleEditing };
  if (isEditing) {
    return (
      <Section title="Goes to" subtitle="Your own split" action={action}>
        {preview && amount !== null && preview.amount !== amount && (
          <Banner
            icon="alert-triangle"
            color={errors.allocations ? colors.danger : colors.warning}
            message={`The split adds up to ${formatMoney(preview.amount, currency)}, but the amount is ${formatMoney(amount, currency)}.`}
          />
        )}
        <Card>
          {fields.map(({ id, invoice }, index) => (
            <TextField
              key={id}
              control={control}
              name={`allocations.${index}.amount`}
              label={joinDetails(invoice.number, invoice.plate)}
              hint={`${formatMoney(invoice.balance, currency)} left to pay`}
              kind="money"
              unit={currency}
              selectTextOnFocus
            />
          ))}
        </Card>
      </Section>
    );
  }
  return (
    <Section
      title="Goes to"
      subtitle="Oldest invoice first"
      action={openInvoices.length > 1 ? action : undefined}
    >
      <View aria-busy={isStale} style={isStale && styles.stale}>
        <ListCard>
          {openInvoices.length === 0 && <ListRow title="Nothing is left to pay" />}
          {openInvoices.map((invoice) => (
            <OpenInvoiceRow
              key={invoice.id}
              invoice={invoice}
              trailing={<AllocatedAmount allocation={getAllocation(invoice)} currency={currency} />}
            />
          ))}
        </ListCard>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: opacities.disabled },
});
