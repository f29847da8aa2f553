import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBooking, useRescheduleBooking } from '@/api/bookings';
import type { Booking } from '@/api/schema.generated';
import { SlotField } from '@/components/bookings/slot-picker';
import { FormContent } from '@/components/form/form-screen';
import { useAppForm } from '@/components/form/use-app-form';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { InitialsTile } from '@/components/ui/tiles';
import { formatDateAtTime, getCalendarDate } from '@/lib/dates';
import { showSuccessToast } from '@/lib/toasts';
import { startSchema } from './appointment-schemas';
import { useBookingOverrides } from './use-booking-overrides';

function RescheduleForm({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();
  const rescheduleBooking = useRescheduleBooking(booking.id);
  const sendWithOverrides = useBookingOverrides();
  const { timeZone, customerName } = booking;
  const form = useAppForm({
    schema: startSchema,
    defaultValues: { start: '' },
    onSubmit: (values) =>
      sendWithOverrides((overrides) => rescheduleBooking({ ...values, ...overrides })),
    onSuccess({ start }) {
      showSuccessToast(`Moved to ${formatDateAtTime(start, timeZone)}`);
      navigation.goBack();
    },
  });
  return (
    <FormContent
      form={form}
      submitLabel={booking.status === 'requested' ? 'Move and confirm' : 'Move booking'}
    >
      <ListCard>
        <ListRow
          title={customerName}
          subtitle={`Currently ${formatDateAtTime(booking.start, timeZone)}`}
          leading={<InitialsTile name={customerName} />}
        />
      </ListCard>
      <SlotField
        control={form.control}
        name="start"
        locationId={booking.locationId}
        timeZone={timeZone}
        excludedBookingId={booking.id}
        canOverbook
        initialDate={getCalendarDate(booking.start, timeZone)}
      />
    </FormContent>
  );
}

export function RescheduleAppointmentScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactElement {
  const query = useBooking(route.params.bookingId);
  return (
    <Screen header={<ScreenHeader title="Reschedule" subtitle={query.data?.locationName} />}>
      <QueryState query={query}>{(booking) => <RescheduleForm booking={booking} />}</QueryState>
    </Screen>
  );
}
