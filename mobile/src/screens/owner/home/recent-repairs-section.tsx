import { useNavigation } from '@react-navigation/native';
import { differenceInDays } from 'date-fns/differenceInDays';
import type { ReactElement } from 'react';
import type { CustomerJobSummary } from '@/api/schema.generated';
import { formatClosingDay } from '@/components/customer-job/job-messages';
import { ListCard } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { useCurrentTime } from '@/hooks/use-current-time';
import { joinDetails } from '@/lib/text';
import { hasOpenItems, OpenItemBadges } from './open-item-badges';

const RECENT_DAY_COUNT = 14;

/** The `closedJobs` of the last 14 days, and older ones with a balance or an unread message. */
export function RecentRepairsSection({
  closedJobs,
}: {
  closedJobs: CustomerJobSummary[];
}): ReactElement | null {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const jobs = closedJobs.filter(
    (job) => differenceInDays(now, job.stageChangedAt) < RECENT_DAY_COUNT || hasOpenItems(job),
  );
  if (jobs.length === 0) {
    return null;
  }
  return (
    <Section title="Recent repairs">
      <ListCard>
        {jobs.map((job) => (
          <ListRow
            key={job.id}
            title={job.complaint}
            subtitle={
              <Column gap="xs">
                <Text variant="caption">
                  {joinDetails(job.vehicle.plate, formatClosingDay(job, now))}
                </Text>
                <OpenItemBadges job={job} />
              </Column>
            }
            leading={<VehicleDrawing vehicle={job.vehicle} width={60} />}
            onPress={() => navigation.navigate('OwnerJob', { jobId: job.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
