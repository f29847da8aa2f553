import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import {
  type ClosurePeriod,
  countClosureDays,
  formatClosurePeriod,
  groupClosureDates,
} from '@/components/locations/closure-periods';
import { ListCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { formatCount } from '@/lib/text';
import { ClosureSheet } from './closure-sheet';
import type { LocationFormValues } from './location-form-schema';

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
            subtitle={formatCount(countClosureDays(period), 'day')}
            leading={<IconTile icon="calendar-xmark" color={colors.warning} />}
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
            leading={<IconTile icon="calendar-xmark" />}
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
