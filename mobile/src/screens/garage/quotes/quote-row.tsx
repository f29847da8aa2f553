import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { QuoteSummary } from '@/api/schema.generated';
import { AmountText } from '@/components/money/amount-text';
import { QUOTE_APPEARANCE } from '@/components/quotes/quote-messages';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';

export function QuoteRow({ summary }: { summary: QuoteSummary }): ReactElement {
  const navigation = useNavigation();
  const { label, color } = QUOTE_APPEARANCE[summary.quote.status];
  return (
    <ListRow
      title={summary.customerName}
      subtitle={
        <>
          <Text variant="caption" numberOfLines={1}>
            {joinDetails(summary.number, formatVehicleName(summary.vehicle))}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {summary.quote.lostReason ?? summary.complaint}
          </Text>
        </>
      }
      trailing={
        <Column gap="none" align="flex-end">
          <AmountText amount={summary.total} currency={summary.currency} variant="label" />
          <Text variant="captionStrong" color={color}>
            {label}
          </Text>
        </Column>
      }
      onPress={() => navigation.navigate('JobCard', { jobId: summary.id })}
    />
  );
}
