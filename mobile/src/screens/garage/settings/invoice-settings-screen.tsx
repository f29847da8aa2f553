import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import * as yup from 'yup';
import { useGarage, useUpdateGarage } from '@/api/garages';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { Banner } from '@/components/ui/banner';
import { Section } from '@/components/ui/section';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { createNumberSchema, shortTextSchema } from '@/lib/field-schemas';
import { showSuccessToast } from '@/lib/toasts';

const paragraphSchema = shortTextSchema.max(1000, 'Use at most 1,000 characters');

const settingsSchema = yup.object({
  invoiceTitle: shortTextSchema.max(40, 'Use at most 40 characters').required('Enter a title'),
  nextInvoiceNumber: createNumberSchema({ min: 1, max: 99_999_999 }).required('Enter a number'),
  invoiceFooter: paragraphSchema,
  paymentInstructions: paragraphSchema,
  paymentUrl: shortTextSchema
    .max(500, 'Use at most 500 characters')
    .matches(/^https:\/\/[^\s/?#@]+([/?#]\S*)?$/i, {
      message: 'Enter a link that starts with https://',
      excludeEmptyString: true,
    }),
});

export function InvoiceSettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const garage = useCurrentGarage();
  const updateGarage = useUpdateGarage(garage.id);
  const { refetch: refetchGarage } = useGarage(garage.id);
  // Issuing an invoice changes `nextInvoiceNumber` without a `garage` event.
  useEffect(() => void refetchGarage(), [refetchGarage]);
  const serverValues = {
    invoiceTitle: garage.invoiceTitle,
    nextInvoiceNumber: garage.nextInvoiceNumber,
    invoiceFooter: garage.invoiceFooter ?? '',
    paymentInstructions: garage.paymentInstructions ?? '',
    paymentUrl: garage.paymentUrl ?? '',
  };
  const form = useAppForm({
    schema: settingsSchema,
    defaultValues: serverValues,
    serverValues,
    // An unchanged `nextInvoiceNumber` is omitted, because an invoice may have used it meanwhile.
    onSubmit: ({ nextInvoiceNumber, ...values }) =>
      updateGarage({
        ...values,
        ...(nextInvoiceNumber !== garage.nextInvoiceNumber && { nextInvoiceNumber }),
      }),
    onSuccess() {
      showSuccessToast('Invoice settings saved');
      navigation.goBack();
    },
  });
  const { control } = form;
  return (
    <FormScreen title="Invoices" form={form} submitLabel="Save settings">
      <TextField
        control={control}
        name="invoiceTitle"
        label="Title"
        hint="Some countries require “Tax invoice”."
      />
      <TextField
        control={control}
        name="nextInvoiceNumber"
        label="Next invoice number"
        kind="integer"
        hint="Raise it to continue an old series. Once an invoice uses it, you can’t go back to a lower number."
      />
      <TextField
        control={control}
        name="invoiceFooter"
        label="Footer (optional)"
        kind="multiline"
        hint="Your warranty terms and registration details."
      />
      <Section title="How to pay" subtitle="On invoices and on the customer’s page">
        <TextField
          control={control}
          name="paymentInstructions"
          label="Payment instructions (optional)"
          kind="multiline"
          hint="Your bank details, or what you take at the desk."
        />
        <TextField
          control={control}
          name="paymentUrl"
          label="Payment link (optional)"
          kind="url"
          placeholder="https://"
          hint="Your own payment page. You still record each payment here."
        />
      </Section>
      <Banner icon="info" color={colors.blue} message="Issued invoices never change." />
    </FormScreen>
  );
}
