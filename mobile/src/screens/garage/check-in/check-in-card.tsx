import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useCheckIn } from '@/api/check-ins';
import type { Job } from '@/api/schema.generated';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { summarizeCheckIn } from './check-in-messages';
import { ComebackSheet } from './comeback-sheet';

export function CheckInCard({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const { data: checkIn } = useCheckIn(job.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const originalJob = checkIn?.comebackOf;
  return (
    <>
      <ListCard>
        <ListRow
          title="Check-in"
          subtitle={(checkIn && summarizeCheckIn(checkIn)) || 'Fuel, key tag, damage and signature'}
          leading={<IconTile icon="key" />}
          onPress={() => navigation.navigate('CheckIn', { jobId: job.id })}
        />
        <ListRow
          title="Comeback"
          subtitle={
            originalJob ? `Came back after ${originalJob.number}` : 'Back for an earlier repair?'
          }
          leading={<IconTile icon="rotate-left" color={originalJob ? colors.warning : undefined} />}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <ComebackSheet
          job={job}
          originalJobId={originalJob?.id}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
