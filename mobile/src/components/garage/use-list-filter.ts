import { useState } from 'react';
import { type SearchState, useSearch } from '@/hooks/use-search';

interface ListFilterState<Filter> extends SearchState {
  filter: Filter;
  setFilter: (filter: Filter) => void;
}

/** The filter and search of a tab. Navigation with new `params` sets the filter and clears the search. */
export function useListFilter<Filter>(
  params: { filter?: Filter } | undefined,
  defaultFilter: Filter,
): ListFilterState<Filter> {
  const searchState = useSearch();
  const [filter, setFilter] = useState(params?.filter ?? defaultFilter);
  const [previousParams, setPreviousParams] = useState(params);

  if (params !== previousParams) {
    setPreviousParams(params);
    setFilter(params?.filter ?? defaultFilter);
    searchState.setSearchText('');
  }
  return { ...searchState, filter, setFilter };
}
