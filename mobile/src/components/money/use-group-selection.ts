import { useState } from 'react';
import { type EstimateAccess, useApprovalPreview } from '@/api/approval-previews';
import type { Estimate, PartialApproval } from '@/api/schema.generated';

export interface GroupSelectionState {
  /** The optional lines of the groups that the user has unchecked. */
  declinedLineIds: string[];
  /** The server's result for these lines. Absent while every group is checked. */
  preview?: PartialApproval;
  /** Only a `ready` selection can be approved. An `empty` one has no new work. */
  status: 'ready' | 'loading' | 'offline' | 'error' | 'empty';
  toggleGroup: (groupId: string) => void;
  retryPreview: () => Promise<unknown>;
}

/** `estimate` is the pending version, if there is one. A group stays unchecked across versions. */
export function useGroupSelection(
  access: EstimateAccess,
  estimate?: Estimate,
): GroupSelectionState {
  const [isUncheckedById, setIsUncheckedById] = useState<Record<string, boolean>>({});
  const declinedLineIds = (estimate?.lines ?? [])
    .filter(({ isOptional, groupId }) => isOptional && groupId !== null && isUncheckedById[groupId])
    .map((line) => line.id);
  const query = useApprovalPreview(access, estimate?.id ?? '', declinedLineIds);
  const isPartial = declinedLineIds.length > 0;

  function getStatus(): GroupSelectionState['status'] {
    if (!isPartial) {
      return 'ready';
    }
    if (query.data && !query.isPlaceholderData) {
      return query.data.canApprove ? 'ready' : 'empty';
    }
    if (query.isPaused) {
      return 'offline';
    }
    return query.isError ? 'error' : 'loading';
  }

  return {
    declinedLineIds,
    preview: isPartial ? query.data : undefined,
    status: getStatus(),
    toggleGroup: (groupId) =>
      setIsUncheckedById((state) => ({ ...state, [groupId]: !state[groupId] })),
    retryPreview: () => query.refetch(),
  };
}
