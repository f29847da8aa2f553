import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Job, Stage } from '@/api/schema.generated';
import { IconButton } from '@/components/ui/icon-button';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { colors } from '@/constants/theme';
import { startPhoneCall } from '@/platform/phone-call';
import { getAdjacentStages } from './adjacent-stages';
import { type NotedMove, StageNoteSheet } from './stage-note-sheet';

export function JobHeaderActions({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [notedMove, setNotedMove] = useState<NotedMove | null>(null);
  const { previousStage, nextStage } = getAdjacentStages(job);

  function startMove(kind: NotedMove['kind'], stage: Stage): void {
    setNotedMove({ kind, stage, expectedStage: job.stage });
  }

  const menuItems = [
    {
      title: 'View customer',
      icon: 'user',
      color: colors.cyan,
      onPress: () => navigation.navigate('Customer', { customerId: job.customerId }),
    },
    nextStage && {
      title: 'Move on with a message',
      icon: 'comment',
      onPress: () => startMove('forward', nextStage),
    },
    previousStage && {
      title: 'Step back one stage',
      icon: 'rotate-left',
      color: colors.blue,
      onPress: () => startMove('backward', previousStage),
    },
    job.isOpen && {
      title: 'Cancel this job',
      icon: 'ban',
      color: colors.danger,
      onPress: () => startMove('cancel', 'cancelled'),
    },
  ];

  return (
    <>
      <IconButton
        icon="phone"
        label="Call customer"
        onPress={() => startPhoneCall(job.customerPhone)}
      />
      <IconButton icon="more-horizontal" label="More actions" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <MenuSheet title={job.number} items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
      {notedMove && (
        <StageNoteSheet jobId={job.id} move={notedMove} onClose={() => setNotedMove(null)} />
      )}
    </>
  );
}
