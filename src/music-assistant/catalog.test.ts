import * as fc from 'fast-check';
import { readResults } from '../../tests/support/transcripts';
import { subscribeToCatalogEvents } from './catalog-events';
import type { Client } from './client';
import { decodeList } from './decoding';
import { mediaItemSchema } from './media-item';
import { getProviders } from './providers';

const DETAIL_FIELDS = ['authors', 'narrators', 'access', 'metadata', 'podcast', 'fully_played'];

test('any value in a detail field keeps the audiobook', async () => {
  const audiobook = { uri: 'u', item_id: '1', provider: 'p', name: 'A', media_type: 'audiobook' };
  await fc.assert(
    fc.property(fc.constantFrom(...DETAIL_FIELDS), fc.jsonValue(), (field, value) => {
      expect(decodeList(mediaItemSchema, [{ ...audiobook, [field]: value }])).toHaveLength(1);
    }),
  );
});

test('a recorded folder has its path', () => {
  const [root] = readResults('2.11.3', /^music\/browse$/);
  expect(decodeList(mediaItemSchema, root)[0]).toMatchObject({
    mediaType: 'folder',
    path: 'builtin://',
    isPlayable: false,
  });
});

test('a deletion with any data names the media type of its URI', async () => {
  await fc.assert(
    fc.property(fc.jsonValue(), (data) => {
      const listener = jest.fn();
      const event = { name: 'media_item_deleted', objectId: 'library://album/1', data };
      const client = { subscribeToEvents: (handleEvent) => handleEvent(event) } as Client;
      subscribeToCatalogEvents(client, listener);
      expect(listener).toHaveBeenCalledWith(expect.objectContaining({ mediaType: 'album' }));
    }),
  );
});

test.each([
  ['Streamly', 'Streamly', null],
  ['Streamly [Work]', 'Streamly', 'Work'],
  ['Kids [upstairs]', 'Streamly', 'Kids [upstairs]'],
  ['Streamly [Work]', undefined, 'Work'],
])(
  'the instance "%s" with the manifest name %s has the label %s',
  async (name, manifestName, accountLabel) => {
    const provider = { instance_id: 'streamly--1', domain: 'streamly', type: 'music', name };
    const sendCommand = (command) =>
      Promise.resolve(command === 'providers' ? [provider] : { name: manifestName });
    expect(await getProviders({ sendCommand } as Client)).toMatchObject([
      { serviceName: 'Streamly', accountLabel },
    ]);
  },
);
