import { type ReactElement, useState } from 'react';
import type { JobAccess } from '@/api/customer-jobs';
import type { CustomerJob } from '@/api/schema.generated';
import { ReviewCard } from '@/components/reviews/review-card';
import { StarInput } from '@/components/reviews/stars';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { ReviewSheet } from './review-sheet';

interface RatingSectionProps {
  access: JobAccess;
  job: CustomerJob;
}

/** Renders the rating input of a delivered job, or its stored review. */
export function RatingSection({ access, job }: RatingSectionProps): ReactElement {
  // 0 while the sheet is closed.
  const [selectedStars, setSelectedStars] = useState(0);
  return (
    <>
      {job.review ? (
        <Section title="Your review">
          <ReviewCard review={job.review} timeZone={job.timeZone} />
        </Section>
      ) : (
        <Card>
          <Column gap="none">
            <Text variant="label" isCentered>
              How did {job.garageName} do?
            </Text>
            <Text variant="caption" isCentered>
              Your rating helps other drivers choose.
            </Text>
          </Column>
          <StarInput value={selectedStars} onChange={setSelectedStars} />
        </Card>
      )}
      {selectedStars > 0 && (
        <ReviewSheet
          access={access}
          job={job}
          initialStars={selectedStars}
          onClose={() => setSelectedStars(0)}
        />
      )}
    </>
  );
}
