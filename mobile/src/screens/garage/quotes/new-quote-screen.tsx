import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useCreateQuote } from '@/api/quotes';
import { FormScreen } from '@/components/form/form-screen';
import { useAppForm } from '@/components/form/use-app-form';
import { IntakeFields } from '@/components/intake/intake-fields';
import {
  BLANK_INTAKE,
  createIntakeInput,
  createIntakeSchema,
} from '@/components/intake/intake-schema';
import { Section } from '@/components/ui/section';
import { useGarageCountryCode, useSelectedLocation } from '@/hooks/use-selected-location';
import { showSuccessToast } from '@/lib/toasts';
import {
  ComplaintField,
  complaintSchema,
  VehicleDescriptionField,
  vehicleDescriptionSchema,
} from './quote-fields';

const quoteSchema = yup.object({
  complaint: complaintSchema,
  vehicleDescription: yup.string().defined(),
});
const describedVehicleSchema = yup.object({ vehicleDescription: vehicleDescriptionSchema });

export function NewQuoteScreen({
  route,
}: StaticScreenProps<{ customerId?: string; vehicleId?: string } | undefined>): ReactElement {
  const navigation = useNavigation();
  const selectedLocation = useSelectedLocation();
  const countryCode = useGarageCountryCode();
  const createQuote = useCreateQuote();
  const form = useAppForm({
    schema: createIntakeSchema(quoteSchema, countryCode, describedVehicleSchema),
    defaultValues: {
      ...BLANK_INTAKE,
      ...route.params,
      locationId: selectedLocation?.id,
      vehicleDescription: '',
      complaint: '',
    },
    onSubmit: ({ complaint, vehicleDescription, ...values }) =>
      createQuote({
        ...createIntakeInput(values),
        ...(values.vehicleId === null && { newVehicle: undefined, vehicleDescription }),
        complaint,
      }),
    onSuccess({ id, number }) {
      showSuccessToast(`${number} started`);
      navigation.dispatch(StackActions.replace('JobCard', { jobId: id }));
    },
  });
  return (
    <FormScreen
      title="New quote"
      subtitle={selectedLocation?.name}
      form={form}
      submitLabel="Start quote"
    >
      <IntakeFields hasOdometer={false} newVehicleFields={<VehicleDescriptionField />} />
      <Section title="Work">
        <ComplaintField />
      </Section>
    </FormScreen>
  );
}
