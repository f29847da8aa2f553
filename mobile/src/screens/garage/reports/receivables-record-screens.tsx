import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCustomerBalances, useHeldDeposits } from '@/api/reports';
import type { CustomerBalance } from '@/api/schema.generated';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatCalendarDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { AGEING_PERIODS } from '../customer-account/ageing-periods';
import { AmountRow } from './amount-row';
import { CustomerBalanceRow } from './customer-balance-row';
import { RecordListScreen } from './record-list-screen';
import { formatAgeingLabel } from './report-messages';

export function CustomerBalancesScreen({
  route: { params },
}: StaticScreenProps<{ age?: keyof CustomerBalance['ageing'] } | undefined>): ReactElement {
  const query = useCustomerBalances({ ...params, locationId: useSelectedLocation()?.id });
  const ageingPeriod = AGEING_PERIODS.find(({ name }) => name === params?.age);
  return (
    <RecordListScreen
      title={ageingPeriod ? formatAgeingLabel(ageingPeriod) : 'Owed'}
      query={query}
      renderItem={(customer) => <CustomerBalanceRow {...customer} />}
    />
  );
}

export function HeldDepositsScreen({
  route: { params },
}: StaticScreenProps<{ isCredit?: 'true' } | undefined>): ReactElement {
  const navigation = useNavigation();
  const query = useHeldDeposits({ ...params, locationId: useSelectedLocation()?.id });
  return (
    <RecordListScreen
      title={params?.isCredit ? 'Customer credit' : 'Deposits held'}
      query={query}
      renderItem={({ customerId, customerName, jobId, jobNumber, date, amount }) => (
        <AmountRow
          title={customerName}
          subtitle={joinDetails(formatCalendarDate(date), jobNumber)}
          amount={amount}
          onPress={() =>
            jobId && !params?.isCredit
              ? navigation.navigate('JobCard', { jobId })
              : navigation.navigate('Customer', { customerId })
          }
        />
      )}
    />
  );
}
