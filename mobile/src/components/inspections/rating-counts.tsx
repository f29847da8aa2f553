import type { ReactElement } from 'react';
import type { InspectionItem } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/layout';
import { RATING_APPEARANCE, RATINGS } from '@/constants/inspection-ratings';

export function RatingCounts({ items }: { items: InspectionItem[] }): ReactElement {
  return (
    <Row gap="sm" isWrapping>
      {[...RATINGS].reverse().map((rating) => {
        const { label, ...appearance } = RATING_APPEARANCE[rating];
        const itemCount = items.filter((item) => item.rating === rating).length;
        return (
          itemCount > 0 && (
            <Badge key={rating} label={`${itemCount} ${label.toLowerCase()}`} {...appearance} />
          )
        );
      })}
    </Row>
  );
}
