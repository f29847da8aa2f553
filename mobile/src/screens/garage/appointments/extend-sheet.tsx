import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { useRescheduleBooking } from '@/api/bookings';
import type { BookingDetail } from '@/api/schema.generated';
import { formatBookingEnd, getEndDate } from '@/components/bookings/booking-times';
import { ChipsField } from '@/components/form/choice-fields';
import { FieldFrame } from '@/components/form/field-frame';
import { FormSheet } from '@/components/form/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import { Chips } from '@/components/ui/chips';
import { formatDateAtTime, formatShortDate, formatTime } from '@/lib/dates';
import { showSuccessToast } from '@/lib/toasts';
import { useBookingOverrides } from './use-booking-overrides';

const extensionSchema = yup.object({ end: yup.string().required('Choose an end time') });

export function ExtendSheet({
  booking,
  onClose,
}: {
  booking: BookingDetail;
  onClose: () => void;
}): ReactElement {
  const { timeZone } = booking;
  const rescheduleBooking = useRescheduleBooking(booking.id);
  const sendWithOverrides = useBookingOverrides();
  const form = useAppForm({
    schema: extensionSchema,
    defaultValues: { end: booking.end },
    onSubmit: (values) =>
      sendWithOverrides((overrides) => rescheduleBooking({ ...values, ...overrides })),
    onSuccess(updatedBooking) {
      showSuccessToast(`Booked until ${formatBookingEnd(updatedBooking)}`);
      onClose();
    },
  });
  const endDate = getEndDate(useWatch({ control: form.control, name: 'end' }), timeZone);
  const ends = [...new Set([...booking.permittedEnds, ...booking.laterDayEnds])]
    .sort()
    .map((end) => ({ end, date: getEndDate(end, timeZone) }));
  const dates = [...new Set(ends.map(({ date }) => date))];

  function listEnds(selectedDate: string): string[] {
    return ends.filter(({ date }) => date === selectedDate).map(({ end }) => end);
  }

  return (
    <FormSheet
      title="Change the end time"
      subtitle={`Starts ${formatDateAtTime(booking.start, timeZone)}`}
      form={form}
      submitLabel="Save end time"
      onClose={onClose}
    >
      <FieldFrame label="Last day">
        <Chips
          label="Last day"
          options={dates.map((date) => ({ value: date, label: formatShortDate(date) }))}
          value={endDate}
          onChange={(date) =>
            form.setValue('end', listEnds(date).at(-1) ?? booking.end, { shouldDirty: true })
          }
        />
      </FieldFrame>
      <ChipsField
        control={form.control}
        name="end"
        label="Keep the bay until"
        hint={booking.status === 'requested' ? undefined : 'The customer is told of a later end.'}
        options={listEnds(endDate).map((end) => ({ value: end, label: formatTime(end, timeZone) }))}
      />
    </FormSheet>
  );
}
