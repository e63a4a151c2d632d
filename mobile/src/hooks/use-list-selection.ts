import { useState } from 'react';

import { useDebouncedSearch } from './use-debounced-search';

export interface ListSelection<Tab extends string> {
  tab: Tab;
  setTab: (tab: Tab) => void;
  searchText: string;
  setSearchText: (text: string) => void;
  /** `searchText`, trimmed and debounced. */
  search: string;
  /** A React key for the list, so that another tab or search starts at its top. */
  listKey: string;
}

export function useListSelection<Tab extends string>(initialTab: Tab): ListSelection<Tab> {
  const [tab, setTab] = useState(initialTab);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  return { tab, setTab, searchText, setSearchText, search, listKey: `${tab}:${search}` };
}
