import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useUpdateProfile } from '@/api/profile';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { useCurrentUser } from '@/context/account-context';
import { createPhoneSchema, shortTextSchema } from '@/lib/field-schemas';
import { getDeviceCountryCode } from '@/lib/locale';
import { formatPhone } from '@/lib/phone';
import { showSuccessToast } from '@/lib/toasts';

const profileSchema = yup.object({
  name: shortTextSchema.required('Enter your name'),
  phone: createPhoneSchema(getDeviceCountryCode()),
});

export function EditProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const { name, phone } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const serverValues = { name, phone: formatPhone(phone) };
  const form = useAppForm({
    schema: profileSchema,
    defaultValues: serverValues,
    serverValues,
    onSubmit: updateProfile,
    onSuccess() {
      showSuccessToast('Profile saved');
      navigation.goBack();
    },
  });
  return (
    <FormScreen title="Edit profile" form={form} submitLabel="Save profile">
      <TextField
        control={form.control}
        name="name"
        label="Your name"
        kind="name"
        autoComplete="name"
      />
      <TextField
        control={form.control}
        name="phone"
        label="Mobile phone"
        kind="phone"
        autoComplete="tel"
        hint="A new number has to be confirmed with a code."
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
