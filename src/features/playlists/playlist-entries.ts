import type { PlaylistTrack } from '../../music-assistant/playlists';

/** A track with an identity that survives changes to the other tracks of its playlist. */
export interface PlaylistEntry {
  key: string;
  track: PlaylistTrack;
  /** The number of entries of the playlist that have this track's URI. */
  occurrenceCount: number;
}

/** Relative to a neighbor, not to a position, so that applying it twice changes nothing. */
export interface EntryMove {
  entry: PlaylistEntry;
  side: 'before' | 'after';
  anchor: PlaylistEntry;
}

export function createPlaylistEntries(tracks: PlaylistTrack[]): PlaylistEntry[] {
  const counts = new Map<string, number>();
  const keyedTracks = tracks.map((track) => {
    const occurrenceIndex = counts.get(track.uri) ?? 0;
    counts.set(track.uri, occurrenceIndex + 1);
    return { key: `${occurrenceIndex}:${track.uri}`, track };
  });
  return keyedTracks.map(({ key, track }) => ({
    key,
    track,
    occurrenceCount: counts.get(track.uri) ?? 1,
  }));
}

export function countOccurrences(entries: PlaylistEntry[], uri: string): number {
  return entries.find(({ track }) => track.uri === uri)?.occurrenceCount ?? 0;
}

/**
 * Finds `selectedEntry` in a newer listing. Returns undefined when it is gone, and when the number of
 * its copies has changed, because the chosen copy can then no longer be identified.
 */
export function findEntry(entries: PlaylistEntry[], selectedEntry: PlaylistEntry) {
  return entries.find(
    ({ key, occurrenceCount }) =>
      key === selectedEntry.key && occurrenceCount === selectedEntry.occurrenceCount,
  );
}

/** The move that takes the entry at `fromIndex` to the final index `toIndex`. */
export function createMove(
  entries: PlaylistEntry[],
  fromIndex: number,
  toIndex: number,
): EntryMove | undefined {
  const entry = entries[fromIndex];
  const anchor = entries[toIndex];
  return entry && anchor && { entry, side: toIndex > fromIndex ? 'after' : 'before', anchor };
}

export function applyMove(entries: PlaylistEntry[], move: EntryMove): PlaylistEntry[] {
  const entry = findEntry(entries, move.entry);
  const anchor = findEntry(entries, move.anchor);
  if (!entry || !anchor) return entries;
  const insertion = move.side === 'before' ? [entry, anchor] : [anchor, entry];
  return entries.flatMap((other) => (other === anchor ? insertion : other === entry ? [] : other));
}

/** The position that `move.entry` has after the move. Both entries must come from one listing. */
export function getFinalPosition({ entry, side, anchor }: EntryMove): number {
  // Taking the entry out first shifts every later position down by one.
  const anchorPosition =
    anchor.track.position - (entry.track.position < anchor.track.position ? 1 : 0);
  return side === 'before' ? anchorPosition : anchorPosition + 1;
}

/** The entries of `after` that `before` does not have. */
export function getAddedEntries(before: PlaylistEntry[], after: PlaylistEntry[]): PlaylistEntry[] {
  const previousKeys = new Set(before.map(({ key }) => key));
  return after.filter(({ key }) => !previousKeys.has(key));
}
