import { type ReactElement, useState } from 'react';
import { useServices } from '@/api/services';
import { useAllPages } from '@/api/use-all-pages';
import { ListCard } from '@/components/ui/card';
import { QueryState } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { matchesSearch } from '@/lib/search-text';
import { type CatalogProps, ServiceCatalogRow } from './catalog-rows';

/** Keeps the first stock parts on the same screen as the services. */
const COLLAPSED_ROW_COUNT = 4;

export function ServiceCatalog({
  search = '',
  ...props
}: CatalogProps & { search?: string }): ReactElement {
  // The search runs on the device, so it needs every page.
  const query = useAllPages(useServices());
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <QueryState query={query} isInline>
      {(services) => {
        const matches = services.filter(({ name }) => matchesSearch([name], search));
        const toggleAction = {
          label: isExpanded ? 'Show fewer' : `Show all ${matches.length}`,
          onPress: () => setIsExpanded(!isExpanded),
        };
        return (
          matches.length > 0 && (
            <Section
              title="Services"
              action={matches.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
            >
              <ListCard>
                {matches.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((service) => (
                  <ServiceCatalogRow key={service.id} service={service} {...props} />
                ))}
              </ListCard>
            </Section>
          )
        );
      }}
    </QueryState>
  );
}
