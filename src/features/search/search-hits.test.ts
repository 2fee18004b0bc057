import * as fc from 'fast-check';
import { toMediaItem, type MediaItem } from '../../music-assistant/media-item';
import type { Provider } from '../../music-assistant/providers';
import { isHitOfAccount, mergeAccountHits, rankHits } from './search-hits';

const account = { instanceId: 'streamly--family', domain: 'streamly' } as Provider;

function createHit(name, { provider = 'library', itemId = name, ...fields } = {}): MediaItem {
  const uri = `${provider}://track/${itemId}`;
  const reference = { uri, itemId, provider, name, mediaType: 'track' as const, image: null };
  return { ...toMediaItem(reference), ...fields };
}

function createMappedHit(itemId) {
  return {
    ...createHit(`library-${itemId}`),
    providerInstanceIds: [account.instanceId],
    providerMappings: [{ instanceId: account.instanceId, itemId }],
  };
}

test('the whole name ranks before its start, a later word and a part of a word', () => {
  const hits = ['Ublue', 'Deep Blue', 'Bluebell', 'Blüe'].map((name) => createHit(name));
  expect(rankHits(hits, 'BLUE').map(({ name }) => name)).toEqual([
    'Blüe',
    'Bluebell',
    'Deep Blue',
    'Ublue',
  ]);
});

test('a leading "The" does not lower the rank', () => {
  const hits = ['Herons at Dawn', 'The Herons'].map((name) => createHit(name));
  expect(rankHits(hits, 'herons')[0]?.name).toBe('The Herons');
});

test('ranking keeps every hit', async () => {
  await fc.assert(
    fc.property(fc.uniqueArray(fc.string()), fc.string(), (names, query) => {
      const hits = names.map((name) => createHit(name));
      expect(new Set(rankHits(hits, query))).toEqual(new Set(hits));
    }),
    { seed: 1 },
  );
});

test('a reference that names only the domain belongs to the account', () => {
  expect(isHitOfAccount(createHit('Blue', { provider: 'streamly' }), account)).toBe(true);
});

test('an item that the library and the account both return is listed once', async () => {
  const itemIds = fc.uniqueArray(fc.nat(20).map(String));
  await fc.assert(
    fc.property(itemIds, itemIds, (accountIds, libraryIds) => {
      const accountHits = accountIds.map((id) => createHit(id, { provider: account.instanceId }));
      expect(mergeAccountHits(account, accountHits, libraryIds.map(createMappedHit))).toHaveLength(
        new Set([...accountIds, ...libraryIds]).size,
      );
    }),
    { seed: 1 },
  );
});

test("a library playlist that only the account's cached reply has is dropped", () => {
  const deletedPlaylist = { ...createMappedHit('1'), mediaType: 'playlist' as const };
  expect(mergeAccountHits(account, [deletedPlaylist], [])).toEqual([]);
});
