import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import * as yup from 'yup';
import { useChecklist, useReplaceChecklist } from '@/api/inspections';
import type { Checklist } from '@/api/schema.generated';
import { FormContent } from '@/components/form/form-screen';
import { useAppForm } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { shortTextSchema } from '@/lib/field-schemas';
import { showSuccessToast } from '@/lib/toasts';
import { ChecklistItemField } from './checklist-item-field';
import { mergeItemNames } from './checklist-rules';

const MAX_ITEM_COUNT = 100;

const checklistSchema = yup.object({
  items: yup
    .array(yup.object({ name: shortTextSchema.required('Name this item, or remove it') }))
    .required()
    .test('unique', (items, context) => {
      const names = items.map(({ name }) => name.toLowerCase());
      const duplicateIndex = names.findIndex((name, index) => name && names.indexOf(name) < index);
      return (
        duplicateIndex < 0 ||
        context.createError({
          path: `items[${duplicateIndex}].name`,
          message: 'This item is already on the list',
        })
      );
    }),
});

function ChecklistForm({ checklist }: { checklist: Checklist }): ReactElement {
  const navigation = useNavigation();
  const replaceChecklist = useReplaceChecklist();
  const [baseNames, setBaseNames] = useState(checklist.itemNames);
  const serverValues = { items: baseNames.map((name) => ({ name })) };
  const form = useAppForm({
    schema: checklistSchema,
    defaultValues: serverValues,
    serverValues,
    onSubmit({ items }) {
      const editedNames = items.map(({ name }) => name);
      return replaceChecklist({
        itemNames: mergeItemNames(baseNames, editedNames, checklist.itemNames),
      });
    },
    onSuccess() {
      showSuccessToast('Checklist saved');
      navigation.goBack();
    },
  });
  // `serverValues` merges an array by index, so an edited list is merged by name on submission.
  if (!form.formState.isDirty && baseNames !== checklist.itemNames) {
    setBaseNames(checklist.itemNames);
  }
  const { control } = form;
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'items' });
  const isAtLimit = fields.length >= MAX_ITEM_COUNT;
  return (
    <FormContent form={form} submitLabel="Save checklist">
      <Text variant="caption">
        Mechanics check these items in this order. Inspections already started keep their own list.
      </Text>
      <Column gap="sm">
        {fields.map(({ id }, index) => (
          <ChecklistItemField
            key={id}
            index={index}
            onMoveUp={() => swap(index, index - 1)}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
      </Column>
      <Button
        label={isAtLimit ? `${MAX_ITEM_COUNT} items at most` : 'Add item'}
        icon="plus"
        variant="tinted"
        isDisabled={isAtLimit}
        onPress={() => append({ name: '' })}
      />
    </FormContent>
  );
}

export function ChecklistScreen(): ReactElement {
  const query = useChecklist();
  return (
    <Screen header={<ScreenHeader title="Inspection checklist" />}>
      <QueryState query={query} shape="form">
        {(checklist) => <ChecklistForm checklist={checklist} />}
      </QueryState>
    </Screen>
  );
}
