import { type ReactElement, useState } from 'react';
import * as yup from 'yup';
import { useUpdateGarage } from '@/api/garages';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { useCurrentGarage } from '@/context/account-context';
import { createNumberSchema } from '@/lib/field-schemas';
import { formatQuantity } from '@/lib/money';
import { showSuccessToast } from '@/lib/toasts';

const markupSchema = yup.object({
  markupPct: createNumberSchema({ min: 0, max: 1000, decimalCount: 3 }).nullable().default(null),
});

function MarkupSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { id, markupPct } = useCurrentGarage();
  const updateGarage = useUpdateGarage(id);
  const form = useAppForm({
    schema: markupSchema,
    defaultValues: { markupPct },
    serverValues: { markupPct },
    onSubmit: updateGarage,
    onSuccess() {
      showSuccessToast('Markup saved');
      onClose();
    },
  });
  return (
    <FormSheet
      title="Parts markup"
      subtitle="Enter a cost, and the selling price fills itself in."
      form={form}
      submitLabel="Save markup"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="markupPct"
        label="Markup on cost"
        kind="decimal"
        unit="%"
        placeholder="None"
        hint="For example, 40% turns a cost of 100 into a price of 140 before tax. Your current prices stay as they are."
        selectTextOnFocus
        autoFocus
      />
    </FormSheet>
  );
}

export function MarkupRow(): ReactElement {
  const { markupPct } = useCurrentGarage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Parts markup"
        subtitle={
          markupPct === null
            ? 'Propose a price from your cost'
            : `${formatQuantity(markupPct)}% on cost`
        }
        leading={<IconTile icon="percent" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <MarkupSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
