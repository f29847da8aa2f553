import type { ReactElement, ReactNode } from 'react';
import type { Job } from '@/api/schema.generated';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { useCanBill } from '@/context/account-context';
import {
  AddWorkButton,
  DraftEstimateButtons,
  PendingEstimateButtons,
  ReviseEstimateButton,
} from '../estimate/estimate-buttons';
import { QuoteStepButton } from '../quotes/quote-step-button';
import { getNextAction, isEstimateAction, type NextAction } from './next-action';
import { RecordPaymentButton } from './record-payment-button';
import { StageButtons } from './stage-buttons';
import { type StageActions, useStageActions } from './use-stage-actions';

interface WorkActionBarProps {
  job: Job;
  onCreateInvoice: () => Promise<void>;
  onInvoiceAndCollect: () => Promise<void>;
  onRecordPayment: () => void;
}

interface ActionButtonsProps extends WorkActionBarProps {
  action: NextAction;
  stageActions: StageActions;
}

function ActionButtons({
  job,
  action,
  stageActions,
  onCreateInvoice,
  onInvoiceAndCollect,
  onRecordPayment,
}: ActionButtonsProps): ReactNode {
  switch (action) {
    case 'moveStage':
      return <StageButtons job={job} actions={stageActions} />;
    case 'advanceQuote':
      return job.quote && <QuoteStepButton job={job} quote={job.quote} />;
    case 'sendEstimate':
      return <DraftEstimateButtons job={job} />;
    case 'recordResponse':
      return <PendingEstimateButtons job={job} />;
    case 'reviseEstimate':
      return <ReviseEstimateButton job={job} />;
    case 'createInvoice':
      return (
        <>
          <Button
            label="Invoice and collect"
            variant="secondary"
            isFlexible
            onPress={onInvoiceAndCollect}
          />
          <Button label="Create invoice" isFlexible onPress={onCreateInvoice} />
        </>
      );
    case 'recordPayment':
      return <RecordPaymentButton variant="primary" onPress={onRecordPayment} />;
  }
}

export function WorkActionBar(props: WorkActionBarProps): ReactElement {
  const stageActions = useStageActions(props.job);
  const canBill = useCanBill();
  const action = getNextAction(props.job, canBill);

  return (
    <>
      {action && (
        <ActionBar>
          {isEstimateAction(action) && <AddWorkButton job={props.job} />}
          <ActionButtons {...props} action={action} stageActions={stageActions} />
        </ActionBar>
      )}
      {stageActions.moveSheet}
    </>
  );
}
