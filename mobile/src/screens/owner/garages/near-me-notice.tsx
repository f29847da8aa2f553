import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { colors } from '@/constants/theme';
import { localizeSpelling } from '@/lib/spelling';
import type { NearMe } from './use-near-me';

const CONTENT_BY_NOTICE = {
  explanation: {
    title: 'See the closest garages first',
    message: 'Baylight uses your location only to sort garages by distance.',
  },
  denied: {
    color: colors.warning,
    title: 'Location is off',
    message: localizeSpelling(
      'Type your town or postcode above, or allow location access in your settings.',
    ),
  },
  unavailable: {
    color: colors.warning,
    title: 'We couldn’t find your position',
    message: localizeSpelling(
      'Check that location services are on, or type your town or postcode above.',
    ),
  },
};

export function NearMeNotice({ notice, locateDevice, dismissNotice }: NearMe): ReactElement | null {
  if (!notice) {
    return null;
  }
  const actionByNotice = {
    explanation: { label: 'Continue', onPress: locateDevice },
    // `openSettings` is unavailable on the web.
    denied: Platform.OS === 'web' ? null : { label: 'Open Settings', onPress: openSettings },
    unavailable: { label: 'Try again', onPress: locateDevice },
  };
  const action = actionByNotice[notice];
  return (
    <PromptCard icon="location-crosshairs" {...CONTENT_BY_NOTICE[notice]}>
      {action && <Button {...action} variant="tinted" isCompact isFlexible />}
      <Button
        label="Dismiss"
        variant="secondary"
        isCompact
        isFlexible={!action}
        onPress={dismissNotice}
      />
    </PromptCard>
  );
}
