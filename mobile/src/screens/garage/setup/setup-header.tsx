import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TabHeader } from '@/components/account/tab-header';
import { IconButton } from '@/components/ui/icon-button';
import { useHasOverlay } from '@/components/ui/overlay-stack';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScreenHeader } from '@/components/ui/screen-header';
import { colors } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { SETUP_STEPS, type SetupStep } from './setup-steps';

interface SetupHeaderProps {
  step: SetupStep;
  /** Called by the header's Back button and by Android's. */
  onBack: (previousStep: SetupStep) => void;
}

export function SetupHeader({ step, onBack }: SetupHeaderProps): ReactElement {
  const isHomeRoute = useRoute().name === 'GarageSetup';
  const FirstStepHeader = isHomeRoute ? TabHeader : ScreenHeader;
  const stepIndex = SETUP_STEPS.indexOf(step);
  const previousStep = SETUP_STEPS[stepIndex - 1];
  // The newest listener runs first, so this one must not exist while a sheet is open.
  const hasOverlay = useHasOverlay();
  useHardwareBack(previousStep && !hasOverlay ? () => onBack(previousStep) : undefined);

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
    <FirstStepHeader {...headerProps} />
  );
}
