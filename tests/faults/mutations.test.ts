import * as fc from 'fast-check';
import { createMemoryCloudStore } from '../../dev/stand-ins/memory-cloud-store';
import { getNowPlaying } from '../../src/connection/now-playing';
import { applyPlaybackEvent, EMPTY_PLAYBACK_DATA } from '../../src/connection/playback-state';
import { getGroupSpeakers, getRoomLabel, getVisiblePlayers } from '../../src/connection/rooms';
import { getGroupVolume } from '../../src/connection/volume';
import { formatAddress, getCandidateUrls } from '../../src/features/accounts/address';
import { exchangeScenes, readCloudSnapshot } from '../../src/features/scenes/remote-stores';
import { createSceneRepository } from '../../src/features/scenes/scene-repository';
import { subscribeToCatalogEvents } from '../../src/music-assistant/catalog-events';
import { decodeList } from '../../src/music-assistant/decoding';
import { getImageSource, imageSchema, parseImageUrl } from '../../src/music-assistant/images';
import { mediaItemSchema } from '../../src/music-assistant/media-item';
import { subscribeToPlaybackEvents } from '../../src/music-assistant/playback-events';
import { playerSchema } from '../../src/music-assistant/player';
import { queueItemSchema, queueSchema } from '../../src/music-assistant/queue';
import { createRoomLink, parseRoomLink } from '../../src/navigation/deep-links';
import { createMemoryStore } from '../../src/storage/memory-store';
import { createMemoryEndpoint } from '../support/connect-client';
import { mutateJson, mutateJsonText, mutateText } from '../support/mutations';
import { createRecord } from '../support/scenes';
import { openScriptedClient } from '../support/scripted-client';
import { readEvents, readResults, RECORDED_VERSIONS } from '../support/transcripts';

const OPTIONS = { numRuns: 500 };

const mutateOneOf = <Value, Mutation>(
  values: Value[],
  mutate: (value: Value) => fc.Arbitrary<Mutation>,
) => fc.nat(values.length - 1).chain((index) => mutate(values[index]));

describe.each(RECORDED_VERSIONS)('frames recorded from %s', (version) => {
  test.each([
    ['media item', mediaItemSchema, /library_items$|_tracks$/],
    ['player', playerSchema, /^players\/all$/],
    ['queue', queueSchema, /^player_queues\/(all|get)/],
    ['queue item', queueItemSchema, /^player_queues\/items$/],
  ])('a mutated %s costs no other element', async (_name, schema, commandPattern) => {
    const elements = readResults(version, commandPattern).flat().filter(Boolean);
    const [expected] = decodeList(schema, [elements[0]]);
    expect(expected).toBeDefined();
    await fc.assert(
      fc.property(mutateOneOf(elements, mutateJson), (mutation) => {
        expect(decodeList(schema, [mutation, elements[0]]).at(-1)).toEqual(expected);
      }),
      OPTIONS,
    );
  });

  test('a mutated event changes at most one room, and every room can still be shown', async () => {
    const eventTexts = readEvents(version, /./).map((event) => JSON.stringify(event));
    const { client, sendText } = await openScriptedClient();
    let data = EMPTY_PLAYBACK_DATA;
    subscribeToPlaybackEvents(client, (event) => (data = applyPlaybackEvent(data, event)));
    subscribeToCatalogEvents(client, () => undefined);
    eventTexts.forEach(sendText);
    const initialData = data;
    const roomIds = Object.keys(initialData.players);
    expect(roomIds.length).toBeGreaterThan(1);

    await fc.assert(
      fc.property(mutateOneOf(eventTexts, mutateJsonText), (text) => {
        data = initialData;
        sendText(text);
        const changedIds = roomIds.filter(
          (id) =>
            data.players[id] !== initialData.players[id] ||
            data.queues[id] !== initialData.queues[id],
        );
        expect(changedIds.length).toBeLessThanOrEqual(1);
        for (const { id } of getVisiblePlayers(data)) {
          for (const select of [getNowPlaying, getRoomLabel, getGroupSpeakers, getGroupVolume]) {
            select(data, id);
          }
        }
      }),
      OPTIONS,
    );
  });
});

describe('artwork', () => {
  const endpoint = createMemoryEndpoint(undefined);

  test('a mutated image has a source or none', async () => {
    const image = {
      type: 'thumb',
      path: 'Marla Venn/cover.jpg',
      provider: 'filesystem',
      proxy_id: null,
    };
    await fc.assert(
      fc.property(mutateJson(image), (mutation) => {
        for (const { reference } of decodeList(imageSchema, [mutation])) {
          expect(() => getImageSource(endpoint, reference, 256)).not.toThrow();
        }
      }),
      OPTIONS,
    );
  });

  test('a mutated image URL has a source or none', async () => {
    const url = 'http://192.168.1.20:8095/imageproxy?path=Marla%2520Venn&provider=filesystem';
    await fc.assert(
      fc.property(mutateText(url), (mutation) => {
        const reference = parseImageUrl(mutation);
        expect(() => reference && getImageSource(endpoint, reference, 256)).not.toThrow();
      }),
      OPTIONS,
    );
  });
});

test('a mutated address gives only HTTP base URLs without credentials', async () => {
  const addresses = [
    '192.168.1.20',
    'music.example.test:8095',
    'https://music.example.test:8443/ma/#/home',
    'ws://[fd00::20]:8095/ws',
  ];
  await fc.assert(
    fc.property(mutateOneOf(addresses, mutateText), (address) => {
      for (const url of getCandidateUrls(address)) {
        expect(url).toMatch(/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/);
        expect(formatAddress(url)).not.toBe('');
      }
    }),
    OPTIONS,
  );
});

test('a mutated deep link names a room or is ignored', async () => {
  await fc.assert(
    fc.property(mutateText(createRoomLink('Küche 1/a')), (link) => {
      expect(parseRoomLink(link) ?? 'ignored').toMatch(/./s);
    }),
    OPTIONS,
  );
});

test('a mutated synchronized scene costs no other scene, on either side', async () => {
  const [local, remote, mutated] = ['local', 'remote', 'mutated'].map((id) => createRecord(id));
  await fc.assert(
    fc.property(mutateJsonText(JSON.stringify(mutated)), async (text) => {
      const cloudStore = createMemoryCloudStore();
      cloudStore.items.set('scene.mutated', text).set('scene.remote', JSON.stringify(remote));
      const storage = createMemoryStore();
      const repository = createSceneRepository(storage, 'test-server');
      repository.saveDownloads([local]);

      await exchangeScenes(repository, await readCloudSnapshot(cloudStore));

      const storedScenes = createSceneRepository(storage, 'test-server').store.getState();
      expect(storedScenes).toEqual(repository.store.getState());
      expect(storedScenes.get('local').record).toEqual(local);
      expect(storedScenes.get('remote').record).toEqual(remote);
      expect(JSON.parse(cloudStore.items.get('scene.local'))).toEqual(local);
      expect(cloudStore.items.get('scene.mutated')).toBe(text);
    }),
    OPTIONS,
  );
});
