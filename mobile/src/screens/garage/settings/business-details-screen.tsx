import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUpdateGarage } from '@/api/garages';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import {
  BusinessNameField,
  businessSchema,
  CurrencyAndTaxFields,
} from '@/components/garage/business-fields';
import { Banner } from '@/components/ui/banner';
import { Section } from '@/components/ui/section';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { createNumberSchema, shortTextSchema } from '@/lib/field-schemas';
import { showSuccessToast } from '@/lib/toasts';

const detailsSchema = businessSchema.shape({
  taxId: shortTextSchema.max(64, 'Use at most 64 characters'),
  paymentTermsDays: createNumberSchema({ min: 0, max: 365 }).required('Enter the days, or 0'),
});

export function BusinessDetailsScreen(): ReactElement {
  const navigation = useNavigation();
  const { id, name, currency, taxRatePct, taxId, paymentTermsDays } = useCurrentGarage();
  const updateGarage = useUpdateGarage(id);
  const serverValues = { name, currency, taxRatePct, taxId: taxId ?? '', paymentTermsDays };
  const form = useAppForm({
    schema: detailsSchema,
    defaultValues: serverValues,
    serverValues,
    onSubmit: updateGarage,
    onSuccess() {
      showSuccessToast('Business details saved');
      navigation.goBack();
    },
  });
  const { control } = form;
  return (
    <FormScreen title="Business details" form={form} submitLabel="Save details">
      <BusinessNameField />
      <CurrencyAndTaxFields />
      <Section title="Invoices">
        <TextField
          control={control}
          name="taxId"
          label="Tax ID (optional)"
          kind="code"
          hint="Printed on every invoice."
        />
        <TextField
          control={control}
          name="paymentTermsDays"
          label="Payment due after"
          kind="integer"
          unit="days"
          hint="0 means due on receipt."
        />
      </Section>
      <Banner
        icon="info"
        color={colors.blue}
        message="Issued invoices never change, and a job keeps the tax rate of its first estimate."
      />
    </FormScreen>
  );
}
