import { applyScene } from '../../src/features/scenes/apply-scene';
import { exchangeScenes, readServerSnapshot } from '../../src/features/scenes/remote-stores';
import { getPlayingMedia } from '../../src/features/scenes/scene-form';
import { createSceneRepository } from '../../src/features/scenes/scene-repository';
import { authenticate } from '../../src/music-assistant/authentication';
import { getLibraryPage } from '../../src/music-assistant/library';
import { subscribeToPlaybackEvents } from '../../src/music-assistant/playback-events';
import { readPreferences, writePreferences } from '../../src/music-assistant/preferences';
import { createMemoryStore } from '../../src/storage/memory-store';
import { createScene, SCENE_PREFERENCE_KEY } from '../support/scenes';
import { setUpContractSession } from './contract-session';
import { describeWithPlayers, setUpContractTarget, waitUntil } from './contract-target';

const target = setUpContractTarget();

describeWithPlayers('applying a scene', () => {
  const fixture = setUpContractSession(target);
  let albums;

  beforeEach(async () => {
    albums = (await getLibraryPage(target.client, { mediaType: 'album' }, { offset: 0, limit: 2 }))
      .items;
  });

  /** Resolves, once the scene's rooms play, to each room's volume when it started `album`. */
  async function applyAlbum(album, volumesById) {
    const firstVolumes = {};
    subscribeToPlaybackEvents(target.client, (event) => {
      if (event.type !== 'playerUpdated') return;
      const { id, playbackState, currentMedia, volume } = event.player;
      if (playbackState === 'playing' && currentMedia?.album === album.name)
        firstVolumes[id] ??= volume;
    });
    await applyScene(fixture.session, { ...createScene('Contract', volumesById), media: album });
    await waitUntil(() => Object.keys(volumesById).every((id) => id in firstVolumes));
    return firstVolumes;
  }

  test('acceptance 9: two rooms start the media at volumes 30 and 50', async () => {
    const [first, second] = target.playerIds;
    const volumesById = { [first]: 30, [second]: 50 };
    expect(await applyAlbum(albums[0], volumesById)).toEqual(volumesById);
  });

  test.each([
    ['leader', 0],
    ['follower', 1],
  ])(
    "a scene that takes a playing group's %s plays only in its own rooms",
    async (_role, index) => {
      const [first, second, third] = target.playerIds;
      await applyAlbum(albums[0], { [first]: 11, [second]: 12 });
      const volumesById = { [third]: 13, [target.playerIds[index]]: 14 };
      expect(await applyAlbum(albums[1], volumesById)).toEqual(volumesById);
    },
  );

  test('the queue names the album that it plays from', async () => {
    const [first] = target.playerIds;
    await applyAlbum(albums[0], { [first]: 10 });
    const data = await waitUntil(() => {
      const state = fixture.session.playback.getState();
      return state.queues[first].playbackState === 'playing' && state;
    });
    expect(getPlayingMedia(data, first)?.uri).toBe(albums[0].uri);
  });
});

describe('synchronizing scenes through the preferences', () => {
  let initialPreferences;

  const readCurrentPreferences = () => readPreferences(target.client, target.token);

  beforeEach(async () => {
    initialPreferences = await readCurrentPreferences();
  });
  afterEach(() => writePreferences(target.client, initialPreferences));

  /** A device with its own socket and storage. */
  async function openDevice() {
    const client = await target.openClient();
    await authenticate(client, target.token);
    const repository = createSceneRepository(createMemoryStore(), 'contract-test');
    const synchronize = async () =>
      exchangeScenes(repository, await readServerSnapshot({ client, token: target.token }));
    return { repository, synchronize };
  }

  test('the other preferences are identical before and after', async () => {
    const device = await openDevice();
    const added = { 'contract.test': { text: 'Ünal 🎷', list: [1, 2.5, null, false], empty: {} } };
    await writePreferences(target.client, { ...initialPreferences, ...added });
    const { [SCENE_PREFERENCE_KEY]: scenesBefore, ...before } = await readCurrentPreferences();

    device.repository.saveScene('contract', createScene('Contract'), true);
    await device.synchronize();
    const { [SCENE_PREFERENCE_KEY]: scenesAfter, ...after } = await readCurrentPreferences();
    expect(scenesAfter).toHaveProperty('contract');
    expect(after).toEqual(before);
    expect(after).toMatchObject(added);
  });

  test('a scene and its deletion reach a second device', async () => {
    const [first, second] = [await openDevice(), await openDevice()];
    first.repository.saveScene('contract', createScene('Contract'), true);
    await first.synchronize();
    await second.synchronize();
    expect(second.repository.store.getState()).toEqual(first.repository.store.getState());

    second.repository.deleteScene('contract');
    await second.synchronize();
    await first.synchronize();
    expect(first.repository.store.getState().get('contract')!.record.scene).toBeNull();
  });
});
