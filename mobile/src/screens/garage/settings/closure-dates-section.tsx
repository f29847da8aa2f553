import { differenceInCalendarDays, parseISO } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import * as yup from 'yup';
import { DateTimeField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import {
  type ClosurePeriod,
  formatClosurePeriod,
  groupClosureDates,
} from '@/components/locations/closure-periods';
import { ListCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { addCalendarDays } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import type { LocationFormValues } from './location-form-schema';

const MAX_DATE_COUNT = 366;

function countDays({ firstDate, lastDate }: ClosurePeriod): number {
  return lastDate ? differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate)) + 1 : 1;
}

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
        (_date, { parent }) => !parent.firstDate || countDays(parent) <= remainingDateCount,
      ),
  });
}

interface ClosureSheetProps {
  today: string;
  dates: string[];
  onChange: (dates: string[]) => void;
  onClose: () => void;
}

function ClosureSheet({ today, dates, onChange, onClose }: ClosureSheetProps): ReactElement {
  const form = useAppForm({
    schema: createClosureSchema(today, MAX_DATE_COUNT - dates.length),
    defaultValues: { firstDate: '', lastDate: '' },
    onSubmit: (period) => Promise.resolve(period),
    onSuccess(period) {
      const newDates = Array.from({ length: countDays(period) }, (_, index) =>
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

interface ClosureDatesSectionProps {
  control: Control<LocationFormValues>;
  /** The location's current `YYYY-MM-DD` date. */
  today: string;
}

export function ClosureDatesSection({ control, today }: ClosureDatesSectionProps): ReactElement {
  const { value: dates, onChange } = useController({ control, name: 'closureDates' }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function removePeriod({ firstDate, lastDate }: ClosurePeriod): void {
    onChange(dates.filter((date) => date < firstDate || date > lastDate));
  }

  return (
    <Section
      title="Closure dates"
      action={{ label: 'Add closure', onPress: () => setIsSheetOpen(true) }}
    >
      <ListCard>
        {groupClosureDates(dates).map((period) => (
          <ListRow
            key={period.firstDate}
            title={formatClosurePeriod(period)}
            subtitle={formatCount(countDays(period), 'day')}
            control={
              <IconButton
                icon="trash-2"
                label={`Remove ${formatClosurePeriod(period)}`}
                onPress={() => removePeriod(period)}
              />
            }
          />
        ))}
        {dates.length === 0 && (
          <ListRow
            title="No closures planned"
            subtitle="Add holidays, so that nobody books them."
            leading={<IconTile icon="calendar-xmark" color={colors.textMuted} />}
          />
        )}
      </ListCard>
      {isSheetOpen && (
        <ClosureSheet
          today={today}
          dates={dates}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
