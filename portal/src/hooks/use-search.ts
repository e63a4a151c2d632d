import { useDebouncedValue } from '@mantine/hooks';
import { MAX_SEARCH_LENGTH } from '@sootline/api-client';
import { useState } from 'react';
import { useSearchParams } from 'react-router';

import { useSearchParamSetter } from './use-search-param-setter';

const SEARCH_DEBOUNCE_MS = 250;

export interface Search {
  /** The input's current text. */
  text: string;
  /** The trimmed, debounced text to send to the server. */
  term: string;
  setText: (text: string) => void;
}

function useDebouncedSearch(text: string, setText: Search['setText']): Search {
  const [term] = useDebouncedValue(text.trim().slice(0, MAX_SEARCH_LENGTH), SEARCH_DEBOUNCE_MS);
  return { text, term, setText };
}

/** A page's search, which is kept in the URL. */
export function useSearch(): Search {
  const [searchParams] = useSearchParams();
  const setSearchParam = useSearchParamSetter();
  return useDebouncedSearch(searchParams.get('search') ?? '', (text) =>
    setSearchParam('search', text),
  );
}

/** A field's search, which ends with its component. */
export function useLocalSearch(): Search {
  return useDebouncedSearch(...useState(''));
}
