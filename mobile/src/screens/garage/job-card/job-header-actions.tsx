import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Job } from '@/api/schema.generated';
import { DocumentSheet } from '@/components/documents/document-sheet';
import { formatMoveLabel } from '@/components/jobs/job-messages';
import type { MenuEntry } from '@/components/ui/menu-sheet';
import { useCanBill } from '@/context/account-context';
import { DepositSheet } from '../payments/deposit-sheet';
import { getAdjacentStages } from './adjacent-stages';
import { JobMenuButtons } from './job-menu-buttons';
import { useStageActions } from './use-stage-actions';

export function JobHeaderActions({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const [isDepositSheetOpen, setIsDepositSheetOpen] = useState(false);
  const [isJobSheetOpen, setIsJobSheetOpen] = useState(false);
  const { moveForward, openMoveSheet, moveSheet } = useStageActions(job);
  const { previousStage, nextStage } = getAdjacentStages(job);
  const canBill = useCanBill();

  const menuItems: MenuEntry[] = [
    canBill &&
      !job.invoice &&
      job.stage !== 'cancelled' && {
        title: 'Take a deposit',
        icon: 'coins',
        onPress: () => setIsDepositSheetOpen(true),
      },
    {
      title: 'Edit job',
      subtitle: 'Customer, vehicle or odometer',
      icon: 'pen',
      onPress: () => navigation.navigate('EditJob', { jobId: job.id }),
    },
    {
      title: 'Record check-in',
      icon: 'key',
      onPress: () => navigation.navigate('CheckIn', { jobId: job.id }),
    },
    {
      title: 'Job sheet',
      icon: 'print',
      onPress: () => setIsJobSheetOpen(true),
    },
  ];
  const stageItems: MenuEntry[] = [
    nextStage && {
      title: formatMoveLabel(nextStage),
      icon: 'arrow-right',
      onPress: () => moveForward(nextStage),
    },
    nextStage && {
      title: 'Move on with a message',
      icon: 'comment',
      onPress: () => openMoveSheet('forward', nextStage),
    },
    previousStage && {
      title: 'Step back one stage',
      icon: 'rotate-left',
      onPress: () => openMoveSheet('backward', previousStage),
    },
    job.isOpen && {
      title: 'Cancel this job',
      icon: 'ban',
      isDestructive: true,
      onPress: () => openMoveSheet('cancel', 'cancelled'),
    },
  ];

  return (
    <>
      <JobMenuButtons job={job} items={menuItems} statusItems={stageItems} />
      {isDepositSheetOpen && (
        <DepositSheet job={job} onClose={() => setIsDepositSheetOpen(false)} />
      )}
      {isJobSheetOpen && (
        <DocumentSheet
          document={{
            kind: 'job_sheet',
            id: job.id,
            title: 'Job sheet',
            fileName: `job-sheet-${job.number}.pdf`,
          }}
          subtitle="The work to do, without prices"
          onClose={() => setIsJobSheetOpen(false)}
        />
      )}
      {moveSheet}
    </>
  );
}
