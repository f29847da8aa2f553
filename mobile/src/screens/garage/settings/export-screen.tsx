import { type ReactElement, useState } from 'react';
import { type ExportKind, useExportFile } from '@/api/exports';
import { ListCard } from '@/components/ui/card';
import { Chips } from '@/components/ui/chips';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import type { SolidIconName } from '@/constants/icon-names';
import { colors } from '@/constants/theme';
import { useAllLocations } from '@/context/account-context';

const ROW_BY_KIND: Record<
  ExportKind,
  { title: string; subtitle: string; icon: SolidIconName; color: string }
> = {
  customers: {
    title: 'Customers',
    subtitle: 'Contact details and their vehicles',
    icon: 'user-group',
    color: colors.violet,
  },
  vehicles: {
    title: 'Vehicles',
    subtitle: 'Plates, VINs and odometers',
    icon: 'car',
    color: colors.blue,
  },
  jobs: {
    title: 'Jobs',
    subtitle: 'Every job card, open or closed',
    icon: 'wrench',
    color: colors.accent,
  },
  invoices: {
    title: 'Invoices',
    subtitle: 'Each line, with tax and totals',
    icon: 'file-invoice',
    color: colors.warning,
  },
  'credit-notes': {
    title: 'Credit notes',
    subtitle: 'Reductions and write-offs, with their tax',
    icon: 'tag',
    color: colors.violet,
  },
  payments: {
    title: 'Payments',
    subtitle: 'Money received and refunded',
    icon: 'credit-card',
    color: colors.success,
  },
  parts: {
    title: 'Parts',
    subtitle: 'Stock, cost and price',
    icon: 'boxes-stacked',
    color: colors.cyan,
  },
};

function ExportRow({ kind, locationId }: { kind: ExportKind; locationId?: string }): ReactElement {
  const { title, subtitle, ...tileProps } = ROW_BY_KIND[kind];
  const { shareFile } = useExportFile(kind, locationId);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile {...tileProps} />}
      trailing={<Icon name="download" color={colors.accent} />}
      onPress={shareFile}
    />
  );
}

export function ExportScreen(): ReactElement {
  const locations = useAllLocations();
  const [locationId, setLocationId] = useState<string>();
  const locationOptions = [
    { value: undefined, label: 'All locations' },
    ...locations.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Screen header={<ScreenHeader title="Export" subtitle="CSV files for any spreadsheet" />}>
      <ScrollContent>
        <Section title="Customer records">
          <ListCard>
            <ExportRow kind="customers" />
            <ExportRow kind="vehicles" />
          </ListCard>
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
            <ExportRow kind="jobs" locationId={locationId} />
            <ExportRow kind="invoices" locationId={locationId} />
            <ExportRow kind="credit-notes" locationId={locationId} />
            <ExportRow kind="payments" locationId={locationId} />
            <ExportRow kind="parts" locationId={locationId} />
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
