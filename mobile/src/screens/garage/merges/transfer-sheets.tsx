import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import * as yup from 'yup';
import { useCustomer } from '@/api/customers';
import type { Vehicle, VehicleTransferInput } from '@/api/schema.generated';
import type { ApiMutation } from '@/api/use-api-mutation';
import { createCustomerSchema, CustomerFields } from '@/components/customers/customer-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { useGarageCountryCode } from '@/hooks/use-selected-location';

interface TransferSheetProps {
  sellerName: string;
  subtitle: string | undefined;
  onSubmit: ApiMutation<VehicleTransferInput, Vehicle>;
  onSuccess: (vehicle: Vehicle) => void;
  onClose: () => void;
}

function TransferEffects({ sellerName }: { sellerName: string }): ReactElement {
  return (
    <Column gap="none">
      <ListRow
        title={`Archived for ${sellerName}`}
        subtitle="They keep their past jobs and invoices. Your service reminders to them end."
        leading={<IconTile icon="box-archive" />}
      />
      <ListRow
        title="Only staff see the whole history"
        subtitle="Neither customer sees the other’s jobs."
        leading={<IconTile icon="lock" />}
      />
    </Column>
  );
}

export function ExistingBuyerSheet({
  buyerId,
  sellerName,
  onSubmit,
  onSuccess,
  ...sheetProps
}: TransferSheetProps & { buyerId: string }): ReactElement {
  const { data: buyer } = useCustomer(buyerId);
  const form = useAppForm({
    schema: yup.object(),
    defaultValues: {},
    onSubmit: () => onSubmit({ newCustomerId: buyerId }),
    onSuccess,
  });
  return (
    <FormSheet
      {...sheetProps}
      title={`Transfer to ${buyer?.name ?? 'this customer'}`}
      form={form}
      submitLabel="Transfer vehicle"
    >
      <TransferEffects sellerName={sellerName} />
    </FormSheet>
  );
}

export function NewBuyerSheet({
  sellerName,
  onSubmit,
  onSuccess,
  onSelectExisting,
  ...sheetProps
}: TransferSheetProps & { onSelectExisting: (customerId: string) => void }): ReactElement {
  const form = useAppForm({
    schema: createCustomerSchema(useGarageCountryCode()),
    defaultValues: { name: '', phone: '' },
    onSubmit: (newCustomer) => onSubmit({ newCustomer }),
    onSuccess,
  });
  return (
    <FormSheet
      {...sheetProps}
      title="Transfer to a new customer"
      form={form}
      submitLabel="Transfer vehicle"
    >
      <FormProvider {...form}>
        <CustomerFields onSelectExisting={onSelectExisting} />
      </FormProvider>
      <TransferEffects sellerName={sellerName} />
    </FormSheet>
  );
}
