import type { ReactElement } from 'react';
import { useUpdateJob } from '@/api/jobs';
import type { JobSummary } from '@/api/schema.generated';
import { useStaff } from '@/api/staff';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { MenuItems } from '@/components/ui/menu-sheet';
import { QueryState } from '@/components/ui/query-state';
import { STAFF_ROLE_LABELS } from '@/constants/staff-roles';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { formatWorkload } from './job-messages';
import { useOpenJobs } from './use-open-jobs';

interface AssignMechanicSheetProps {
  job: JobSummary;
  onClose: () => void;
}

export function AssignMechanicSheet({ job, onClose }: AssignMechanicSheetProps): ReactElement {
  const query = useStaff();
  const { data: openJobs } = useOpenJobs(job.locationId);
  const updateJob = useUpdateJob(job.id);
  const unassignItem = job.mechanicId !== null && {
    title: 'Nobody for now',
    icon: 'user-slash' as const,
    onPress: () => updateJob({ mechanicId: null }),
  };
  return (
    <BottomSheet
      title="Assign a mechanic"
      subtitle={joinDetails(formatVehicleName(job.vehicle), job.vehicle.plate)}
      onClose={onClose}
    >
      <QueryState query={query} isInline>
        {(staffMembers) => {
          const items = staffMembers
            .filter((member) => member.locationIds.includes(job.locationId))
            .sort(
              (first, second) =>
                Number(second.role === 'mechanic') - Number(first.role === 'mechanic'),
            )
            .map((member) => ({
              title: member.name,
              subtitle: joinDetails(
                STAFF_ROLE_LABELS[member.role],
                openJobs &&
                  formatWorkload(openJobs.filter(({ mechanicId }) => mechanicId === member.id)),
              ),
              icon: 'user-gear' as const,
              isSelected: member.id === job.mechanicId,
              onPress: () => updateJob({ mechanicId: member.id }),
            }));
          return <MenuItems items={[...items, unassignItem]} onClose={onClose} />;
        }}
      </QueryState>
    </BottomSheet>
  );
}
