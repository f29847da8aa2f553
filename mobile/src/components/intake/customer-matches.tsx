import { type ReactElement, useState } from 'react';
import { useCustomers } from '@/api/customers';
import { CustomerRow } from '@/components/customers/customer-row';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { LoadMoreButton } from '@/components/ui/load-more-button';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/lib/text';

const COLLAPSED_ROW_COUNT = 4;

interface CustomerMatchesProps {
  search: string;
  onSelect: (customerId: string) => void;
}

export function CustomerMatches({ search, onSelect }: CustomerMatchesProps): ReactElement {
  const query = useCustomers({ search });
  const [expandedSearch, setExpandedSearch] = useState<string | null>(null);
  const matchCount = query.data?.length ?? 0;
  const visibleCount = expandedSearch === search ? matchCount : COLLAPSED_ROW_COUNT;
  const hiddenText = query.hasNextPage
    ? 'more matches'
    : formatCount(matchCount - visibleCount, 'more match', 'more matches');
  return (
    <QueryState query={query} isInline>
      {(customers) =>
        customers.length === 0 ? (
          <Text variant="caption">No matches. Enter the new customer below.</Text>
        ) : (
          <>
            <ListCard>
              {customers.slice(0, visibleCount).map((customer) => (
                <CustomerRow
                  key={customer.id}
                  customer={customer}
                  onPress={() => onSelect(customer.id)}
                />
              ))}
            </ListCard>
            {matchCount > visibleCount ? (
              <Button
                label={`Show ${hiddenText}`}
                variant="secondary"
                isCompact
                onPress={() => setExpandedSearch(search)}
              />
            ) : (
              <LoadMoreButton query={query} label="Show more matches" />
            )}
          </>
        )
      }
    </QueryState>
  );
}
