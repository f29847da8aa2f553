import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useCurrentGarage, useIsAdmin } from '@/context/account-context';
import { usePreferences } from '@/hooks/use-preferences';
import { useIsNewGarage } from './use-is-new-garage';
import { type SetupStep, useSetupSteps } from './use-setup-steps';

function SetupStepRow({ title, isComplete, onPress }: SetupStep): ReactElement {
  return (
    <Touchable
      aria-label={isComplete ? `${title}, done` : title}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isComplete ? 'check-circle' : 'circle'}
        color={isComplete ? colors.success : colors.textMuted}
      />
      <Text variant="label" color={isComplete ? colors.textMuted : colors.text} isFlexible>
        {title}
      </Text>
      <Icon name="chevron-right" color={colors.textMuted} />
    </Touchable>
  );
}

interface SetupSectionProps {
  /** The checklist renders at `top` for a new garage, and at `bottom` for any other. */
  position: 'top' | 'bottom';
}

function SetupChecklist({
  position,
  onDismiss,
}: SetupSectionProps & { onDismiss: () => void }): ReactElement | null {
  const steps = useSetupSteps();
  const isNewGarage = useIsNewGarage();
  const isComplete = steps?.every((step) => step.isComplete);

  // Dismissal unmounts the checklist, which stops its queries.
  const dismissChecklist = useEffectEvent(onDismiss);
  useEffect(() => {
    if (isComplete) {
      dismissChecklist();
    }
  }, [isComplete]);

  if (!steps || isComplete || isNewGarage !== (position === 'top')) {
    return null;
  }
  const completedCount = steps.filter((step) => step.isComplete).length;
  return (
    <Section
      title="Finish setting up"
      action={{ label: 'Hide', accessibilityLabel: 'Hide setup steps', onPress: onDismiss }}
    >
      <ListCard>
        <Column gap="sm" style={styles.progress}>
          <Text variant="caption">{`${completedCount} of ${steps.length} done`}</Text>
          <ProgressBar
            label="Setup progress"
            progress={completedCount / steps.length}
            color={colors.success}
          />
        </Column>
        {steps.map((step) => (
          <SetupStepRow key={step.title} {...step} />
        ))}
      </ListCard>
    </Section>
  );
}

/** Renders for an admin until every step is complete or the admin dismisses it. */
export function SetupSection({ position }: SetupSectionProps): ReactElement | null {
  const garageId = useCurrentGarage().id;
  const isAdmin = useIsAdmin();
  const [{ dismissedSetupGarageId }, updatePreferences] = usePreferences();

  if (!isAdmin || dismissedSetupGarageId === garageId) {
    return null;
  }
  return (
    <SetupChecklist
      position={position}
      onDismiss={() => updatePreferences({ dismissedSetupGarageId: garageId })}
    />
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.md },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
