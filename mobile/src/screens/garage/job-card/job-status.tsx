import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Job } from '@/api/schema.generated';
import { StageBadge, StageBar } from '@/components/jobs/stage-indicators';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { LiveRegion } from '@/components/ui/live-region';
import { PendingSyncBadge } from '@/components/ui/sync-status';
import { Touchable } from '@/components/ui/touchable';
import { Plate } from '@/components/vehicles/plate';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { colors, sizes, spacing } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { hasPendingChanges } from '@/offline/pending-changes';
import { usePendingCommands } from '@/offline/use-command-queue';
import { AssignmentButton } from './assignment-button';

/** The header rows between the title and the tabs. */
export function JobStatus({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const { customerId, vehicleId } = job;
  const isSyncPending = hasPendingChanges(job.id, usePendingCommands());
  // The debounce keeps the badge from flashing for a command that syncs immediately.
  const isSyncDelayed = useDebouncedValue(isSyncPending) && isSyncPending;
  const stageLabel = `Stage: ${STAGE_APPEARANCE[job.stage].label}`;
  return (
    <Column>
      <Row gap="sm" justify="space-between" isWrapping>
        <Row gap="sm">
          <Touchable
            aria-label={`View vehicle ${job.vehicle.plate}`}
            onPress={() =>
              vehicleId && navigation.navigate('GarageVehicle', { customerId, vehicleId })
            }
            style={styles.plateButton}
          >
            <Plate plate={job.vehicle.plate} />
            <Icon name="chevron-right" size={16} color={colors.textMuted} />
          </Touchable>
          <LiveRegion accessible role="group" aria-label={stageLabel} announcement={stageLabel}>
            <StageBadge stage={job.stage} />
          </LiveRegion>
        </Row>
        <AssignmentButton job={job} />
      </Row>
      <Row gap="sm">
        <Column isFlexible>
          <StageBar stage={job.stage} />
        </Column>
        {isSyncDelayed && (
          <View style={styles.syncBadge}>
            <PendingSyncBadge />
          </View>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Keeps the full touch target without making the header taller.
  plateButton: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
  // Keeps the header's height constant, so that a queued rating does not move the checklist.
  syncBadge: { marginVertical: -spacing.lg },
});
