import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { adaptPlaybackNotification } from './adapt-playback-notification';

const TRACK = {
  title: 'Blue Hour',
  artist: 'Marlow Vane',
  artwork: null,
  isPlaying: true,
  elapsedSeconds: 12,
  durationSeconds: 180,
};

const createIngressArtwork = (name) => ({
  uri: `http://hub.test/${name}`,
  headers: { Cookie: 'ingress_session=1' },
  cacheKey: name,
});

function createControls() {
  const events = new EventEmitter();
  const shownFields: { artwork?: { uri: string }; duration?: number } = {};
  const enabledControls = new Set(['skipForward', 'skipBackward']);
  const savedFiles = new Map();

  function addEventListener(event, listener) {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  }
  const saveArtwork = jest.fn((source, fileName, pixelSize) => {
    savedFiles.set(fileName, { cacheKey: source.cacheKey, pixelSize });
    return Promise.resolve(fileName);
  });
  const setPlaybackActive = jest.fn();
  const controls = adaptPlaybackNotification({
    notification: {
      show: (fields) => Promise.resolve(void Object.assign(shownFields, fields)),
      hide: () => Promise.resolve(),
      enableControl(name, isEnabled) {
        if (isEnabled) enabledControls.add(name);
        else enabledControls.delete(name);
        return Promise.resolve();
      },
      addEventListener,
    },
    audioRoute: {
      setPlaybackActive,
      onTogglePlayPause: (listener) => addEventListener('togglePlayPause', listener),
    },
    saveArtwork,
    placeholderArtwork: { asset: 1, cacheKey: 'placeholder' },
  });

  return {
    controls,
    events,
    shownFields,
    enabledControls,
    saveArtwork,
    setPlaybackActive,
    getShownFile: () => savedFiles.get(shownFields.artwork?.uri),
    async showTrack(changes = {}) {
      await controls.show({ ...TRACK, ...changes });
      await flushPromises();
    },
  };
}

describe('state', () => {
  test('a pause stops the system’s progress clock', async () => {
    const { showTrack, shownFields } = createControls();
    await showTrack({ isPlaying: false });
    expect(shownFields).toMatchObject({ state: 'paused', speed: 0, elapsedTime: 12 });
  });

  test('a live stream clears the previous track’s duration', async () => {
    const { showTrack, shownFields } = createControls();
    await showTrack();
    await showTrack({ durationSeconds: null });
    expect(shownFields.duration).toBe(0);
  });

  test('Previous and Next replace the library’s skip buttons', async () => {
    const { showTrack, enabledControls } = createControls();
    await showTrack();
    expect([...enabledControls]).toEqual(['play', 'pause', 'nextTrack', 'previousTrack', 'seekTo']);
  });

  test('hiding the controls ends the background task', async () => {
    const { controls, showTrack, setPlaybackActive } = createControls();
    await showTrack();
    await controls.hide();
    expect(setPlaybackActive.mock.calls).toEqual([[true], [false]]);
  });
});

