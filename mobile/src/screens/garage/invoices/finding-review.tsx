import type { ReactElement } from 'react';
import type { InspectionItem } from '@/api/schema.generated';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { RATING_APPEARANCE } from '@/constants/inspection-ratings';
import { joinDetails } from '@/lib/text';

interface FindingReviewProps {
  findings: InspectionItem[];
  repairedNames: string[];
  onChange: (repairedNames: string[]) => void;
}

export function FindingReview({
  findings,
  repairedNames,
  onChange,
}: FindingReviewProps): ReactElement {
  return (
    <Section
      title="Still needs attention"
      subtitle="The invoice lists these. Switch on any that you repaired."
    >
      <ListCard>
        {findings.map(({ name, rating, note }) => (
          <SwitchRow
            key={name}
            title={name}
            subtitle={
              repairedNames.includes(name)
                ? 'Repaired'
                : joinDetails(rating && RATING_APPEARANCE[rating].label, note)
            }
            value={repairedNames.includes(name)}
            onChange={(isRepaired) =>
              onChange(
                isRepaired
                  ? [...repairedNames, name]
                  : repairedNames.filter((item) => item !== name),
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
