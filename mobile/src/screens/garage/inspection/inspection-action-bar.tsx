import type { ReactElement } from 'react';
import { useInspection, useShareInspection } from '@/api/inspections';
import type { Job } from '@/api/schema.generated';
import { showDeliveryToast } from '@/components/customers/delivery-toast';
import { ActionBar } from '@/components/ui/action-bar';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-device-state';
import { getFirstName } from '@/lib/text';
import { listInspectionCommands } from '@/offline/pending-inspection';
import { usePendingCommands } from '@/offline/use-command-queue';

export function InspectionActionBar({ job }: { job: Job }): ReactElement {
  const { data: inspection } = useInspection(job.id);
  const shareInspection = useShareInspection(job.id);
  const isOnline = useIsOnline();
  const isSyncPending = listInspectionCommands(job.id, usePendingCommands()).length > 0;
  const hasResults = inspection?.items.some(({ rating }) => rating !== null);
  const firstName = getFirstName(job.customerName);

  async function shareReport(): Promise<void> {
    await shareInspection();
    showDeliveryToast(job, 'Report shared');
  }

  if (inspection?.sharedAt) {
    return (
      <ActionBar>
        <Row isFlexible>
          <Badge label="Shared" icon="eye" color={colors.success} />
          <Text variant="caption" isFlexible>
            {`${firstName} sees this report and any change to it.`}
          </Text>
        </Row>
      </ActionBar>
    );
  }
  const offlineHint = !isOnline && (
    <Text variant="caption" isCentered>
      Sharing and quoting need a connection.
    </Text>
  );
  return (
    <ActionBar summary={offlineHint}>
      <Button
        label={`Share report with ${firstName}`}
        isFlexible
        isDisabled={!hasResults || isSyncPending}
        onPress={shareReport}
      />
    </ActionBar>
  );
}
