import type { ReactElement } from 'react';
import type { LineGroup } from '@/api/schema.generated';
import { listGroupLines } from '@/components/money/work-rules';
import { useIncrementalItems } from '@/hooks/use-incremental-items';
import { LineGroupCard, type LineGroupCardProps } from './line-group-card';

interface LineGroupListProps extends Omit<LineGroupCardProps, 'group'> {
  groups: LineGroup[];
}

export function LineGroupList({ job, groups, ...handlers }: LineGroupListProps): ReactElement[] {
  const mountedGroups = useIncrementalItems(
    groups,
    ({ id }) => 1 + listGroupLines(job.lineItems, id).length,
  );
  return mountedGroups.map((group) => (
    <LineGroupCard key={group.id} job={job} group={group} {...handlers} />
  ));
}
