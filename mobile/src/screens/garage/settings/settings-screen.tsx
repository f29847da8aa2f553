import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CloseGarageRow } from '@/components/account/close-garage-row';
import { formatPaymentTerms } from '@/components/garage/payment-terms';
import { GarageLogo } from '@/components/locations/garage-logo';
import { formatTaxLabel } from '@/components/money/tax-rows';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { IconTile } from '@/components/ui/tiles';
import { useCurrentGarage } from '@/context/account-context';
import { formatCount, joinDetails } from '@/lib/text';
import { MarkupRow } from './markup-row';
import { ServiceReminderRow } from './service-reminder-row';
import { findSmsPreset } from './sms-presets';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const garage = useCurrentGarage();
  const { name, logo, locations } = garage;
  const feeNames = garage.automaticFees.map(({ description }) => description);
  return (
    <Screen header={<ScreenHeader title="Settings" subtitle={name} />}>
      <ScrollContent>
        <ListCard>
          <ListRow
            title="Business details"
            subtitle={joinDetails(
              garage.currency,
              formatTaxLabel({ name: garage.taxName, ratePct: garage.taxRatePct }),
              formatPaymentTerms(garage.paymentTermsDays),
            )}
            leading={<IconTile icon="building" />}
            onPress={() => navigation.navigate('BusinessDetails')}
          />
          <ListRow
            title="Invoices"
            subtitle="Title, numbering, footer and how to pay"
            leading={<IconTile icon="file-invoice" />}
            onPress={() => navigation.navigate('InvoiceSettings')}
          />
          <ListRow
            title="Customer updates"
            subtitle={joinDetails(
              'Texts',
              findSmsPreset(garage.smsStages)?.title ??
                formatCount(garage.smsStages.length, 'stage'),
            )}
            leading={<IconTile icon="comment-sms" />}
            onPress={() => navigation.navigate('SmsSettings')}
          />
          <ListRow
            title="Logo"
            subtitle="On your garage page and invoices"
            leading={<GarageLogo name={name} logo={logo} />}
            onPress={() => navigation.navigate('Logo')}
          />
          <ListRow
            title="Services and prices"
            subtitle="The work that you offer, with its rates"
            leading={<IconTile icon="wrench" />}
            onPress={() => navigation.navigate('Services')}
          />
          <ServiceReminderRow />
          <MarkupRow />
          <ListRow
            title="Automatic fees"
            subtitle={joinDetails(...feeNames) || 'Add shop supplies to every job'}
            leading={<IconTile icon="receipt" />}
            onPress={() => navigation.navigate('AutomaticFees')}
          />
          <ListRow
            title="Inspection checklist"
            subtitle="What mechanics check on each vehicle"
            leading={<IconTile icon="clipboard-check" />}
            onPress={() => navigation.navigate('Checklist')}
          />
        </ListCard>
        <ListCard>
          <ListRow
            title="Locations"
            subtitle={joinDetails(
              formatCount(locations.length, 'location'),
              'hours, closures and bays',
            )}
            leading={<IconTile icon="location-dot" />}
            onPress={() => navigation.navigate('Locations')}
          />
          <ListRow
            title="Online booking"
            subtitle="Your booking link and QR code"
            leading={<IconTile icon="qrcode" />}
            onPress={() => navigation.navigate('OnlineBooking')}
          />
          <ListRow
            title="Staff"
            subtitle="Invites, roles and access"
            leading={<IconTile icon="user-group" />}
            onPress={() => navigation.navigate('Staff')}
          />
          <ListRow
            title="Record of changes"
            subtitle="Who changed what, and when"
            leading={<IconTile icon="clock-rotate-left" />}
            onPress={() => navigation.navigate('ChangeLog')}
          />
        </ListCard>
        <ListCard>
          <ListRow
            title="Import customers"
            subtitle="With their vehicles, from a spreadsheet"
            leading={<IconTile icon="address-book" />}
            onPress={() => navigation.navigate('Import', { kind: 'customers' })}
          />
          <ListRow
            title="Import service history"
            subtitle="Past work, from your old software"
            leading={<IconTile icon="screwdriver-wrench" />}
            onPress={() => navigation.navigate('Import', { kind: 'service_history' })}
          />
          <ListRow
            title="Import parts"
            subtitle="Stock and prices, from a spreadsheet"
            leading={<IconTile icon="boxes-stacked" />}
            onPress={() => navigation.navigate('Import', { kind: 'parts' })}
          />
          <ListRow
            title="Export"
            subtitle="Your records as spreadsheet files"
            leading={<IconTile icon="file-export" />}
            onPress={() => navigation.navigate('Export')}
          />
        </ListCard>
        <ListCard>
          <CloseGarageRow />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
