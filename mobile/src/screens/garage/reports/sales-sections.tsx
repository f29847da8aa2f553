import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import type { SalesReport } from '@/api/schema.generated';
import { formatTaxLabel } from '@/components/money/tax-rows';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { formatMoney, formatQuantity } from '@/lib/money';
import { formatCount } from '@/lib/text';
import { AmountRow } from './amount-row';
import { formatUncostedLines } from './report-messages';
import { SALES_METRICS, type SalesMetricName } from './sales-metrics';

interface SalesSectionProps {
  report: SalesReport;
}

interface MetricRowProps
  extends SalesSectionProps, Omit<ComponentProps<typeof AmountRow>, 'title' | 'onPress'> {
  metric: SalesMetricName;
  title?: string;
}

function MetricRow({ report: { from, to }, metric, ...rowProps }: MetricRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <AmountRow
      title={SALES_METRICS[metric].title}
      {...rowProps}
      onPress={() => navigation.navigate('SalesEntries', { from, to, metric })}
    />
  );
}

export function TaxSection({ report }: SalesSectionProps): ReactElement {
  const navigation = useNavigation();
  const { from, to, currency, taxes, exemptSubtotal, untaxedSubtotal } = report;
  return (
    <Section title="Tax">
      <ListCard>
        {taxes.map((tax) => (
          <AmountRow
            key={formatTaxLabel(tax)}
            title={formatTaxLabel(tax)}
            subtitle={`On ${formatMoney(tax.taxableAmount, currency)}`}
            amount={tax.amount}
            onPress={() =>
              navigation.navigate('SalesEntries', {
                from,
                to,
                taxName: tax.name,
                taxRatePct: tax.ratePct,
              })
            }
          />
        ))}
        {taxes.length > 1 && <MetricRow report={report} metric="tax" amount={report.tax} />}
        {exemptSubtotal !== 0 && (
          <MetricRow report={report} metric="exempt" amount={exemptSubtotal} />
        )}
        {untaxedSubtotal !== 0 && (
          <MetricRow report={report} metric="untaxed" amount={untaxedSubtotal} />
        )}
        <MetricRow report={report} metric="total" amount={report.total} />
      </ListCard>
    </Section>
  );
}

export function ProfitSection({ report }: SalesSectionProps): ReactElement {
  const { uncostedLineCount, uncostedSubtotal } = report;
  const hasUncostedLines = uncostedLineCount > 0 || uncostedSubtotal !== 0;
  return (
    <Section title="Profit">
      <ListCard>
        <MetricRow
          report={report}
          metric="grossProfit"
          subtitle={hasUncostedLines ? 'On sales with a known cost' : 'Before wages and overheads'}
          amount={report.grossProfit}
        />
        <MetricRow report={report} metric="cost" amount={report.cost} />
        {hasUncostedLines && (
          <MetricRow
            report={report}
            metric="uncosted"
            subtitle={
              uncostedLineCount > 0
                ? formatUncostedLines(uncostedLineCount)
                : 'Credited or voided lines with no cost'
            }
            subtitleColor={colors.warning}
            amount={uncostedSubtotal}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function InvoicesSection({ report }: SalesSectionProps): ReactElement {
  const { creditedSubtotal, voidedSubtotal, averageInvoice } = report;
  return (
    <Section title="Invoices, before tax">
      <ListCard>
        <MetricRow report={report} metric="invoiced" amount={report.invoicedSubtotal} />
        {creditedSubtotal !== 0 && (
          <MetricRow report={report} metric="credited" amount={creditedSubtotal} />
        )}
        {voidedSubtotal !== 0 && (
          <MetricRow
            report={report}
            metric="voided"
            subtitle="Counted on the day of the void"
            amount={voidedSubtotal}
          />
        )}
        {averageInvoice !== null && (
          <MetricRow
            report={report}
            metric="invoiced"
            title="Average invoice"
            subtitle={formatCount(report.invoiceCount, 'invoice')}
            amount={averageInvoice}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function ApprovalSection({ report }: SalesSectionProps): ReactElement | null {
  const navigation = useNavigation();
  const { from, to, currency, approvedPct, approvedTotal, quotedTotal } = report;
  if (approvedPct === null) {
    return null;
  }
  return (
    <Section title="Estimates">
      <ListCard>
        <ListRow
          title="Quoted work approved"
          subtitle={`${formatMoney(approvedTotal, currency)} of ${formatMoney(quotedTotal, currency)}`}
          trailing={<Text variant="label">{`${formatQuantity(approvedPct)}%`}</Text>}
          onPress={() => navigation.navigate('EstimateAnswers', { from, to })}
        />
      </ListCard>
    </Section>
  );
}
