import { MAX_EMAIL_LENGTH } from '@stayfob/contracts';
import { useEffect, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 250;

/**
 * Returns the debounced `search` parameter for `searchTerm`. The API refuses a longer value, and
 * control characters such as the tab in text pasted from a spreadsheet.
 */
export function useSearchParam(searchTerm: string): string {
  const [debouncedTerm, setDebouncedTerm] = useState(searchTerm);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedTerm(searchTerm), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchTerm]);
  return debouncedTerm
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_EMAIL_LENGTH);
}
