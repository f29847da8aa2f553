import { type ReactElement, useState } from 'react';
import { useQuoteFinding } from '@/api/inspections';
import type { InspectionItem, Job } from '@/api/schema.generated';
import { useDefaultLabourRate } from '@/api/services';
import { Button } from '@/components/ui/button';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { EditLineSheet } from '../estimate/line-sheets';

interface QuoteButtonProps {
  job: Job;
  item: InspectionItem;
  /** True while the server does not yet have this device's results. */
  isSyncPending: boolean;
}

/** Adds a finding to the estimate, and opens its line for pricing. */
export function QuoteButton({ job, item, isSyncPending }: QuoteButtonProps): ReactElement {
  const quoteFinding = useQuoteFinding(job.id, item.name);
  const labourRate = useDefaultLabourRate();
  const [sheet, setSheet] = useState<{ isNewLine: boolean } | null>(null);
  const line = job.lineItems.find(({ id }) => id === item.lineItemId);
  const group = job.groups.find(({ id }) => id === line?.groupId);

  async function addLine(): Promise<void> {
    await quoteFinding();
    setSheet({ isNewLine: true });
  }

  if (!line || !group) {
    return (
      <Button
        label="Add to estimate"
        accessibilityLabel={`Add to estimate: ${item.name}`}
        icon="plus"
        variant="tinted"
        isCompact
        isDisabled={isSyncPending}
        onPress={addLine}
      />
    );
  }
  return (
    <>
      <Button
        label={joinDetails(
          group.status === 'declined' ? 'Declined' : 'On the estimate',
          formatMoney(group.subtotal, job.currency),
        )}
        trailingIcon="chevron-right"
        variant="secondary"
        isCompact
        onPress={() => setSheet({ isNewLine: false })}
      />
      {sheet && (
        <EditLineSheet
          job={job}
          line={line}
          defaultUnitPrice={sheet.isNewLine ? labourRate : undefined}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
