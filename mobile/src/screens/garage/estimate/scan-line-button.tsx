import { type ReactElement, useState } from 'react';
import { usePartLookup } from '@/api/parts';
import type { Job } from '@/api/schema.generated';
import { getBarcodeSearchText, PART_FORMAT } from '@/components/scanner/barcode-formats';
import { ScanButton } from '@/components/scanner/scan-button';
import { showSuccessToast, showWarningToast } from '@/lib/toasts';
import { EditLineSheet, NewLineSheet } from './line-sheets';
import { useAddStockPart } from './use-add-stock-part';
import { listDraftLines } from './work-groups';

interface ScanLineButtonProps {
  job: Job;
  groupId?: string;
  isUsed: boolean;
  /** Receives a barcode that several parts share. */
  onSearch: (text: string) => void;
}

/** Adds the scanned part to `job`, or edits its draft line. An unknown part opens a new line. */
export function ScanLineButton({
  job,
  groupId,
  isUsed,
  onSearch,
}: ScanLineButtonProps): ReactElement {
  const lookUpParts = usePartLookup();
  const addStockPart = useAddStockPart(job.id, { groupId, isUsed });
  const [isNewLineOpen, setIsNewLineOpen] = useState(false);
  const [editedLineId, setEditedLineId] = useState<string | null>(null);
  const editedLine = job.lineItems.find(({ id }) => id === editedLineId);

  async function addScannedPart(barcode: string): Promise<void> {
    const [part, ...otherParts] = await lookUpParts({ locationId: job.locationId, barcode });
    const draftLine = listDraftLines(job, groupId).find(({ partId }) => partId === part?.id);
    if (!part) {
      showWarningToast('No part in stock has this barcode');
      setIsNewLineOpen(true);
    } else if (otherParts.length > 0) {
      onSearch(getBarcodeSearchText(barcode));
    } else if (draftLine) {
      setEditedLineId(draftLine.id);
    } else {
      await addStockPart(part);
      showSuccessToast(`${part.name} added`);
    }
  }

  return (
    <>
      <ScanButton format={PART_FORMAT} onScan={addScannedPart} />
      {isNewLineOpen && (
        <NewLineSheet
          job={job}
          kind="part"
          groupId={groupId}
          onClose={() => setIsNewLineOpen(false)}
        />
      )}
      {editedLine && (
        <EditLineSheet job={job} line={editedLine} onClose={() => setEditedLineId(null)} />
      )}
    </>
  );
}
