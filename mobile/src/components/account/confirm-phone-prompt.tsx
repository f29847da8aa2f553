import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRequestPhoneCode } from '@/api/profile';
import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { useCurrentUser } from '@/context/account-context';
import { formatPhone } from '@/lib/phone';
import { preventWrapping } from '@/lib/text';

export function ConfirmPhonePrompt(): ReactElement | null {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const requestPhoneCode = useRequestPhoneCode();

  async function startConfirmation(): Promise<void> {
    await requestPhoneCode();
    navigation.navigate('ConfirmPhone');
  }

  if (user.isPhoneConfirmed) {
    return null;
  }
  const nonBreakingPhone = preventWrapping(formatPhone(user.phone));
  return (
    <PromptCard
      icon="mobile-screen"
      title="Confirm your phone"
      message={`Garages find you by ${nonBreakingPhone}. Confirm it to see their work on your vehicles.`}
    >
      <Button
        label="Change number"
        variant="secondary"
        isCompact
        isFlexible
        onPress={() => navigation.navigate('EditProfile')}
      />
      <Button
        label="Text me a code"
        variant="tinted"
        isCompact
        isFlexible
        onPress={startConfirmation}
      />
    </PromptCard>
  );
}
