import { getAlbumTracks } from '../../src/music-assistant/item-contents';
import { getLibraryPage } from '../../src/music-assistant/library';
import { subscribeToPlaybackEvents } from '../../src/music-assistant/playback-events';
import { sendTransportCommand } from '../../src/music-assistant/player-commands';
import { getQueues, playMedia } from '../../src/music-assistant/queue-commands';
import { describeWithPlayers, setUpContractTarget, waitUntil } from './contract-target';

const target = setUpContractTarget();

describeWithPlayers('playback', () => {
  let playerId, album, tracks;

  async function waitForQueue(predicate) {
    return waitUntil(async () =>
      (await getQueues(target.client)).find((queue) => queue.id === playerId && predicate(queue)),
    );
  }

  async function playAlbum(startUri?) {
    await playMedia(target.client, playerId, {
      uris: [album.uri],
      option: 'replace',
      isShuffled: false,
      startUri,
    });
    return waitForQueue((queue) => queue.playbackState === 'playing');
  }

  beforeEach(async () => {
    playerId = target.playerIds[0];
    const range = { offset: 0, limit: 20 };
    for (album of (await getLibraryPage(target.client, { mediaType: 'album' }, range)).items) {
      tracks = await getAlbumTracks(target.client, album);
      if (tracks.length >= 3) break;
    }
  });

  afterEach(() => sendTransportCommand(target.client, playerId, 'stop'));

  test('an album starts at its first track', async () => {
    expect((await playAlbum()).currentItem?.name).toBe(tracks[0].name);
  });

  test('start_item starts at that track', async () => {
    expect((await playAlbum(tracks[1].uri)).currentItem?.name).toBe(tracks[1].name);
  });

  test('a pause keeps the current item', async () => {
    await playAlbum();
    await sendTransportCommand(target.client, playerId, 'pause');
    const queue = await waitForQueue(({ playbackState }) => playbackState === 'paused');
    expect(queue.currentItem?.name).toBe(tracks[0].name);
  });

  test('next announces the following track in an event', async () => {
    await playAlbum();
    const names: unknown[] = [];
    subscribeToPlaybackEvents(target.client, (event) => {
      if (event.type === 'queueUpdated' && event.queue.id === playerId)
        names.push(event.queue.currentItem?.name);
    });
    await sendTransportCommand(target.client, playerId, 'next');
    await expect(waitUntil(() => names.includes(tracks[1].name))).resolves.toBe(true);
  });
});
