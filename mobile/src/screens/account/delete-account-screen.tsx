import { type ReactElement, useState } from 'react';
import { useDeleteAccount } from '@/api/account-closure';
import { CloseGarageRow } from '@/components/account/close-garage-row';
import { PasswordConfirmationSheet } from '@/components/account/password-confirmation-sheet';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentUser } from '@/context/account-context';
import { localizeSpelling } from '@/lib/spelling';

export function DeleteAccountScreen(): ReactElement {
  const { id, email, staff } = useCurrentUser();
  const deleteAccount = useDeleteAccount(id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen header={<ScreenHeader title="Delete account" subtitle={email} />}>
      <ScrollContent>
        {staff?.role === 'admin' && (
          <Section title="Are you the only admin?">
            <Text color={colors.textMuted}>
              Make someone else an admin first, or close the garage.
            </Text>
            <ListCard>
              <CloseGarageRow />
            </ListCard>
          </Section>
        )}
        <Section title="What happens">
          <ListCard>
            <ListRow
              title="Right away"
              subtitle={localizeSpelling(
                'You’re signed out everywhere, your upcoming bookings are cancelled, and unsynced changes are discarded.',
              )}
              leading={<IconTile icon="bolt" color={colors.warning} />}
            />
            <ListRow
              title="Within 30 days"
              subtitle="Your profile, vehicles, log entries, receipts, reminders and notifications are erased."
              leading={<IconTile icon="trash-can" color={colors.danger} />}
            />
          </ListCard>
        </Section>
        <Section title="What garages keep">
          <ListCard>
            <ListRow
              title="Their own records"
              subtitle="Your name, number and vehicle as their customer, with their jobs, messages and invoices. They can still text you about a repair."
              leading={<IconTile icon="file-invoice" />}
            />
            <ListRow
              title="Your ratings"
              subtitle="They stay, without your name."
              leading={<IconTile icon="star" />}
            />
            {staff && (
              <ListRow
                title="Your work"
                subtitle="The notes, photos and stage changes you added to job cards."
                leading={<IconTile icon="wrench" />}
              />
            )}
          </ListCard>
        </Section>
      </ScrollContent>
      <ActionBar>
        <Button
          label="Delete my account"
          icon="trash-2"
          variant="danger"
          isFlexible
          onPress={() => setIsSheetOpen(true)}
        />
      </ActionBar>
      {isSheetOpen && (
        <PasswordConfirmationSheet
          title="Delete your account?"
          submitLabel="Delete for good"
          successMessage="Your account is deleted"
          onConfirm={deleteAccount}
          onClose={() => setIsSheetOpen(false)}
        >
          <Text>You won’t be able to get your log entries or receipts back.</Text>
        </PasswordConfirmationSheet>
      )}
    </Screen>
  );
}
