import { act, screen } from '@testing-library/react-native';
import { INGRESS_PATH } from '../../../dev/hub/supervisor';
import { HUB_HOST, launchHubApp } from '../../../tests/support/hub-driver';
import { nodeCryptography } from '../../../tests/support/node-cryptography';
import {
  launchAppWithPhone,
  launchAppWithSendspin,
  launchPlayingPhone,
  SENDSPIN_URL,
} from '../../../tests/support/phone-app';
import {
  advanceTime,
  launchApp,
  launchSignedInApp,
  press,
  typeText,
} from '../../../tests/support/render-app';
import { getRoomSelection } from '../../connection/selected-room';
import { startAlbum } from '../../simulated-server/demo/demo-server';
import { encodeAudioFrame, getServerTimeUs } from '../../simulated-server/sendspin/queue-streamer';
import { addSendspinHost } from '../../simulated-server/sendspin/sendspin-host';
import { getPhoneStatusStore } from './phone-status';

async function emitSessionEvent({ audio }, event) {
  await act(() => audio.emitSessionEvent(event));
  await advanceTime(600);
}

async function emitCommand({ audio }, command) {
  await act(() => audio.emitCommand(command));
  await advanceTime(600);
}

const beginCall = (app) => emitSessionEvent(app, { type: 'interruptionBegan' });
const endCall = (app, shouldResume = true) =>
  emitSessionEvent(app, { type: 'interruptionEnded', shouldResume });
const disconnectEarbuds = (app) => emitSessionEvent(app, { type: 'outputDisconnected' });

const getTransportCommands = ({ server }) =>
  server.receivedCommands.filter(({ command }) => command.startsWith('players/cmd/'));
function getOfferedCodecs(app) {
  const hello = app.getPeer().getHello();
  return hello['player@v1_support'].supported_formats.map(({ codec }) => codec);
}

async function launchGroupedPhone() {
  const app = await launchAppWithPhone();
  app.server.state.players.get('kitchen')!.group_members = ['kitchen', app.phone.player_id];
  app.phone.synced_to = 'kitchen';
  startAlbum(app.server, 'kitchen', 'library://album/1');
  await advanceTime(600);
  return app;
}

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

function setCoverage({ server, host, platform }, hasCoverage) {
  server.setReachable(hasCoverage);
  if (hasCoverage) platform.network.hosts.set(SENDSPIN_URL, host);
  else platform.network.hosts.delete(SENDSPIN_URL);
  platform.networkMonitor.changeNetwork(hasCoverage ? 'cellular' : 'none');
}

describe('listing', () => {
  test('the phone pairs by itself and appears in Rooms', async () => {
    await launchAppWithPhone();

    await press('Rooms', 'tab');

    expect(screen.getByText('This phone')).toBeOnTheScreen();
  });

  test('choosing the phone in the speaker picker plays the room’s music on it', async () => {
    const app = await launchAppWithPhone();
    startAlbum(app.server, 'kitchen', 'library://album/1');
    await act(() => getRoomSelection(app.session).selectRoom('kitchen'));
    await advanceTime();
    await press('Open player');
    await press('Speakers');

    await press(/^This phone/, 'checkbox');
    await press('Confirm');
    await advanceTime(600);

    expect(app.audio.isAudible()).toBe(true);
  });

  test.each(['2.7', '2.11'] as const)(
    'a %s server without Sendspin gets no player, and Settings says why',
    async (version) => {
      const { platform } = await launchSignedInApp({ version });
      await advanceTime(600);

      await press('Settings', 'tab');

      expect(screen.getByText(/This server can’t play on phones/)).toBeOnTheScreen();
      expect(platform.network.attempts.map(({ url }) => url)).not.toContain(SENDSPIN_URL);
    },
  );

  test('after a restart of the app the server still lists one phone', async () => {
    const app = await launchAppWithPhone();

    await launchApp(app.platform);
    await advanceTime(600);

    expect(app.getAppPlayers()).toEqual([expect.objectContaining({ available: true })]);
  });

  test('an unreadable secure store delays the player and creates no second identity', async () => {
    const app = await launchAppWithPhone();
    const { secureStore } = app.platform;
    const getSecret = jest.fn(secureStore.get);
    const platform = { ...app.platform, secureStore: { ...secureStore, get: getSecret } };
    await launchApp(platform);
    getSecret.mockRejectedValueOnce(new Error('The device is locked.'));

    await advanceTime(2000);

    expect(app.getAppPlayers()).toEqual([expect.objectContaining({ available: true })]);
  });

  test('the keys are only in the secure store', async () => {
    const { platform } = await launchAppWithPhone();

    const { privateKey } = JSON.parse(platform.secrets.get('sendspin.identity')!);

    const storedValues = platform.keyValueStore.getKeys().map(platform.keyValueStore.get);
    expect(storedValues.join()).not.toContain(privateKey);
  });

  test('repeated failures are shown in Settings', async () => {
    const { platform } = await launchAppWithSendspin();
    platform.network.hosts.delete(SENDSPIN_URL);

    await press('Settings', 'tab');
    await advanceTime(4000);

    expect(screen.getByText(/Couldn’t connect to the server’s player/)).toBeOnTheScreen();
  });
});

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

