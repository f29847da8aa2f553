import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { Job } from '@/api/schema.generated';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { RecordResponseButton } from '../estimate/record-response-button';
import { SendEstimateButtons } from '../estimate/send-estimate-buttons';
import { CreateInvoiceButton } from './create-invoice-button';
import { getNextAction, type NextAction } from './next-action';
import { RecordPaymentButton } from './record-payment-button';
import { StageButtons } from './stage-buttons';
import { type StageActions, useStageActions } from './use-stage-actions';

interface JobActionBarProps {
  job: Job;
  onRecordPayment: () => void;
}

interface ActionButtonsProps extends JobActionBarProps {
  action: NextAction;
  stageActions: StageActions;
}

function ActionButtons({
  job,
  action,
  stageActions,
  onRecordPayment,
}: ActionButtonsProps): ReactNode {
  const navigation = useNavigation();
  const [estimate] = job.estimates;

  switch (action) {
    case 'moveStage':
      return <StageButtons job={job} actions={stageActions} />;
    case 'sendEstimate':
      return <SendEstimateButtons job={job} />;
    case 'recordResponse':
      return estimate && <RecordResponseButton key={estimate.id} job={job} estimate={estimate} />;
    case 'reviseEstimate':
      return (
        <Button
          label="Revise estimate"
          icon="edit-2"
          isFlexible
          onPress={() => navigation.navigate('AddWork', { jobId: job.id })}
        />
      );
    case 'createInvoice':
      return <CreateInvoiceButton jobId={job.id} variant="primary" />;
    case 'recordPayment':
      return <RecordPaymentButton variant="primary" onPress={onRecordPayment} />;
  }
}

export function JobActionBar(props: JobActionBarProps): ReactElement {
  const stageActions = useStageActions(props.job);
  const action = stageActions.isMoving ? 'moveStage' : getNextAction(props.job);

  return (
    <>
      {action && (
        <ActionBar>
          <ActionButtons {...props} action={action} stageActions={stageActions} />
        </ActionBar>
      )}
      {stageActions.moveSheet}
    </>
  );
}
