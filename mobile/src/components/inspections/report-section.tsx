import { type ReactElement, useState } from 'react';
import type { Finding } from '@/api/schema.generated';
import { PhotoThumbnails } from '@/components/photos/photo-thumbnails';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { RATING_APPEARANCE } from '@/constants/inspection-ratings';
import { formatCount } from '@/lib/text';
import { RatingCounts } from './rating-counts';

const ADVICE_BY_RATING = {
  urgent: 'Urgent · needs attention now',
  advisory: 'Advisory · plan for it soon',
  good: 'Good · nothing to do',
};

function hasDetails({ rating, note, photos }: Finding): boolean {
  return rating !== 'good' || note !== null || photos.length > 0;
}

function FindingCard({ finding }: { finding: Finding }): ReactElement {
  const { icon, color } = RATING_APPEARANCE[finding.rating];
  return (
    <Card>
      <Row>
        <IconTile icon={icon} color={color} />
        <Column gap="none" isFlexible>
          <Text variant="label">{finding.name}</Text>
          <Text variant="caption" color={color}>
            {ADVICE_BY_RATING[finding.rating]}
          </Text>
        </Column>
      </Row>
      {finding.note !== null && <Text>{finding.note}</Text>}
      <PhotoThumbnails photos={finding.photos} subject={finding.name} />
    </Card>
  );
}

/** The customer's report. Good items without a note or photo are collapsed. */
export function ReportSection({ findings }: { findings: Finding[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedFindings = findings.filter((finding) => !hasDetails(finding));
  return (
    <Section title="Inspection report">
      <RatingCounts items={findings} />
      {findings.filter(hasDetails).map((finding) => (
        <FindingCard key={finding.name} finding={finding} />
      ))}
      {collapsedFindings.length > 0 && (
        <>
          <Button
            label={`${isExpanded ? 'Hide' : 'Show'} ${formatCount(collapsedFindings.length, 'good item')}`}
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            variant="secondary"
            onPress={() => setIsExpanded(!isExpanded)}
          />
          {isExpanded && (
            <ListCard>
              {collapsedFindings.map(({ name }) => (
                <ListRow key={name} title={name} trailing={<Badge {...RATING_APPEARANCE.good} />} />
              ))}
            </ListCard>
          )}
        </>
      )}
    </Section>
  );
}
