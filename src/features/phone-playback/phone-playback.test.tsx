import { act, screen } from '@testing-library/react-native';
import { INGRESS_PATH } from '../../../dev/hub/supervisor';
import { HUB_HOST, launchHubApp } from '../../../tests/support/hub-driver';
import { nodeCryptography } from '../../../tests/support/node-cryptography';
import {
  emitCommand,
  launchAppWithPhone,
  launchAppWithSendspin,
  launchPlayingPhone,
} from '../../../tests/support/phone-app';
import { advanceTime, launchApp, press } from '../../../tests/support/render-app';
import { getRoomSelection } from '../../connection/selected-room';
import { startAlbum } from '../../simulated-server/demo/demo-server';
import { encodeAudioFrame, getServerTimeUs } from '../../simulated-server/sendspin/queue-streamer';
import { addSendspinHost } from '../../simulated-server/sendspin/sendspin-host';
import { getPhoneStatusStore } from './phone-status';

async function launchPlayingPhoneThroughIngress() {
  const app = await launchHubApp();
  const { platform, server, hub } = app;
  platform.loadCryptography = () => Promise.resolve(nodeCryptography);
  platform.network.hosts.set(
    `ws://${HUB_HOST}:8123${INGRESS_PATH}/sendspin`,
    hub.supervisor.createSendspinProxy(addSendspinHost(server, platform.loadCryptography)),
  );
  await advanceTime(600);
  startAlbum(server, getPhoneStatusStore(app.session).getState().playerId!, 'library://album/1');
  await advanceTime(600);
  return app;
}

function getOfferedCodecs(app) {
  const hello = app.getPeer().getHello();
  return hello['player@v1_support'].supported_formats.map(({ codec }) => codec);
}

describe('playing', () => {
  test('music for the phone is audible and on the lock screen', async () => {
    const { audio, session } = await launchPlayingPhone();

    expect(audio.isAudible()).toBe(true);
    expect(audio.state.controls).toMatchObject({
      artist: 'Marlow Vane',
      isPlaying: true,
      artwork: { uri: expect.stringContaining('/imageproxy/') },
    });
    expect(getPhoneStatusStore(session).getState().ownsMediaControls).toBe(true);
  });

  test('the demo plays on the phone and stores no key', async () => {
    const { platform } = await launchApp();
    await press('Try demo');
    await advanceTime(600);
    await press('Rooms', 'tab');
    await press(/^This phone/, 'radio');
    await press('Library', 'tab');

    await press(/^Blue Hour/);
    await press('Play in This phone');
    await advanceTime(600);

    expect(platform.audio.isAudible()).toBe(true);
    expect(platform.secrets.getKeys()).toEqual([]);
  });

  test('a pause silences the phone at once and releases the audio session 5 s later', async () => {
    const { audio } = await launchPlayingPhone();

    await press('Pause');
    expect(audio.isAudible()).toBe(false);

    await advanceTime(5000);
    expect(audio.state.isSessionActive).toBe(false);
    expect(audio.state.controls).toMatchObject({ isPlaying: false });
  });

  test('a volume from the server sets the gain and outlives a restart', async () => {
    const app = await launchPlayingPhone();

    app.getPeer().channel.sendMessage('server/command', { player: { volume: 25 } });
    await advanceTime();
    expect(app.audio.state.output!.state.gain).toBe(0.125);

    await launchApp(app.platform);
    await advanceTime(600);
    expect(app.getPeer().getReportedState()).toMatchObject({ volume: 25 });
  });

  test.each([
    ['wifi', ['flac', 'opus', 'pcm']],
    ['cellular', ['opus', 'flac', 'pcm']],
  ] as const)('on %s the phone offers %j', async (connectionType, expectedCodecs) => {
    const app = await launchAppWithSendspin();

    await act(() => app.platform.networkMonitor.changeNetwork(connectionType));
    await advanceTime(1000);

    expect(getOfferedCodecs(app)).toEqual(expectedCodecs);
  });

  test('a codec that twice fails to decode is no longer offered', async () => {
    const app = await launchAppWithPhone();
    const player = { codec: 'opus', sample_rate: 48_000, channels: 2 };

    for (let count = 0; count < 2; count += 1) {
      const { channel } = app.getPeer();
      channel.sendMessage('stream/start', { player });
      channel.sendFrame(encodeAudioFrame(getServerTimeUs() + 400_000, Uint8Array.of(0xfc, 0)));
      await advanceTime(1500);
    }

    expect(getOfferedCodecs(app)).toEqual(['flac', 'pcm']);
  });

  test('a refused audio session pauses and says why', async () => {
    const app = await launchAppWithPhone();
    app.audio.state.refusesOutput = true;

    startAlbum(app.server, app.phone.player_id, 'library://album/1');
    await advanceTime();

    expect(app.getPhoneQueue().playbackState).toBe('paused');
    expect(screen.getByText('Couldn’t play on this phone')).toBeOnTheScreen();
  });
});

