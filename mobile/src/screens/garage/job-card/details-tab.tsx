import { type ReactElement, useState } from 'react';
import { useUpdateJob } from '@/api/jobs';
import type { Job } from '@/api/schema.generated';
import { AssignMechanicSheet } from '@/components/jobs/assign-mechanic-sheet';
import { PromisedTimeSheet } from '@/components/jobs/promised-time-sheet';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDayAndTime } from '@/lib/dates';
import { CheckInCard } from '../check-in/check-in-card';
import { JobTimeCard } from '../time/job-time-card';
import { ComplaintSheet } from './complaint-sheet';
import { CustomerVehicleCard } from './customer-vehicle-card';
import { InvoiceTextCard } from './invoice-text-card';
import { NextServiceRow } from './next-service-row';

export function DetailsTab({ job }: { job: Job }): ReactElement {
  const now = useCurrentTime();
  const updateJob = useUpdateJob(job.id);
  const [sheetName, setSheetName] = useState<'complaint' | 'mechanic' | 'promisedTime' | null>(
    null,
  );
  const sheetProps = { job, onClose: () => setSheetName(null) };
  return (
    <>
      <ListCard>
        <ListRow
          title="Customer reported"
          subtitle={job.complaint}
          leading={<IconTile icon="comment-dots" />}
          onPress={() => setSheetName('complaint')}
        />
        <ListRow
          title="Mechanic"
          subtitle={job.mechanicName ?? 'Not assigned'}
          leading={<IconTile icon="user-gear" />}
          onPress={() => setSheetName('mechanic')}
        />
        <ListRow
          title="Promised time"
          subtitle={
            job.promisedAt ? formatDayAndTime(job.promisedAt, job.timeZone, now) : 'Not set'
          }
          leading={<IconTile icon="clock" />}
          onPress={() => setSheetName('promisedTime')}
        />
        {job.isOpen && (
          <SwitchRow
            title="Waiting for parts"
            subtitle="The customer sees this"
            leading={
              <IconTile icon="truck" color={job.isWaitingForParts ? colors.warning : undefined} />
            }
            value={job.isWaitingForParts}
            onChange={(isWaitingForParts) => updateJob({ isWaitingForParts })}
          />
        )}
      </ListCard>
      <JobTimeCard job={job} />
      {job.stage === 'delivered' && <NextServiceRow job={job} />}
      <CustomerVehicleCard job={job} />
      <CheckInCard job={job} />
      <InvoiceTextCard job={job} />
      {sheetName === 'complaint' && <ComplaintSheet {...sheetProps} />}
      {sheetName === 'mechanic' && <AssignMechanicSheet {...sheetProps} />}
      {sheetName === 'promisedTime' && <PromisedTimeSheet {...sheetProps} />}
    </>
  );
}
