import type { ReactElement } from 'react';
import type { PagedQuery } from '@/api/use-api-query';
import { CURRENT_DAY, type DateRange, formatPeriod } from '@/components/periods/period-rules';
import { useCurrentDate } from '@/components/periods/use-current-date';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { joinDetails } from '@/lib/text';

interface RecordListScreenProps<Item> {
  title: string;
  /** Defaults to today. */
  range?: DateRange;
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
}

/** Lists the records that a report's figure aggregates. */
export function RecordListScreen<Item extends { id: string }>({
  title,
  range,
  ...listProps
}: RecordListScreenProps<Item>): ReactElement {
  const location = useSelectedLocation();
  const today = useCurrentDate(location?.id);
  const subtitle = joinDetails(
    formatPeriod(range ?? CURRENT_DAY, today),
    location?.name ?? 'All locations',
  );
  return (
    <Screen header={<ScreenHeader title={title} subtitle={subtitle} />}>
      <PagedList
        {...listProps}
        isDivided
        emptyState={{
          icon: 'receipt',
          title: 'Nothing to list',
          message: 'Go back and choose another figure.',
        }}
      />
    </Screen>
  );
}
