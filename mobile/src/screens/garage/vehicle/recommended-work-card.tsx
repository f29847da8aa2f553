import type { ReactElement } from 'react';
import type { Vehicle } from '@/api/schema.generated';
import { useRecommendedWork } from '@/api/vehicle-history';
import { formatDueLimits } from '@/components/reminders/reminder-messages';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { DeclinedWorkRow } from './declined-work-row';

interface RecommendedWorkCardProps {
  customerId: string;
  vehicle: Vehicle;
}

/** The declined work and the open reminders. Renders nothing while there is neither. */
export function RecommendedWorkCard({
  customerId,
  vehicle,
}: RecommendedWorkCardProps): ReactElement | null {
  const { data: work } = useRecommendedWork(customerId, vehicle);
  if (!work || (work.declinedGroups.length === 0 && work.reminders.length === 0)) {
    return null;
  }
  const { declinedGroups, reminders } = work;
  return (
    <ListCard>
      {declinedGroups.map((group) => (
        <DeclinedWorkRow key={group.id} customerId={customerId} vehicle={vehicle} group={group} />
      ))}
      {reminders.map((reminder, index) => (
        <ListRow
          key={index}
          title={reminder.isDue ? `${reminder.title} is due` : reminder.title}
          subtitle={formatDueLimits(reminder, vehicle.odometerUnit)}
          leading={
            <IconTile icon="bell" color={reminder.isDue ? colors.warning : colors.success} />
          }
        />
      ))}
    </ListCard>
  );
}
