import type { ReactElement } from 'react';
import { type JobAccess, useRespondToEstimate } from '@/api/customer-jobs';
import type { Estimate } from '@/api/schema.generated';
import type { LineSelectionState } from '@/components/money/use-line-selection';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-device-state';
import { formatMoney } from '@/lib/money';
import { showSuccessToast } from '@/lib/toasts';
import { isExtraWork } from './estimate-rules';

interface EstimateActionBarProps {
  access: JobAccess;
  estimate: Estimate;
  currency: string;
  selection: LineSelectionState;
}

export function EstimateActionBar({
  access,
  estimate,
  currency,
  selection,
}: EstimateActionBarProps): ReactElement {
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmDialog();
  const respondToEstimate = useRespondToEstimate(access, estimate.id);
  const isReady = selection.status === 'ready';
  const { total } = selection.preview ?? estimate;

  async function approveEstimate(): Promise<void> {
    await respondToEstimate({ status: 'approved', declinedLineIds: selection.declinedLineIds });
    showSuccessToast('Approved. We’ve told the garage.');
  }

  async function declineEstimate(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: isExtraWork(estimate) ? 'Decline the extra work?' : 'Decline this estimate?',
      message: isExtraWork(estimate)
        ? 'The garage will do only the work that you already approved.'
        : 'The garage won’t do this work. They can send you a new estimate.',
      confirmLabel: 'Yes, decline',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      await respondToEstimate({ status: 'declined' });
      showSuccessToast('Declined. We’ve told the garage.');
    }
  }

  return (
    <ActionBar
      summary={
        !isOnline && (
          <Text variant="caption" isCentered>
            Answering an estimate needs a connection.
          </Text>
        )
      }
    >
      <Button
        label="Decline"
        variant="secondary"
        isDisabled={!isOnline}
        onPress={declineEstimate}
      />
      <Button
        label={isReady ? `Approve ${formatMoney(total, currency)}` : 'Approve'}
        isFlexible
        isDisabled={!isOnline || !isReady}
        onPress={approveEstimate}
      />
    </ActionBar>
  );
}
