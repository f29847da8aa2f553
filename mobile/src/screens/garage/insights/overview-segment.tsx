import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useInsights } from '@/api/insights';
import type { Insights } from '@/api/schema.generated';
import { Chips } from '@/components/ui/chips';
import { QueryState } from '@/components/ui/query-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { useCurrentGarage } from '@/context/account-context';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { localizeSpelling } from '@/lib/spelling';
import { formatHours, formatWholeMoney } from './insights-messages';
import { MetricTiles } from './metric-tiles';
import { RankingCard } from './ranking-card';
import { RevenueCard } from './revenue-card';

const DEFAULT_WEEK_COUNT = 8;

const WEEK_COUNT_OPTIONS = [
  { value: DEFAULT_WEEK_COUNT, label: '8 weeks' },
  { value: 26, label: '6 months' },
  { value: 52, label: '12 months' },
];

function hasActivity({ weeks, completedJobCount, unpaidBalance, workloads }: Insights): boolean {
  return (
    Boolean(completedJobCount.value || unpaidBalance) ||
    weeks.some((week) => week.revenue !== 0) ||
    workloads.some((workload) => workload.openJobCount > 0)
  );
}

function InsightsReport({ insights }: { insights: Insights }): ReactElement {
  const navigation = useNavigation();
  const { currency, isTaxInclusive } = useCurrentGarage();
  if (!hasActivity(insights)) {
    return (
      <StateMessage
        icon="chart-simple"
        title="No work in this period"
        message="Revenue, turnaround and top services appear here as you finish and invoice jobs."
        action={{
          label: 'New job card',
          icon: 'plus',
          onPress: () => navigation.navigate('NewJob'),
        }}
      />
    );
  }
  return (
    <>
      <RevenueCard {...insights} />
      <MetricTiles {...insights} />
      <RankingCard
        title="Top services"
        columnHeadings={{
          name: 'Service',
          count: 'Times done',
          detail: localizeSpelling(isTaxInclusive ? 'Labour, with tax' : 'Labour'),
        }}
        emptyMessage="No finished job in this period used a service from your list."
        rows={insights.topServices.map(({ id, name, lineCount, labourTotal }) => ({
          id,
          name,
          count: lineCount,
          detail: formatWholeMoney(labourTotal, currency),
        }))}
      />
      <RankingCard
        title="Mechanic workload"
        columnHeadings={{ name: 'Mechanic', count: 'Open jobs', detail: 'Approved' }}
        emptyMessage="There are no open jobs right now."
        rows={insights.workloads.map((workload) => ({
          id: workload.mechanicId ?? 'unassigned',
          name: workload.mechanicName ?? 'Unassigned',
          count: workload.openJobCount,
          detail: formatHours(workload.labourHours),
        }))}
      />
      <Text variant="caption" isCentered>
        Changes compare with the same number of days in the period before.
      </Text>
    </>
  );
}

export function OverviewSegment(): ReactElement {
  const locationId = useSelectedLocation()?.id;
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  // A tab stays mounted, and would otherwise repeat the aggregation after every job change.
  const query = useInsights({ locationId, weekCount }, { enabled: useIsFocused() });
  return (
    <ScrollContent>
      <Chips
        label="Period"
        options={WEEK_COUNT_OPTIONS}
        value={weekCount}
        onChange={setWeekCount}
      />
      <QueryState query={query} shape="report" isInline>
        {(insights) => <InsightsReport key={weekCount} insights={insights} />}
      </QueryState>
    </ScrollContent>
  );
}
