import * as fc from 'fast-check';
import type { PlaylistTrack } from '../../music-assistant/playlists';
import {
  applyMove,
  createMove,
  findEntry,
  getFinalPosition,
  createPlaylistEntries,
} from './playlist-entries';

/** A null slot is an entry that the server skips, which leaves a gap in the positions. */
function createEntries(slots: (string | null)[]) {
  return createPlaylistEntries(
    slots.flatMap((uri, index) => (uri ? ({ uri, position: index + 1 } as PlaylistTrack) : [])),
  );
}

function moveElement<Element>(elements: Element[], fromIndex: number, toIndex: number) {
  const result = [...elements];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

const moveCases = fc
  .tuple(fc.array(fc.constantFrom('a', 'b', 'c', 'd', null), { minLength: 6 }), fc.nat(), fc.nat())
  .map(([slots, from, to]) => {
    const entries = createEntries(slots);
    return { slots, entries, fromIndex: from % entries.length, toIndex: to % entries.length };
  })
  .filter(({ entries, fromIndex, toIndex }) => entries.length > 1 && fromIndex !== toIndex)
  .map((moveCase) => ({
    ...moveCase,
    move: createMove(moveCase.entries, moveCase.fromIndex, moveCase.toIndex)!,
  }));

test('a move puts the entry at the index where it was dropped', async () => {
  await fc.assert(
    fc.property(moveCases, ({ entries, fromIndex, toIndex, move }) => {
      expect(applyMove(entries, move)).toEqual(moveElement(entries, fromIndex, toIndex));
    }),
    { seed: 1 },
  );
});

test('applying a move twice changes nothing', async () => {
  await fc.assert(
    fc.property(moveCases, ({ entries, move }) => {
      expect(applyMove(applyMove(entries, move), move)).toEqual(applyMove(entries, move));
    }),
    { seed: 1 },
  );
});

test('the final position gives the displayed order, also with gaps', async () => {
  await fc.assert(
    fc.property(moveCases, ({ slots, entries, move }) => {
      const moved = moveElement(slots, move.entry.track.position - 1, getFinalPosition(move) - 1);
      expect(moved.filter(Boolean)).toEqual(applyMove(entries, move).map(({ track }) => track.uri));
    }),
    { seed: 1 },
  );
});

test('the second copy of a track is found after other tracks were inserted', () => {
  const selectedEntry = createEntries(['a', 'b', 'a'])[2]!;
  expect(findEntry(createEntries(['c', 'd', 'a', 'b', 'a']), selectedEntry)?.track.position).toBe(
    5,
  );
});

test('a copy is not identified after another copy was removed', () => {
  const selectedEntry = createEntries(['a', 'b', 'a'])[0]!;
  expect(findEntry(createEntries(['b', 'a']), selectedEntry)).toBeUndefined();
});
