import type { ReactElement } from 'react';
import * as yup from 'yup';
import { DateTimeField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import type { DateRange } from './period-rules';

const dateRangeSchema = yup.object({
  from: yup.string().required('Choose a day'),
  to: yup
    .string()
    .required('Choose a day')
    .test(
      'order',
      'The last day can’t be before the first',
      (date, { parent }) => !date || date >= parent.from,
    ),
});

interface DateRangeSheetProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ range, onChange, onClose }: DateRangeSheetProps): ReactElement {
  const form = useAppForm({
    schema: dateRangeSchema,
    defaultValues: range,
    onSubmit: (values) => Promise.resolve(values),
    onSuccess(values) {
      onChange(values);
      onClose();
    },
  });
  return (
    <FormSheet title="Choose dates" form={form} submitLabel="Use these dates" onClose={onClose}>
      <DateTimeField control={form.control} name="from" label="First day" mode="date" />
      <DateTimeField control={form.control} name="to" label="Last day" mode="date" />
    </FormSheet>
  );
}
