import { type ReactElement, useState } from 'react';
import { type ExportFilter, type ExportKind, useExportFile } from '@/api/exports';
import { PeriodControl } from '@/components/periods/period-control';
import { getDateRange, type Period } from '@/components/periods/period-rules';
import { useCurrentDate } from '@/components/periods/use-current-date';
import { ListCard } from '@/components/ui/card';
import { Chips } from '@/components/ui/chips';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import type { SolidIconName } from '@/constants/icon-names';
import { colors } from '@/constants/theme';
import { useAllLocations } from '@/context/account-context';

const ROW_BY_KIND: Record<ExportKind, { title: string; subtitle: string; icon: SolidIconName }> = {
  customers: {
    title: 'Customers',
    subtitle: 'Contact details and their vehicles',
    icon: 'user-group',
  },
  vehicles: {
    title: 'Vehicles',
    subtitle: 'Plates, VINs and odometers',
    icon: 'car',
  },
  jobs: {
    title: 'Jobs',
    subtitle: 'Every job card, open or closed',
    icon: 'wrench',
  },
  invoices: {
    title: 'Invoices',
    subtitle: 'Each line, with tax and totals',
    icon: 'file-invoice',
  },
  'credit-notes': {
    title: 'Credit notes',
    subtitle: 'Reductions and write-offs, with their tax',
    icon: 'tag',
  },
  'sales-journal': {
    title: 'Sales journal',
    subtitle: 'For your accountant, tax by tax',
    icon: 'calculator',
  },
  payments: {
    title: 'Payments',
    subtitle: 'Money received and refunded',
    icon: 'credit-card',
  },
  parts: {
    title: 'Parts',
    subtitle: 'Stock, cost and price',
    icon: 'boxes-stacked',
  },
};

function ExportRow({ kind, filter }: { kind: ExportKind; filter: ExportFilter }): ReactElement {
  const { title, subtitle, icon } = ROW_BY_KIND[kind];
  const { shareFile } = useExportFile(kind, filter);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} />}
      trailing={<Icon name="download" color={colors.accent} />}
      onPress={shareFile}
    />
  );
}

export function ExportScreen(): ReactElement {
  const locations = useAllLocations();
  const [locationId, setLocationId] = useState<string>();
  const [period, setPeriod] = useState<Period>();
  const today = useCurrentDate(locationId);
  const filter = { locationId, range: period && getDateRange(period, today) };
  const locationOptions = [
    { value: undefined, label: 'All locations' },
    ...locations.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Screen header={<ScreenHeader title="Export" subtitle="CSV files for any spreadsheet" />}>
      <ScrollContent>
        <PeriodControl
          period={period}
          today={today}
          onChange={setPeriod}
          onClear={() => setPeriod(undefined)}
        />
        <Section title="Customer records">
          <ListCard>
            <ExportRow kind="customers" filter={filter} />
            <ExportRow kind="vehicles" filter={filter} />
          </ListCard>
          {period && <Text variant="caption">Only those with a job opened in this period.</Text>}
        </Section>
        <Section title="Workshop records">
          {locations.length > 1 && (
            <Chips
              label="Location"
              options={locationOptions}
              value={locationId}
              onChange={setLocationId}
              isWrapping
            />
          )}
          <ListCard>
            <ExportRow kind="sales-journal" filter={filter} />
            <ExportRow kind="jobs" filter={filter} />
            <ExportRow kind="invoices" filter={filter} />
            <ExportRow kind="credit-notes" filter={filter} />
            <ExportRow kind="payments" filter={filter} />
            <ExportRow kind="parts" filter={filter} />
          </ListCard>
          {period && (
            <Text variant="caption">
              Parts lists those whose stock moved in this period, with today’s quantities.
            </Text>
          )}
        </Section>
      </ScrollContent>
    </Screen>
  );
}
