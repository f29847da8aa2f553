import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useCreateBooking } from '@/api/bookings';
import { useServices } from '@/api/services';
import { useAllPages } from '@/api/use-all-pages';
import { SlotField } from '@/components/bookings/slot-picker';
import { SelectField } from '@/components/form/choice-fields';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { useGarageLocation } from '@/components/garage/use-garage-locations';
import { IntakeFields } from '@/components/intake/intake-fields';
import {
  BLANK_INTAKE,
  createIntakeInput,
  createIntakeSchema,
} from '@/components/intake/intake-schema';
import { useDefaultOdometerUnit } from '@/components/intake/use-intake-odometer';
import { Section } from '@/components/ui/section';
import { useGarageCountryCode, useSelectedLocation } from '@/hooks/use-selected-location';
import { showSuccessToast } from '@/lib/toasts';
import { appointmentSchema } from './appointment-schemas';
import { useBookingOverrides } from './use-booking-overrides';

export function NewAppointmentScreen({
  route,
}: StaticScreenProps<
  { date?: string; customerId?: string; vehicleId?: string } | undefined
>): ReactElement {
  const navigation = useNavigation();
  const selectedLocation = useSelectedLocation();
  const countryCode = useGarageCountryCode();
  const { data: services = [] } = useAllPages(useServices());
  const createBooking = useCreateBooking();
  const sendWithOverrides = useBookingOverrides();

  const form = useAppForm({
    schema: createIntakeSchema(appointmentSchema, countryCode),
    defaultValues: {
      ...BLANK_INTAKE,
      locationId: selectedLocation?.id,
      customerId: route.params?.customerId ?? null,
      vehicleId: route.params?.vehicleId ?? null,
      start: '',
      serviceId: '',
      note: '',
    },
    onSubmit: ({ start, serviceId, note, ...values }) =>
      sendWithOverrides((overrides) =>
        createBooking({
          ...createIntakeInput(values),
          ...overrides,
          start,
          note,
          serviceId: serviceId || null,
        }),
      ),
    onSuccess(booking) {
      showSuccessToast('Booking confirmed', { hasCheckmark: true });
      navigation.dispatch(StackActions.replace('Appointment', { bookingId: booking.id }));
    },
  });
  const { control, setValue } = form;
  const locationId = useWatch({ control, name: 'locationId' });
  const selectedServiceId = useWatch({ control, name: 'serviceId' });
  const location = useGarageLocation(locationId);
  useDefaultOdometerUnit(locationId, setValue);
  // A slot belongs to one location.
  useEffect(() => setValue('start', ''), [locationId, setValue]);

  const serviceOptions = services.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FormScreen
      title="New booking"
      subtitle={selectedLocation?.name}
      form={form}
      submitLabel="Save booking"
    >
      <IntakeFields hasOdometer={false} />
      <Section title="Work">
        <SelectField
          control={control}
          name="serviceId"
          label="Service"
          options={[{ value: '', label: 'Decide later' }, ...serviceOptions]}
        />
      </Section>
      {location && (
        <SlotField
          control={control}
          name="start"
          locationId={location.id}
          timeZone={location.timeZone}
          serviceId={selectedServiceId || undefined}
          canOverbook
          isClearedWhenTaken
          initialDate={route.params?.date}
        />
      )}
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        hint="The customer can see this."
        kind="multiline"
      />
    </FormScreen>
  );
}
