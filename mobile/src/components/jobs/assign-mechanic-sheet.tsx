import type { ReactElement } from 'react';
import { useUpdateJob } from '@/api/jobs';
import type { JobSummary, LineGroup } from '@/api/schema.generated';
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

interface MechanicSheetProps extends AssignMechanicSheetProps {
  /** The group to assign, in place of the whole `job`. */
  group?: LineGroup;
  onAssign: (update: { mechanicId: string | null }) => Promise<unknown>;
}

export function AssignMechanicSheet(props: AssignMechanicSheetProps): ReactElement {
  return <MechanicSheet {...props} onAssign={useUpdateJob(props.job.id)} />;
}

export function MechanicSheet({ job, group, onAssign, onClose }: MechanicSheetProps): ReactElement {
  const query = useStaff();
  const { data: openJobs } = useOpenJobs(job.locationId);
  const selectedId = (group ?? job).mechanicId;
  const unassignItem = selectedId !== null && {
    title: group ? 'The job’s mechanic' : 'Nobody for now',
    icon: 'user-slash' as const,
    onPress: () => onAssign({ mechanicId: null }),
  };
  return (
    <BottomSheet
      title="Assign a mechanic"
      subtitle={joinDetails(group?.title ?? formatVehicleName(job.vehicle), job.vehicle.plate)}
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
              isSelected: member.id === selectedId,
              onPress: () => onAssign({ mechanicId: member.id }),
            }));
          return <MenuItems items={[...items, unassignItem]} onClose={onClose} />;
        }}
      </QueryState>
    </BottomSheet>
  );
}
