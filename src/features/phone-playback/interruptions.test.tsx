import { act } from '@testing-library/react-native';
import {
  emitCommand,
  launchAppWithPhone,
  launchPlayingPhone,
  SENDSPIN_URL,
} from '../../../tests/support/phone-app';
import { advanceTime, press } from '../../../tests/support/render-app';
import { startAlbum } from '../../simulated-server/demo/demo-server';

async function emitSessionEvent({ audio }, event) {
  await act(() => audio.emitSessionEvent(event));
  await advanceTime(600);
}

const beginCall = (app) => emitSessionEvent(app, { type: 'interruptionBegan' });
const endCall = (app, shouldResume = true) =>
  emitSessionEvent(app, { type: 'interruptionEnded', shouldResume });
const disconnectEarbuds = (app) => emitSessionEvent(app, { type: 'outputDisconnected' });

const getTransportCommands = ({ server }) =>
  server.receivedCommands.filter(({ command }) => command.startsWith('players/cmd/'));

async function launchGroupedPhone() {
  const app = await launchAppWithPhone();
  app.server.state.players.get('kitchen')!.group_members = ['kitchen', app.phone.player_id];
  app.phone.synced_to = 'kitchen';
  startAlbum(app.server, 'kitchen', 'library://album/1');
  await advanceTime(600);
  return app;
}

function setCoverage({ server, host, platform }, hasCoverage) {
  server.setReachable(hasCoverage);
  if (hasCoverage) platform.network.hosts.set(SENDSPIN_URL, host);
  else platform.network.hosts.delete(SENDSPIN_URL);
  platform.networkMonitor.changeNetwork(hasCoverage ? 'cellular' : 'none');
}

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
});
