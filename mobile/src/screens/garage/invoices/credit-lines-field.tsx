import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { Invoice } from '@/api/schema.generated';
import { FieldFrame, type FieldProps } from '@/components/form/field-frame';
import { listCreditableLines } from '@/components/invoices/credited-lines';
import { ListCard } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import { formatMoney } from '@/lib/money';

/** Holds the IDs of the selected lines. */
export function CreditLinesField<Values extends FieldValues>({
  invoice,
  ...props
}: FieldProps<Values> & { invoice: Invoice }): ReactElement {
  const { field, fieldState } = useController(props);
  const lineIds: string[] = field.value;

  function selectLine(lineId: string, isSelected: boolean): void {
    field.onChange(isSelected ? [...lineIds, lineId] : lineIds.filter((id) => id !== lineId));
  }

  return (
    <FieldFrame {...props} errorMessage={fieldState.error?.message}>
      <ListCard>
        {listCreditableLines(invoice, lineIds).map(({ id, description, total }) => (
          <SwitchRow
            key={id}
            title={description}
            subtitle={formatMoney(total, invoice.currency)}
            value={lineIds.includes(id)}
            onChange={(isSelected) => selectLine(id, isSelected)}
          />
        ))}
      </ListCard>
    </FieldFrame>
  );
}
