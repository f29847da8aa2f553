import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Finding } from '@/api/schema.generated';
import { PhotoThumbnails } from '@/components/photos/photo-thumbnails';
import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { colors, spacing } from '@/constants/theme';
import { formatCount } from '@/lib/text';
import { formatFindingCounts, formatFindingNote, getFindingBadge } from './finding-messages';

const ADVICE_BY_RATING = {
  urgent: 'Needs attention now',
  advisory: 'Plan for it soon',
  good: null,
};

function hasDetails({ rating, note, photos }: Finding): boolean {
  return rating !== 'good' || note !== null || photos.length > 0;
}

function renderFindingRow(finding: Finding): ReactElement {
  const { name, photos, rating } = finding;
  return (
    <View key={name} style={photos.length > 0 && styles.rowWithPhotos}>
      <ListRow
        title={name}
        subtitle={formatFindingNote(finding) ?? ADVICE_BY_RATING[rating]}
        trailing={<Badge {...getFindingBadge(finding)} />}
      />
      <PhotoThumbnails photos={photos} subject={name} />
    </View>
  );
}

/** The customer's report. Good items without a note or photo are collapsed. */
export function ReportSection({ findings }: { findings: Finding[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedFindings = findings.filter((finding) => !hasDetails(finding));
  return (
    <Section title="Inspection report" subtitle={formatFindingCounts(findings)}>
      <ListCard>
        {findings.filter(hasDetails).map(renderFindingRow)}
        {collapsedFindings.length > 0 && (
          <ListRow
            title={`${isExpanded ? 'Hide' : 'Show'} ${formatCount(collapsedFindings.length, 'good item')}`}
            trailing={
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textMuted} />
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {isExpanded && collapsedFindings.map(renderFindingRow)}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  rowWithPhotos: { paddingBottom: spacing.md },
});
