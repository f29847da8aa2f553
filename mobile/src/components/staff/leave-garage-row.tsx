import type { ReactElement } from 'react';
import { useLeaveGarage } from '@/api/staff';
import { useRunMembershipRemoval } from '@/components/account/membership-removal';
import { ListRow } from '@/components/ui/list-row';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';

export function LeaveGarageRow(): ReactElement {
  const garage = useCurrentGarage();
  const leaveGarage = useLeaveGarage();
  const runMembershipRemoval = useRunMembershipRemoval();
  const requestConfirmation = useConfirmDialog();

  async function leaveIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Leave ${garage.name}?`,
      message:
        'You lose access at once and your open jobs become unassigned. To come back, you need a new invite.',
      confirmLabel: 'Leave',
    });
    if (isConfirmed) {
      await runMembershipRemoval(`You left ${garage.name}`, () => leaveGarage());
    }
  }

  return (
    <ListRow
      title="Leave this garage"
      subtitle="You keep your account and your own vehicles"
      leading={<IconTile icon="door-open" color={colors.danger} />}
      onPress={leaveIfConfirmed}
    />
  );
}
