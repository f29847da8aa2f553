import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InspectionItem, Job } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RATING_APPEARANCE, RATINGS } from '@/constants/inspection-ratings';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { formatCount } from '@/lib/text';
import { useEnqueueCommand } from '@/offline/use-command-queue';
import { isFinding } from './item-row';

const UNRATED_APPEARANCE = { label: 'Not checked', color: colors.border };

function RatingBar({ items }: { items: InspectionItem[] }): ReactElement {
  const segments = [...RATINGS, null]
    .map((rating) => ({
      ...(rating ? RATING_APPEARANCE[rating] : UNRATED_APPEARANCE),
      itemCount: items.filter((item) => item.rating === rating).length,
    }))
    .filter(({ itemCount }) => itemCount > 0);
  const description = segments.map(({ label, itemCount }) => `${label}: ${itemCount}`).join(', ');
  return (
    <Row gap="xs" accessible role="img" aria-label={description}>
      {segments.map(({ label, color, itemCount }) => (
        <View key={label} style={[styles.segment, { flex: itemCount, backgroundColor: color }]} />
      ))}
    </Row>
  );
}

/** Its height is constant, so that rating an item does not move the list below it. */
export function InspectionProgress({
  job,
  items,
}: {
  job: Job;
  items: InspectionItem[];
}): ReactElement {
  const enqueueCommand = useEnqueueCommand();
  const unratedNames = items.filter(({ rating }) => rating === null).map(({ name }) => name);

  function markRemainingGood(): Promise<void> {
    return enqueueCommand({
      type: 'mark_remaining_good',
      subject: job.number,
      jobId: job.id,
      itemNames: unratedNames,
    });
  }

  return (
    <Card style={styles.card}>
      <Row gap="sm" style={styles.titleRow}>
        <Text variant="label" isFlexible>
          {`${items.length - unratedNames.length} of ${items.length} checked`}
        </Text>
        {unratedNames.length > 0 ? (
          <Button label="Mark the rest good" variant="link" isCompact onPress={markRemainingGood} />
        ) : (
          <Text variant="caption">{formatCount(items.filter(isFinding).length, 'finding')}</Text>
        )}
      </Row>
      <RatingBar items={items} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: 0 },
  titleRow: { minHeight: sizes.touchTarget },
  segment: { height: 8, borderRadius: radii.round },
});
