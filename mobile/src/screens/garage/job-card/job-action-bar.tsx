import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Job } from '@/api/schema.generated';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { RecordResponseButton } from '../estimate/record-response-button';
import { SendEstimateButtons } from '../estimate/send-estimate-buttons';
import { CollectPaymentButton } from './collect-payment-button';
import { CreateInvoiceButton } from './create-invoice-button';
import { getNextAction } from './next-action';
import { StageButtons } from './stage-buttons';

export function JobActionBar({ job }: { job: Job }): ReactElement | null {
  const navigation = useNavigation();
  const action = getNextAction(job);
  const { invoice } = job;
  const [estimate] = job.estimates;
  if (!action) {
    return null;
  }
  return (
    <ActionBar>
      {action === 'moveStage' && <StageButtons job={job} />}
      {action === 'sendEstimate' && <SendEstimateButtons job={job} />}
      {action === 'recordResponse' && estimate && (
        <RecordResponseButton key={estimate.id} job={job} estimate={estimate} />
      )}
      {action === 'reviseEstimate' && (
        <Button
          label="Revise estimate"
          icon="edit-2"
          isFlexible
          onPress={() => navigation.navigate('AddWork', { jobId: job.id })}
        />
      )}
      {action === 'createInvoice' && <CreateInvoiceButton jobId={job.id} variant="primary" />}
      {action === 'collectPayment' && invoice && (
        <CollectPaymentButton invoice={invoice} currency={job.currency} />
      )}
    </ActionBar>
  );
}
