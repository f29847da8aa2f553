import type { ListFilter } from '@/api/use-api-query';
import type { Option } from '@/components/ui/chips';
import type { StateMessageProps } from '@/components/ui/state-message';
import { colors } from '@/constants/theme';

export type PartFilterName = 'all' | 'low_stock' | 'archived';

interface PartFilter extends Option<PartFilterName> {
  query: ListFilter<'listParts'>;
  emptyState: StateMessageProps;
}

const DEFAULT_FILTER: PartFilter = {
  value: 'all',
  label: 'All parts',
  query: {},
  emptyState: {
    icon: 'boxes-stacked',
    title: 'No parts yet',
    message: 'Add the parts and supplies that you keep on the shelf.',
  },
};

export const PART_FILTERS: PartFilter[] = [
  DEFAULT_FILTER,
  {
    value: 'low_stock',
    label: 'Low stock',
    query: { isLowStock: 'true' },
    emptyState: {
      icon: 'circle-check',
      color: colors.success,
      title: 'Nothing is running low',
      message: 'A part appears here when it falls to its minimum level.',
    },
  },
  {
    value: 'archived',
    label: 'Archived',
    query: { isArchived: 'true' },
    emptyState: {
      icon: 'box-archive',
      color: colors.textMuted,
      title: 'No archived parts',
      message: 'Archive a part that you no longer stock. Its history is kept.',
    },
  },
];

export function getPartFilter(name: PartFilterName | undefined): PartFilter {
  return PART_FILTERS.find((filter) => filter.value === name) ?? DEFAULT_FILTER;
}
