import type { ReactElement } from 'react';
import { type JobAccess, useRespondToEstimate } from '@/api/customer-jobs';
import type { Estimate } from '@/api/schema.generated';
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
}

export function EstimateActionBar({
  access,
  estimate,
  currency,
}: EstimateActionBarProps): ReactElement {
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmDialog();
  const respondToEstimate = useRespondToEstimate(access, estimate.id);

  async function approveEstimate(): Promise<void> {
    await respondToEstimate({ status: 'approved' });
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
        label={`Approve ${formatMoney(estimate.total, currency)}`}
        isFlexible
        isDisabled={!isOnline}
        onPress={approveEstimate}
      />
    </ActionBar>
  );
}
