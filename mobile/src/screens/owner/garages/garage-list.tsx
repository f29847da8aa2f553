import type { ReactElement, ReactNode } from 'react';
import { useDirectoryLocations } from '@/api/directory';
import type { DirectoryLocationSummary } from '@/api/schema.generated';
import type { PagedQuery } from '@/api/use-api-query';
import { ListCard } from '@/components/ui/card';
import { NO_MATCHES, PagedList } from '@/components/ui/paged-list';
import { Section } from '@/components/ui/section';
import { BayScene } from '@/components/vehicles/bay-scene';
import { usePreferences } from '@/hooks/use-preferences';
import { localizeSpelling } from '@/lib/spelling';
import { GarageRow } from './garage-row';

const MAX_OWN_LOCATION_COUNT = 4;

const NO_MATCHING_GARAGES = {
  ...NO_MATCHES,
  title: 'No garages match',
  message: localizeSpelling('Try another name, or search near a town or postcode.'),
};

interface GarageListProps {
  query: PagedQuery<DirectoryLocationSummary>;
  isSearching: boolean;
  header?: ReactNode;
  onSelect: (locationId: string) => void;
}

/** Unless `isSearching`, the garages that have the user as a customer precede the others. */
export function GarageList({
  query,
  isSearching,
  header,
  onSelect,
}: GarageListProps): ReactElement {
  const [{ searchOrigin }] = usePreferences();
  const ownQuery = useDirectoryLocations({ isCustomer: 'true', ...searchOrigin?.position });
  const ownLocations = isSearching ? [] : (ownQuery.data ?? []).slice(0, MAX_OWN_LOCATION_COUNT);
  const ownLocationIds = new Set(ownLocations.map(({ id }) => id));
  const ownGarageCount = new Set(ownLocations.map(({ garageId }) => garageId)).size;

  const sectionsHeader = (
    <>
      {header}
      <Section title={ownGarageCount === 1 ? 'Your garage' : 'Your garages'}>
        <ListCard>
          {ownLocations.map((location) => (
            <GarageRow key={location.id} location={location} onSelect={onSelect} />
          ))}
        </ListCard>
      </Section>
      <Section title="More garages" />
    </>
  );
  const emptyState = {
    drawing: <BayScene />,
    title: ownGarageCount > 0 ? 'No other garages yet' : 'No garages yet',
    message: 'Garages appear here as soon as they join Baylight.',
  };
  return (
    <PagedList
      query={
        query.data
          ? { ...query, data: query.data.filter(({ id }) => !ownLocationIds.has(id)) }
          : query
      }
      isDivided
      header={ownGarageCount > 0 ? sectionsHeader : header}
      emptyState={isSearching ? NO_MATCHING_GARAGES : emptyState}
      renderItem={(location) => <GarageRow location={location} onSelect={onSelect} />}
    />
  );
}
