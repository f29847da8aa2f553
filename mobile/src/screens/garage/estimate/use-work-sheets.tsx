import { type ReactElement, startTransition, useState } from 'react';
import type { Job } from '@/api/schema.generated';
import { type GroupSheetName, GroupSheets } from './group-sheets';
import { EditLineSheet } from './line-sheets';

interface WorkSheets {
  openLineSheet: (lineId: string) => void;
  openGroupMenu: (groupId: string) => void;
  /** The open sheets, for the caller to render. */
  workSheets: ReactElement;
}

/** Holds the sheets above the group cards, which remount when the customer's answer moves them. */
export function useWorkSheets(job: Job): WorkSheets {
  const [lineId, setLineId] = useState<string | null>(null);
  const [groupId, setGroupId] = useState<string | null>(null);
  const [sheetName, setSheetName] = useState<GroupSheetName | null>(null);
  const line = job.lineItems.find(({ id }) => id === lineId);
  const group = job.groups.find(({ id }) => id === groupId);

  function openGroupMenu(id: string): void {
    setGroupId(id);
    setSheetName('menu');
  }

  return {
    openLineSheet: (id) => startTransition(() => setLineId(id)),
    openGroupMenu,
    workSheets: (
      <>
        {line && <EditLineSheet job={job} line={line} onClose={() => setLineId(null)} />}
        {group && sheetName && (
          <GroupSheets job={job} group={group} sheetName={sheetName} onChange={setSheetName} />
        )}
      </>
    ),
  };
}
