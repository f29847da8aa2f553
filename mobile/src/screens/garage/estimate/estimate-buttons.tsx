import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useReviseEstimate } from '@/api/estimates';
import type { Job } from '@/api/schema.generated';
import { getEstimateNoun } from '@/components/quotes/quote-messages';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { DirectApprovalSheet } from './direct-approval-sheet';
import { RecordResponseButton } from './record-response-button';
import { useEstimateSending } from './use-estimate-sending';

export function AddWorkButton({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="plus"
      label="Add work"
      shape="square"
      onPress={() => navigation.navigate('AddWork', { jobId: job.id })}
    />
  );
}

export function DraftEstimateButtons({ job }: { job: Job }): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const { sendWithoutNote } = useEstimateSending(job);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label="Approved now"
        variant="secondary"
        isCompact={isNarrow}
        isFlexible
        onPress={() => setIsSheetOpen(true)}
      />
      <Button
        label={`Send ${getEstimateNoun(job)}`}
        isCompact={isNarrow}
        isFlexible
        onPress={sendWithoutNote}
      />
      {isSheetOpen && <DirectApprovalSheet job={job} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** A corrected version can also be sent again. */
export function PendingEstimateButtons({ job }: { job: Job }): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const { sendWithoutNote } = useEstimateSending(job);
  const [estimate] = job.estimates;
  const resendButton = isNarrow ? (
    <IconButton icon="send" label="Send again" shape="square" onPress={sendWithoutNote} />
  ) : (
    <Button label="Send again" variant="secondary" onPress={sendWithoutNote} />
  );
  return (
    <>
      {job.canSendEstimate && resendButton}
      {estimate && <RecordResponseButton job={job} estimate={estimate} />}
    </>
  );
}

export function ReviseEstimateButton({ job }: { job: Job }): ReactElement {
  const reviseEstimate = useReviseEstimate(job.id);
  return (
    <Button
      label={`Revise ${getEstimateNoun(job)}`}
      icon="edit-2"
      isFlexible
      onPress={reviseEstimate}
    />
  );
}
