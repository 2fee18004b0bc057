import * as fc from 'fast-check';
import { readEvents, readResults, RECORDED_VERSIONS } from '../../tests/support/transcripts';
import { decodeList } from './decoding';
import { mediaItemSchema } from './media-item';
import { decodePlaybackEvent } from './playback-events';
import { playerSchema } from './player';

describe.each(RECORDED_VERSIONS)('replies recorded from %s', (version) => {
  const [albums] = readResults(version, /^music\/albums\/library_items$/).filter(
    (page) => page.length > 2,
  );

  test('every listed media item decodes', () => {
    const items = readResults(version, /library_items$|_tracks$|artist_albums$/)
      .filter(Array.isArray)
      .flat();
    expect(items.length).toBeGreaterThan(20);
    expect(decodeList(mediaItemSchema, items).map((item) => item.uri)).toEqual(
      items.map((item) => item.uri),
    );
  });

  test('an album has its artist, year and cover', () => {
    expect(
      decodeList(mediaItemSchema, albums).find((album) => album.name === 'Blue Harbour Lights'),
    ).toMatchObject({
      mediaType: 'album',
      year: 2019,
      artists: [{ name: 'Marla Venn' }],
      image: { path: expect.stringContaining('Marla Venn/'), isRemote: false },
    });
  });

  test('a player has its volume and controls', () => {
    const players = decodeList(playerSchema, readResults(version, /^players\/all$/).flat());
    expect(players).toContainEqual(
      expect.objectContaining({
        name: 'Kitchen',
        volume: 20,
        canSetVolume: true,
        canSetPower: false,
        isHidden: false,
      }),
    );
  });

  test('every player and queue event decodes', () => {
    const events = readEvents(version, /^(player_(added|updated|removed)|queue_)/);
    const undecodedEvents = events.filter(
      ({ event, object_id, data }) =>
        !decodePlaybackEvent({ name: event, objectId: object_id, data }),
    );
    expect(events.length).toBeGreaterThan(20);
    expect(undecodedEvents).toEqual([]);
  });

  test('any value in one field of one item costs no other item', async () => {
    const expectedItems = decodeList(mediaItemSchema, albums.slice(1));
    await fc.assert(
      fc.property(fc.constantFrom(...Object.keys(albums[0])), fc.jsonValue(), (field, value) => {
        const items = decodeList(mediaItemSchema, [
          { ...albums[0], [field]: value },
          ...albums.slice(1),
        ]);
        expect(items.slice(-expectedItems.length)).toEqual(expectedItems);
      }),
    );
  });
});

test('an item with only its identifying fields decodes', () => {
  const item = {
    uri: 'library://cassette/1',
    item_id: '1',
    provider: 'library',
    name: 'A',
    media_type: 'cassette',
  };
  expect(decodeList(mediaItemSchema, [item])).toMatchObject([
    { mediaType: 'unknown', artists: [], image: null },
  ]);
});

test('a null result is an empty list', () => {
  expect(decodeList(mediaItemSchema, null)).toEqual([]);
});
