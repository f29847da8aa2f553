import {
  CustomerBalancesScreen,
  HeldDepositsScreen,
} from '@/screens/garage/reports/receivables-record-screens';
import {
  EstimateAnswersScreen,
  SalesEntriesScreen,
} from '@/screens/garage/reports/sales-record-screens';
import { TakingsPaymentsScreen } from '@/screens/garage/reports/takings-payments-screen';
import {
  BilledHoursScreen,
  ClockedHoursScreen,
  OwnHoursScreen,
} from '@/screens/garage/time/hours-screens';
import { useHasAdminSession } from '../route-conditions';

export const reportRoutes = {
  TakingsPayments: { screen: TakingsPaymentsScreen, linking: 'reports/takings/:from/:to' },
  OwnHours: { screen: OwnHoursScreen, linking: 'reports/hours' },
  ClockedHours: { screen: ClockedHoursScreen, linking: 'reports/clocked/:from/:to' },
  BilledHours: { screen: BilledHoursScreen, linking: 'reports/billed/:from/:to' },
  SalesEntries: {
    if: useHasAdminSession,
    screen: SalesEntriesScreen,
    linking: { path: 'reports/sales/:from/:to', parse: { taxRatePct: Number } },
  },
  EstimateAnswers: {
    if: useHasAdminSession,
    screen: EstimateAnswersScreen,
    linking: 'reports/estimates/:from/:to',
  },
  CustomerBalances: {
    if: useHasAdminSession,
    screen: CustomerBalancesScreen,
    linking: 'reports/balances',
  },
  HeldDeposits: { if: useHasAdminSession, screen: HeldDepositsScreen, linking: 'reports/deposits' },
};
