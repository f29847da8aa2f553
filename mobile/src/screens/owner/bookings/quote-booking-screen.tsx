import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useCustomerJob } from '@/api/customer-jobs';
import { useBookOwnQuote } from '@/api/quotes';
import type { CustomerJob } from '@/api/schema.generated';
import { FormContent } from '@/components/form/form-screen';
import { useAppForm } from '@/components/form/use-app-form';
import { quoteBookingSchema } from '@/components/quotes/quote-booking-schema';
import { QuoteRequestFields } from '@/components/quotes/quote-request-fields';
import { parseVehicleDescription } from '@/components/quotes/vehicle-description';
import { ListCard } from '@/components/ui/card';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { showSuccessToast } from '@/lib/toasts';
import { VehicleChoice } from './vehicle-choice';

function RequestForm({ job }: { job: CustomerJob }): ReactElement {
  const navigation = useNavigation();
  const bookQuote = useBookOwnQuote(job.id);
  const hasVehicleChoice = Boolean(job.quote?.vehicleDescription);
  const form = useAppForm({
    schema: quoteBookingSchema.shape({
      vehicleId: hasVehicleChoice
        ? yup.string().required('Choose the vehicle to bring')
        : yup.string().defined(),
    }),
    defaultValues: { start: '', note: '', vehicleId: job.ownerVehicleId ?? '' },
    onSubmit: ({ vehicleId, ...values }) =>
      bookQuote({ ...values, ...(hasVehicleChoice && { vehicleId }) }),
    onSuccess() {
      showSuccessToast('Request sent', { hasCheckmark: true });
      navigation.dispatch(StackActions.popTo('OwnerJob', { jobId: job.id }));
    },
  });
  return (
    <FormContent form={form} submitLabel="Request this time">
      <QuoteRequestFields job={job}>
        {hasVehicleChoice && (
          <Section title="Your vehicle">
            <ListCard>
              <VehicleChoice
                initialValues={parseVehicleDescription(job.quote?.vehicleDescription)}
              />
            </ListCard>
          </Section>
        )}
      </QuoteRequestFields>
    </FormContent>
  );
}

export function QuoteBookingScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactElement {
  const query = useCustomerJob({ id: route.params.jobId });
  return (
    <Screen header={<ScreenHeader title="Pick a time" subtitle={query.data?.garageName} />}>
      <QueryState query={query} shape="form">
        {(job) => <RequestForm job={job} />}
      </QueryState>
    </Screen>
  );
}
