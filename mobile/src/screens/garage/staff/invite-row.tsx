import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isAfter } from 'date-fns/isAfter';
import { type ReactElement, useState } from 'react';
import type { StaffInvite } from '@/api/schema.generated';
import { useResendStaffInvite, useRevokeStaffInvite } from '@/api/staff';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { useCurrentTime } from '@/hooks/use-current-time';
import { showSuccessToast } from '@/lib/toasts';
import { formatAccess } from './staff-messages';

const BADGE_BY_STATUS = {
  pending: { label: 'Sending', color: colors.warning },
  sent: { label: 'Sent', color: colors.success },
  failed: { label: 'Not sent', color: colors.danger },
  expired: { label: 'Expired', color: colors.danger },
};

export function InviteRow({ invite }: { invite: StaffInvite }): ReactElement {
  const { locations } = useCurrentGarage();
  const now = useCurrentTime();
  const resendInvite = useResendStaffInvite(invite.id);
  const revokeInvite = useRevokeStaffInvite(invite.id);
  const requestConfirmation = useConfirmDialog();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const status = isAfter(invite.expiresAt, now) ? invite.sendStatus : 'expired';
  const badge = BADGE_BY_STATUS[status];
  const needsResend = status === 'failed' || status === 'expired';

  async function resendEmail(): Promise<void> {
    await resendInvite();
    showSuccessToast('Sending a new code');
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
          <Column gap="xs">
            <Text variant="caption">{formatAccess(invite, locations)}</Text>
            <Row isWrapping>
              <Badge {...badge} />
              {status === 'sent' && (
                <Text variant="caption">
                  Expires in {formatDistanceStrict(invite.expiresAt, now)}
                </Text>
              )}
            </Row>
          </Column>
        }
        leading={<IconTile icon="envelope" color={needsResend ? colors.danger : colors.warning} />}
        control={
          needsResend && <Button label="Resend" variant="tinted" isCompact onPress={resendEmail} />
        }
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
