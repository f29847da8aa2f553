import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { hasMoreVehicles, useCustomerVehicle } from '@/api/customer-vehicles';
import { useMarkQuoteLost, useUpdateQuote } from '@/api/quotes';
import type { Vehicle } from '@/api/schema.generated';
import { ChipsField, DateTimeField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { Chips } from '@/components/ui/chips';
import { CustomerVehicleList } from '@/components/vehicles/customer-vehicle-list';
import { useCurrentTime } from '@/hooks/use-current-time';
import { addCalendarDays, formatDateAtTime, getCalendarDate } from '@/lib/dates';
import { longTextSchema } from '@/lib/field-schemas';
import { formatModelAndPlate } from '@/lib/vehicles';
import {
  ComplaintField,
  complaintSchema,
  VehicleDescriptionField,
  vehicleDescriptionSchema,
} from './quote-fields';
import type { QuoteProps } from './quote-props';

const DEFAULT_EXTENSION_DAYS = 14;

const LOST_REASON_OPTIONS = ['Too expensive', 'Went elsewhere', 'No reply', 'No longer needed'].map(
  (reason) => ({ value: reason, label: reason }),
);

const editSchema = yup.object({
  complaint: complaintSchema,
  vehicleId: yup.string().nullable().defined(),
  vehicleDescription: yup
    .string()
    .defined()
    .when('vehicleId', { is: null, then: () => vehicleDescriptionSchema }),
});

const lossSchema = yup.object({ reason: longTextSchema.required('Choose or enter a reason') });

interface QuoteSheetProps extends QuoteProps {
  onClose: () => void;
}

export function EditQuoteSheet({ job, quote, onClose }: QuoteSheetProps): ReactElement {
  const updateQuote = useUpdateQuote(job.id);
  const serverValues = {
    complaint: job.complaint,
    vehicleId: job.vehicleId,
    vehicleDescription: quote.vehicleDescription ?? '',
  };
  const form = useAppForm({
    schema: editSchema,
    defaultValues: serverValues,
    serverValues,
    onSubmit: ({ complaint, vehicleId, vehicleDescription }) =>
      updateQuote({ complaint, ...(vehicleId ? { vehicleId } : { vehicleDescription }) }),
    onSuccess: onClose,
  });
  const { control } = form;
  const selectedVehicleId = useWatch({ control, name: 'vehicleId' });
  const { customer, vehicle: selectedVehicle } = useCustomerVehicle(
    job.customerId,
    selectedVehicleId,
  );

  function renderVehicleField(vehicles: Vehicle[]): ReactElement | null {
    const options = [
      ...vehicles.map((vehicle) => ({
        value: vehicle.id,
        label: formatModelAndPlate(vehicle),
      })),
      ...(quote.hasVehicle ? [] : [{ value: null, label: 'Another vehicle' }]),
    ];
    const hasChoice = options.length > 1 || (customer && hasMoreVehicles(customer));
    return hasChoice ? (
      <ChipsField control={control} name="vehicleId" label="Vehicle" options={options} />
    ) : null;
  }

  return (
    <FormSheet title="Edit quote" form={form} submitLabel="Save" onClose={onClose}>
      <FormProvider {...form}>
        {!quote.booking && customer && (
          <CustomerVehicleList customer={customer} selectedVehicle={selectedVehicle} isPicker>
            {renderVehicleField}
          </CustomerVehicleList>
        )}
        {selectedVehicleId === null && <VehicleDescriptionField />}
        <ComplaintField />
      </FormProvider>
    </FormSheet>
  );
}

export function QuoteExpirySheet({ job, quote, onClose }: QuoteSheetProps): ReactElement {
  const updateQuote = useUpdateQuote(job.id);
  const currentDate = getCalendarDate(useCurrentTime(), job.timeZone);
  const form = useAppForm({
    schema: yup.object({
      expiryDate: yup
        .string()
        .defined()
        .test('future', 'Choose today or a later day', (date) => date >= currentDate),
    }),
    defaultValues: {
      expiryDate: quote.isExpired
        ? addCalendarDays(currentDate, DEFAULT_EXTENSION_DAYS)
        : quote.expiryDate,
    },
    onSubmit: updateQuote,
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title="Expiry date"
      subtitle="The last day that the customer can accept these prices."
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <DateTimeField control={form.control} name="expiryDate" label="Valid until" mode="date" />
    </FormSheet>
  );
}

export function QuoteLossSheet({ job, quote, onClose }: QuoteSheetProps): ReactElement {
  const markQuoteLost = useMarkQuoteLost(job.id);
  const form = useAppForm({
    schema: lossSchema,
    defaultValues: { reason: '' },
    onSubmit: (values) => markQuoteLost(values.reason),
    onSuccess: onClose,
  });
  const { control, setValue } = form;
  const reason = useWatch({ control, name: 'reason' });
  return (
    <FormSheet
      title="Why was it lost?"
      subtitle={
        quote.booking
          ? `This cancels the ${formatDateAtTime(quote.booking.start, job.timeZone)} booking.`
          : 'The customer can’t accept it unless you reopen it.'
      }
      form={form}
      submitLabel="Close as lost"
      submitVariant="danger"
      onClose={onClose}
    >
      <Chips
        label="Common reasons"
        options={LOST_REASON_OPTIONS}
        value={reason}
        onChange={(value) => setValue('reason', value, { shouldValidate: true })}
        isWrapping
      />
      <TextField control={control} name="reason" label="Reason" hint="Only staff see this." />
    </FormSheet>
  );
}
