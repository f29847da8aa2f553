import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { JobSummary } from '@/api/schema.generated';
import { INVOICE_STATUS_APPEARANCE } from '@/components/invoices/invoice-status-badge';
import { UnreadMessagesBadge } from '@/components/messages/unread-messages-badge';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Plate } from '@/components/vehicles/plate';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDay, formatDayAndTime } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { getFirstName, joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { JobFlagBadges } from './job-flag-badges';
import { StageBadge, StageProgressBar } from './stage-indicators';

/** The mechanic, then the promised time of an open job or the day on which a job closed. */
export function formatAssignment(job: JobSummary, now: Date): string {
  const dueText = job.promisedAt && `due ${formatDayAndTime(job.promisedAt, job.timeZone, now)}`;
  return joinDetails(
    job.mechanicName && getFirstName(job.mechanicName),
    job.isOpen ? dueText : formatDay(job.stageChangedAt, job.timeZone, now),
  );
}

export function JobListCard({
  job,
  isLocationVisible,
}: {
  job: JobSummary;
  isLocationVisible: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  return (
    <Card onPress={() => navigation.navigate('JobCard', { jobId: job.id })}>
      <Row justify="space-between" gap="sm" isWrapping>
        <Plate plate={job.vehicle.plate} />
        <StageBadge stage={job.stage} />
      </Row>
      <Column gap="none">
        <Text variant="label" numberOfLines={1}>
          {formatVehicleName(job.vehicle)}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {joinDetails(job.customerName, job.complaint)}
        </Text>
      </Column>
      {job.isOpen && <StageProgressBar key={job.id} stage={job.stage} />}
      <Row>
        <Text variant="caption" isFlexible>
          {joinDetails(
            job.number,
            isLocationVisible && job.locationName,
            formatAssignment(job, now),
            job.invoice && INVOICE_STATUS_APPEARANCE[job.invoice.status].label.toLowerCase(),
          )}
        </Text>
        {job.total > 0 && <Text variant="label">{formatMoney(job.total, job.currency)}</Text>}
      </Row>
      <JobFlagBadges job={job} />
      <UnreadMessagesBadge unreadCount={job.unreadMessageCount.staff} />
    </Card>
  );
}
