import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import type { CustomerJob } from '@/api/schema.generated';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@/lib/money';
import { copyText } from '@/platform/clipboard';

export function PaymentOptionsSheet({
  job,
  onClose,
}: {
  job: CustomerJob;
  onClose: () => void;
}): ReactElement {
  const { paymentInstructions, paymentUrl } = job;
  const reference = job.invoice?.number ?? job.number;
  return (
    <BottomSheet
      title="How to pay"
      subtitle={`${formatMoney(job.amountDue, job.currency)} to ${job.garageName}`}
      onClose={onClose}
      footer={
        paymentUrl === null ? undefined : (
          <Button label="Pay online" icon="external-link" onPress={() => openURL(paymentUrl)} />
        )
      }
    >
      {paymentInstructions !== null && (
        <Card>
          <Text selectable>{paymentInstructions}</Text>
          <Button
            label="Copy details"
            icon="copy"
            variant="secondary"
            isCompact
            onPress={() => copyText('Payment details', paymentInstructions)}
          />
        </Card>
      )}
      <ListCard>
        <ListRow
          title={reference}
          subtitle="Your payment reference"
          control={
            <Button
              label="Copy"
              accessibilityLabel="Copy the reference"
              variant="link"
              isCompact
              onPress={() => copyText('Reference', reference)}
            />
          }
        />
      </ListCard>
      <Text variant="caption">Your payment shows here once the garage has recorded it.</Text>
    </BottomSheet>
  );
}
