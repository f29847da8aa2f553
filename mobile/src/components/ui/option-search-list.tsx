import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { KEYBOARD_DISMISS_MODE } from '@/constants/gestures';
import { colors, spacing } from '@/constants/theme';
import { matchesSearch, normalizeSearchText } from '@/lib/search-text';
import { Badge } from './badge';
import { Divider } from './card';
import type { Option } from './chips';
import { ListRow } from './list-row';
import { NO_MATCHES } from './paged-list';
import { SearchField } from './search-field';
import { StateMessage } from './state-message';

export interface SelectOption extends Option<string> {
  /** A second line in a searchable list. The search also matches it. */
  description?: string;
}

interface OptionSearchListProps {
  options: SelectOption[];
  value: string;
  onSelect: (value: string) => void;
}

/** Sorts first the option whose value equals `searchText` or, without one, `selectedValue`. */
function filterOptions(
  options: SelectOption[],
  searchText: string,
  selectedValue: string,
): SelectOption[] {
  const term = normalizeSearchText(searchText);
  const firstValue = term === '' ? selectedValue : term.toUpperCase();
  return options
    .filter(({ label, value, description = '' }) =>
      matchesSearch([label, value, description], searchText),
    )
    .sort(
      (first, second) => Number(second.value === firstValue) - Number(first.value === firstValue),
    );
}

/** A search field above the matching `options`, for a full-height sheet. */
export function OptionSearchList({
  options,
  value,
  onSelect,
}: OptionSearchListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <View style={styles.gutter}>
        <SearchField placeholder="Search" value={searchText} onChange={setSearchText} />
      </View>
      <FlatList
        // Resets the scroll offset for each search.
        key={searchText}
        data={filterOptions(options, searchText, value)}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            subtitle={item.description}
            trailing={
              item.value === value && <Badge label="Selected" icon="check" color={colors.accent} />
            }
            onPress={() => onSelect(item.value)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<StateMessage {...NO_MATCHES} />}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.gutter}
      />
    </>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
