import type { ReactElement } from 'react';
import type { Review } from '@/api/schema.generated';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { InitialsTile } from '@/components/ui/tiles';
import { formatCalendarDate, getCalendarDate } from '@/lib/dates';
import { Stars } from './stars';

export function ReviewCard({
  review,
  timeZone,
}: {
  review: Review;
  timeZone: string;
}): ReactElement {
  return (
    <Card>
      <Row>
        <InitialsTile name={review.reviewerFirstName} />
        <Column gap="none" isFlexible>
          <Text variant="label">{review.reviewerFirstName}</Text>
          <Text variant="caption">
            {formatCalendarDate(getCalendarDate(review.createdAt, timeZone))}
          </Text>
        </Column>
        <Stars value={review.stars} />
      </Row>
      {review.text !== null && <Text>{review.text}</Text>}
    </Card>
  );
}
