import { useEffect, useState } from 'react';
import { TRANSITION_DURATION_MS } from '../ui/tokens';

/** Returns `entries` and, for the length of their exit animation, the entries that just left it. */
export function usePresence<Item extends { key: number }>(entries: Item[]) {
  const [previousEntries, setPreviousEntries] = useState(entries);
  const [exitingEntries, setExitingEntries] = useState<Item[]>([]);

  if (entries !== previousEntries) {
    setPreviousEntries(entries);
    const removedEntries = previousEntries.filter((entry) => !entries.includes(entry));
    if (removedEntries.length > 0) setExitingEntries([...exitingEntries, ...removedEntries]);
  }

  useEffect(() => {
    if (exitingEntries.length === 0) return;
    const timer = setTimeout(() => setExitingEntries([]), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [exitingEntries]);

  return [...entries, ...exitingEntries]
    .sort((first, second) => first.key - second.key)
    .map((entry) => ({ entry, isOpen: entries.includes(entry) }));
}
