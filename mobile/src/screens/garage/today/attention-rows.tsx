import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Booking, JobSummary, VehicleSummary } from '@/api/schema.generated';
import { getCallNumber } from '@/components/customers/contact-rules';
import { JobThumbnail } from '@/components/jobs/job-thumbnail';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import type { Action } from '@/hooks/use-async-action';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { formatModelAndPlate } from '@/lib/vehicles';
import { startPhoneCall } from '@/platform/phone-call';
import {
  type AttentionMessage,
  describeAttentionItem,
  describeLateArrival,
} from './attention-messages';
import type { AttentionItem } from './today-rules';

interface AttentionRowProps extends AttentionMessage {
  title: string;
  vehicle: VehicleSummary;
  /** Null for a call to a customer without a phone. */
  onAction: Action | null;
  onPress: () => void;
}

function createCallAction(record: Booking | JobSummary): Action | null {
  const phone = getCallNumber(record);
  return phone === null ? null : () => startPhoneCall(phone);
}

function AttentionRow({
  title,
  vehicle,
  text,
  color,
  actionLabel,
  onAction,
  onPress,
}: AttentionRowProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <ListRow
      title={title}
      subtitle={
        <Text variant="caption" color={color}>
          {text}
        </Text>
      }
      leading={!isNarrow && <JobThumbnail vehicle={vehicle} label={vehicle.make} />}
      control={
        onAction === null ? (
          <Badge label="No phone" color={colors.textMuted} />
        ) : (
          <Button
            label={actionLabel}
            accessibilityLabel={`${actionLabel} ${vehicle.plate}`}
            variant="secondary"
            isCompact
            onPress={onAction}
          />
        )
      }
      onPress={onPress}
    />
  );
}

export function LateArrivalRow({ booking, now }: { booking: Booking; now: Date }): ReactElement {
  const navigation = useNavigation();
  return (
    <AttentionRow
      {...describeLateArrival(booking.start, now)}
      title={booking.customerName}
      vehicle={booking.vehicle}
      onAction={createCallAction(booking)}
      onPress={() => navigation.navigate('Appointment', { bookingId: booking.id })}
    />
  );
}

interface JobAttentionRowProps {
  item: AttentionItem;
  now: Date;
  onOpenSheet: () => void;
}

export function JobAttentionRow({ item, now, onOpenSheet }: JobAttentionRowProps): ReactElement {
  const navigation = useNavigation();
  const { job, reason } = item;

  function openJobCard(): void {
    navigation.navigate('JobCard', { jobId: job.id });
  }

  const actionsByReason: Record<AttentionItem['reason'], Action | null> = {
    overdue: onOpenSheet,
    unread: () => navigation.navigate('JobMessages', { jobId: job.id }),
    unanswered: createCallAction(job),
    unpaid: onOpenSheet,
    uninvoiced: openJobCard,
    unassigned: onOpenSheet,
  };
  return (
    <AttentionRow
      {...describeAttentionItem(item, now)}
      title={formatModelAndPlate(job.vehicle)}
      vehicle={job.vehicle}
      onAction={actionsByReason[reason]}
      onPress={openJobCard}
    />
  );
}
