import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PricedWork, WorkPreview } from '@/api/schema.generated';
import type { ApiQuery } from '@/api/use-api-query';
import { AmountText } from '@/components/money/amount-text';
import { DepositRows } from '@/components/money/deposit-rows';
import { formatLineDetail } from '@/components/money/line-calculation';
import { TotalsSummary } from '@/components/money/totals-summary';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { opacities } from '@/constants/theme';

interface AmountEntry {
  id: string;
  title: string;
  subtitle?: string;
  amount: number;
}

interface PreviewTotalsProps {
  query: ApiQuery<WorkPreview>;
  currency: string;
  /** Returns the rows above the automatic fees and the discounts on the whole job. */
  listEntries?: (work: PricedWork) => AmountEntry[];
}

/** Returns undefined while `query` still holds the result of another selection. */
export function getCurrentPreview(query: ApiQuery<WorkPreview>): PricedWork | undefined {
  return query.isPlaceholderData ? undefined : query.data;
}

function listUngroupedEntries({ lines }: PricedWork, currency: string): AmountEntry[] {
  return lines
    .filter((line) => line.groupId === null)
    .map((line) => ({
      id: line.id,
      title: line.description,
      subtitle: formatLineDetail(line, currency),
      amount: line.total,
    }));
}

/** The server's totals for the selected work. */
export function PreviewTotals({ query, currency, listEntries }: PreviewTotalsProps): ReactElement {
  const isLoading = query.isPlaceholderData;
  return (
    <QueryState query={query} isInline>
      {(work) => (
        <View aria-busy={isLoading} aria-live="polite" style={isLoading && styles.loading}>
          <ListCard>
            {[...(listEntries?.(work) ?? []), ...listUngroupedEntries(work, currency)].map(
              ({ id, amount, ...row }) => (
                <ListRow
                  key={id}
                  {...row}
                  trailing={<AmountText variant="label" amount={amount} currency={currency} />}
                />
              ),
            )}
            <TotalsSummary totals={work} currency={currency} />
            {work.depositTotal > 0 && <DepositRows {...work} currency={currency} />}
          </ListCard>
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  loading: { opacity: opacities.disabled },
});
