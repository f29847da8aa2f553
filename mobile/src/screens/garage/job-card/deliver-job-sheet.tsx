import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import * as yup from 'yup';
import { useServicePlan } from '@/api/reminders';
import type { Job } from '@/api/schema.generated';
import { SwitchField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { formatPartList } from '@/components/jobs/job-messages';
import { Banner } from '@/components/ui/banner';
import { useOdometerCheck } from '@/components/vehicles/use-odometer-check';
import { colors } from '@/constants/theme';
import { longTextSchema } from '@/lib/field-schemas';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import {
  createNextServiceInput,
  createNextServiceValues,
  NextServiceFields,
  nextServiceSchema,
} from './next-service-fields';
import type { StageSheetProps } from './stage-note-sheet';

const deliverySchema = nextServiceSchema.shape({
  note: longTextSchema,
  shouldUseRemainingParts: yup.boolean().required(),
});

function getPaymentWarning({
  invoice,
  currency,
  totals,
  depositTotal,
  amountDue,
}: Job): string | null {
  if (invoice) {
    return invoice.balance > 0 && !invoice.isOnAccount
      ? `${formatMoney(invoice.balance, currency)} is still unpaid.`
      : null;
  }
  if (depositTotal > 0) {
    return `This job has not been invoiced yet. After the deposit, ${formatMoney(amountDue, currency)} is left to pay.`;
  }
  return totals.total > 0 ? 'This job has not been invoiced or paid yet.' : null;
}

export function DeliverJobSheet({ job, onSubmit, onClose }: StageSheetProps): ReactElement {
  const warning = getPaymentWarning(job);
  const unusedLines = job.lineItems.filter(
    (line) => line.status === 'approved' && line.partId !== null && !line.isUsed,
  );
  const { data: plan } = useServicePlan(job.id);
  const confirmReading = useOdometerCheck();
  const defaultValues = {
    odometer: job.odometerIn,
    hasNextService: true,
    dueDate: '',
    distance: undefined,
    note: '',
    shouldUseRemainingParts: unusedLines.length > 0,
  };
  const form = useAppForm({
    schema: deliverySchema,
    defaultValues,
    serverValues: plan && { ...defaultValues, ...createNextServiceValues(plan) },
    confirmSubmission: ({ odometer }) =>
      confirmReading(odometer, { odometer: job.odometerIn, odometerUnit: job.odometerUnit }),
    onSubmit: ({ note, shouldUseRemainingParts, ...values }) =>
      onSubmit({
        note,
        shouldUseRemainingParts,
        odometer: values.odometer,
        nextService: createNextServiceInput(values),
      }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title="Hand over the vehicle"
      subtitle={joinDetails(formatVehicleName(job.vehicle), job.customerName)}
      form={form}
      submitLabel="Mark as delivered"
      onClose={onClose}
    >
      {warning !== null && (
        <Banner icon="alert-triangle" color={colors.warning} message={warning} />
      )}
      <TextField
        control={form.control}
        name="odometer"
        label="Odometer"
        kind="integer"
        unit={job.odometerUnit}
      />
      <FormProvider {...form}>
        <NextServiceFields unit={job.odometerUnit} plan={plan} />
      </FormProvider>
      {unusedLines.length > 0 && (
        <SwitchField
          control={form.control}
          name="shouldUseRemainingParts"
          label="Mark remaining parts as used"
          hint={formatPartList(unusedLines)}
        />
      )}
      <TextField
        control={form.control}
        name="note"
        label="Message for the customer (optional)"
        kind="multiline"
      />
    </FormSheet>
  );
}
