import type { ReactElement } from 'react';
import type { DeclinedLine, Job } from '@/api/schema.generated';
import {
  useAddDeclinedLine,
  useDismissDeclinedLine,
  useWorkSuggestions,
} from '@/api/work-suggestions';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { Section } from '@/components/ui/section';
import { colors } from '@/constants/theme';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';

function DeclinedLineRow({ job, line }: { job: Job; line: DeclinedLine }): ReactElement {
  const requestConfirmation = useConfirmDialog();
  const addDeclinedLine = useAddDeclinedLine(job.id, line.id);
  const dismissDeclinedLine = useDismissDeclinedLine(job.id, line.id);

  async function dismissIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Stop offering this work?',
      message: `“${line.description}” won’t come up on this vehicle’s job cards again.`,
      confirmLabel: 'Stop offering',
    });
    if (isConfirmed) {
      await dismissDeclinedLine();
    }
  }

  return (
    <ListRow
      title={line.description}
      subtitle={joinDetails(formatMoney(line.total, job.currency), line.jobNumber)}
      control={
        <Row gap="sm">
          <Button
            label="Add"
            accessibilityLabel={`Add ${line.description}`}
            variant="tinted"
            isCompact
            onPress={addDeclinedLine}
          />
          <IconButton icon="x" label={`Dismiss ${line.description}`} onPress={dismissIfConfirmed} />
        </Row>
      }
    />
  );
}

export function DeclinedWorkOffers({ job }: { job: Job }): ReactElement | null {
  const { data } = useWorkSuggestions(job.id);
  return data?.declinedLines.length ? (
    <Section title="Declined on earlier visits">
      <ListCard>
        {data.declinedLines.map((line) => (
          <DeclinedLineRow key={line.id} job={job} line={line} />
        ))}
      </ListCard>
    </Section>
  ) : null;
}

export function MissingPartsBanner({ job }: { job: Job }): ReactElement | null {
  const { data } = useWorkSuggestions(job.id);
  const partNames = data?.missingParts.map(({ name, sku }) => `${name} (${sku})`).join(', ');
  return partNames ? (
    <Banner
      icon="package"
      color={colors.warning}
      message={`Not in the inventory at ${job.locationName}, so not added: ${partNames}. Add it with a price before you send.`}
    />
  ) : null;
}
