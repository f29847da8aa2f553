import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useParts } from '@/api/parts';
import type { Part } from '@/api/schema.generated';
import { TILE_BY_LINE_KIND } from '@/components/money/priced-line-row';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import type { ButtonProps } from '@/components/ui/button';
import { MenuItems } from '@/components/ui/menu-sheet';
import { NO_MATCHES } from '@/components/ui/paged-list';
import { QueryState } from '@/components/ui/query-state';
import { SearchField } from '@/components/ui/search-field';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { useSearch } from '@/hooks/use-search';

const NO_PARTS = {
  icon: 'boxes-stacked',
  title: 'No parts to add',
  message: 'A service uses parts from your inventory.',
} as const;

interface PartPickerSheetProps {
  excludedSkus: string[];
  onSelect: (part: Part) => void;
  onClose: () => void;
}

/** Lists each SKU of the garage once, whichever locations have it. */
function PartSearch({ excludedSkus, onSelect, onClose }: PartPickerSheetProps): ReactElement {
  const navigation = useNavigation();
  const { searchText, setSearchText, search } = useSearch();
  const query = useParts({ search });
  const newPartAction: ButtonProps = {
    label: 'New part',
    icon: 'plus',
    variant: 'tinted',
    onPress: () => navigation.navigate('NewPart'),
  };

  function renderParts(parts: Part[]): ReactElement {
    const partBySku = new Map(parts.map((part) => [part.sku.toLowerCase(), part]));
    excludedSkus.forEach((sku) => partBySku.delete(sku.toLowerCase()));
    const items = [...partBySku.values()].map((part) => ({
      ...TILE_BY_LINE_KIND.part,
      title: part.name,
      subtitle: part.sku,
      onPress: () => onSelect(part),
    }));
    return items.length > 0 ? (
      <MenuItems items={items} onClose={onClose} />
    ) : (
      <StateMessage {...(search ? NO_MATCHES : NO_PARTS)} action={newPartAction} />
    );
  }

  return (
    <>
      <SearchField placeholder="Part or SKU" value={searchText} onChange={setSearchText} />
      <QueryState query={query} isInline>
        {renderParts}
      </QueryState>
      {query.hasNextPage && (
        <Text variant="caption" isCentered>
          Search to find more parts.
        </Text>
      )}
    </>
  );
}

export function PartPickerSheet(props: PartPickerSheetProps): ReactElement {
  return (
    <BottomSheet title="Choose a part" onClose={props.onClose}>
      <PartSearch {...props} />
    </BottomSheet>
  );
}
