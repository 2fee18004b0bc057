import { useEffect, useState } from 'react';
import { normalizeText } from '../../text/normalize-text';

const MINIMUM_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 300;

function isSearchable(query: string): boolean {
  return Array.from(query).length >= MINIMUM_QUERY_LENGTH;
}

/** The text of a search field, and the debounced query. `query` is null while the text is too short. */
export function useSearchInput() {
  const [text, setText] = useState('');
  const [debouncedQuery, setDebouncedQuery] = useState('');
  const typedQuery = normalizeText(text);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(typedQuery), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedQuery]);

  return {
    text,
    query: isSearchable(typedQuery) && isSearchable(debouncedQuery) ? debouncedQuery : null,
    isTooShort: debouncedQuery === typedQuery && typedQuery !== '' && !isSearchable(typedQuery),
    setText,
    /** Searches without the debounce. Returns the query, or null when `newText` is too short. */
    submitText: (newText: string): string | null => {
      const query = normalizeText(newText);
      setText(newText);
      setDebouncedQuery(query);
      return isSearchable(query) ? query : null;
    },
  };
}
