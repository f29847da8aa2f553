import type { ReactElement } from 'react';
import type { JobAccess } from '@/api/customer-jobs';
import type { CustomerJob } from '@/api/schema.generated';
import { formatDueLimits } from '@/components/reminders/reminder-messages';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { getWorkIcon } from '@/lib/work-icons';
import { ApprovedWorkCard } from './approved-work-card';
import { RatingSection } from './rating-section';

/** The rating, completed work and reminders of a delivered job. */
export function DeliverySummary({
  access,
  job,
}: {
  access: JobAccess;
  job: CustomerJob;
}): ReactElement {
  const { approvedWork, reminders } = job;
  return (
    <>
      <RatingSection access={access} job={job} />
      {approvedWork && (
        <Section title="Work done" subtitle={job.invoice?.details?.workDone ?? undefined}>
          <ListCard>
            {approvedWork.groups.map(({ id, title }) => (
              <ListRow
                key={id}
                title={title}
                leading={<IconTile icon={getWorkIcon(title)} color={colors.success} />}
              />
            ))}
          </ListCard>
          <ApprovedWorkCard job={job} work={approvedWork} />
        </Section>
      )}
      {reminders.length > 0 && (
        <Section title="Coming up">
          <ListCard>
            {reminders.map((reminder, index) => (
              <ListRow
                key={index}
                title={reminder.title}
                subtitle={formatDueLimits(reminder, job.odometerUnit)}
                leading={<IconTile icon="calendar-days" color={colors.cyan} />}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
