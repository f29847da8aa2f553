import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useRescheduleBooking } from '@/api/bookings';
import type { BookingDetail } from '@/api/schema.generated';
import { ChipsField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import { formatTime } from '@/lib/dates';
import { showSuccessToast } from '@/lib/toasts';

const extensionSchema = yup.object({ end: yup.string().required('Choose an end time') });

export function ExtendSheet({
  booking,
  onClose,
}: {
  booking: BookingDetail;
  onClose: () => void;
}): ReactElement {
  const rescheduleBooking = useRescheduleBooking(booking.id);
  const form = useAppForm({
    schema: extensionSchema,
    defaultValues: { end: booking.end },
    onSubmit: rescheduleBooking,
    onSuccess({ end, timeZone }) {
      showSuccessToast(`Booked until ${formatTime(end, timeZone)}`);
      onClose();
    },
  });
  const options = booking.permittedEnds.map((end) => ({
    value: end,
    label: formatTime(end, booking.timeZone),
  }));
  return (
    <FormSheet
      title="Change the end time"
      subtitle={`Starts at ${formatTime(booking.start, booking.timeZone)}`}
      form={form}
      submitLabel="Save end time"
      onClose={onClose}
    >
      <ChipsField control={form.control} name="end" label="Keep the bay until" options={options} />
    </FormSheet>
  );
}
