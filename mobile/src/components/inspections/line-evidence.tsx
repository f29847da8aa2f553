import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CustomerJob } from '@/api/schema.generated';
import { PhotoThumbnails } from '@/components/photos/photo-thumbnails';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RATING_APPEARANCE } from '@/constants/inspection-ratings';
import { spacing } from '@/constants/theme';

/** The finding and photos that justify an estimate line, if it has any. */
export function LineEvidence({
  job,
  lineId,
}: {
  job: CustomerJob;
  lineId: string;
}): ReactElement | null {
  const finding = job.inspection.findings.find(({ lineItemId }) => lineItemId === lineId);
  if (!finding) {
    return null;
  }
  return (
    <Column gap="sm" style={styles.evidence}>
      <Row gap="sm" align="flex-start">
        <Badge {...RATING_APPEARANCE[finding.rating]} />
        <Text variant="caption" isFlexible>
          {finding.note ?? 'Found during the inspection.'}
        </Text>
      </Row>
      <PhotoThumbnails photos={finding.photos} subject={finding.name} />
    </Column>
  );
}

const styles = StyleSheet.create({
  evidence: { paddingBottom: spacing.md },
});
