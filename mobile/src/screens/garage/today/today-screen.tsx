import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { GarageTabHeader } from '@/components/garage/garage-tab-header';
import { NewJobButton } from '@/components/jobs/new-job-button';
import { FloatingButton } from '@/components/ui/floating-button';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { useIsMechanic } from '@/context/account-context';
import { CalendarSegment } from '../appointments/calendar-segment';
import { OverviewSegment } from './overview-segment';

type TodaySegment = 'overview' | 'calendar';

export type TodayParams = { segment?: TodaySegment } | undefined;

function NewBookingButton({ date }: { date: string | undefined }): ReactElement {
  const navigation = useNavigation();
  return (
    <FloatingButton
      label="New booking"
      onPress={() => navigation.navigate('NewAppointment', { date })}
    />
  );
}

export function TodayScreen({
  navigation,
  route,
}: BottomTabScreenProps<{ Today: TodayParams }, 'Today'>): ReactElement {
  const isCalendar = route.params?.segment === 'calendar';
  const isMechanic = useIsMechanic();
  const [selectedDate, setSelectedDate] = useState<string>();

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
    <Screen
      header={<GarageTabHeader title="Today" segments={segments} />}
      floatingButton={isCalendar ? <NewBookingButton date={selectedDate} /> : <NewJobButton />}
    >
      {isCalendar ? (
        <CalendarSegment selectedDate={selectedDate} onDateChange={setSelectedDate} />
      ) : (
        <OverviewSegment />
      )}
    </Screen>
  );
}
