import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Job } from '@/api/schema.generated';
import { getCallNumber } from '@/components/customers/contact-rules';
import { DocumentSheet } from '@/components/documents/document-sheet';
import { formatMoveLabel } from '@/components/jobs/job-messages';
import { TrackingQrSheet } from '@/components/tracking/tracking-qr-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { type MenuEntry, MenuSheet } from '@/components/ui/menu-sheet';
import { useCanBill } from '@/context/account-context';
import { startPhoneCall } from '@/platform/phone-call';
import { DepositSheet } from '../payments/deposit-sheet';
import { getAdjacentStages } from './adjacent-stages';
import { useStageActions } from './use-stage-actions';

export function JobHeaderActions({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isQrSheetOpen, setIsQrSheetOpen] = useState(false);
  const [isDepositSheetOpen, setIsDepositSheetOpen] = useState(false);
  const [isJobSheetOpen, setIsJobSheetOpen] = useState(false);
  const { moveForward, openMoveSheet, moveSheet } = useStageActions(job);
  const { previousStage, nextStage } = getAdjacentStages(job);
  const canBill = useCanBill();
  const phone = getCallNumber(job);

  const menuItems: MenuEntry[] = [
    phone !== null && {
      title: 'Call customer',
      icon: 'phone',
      onPress: () => startPhoneCall(phone),
    },
    {
      title: 'View customer',
      icon: 'user',
      onPress: () => navigation.navigate('Customer', { customerId: job.customerId }),
    },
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
    {
      title: 'Show tracking QR code',
      icon: 'qrcode',
      onPress: () => setIsQrSheetOpen(true),
    },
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
      <IconButton
        icon="message-circle"
        label="Messages"
        unreadCount={job.unreadMessageCount.staff}
        onPress={() => navigation.navigate('JobMessages', { jobId: job.id })}
      />
      <IconButton icon="more-horizontal" label="More actions" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <MenuSheet title={job.number} items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
      {isQrSheetOpen && (
        <TrackingQrSheet trackingUrl={job.trackingUrl} onClose={() => setIsQrSheetOpen(false)} />
      )}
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
