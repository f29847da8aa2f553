import { type ReactElement, useState } from 'react';
import { hasErrorCode } from '@/api/api-error';
import { type JobAccess, useRespondToEstimate } from '@/api/customer-jobs';
import type { Estimate, EstimateResponse } from '@/api/schema.generated';
import type { GroupSelectionState } from '@/components/money/use-group-selection';
import { isExtraWork } from '@/components/money/work-rules';
import { ActionBar } from '@/components/ui/action-bar';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsOnline } from '@/hooks/use-device-state';
import { formatMoney } from '@/lib/money';
import { showSuccessToast, showWarningToast } from '@/lib/toasts';

/** Disables the buttons after a version change, so that a tap meant for the old version has no effect. */
const VERSION_CHANGE_DELAY_MS = 1500;

interface EstimateActionBarProps {
  access: JobAccess;
  estimate: Estimate;
  currency: string;
  selection: GroupSelectionState;
}

function ResponseButtons({
  access,
  estimate,
  currency,
  selection,
  isDisabled,
}: EstimateActionBarProps & { isDisabled: boolean }): ReactElement {
  const requestConfirmation = useConfirmDialog();
  const respondToEstimate = useRespondToEstimate(access, estimate.id);
  const { declinedLineIds } = selection;
  const isReady = selection.status === 'ready';
  const { total } = selection.preview ?? estimate;

  async function sendResponse(response: EstimateResponse): Promise<void> {
    try {
      await respondToEstimate(response);
      const isApproved = response.status === 'approved';
      showSuccessToast(`${isApproved ? 'Approved' : 'Declined'}. We’ve told the garage.`, {
        hasCheckmark: isApproved,
      });
    } catch (error) {
      if (!hasErrorCode(error, 'ESTIMATE_NOT_PENDING')) {
        throw error;
      }
      showWarningToast(
        'This estimate changed before your answer arrived. Please check the latest.',
      );
    }
  }

  async function declineEstimate(): Promise<void> {
    const isExtra = isExtraWork(estimate.lines);
    const isConfirmed = await requestConfirmation({
      title: isExtra ? 'Decline the extra?' : 'Decline this estimate?',
      message: isExtra
        ? 'The work that you already approved stands, at the price you approved.'
        : 'The garage won’t do this work. They can send you a new estimate.',
      confirmLabel: 'Yes, decline',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      await sendResponse({ status: 'declined' });
    }
  }

  return (
    <>
      <Button
        label="Decline"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={declineEstimate}
      />
      <Button
        label={isReady ? `Approve ${formatMoney(total, currency)}` : 'Approve'}
        isFlexible
        isDisabled={isDisabled || !isReady}
        onPress={() => sendResponse({ status: 'approved', declinedLineIds })}
      />
    </>
  );
}

export function EstimateActionBar(props: EstimateActionBarProps): ReactElement {
  const { id } = props.estimate;
  const isOnline = useIsOnline();
  const [initialId] = useState(id);
  const debouncedId = useDebouncedValue(id, VERSION_CHANGE_DELAY_MS);
  return (
    <ActionBar
      summary={
        isOnline ? (
          id !== initialId && (
            <Banner
              icon="info"
              color={colors.blue}
              message="The garage has updated this estimate."
            />
          )
        ) : (
          <Text variant="caption" isCentered>
            Answering an estimate needs a connection.
          </Text>
        )
      }
    >
      <ResponseButtons key={id} {...props} isDisabled={!isOnline || id !== debouncedId} />
    </ActionBar>
  );
}
