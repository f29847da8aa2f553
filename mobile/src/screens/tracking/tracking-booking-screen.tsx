import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useCustomerJob } from '@/api/customer-jobs';
import { useBookTrackedQuote } from '@/api/quotes';
import type { CustomerJob } from '@/api/schema.generated';
import { FormContent } from '@/components/form/form-screen';
import { useAppForm } from '@/components/form/use-app-form';
import { quoteBookingSchema } from '@/components/quotes/quote-booking-schema';
import { QuoteRequestFields } from '@/components/quotes/quote-request-fields';
import { parseVehicleDescription } from '@/components/quotes/vehicle-description';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { VehicleFields } from '@/components/vehicles/vehicle-fields';
import {
  BLANK_VEHICLE,
  vehicleSchema,
  type VehicleValues,
} from '@/components/vehicles/vehicle-schema';
import { showSuccessToast } from '@/lib/toasts';
import { isLinkError, LinkErrorScreen } from './link-error-screen';

type RequestValues = yup.InferType<typeof quoteBookingSchema> & Omit<VehicleValues, 'odometer'>;

function createRequestSchema(hasVehicleFields: boolean): yup.Lazy<RequestValues> {
  return yup.lazy((): yup.AnyObjectSchema =>
    yup.object({
      ...quoteBookingSchema.fields,
      ...(hasVehicleFields && vehicleSchema.omit(['odometer']).fields),
    }),
  );
}

function RequestForm({ token, job }: { token: string; job: CustomerJob }): ReactElement {
  const navigation = useNavigation();
  const bookQuote = useBookTrackedQuote(token);
  const hasVehicleFields = Boolean(job.quote?.vehicleDescription);
  const form = useAppForm({
    schema: createRequestSchema(hasVehicleFields),
    defaultValues: {
      ...(job.quote?.hasVehicle
        ? job.vehicle
        : { ...BLANK_VEHICLE, ...parseVehicleDescription(job.quote?.vehicleDescription) }),
      odometerUnit: job.odometerUnit,
      start: '',
      note: '',
    },
    onSubmit: ({ start, note, ...newVehicle }) =>
      bookQuote({ start, note, ...(hasVehicleFields && { newVehicle }) }),
    onSuccess() {
      showSuccessToast('Request sent', { hasCheckmark: true });
      navigation.dispatch(StackActions.popTo('Tracking', { token }));
    },
  });
  return (
    <FormContent form={form} submitLabel="Request this time">
      <QuoteRequestFields job={job}>
        {hasVehicleFields && (
          <Section title="Your vehicle">
            <VehicleFields hasOdometer={false} />
          </Section>
        )}
      </QuoteRequestFields>
    </FormContent>
  );
}

export function TrackingBookingScreen({
  route,
}: StaticScreenProps<{ token: string }>): ReactElement {
  const { token } = route.params;
  const query = useCustomerJob({ token });
  if (isLinkError(query.error)) {
    return <LinkErrorScreen error={query.error} sender="the garage" />;
  }
  return (
    <Screen header={<ScreenHeader title="Pick a time" subtitle={query.data?.garageName} />}>
      <QueryState query={query} shape="form">
        {(job) => <RequestForm token={token} job={job} />}
      </QueryState>
    </Screen>
  );
}
