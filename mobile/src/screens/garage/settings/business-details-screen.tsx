import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUpdateGarage } from '@/api/garages';
import type { Location } from '@/api/schema.generated';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import {
  BusinessNameField,
  businessSchema,
  CurrencyAndTaxFields,
} from '@/components/garage/business-fields';
import { paymentTermsDaysSchema } from '@/components/garage/payment-terms';
import { taxIdSchema } from '@/components/garage/tax-fields';
import { Banner } from '@/components/ui/banner';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { emailSchema } from '@/lib/field-schemas';
import { showSuccessToast } from '@/lib/toasts';

const detailsSchema = businessSchema.shape({
  email: emailSchema,
  taxId: taxIdSchema,
  paymentTermsDays: paymentTermsDaysSchema.required('Enter the days, or 0'),
});

function describeLocationTaxes(locations: Location[]): string {
  const names = locations.filter(({ taxes }) => taxes).map(({ name }) => name);
  return names.length > 0
    ? `This tax rate doesn’t apply at locations with their own taxes: ${names.join(', ')}.`
    : 'For several taxes, or a tax on parts only, edit the location.';
}

export function BusinessDetailsScreen(): ReactElement {
  const navigation = useNavigation();
  const garage = useCurrentGarage();
  const updateGarage = useUpdateGarage(garage.id);
  const serverValues = {
    name: garage.name,
    email: garage.email ?? '',
    currency: garage.currency,
    taxName: garage.taxName,
    taxRatePct: garage.taxRatePct,
    isTaxInclusive: garage.isTaxInclusive,
    taxId: garage.taxId ?? '',
    paymentTermsDays: garage.paymentTermsDays,
  };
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
      <TextField
        control={control}
        name="email"
        label="Email for replies (optional)"
        kind="email"
        hint="Replies to emailed documents go here. If blank, they go to the admin’s sign-in email."
      />
      <CurrencyAndTaxFields />
      <Text variant="caption">{describeLocationTaxes(garage.locations)}</Text>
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
        message="Issued invoices never change, and a job keeps the taxes of its first estimate."
      />
    </FormScreen>
  );
}
