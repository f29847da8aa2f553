import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { Customer, Job } from '@/api/schema.generated';
import { FieldError } from '@/components/form/field-frame';
import { ListCard } from '@/components/ui/card';
import { RadioRow } from '@/components/ui/radio-row';
import { Section } from '@/components/ui/section';
import { formatMoney } from '@/lib/money';
import type { JobEditValues } from './job-edit-schema';

/** `customer` is the one that replaces the customer of `job`. */
export function DepositMoveField({
  job,
  customer,
}: {
  job: Job;
  customer: Customer;
}): ReactElement {
  const { field, fieldState } = useController<JobEditValues>({ name: 'shouldMoveDeposits' });
  const { value, onChange } = field;
  const title = `Does the ${formatMoney(job.depositTotal, job.currency)} deposit move too?`;
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title}>
        <ListCard>
          <RadioRow
            title="Yes, it stays with the job"
            subtitle={`It counts as paid by ${customer.name}`}
            isSelected={value === true}
            onPress={() => onChange(true)}
          />
          <RadioRow
            title="No, it becomes credit"
            subtitle={`${job.customerName} keeps it`}
            isSelected={value === false}
            onPress={() => onChange(false)}
          />
        </ListCard>
      </View>
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}
