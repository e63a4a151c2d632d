import { useDebouncedValue } from '@mantine/hooks';
import { useState } from 'react';

const SEARCH_DEBOUNCE_MS = 250;

export interface Search {
  /** The input's current text. */
  text: string;
  /** The trimmed, debounced text to send to the server. */
  term: string;
  setText: (text: string) => void;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  const [term] = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  return { text, term, setText };
}
