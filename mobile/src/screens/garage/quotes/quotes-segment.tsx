import { type ReactElement, useState } from 'react';
import { useQuotes } from '@/api/quotes';
import { Chips } from '@/components/ui/chips';
import { PagedList } from '@/components/ui/paged-list';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { QuoteRow } from './quote-row';

const FILTER_OPTIONS = [
  { value: false, label: 'Open' },
  { value: true, label: 'Lost' },
];

export function QuotesSegment(): ReactElement {
  const [isLost, setIsLost] = useState(false);
  const query = useQuotes({ locationId: useSelectedLocation()?.id, isLost: `${isLost}` });
  return (
    <PagedList
      query={query}
      isDivided
      isFiltered
      toolbar={
        <Chips label="Filter quotes" options={FILTER_OPTIONS} value={isLost} onChange={setIsLost} />
      }
      emptyState={{
        icon: 'file-invoice-dollar',
        title: isLost ? 'No lost quotes' : 'No open quotes',
        message: isLost
          ? 'A quote that you mark as lost moves here, with its reason.'
          : 'Price the work before the vehicle comes in. No plate needed.',
      }}
      renderItem={(summary) => <QuoteRow summary={summary} />}
    />
  );
}
