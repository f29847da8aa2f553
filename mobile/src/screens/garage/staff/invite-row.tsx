import { formatDistanceStrict, isAfter } from 'date-fns';
import { type ReactElement, useState } from 'react';
import type { StaffInvite } from '@/api/schema.generated';
import { useResendStaffInvite, useRevokeStaffInvite } from '@/api/staff';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { useCurrentTime } from '@/hooks/use-current-time';
import { showSuccessToast } from '@/lib/toasts';
import { formatAccess } from './staff-messages';

export function InviteRow({ invite }: { invite: StaffInvite }): ReactElement {
  const { locations } = useCurrentGarage();
  const now = useCurrentTime();
  const resendInvite = useResendStaffInvite(invite.id);
  const revokeInvite = useRevokeStaffInvite(invite.id);
  const requestConfirmation = useConfirmDialog();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isValid = isAfter(invite.expiresAt, now);
  const access = formatAccess(invite, locations);

  async function resendEmail(): Promise<void> {
    await resendInvite();
    showSuccessToast('New code sent');
  }

  async function revokeIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Revoke this invite?',
      message: `The code sent to ${invite.email} will stop working.`,
      confirmLabel: 'Revoke',
    });
    if (isConfirmed) {
      await revokeInvite();
      showSuccessToast('Invite revoked');
    }
  }

  return (
    <>
      <ListRow
        title={invite.email}
        subtitle={
          isValid ? `${access}\nExpires in ${formatDistanceStrict(invite.expiresAt, now)}` : access
        }
        leading={<IconTile icon="envelope" color={isValid ? colors.warning : colors.textMuted} />}
        trailing={isValid ? undefined : <Badge label="Expired" color={colors.danger} />}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={invite.email}
          onClose={() => setIsMenuOpen(false)}
          items={[
            {
              title: 'Resend invite',
              subtitle: 'Emails a new code that works for 7 days',
              icon: 'paper-plane',
              onPress: resendEmail,
            },
            {
              title: 'Revoke invite',
              icon: 'ban',
              isDestructive: true,
              onPress: revokeIfConfirmed,
            },
          ]}
        />
      )}
    </>
  );
}
