import { type ReactElement, useState } from 'react';
import * as yup from 'yup';
import { useJoinGarage } from '@/api/staff';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { useCurrentUser } from '@/context/account-context';
import { usePreferences } from '@/hooks/use-preferences';
import { showSuccessToast } from '@/lib/toasts';

const inviteCodeSchema = yup.object({
  code: yup
    .string()
    .trim()
    .max(40, 'Enter only the 8-character code')
    .required('Enter the code from your invite email'),
});

function JoinGarageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { email } = useCurrentUser();
  const joinGarage = useJoinGarage();
  const [, updatePreferences] = usePreferences();
  const form = useAppForm({
    schema: inviteCodeSchema,
    defaultValues: { code: '' },
    // Joining remounts the navigator, so `onSuccess` would never run.
    async onSubmit(values) {
      await joinGarage(values);
      updatePreferences({ isInOwnerArea: false });
      showSuccessToast('Welcome to the team');
    },
  });
  return (
    <FormSheet title="Join a garage" form={form} submitLabel="Join garage" onClose={onClose}>
      <TextField
        control={form.control}
        name="code"
        label="Invite code"
        kind="code"
        placeholder="XXXX-XXXX"
        hint={`It’s in the invite that the garage sent to ${email}.`}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}

export function JoinGarageRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title="I have an invite code"
        subtitle="Join the garage where you work"
        leading={<IconTile icon="envelope-open-text" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <JoinGarageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
