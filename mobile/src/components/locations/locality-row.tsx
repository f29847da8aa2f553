import type { ReactElement } from 'react';
import type { LocalitySuggestion } from '@/api/schema.generated';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { formatLocalityArea } from '@/lib/addresses';

interface LocalityRowProps {
  locality: LocalitySuggestion;
  onSelect: (locality: LocalitySuggestion) => void;
}

export function LocalityRow({ locality, onSelect }: LocalityRowProps): ReactElement {
  return (
    <ListRow
      title={locality.postcode ?? locality.town}
      subtitle={formatLocalityArea(locality)}
      leading={<IconTile icon="location-dot" color={colors.cyan} />}
      onPress={() => onSelect(locality)}
    />
  );
}
