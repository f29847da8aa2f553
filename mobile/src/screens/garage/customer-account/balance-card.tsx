import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CustomerAccount } from '@/api/schema.generated';
import { AmountFigure } from '@/components/money/amount-figure';
import { AmountText } from '@/components/money/amount-text';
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
  return (
    <Card>
      <Row isWrapping>
        <AmountFigure
          label={balance < 0 ? 'In credit' : 'Balance'}
          amount={Math.abs(balance)}
          currency={currency}
          variant="display"
        />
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
