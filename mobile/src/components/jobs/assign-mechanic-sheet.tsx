import type { ReactElement } from 'react';
import { useUpdateJob } from '@/api/jobs';
import type { JobSummary } from '@/api/schema.generated';
import { useStaff } from '@/api/staff';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { MenuItems } from '@/components/ui/menu-sheet';
import { QueryState } from '@/components/ui/query-state';
import { STAFF_ROLE_LABELS } from '@/constants/staff-roles';
import { colors } from '@/constants/theme';

interface AssignMechanicSheetProps {
  job: JobSummary;
  onClose: () => void;
}

export function AssignMechanicSheet({ job, onClose }: AssignMechanicSheetProps): ReactElement {
  const query = useStaff();
  const updateJob = useUpdateJob(job.id);
  const unassignItem = job.mechanicId !== null && {
    title: 'Nobody for now',
    icon: 'user-slash' as const,
    color: colors.textMuted,
    onPress: () => updateJob({ mechanicId: null }),
  };
  return (
    <BottomSheet title="Assign a mechanic" onClose={onClose}>
      <QueryState query={query} isInline>
        {(staffMembers) => {
          const items = staffMembers
            .filter((member) => member.locationIds.includes(job.locationId))
            .map((member) => ({
              title: member.name,
              subtitle: STAFF_ROLE_LABELS[member.role],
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
