import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useReceivablesReport } from '@/api/reports';
import type { ReceivablesReport } from '@/api/schema.generated';
import { CURRENT_DAY } from '@/components/periods/period-rules';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { StateMessage } from '@/components/ui/state-message';
import { colors } from '@/constants/theme';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatCount } from '@/lib/text';
import { AGEING_PERIODS } from '../customer-account/ageing-periods';
import { AmountRow } from './amount-row';
import { CustomerBalanceRow } from './customer-balance-row';
import { ReportLayout } from './report-layout';
import { formatAgeingLabel } from './report-messages';
import { TotalCard } from './total-card';

function ReceivablesFigures({ report }: { report: ReceivablesReport }): ReactElement {
  const navigation = useNavigation();
  const { invoiceCount, ageing, depositTotal, creditTotal, customers } = report;
  return (
    <>
      {invoiceCount > 0 && (
        <TotalCard
          label={`Owed on ${formatCount(invoiceCount, 'invoice')}`}
          amount={report.total}
          onPress={() => navigation.navigate('CustomerBalances')}
          breakdown={AGEING_PERIODS.filter(({ name }) => ageing[name] > 0).map((period) => ({
            label: formatAgeingLabel(period),
            amount: ageing[period.name],
            color: period.color,
            onPress: () => navigation.navigate('CustomerBalances', { age: period.name }),
          }))}
        />
      )}
      {(depositTotal > 0 || creditTotal > 0) && (
        <ListCard>
          {depositTotal > 0 && (
            <AmountRow
              title="Deposits held"
              subtitle="For jobs not yet invoiced"
              amount={depositTotal}
              onPress={() => navigation.navigate('HeldDeposits')}
            />
          )}
          {creditTotal > 0 && (
            <AmountRow
              title="Customer credit"
              subtitle="Not yet used or refunded"
              amount={creditTotal}
              onPress={() => navigation.navigate('HeldDeposits', { isCredit: 'true' })}
            />
          )}
        </ListCard>
      )}
      {invoiceCount > 0 ? (
        <Section title="Customers">
          <ListCard>
            {customers.items.map((customer) => (
              <CustomerBalanceRow key={customer.customerId} {...customer} />
            ))}
          </ListCard>
          {customers.nextCursor !== null && (
            <Button
              label={`Show all ${formatCount(report.customerCount, 'customer')}`}
              variant="secondary"
              onPress={() => navigation.navigate('CustomerBalances')}
            />
          )}
        </Section>
      ) : (
        <StateMessage
          icon="check"
          color={colors.success}
          title="Nothing owed"
          message="Unpaid invoices appear here, by customer and age."
        />
      )}
    </>
  );
}

export function ReceivablesSegment(): ReactElement {
  const query = useReceivablesReport({ locationId: useSelectedLocation()?.id });
  return (
    <ReportLayout reportName="receivables" period={CURRENT_DAY} query={query}>
      {(report) => <ReceivablesFigures report={report} />}
    </ReportLayout>
  );
}
