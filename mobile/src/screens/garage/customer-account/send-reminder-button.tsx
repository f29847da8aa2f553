import { type ReactElement, useState } from 'react';
import type { CustomerAccount, OpenInvoice } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { formatMoney } from '@/lib/money';
import { formatCount, joinDetails } from '@/lib/text';
import { useFollowUpText } from '../follow-ups/use-follow-up-text';

/** Renders nothing without an overdue invoice. With several, staff choose one. */
export function SendReminderButton({ account }: { account: CustomerAccount }): ReactElement | null {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { openTextSheet, textSheet } = useFollowUpText();
  const overdueInvoices = account.openInvoices.filter(({ overdueDays }) => overdueDays > 0);
  const [firstInvoice] = overdueInvoices;
  if (!firstInvoice) {
    return null;
  }

  function openReminder({ id, number }: OpenInvoice): Promise<void> {
    return openTextSheet(id, `Reminder for ${number}`);
  }

  return (
    <>
      <Button
        label="Send reminder"
        icon="message-square"
        variant="secondary"
        onPress={() =>
          overdueInvoices.length > 1 ? setIsMenuOpen(true) : openReminder(firstInvoice)
        }
      />
      {isMenuOpen && (
        <MenuSheet
          title="Which invoice?"
          items={overdueInvoices.map((invoice) => ({
            title: joinDetails(invoice.number, formatMoney(invoice.balance, account.currency)),
            subtitle: `Overdue ${formatCount(invoice.overdueDays, 'day')}`,
            icon: 'file-invoice',
            onPress: () => openReminder(invoice),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {textSheet}
    </>
  );
}
