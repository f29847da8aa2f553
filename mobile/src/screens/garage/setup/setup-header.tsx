import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { BackHandler } from 'react-native';
import { TabHeader } from '@/components/account/tab-header';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScreenHeader } from '@/components/ui/screen-header';
import { colors } from '@/constants/theme';
import { SETUP_STEPS, type SetupStep } from './setup-steps';

interface SetupHeaderProps {
  step: SetupStep;
  /** Called by the header's Back button and by Android's. */
  onBack: (previousStep: SetupStep) => void;
}

export function SetupHeader({ step, onBack }: SetupHeaderProps): ReactElement {
  const isFocused = useIsFocused();
  const stepIndex = SETUP_STEPS.indexOf(step);
  const previousStep = SETUP_STEPS[stepIndex - 1];

  useEffect(() => {
    if (process.env.EXPO_OS !== 'android' || !isFocused || !previousStep) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack(previousStep);
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, previousStep, onBack]);

  const headerProps = {
    title: step.title,
    subtitle: `Step ${stepIndex + 1} of ${SETUP_STEPS.length}`,
    children: (
      <ProgressBar
        label="Setup progress"
        progress={(stepIndex + 1) / SETUP_STEPS.length}
        color={colors.accent}
      />
    ),
  };
  return previousStep ? (
    <ScreenHeader
      {...headerProps}
      isRoot
      leading={<IconButton icon="chevron-left" label="Back" onPress={() => onBack(previousStep)} />}
    />
  ) : (
    <TabHeader {...headerProps} />
  );
}
