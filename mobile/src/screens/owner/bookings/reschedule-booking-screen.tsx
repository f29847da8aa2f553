import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { useOwnBooking, useRescheduleOwnBooking } from '@/api/own-bookings';
import type { OwnBooking } from '@/api/schema.generated';
import { SlotField } from '@/components/bookings/slot-picker';
import { FormContent } from '@/components/form/form-screen';
import { useAppForm } from '@/components/form/use-app-form';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { IconTile } from '@/components/ui/tiles';
import { formatDateAtTime, getCalendarDate } from '@/lib/dates';
import { showSuccessToast } from '@/lib/toasts';
import { startSchema } from './booking-schema';
import { formatRequestLabel } from './booking-messages';

function RescheduleForm({ booking }: { booking: OwnBooking }): ReactElement {
  const { id, locationId, timeZone } = booking;
  const navigation = useNavigation();
  const rescheduleBooking = useRescheduleOwnBooking(id);
  const form = useAppForm({
    schema: yup.object({
      start: startSchema.notOneOf([booking.start], 'You already have this time'),
    }),
    defaultValues: { start: '' },
    onSubmit: rescheduleBooking,
    onSuccess() {
      showSuccessToast('New time requested', { hasCheckmark: true });
      navigation.goBack();
    },
  });
  const start = useWatch({ control: form.control, name: 'start' });
  return (
    <FormContent
      form={form}
      submitLabel={start ? formatRequestLabel(start, timeZone) : 'Request new time'}
    >
      <ListCard>
        <ListRow
          title={formatDateAtTime(booking.start, timeZone)}
          subtitle="Your current time. A new one replaces it, and the garage has to confirm it."
          leading={<IconTile icon="calendar-day" />}
        />
      </ListCard>
      <SlotField
        control={form.control}
        name="start"
        isClearedWhenTaken
        locationId={locationId}
        timeZone={timeZone}
        excludedBookingId={id}
        initialDate={getCalendarDate(booking.start, timeZone)}
      />
    </FormContent>
  );
}

export function RescheduleBookingScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactElement {
  const query = useOwnBooking(route.params.bookingId);
  return (
    <Screen header={<ScreenHeader title="Choose a new time" subtitle={query.data?.garageName} />}>
      <QueryState query={query}>{(booking) => <RescheduleForm booking={booking} />}</QueryState>
    </Screen>
  );
}
