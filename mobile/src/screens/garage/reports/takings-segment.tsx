import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTakingsReport } from '@/api/reports';
import type { TakingsReport } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { StateMessage } from '@/components/ui/state-message';
import { formatNumber } from '@/lib/intl-formats';
import { formatCount, joinDetails } from '@/lib/text';
import { PAYMENT_METHOD_APPEARANCE } from '../invoices/invoice-messages';
import { AmountRow } from './amount-row';
import { type PeriodProps, ReportLayout } from './report-layout';
import { TakingsPaymentRow } from './takings-payment-row';
import { TotalCard } from './total-card';
import { useReportScope } from './use-report-scope';

function TakingsFigures({ report }: { report: TakingsReport }): ReactElement {
  const navigation = useNavigation();
  const [isGroupedByPerson, setIsGroupedByPerson] = useState(false);
  const range = { from: report.from, to: report.to };

  if (report.paymentCount === 0) {
    return (
      <StateMessage
        icon="cash-register"
        title="Nothing taken"
        message="Payments, deposits and refunds for this period appear here."
      />
    );
  }
  return (
    <>
      <TotalCard
        label="Taken, after refunds"
        amount={report.total}
        onPress={() => navigation.navigate('TakingsPayments', range)}
        breakdown={report.byMethod.map(({ method, paymentCount, total }) => ({
          label: joinDetails(PAYMENT_METHOD_APPEARANCE[method].label, formatNumber(paymentCount)),
          amount: total,
          onPress: () => navigation.navigate('TakingsPayments', { ...range, method }),
        }))}
      />
      <Section
        title={isGroupedByPerson ? 'By person' : 'Payments'}
        action={{
          label: isGroupedByPerson ? 'Payments' : 'By person',
          onPress: () => setIsGroupedByPerson(!isGroupedByPerson),
        }}
      >
        <ListCard>
          {isGroupedByPerson
            ? report.byPerson.map(({ byName, paymentCount, total }) => (
                <AmountRow
                  key={byName}
                  title={byName}
                  subtitle={formatCount(paymentCount, 'payment')}
                  amount={total}
                  onPress={() => navigation.navigate('TakingsPayments', { ...range, byName })}
                />
              ))
            : report.payments.items.map((payment) => (
                <TakingsPaymentRow key={payment.id} payment={payment} range={range} />
              ))}
        </ListCard>
        {!isGroupedByPerson && report.payments.nextCursor !== null && (
          <Button
            label={`Show all ${formatCount(report.paymentCount, 'payment')}`}
            variant="secondary"
            onPress={() => navigation.navigate('TakingsPayments', range)}
          />
        )}
      </Section>
    </>
  );
}

export function TakingsSegment(props: PeriodProps): ReactElement {
  const { locationId, range } = useReportScope(props.period);
  const query = useTakingsReport({ locationId, ...range });
  return (
    <ReportLayout reportName="takings" query={query} {...props}>
      {(report) => <TakingsFigures report={report} />}
    </ReportLayout>
  );
}
