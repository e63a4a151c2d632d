import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Returns `text`, trimmed, once typing has paused. Clearing the text takes effect at once. */
export function useDebouncedSearch(text: string): string {
  const search = text.trim();
  const [debouncedSearch, setDebouncedSearch] = useState(search);

  useEffect(() => {
    const delayMs = search === '' ? 0 : DEBOUNCE_DELAY_MS;
    const timeoutId = setTimeout(() => setDebouncedSearch(search), delayMs);
    return () => clearTimeout(timeoutId);
  }, [search]);

  return debouncedSearch;
}
