import type { ReactElement } from 'react';
import { useShareInspection } from '@/api/inspections';
import type { InspectionItem, Job } from '@/api/schema.generated';
import { RatingCounts } from '@/components/inspections/rating-counts';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-device-state';
import { showSuccessToast } from '@/lib/toasts';
import { useEnqueueCommand } from '@/offline/use-command-queue';

interface SummaryProps {
  items: InspectionItem[];
  isShared: boolean;
}

/** Its height is constant, so that rating an item does not move the list below it. */
export function InspectionProgress({ items, isShared }: SummaryProps): ReactElement {
  const ratedCount = items.filter(({ rating }) => rating !== null).length;
  return (
    <Card>
      <Row>
        <Text variant="label" isFlexible>{`${ratedCount} of ${items.length} checked`}</Text>
        {isShared ? (
          <Badge label="Shared" icon="eye" color={colors.success} />
        ) : (
          <Badge label="Not shared" icon="lock" color={colors.textMuted} />
        )}
      </Row>
      <ProgressBar
        label="Items checked"
        progress={ratedCount / items.length}
        color={colors.violet}
      />
    </Card>
  );
}

export function InspectionActions({
  job,
  items,
  isShared,
  isSyncPending,
}: SummaryProps & { job: Job; isSyncPending: boolean }): ReactElement {
  const enqueueCommand = useEnqueueCommand();
  const shareInspection = useShareInspection(job.id);
  const isOnline = useIsOnline();
  const unratedNames = items.filter(({ rating }) => rating === null).map(({ name }) => name);
  const hasResults = unratedNames.length < items.length;

  async function shareReport(): Promise<void> {
    await shareInspection();
    showSuccessToast('Report shared');
  }

  return (
    <Card>
      {hasResults && <RatingCounts items={items} />}
      {unratedNames.length > 0 && (
        <Button
          label="Mark the rest good"
          icon="check"
          variant="secondary"
          onPress={() =>
            enqueueCommand({
              type: 'mark_remaining_good',
              subject: job.number,
              jobId: job.id,
              itemNames: unratedNames,
            })
          }
        />
      )}
      {!isShared && (
        <Button
          label="Share report"
          icon="send"
          variant="tinted"
          isDisabled={!hasResults || isSyncPending}
          onPress={shareReport}
        />
      )}
      <Text variant="caption">
        {isShared
          ? `${job.customerName} sees this report and any change to it.`
          : `Sharing lets ${job.customerName} see every checked item.`}
        {!isOnline && ' Sharing or adding to the estimate needs a connection.'}
      </Text>
    </Card>
  );
}
