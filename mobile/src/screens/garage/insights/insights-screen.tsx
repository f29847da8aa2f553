import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';
import { GarageTabScreen } from '@/components/garage/garage-tab-screen';
import {
  CURRENT_DAY,
  CURRENT_MONTH,
  CURRENT_WEEK,
  type Period,
} from '@/components/periods/period-rules';
import { Segments } from '@/components/ui/segments';
import { useIsAdmin } from '@/context/account-context';
import { localizeSpelling } from '@/lib/spelling';
import { ReceivablesSegment } from '../reports/receivables-segment';
import { SalesSegment } from '../reports/sales-segment';
import { TakingsSegment } from '../reports/takings-segment';
import { HoursSegment } from '../time/hours-segment';
import { OverviewSegment } from './overview-segment';

const SEGMENT_OPTIONS = [
  { value: 'overview', label: 'Overview' },
  { value: 'takings', label: localizeSpelling('Takings') },
  { value: 'sales', label: 'Sales' },
  { value: 'receivables', label: 'Owed' },
  { value: 'hours', label: 'Hours' },
] as const;

export type InsightsParams = { segment?: (typeof SEGMENT_OPTIONS)[number]['value'] } | undefined;

export function InsightsScreen({
  navigation,
  route,
}: BottomTabScreenProps<{ Insights: InsightsParams }, 'Insights'>): ReactElement {
  const { segment = 'overview' } = route.params ?? {};
  const isAdmin = useIsAdmin();
  // Each report has its own default until a period is selected, which then applies to all.
  const [period, setPeriod] = useState<Period>();

  if (!isAdmin) {
    return (
      <GarageTabScreen title={localizeSpelling('Takings')}>
        <TakingsSegment period={CURRENT_DAY} />
      </GarageTabScreen>
    );
  }
  return (
    <GarageTabScreen
      title="Insights"
      segments={
        <Segments
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      }
    >
      {segment === 'overview' && <OverviewSegment />}
      {segment === 'takings' && (
        <TakingsSegment period={period ?? CURRENT_DAY} onPeriodChange={setPeriod} />
      )}
      {segment === 'sales' && (
        <SalesSegment period={period ?? CURRENT_MONTH} onPeriodChange={setPeriod} />
      )}
      {segment === 'receivables' && <ReceivablesSegment />}
      {segment === 'hours' && (
        <HoursSegment period={period ?? CURRENT_WEEK} onPeriodChange={setPeriod} />
      )}
    </GarageTabScreen>
  );
}
