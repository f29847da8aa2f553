import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { JobSummary } from '@/api/schema.generated';
import { INVOICE_STATUS_APPEARANCE } from '@/components/invoices/invoice-status-badge';
import { UnreadMessagesBadge } from '@/components/messages/unread-messages-badge';
import { Card } from '@/components/ui/card';
import { SolidIcon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Plate } from '@/components/vehicles/plate';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { JobFlagBadges } from './job-flag-badges';
import { formatAssignment } from './job-messages';
import { StageBadge, StageProgressBar } from './stage-indicators';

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
        {isLocationVisible && (
          <Row gap="xs">
            <SolidIcon name="location-dot" size={11} color={colors.textMuted} />
            <Text variant="caption" numberOfLines={1} isFlexible>
              {job.locationName}
            </Text>
          </Row>
        )}
      </Column>
      {job.isOpen && <StageProgressBar key={job.id} stage={job.stage} />}
      <Row>
        <Text variant="caption" isFlexible>
          {joinDetails(
            job.number,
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
