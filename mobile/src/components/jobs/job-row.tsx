import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { JobSummary } from '@/api/schema.generated';
import { ListRow } from '@/components/ui/list-row';
import { useCurrentTime } from '@/hooks/use-current-time';
import { joinDetails } from '@/lib/text';
import { formatJobTime } from './job-messages';
import { StageBadge } from './stage-indicators';

export function JobRow({ job, control }: { job: JobSummary; control?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  return (
    <ListRow
      title={joinDetails(job.vehicle.model, job.vehicle.plate)}
      subtitle={joinDetails(job.number, formatJobTime(job, now))}
      trailing={!control && <StageBadge stage={job.stage} />}
      control={control}
      onPress={() => navigation.navigate('JobCard', { jobId: job.id })}
    />
  );
}
