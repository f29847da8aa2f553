import type { Job, LineGroup, LineItem } from '@/api/schema.generated';
import { listGroupLines } from '@/components/money/work-rules';
import type { Option } from '@/components/ui/chips';

/** The form value for a `groupId` of null. */
export const NO_GROUP = 'none';

/** Returns the group's only work line, if its description is the group's title. */
export function findLoneLine(job: Job, group: LineGroup): LineItem | undefined {
  const workLines = listGroupLines(job.lineItems, group.id).filter(
    (line) => line.kind !== 'discount',
  );
  return workLines.length === 1
    ? workLines.find((line) => line.description === group.title)
    : undefined;
}

interface GroupChoices {
  /** The value that leaves the line on its own. */
  ungroupedValue: string;
  /** The other groups that the line can belong to. */
  groupOptions: Option<string>[];
}

export function getGroupChoices(job: Job, line?: LineItem): GroupChoices {
  const ownGroup = line && job.groups.find((group) => findLoneLine(job, group)?.id === line.id);
  const otherGroups = job.groups.filter(
    (group) => group !== ownGroup && (group.status !== 'declined' || group.id === line?.groupId),
  );
  return {
    ungroupedValue: ownGroup?.id ?? NO_GROUP,
    groupOptions: otherGroups.map(({ id, title }) => ({ value: id, label: title })),
  };
}

export function isAutomaticFee({ kind, groupId }: LineItem): boolean {
  return kind === 'fee' && groupId === null;
}

export function isUnanswered({ status }: LineGroup | LineItem): boolean {
  return status === 'draft' || status === 'sent';
}

/** The draft lines of `groupId`, or of the whole job when it is absent. */
export function listDraftLines(job: Job, groupId?: string): LineItem[] {
  return job.lineItems.filter(
    (line) => line.status === 'draft' && (!groupId || line.groupId === groupId),
  );
}

/** True for an approved line, also while an increase of it awaits an answer. */
export function hasApproval({ status, previousValues }: LineItem): boolean {
  return status === 'approved' || previousValues !== null;
}
