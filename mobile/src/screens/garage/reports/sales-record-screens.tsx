import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useEstimateAnswers, useSalesEntries } from '@/api/reports';
import type { DateRange } from '@/components/periods/period-rules';
import { useCurrentGarage } from '@/context/account-context';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { AmountRow } from './amount-row';
import { RecordListScreen } from './record-list-screen';
import { formatRecordDate, formatUncostedLines } from './report-messages';
import { getSalesMetric, type SalesSelection } from './sales-metrics';

const COST_METRICS: SalesSelection['metric'][] = ['grossProfit', 'cost', 'uncosted'];

export function SalesEntriesScreen({
  route: { params },
}: StaticScreenProps<DateRange & SalesSelection>): ReactElement {
  const navigation = useNavigation();
  const locationId = useSelectedLocation()?.id;
  const { from, to, metric, taxName, taxRatePct } = params;
  const { title, figure, getAmount } = getSalesMetric(params);
  const query = useSalesEntries({ locationId, from, to, figure, taxName, taxRatePct });
  return (
    <RecordListScreen
      title={title}
      range={params}
      query={query}
      renderItem={(entry) => (
        <AmountRow
          title={entry.customerName}
          subtitle={joinDetails(
            formatRecordDate(entry.date, params),
            entry.kind === 'void' ? `${entry.number} voided` : entry.number,
            COST_METRICS.includes(metric) && entry.uncostedLineCount > 0
              ? formatUncostedLines(entry.uncostedLineCount)
              : entry.plate,
            !locationId && entry.locationName,
          )}
          amount={getAmount(entry)}
          onPress={() => navigation.navigate('Invoice', { invoiceId: entry.invoiceId })}
        />
      )}
    />
  );
}

export function EstimateAnswersScreen({
  route: { params },
}: StaticScreenProps<DateRange>): ReactElement {
  const navigation = useNavigation();
  const { currency } = useCurrentGarage();
  const query = useEstimateAnswers({ ...params, locationId: useSelectedLocation()?.id });
  return (
    <RecordListScreen
      title="Quoted work approved"
      range={params}
      query={query}
      renderItem={(answer) => (
        <AmountRow
          title={answer.customerName}
          subtitle={joinDetails(
            formatRecordDate(answer.date, params),
            answer.jobNumber,
            `${formatMoney(answer.quotedTotal, currency)} quoted`,
          )}
          amount={answer.approvedTotal}
          onPress={() => navigation.navigate('JobCard', { jobId: answer.jobId })}
        />
      )}
    />
  );
}
