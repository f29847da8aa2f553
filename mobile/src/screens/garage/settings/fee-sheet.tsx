import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useUpdateGarage } from '@/api/garages';
import type { AutomaticFee } from '@/api/schema.generated';
import { CheckboxChipsField, ChipsField, SwitchField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { PRICE_TYPE_OPTIONS } from '@/components/money/price-type-options';
import { Button } from '@/components/ui/button';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { useCurrentGarage } from '@/context/account-context';
import { showSuccessToast } from '@/lib/toasts';
import { createFeeSchema } from './fee-schema';
import { listLineKindOptions, WORK_KINDS } from './line-kind-options';

interface FeeSheetProps {
  /** Absent for a new fee. Its `description` identifies it in `automaticFees`. */
  fee?: AutomaticFee;
  onClose: () => void;
}

export function FeeSheet({ fee, onClose }: FeeSheetProps): ReactElement {
  const { id, currency, automaticFees } = useCurrentGarage();
  const updateGarage = useUpdateGarage(id);
  const requestConfirmation = useConfirmDialog();
  const storedFee = automaticFees.find(({ description }) => description === fee?.description);
  const otherFees = automaticFees.filter((other) => other !== storedFee);
  const currentFee = storedFee ?? fee;
  const serverValues = {
    description: '',
    isPercentage: currentFee?.ratePct !== undefined,
    lineKinds: WORK_KINDS,
    taxable: true,
    ...currentFee,
  };
  const form = useAppForm({
    schema: createFeeSchema(currency, otherFees),
    defaultValues: serverValues,
    serverValues,
    onSubmit: ({ isPercentage: _isPercentage, ...values }) =>
      updateGarage({
        automaticFees: storedFee
          ? automaticFees.map((other) => (other === storedFee ? values : other))
          : [...automaticFees, values],
      }),
    onSuccess() {
      showSuccessToast('Fee saved');
      onClose();
    },
  });
  const { control } = form;
  const isPercentage = useWatch({ control, name: 'isPercentage' });

  async function removeIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this fee?',
      message: 'New jobs won’t get it. Jobs that already have it keep it.',
      confirmLabel: 'Remove',
    });
    if (isConfirmed) {
      await updateGarage({ automaticFees: otherFees });
      showSuccessToast('Fee removed');
      onClose();
    }
  }

  return (
    <FormSheet
      title={fee ? 'Edit fee' : 'Add a fee'}
      form={form}
      submitLabel="Save fee"
      onClose={onClose}
    >
      <TextField
        control={control}
        name="description"
        label="Name"
        placeholder="e.g. Shop supplies"
      />
      <ChipsField
        control={control}
        name="isPercentage"
        label="Charge"
        options={PRICE_TYPE_OPTIONS}
      />
      {isPercentage ? (
        <>
          <FieldRow>
            <TextField control={control} name="ratePct" label="Rate" kind="decimal" unit="%" />
            <TextField
              control={control}
              name="maxAmount"
              label="At most"
              placeholder="No cap"
              kind="money"
              unit={currency}
            />
          </FieldRow>
          <CheckboxChipsField
            control={control}
            name="lineKinds"
            label="Charged on"
            options={listLineKindOptions(WORK_KINDS)}
          />
        </>
      ) : (
        <TextField control={control} name="amount" label="Amount" kind="money" unit={currency} />
      )}
      <SwitchField control={control} name="taxable" label="Taxable" />
      {fee && (
        <Button
          label="Remove fee"
          icon="trash-2"
          variant="danger"
          isCompact
          onPress={removeIfConfirmed}
        />
      )}
    </FormSheet>
  );
}