describe('calls and earbuds', () => {
  test('a call pauses the phone, and its end resumes it', async () => {
    const app = await launchPlayingPhone();

    await beginCall(app);
    expect(app.getPhoneQueue().playbackState).toBe('paused');
    expect(app.audio.isAudible()).toBe(false);

    await advanceTime(60_000);
    await endCall(app);
    expect(app.audio.isAudible()).toBe(true);
  });

  test('the end of a call does not resume a phone that was paused before it', async () => {
    const app = await launchPlayingPhone();
    await press('Pause');

    await beginCall(app);
    await endCall(app);

    expect(app.getPhoneQueue().playbackState).toBe('paused');
  });

  test('an interruption that the system does not let resume stays paused', async () => {
    const app = await launchPlayingPhone();

    await beginCall(app);
    await endCall(app, false);

    expect(app.getPhoneQueue().playbackState).toBe('paused');
    expect(app.audio.state.isSessionActive).toBe(false);
  });

  test('losing the earbuds silences the phone before the server has paused', async () => {
    const app = await launchPlayingPhone();
    const runSuspendedPause = app.server.suspendCommand('players/cmd/pause');

    await disconnectEarbuds(app);
    expect(app.audio.isAudible()).toBe(false);

    runSuspendedPause();
    await advanceTime();
    expect(app.getPhoneQueue().playbackState).toBe('paused');
  });

  test('earbuds that are lost during a call cancel the resume', async () => {
    const app = await launchPlayingPhone();

    await beginCall(app);
    await disconnectEarbuds(app);
    await endCall(app);

    expect(app.getPhoneQueue().playbackState).toBe('paused');
  });

  test('while a room plays, a call or lost earbuds send no command and take no audio', async () => {
    const app = await launchAppWithPhone();
    startAlbum(app.server, 'kitchen', 'library://album/1');

    await beginCall(app);
    await endCall(app);
    await disconnectEarbuds(app);

    expect(getTransportCommands(app)).toEqual([]);
    expect(app.audio.state).toMatchObject({ isSessionActive: false, output: null, controls: null });
  });

  test('in a group, a call mutes only the phone, which then rejoins', async () => {
    const app = await launchGroupedPhone();

    await beginCall(app);
    expect(app.phone.volume_muted).toBe(true);
    await advanceTime(2000);
    await endCall(app);

    expect(app.audio.isAudible()).toBe(true);
    expect(app.phone.volume_muted).toBe(false);
    expect(getTransportCommands(app)).toEqual([]);
  });

  test('in a group, lost earbuds mute the phone until it is unmuted', async () => {
    const app = await launchGroupedPhone();

    await disconnectEarbuds(app);
    await advanceTime(2000);
    expect(app.audio.isAudible()).toBe(false);

    app.getPeer().channel.sendMessage('server/command', { player: { mute: false } });
    await advanceTime(600);
    expect(app.audio.isAudible()).toBe(true);
  });
});

