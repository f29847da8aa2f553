import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CustomerAccount } from '@/api/schema.generated';
import { AmountText } from '@/components/money/amount-text';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { BalanceCard } from './balance-card';
import { CreditPrompt } from './credit-prompt';
import { EmailsSection } from './emails-section';
import { OpenInvoiceRow } from './open-invoice-row';
import { PaymentsSection } from './payments-section';
import { SendReminderButton } from './send-reminder-button';

export function AccountSegment({
  customerId,
  account,
}: {
  customerId: string;
  account: CustomerAccount;
}): ReactElement {
  const navigation = useNavigation();
  const { currency, openInvoices, deposits } = account;
  return (
    <>
      <BalanceCard account={account} />
      <SendReminderButton account={account} />
      <CreditPrompt customerId={customerId} account={account} />
      {openInvoices.length > 0 && (
        <Section title="Open invoices">
          <ListCard>
            {openInvoices.map((invoice) => (
              <OpenInvoiceRow
                key={invoice.id}
                invoice={invoice}
                trailing={
                  <AmountText variant="label" amount={invoice.balance} currency={currency} />
                }
                onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {deposits.length > 0 && (
        <Section title="Deposits held">
          <ListCard>
            {deposits.map(({ jobId, jobNumber, amount }) => (
              <ListRow
                key={jobId}
                title={jobNumber}
                subtitle="Comes off this job’s invoice"
                trailing={<AmountText variant="label" amount={amount} currency={currency} />}
                onPress={() => navigation.navigate('JobCard', { jobId })}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <PaymentsSection customerId={customerId} currency={currency} />
      <EmailsSection customerId={customerId} />
    </>
  );
}
