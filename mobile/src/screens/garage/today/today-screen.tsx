import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useJobCounts } from '@/api/jobs';
import { GarageTabHeader } from '@/components/garage/garage-tab-header';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { AppointmentsSection } from './appointments-section';
import { LowStockSection } from './low-stock-section';
import { SetupSection } from './setup-section';
import { StageCounts } from './stage-counts';

export type TodayParams = { segment?: 'overview' | 'calendar' } | undefined;

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const countsQuery = useJobCounts({ locationId: useSelectedLocation()?.id });
  // One message replaces the sections, which would each report the same connection failure.
  const isUnavailable = !countsQuery.data && (countsQuery.isError || countsQuery.isPaused);

  return (
    <Screen header={<GarageTabHeader title="Today" />}>
      {isUnavailable ? (
        <QueryState query={countsQuery}>{() => null}</QueryState>
      ) : (
        <ScrollContent>
          <StageCounts counts={countsQuery.data} />
          <Button label="New job card" icon="plus" onPress={() => navigation.navigate('NewJob')} />
          <AppointmentsSection />
          <SetupSection />
          <LowStockSection />
        </ScrollContent>
      )}
    </Screen>
  );
}
