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

const ESTIMATE_TERMS = { noun: 'estimate', approvalLabel: 'Approve', approvedLabel: 'Approved' };
const QUOTE_TERMS = { noun: 'quote', approvalLabel: 'Accept', approvedLabel: 'Accepted' };

interface EstimateActionBarProps {
  access: JobAccess;
  estimate: Estimate;
  currency: string;
  selection: GroupSelectionState;
  isQuote?: boolean;
}

function ResponseButtons({
  access,
  estimate,
  currency,
  selection,
  isQuote,
  isDisabled,
}: EstimateActionBarProps & { isDisabled: boolean }): ReactElement {
  const requestConfirmation = useConfirmDialog();
  const respondToEstimate = useRespondToEstimate(access, estimate.id);
  const { noun, approvalLabel, approvedLabel } = isQuote ? QUOTE_TERMS : ESTIMATE_TERMS;
  const { declinedLineIds } = selection;
  const isReady = selection.status === 'ready';
  const { total } = selection.preview ?? estimate;

  async function sendResponse(response: EstimateResponse): Promise<void> {
    try {
      await respondToEstimate(response);
      const isApproved = response.status === 'approved';
      showSuccessToast(`${isApproved ? approvedLabel : 'Declined'}. We’ve told the garage.`, {
        hasCheckmark: isApproved,
      });
    } catch (error) {
      if (!hasErrorCode(error, 'ESTIMATE_NOT_PENDING')) {
        throw error;
      }
      showWarningToast(`This ${noun} changed before your answer arrived. Please check the latest.`);
    }
  }

  async function declineEstimate(): Promise<void> {
    const isExtra = isExtraWork(estimate.lines);
    const isConfirmed = await requestConfirmation({
      title: isExtra ? 'Decline the extra?' : `Decline this ${noun}?`,
      message: isExtra
        ? 'The work that you already approved stands, at the price you approved.'
        : `The garage won’t do this work. They can send you a new ${noun}.`,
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
        label={isReady ? `${approvalLabel} ${formatMoney(total, currency)}` : approvalLabel}
        isFlexible
        isDisabled={isDisabled || !isReady}
        onPress={() => sendResponse({ status: 'approved', declinedLineIds })}
      />
    </>
  );
}

export function EstimateActionBar(props: EstimateActionBarProps): ReactElement {
  const { id } = props.estimate;
  const { noun } = props.isQuote ? QUOTE_TERMS : ESTIMATE_TERMS;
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
              message={`The garage has updated this ${noun}.`}
              isAnnounced
            />
          )
        ) : (
          <Text variant="caption" isCentered>
            {`Answering ${props.isQuote ? 'a' : 'an'} ${noun} needs a connection.`}
          </Text>
        )
      }
    >
      <ResponseButtons key={id} {...props} isDisabled={!isOnline || id !== debouncedId} />
    </ActionBar>
  );
}
