import type { ReactElement } from 'react';
import * as yup from 'yup';
import type { LocationTax } from '@/api/schema.generated';
import { CheckboxChipsField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import { TaxFields, taxNameSchema, taxRateSchema } from '@/components/garage/tax-fields';
import { createLineKindsSchema, listLineKindOptions, TAXABLE_KINDS } from './line-kind-options';

export const taxSchema = yup.object({
  name: taxNameSchema,
  ratePct: taxRateSchema,
  lineKinds: createLineKindsSchema(TAXABLE_KINDS),
});

interface TaxSheetProps {
  taxes: LocationTax[];
  /** The edited element of `taxes`, or `taxes.length` for a new tax. */
  index: number;
  onChange: (taxes: LocationTax[]) => void;
  onClose: () => void;
}

export function TaxSheet({ taxes, index, onChange, onClose }: TaxSheetProps): ReactElement {
  const tax = taxes[index];
  const otherNames = taxes.filter((other) => other !== tax).map(({ name }) => name.toLowerCase());
  const form = useAppForm({
    schema: taxSchema.shape({
      name: taxNameSchema.test(
        'unique',
        'Another tax has this name',
        (name) => !otherNames.includes(name.toLowerCase()),
      ),
    }),
    defaultValues: tax ?? { name: '', lineKinds: TAXABLE_KINDS },
    onSubmit: (values) => Promise.resolve(values),
    onSuccess(values) {
      onChange([...taxes.slice(0, index), values, ...taxes.slice(index + 1)]);
      onClose();
    },
  });
  const { control } = form;
  return (
    <FormSheet
      title={tax ? 'Edit tax' : 'Add a tax'}
      subtitle="It gets its own line on estimates and invoices."
      form={form}
      submitLabel={tax ? 'Update this tax' : 'Add this tax'}
      onClose={onClose}
    >
      <TaxFields control={control} namePath="name" ratePath="ratePct" />
      <CheckboxChipsField
        control={control}
        name="lineKinds"
        label="Charged on"
        options={listLineKindOptions(TAXABLE_KINDS)}
      />
    </FormSheet>
  );
}
