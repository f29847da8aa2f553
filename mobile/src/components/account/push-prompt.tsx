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

/** Offers push until the device is registered or the permission is denied. */
export function PushRegistrationPrompt(): ReactElement | null {
  const [{ isPushRequested = false }, updatePreferences] = usePreferences();
  const {
    data: isPushAllowed,
    error,
    isPaused,
    isFetching,
    refetch,
  } = usePushRegistration(isPushRequested);

  if (isPushAllowed || (isPushAllowed === false && !error)) {
    return null;
  }
  if (error || isPaused) {
    return (
      <PromptCard
        icon="bell-slash"
        color={colors.warning}
        title="Notifications aren’t on yet"
        message="We couldn’t set them up on this phone. Check your connection."
      >
        <Button
          label="Try again"
          variant="secondary"
          isCompact
          isFlexible
          isBusy={isFetching}
          onPress={() => void refetch()}
        />
      </PromptCard>
    );
  }
  return (
    <PromptCard
      icon="bell"
      color={colors.cyan}
      title="Get updates as they happen"
      message="Notifications reach you even when the app is closed."
    >
      <Button
        label="Turn on notifications"
        variant="secondary"
        isCompact
        isFlexible
        isBusy={isFetching}
        onPress={() => updatePreferences({ isPushRequested: true })}
      />
    </PromptCard>
  );
}

/** A `PushRegistrationPrompt`, followed by an SMS prompt after a denial. */
export function PushPrompt(): ReactElement | null {
  const { smsOptIn } = useCurrentUser();
  const [{ isPushRequested = false }] = usePreferences();
  const { data: isPushAllowed, error } = usePushRegistration(isPushRequested);
  const updateProfile = useUpdateProfile();

  async function enableSms(): Promise<void> {
    await updateProfile({ smsOptIn: true });
    showSuccessToast('We’ll text you about your repairs');
  }

  if (isPushAllowed !== false || error) {
    return <PushRegistrationPrompt />;
  }
  if (smsOptIn) {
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
