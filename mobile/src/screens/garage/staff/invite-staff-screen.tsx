import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCreateStaffInvite } from '@/api/staff';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { useCurrentGarage } from '@/context/account-context';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { emailSchema } from '@/lib/field-schemas';
import { showSuccessToast } from '@/lib/toasts';
import { AccessFields, accessSchema } from './access-fields';

const inviteSchema = accessSchema.shape({ email: emailSchema.required('Enter their email') });

export function InviteStaffScreen(): ReactElement {
  const navigation = useNavigation();
  const garage = useCurrentGarage();
  const location = useSelectedLocation();
  const createInvite = useCreateStaffInvite();
  const form = useAppForm({
    schema: inviteSchema,
    defaultValues: { email: '', role: 'mechanic', locationIds: location ? [location.id] : [] },
    onSubmit: createInvite,
    onSuccess() {
      showSuccessToast('Sending the invite');
      navigation.goBack();
    },
  });
  return (
    <FormScreen title="Invite someone" subtitle={garage.name} form={form} submitLabel="Send invite">
      <TextField
        control={form.control}
        name="email"
        label="Email"
        kind="email"
        hint="They get a code that works for 7 days, with this email only."
      />
      <AccessFields />
    </FormScreen>
  );
}