describe('losing the connection', () => {
  test('a change of network is not heard', async () => {
    const app = await launchPlayingPhone();
    await advanceTime(2000);
    const samples: boolean[] = [];

    await act(() => setCoverage(app, false));
    for (let step = 0; step < 20; step += 1) {
      if (step === 5) await act(() => setCoverage(app, true));
      await advanceTime(250);
      samples.push(app.audio.isAudible());
    }

    expect(samples).not.toContain(false);
  });

  test('after a minute without coverage, playback resumes by itself', async () => {
    const app = await launchPlayingPhone();

    await act(() => setCoverage(app, false));
    await advanceTime(60_000);
    await act(() => setCoverage(app, true));
    await advanceTime(1000);

    expect(app.audio.isAudible()).toBe(true);
  });

  test('earbuds that are lost without coverage pause the stream when it returns', async () => {
    const app = await launchPlayingPhone();
    await act(() => setCoverage(app, false));

    await disconnectEarbuds(app);
    await act(() => setCoverage(app, true));
    await advanceTime(1000);

    expect(app.getPhoneQueue().playbackState).toBe('paused');
    expect(app.audio.state.output!.state.isClosed).toBe(true);
  });

  test('after 3 minutes without coverage, the one phone is silent until Play', async () => {
    const app = await launchPlayingPhone();

    await act(() => setCoverage(app, false));
    await advanceTime(181_000);
    await act(() => setCoverage(app, true));
    await advanceTime(1000);
    expect(app.audio.isAudible()).toBe(false);

    await press('Play');
    await advanceTime(600);
    expect(app.audio.isAudible()).toBe(true);
    expect(app.getAppPlayers()).toHaveLength(1);
  });

  test('Play on the lock screen waits for the connection', async () => {
    const app = await launchPlayingPhone();
    await press('Pause');
    await act(() => setCoverage(app, false));

    await emitCommand(app, { type: 'play' });
    await act(() => setCoverage(app, true));
    await advanceTime(1000);

    expect(app.audio.isAudible()).toBe(true);
  });
});

test('Play on the lock screen is repeated when its socket turns out to be dead', async () => {
  const app = await launchPlayingPhone();
  await press('Pause');
  const playCommand = app.server.commands['players/cmd/play']!;
  app.server.suspendCommand('players/cmd/play');
  await emitCommand(app, { type: 'play' });

  app.server.commands['players/cmd/play'] = playCommand;
  await act(() => app.server.closeConnections());
  await advanceTime(2000);

  expect(app.audio.isAudible()).toBe(true);
});

describe('the Output button', () => {
  test('opens the system’s picker while the phone plays', async () => {
    const { platform } = await launchPlayingPhone();
    const openDialog = jest.spyOn(platform.routePicker, 'openDialog');
    await press('Open player');

    await press('Output');

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('offers to move a room’s music to the phone', async () => {
    const app = await launchAppWithPhone();
    startAlbum(app.server, 'kitchen', 'library://album/1');
    await act(() => getRoomSelection(app.session).selectRoom('kitchen'));
    await advanceTime();
    await press('Open player');

    await press('Output');
    await press('Move to this phone');
    await advanceTime(600);

    expect(app.audio.isAudible()).toBe(true);
  });
});

describe('Settings', () => {
  test('turning the player off stops it, and selects a room in its place', async () => {
    const app = await launchPlayingPhone();
    await press('Settings', 'tab');

    await press('Use as a player', 'switch');

    expect(app.audio.state).toMatchObject({ isSessionActive: false, controls: null });
    expect(app.phone.available).toBe(false);
    expect(getRoomSelection(app.session).store.getState().roomId).not.toBe(app.phone.player_id);
  });

  test('a new name reaches the server without surplus spaces', async () => {
    const { phone } = await launchAppWithPhone();
    await press('Settings', 'tab');
    await press(/^Name/);

    await typeText('Name', '  Robin’s \n phone ');
    await press('Save');

    expect(phone.name).toBe('Robin’s phone');
  });

  test.each([
    ['   ', 'Enter a name.'],
    ['🎧'.repeat(17), /This name is too long/],
  ])('the name "%s" is refused', async (name, expectedMessage) => {
    await launchAppWithPhone();
    await press('Settings', 'tab');
    await press(/^Name/);

    await typeText('Name', name);
    await press('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('the sync delay is reported to the server', async () => {
    const app = await launchAppWithPhone();
    await press('Settings', 'tab');

    await press('Increase sync delay');

    expect(app.getPeer().getReportedState()).toMatchObject({ output_delay_ms: 5 });
  });
});
