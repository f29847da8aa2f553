import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CustomerAccount } from '@/api/schema.generated';
import { AmountText } from '@/components/money/amount-text';
import { AnimatedAmount } from '@/components/ui/animated-amount';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { formatMoney } from '@/lib/money';
import { AGEING_PERIODS } from './ageing-periods';

function AgeingBar({
  account: { ageing, currency, invoiceBalance },
}: {
  account: CustomerAccount;
}): ReactElement {
  const periods = AGEING_PERIODS.filter(({ name }) => ageing[name] > 0);
  return (
    <>
      <Row gap="xs" aria-hidden>
        {periods.map(({ name, color }) => (
          <View
            key={name}
            style={[
              styles.marker,
              { flexGrow: ageing[name] / invoiceBalance, backgroundColor: color },
            ]}
          />
        ))}
      </Row>
      <Row gap="sm" isWrapping>
        {periods.map(({ name, label, color }) => (
          <Column
            key={name}
            gap="none"
            accessible
            role="group"
            aria-label={`${label} ${formatMoney(ageing[name], currency)}`}
            style={styles.legendEntry}
          >
            <Row gap="xs">
              <View style={[styles.marker, { backgroundColor: color }]} />
              <Text variant="caption">{label}</Text>
            </Row>
            <AmountText variant="control" amount={ageing[name]} currency={currency} />
          </Column>
        ))}
      </Row>
    </>
  );
}

export function BalanceCard({ account }: { account: CustomerAccount }): ReactElement {
  const { balance, overdueBalance, invoiceBalance, currency } = account;
  const label = balance < 0 ? 'In credit' : 'Balance';
  const amount = Math.abs(balance);
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Column
          gap="none"
          accessible
          role="group"
          aria-label={`${label} ${formatMoney(amount, currency)}`}
        >
          <Text variant="caption">{label}</Text>
          <AnimatedAmount variant="display" amount={amount} currency={currency} />
        </Column>
        {overdueBalance > 0 && (
          <Badge label={`${formatMoney(overdueBalance, currency)} overdue`} color={colors.danger} />
        )}
        {invoiceBalance === 0 && <Badge label="Nothing owed" color={colors.success} />}
      </Row>
      {invoiceBalance > 0 && <AgeingBar account={account} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  marker: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
  legendEntry: { minWidth: '31%' },
});
