import type { ReactElement } from 'react';
import { useChecklist, useInspection } from '@/api/inspections';
import type { InspectionItem, Job } from '@/api/schema.generated';
import { ListCard } from '@/components/ui/card';
import { QueryState } from '@/components/ui/query-state';
import {
  applyPendingResults,
  createUnratedItem,
  listInspectionCommands,
} from '@/offline/pending-inspection';
import { usePendingCommands } from '@/offline/use-command-queue';
import { InspectionProgress } from './inspection-progress';
import { ItemRow } from './item-row';

interface InspectionListProps {
  job: Job;
  serverItems: InspectionItem[];
}

function InspectionList({ job, serverItems }: InspectionListProps): ReactElement {
  const commands = listInspectionCommands(job.id, usePendingCommands());
  const items = applyPendingResults(serverItems, commands);
  const isSyncPending = commands.length > 0;
  return (
    <>
      <InspectionProgress job={job} items={items} />
      <ListCard>
        {items.map((item) => (
          <ItemRow key={item.name} job={job} item={item} isSyncPending={isSyncPending} />
        ))}
      </ListCard>
    </>
  );
}

export function InspectionTab({ job }: { job: Job }): ReactElement {
  const inspectionQuery = useInspection(job.id);
  const checklistQuery = useChecklist();
  return (
    <QueryState query={inspectionQuery} shape="cards" isInline>
      {({ items }) => (
        <QueryState query={checklistQuery} shape="cards" isInline>
          {({ itemNames }) => (
            <InspectionList
              job={job}
              serverItems={items.length > 0 ? items : itemNames.map(createUnratedItem)}
            />
          )}
        </QueryState>
      )}
    </QueryState>
  );
}
