import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSalesReport } from '@/api/reports';
import type { SalesReport } from '@/api/schema.generated';
import { StateMessage } from '@/components/ui/state-message';
import { type PeriodProps, ReportLayout } from './report-layout';
import { SALES_METRICS } from './sales-metrics';
import { ApprovalSection, InvoicesSection, ProfitSection, TaxSection } from './sales-sections';
import { TotalCard } from './total-card';
import { useReportScope } from './use-report-scope';

function hasActivity(report: SalesReport): boolean {
  const { invoiceCount, voidedSubtotal, creditedSubtotal, cost, quotedTotal } = report;
  return [invoiceCount, voidedSubtotal, creditedSubtotal, cost, quotedTotal].some(Boolean);
}

function SalesFigures({ report }: { report: SalesReport }): ReactElement {
  const navigation = useNavigation();
  const { from, to } = report;
  if (!hasActivity(report)) {
    return (
      <StateMessage
        icon="file-invoice"
        title="No sales"
        message="Sales, tax and profit appear here for the jobs invoiced in this period."
      />
    );
  }
  return (
    <>
      <TotalCard
        label={SALES_METRICS.subtotal.title}
        amount={report.subtotal}
        onPress={() => navigation.navigate('SalesEntries', { from, to })}
        breakdown={report.byKind
          .filter(({ subtotal }) => subtotal !== 0)
          .map(({ kind, subtotal }) => ({
            label: SALES_METRICS[kind].title,
            amount: subtotal,
            onPress: () => navigation.navigate('SalesEntries', { from, to, metric: kind }),
          }))}
      />
      {(report.taxes.length > 0 || report.exemptSubtotal !== 0) && <TaxSection report={report} />}
      <ProfitSection report={report} />
      <InvoicesSection report={report} />
      <ApprovalSection report={report} />
    </>
  );
}

export function SalesSegment(props: PeriodProps): ReactElement {
  const { locationId, range } = useReportScope(props.period);
  const query = useSalesReport({ locationId, ...range });
  return (
    <ReportLayout reportName="sales" query={query} {...props}>
      {(report) => <SalesFigures report={report} />}
    </ReportLayout>
  );
}
