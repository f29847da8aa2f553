import type { ReactElement } from 'react';
import * as yup from 'yup';
import { DateTimeField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import { type ClosurePeriod, countClosureDays } from '@/components/locations/closure-periods';
import { addCalendarDays } from '@/lib/dates';

const MAX_DATE_COUNT = 366;

function createClosureSchema(
  today: string,
  remainingDateCount: number,
): yup.ObjectSchema<ClosurePeriod> {
  return yup.object({
    firstDate: yup
      .string()
      .required('Choose a day')
      .test('future', 'Choose today or a later day', (date) => !date || date >= today),
    lastDate: yup
      .string()
      .defined()
      .test(
        'order',
        'The last day can’t be before the first',
        (date, { parent }) => !date || date >= parent.firstDate,
      )
      .test(
        'limit',
        `A location can have at most ${MAX_DATE_COUNT} closure dates`,
        (_date, { parent }) => !parent.firstDate || countClosureDays(parent) <= remainingDateCount,
      ),
  });
}

interface ClosureSheetProps {
  today: string;
  dates: string[];
  onChange: (dates: string[]) => void;
  onClose: () => void;
}

export function ClosureSheet({ today, dates, onChange, onClose }: ClosureSheetProps): ReactElement {
  const form = useAppForm({
    schema: createClosureSchema(today, MAX_DATE_COUNT - dates.length),
    defaultValues: { firstDate: '', lastDate: '' },
    onSubmit: (period) => Promise.resolve(period),
    onSuccess(period) {
      const newDates = Array.from({ length: countClosureDays(period) }, (_, index) =>
        addCalendarDays(period.firstDate, index),
      );
      onChange([...new Set([...dates, ...newDates])].sort());
      onClose();
    },
  });
  const { control } = form;
  return (
    <FormSheet
      title="Add a closure"
      subtitle="Nobody can book on these days."
      form={form}
      submitLabel="Add these dates"
      onClose={onClose}
    >
      <DateTimeField control={control} name="firstDate" label="First day closed" mode="date" />
      <DateTimeField
        control={control}
        name="lastDate"
        label="Last day closed"
        mode="date"
        hint="Leave it empty for a single day."
      />
    </FormSheet>
  );
}
