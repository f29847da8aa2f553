import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useJob } from '@/api/jobs';
import { useBookQuote } from '@/api/quotes';
import type { Job } from '@/api/schema.generated';
import { SlotField } from '@/components/bookings/slot-picker';
import { FormContent } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { ExistingCustomerSections } from '@/components/intake/existing-customer-sections';
import {
  BLANK_INTAKE,
  createIntakeInput,
  createIntakeSchema,
} from '@/components/intake/intake-schema';
import { quoteBookingSchema } from '@/components/quotes/quote-booking-schema';
import { QuoteSummaryCard } from '@/components/quotes/quote-summary-card';
import { parseVehicleDescription } from '@/components/quotes/vehicle-description';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useGarageCountryCode } from '@/hooks/use-selected-location';
import { showSuccessToast } from '@/lib/toasts';
import { useBookingOverrides } from '../appointments/use-booking-overrides';

function BookingForm({ job }: { job: Job }): ReactElement {
  const { id: jobId, locationId, customerId, vehicleId, odometerUnit } = job;
  const navigation = useNavigation();
  const countryCode = useGarageCountryCode();
  const bookQuote = useBookQuote(jobId);
  const sendWithOverrides = useBookingOverrides();
  const form = useAppForm({
    schema: createIntakeSchema(quoteBookingSchema, countryCode),
    defaultValues: {
      ...BLANK_INTAKE,
      ...parseVehicleDescription(job.quote?.vehicleDescription),
      locationId,
      customerId,
      vehicleId,
      odometerUnit,
      start: '',
      note: '',
    },
    onSubmit({ start, note, ...values }) {
      const input = createIntakeInput(values);
      const booking = { start, note, vehicleId: input.vehicleId, newVehicle: input.newVehicle };
      return sendWithOverrides((overrides) => bookQuote({ ...booking, ...overrides }));
    },
    onSuccess() {
      showSuccessToast('Booking confirmed', { hasCheckmark: true });
      navigation.dispatch(StackActions.popTo('JobCard', { jobId }));
    },
  });
  return (
    <FormContent form={form} submitLabel="Save booking">
      <QuoteSummaryCard job={job} approvedTotal={job.approvedTotal} />
      <ExistingCustomerSections
        customerId={customerId}
        searchText=""
        hasOdometer={false}
        isVehicleChoiceRequired
      />
      <SlotField
        control={form.control}
        name="start"
        locationId={locationId}
        timeZone={job.timeZone}
        labourHours={job.quote?.labourHours}
        canOverbook
      />
      <TextField
        control={form.control}
        name="note"
        label="Note (optional)"
        hint="The customer can see this."
        kind="multiline"
      />
    </FormContent>
  );
}

export function BookQuoteScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactElement {
  const query = useJob(route.params.jobId);
  return (
    <Screen header={<ScreenHeader title="Book a time" subtitle={query.data?.locationName} />}>
      <QueryState query={query} shape="form">
        {(job) => <BookingForm job={job} />}
      </QueryState>
    </Screen>
  );
}
