import { type ReactElement, useEffect, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useDirectoryLocation } from '@/api/directory';
import { useSlots } from '@/api/slots';
import { FieldError, type FieldProps } from '@/components/form/field-frame';
import { DateTimeDialog } from '@/components/ui/date-time-dialog';
import { QueryState } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatCalendarDate, getCalendarDate, hasDeviceUtcOffset } from '@/lib/dates';
import { SlotGrid } from './slot-grid';
import { WeekStrip } from './week-strip';

interface SlotSourceProps {
  locationId: string;
  timeZone: string;
  /** The booking being rescheduled, which does not count against capacity. */
  excludedBookingId?: string;
  /** Only the starts at which this service fits are offered. */
  serviceId?: string;
  /** Overrides the hours of `serviceId`. */
  labourHours?: number;
  /** For staff: also offers the slots without a free bay, and no call to the garage. */
  canOverbook?: boolean;
  /** `YYYY-MM-DD`. Defaults to the first day that has an open slot. */
  initialDate?: string;
  /** Clears `value` when its slot is no longer open. Not for a form whose write fills the slot. */
  isClearedWhenTaken?: boolean;
}

interface SlotPickerProps extends SlotSourceProps {
  /** The `start` of the selected slot. Empty text means none; changing the day clears it. */
  value: string;
  onChange: (start: string) => void;
  errorMessage?: string;
}

function SlotPicker({
  locationId,
  timeZone,
  excludedBookingId,
  serviceId,
  labourHours,
  canOverbook,
  initialDate = '',
  isClearedWhenTaken,
  value,
  onChange,
  errorMessage,
}: SlotPickerProps): ReactElement {
  const now = useCurrentTime();
  const today = getCalendarDate(now, timeZone);
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasSelectedDate = selectedDate >= today;
  const work = { excludedBookingId, serviceId, labourHours };
  const { data: todaySlots } = useSlots(
    locationId,
    { ...work, date: today },
    { enabled: !hasSelectedDate },
  );
  const firstOpenDate = todaySlots?.items.length === 0 ? (todaySlots.nextOpenDate ?? today) : today;
  const date = hasSelectedDate ? selectedDate : firstOpenDate;
  const query = useSlots(locationId, {
    ...work,
    date,
    shouldIncludeFull: canOverbook ? 'true' : undefined,
  });
  const { data: location } = useDirectoryLocation(locationId);
  const year = date.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';

  const isTaken = value !== '' && query.data?.items.every(({ start }) => start !== value);

  useEffect(() => {
    if (isTaken && isClearedWhenTaken) {
      onChange('');
    }
  }, [isTaken, isClearedWhenTaken, onChange]);

  function selectSlot(start: string): void {
    setSelectedDate(date);
    onChange(start);
  }

  function selectDate(nextDate: string): void {
    setSelectedDate(nextDate);
    if (nextDate !== date) {
      onChange('');
    }
  }

  return (
    <>
      <Section
        title={formatCalendarDate(date, { month: 'long', year })}
        action={{ label: 'Pick a date', onPress: () => setIsDialogOpen(true) }}
      >
        <WeekStrip
          value={date}
          onChange={selectDate}
          today={today}
          minimumDate={today}
          schedules={location && [location]}
          areClosedDatesDisabled
        />
        <QueryState query={query} isInline>
          {(slots) => (
            <SlotGrid
              slots={slots}
              timeZone={timeZone}
              phone={canOverbook ? null : (location?.phone ?? null)}
              value={value}
              onChange={selectSlot}
              onDateChange={selectDate}
            />
          )}
        </QueryState>
        {query.data?.items.some(({ freeBayCount }) => freeBayCount === 0) && (
          <Text variant="caption">Crossed-out times are full. You can still book one.</Text>
        )}
        <FieldError message={errorMessage} />
        {!hasDeviceUtcOffset(timeZone, now) && (
          <Text variant="caption">Times are in the garage’s time zone.</Text>
        )}
      </Section>
      {isDialogOpen && (
        <DateTimeDialog
          label="Pick a date"
          mode="date"
          value={date}
          minimumDate={today}
          onChange={selectDate}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

/** A `SlotPicker` for a form field that holds the slot's `start`. */
export function SlotField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Pick<FieldProps<Values>, 'control' | 'name'> & SlotSourceProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SlotPicker
      {...props}
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}
