import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { useSendFollowUpText } from '@/api/follow-ups';
import type { FollowUpDraft } from '@/api/schema.generated';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { showSuccessToast } from '@/lib/toasts';

export interface TextRequest {
  followUpId: string;
  title: string;
  draft: FollowUpDraft;
}

export function FollowUpTextSheet({
  followUpId,
  title,
  draft: { text, link, maxLength, textChannel },
  onClose,
}: TextRequest & { onClose: () => void }): ReactElement {
  const sendText = useSendFollowUpText(followUpId);
  const form = useAppForm({
    schema: yup.object({
      text: yup
        .string()
        .trim()
        .required('Enter a message')
        .max(maxLength, `Use at most ${maxLength} characters`),
    }),
    defaultValues: { text },
    onSubmit: sendText,
    onSuccess() {
      showSuccessToast('Text on its way');
      onClose();
    },
  });
  const { length } = useWatch({ control: form.control, name: 'text' });
  return (
    <FormSheet title={title} form={form} submitLabel="Send text" onClose={onClose}>
      <TextField
        control={form.control}
        name="text"
        label="Message"
        hint={`${length} of ${maxLength} characters`}
        kind="multiline"
      />
      {textChannel === 'app' ? (
        <ListRow
          title="This goes to their app"
          subtitle="They don’t get texts."
          leading={<IconTile icon="bell" />}
        />
      ) : (
        <ListRow
          title="This link goes at the end"
          subtitle={
            <Text variant="caption" numberOfLines={1}>
              {link}
            </Text>
          }
          leading={<IconTile icon="link" />}
        />
      )}
    </FormSheet>
  );
}
