import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useQuoteFinding } from '@/api/inspections';
import type { InspectionItem, Job } from '@/api/schema.generated';
import { useDefaultLabourRate } from '@/api/services';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Touchable } from '@/components/ui/touchable';
import { sizes } from '@/constants/theme';
import { formatMoney } from '@/lib/money';
import { GROUP_STATUS_APPEARANCE } from '../estimate/estimate-messages';
import { EditLineSheet } from '../estimate/line-sheets';

interface QuoteButtonProps {
  job: Job;
  item: InspectionItem;
  /** True while the server does not yet have this device's results. */
  isSyncPending: boolean;
}

/** Adds a finding to the estimate, and opens its line for pricing. A quoted one shows its status. */
export function QuoteButton({ job, item, isSyncPending }: QuoteButtonProps): ReactElement | null {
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
    return job.invoice ? null : (
      <Button
        label="Quote"
        accessibilityLabel={`Quote: ${item.name}`}
        variant="tinted"
        isCompact
        isDisabled={isSyncPending}
        onPress={addLine}
      />
    );
  }
  const appearance = GROUP_STATUS_APPEARANCE[group.status];
  const badge = <Badge {...appearance} />;
  return (
    <>
      {job.invoice ? (
        badge
      ) : (
        <Touchable
          aria-label={`${item.name}: ${appearance.label}, ${formatMoney(group.subtotal, job.currency)}`}
          onPress={() => setSheet({ isNewLine: false })}
          style={styles.statusButton}
        >
          {badge}
        </Touchable>
      )}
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

const styles = StyleSheet.create({
  statusButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
