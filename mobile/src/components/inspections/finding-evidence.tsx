import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Finding } from '@/api/schema.generated';
import { PhotoThumbnails } from '@/components/photos/photo-thumbnails';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RATING_APPEARANCE } from '@/constants/inspection-ratings';
import { spacing } from '@/constants/theme';

/** The rating, note and photos that justify a repair. */
export function FindingEvidence({ finding }: { finding: Finding }): ReactElement {
  const { label, color } = RATING_APPEARANCE[finding.rating];
  return (
    <Column gap="sm" style={styles.evidence}>
      <Row gap="sm">
        <Badge label={label} color={color} />
        <Text variant="caption" isFlexible>
          {finding.note ?? 'Found during the inspection.'}
        </Text>
      </Row>
      <PhotoThumbnails photos={finding.photos} subject={finding.name} />
    </Column>
  );
}

const styles = StyleSheet.create({
  evidence: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
