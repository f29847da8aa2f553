import { useState } from 'react';
import { useDebouncedValue } from './use-debounced-value';

export interface SearchState {
  searchText: string;
  setSearchText: (text: string) => void;
  /** The query parameter: `searchText`, trimmed and debounced. Undefined while it is blank. */
  search: string | undefined;
}

export function useSearch(): SearchState {
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const isBlank = searchText === '' || debouncedText === '';
  return { searchText, setSearchText, search: isBlank ? undefined : debouncedText };
}
