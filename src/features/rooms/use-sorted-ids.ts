import { useShallow } from 'zustand/shallow';
import type { PlaybackData } from '../../connection/playback-state';
import { usePlayback } from '../../connection/session-context';
import type { Player } from '../../music-assistant/player';
import { compareNames } from '../../text/compare-names';

/**
 * The ids of the selected players, by name, with the unavailable ones last. The sort runs when a
 * name or the selection changes, not on every player event.
 */
export function useSortedIds(selectPlayers: (data: PlaybackData) => Player[]): string[] {
  const sortKeys = usePlayback(
    useShallow((data) =>
      Object.fromEntries(
        selectPlayers(data).map(({ id, name, isAvailable }) => [
          id,
          `${isAvailable ? 'a' : 'b'}${name}`,
        ]),
      ),
    ),
  );
  return Object.entries(sortKeys)
    .sort(([, first], [, second]) => compareNames(first, second))
    .map(([id]) => id);
}
