import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { GarageTabScreen } from '@/components/garage/garage-tab-screen';
import { useNewJobAction } from '@/components/jobs/use-new-job-action';
import { Segments } from '@/components/ui/segments';
import { useIsMechanic } from '@/context/account-context';
import { CalendarSegment } from '../appointments/calendar-segment';
import { OverviewSegment } from './overview-segment';

type TodaySegment = 'overview' | 'calendar';

export type TodayParams = { segment?: TodaySegment } | undefined;

export function TodayScreen({
  navigation,
  route,
}: BottomTabScreenProps<{ Today: TodayParams }, 'Today'>): ReactElement {
  const isCalendar = route.params?.segment === 'calendar';
  const isMechanic = useIsMechanic();
  const [selectedDate, setSelectedDate] = useState<string>();
  const rootNavigation = useNavigation();
  const newJobAction = useNewJobAction();
  // The primary action of "My work" is the stage move of the current job.
  const overviewAction = isMechanic ? undefined : newJobAction;
  const newBookingAction = {
    label: 'New booking',
    onPress: () => rootNavigation.navigate('NewAppointment', { date: selectedDate }),
  };

  const segments = (
    <Segments<TodaySegment>
      options={[
        { value: 'overview', label: isMechanic ? 'My work' : 'Overview' },
        { value: 'calendar', label: 'Calendar' },
      ]}
      value={isCalendar ? 'calendar' : 'overview'}
      onChange={(segment) => {
        setSelectedDate(undefined);
        navigation.setParams({ segment });
      }}
    />
  );
  return (
    <GarageTabScreen
      title="Today"
      segments={segments}
      addAction={isCalendar ? newBookingAction : overviewAction}
    >
      {isCalendar ? (
        <CalendarSegment selectedDate={selectedDate} onDateChange={setSelectedDate} />
      ) : (
        <OverviewSegment />
      )}
    </GarageTabScreen>
  );
}
