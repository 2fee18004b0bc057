import { getNowPlaying, getPositionSeconds } from '../../src/connection/now-playing';
import { playInRoom } from '../../src/connection/play-in-room';
import { cycleRepeatMode, toggleAutoplay } from '../../src/connection/queue-settings';
import { createSession } from '../../src/connection/session';
import { seekTo, setPlaying, skipToPrevious } from '../../src/connection/transport';
import {
  clearItems,
  moveItem,
  playItem,
  removeItem,
  transferPlayback,
} from '../../src/features/queue/queue-actions';
import { authenticate } from '../../src/music-assistant/authentication';
import { getLibraryPage } from '../../src/music-assistant/library';
import { subscribeToPlaybackEvents } from '../../src/music-assistant/playback-events';
import { clearQueue, setAutoplay, setRepeatMode } from '../../src/music-assistant/queue-commands';
import { getQueueItems } from '../../src/music-assistant/queue-item-commands';
import { sendSleepTimer } from '../../src/music-assistant/sleep-timer';
import { createMemoryStore } from '../../src/storage/memory-store';
import { createToastStore } from '../../src/ui/toast-store';
import { describeWithPlayers, setUpContractTarget, waitUntil } from './contract-target';

const target = setUpContractTarget();

describeWithPlayers('the queue', () => {
  let session, roomId, otherRoomId, tracks, wasAutoplayEnabled;

  const getQueue = (queueId = roomId) => session.playback.getState().queues[queueId];
  const getToast = () => session.toasts.store.getState().toast;
  const getItems = (queueId = roomId) =>
    getQueueItems(target.client, queueId, { offset: 0, limit: 50 });
  const getNames = async (queueId = roomId) => (await getItems(queueId)).map(({ name }) => name);
  const getTrackNames = (...indexes) => indexes.map((index) => tracks[index].name);
  const getPosition = (playerId = roomId) =>
    getPositionSeconds(getNowPlaying(session.playback.getState(), playerId)!, Date.now());

  function waitForTrack(index, queueId = roomId, playbackState = 'playing') {
    return waitUntil(
      () =>
        getQueue(queueId).currentItem?.name === tracks[index].name &&
        getQueue(queueId).playbackState === playbackState,
    );
  }

  function playTracks(indexes, playerId = roomId) {
    const uris = indexes.map((index) => tracks[index].uri);
    return playInRoom(session, playerId, { uris, option: 'replace', isShuffled: false });
  }

  async function playSecondTrackAt(positionSeconds) {
    await playItem(session, roomId, (await getItems())[1]);
    await waitForTrack(1);
    await seekTo(session, roomId, positionSeconds);
  }

  beforeEach(async () => {
    [roomId, otherRoomId] = target.playerIds;
    const range = { offset: 0, limit: 6 };
    tracks = (await getLibraryPage(target.client, { mediaType: 'track' }, range)).items;
    session = createSession({
      id: 'contract',
      isDemo: false,
      serverId: target.client.serverInfo.serverId,
      initialEndpoint: target.client.endpoint,
      storage: createMemoryStore(),
      toasts: createToastStore(),
      async connect() {
        const client = await target.openClient();
        return { client, user: await authenticate(client, target.token) };
      },
    });
    await waitUntil(() => session.playback.getState().isLive);
    wasAutoplayEnabled = getQueue().isAutoplayEnabled;
    await setAutoplay(target.client, roomId, false);
    await playTracks([0, 1, 2, 3, 4]);
    await waitForTrack(0);
  });

  afterEach(async () => {
    session.dispose();
    session.toasts.hideToast();
    await clearQueue(target.client, otherRoomId);
    await clearQueue(target.client, roomId);
    await setRepeatMode(target.client, roomId, 'off');
    await setAutoplay(target.client, roomId, wasAutoplayEnabled);
  });

  test('Play next inserts after the current item', async () => {
    await playInRoom(session, roomId, { uris: [tracks[5].uri], option: 'next' });
    expect(await getNames()).toEqual(getTrackNames(0, 5, 1, 2, 3, 4));
  });

  test('a move is relative', async () => {
    await moveItem(session, roomId, (await getItems())[4], -2);
    expect(await getNames()).toEqual(getTrackNames(0, 1, 4, 2, 3));
  });

  test('removing the current item is refused', async () => {
    expect(await removeItem(session, roomId, (await getItems())[0], 0)).toBe(false);
  });

  test('repeat suspends autoplay', async () => {
    await toggleAutoplay(session, getQueue());
    await cycleRepeatMode(session, getQueue());
    await expect(waitUntil(() => !getQueue().isAutoplayEnabled)).resolves.toBe(true);
  });

  test('autoplay appends tracks, which additions precede and turning it off removes', async () => {
    await playTracks([0, 1]);
    await setAutoplay(target.client, roomId, true);
    await waitUntil(() => getQueue().itemCount > 5);
    await playInRoom(session, roomId, { uris: [tracks[5].uri], option: 'add' });
    expect((await getNames()).slice(0, 3)).toEqual(getTrackNames(0, 1, 5));
    await setAutoplay(target.client, roomId, false);
    expect(await getNames()).toEqual(getTrackNames(0, 1, 5));
  });

  test('Previous restarts the track after 3 s', async () => {
    await playSecondTrackAt(4);
    await skipToPrevious(session, roomId);
    expect([getQueue().currentIndex, getPosition() < 3]).toEqual([1, true]);
  });

  test('a seek resumes a paused queue', async () => {
    await setPlaying(session, roomId, false);
    await seekTo(session, roomId, 30);
    await expect(waitForTrack(0)).resolves.toBe(true);
  });

  test('the sleep timer is announced on the player', async () => {
    await sendSleepTimer(target.client, roomId, 900);
    const expiresAt = await waitUntil(
      () => session.playback.getState().players[roomId].sleepTimerExpiresAt,
    );
    await sendSleepTimer(target.client, roomId, null);
    expect((expiresAt - Date.now()) / 1000).toBeCloseTo(900, -2);
  });

  test('Undo puts a removed item back at its index', async () => {
    await removeItem(session, roomId, (await getItems())[3], 3);
    getToast().action.onPress();
    await waitUntil(async () => (await getNames())[3] === tracks[3].name);
    expect(await getNames()).toEqual(getTrackNames(0, 1, 2, 3, 4));
  });

  test.each([
    ['replacing', () => playTracks([5])],
    ['clearing', () => clearItems(session, roomId)],
    ['transferring', () => transferPlayback(session, roomId, otherRoomId)],
  ])('Undo after %s restores the items, the index and the position', async (_name, changeQueue) => {
    await playSecondTrackAt(40);
    await changeQueue();
    // A real server can announce the new item count before the new current item.
    await waitUntil(
      () => getQueue().itemCount < 5 && getQueue().currentItem?.name !== tracks[1].name,
    );
    getToast().action.onPress();
    await waitForTrack(1);
    await waitUntil(() => getPosition() >= 39, 5000);
    expect(await getNames()).toEqual(getTrackNames(0, 1, 2, 3, 4));
  });

  test('Undo leaves a queue paused that was paused', async () => {
    await playSecondTrackAt(40);
    await setPlaying(session, roomId, false);
    await playTracks([5]);
    await waitForTrack(5);
    getToast().action.onPress();
    await waitForTrack(1, roomId, 'paused');
    expect(getPosition()).toBeCloseTo(41, -1);
  });

  test('Undo of a paused queue mutes the room only while it plays', async () => {
    await playSecondTrackAt(40);
    await setPlaying(session, roomId, false);
    await clearItems(session, roomId);
    await waitUntil(() => getQueue().itemCount === 0);
    const isMuted = () => session.playback.getState().players[roomId].isMuted;
    const mutedStates: boolean[] = [];
    subscribeToPlaybackEvents(target.client, (event) => {
      if (event.type !== 'playerUpdated' || event.player.id !== roomId) return;
      if (event.player.playbackState === 'playing') mutedStates.push(event.player.isMuted);
    });
    getToast().action.onPress();
    await waitForTrack(1, roomId, 'paused');
    await waitUntil(() => !isMuted());
    expect(new Set(mutedStates)).toEqual(new Set([true]));
  });

  test('a transfer continues at the same position in the other room', async () => {
    await playSecondTrackAt(40);
    await transferPlayback(session, roomId, otherRoomId);
    await waitForTrack(1, otherRoomId);
    await expect(waitUntil(() => getPosition(otherRoomId) >= 39, 5000)).resolves.toBe(true);
  });

  test("Undo after a transfer restores the other room's queue", async () => {
    await playTracks([5], otherRoomId);
    await waitForTrack(5, otherRoomId);
    await transferPlayback(session, roomId, otherRoomId);
    await waitForTrack(0, otherRoomId);
    getToast().action.onPress();
    await expect(waitForTrack(5, otherRoomId)).resolves.toBe(true);
  });

  test("Undo is withdrawn by another client's edit", async () => {
    await removeItem(session, roomId, (await getItems())[3], 3);
    await getItems();
    await clearQueue(target.client, roomId);
    await expect(waitUntil(() => getToast() === null, 3000)).resolves.toBe(true);
  });
});
