import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useBooking } from '@/api/bookings';
import { useCreateJob, useJob } from '@/api/jobs';
import type { Booking, Job } from '@/api/schema.generated';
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
import { parseVehicleDescription } from '@/components/quotes/vehicle-description';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { useCurrentGarage, useCurrentUser } from '@/context/account-context';
import { useHasColleagues } from '@/hooks/use-has-colleagues';
import { useGarageCountryCode, useSelectedLocation } from '@/hooks/use-selected-location';
import { showSuccessToast } from '@/lib/toasts';
import { QuoteCheckInSummary } from '../quotes/quote-check-in-summary';
import { createJobSchema, getPromisedInstant } from './job-schema';
import { MoreJobFields } from './more-job-fields';

function JobForm({
  booking,
  quote,
  customerId,
  vehicleId,
}: {
  booking?: Booking;
  /** The quote that becomes the job. */
  quote?: Job;
  customerId?: string;
  vehicleId?: string;
}): ReactElement {
  const navigation = useNavigation();
  const { staff } = useCurrentUser();
  const selectedLocation = useSelectedLocation();
  const { locations } = useCurrentGarage();
  const countryCode = useGarageCountryCode();
  const { data: staffMembers = [] } = useStaff();
  const hasColleagues = useHasColleagues();
  const createJob = useCreateJob();
  const confirmReading = useIntakeOdometerCheck();
  const source = booking ?? quote;

  const form = useAppForm({
    schema: createIntakeSchema(createJobSchema(locations), countryCode),
    defaultValues: {
      ...BLANK_INTAKE,
      ...parseVehicleDescription(quote?.quote?.vehicleDescription),
      locationId: source?.locationId ?? selectedLocation?.id,
      customerId: source?.customerId ?? customerId ?? null,
      vehicleId: source?.vehicleId ?? vehicleId ?? null,
      mechanicId: staff?.role === 'mechanic' ? staff.id : null,
      complaint: [quote?.complaint ?? booking?.serviceName, booking?.note]
        .filter(Boolean)
        .join(': '),
      promisedDate: '',
      promisedTime: '',
    },
    confirmSubmission: confirmReading,
    onSubmit: (values) =>
      createJob({
        ...createIntakeInput(values),
        bookingId: booking?.id,
        quoteId: quote?.id,
        // The sole staff member is not asked, and the Hours report needs the job's mechanic.
        mechanicId: hasColleagues ? values.mechanicId : staff?.id,
        complaint: values.complaint,
        odometerIn: values.odometer,
        promisedAt: getPromisedInstant(values, locations),
      }),
    onSuccess(job) {
      showSuccessToast(`${job.number} opened`);
      // The quote's card may be below this screen, and has the job's ID.
      const createAction = quote ? StackActions.popTo : StackActions.replace;
      navigation.dispatch(createAction('JobCard', { jobId: job.id }));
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
      {quote && <QuoteCheckInSummary job={quote} />}
      {source?.customerId ? (
        <ExistingCustomerSections
          customerId={source.customerId}
          searchText=""
          hasOdometer
          isVehicleChoiceRequired
        />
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
        {hasColleagues && (
          <ChipsField
            control={control}
            name="mechanicId"
            label="Mechanic"
            options={[{ value: null, label: 'Decide later' }, ...mechanicOptions]}
          />
        )}
      </Section>
      <MoreJobFields />
    </FormContent>
  );
}

function QuoteJobForm({ quoteId, booking }: { quoteId: string; booking?: Booking }): ReactElement {
  return (
    <QueryState query={useJob(quoteId)} shape="form">
      {(quote) => <JobForm booking={booking} quote={quote} />}
    </QueryState>
  );
}

function BookingJobForm({ booking }: { booking: Booking }): ReactElement {
  // The submission clears `booking.quoteId`, which must not remount the form before `onSuccess`.
  const [quoteId] = useState(booking.quoteId);
  return quoteId ? (
    <QuoteJobForm quoteId={quoteId} booking={booking} />
  ) : (
    <JobForm booking={booking} />
  );
}

function BookingJobScreen({ bookingId }: { bookingId: string }): ReactElement {
  const query = useBooking(bookingId);
  return (
    <Screen header={<ScreenHeader title="New job card" subtitle={query.data?.locationName} />}>
      <QueryState query={query} shape="form">
        {(booking) => <BookingJobForm booking={booking} />}
      </QueryState>
    </Screen>
  );
}

export function NewJobScreen({
  route,
}: StaticScreenProps<
  { customerId?: string; vehicleId?: string; bookingId?: string; quoteId?: string } | undefined
>): ReactElement {
  const selectedLocation = useSelectedLocation();
  if (route.params?.quoteId) {
    return (
      <Screen header={<ScreenHeader title="New job card" subtitle="From a quote" />}>
        <QuoteJobForm quoteId={route.params.quoteId} />
      </Screen>
    );
  }
  if (route.params?.bookingId) {
    return <BookingJobScreen bookingId={route.params.bookingId} />;
  }
  return (
    <Screen header={<ScreenHeader title="New job card" subtitle={selectedLocation?.name} />}>
      <JobForm customerId={route.params?.customerId} vehicleId={route.params?.vehicleId} />
    </Screen>
  );
}
