import { createTestServer } from '../../dev/server/test-server';
import { connectToServer, createMemoryEndpoint } from '../../tests/support/connect-client';
import { revokeToken } from '../simulated-server/commands/authentication';
import { startAlbum } from '../simulated-server/demo/demo-server';
import { createMemoryStore } from '../storage/memory-store';
import { createToastStore } from '../ui/toast-store';
import { getConnectionStatus } from './connection-machine';
import { getNowPlaying, getPositionSeconds } from './now-playing';
import { playInRoom } from './play-in-room';
import { createSession } from './session';
import { skipToNext } from './transport';

async function openSession(server = createTestServer()) {
  const attemptTimes: number[] = [];
  const session = createSession({
    id: 'account',
    isDemo: false,
    serverId: 'test-server',
    connect(signal) {
      attemptTimes.push(Date.now());
      return connectToServer(server, signal);
    },
    initialEndpoint: createMemoryEndpoint(server),
    storage: createMemoryStore(),
    toasts: createToastStore(),
  });
  await jest.advanceTimersByTimeAsync(0);
  const getStatus = () => getConnectionStatus(session.connectionActor.getSnapshot());
  return { server, session, attemptTimes, getStatus };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

test('retries follow after 1, 2, 4 and 8 s, then every 30 s', async () => {
  const { server, attemptTimes } = await openSession();
  server.setReachable(false);
  await jest.advanceTimersByTimeAsync(80_000);
  expect(attemptTimes).toEqual([0, 1000, 3000, 7000, 15_000, 45_000, 75_000]);
});

test('a dropped socket is reconnecting until the next attempt succeeds', async () => {
  const { server, getStatus } = await openSession();
  server.closeConnections();
  await jest.advanceTimersByTimeAsync(999);
  expect(getStatus()).toBe('reconnecting');
  await jest.advanceTimersByTimeAsync(1);
  expect(getStatus()).toBe('connected');
});

test('a revoked token stops the retries', async () => {
  const { server, attemptTimes, getStatus } = await openSession();
  revokeToken(server, server.state.tokens[0]!.token_id);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(getStatus()).toBe('needsSignIn');
  expect(attemptTimes).toHaveLength(2);
});

test('disposing closes the socket', async () => {
  const { server, session } = await openSession();
  session.dispose();
  expect(server.connections.size).toBe(0);
});

test('an event during the load wins over the older reply', async () => {
  const server = createTestServer();
  const resumeQueues = server.suspendCommand('player_queues/all');
  const { session } = await openSession(server);
  server.emitEvent('player_updated', 'kitchen', {
    ...server.state.players.get('kitchen'),
    volume_level: 77,
  });
  resumeQueues();
  await jest.advanceTimersByTimeAsync(50);
  expect(session.playback.getState().players.kitchen?.volume).toBe(77);
});

test('a load that finishes as the connection ends leaves the controls disabled', async () => {
  const server = createTestServer();
  const openSocket = server.openSocket;
  let onMessageDelivered = () => undefined;
  server.openSocket = (listener) =>
    openSocket({
      ...listener,
      onMessage(data) {
        listener.onMessage(data);
        onMessageDelivered();
      },
    });
  const resumeQueues = server.suspendCommand('player_queues/all');
  const { session } = await openSession(server);

  onMessageDelivered = () => session.connectionActor.send({ type: 'disconnect' });
  resumeQueues();
  await jest.advanceTimersByTimeAsync(50);
  expect(session.playback.getState().isLive).toBe(false);
});

test('a command that the socket interrupted is not sent again', async () => {
  const { server, session } = await openSession();
  server.suspendCommand('players/cmd/next');
  void skipToNext(session, 'kitchen');
  server.closeConnections();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(server.getReceivedArguments('players/cmd/next')).toHaveLength(1);
});

test('a play request that the socket interrupted is not sent again', async () => {
  const { server, session } = await openSession();
  server.suspendCommand('player_queues/play_media');
  void playInRoom(session, 'kitchen', { uris: ['library://album/1'], option: 'replace' });
  server.closeConnections();
  await jest.advanceTimersByTimeAsync(40_000);
  expect(server.getReceivedArguments('player_queues/play_media')).toHaveLength(1);
});

test('the position advances without events', async () => {
  const { server, session } = await openSession();
  startAlbum(server, 'kitchen', 'library://album/1');
  await jest.advanceTimersByTimeAsync(70_000);
  expect(
    getPositionSeconds(getNowPlaying(session.playback.getState(), 'kitchen')!, Date.now()),
  ).toBe(70);
});

test('the next track starts when one ends', async () => {
  const { server, session } = await openSession();
  startAlbum(server, 'kitchen', 'library://album/1');
  await jest.advanceTimersByTimeAsync(223_000);
  expect(getNowPlaying(session.playback.getState(), 'kitchen')?.title).toBe('Harbor Lights');
});
