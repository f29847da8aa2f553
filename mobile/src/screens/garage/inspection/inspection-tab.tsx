import type { ReactElement } from 'react';
import { useChecklist, useInspection } from '@/api/inspections';
import type { InspectionItem, Job } from '@/api/schema.generated';
import { QueryState } from '@/components/ui/query-state';
import {
  applyPendingResults,
  createUnratedItem,
  listInspectionCommands,
} from '@/offline/pending-inspection';
import { usePendingCommands } from '@/offline/use-command-queue';
import { InspectionActions, InspectionProgress } from './inspection-summary';
import { ItemCard } from './item-card';

interface InspectionListProps {
  job: Job;
  serverItems: InspectionItem[];
  isShared: boolean;
}

function InspectionList({ job, serverItems, isShared }: InspectionListProps): ReactElement {
  const commands = listInspectionCommands(job.id, usePendingCommands());
  const items = applyPendingResults(serverItems, commands);
  const isSyncPending = commands.length > 0;
  return (
    <>
      <InspectionProgress items={items} isShared={isShared} />
      {items.map((item) => (
        <ItemCard key={item.name} job={job} item={item} isSyncPending={isSyncPending} />
      ))}
      <InspectionActions
        job={job}
        items={items}
        isShared={isShared}
        isSyncPending={isSyncPending}
      />
    </>
  );
}

export function InspectionTab({ job }: { job: Job }): ReactElement {
  const inspectionQuery = useInspection(job.id);
  const checklistQuery = useChecklist();
  return (
    <QueryState query={inspectionQuery} shape="cards" isInline>
      {({ items, sharedAt }) => (
        <QueryState query={checklistQuery} shape="cards" isInline>
          {({ itemNames }) => (
            <InspectionList
              job={job}
              serverItems={items.length > 0 ? items : itemNames.map(createUnratedItem)}
              isShared={sharedAt !== null}
            />
          )}
        </QueryState>
      )}
    </QueryState>
  );
}
