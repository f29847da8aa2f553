import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Finding } from '@/api/schema.generated';
import { PhotoThumbnails } from '@/components/photos/photo-thumbnails';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatFindingNote, getFindingBadge } from './finding-messages';

/** The rating, note and photos that justify a repair. */
export function FindingEvidence({ finding }: { finding: Finding }): ReactElement {
  return (
    <Column gap="sm" style={styles.evidence}>
      <Row gap="sm">
        <Badge {...getFindingBadge(finding)} />
        <Text variant="caption" isFlexible>
          {formatFindingNote(finding) ?? 'Found during the inspection.'}
        </Text>
      </Row>
      <PhotoThumbnails photos={finding.photos} subject={finding.name} />
    </Column>
  );
}

const styles = StyleSheet.create({
  evidence: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