describe('artwork', () => {
  test('a URL without headers is passed to the library', async () => {
    const { showTrack, shownFields } = createControls();
    await showTrack({ artwork: { uri: 'https://images.test/a', cacheKey: 'a' } });
    expect(shownFields.artwork).toEqual({ uri: 'https://images.test/a' });
  });

  test.each([
    ['ingress', createIngressArtwork('a')],
    ['a data channel', { loadDataUri: () => Promise.resolve('data:,'), cacheKey: 'a' }],
  ])('an image through %s is saved at 1,024 pixels', async (_route, artwork) => {
    const { showTrack, getShownFile } = createControls();
    await showTrack({ artwork });
    expect(getShownFile()).toEqual({ cacheKey: 'a', pixelSize: 1024 });
  });

  test('a track without artwork replaces the previous one’s with the placeholder', async () => {
    const { showTrack, getShownFile } = createControls();
    await showTrack({ artwork: createIngressArtwork('a') });
    await showTrack({ artwork: null });
    expect(getShownFile().cacheKey).toBe('placeholder');
  });

  test('a failed download shows the placeholder', async () => {
    const { showTrack, saveArtwork, getShownFile } = createControls();
    saveArtwork.mockRejectedValueOnce(new Error('The download failed.'));
    await showTrack({ artwork: createIngressArtwork('a') });
    expect(getShownFile().cacheKey).toBe('placeholder');
  });

  test('a failed download is repeated with the next update', async () => {
    const { showTrack, saveArtwork, getShownFile } = createControls();
    saveArtwork.mockRejectedValueOnce(new Error('The download failed.'));
    await showTrack({ artwork: createIngressArtwork('a') });
    await showTrack({ artwork: createIngressArtwork('a'), isPlaying: false });
    expect(getShownFile().cacheKey).toBe('a');
  });

  test('an unchanged image is downloaded once', async () => {
    const { showTrack, saveArtwork } = createControls();
    await showTrack({ artwork: createIngressArtwork('a') });
    await showTrack({ artwork: createIngressArtwork('a'), isPlaying: false });
    expect(saveArtwork).toHaveBeenCalledTimes(1);
  });

  test('consecutive images have different paths', async () => {
    const { showTrack, shownFields } = createControls();
    await showTrack({ artwork: createIngressArtwork('a') });
    const firstUri = shownFields.artwork.uri;
    await showTrack({ artwork: createIngressArtwork('b') });
    expect(shownFields.artwork.uri).not.toBe(firstUri);
  });

  test('a slow download does not replace the next track’s image', async () => {
    const { showTrack, saveArtwork, getShownFile } = createControls();
    const download = Promise.withResolvers<string>();
    saveArtwork.mockReturnValueOnce(download.promise);
    await showTrack({ artwork: createIngressArtwork('a') });
    await showTrack({ artwork: createIngressArtwork('b') });

    download.resolve('late.jpg');
    await flushPromises();

    expect(getShownFile().cacheKey).toBe('b');
  });

  test('a download that ends after the controls were hidden does not show them', async () => {
    const { controls, showTrack, saveArtwork, shownFields } = createControls();
    const download = Promise.withResolvers<string>();
    saveArtwork.mockReturnValueOnce(download.promise);
    await showTrack({ artwork: createIngressArtwork('a') });
    await controls.hide();

    download.resolve('late.jpg');
    await flushPromises();

    expect(shownFields.artwork).toBeUndefined();
  });
});

describe('commands', () => {
  test.each([
    ['playbackNotificationPlay', { type: 'play' }],
    ['playbackNotificationPause', { type: 'pause' }],
    ['playbackNotificationStop', { type: 'pause' }],
    ['playbackNotificationNextTrack', { type: 'next' }],
    ['playbackNotificationPreviousTrack', { type: 'previous' }],
    ['playbackNotificationSeekTo', { type: 'seek', positionSeconds: 60 }],
  ])('%s is %j', (event, expectedCommand) => {
    const { controls, events } = createControls();
    const listener = jest.fn();
    controls.subscribe(listener);

    events.emit(event, { value: 60 });

    expect(listener.mock.calls).toEqual([[expectedCommand]]);
  });

  test.each([
    [true, 'pause'],
    [false, 'play'],
  ])('with isPlaying %s, the headset’s toggle is %s', async (isPlaying, expectedType) => {
    const { controls, events, showTrack } = createControls();
    const listener = jest.fn();
    controls.subscribe(listener);
    await showTrack({ isPlaying });

    events.emit('togglePlayPause');

    expect(listener).toHaveBeenCalledWith({ type: expectedType });
  });

  test('unsubscribing removes every listener', () => {
    const { controls, events } = createControls();
    controls.subscribe(jest.fn())();
    expect(events.eventNames()).toEqual([]);
  });
});
