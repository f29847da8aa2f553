import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import type { Service } from '@/api/schema.generated';
import { useCreateService, useUpdateService } from '@/api/services';
import { FieldRow } from '@/components/form/field-frame';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { useCurrentGarage } from '@/context/account-context';
import { useGarageCountryCode } from '@/hooks/use-selected-location';
import { showSuccessToast } from '@/lib/toasts';
import { getDefaultOdometerUnit } from '@/lib/vehicles';
import { ServiceMoreFields } from './service-more-fields';
import { ServicePartsField } from './service-parts-field';
import { createServiceSchema } from './service-schema';

interface ServiceSheetProps {
  /** Absent for a new service. */
  service?: Service;
  defaultLabourRate?: number;
  onClose: () => void;
}

export function ServiceSheet({
  service,
  defaultLabourRate,
  onClose,
}: ServiceSheetProps): ReactElement {
  const { id, isArchived } = service ?? {};
  const { currency } = useCurrentGarage();
  const createService = useCreateService();
  const updateService = useUpdateService();
  const defaultUnit = getDefaultOdometerUnit(useGarageCountryCode());
  const serverValues = service && {
    name: service.name,
    defaultLabourHours: service.defaultLabourHours,
    labourRate: service.labourRate,
    taxable: service.taxable,
    parts: service.parts,
    intervalMonths: service.intervalMonths ?? undefined,
    intervalDistance: service.intervalDistance ?? undefined,
    intervalUnit: service.intervalDistance ? service.intervalUnit : defaultUnit,
  };
  const form = useAppForm({
    schema: createServiceSchema(currency),
    defaultValues: serverValues ?? {
      name: '',
      defaultLabourHours: 1,
      labourRate: defaultLabourRate,
      taxable: true,
      parts: [],
      intervalUnit: defaultUnit,
    },
    serverValues,
    onSubmit({ intervalMonths = null, intervalDistance = null, ...values }) {
      const intervalUnit = intervalDistance ? values.intervalUnit : undefined;
      const input = { ...values, intervalMonths, intervalDistance, intervalUnit };
      return id ? updateService({ ...input, id, isArchived: false }) : createService(input);
    },
    onSuccess() {
      showSuccessToast(isArchived ? 'Service restored' : 'Service saved');
      onClose();
    },
  });
  const { control } = form;

  async function archiveService(serviceId: string): Promise<void> {
    await updateService({ id: serviceId, isArchived: true });
    showSuccessToast('Service archived');
    onClose();
  }

  return (
    <FormSheet
      title={id ? 'Edit service' : 'Add a service'}
      form={form}
      submitLabel={isArchived ? 'Restore service' : 'Save service'}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" />
      <FieldRow>
        <TextField
          control={control}
          name="defaultLabourHours"
          label="Usual time"
          kind="decimal"
          unit="hours"
        />
        <TextField
          control={control}
          name="labourRate"
          label="Hourly rate"
          kind="money"
          unit={currency}
        />
      </FieldRow>
      <ServicePartsField control={control} />
      <FormProvider {...form}>
        <ServiceMoreFields
          isInitiallyExpanded={
            service?.taxable === false ||
            Boolean(service?.intervalMonths ?? service?.intervalDistance)
          }
        />
      </FormProvider>
      {id !== undefined && !isArchived && (
        <Button
          label="Archive service"
          icon="archive"
          variant="secondary"
          onPress={() => archiveService(id)}
        />
      )}
    </FormSheet>
  );
}
