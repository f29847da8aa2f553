import { type ReactElement, useState } from 'react';
import type { Service } from '@/api/schema.generated';
import { useDefaultLabourRate, useServices } from '@/api/services';
import { AmountText } from '@/components/money/amount-text';
import { formatServiceContent } from '@/components/money/line-calculation';
import { FloatingButton } from '@/components/ui/floating-button';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Segments } from '@/components/ui/segments';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { localizeSpelling } from '@/lib/spelling';
import { getWorkIcon } from '@/lib/work-icons';
import { ServiceSheet } from './service-sheet';

const SEGMENT_OPTIONS = [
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
  const { currency, isTaxInclusive } = useCurrentGarage();
  const [isArchived, setIsArchived] = useState(false);
  const [sheet, setSheet] = useState<{ service?: Service } | null>(null);
  const query = useServices({ isArchived: String(isArchived) });
  const defaultLabourRate = useDefaultLabourRate();
  const isNarrowWindow = useIsNarrowWindow();
  const segments = (
    <Segments options={SEGMENT_OPTIONS} value={isArchived} onChange={setIsArchived} />
  );
  const addAction = { label: 'Add service', onPress: () => setSheet({}) };
  return (
    <Screen
      header={
        <ScreenHeader
          title="Services and prices"
          subtitle={
            isTaxInclusive
              ? localizeSpelling('Labour, including tax')
              : localizeSpelling('Labour, before tax')
          }
          segments={segments}
        />
      }
      floatingButton={
        !isArchived && Boolean(query.data?.length) && <FloatingButton {...addAction} />
      }
    >
      <PagedList
        query={query}
        isDivided
        emptyState={isArchived ? NO_ARCHIVED_SERVICES : { ...NO_SERVICES, action: addAction }}
        renderItem={(service) => (
          <ListRow
            title={service.name}
            subtitle={formatServiceContent(service, currency)}
            leading={!isNarrowWindow && <IconTile icon={getWorkIcon(service.name)} />}
            trailing={<AmountText amount={service.price} currency={currency} variant="label" />}
            onPress={() => setSheet({ service })}
          />
        )}
      />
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
