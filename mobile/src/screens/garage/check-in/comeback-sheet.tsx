import type { ReactElement } from 'react';
import { useUpdateCheckIn } from '@/api/check-ins';
import type { Job, VehicleJob } from '@/api/schema.generated';
import { useVehicleJobs } from '@/api/vehicle-history';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { LoadMoreButton } from '@/components/ui/load-more-button';
import { type MenuItem, MenuItems } from '@/components/ui/menu-sheet';
import { QueryState } from '@/components/ui/query-state';
import { StateMessage } from '@/components/ui/state-message';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDay } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

interface ComebackSheetProps {
  job: Job;
  originalJobId?: string;
  onClose: () => void;
}

export function ComebackSheet({ job, originalJobId, onClose }: ComebackSheetProps): ReactElement {
  const now = useCurrentTime();
  const query = useVehicleJobs(job.customerId, job.vehicleId);
  const updateCheckIn = useUpdateCheckIn(job.id);
  const clearItem: MenuItem = {
    title: 'Not a comeback',
    icon: 'xmark',
    onPress: () => updateCheckIn({ comebackOfJobId: null }),
  };

  /** `vehicleJobs` is ordered newest first, so the earlier jobs follow `job`. */
  function listMenuItems(vehicleJobs: VehicleJob[]): MenuItem[] {
    const jobIndex = vehicleJobs.findIndex(({ id }) => id === job.id);
    const items = vehicleJobs
      .filter(({ stage }, index) => jobIndex >= 0 && index > jobIndex && stage === 'delivered')
      .map(({ id, number, description, stageChangedAt, timeZone, mechanicName }): MenuItem => ({
        title: description,
        subtitle: joinDetails(number, formatDay(stageChangedAt, timeZone, now), mechanicName),
        icon: 'wrench',
        isSelected: id === originalJobId,
        onPress: () => updateCheckIn({ comebackOfJobId: id }),
      }));
    return originalJobId ? [...items, clearItem] : items;
  }

  return (
    <BottomSheet
      title="Which job came back?"
      subtitle="Counted in Insights and printed on the job sheet."
      onClose={onClose}
    >
      <QueryState query={query} isInline>
        {(vehicleJobs) => {
          const items = listMenuItems(vehicleJobs);
          return items.length > 0 || query.hasNextPage ? (
            <MenuItems items={items} onClose={onClose} />
          ) : (
            <StateMessage
              icon="rotate-left"
              title="No earlier job"
              message="This vehicle has no delivered job before this one."
            />
          );
        }}
      </QueryState>
      <LoadMoreButton query={query} label="Show older jobs" />
    </BottomSheet>
  );
}
