import { type ReactElement, useState } from 'react';
import { useLocalitySuggestions } from '@/api/directory';
import type { LocalitySuggestion } from '@/api/schema.generated';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { formatLocalityArea } from './directory-messages';

const COLLAPSED_ROW_COUNT = 3;

interface LocalitySuggestionsProps {
  search: string;
  onSelect: (locality: LocalitySuggestion) => void;
}

export function LocalitySuggestions({
  search,
  onSelect,
}: LocalitySuggestionsProps): ReactElement | null {
  const { data: localities = [] } = useLocalitySuggestions(search);
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  if (localities.length === 0) {
    return null;
  }
  const expandAction = { label: 'Show more', onPress: () => setRowCount(localities.length) };
  return (
    <Section title="Search near" action={localities.length > rowCount ? expandAction : undefined}>
      <ListCard>
        {localities.slice(0, rowCount).map((locality) => (
          <ListRow
            key={locality.id}
            title={locality.postcode ?? locality.town}
            subtitle={formatLocalityArea(locality)}
            leading={<IconTile icon="location-dot" color={colors.cyan} />}
            onPress={() => onSelect(locality)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
