import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { usePushRegistration } from '@/api/notifications';
import { useUpdateProfile } from '@/api/profile';
import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { colors } from '@/constants/theme';
import { useCurrentUser } from '@/context/account-context';
import { usePreferences } from '@/hooks/use-preferences';
import { showSuccessToast } from '@/lib/toasts';

/** Renders the rationale before the push permission dialog, and an SMS prompt after a denial. */
export function PushPrompt(): ReactElement | null {
  const { smsOptIn } = useCurrentUser();
  const [{ isPushRequested = false }, updatePreferences] = usePreferences();
  const { data: isPushAllowed } = usePushRegistration(isPushRequested);
  const updateProfile = useUpdateProfile();

  async function enableSms(): Promise<void> {
    await updateProfile({ smsOptIn: true });
    showSuccessToast('We’ll text you about your repairs');
  }

  if (!isPushRequested) {
    return (
      <PromptCard
        icon="bell"
        color={colors.cyan}
        title="Know the moment a job moves"
        message="Allow notifications to hear about each stage, even when the app is closed."
      >
        <Button
          label="Turn on notifications"
          variant="secondary"
          isCompact
          isFlexible
          onPress={() => updatePreferences({ isPushRequested: true })}
        />
      </PromptCard>
    );
  }
  if (isPushAllowed !== false || smsOptIn) {
    return null;
  }
  return (
    <PromptCard
      icon="bell-slash"
      color={colors.warning}
      title="Notifications are off"
      message="Updates still appear in the app. We can also text you about your own repairs."
    >
      <Button
        label="Get updates by SMS"
        variant="tinted"
        isCompact
        isFlexible
        onPress={enableSms}
      />
      {Platform.OS !== 'web' && (
        <Button label="Settings" variant="secondary" isCompact onPress={openSettings} />
      )}
    </PromptCard>
  );
}
