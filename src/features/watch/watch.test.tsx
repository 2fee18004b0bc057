import { advanceTime } from '../../../tests/support/render-app';
import {
  getKitchenState,
  getSurfaces,
  launchHeadlessApp,
  launchPlayingApp,
  MINUTE_MS,
  quitHeadlessApp,
  silenceConnections,
} from '../../../tests/support/surface-driver';
import { startAlbum } from '../../simulated-server/demo/demo-server';

describe('the watch', () => {
  test('it receives the track and the available rooms', async () => {
    const { sendCommand } = await launchPlayingApp();
    const { snapshot, rooms } = await sendCommand({ action: 'refresh' });
    expect(snapshot!.track).toMatchObject({ title: 'Harbor Lights', artist: 'Marlow Vane' });
    const roomNames = rooms.map(({ name }) => name);
    expect(roomNames).toEqual(expect.arrayContaining(['Kitchen', 'Living room', 'Study']));
    expect(roomNames).not.toContain('Garden');
  });

  test('a change on the server is published without a request', async () => {
    const { platform, server } = await launchPlayingApp();
    startAlbum(server, 'kitchen', 'library://album/1', 2);
    await advanceTime(300);
    expect(getSurfaces(platform).watchState!.snapshot!.track!.title).toBe('The Ferry Home');
  });

  test('Pause reaches the server, and the reply shows it', async () => {
    const { server, sendCommand } = await launchPlayingApp();
    const reply = await sendCommand({ action: 'pause' });
    expect(getKitchenState(server)).toBe('paused');
    expect(reply).toMatchObject({ commandError: null, snapshot: { track: { isPlaying: false } } });
  });

  test('the reply to Next has the next track', async () => {
    const { sendCommand } = await launchPlayingApp();
    const reply = await sendCommand({ action: 'next' });
    expect(reply.snapshot!.track!.title).toBe('The Ferry Home');
  });

  test('the crown scales the volumes of the group', async () => {
    const { server, sendCommand } = await launchPlayingApp();
    await sendCommand({ action: 'setVolume', volume: 21 });
    const getVolume = (id: string) => server.state.players.get(id)!.volume_level;
    expect([getVolume('kitchen'), getVolume('dining-room')]).toEqual([21, 15]);
  });

  test('choosing a room shows that room', async () => {
    const { sendCommand } = await launchPlayingApp();
    const reply = await sendCommand({ action: 'selectRoom', roomId: 'study' });
    expect(reply.snapshot!.roomName).toBe('Study');
  });

  test('a command that arrives before a cold start runs after it', async () => {
    const { platform, server, submitCommand } = await launchPlayingApp();
    platform.appLifecycle.setActive(false);
    quitHeadlessApp();
    const reply = submitCommand({ action: 'pause' });
    await jest.advanceTimersByTimeAsync(3000);
    await launchHeadlessApp(platform);
    expect((await reply).snapshot!.track!.isPlaying).toBe(false);
    expect(getKitchenState(server)).toBe('paused');
  });

  test('a command replaces a socket that closed during a suspension', async () => {
    const { platform, server, sendCommand } = await launchPlayingApp();
    platform.appLifecycle.setActive(false);
    silenceConnections(server);
    const reply = await sendCommand({ action: 'pause' }, 2500);
    expect(reply.commandError).toBeNull();
    expect(server.getReceivedArguments('players/cmd/pause')).toHaveLength(1);
  });

  test('a command does not wait for the backoff', async () => {
    const { server, sendCommand } = await launchPlayingApp();
    server.setReachable(false);
    await advanceTime(20_000);
    server.setReachable(true);
    await sendCommand({ action: 'pause' });
    expect(getKitchenState(server)).toBe('paused');
  });

  test('a command during an outage says so and never runs later', async () => {
    const { server, sendCommand } = await launchPlayingApp();
    server.setReachable(false);
    await advanceTime();
    const reply = await sendCommand({ action: 'pause' });
    server.setReachable(true);
    await advanceTime(MINUTE_MS);
    expect(reply.notice).toBe('Server unreachable');
    expect(getKitchenState(server)).toBe('playing');
  });

  test.each([
    ['a late command', () => ({ sentAt: Date.now() - 7000 }), 'That took too long. Try again.'],
    ['another account', () => ({ accountId: 'other' }), 'Your phone switched to another server.'],
    ['an unknown room', () => ({ roomId: 'constructor' }), 'That room isn’t available.'],
    ['an unavailable room', () => ({ roomId: 'garden' }), 'That room isn’t available.'],
  ])('%s is dropped', async (_title, createFields, message) => {
    const { server, sendCommand } = await launchPlayingApp();
    const reply = await sendCommand({ action: 'pause', ...createFields() });
    expect(reply.commandError).toBe(message);
    expect(server.getReceivedArguments('players/cmd/pause')).toEqual([]);
  });

  test('a refused command is reported with the unchanged state', async () => {
    const { server, sendCommand } = await launchPlayingApp();
    server.refuseCommand('players/cmd/pause', 11, 'The speaker refused.');
    expect(await sendCommand({ action: 'pause' })).toMatchObject({
      commandError: 'That didn’t work. Try again.',
      snapshot: { track: { isPlaying: true } },
    });
  });

  test('a command that the server does not answer gets a reply after 7 s', async () => {
    const { server, sendCommand } = await launchPlayingApp();
    server.suspendCommand('players/cmd/next');
    const reply = await sendCommand({ action: 'next' }, 7000);
    expect(reply.commandError).toBe('The server took too long to answer.');
  });

  test('a message of another version asks for an update', async () => {
    const { sendCommand } = await launchPlayingApp();
    const reply = await sendCommand({ version: 2 });
    expect(reply.notice).toBe('Update the app on your phone and your watch');
  });
});
