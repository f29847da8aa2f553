import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useBooking } from '@/api/bookings';
import { useCreateJob } from '@/api/jobs';
import type { Booking } from '@/api/schema.generated';
import { useStaff } from '@/api/staff';
import { ChipsField } from '@/components/form/choice-fields';
import { FormContent } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { ExistingCustomerSections } from '@/components/intake/existing-customer-sections';
import { IntakeFields } from '@/components/intake/intake-fields';
import {
  BLANK_INTAKE,
  createIntakeInput,
  createIntakeSchema,
} from '@/components/intake/intake-schema';
import {
  useDefaultOdometerUnit,
  useIntakeOdometerCheck,
} from '@/components/intake/use-intake-odometer';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { useCurrentGarage, useCurrentUser } from '@/context/account-context';
import { useGarageCountryCode, useSelectedLocation } from '@/hooks/use-selected-location';
import { showSuccessToast } from '@/lib/toasts';
import { createJobSchema, getPromisedInstant } from './job-schema';
import { MoreJobFields } from './more-job-fields';

function JobForm({
  booking,
  customerId,
  vehicleId,
}: {
  booking?: Booking;
  customerId?: string;
  vehicleId?: string;
}): ReactElement {
  const navigation = useNavigation();
  const { staff } = useCurrentUser();
  const selectedLocation = useSelectedLocation();
  const { locations } = useCurrentGarage();
  const countryCode = useGarageCountryCode();
  const { data: staffMembers = [] } = useStaff();
  const createJob = useCreateJob();
  const confirmReading = useIntakeOdometerCheck();

  const form = useAppForm({
    schema: createIntakeSchema(createJobSchema(locations), countryCode),
    defaultValues: {
      ...BLANK_INTAKE,
      locationId: booking?.locationId ?? selectedLocation?.id,
      customerId: booking?.customerId ?? customerId ?? null,
      vehicleId: booking?.vehicleId ?? vehicleId ?? null,
      mechanicId: staff?.role === 'mechanic' ? staff.id : null,
      complaint: [booking?.serviceName, booking?.note].filter(Boolean).join(': '),
      promisedDate: '',
      promisedTime: '',
    },
    confirmSubmission: confirmReading,
    onSubmit: (values) =>
      createJob({
        ...createIntakeInput(values),
        bookingId: booking?.id,
        mechanicId: values.mechanicId,
        complaint: values.complaint,
        odometerIn: values.odometer,
        promisedAt: getPromisedInstant(values, locations),
      }),
    onSuccess(job) {
      showSuccessToast(`${job.number} opened`);
      navigation.dispatch(StackActions.replace('JobCard', { jobId: job.id }));
    },
  });
  const { control, setValue } = form;
  const [locationId, mechanicId] = useWatch({ control, name: ['locationId', 'mechanicId'] });
  useDefaultOdometerUnit(locationId, setValue);

  const mechanicOptions = staffMembers
    .filter((member) => member.locationIds.includes(locationId))
    .map((member) => ({ value: member.id, label: member.name }));

  // The selected mechanic has no chip unless assigned to the selected location.
  const isMechanicUnavailable = staffMembers.some(
    (member) => member.id === mechanicId && !member.locationIds.includes(locationId),
  );
  useEffect(() => {
    if (isMechanicUnavailable) {
      setValue('mechanicId', null);
    }
  }, [isMechanicUnavailable, setValue]);

  return (
    <FormContent form={form} submitLabel="Open job card">
      {booking ? (
        <ExistingCustomerSections customerId={booking.customerId} searchText="" hasOdometer />
      ) : (
        <IntakeFields hasOdometer />
      )}
      <Section title="Work">
        <TextField
          control={control}
          name="complaint"
          label="What the customer reported"
          kind="multiline"
        />
        <ChipsField
          control={control}
          name="mechanicId"
          label="Mechanic"
          options={[{ value: null, label: 'Decide later' }, ...mechanicOptions]}
        />
      </Section>
      <MoreJobFields />
    </FormContent>
  );
}

function BookingJobScreen({ bookingId }: { bookingId: string }): ReactElement {
  const query = useBooking(bookingId);
  return (
    <Screen header={<ScreenHeader title="New job card" subtitle={query.data?.locationName} />}>
      <QueryState query={query} shape="form">
        {(booking) => <JobForm booking={booking} />}
      </QueryState>
    </Screen>
  );
}

export function NewJobScreen({
  route,
}: StaticScreenProps<
  { customerId?: string; vehicleId?: string; bookingId?: string } | undefined
>): ReactElement {
  const selectedLocation = useSelectedLocation();
  if (route.params?.bookingId) {
    return <BookingJobScreen bookingId={route.params.bookingId} />;
  }
  return (
    <Screen header={<ScreenHeader title="New job card" subtitle={selectedLocation?.name} />}>
      <JobForm customerId={route.params?.customerId} vehicleId={route.params?.vehicleId} />
    </Screen>
  );
}
