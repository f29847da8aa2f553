import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { InspectionItem, InspectionResult, Job } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useEnqueueCommand } from '@/offline/use-command-queue';
import { ItemPhotos } from './item-photos';
import { ItemSheet } from './item-sheet';
import { QuoteButton } from './quote-button';
import { RatingSelector } from './rating-selector';

interface ItemCardProps {
  job: Job;
  item: InspectionItem;
  isSyncPending: boolean;
}

export function ItemCard({ job, item, isSyncPending }: ItemCardProps): ReactElement {
  const enqueueCommand = useEnqueueCommand();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFinding = item.rating === 'advisory' || item.rating === 'urgent';

  function recordResult(result: Omit<InspectionResult, 'name'>): Promise<void> {
    return enqueueCommand({
      type: 'record_inspection_result',
      subject: job.number,
      jobId: job.id,
      body: { name: item.name, ...result },
    });
  }

  return (
    <Card>
      <Row style={styles.header}>
        <Text variant="label" isFlexible>
          {item.name}
        </Text>
        {item.rating !== null && (
          <Button
            label="Note or photo"
            accessibilityLabel={`Note or photo: ${item.name}`}
            icon="camera"
            variant="link"
            isCompact
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      <RatingSelector item={item} onSelect={(rating) => recordResult({ rating })} />
      {Boolean(item.note) && <Text>{item.note}</Text>}
      <ItemPhotos jobId={job.id} itemName={item.name} />
      {isFinding && !job.invoice && (
        <QuoteButton job={job} item={item} isSyncPending={isSyncPending} />
      )}
      {isSheetOpen && (
        <ItemSheet
          job={job}
          item={item}
          onSaveNote={(note) => recordResult({ note })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reserves the height of the button, so the selector does not move when it appears.
  header: { minHeight: sizes.touchTarget, marginVertical: -spacing.sm },
});
