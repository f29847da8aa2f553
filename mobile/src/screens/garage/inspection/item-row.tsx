import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InspectionItem, InspectionResult, Job } from '@/api/schema.generated';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { formatCount, joinDetails } from '@/lib/text';
import { useEnqueueCommand } from '@/offline/use-command-queue';
import { useItemPhotos } from './item-photos';
import { ItemSheet } from './item-sheet';
import { QuoteButton } from './quote-button';
import { RatingSelector } from './rating-selector';

interface ItemRowProps {
  job: Job;
  item: InspectionItem;
  isSyncPending: boolean;
}

export function isFinding({ rating }: InspectionItem): boolean {
  return rating === 'advisory' || rating === 'urgent';
}

/** A finding has a second line that opens its sheet. The name of a good item opens it too. */
export function ItemRow({ job, item, isSyncPending }: ItemRowProps): ReactElement {
  const enqueueCommand = useEnqueueCommand();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { photos, commands } = useItemPhotos(job.id, item.name);
  const photoCount = photos.length + commands.length;
  const summary = joinDetails(photoCount > 0 && formatCount(photoCount, 'photo'), item.note);
  const sheetButtonProps = {
    'aria-label': `Note or photo: ${item.name}`,
    accessibilityHint: summary,
    onPress: () => setIsSheetOpen(true),
    style: styles.sheetButton,
  };

  function recordResult(result: Omit<InspectionResult, 'name'>): Promise<void> {
    return enqueueCommand({
      type: 'record_inspection_result',
      subject: job.number,
      jobId: job.id,
      body: { name: item.name, ...result },
    });
  }

  const title = (
    <Text variant="label" isFlexible>
      {item.name}
    </Text>
  );
  return (
    <View style={styles.row}>
      <Row gap="sm">
        {item.rating === 'good' ? (
          <Touchable {...sheetButtonProps}>
            {title}
            {summary !== '' && <Icon name="paperclip" size={16} color={colors.textMuted} />}
          </Touchable>
        ) : (
          title
        )}
        <RatingSelector item={item} onSelect={(rating) => recordResult({ rating })} />
      </Row>
      {isFinding(item) && (
        <Row gap="sm">
          <Touchable {...sheetButtonProps}>
            <Text variant="caption" numberOfLines={2} isFlexible>
              {summary || 'Add a note or photo'}
            </Text>
            {photoCount === 0 && (
              <View style={styles.cameraTile}>
                <Icon name="camera" />
              </View>
            )}
          </Touchable>
          <QuoteButton job={job} item={item} isSyncPending={isSyncPending} />
        </Row>
      )}
      {isSheetOpen && (
        <ItemSheet
          job={job}
          item={item}
          onSaveNote={(note) => recordResult({ note })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, gap: 6 },
  sheetButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  cameraTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
  },
});
