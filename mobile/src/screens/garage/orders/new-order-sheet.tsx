import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { useCreatePartOrders } from '@/api/part-orders';
import type { PartOrdersInput, Supplier } from '@/api/schema.generated';
import { useSuppliers } from '@/api/suppliers';
import { DateTimeField, SwitchField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { suggestPromisedTime } from '@/components/jobs/promised-time-rules';
import { useAllLocations } from '@/context/account-context';
import { showSuccessToast } from '@/lib/toasts';
import { deliverySchema, getExpectedAt, orderQtySchema } from './order-schemas';
import { SupplierField } from './supplier-field';

const newOrderSchema = deliverySchema.shape({
  shouldEmail: yup.boolean().required(),
  items: yup.array(yup.object({ qty: orderQtySchema })).required(),
});

export interface OrderDraft {
  locationId: string;
  items: (PartOrdersInput['items'][number] & { description: string; purpose?: string })[];
  supplier?: Supplier | null;
  shouldEmail?: boolean;
}

export function NewOrderSheet({
  draft,
  onClose,
}: {
  draft: OrderDraft;
  onClose: () => void;
}): ReactElement {
  const location = useAllLocations().find(({ id }) => id === draft.locationId);
  const createPartOrders = useCreatePartOrders();
  const { data: suppliers = [draft.supplier] } = useSuppliers();
  const findEmail = (id: string): string | null | undefined =>
    suppliers.find((supplier) => supplier?.id === id)?.email;
  const form = useAppForm({
    schema: newOrderSchema,
    defaultValues: {
      supplierId: draft.supplier?.id ?? '',
      shouldEmail: draft.shouldEmail ?? false,
      items: draft.items.map(({ lineItemId, partId, qty }) => ({ lineItemId, partId, qty })),
      date: '',
      time: '',
      ...(location && suggestPromisedTime(location, new Date())),
    },
    async onSubmit(values) {
      const shouldEmail = values.shouldEmail && Boolean(findEmail(values.supplierId));
      const expectedAt = getExpectedAt(values, location?.timeZone ?? 'UTC');
      await createPartOrders({
        supplierId: values.supplierId,
        items: values.items,
        shouldEmail,
        expectedAt,
      });
      showSuccessToast(shouldEmail ? 'The order is on its way by email' : 'Marked as ordered');
    },
    onSuccess: onClose,
  });
  const { control } = form;
  const [supplierId, isEmailSelected] = useWatch({ control, name: ['supplierId', 'shouldEmail'] });
  const email = findEmail(supplierId);
  return (
    <FormSheet
      title="Order parts"
      subtitle="Check how many, and when to expect them."
      form={form}
      submitLabel={email && isEmailSelected ? 'Send order' : 'Save as ordered'}
      onClose={onClose}
    >
      <SupplierField
        control={control}
        name="supplierId"
        label="Supplier"
        initialSupplier={draft.supplier}
      />
      {draft.items.map(({ description, purpose }, index) => (
        <TextField
          key={index}
          control={control}
          name={`items.${index}.qty`}
          label={description}
          hint={purpose}
          kind="decimal"
          unit="to order"
          selectTextOnFocus
        />
      ))}
      <FieldRow>
        <DateTimeField control={control} name="date" label="Expected on" mode="date" />
        <DateTimeField control={control} name="time" label="Time" mode="time" />
      </FieldRow>
      {typeof email === 'string' && (
        <SwitchField
          control={control}
          name="shouldEmail"
          label="Email the order"
          hint={`To ${email}`}
        />
      )}
    </FormSheet>
  );
}
