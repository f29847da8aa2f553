import { type ReactElement, useState } from 'react';
import { useLocalitySuggestions } from '@/api/directory';
import type { LocalitySuggestion } from '@/api/schema.generated';
import { LocalityRow } from '@/components/locations/locality-row';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { getDeviceCountryCode } from '@/lib/locale';

const COLLAPSED_ROW_COUNT = 3;

interface LocalitySuggestionsProps {
  search: string;
  onSelect: (locality: LocalitySuggestion) => void;
}

export function LocalitySuggestions({
  search,
  onSelect,
}: LocalitySuggestionsProps): ReactElement | null {
  const { data: localities = [] } = useLocalitySuggestions({
    search,
    countryCode: getDeviceCountryCode(),
  });
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  if (localities.length === 0) {
    return null;
  }
  const expandAction = { label: 'Show more', onPress: () => setRowCount(localities.length) };
  return (
    <Section title="Search near" action={localities.length > rowCount ? expandAction : undefined}>
      <ListCard>
        {localities.slice(0, rowCount).map((locality) => (
          <LocalityRow key={locality.id} locality={locality} onSelect={onSelect} />
        ))}
      </ListCard>
    </Section>
  );
}
