import { useState } from 'react';
import { type EstimateAccess, useApprovalPreview } from '@/api/approval-previews';
import type { Estimate, PartialApproval } from '@/api/schema.generated';

export interface LineSelectionState {
  /** The optional lines that the user has unchecked. */
  declinedLineIds: string[];
  /** The server's result for these lines. Absent while every line is checked. */
  preview?: PartialApproval;
  /** Only a `ready` selection can be approved. An `empty` one has no new work. */
  status: 'ready' | 'loading' | 'offline' | 'error' | 'empty';
  toggleLine: (lineId: string) => void;
  retryPreview: () => Promise<unknown>;
}

/** `estimate` is the version that awaits an answer, if there is one. */
export function useLineSelection(access: EstimateAccess, estimate?: Estimate): LineSelectionState {
  const [isUncheckedById, setIsUncheckedById] = useState<Record<string, boolean>>({});
  const declinedLineIds = (estimate?.status === 'sent' ? estimate.lines : [])
    .filter((line) => line.isOptional && isUncheckedById[line.id])
    .map((line) => line.id);
  const query = useApprovalPreview(access, estimate?.id ?? '', declinedLineIds);
  const isPartial = declinedLineIds.length > 0;

  function getStatus(): LineSelectionState['status'] {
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
    toggleLine: (lineId) => setIsUncheckedById((state) => ({ ...state, [lineId]: !state[lineId] })),
    retryPreview: () => query.refetch(),
  };
}
