import type { ReactElement } from 'react';
import * as yup from 'yup';
import type { LineGroup, LineGroupInput } from '@/api/schema.generated';
import { SwitchField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { shortTextSchema } from '@/lib/field-schemas';
import { OPTIONAL_WORK_HINT } from './estimate-messages';

const groupSchema = yup.object({
  title: shortTextSchema.required('Name the work for the customer'),
  isOptional: yup.boolean().required(),
});

interface GroupFormSheetProps {
  /** Absent for a new group. */
  group?: LineGroup;
  onSubmit: (values: LineGroupInput) => Promise<unknown>;
  onClose: () => void;
}

export function GroupFormSheet({ group, onSubmit, onClose }: GroupFormSheetProps): ReactElement {
  const serverValues = group && { title: group.title, isOptional: group.isOptional };
  const form = useAppForm({
    schema: groupSchema,
    defaultValues: serverValues ?? { title: '', isOptional: false },
    serverValues,
    onSubmit,
    onSuccess: onClose,
  });
  const { control } = form;
  return (
    <FormSheet
      title={group ? 'Rename group' : 'New group'}
      form={form}
      submitLabel={group ? 'Save' : 'Start group'}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="e.g. Front brakes"
        autoFocus
      />
      {!group && (
        <SwitchField
          control={control}
          name="isOptional"
          label="Optional"
          hint={OPTIONAL_WORK_HINT}
        />
      )}
    </FormSheet>
  );
}
