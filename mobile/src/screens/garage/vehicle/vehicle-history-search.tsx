import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { NO_MATCHES } from '@/components/ui/paged-list';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SearchField } from '@/components/ui/search-field';
import { useSearch } from '@/hooks/use-search';
import { VehicleJobTimeline } from './vehicle-job-timeline';

interface VehicleHistorySearchProps {
  customerId: string;
  vehicleId: string;
  onClose: () => void;
}

/** Replaces the overview, so that the field and its results are above the keyboard. */
export function VehicleHistorySearch({
  customerId,
  vehicleId,
  onClose,
}: VehicleHistorySearchProps): ReactElement {
  const { searchText, setSearchText, search } = useSearch();
  return (
    <ScrollContent>
      <Row>
        <Column isFlexible>
          <SearchField
            placeholder="Work, part or job number"
            value={searchText}
            onChange={setSearchText}
            autoFocus
          />
        </Column>
        <Button label="Done" variant="link" isCompact onPress={onClose} />
      </Row>
      <VehicleJobTimeline
        customerId={customerId}
        vehicleId={vehicleId}
        search={search}
        emptyState={NO_MATCHES}
      />
    </ScrollContent>
  );
}
