import { ChangeLogScreen } from '@/screens/garage/changes/change-log-screen';
import { AutomaticFeesScreen } from '@/screens/garage/settings/automatic-fees-screen';
import { BusinessDetailsScreen } from '@/screens/garage/settings/business-details-screen';
import { ExportScreen } from '@/screens/garage/settings/export-screen';
import { InvoiceSettingsScreen } from '@/screens/garage/settings/invoice-settings-screen';
import {
  EditLocationScreen,
  NewLocationScreen,
} from '@/screens/garage/settings/location-form-screens';
import { LocationsScreen } from '@/screens/garage/settings/locations-screen';
import { LogoScreen } from '@/screens/garage/settings/logo-screen';
import { OnlineBookingScreen } from '@/screens/garage/settings/online-booking-screen';
import { ScheduleConflictsScreen } from '@/screens/garage/settings/schedule-conflicts-screen';
import { ServicesScreen } from '@/screens/garage/settings/services-screen';
import { SettingsScreen } from '@/screens/garage/settings/settings-screen';
import { SmsSettingsScreen } from '@/screens/garage/settings/sms-settings-screen';
import { useHasAdminSession } from '../route-conditions';

export const settingsRoutes = {
  Settings: { if: useHasAdminSession, screen: SettingsScreen, linking: 'settings' },
  BusinessDetails: {
    if: useHasAdminSession,
    screen: BusinessDetailsScreen,
    linking: 'settings/business',
  },
  InvoiceSettings: {
    if: useHasAdminSession,
    screen: InvoiceSettingsScreen,
    linking: 'settings/invoices',
  },
  SmsSettings: { if: useHasAdminSession, screen: SmsSettingsScreen, linking: 'settings/updates' },
  AutomaticFees: { if: useHasAdminSession, screen: AutomaticFeesScreen, linking: 'settings/fees' },
  Logo: { if: useHasAdminSession, screen: LogoScreen, linking: 'settings/logo' },
  Locations: { if: useHasAdminSession, screen: LocationsScreen, linking: 'settings/locations' },
  OnlineBooking: {
    if: useHasAdminSession,
    screen: OnlineBookingScreen,
    linking: 'settings/online-booking',
  },
  NewLocation: {
    if: useHasAdminSession,
    screen: NewLocationScreen,
    linking: 'settings/locations/new',
  },
  EditLocation: {
    if: useHasAdminSession,
    screen: EditLocationScreen,
    linking: 'settings/locations/:locationId',
  },
  ScheduleConflicts: {
    if: useHasAdminSession,
    screen: ScheduleConflictsScreen,
    linking: 'settings/locations/:locationId/conflicts',
  },
  ChangeLog: { if: useHasAdminSession, screen: ChangeLogScreen, linking: 'settings/changes' },
  Export: { if: useHasAdminSession, screen: ExportScreen, linking: 'settings/export' },
  Services: { if: useHasAdminSession, screen: ServicesScreen, linking: 'settings/services' },
};
