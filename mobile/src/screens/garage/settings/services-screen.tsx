import { type ReactElement, useState } from 'react';
import type { Service } from '@/api/schema.generated';
import { useDefaultLabourRate, useServices } from '@/api/services';
import { formatServiceContent } from '@/components/money/line-calculation';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Chips } from '@/components/ui/chips';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { formatMoney } from '@/lib/money';
import { ServiceSheet } from './service-sheet';

const FILTER_OPTIONS = [
  { value: false, label: 'Offered' },
  { value: true, label: 'Archived' },
];

const NO_SERVICES = {
  icon: 'wrench',
  title: 'No services yet',
  message: 'Add the work that you do often, to put it on estimates without typing.',
} as const;

const NO_ARCHIVED_SERVICES = {
  icon: 'box-archive',
  color: colors.textMuted,
  title: 'No archived services',
  message: 'Archive a service that you no longer offer. Past jobs keep it.',
} as const;

export function ServicesScreen(): ReactElement {
  const { currency } = useCurrentGarage();
  const [isArchived, setIsArchived] = useState(false);
  const [sheet, setSheet] = useState<{ service?: Service } | null>(null);
  const query = useServices({ isArchived: String(isArchived) });
  const defaultLabourRate = useDefaultLabourRate();
  return (
    <Screen header={<ScreenHeader title="Services and prices" subtitle="Labour, before tax" />}>
      <PagedList
        query={query}
        toolbar={
          <Chips
            label="Filter services"
            options={FILTER_OPTIONS}
            value={isArchived}
            onChange={setIsArchived}
          />
        }
        emptyState={isArchived ? NO_ARCHIVED_SERVICES : NO_SERVICES}
        renderItem={(service) => (
          <ListCard>
            <ListRow
              title={service.name}
              subtitle={formatServiceContent(service, currency)}
              leading={<IconTile icon="wrench" color={isArchived ? colors.textMuted : undefined} />}
              trailing={<Text variant="label">{formatMoney(service.price, currency)}</Text>}
              onPress={() => setSheet({ service })}
            />
          </ListCard>
        )}
      />
      {!isArchived && (
        <ActionBar>
          <Button label="Add service" icon="plus" isFlexible onPress={() => setSheet({})} />
        </ActionBar>
      )}
      {sheet && (
        <ServiceSheet
          service={query.data?.find(({ id }) => id === sheet.service?.id) ?? sheet.service}
          defaultLabourRate={defaultLabourRate}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
