import type { Job, LineGroup, LineItem } from '@/api/schema.generated';
import { listGroupLines } from '@/components/money/work-rules';
import type { Option } from '@/components/ui/chips';

/** The form value for a `groupId` of null. */
export const NO_GROUP = 'none';

/** Returns the group's only labour or part line, if its description is the group's title. */
export function findLoneLine(job: Job, group: LineGroup): LineItem | undefined {
  const workLines = listGroupLines(job.lineItems, group.id).filter(
    (line) => line.kind !== 'discount',
  );
  return workLines.length === 1
    ? workLines.find((line) => line.description === group.title)
    : undefined;
}

/** The groups that a line can belong to. The first option leaves it ungrouped. */
export function listGroupOptions(
  job: Job,
  kind: LineItem['kind'],
  line?: LineItem,
): [Option<string>, ...Option<string>[]] {
  const ownGroup = line && job.groups.find((group) => findLoneLine(job, group)?.id === line.id);
  const otherGroups = job.groups.filter(
    (group) => group !== ownGroup && (group.status !== 'declined' || group.id === line?.groupId),
  );
  return [
    { value: ownGroup?.id ?? NO_GROUP, label: kind === 'discount' ? 'Whole job' : 'On its own' },
    ...otherGroups.map(({ id, title }) => ({ value: id, label: title })),
  ];
}

export function isUnanswered({ status }: LineGroup | LineItem): boolean {
  return status === 'draft' || status === 'sent';
}