describe('the lock screen', () => {
  test('selecting a room after a pause removes the lock-screen controls', async () => {
    const { audio, session } = await launchPlayingPhone();
    await press('Pause');

    await act(() => getRoomSelection(session).selectRoom('kitchen'));

    expect(audio.state.controls).toBeNull();
  });

  test('the headset pauses and resumes', async () => {
    const app = await launchPlayingPhone();

    await emitCommand(app, { type: 'pause' });
    expect(app.getPhoneQueue().playbackState).toBe('paused');

    await emitCommand(app, { type: 'play' });
    expect(app.audio.isAudible()).toBe(true);
  });

  test('the lock screen skips and seeks', async () => {
    const app = await launchPlayingPhone();

    await emitCommand(app, { type: 'next' });
    await emitCommand(app, { type: 'seek', positionSeconds: 60 });

    expect(app.getPhoneQueue()).toMatchObject({ currentIndex: 1, elapsedSeconds: 60 });
    expect(app.audio.isAudible()).toBe(true);
  });

  test('Previous returns to the earlier track', async () => {
    const app = await launchPlayingPhone();
    await emitCommand(app, { type: 'next' });

    await emitCommand(app, { type: 'previous' });

    expect(app.getPhoneQueue().currentIndex).toBe(0);
  });

  test('the title follows the queue', async () => {
    const app = await launchPlayingPhone();

    await emitCommand(app, { type: 'next' });

    expect(app.audio.state.controls!.title).toBe(app.getPhoneQueue().items[1].media_item.name);
  });

  test('the position follows a seek', async () => {
    const app = await launchPlayingPhone();

    await emitCommand(app, { type: 'seek', positionSeconds: 60 });

    expect(Math.floor(app.audio.state.controls!.elapsedSeconds)).toBe(60);
  });

  test('paused playback leaves after 10 minutes', async () => {
    const { audio } = await launchPlayingPhone();
    await press('Pause');

    await advanceTime(9 * 60_000);
    expect(audio.state.controls).not.toBeNull();

    await advanceTime(61_000);
    expect(audio.state.controls).toBeNull();
  });

  test('selecting a room keeps the controls of a phone that plays', async () => {
    const { audio, session } = await launchPlayingPhone();

    await act(() => getRoomSelection(session).selectRoom('kitchen'));

    expect(audio.state.controls).toMatchObject({ isPlaying: true });
  });

  test('the track stays when the server drops the phone from its list', async () => {
    const { audio, server, phone } = await launchPlayingPhone();
    const { title } = audio.state.controls!;

    await act(() => server.emitEvent('player_removed', phone.player_id, null));
    await advanceTime();

    expect(audio.state.controls).toMatchObject({ title });
  });

  test('a command after the controls have left is ignored', async () => {
    const app = await launchPlayingPhone();
    await press('Pause');
    await act(() => getRoomSelection(app.session).selectRoom('kitchen'));

    await emitCommand(app, { type: 'play' });

    expect(app.getPhoneQueue().playbackState).toBe('paused');
  });

  test('a refused notification does not block later updates', async () => {
    const app = await launchPlayingPhone();
    jest
      .spyOn(app.audio.services.mediaControls, 'show')
      .mockRejectedValueOnce(new Error('Refused.'));
    await emitCommand(app, { type: 'next' });

    await emitCommand(app, { type: 'pause' });

    expect(app.audio.state.controls).toMatchObject({ isPlaying: false });
  });
});

describe('through ingress', () => {
  test('music for the phone is audible', async () => {
    const { platform } = await launchPlayingPhoneThroughIngress();

    expect(platform.audio.isAudible()).toBe(true);
  });

  test('the lock screen’s artwork carries the ingress cookie', async () => {
    const { platform } = await launchPlayingPhoneThroughIngress();

    expect(platform.audio.state.controls!.artwork).toMatchObject({
      headers: { Cookie: expect.stringContaining('ingress_session=') },
    });
  });

  test('playback continues after the hub drops its connections and sessions', async () => {
    const { platform, hub } = await launchPlayingPhoneThroughIngress();

    hub.supervisor.expireSessions();
    await act(hub.closeConnections);
    await advanceTime(20_000);

    expect(platform.audio.isAudible()).toBe(true);
  });
});
