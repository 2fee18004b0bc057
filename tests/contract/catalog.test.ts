import {
  getFolderItems,
  getRecommendationItems,
  getRecommendations,
} from '../../src/music-assistant/browse';
import {
  subscribeToCatalogEvents,
  type CatalogEvent,
} from '../../src/music-assistant/catalog-events';
import { setFavorite } from '../../src/music-assistant/favorites';
import {
  getArtistAlbums,
  getArtistTopTracks,
  getItemByUri,
} from '../../src/music-assistant/item-contents';
import {
  getLetterIndex,
  getLibraryCount,
  getLibraryPage,
  getRecentlyPlayed,
  getSortOrders,
  LIBRARY_TYPES,
} from '../../src/music-assistant/library';
import { getProviders } from '../../src/music-assistant/providers';
import { setUpContractTarget, waitUntil } from './contract-target';

const target = setUpContractTarget();

async function getItems(query, offset = 0) {
  const { items } = await getLibraryPage(target.client, query, { offset, limit: 20 });
  return items.map((item) => item!);
}

test.each(LIBRARY_TYPES)(
  'every offered order lists as many %ss as the count',
  async (mediaType) => {
    const count = (await getLibraryCount(target.client, { mediaType }))!;
    for (const sortOrder of getSortOrders(mediaType)) {
      expect(await getItems({ mediaType, sortOrder })).toHaveLength(Math.min(count, 20));
    }
  },
);

test('the provider filter lists only items of that instance', async () => {
  const [album] = await getItems({ mediaType: 'album' });
  const providerInstanceId = album!.providerInstanceIds[0];
  const albums = await getItems({ mediaType: 'album', providerInstanceId });
  expect(albums.length).toBeGreaterThan(0);
  for (const { providerInstanceIds } of albums)
    expect(providerInstanceIds).toContain(providerInstanceId);
});

test("a letter's offset is the first album with that initial", async () => {
  const letters = await getLetterIndex(target.client, { mediaType: 'album' });
  const { offset } = letters.find(({ letter }) => letter === 'B')!;
  const [album] = await getItems({ mediaType: 'album' }, offset);
  expect(album!.name).toMatch(/^(The )?B/);
});

test('an artist has albums and tracks, also when no service ranks them', async () => {
  const [album] = await getItems({ mediaType: 'album' });
  const artist = album!.artists[0]!;
  const albums = await getArtistAlbums(target.client, artist);
  expect(albums.map(({ uri }) => uri)).toContain(album!.uri);
  expect(await getArtistTopTracks(target.client, artist)).not.toEqual([]);
});

describe('a favorite', () => {
  let track;
  let events: CatalogEvent[];

  beforeEach(async () => {
    track = (await getItems({ mediaType: 'track' })).find((item) => !item.isFavorite);
    events = [];
    subscribeToCatalogEvents(target.client, (event) => events.push(event));
    await setFavorite(target.client, track, true);
  });

  afterEach(() => setFavorite(target.client, track, false));

  test('is in the whole item', async () => {
    expect((await getItemByUri(target.client, track.uri)).isFavorite).toBe(true);
  });

  test('is announced by an event', async () => {
    expect(await waitUntil(() => events.find((event) => 'uri' in event))).toMatchObject({
      uri: track.uri,
      mediaType: 'track',
      isFavorite: true,
    });
  });

  test('can be removed', async () => {
    await setFavorite(target.client, track, false);
    const favorites = await getItems({ mediaType: 'track', isFavoritesOnly: true });
    expect(favorites.map(({ uri }) => uri)).not.toContain(track.uri);
  });
});

test("a service's folder opens by its path, without a parent entry", async () => {
  const services = await getFolderItems(target.client, null);
  const items = await getFolderItems(target.client, services.at(-1)!.path!);
  expect(items.length).toBeGreaterThan(0);
  expect(items.map(({ name }) => name)).not.toContain('..');
});

test('a recommendation has items', async () => {
  const recommendations = await getRecommendations(target.client);
  const itemLists = await Promise.all(
    recommendations.map((row) => getRecommendationItems(target.client, row)),
  );
  expect(itemLists.flat().length).toBeGreaterThan(0);
});

test('recently played holds no single tracks', async () => {
  const items = await getRecentlyPlayed(target.client, 4);
  expect(items.filter(({ mediaType }) => mediaType === 'track')).toEqual([]);
});

test('the instances of one service share its name', async () => {
  const providers = await getProviders(target.client);
  const names = providers.map(({ domain, serviceName }) => `${domain} ${serviceName}`);
  expect(new Set(names).size).toBe(new Set(providers.map(({ domain }) => domain)).size);
});
