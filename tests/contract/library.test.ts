import { getImageSource } from '../../src/music-assistant/images';
import { getAlbumTracks } from '../../src/music-assistant/item-contents';
import { getLibraryCount, getLibraryPage } from '../../src/music-assistant/library';
import { getImagePalette } from '../../src/music-assistant/palette';
import { getProviders } from '../../src/music-assistant/providers';
import type { RemoteImageSource } from '../../src/platform/image';
import { setUpContractTarget } from './contract-target';

const target = setUpContractTarget();
const ALBUMS = { mediaType: 'album' } as const;

async function getAlbumWithImage() {
  const { items } = await getLibraryPage(target.client, ALBUMS, { offset: 0, limit: 50 });
  return items.find((album) => album?.image)!;
}

test('consecutive pages continue each other', async () => {
  const both = await getLibraryPage(target.client, ALBUMS, { offset: 0, limit: 4 });
  const second = await getLibraryPage(target.client, ALBUMS, { offset: 2, limit: 2 });
  expect(second.items).toEqual(both.items.slice(2));
});

test('the count is the end of the list', async () => {
  const count = (await getLibraryCount(target.client, ALBUMS))!;
  const page = await getLibraryPage(target.client, ALBUMS, { offset: count - 1, limit: 5 });
  expect(page).toMatchObject({ items: [{ mediaType: 'album' }], isLastPage: true });
});

test('the tracks of an album refer to it', async () => {
  const album = await getAlbumWithImage();
  const tracks = await getAlbumTracks(target.client, album);
  expect(new Set(tracks.map((track) => track.album?.name))).toEqual(new Set([album.name]));
});

test('an album maps to listed providers', async () => {
  const providers = await getProviders(target.client);
  const album = await getAlbumWithImage();
  expect(providers.map((provider) => provider.instanceId)).toContain(album.providerInstanceIds[0]);
});

test('the image proxy serves a cover without a token', async () => {
  const { image } = await getAlbumWithImage();
  const source = getImageSource(target.client.endpoint, image!, 300) as RemoteImageSource;
  const response = await fetch(source.uri);
  expect(response.headers.get('content-type')).toMatch(/^image\//);
});

test('a cover has a palette', async () => {
  const { image } = await getAlbumWithImage();
  expect((await getImagePalette(target.client, image!))?.background).toMatch(/^rgb\(/);
});
