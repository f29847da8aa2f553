import { Fragment, type ReactElement, useState } from 'react';
import type { PagedQuery } from '@/api/use-api-query';
import { ListCard } from '@/components/ui/card';
import { LoadMoreButton } from '@/components/ui/load-more-button';
import { Section } from '@/components/ui/section';

const COLLAPSED_ROW_COUNT = 3;

interface ResultSectionProps<Item> {
  title: string;
  items: Item[];
  /** The query whose next page holds further `items`. */
  query: PagedQuery<unknown>;
  renderItem: (item: Item) => ReactElement;
}

export function ResultSection<Item extends { id: string }>({
  title,
  items,
  query,
  renderItem,
}: ResultSectionProps<Item>): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) {
    return null;
  }
  const label = isExpanded ? 'Show fewer' : 'Show all';
  const toggleAction = {
    label,
    accessibilityLabel: `${label} ${title.toLowerCase()}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  const hasMoreItems = items.length > COLLAPSED_ROW_COUNT || query.hasNextPage;
  return (
    <Section title={title} action={hasMoreItems ? toggleAction : undefined}>
      <ListCard>
        {(isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT)).map((item) => (
          <Fragment key={item.id}>{renderItem(item)}</Fragment>
        ))}
      </ListCard>
      {isExpanded && <LoadMoreButton query={query} label={`Load more ${title.toLowerCase()}`} />}
    </Section>
  );
}
