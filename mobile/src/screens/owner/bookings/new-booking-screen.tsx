import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useRequestBooking } from '@/api/own-bookings';
import type { Vehicle } from '@/api/schema.generated';
import { useOwnVehicles } from '@/api/vehicles';
import { useAppForm } from '@/components/form/use-app-form';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { showSuccessToast } from '@/lib/toasts';
import { BookingForm } from './booking-form';
import {
  type BookingPrefill,
  bookingSchema,
  getListedServiceId,
  UNLISTED_SERVICE_ID,
} from './booking-schema';
import { GarageSearch } from './garage-search';

/** Holds the form's values, so that they survive choosing another garage. */
function BookingSteps({
  vehicles,
  locationId = '',
  note = '',
  ...prefill
}: BookingPrefill & { vehicles: Vehicle[] }): ReactElement {
  const navigation = useNavigation();
  const requestBooking = useRequestBooking();
  const defaultVehicleId = vehicles.length === 1 ? vehicles[0]?.id : prefill.vehicleId;
  const form = useAppForm({
    schema: bookingSchema,
    defaultValues: {
      locationId,
      vehicleId: defaultVehicleId ?? '',
      serviceId: prefill.serviceId ?? (note === '' ? '' : UNLISTED_SERVICE_ID),
      start: '',
      note,
    },
    onSubmit: ({ serviceId, ...values }) =>
      requestBooking({
        ...values,
        serviceId: getListedServiceId(serviceId),
      }),
    onSuccess({ id }) {
      showSuccessToast('Request sent', { hasCheckmark: true });
      navigation.dispatch(StackActions.replace('OwnerBooking', { bookingId: id }));
    },
  });
  const selectedLocationId = useWatch({ control: form.control, name: 'locationId' });

  return selectedLocationId ? (
    <BookingForm form={form} locationId={selectedLocationId} />
  ) : (
    <GarageSearch
      hasUnsavedChanges={form.hasUnsavedChanges}
      onSelect={(id) => form.setValue('locationId', id)}
    />
  );
}

export function NewBookingScreen({
  route,
}: StaticScreenProps<BookingPrefill | undefined>): ReactElement {
  const query = useOwnVehicles();
  if (query.data) {
    return <BookingSteps {...route.params} vehicles={query.data} />;
  }
  return (
    <Screen header={<ScreenHeader title="Book a visit" />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
