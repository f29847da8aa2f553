import type { ReactElement } from 'react';
import type { DeclinedGroup, Job } from '@/api/schema.generated';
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

function DeclinedGroupRow({ job, group }: { job: Job; group: DeclinedGroup }): ReactElement {
  const requestConfirmation = useConfirmDialog();
  const addDeclinedLine = useAddDeclinedLine(job.id, group.firstLineId);
  const dismissDeclinedLine = useDismissDeclinedLine(job.id, group.firstLineId);

  async function dismissIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Stop offering this work?',
      message: `“${group.title}” won’t come up on this vehicle’s job cards again.`,
      confirmLabel: 'Stop offering',
    });
    if (isConfirmed) {
      await dismissDeclinedLine();
    }
  }

  return (
    <ListRow
      title={group.title}
      subtitle={joinDetails(formatMoney(group.subtotal, job.currency), group.jobNumber)}
      control={
        <Row gap="sm">
          <Button
            label="Add"
            accessibilityLabel={`Add ${group.title}`}
            variant="tinted"
            isCompact
            onPress={addDeclinedLine}
          />
          <IconButton icon="x" label={`Dismiss ${group.title}`} onPress={dismissIfConfirmed} />
        </Row>
      }
    />
  );
}

export function DeclinedWorkSuggestions({ job }: { job: Job }): ReactElement | null {
  const { data } = useWorkSuggestions(job.id);
  return data?.declinedGroups.length ? (
    <Section title="Declined on earlier visits">
      <ListCard>
        {data.declinedGroups.map((group) => (
          <DeclinedGroupRow key={group.id} job={job} group={group} />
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
