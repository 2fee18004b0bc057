import { silentHost } from '../../../dev/server/network-faults';
import { createTestServer } from '../../../dev/server/test-server';
import { createMemoryServices } from '../../../dev/stand-ins/memory-services';
import { getConnectionStatus } from '../../connection/connection-machine';
import { getNowPlaying, getPositionSeconds } from '../../connection/now-playing';
import { skipToNext } from '../../connection/transport';
import { ErrorCode } from '../../music-assistant/errors';
import { startAlbum } from '../../simulated-server/demo/demo-server';
import { createToastStore } from '../../ui/toast-store';
import { createAccountManager } from './account-manager';

const HOME_SOCKET_URL = 'ws://192.168.1.20:8095/ws';
const DAY_MS = 24 * 3600 * 1000;

const advanceTime = (durationMs = 50) => jest.advanceTimersByTimeAsync(durationMs);

/** Starts the account manager with one account that has a home and a remote address. */
async function startAccount({ version = '2.11', tokenCreatedAt, prepare } = {}) {
  const platform = createMemoryServices();
  const server = createTestServer({ version });
  platform.network.hosts.set(HOME_SOCKET_URL, server);
  platform.network.hosts.set('wss://music.example.test/ws', server);
  prepare?.(platform, server);

  const accounts = createAccountManager(platform, createToastStore());
  await accounts.addAccount({
    label: 'Home',
    serverId: 'test-server',
    serverUrl: 'http://192.168.1.20:8095',
    remoteUrl: 'https://music.example.test',
    authMethod: 'server',
    username: 'listener',
    tokenCreatedAt,
    secrets: { token: server.token },
  });
  await advanceTime();
  const session = accounts.store.getState().session!;
  return {
    platform,
    server,
    accounts,
    session,
    getStatus: () => getConnectionStatus(session.connectionActor.getSnapshot()),
    getAddress: () => session.connectionActor.getSnapshot().context.connection?.route?.address,
  };
}

const startAwayFromHome = () =>
  startAccount({ prepare: ({ network }) => network.hosts.set(HOME_SOCKET_URL, silentHost) });

beforeEach(() => jest.useFakeTimers({ now: 1000 * DAY_MS }));
afterEach(() => jest.clearAllTimers());

describe('routes', () => {
  test('at home the remote address is never contacted', async () => {
    const { platform } = await startAccount();
    await advanceTime(120_000);
    expect(platform.network.attempts.map(({ url }) => url)).toEqual([HOME_SOCKET_URL]);
  });

  test('a silent home address delays the remote one by 500 ms', async () => {
    const { getAddress } = await startAwayFromHome();
    await advanceTime(450);
    expect(getAddress()).toBe('music.example.test');
  });

  test('another server at the home address receives no token', async () => {
    const otherServer = createTestServer({ serverId: 'other' });
    const { getAddress } = await startAccount({
      prepare: ({ network }) => network.hosts.set(HOME_SOCKET_URL, otherServer),
    });
    expect(getAddress()).toBe('music.example.test');
    expect(otherServer.receivedCommands).toEqual([]);
  });

  test('joining the home network returns to the home address at once', async () => {
    const { platform, server, getAddress } = await startAwayFromHome();
    await advanceTime(500);
    platform.network.hosts.set(HOME_SOCKET_URL, server);
    platform.networkMonitor.changeNetwork('wifi');
    await advanceTime();
    expect(getAddress()).toBe('192.168.1.20:8095');
  });

  test('without a network change it returns within a minute and closes the remote socket', async () => {
    const { platform, server, getAddress } = await startAwayFromHome();
    await advanceTime(500);
    platform.network.hosts.set(HOME_SOCKET_URL, server);
    await advanceTime(60_000);
    expect(getAddress()).toBe('192.168.1.20:8095');
    expect(server.connections.size).toBe(1);
  });

  test('a failed check of the home address keeps the remote connection', async () => {
    const { server } = await startAwayFromHome();
    await advanceTime(200_000);
    expect(server.getReceivedArguments('auth')).toHaveLength(1);
  });
});

describe('silent sockets', () => {
  test.each(['2.7', '2.11'])('on %s a probe confirms contact every 20 s', async (version) => {
    const { session } = await startAccount({ version });
    await advanceTime(40_000);
    expect(Date.now() - session.lastContactAt.getState()).toBeLessThan(100);
  });

  test('the probe detects one, disables the controls and reconnects', async () => {
    const { server, session, getStatus } = await startAccount();
    server.silenceConnections();
    await advanceTime(30_000);
    expect(session.playback.getState().isLive).toBe(false);
    await advanceTime(1000);
    expect(getStatus()).toBe('connected');
  });

  test('the foreground detects one within 2 s', async () => {
    const { platform, server } = await startAccount();
    platform.appLifecycle.setActive(false);
    server.silenceConnections();
    platform.appLifecycle.setActive(true);
    await advanceTime(2000);
    expect(server.getReceivedArguments('auth')).toHaveLength(2);
  });

  test('the foreground keeps a socket that answers', async () => {
    const { platform, server } = await startAccount();
    platform.appLifecycle.setActive(false);
    platform.appLifecycle.setActive(true);
    await advanceTime(5000);
    expect(server.getReceivedArguments('auth')).toHaveLength(1);
  });
});

describe('outages', () => {
  test('after 8 hours the foreground connects at once', async () => {
    const { platform, server, getStatus } = await startAccount();
    platform.appLifecycle.setActive(false);
    server.setReachable(false);
    await advanceTime(8 * 3600 * 1000);
    expect(platform.network.attempts.length).toBeGreaterThan(8 * 120);
    server.setReachable(true);
    platform.appLifecycle.setActive(true);
    await advanceTime(0);
    expect(getStatus()).toBe('connected');
  });

  test('a socket that closed in the background is not shown as an outage', async () => {
    const { platform, server, getStatus } = await startAccount();
    platform.appLifecycle.setActive(false);
    server.closeConnections();
    await advanceTime();
    platform.appLifecycle.setActive(true);
    expect(getStatus()).toBe('connecting');
  });

  test('the position stops while the server is out of reach', async () => {
    const { server, session } = await startAccount();
    startAlbum(server, 'kitchen', 'library://album/1');
    await advanceTime(10_000);
    server.setReachable(false);
    await advanceTime(60_000);
    const nowPlaying = getNowPlaying(session.playback.getState(), 'kitchen');
    expect(getPositionSeconds(nowPlaying, Date.now())).toBeCloseTo(10);
  });

  test('changes during a disconnect are loaded afterwards', async () => {
    const { server, session } = await startAccount();
    server.closeConnections();
    startAlbum(server, 'kitchen', 'library://album/1');
    server.state.players.get('kitchen').volume_level = 77;
    await advanceTime(1100);
    expect(session.playback.getState()).toMatchObject({
      players: { kitchen: { volume: 77 } },
      queues: { kitchen: { playbackState: 'playing' } },
    });
  });
});

describe('tokens', () => {
  test('a lost reply to auth is retried with the same token', async () => {
    let resumeAuthentication;
    const { getStatus } = await startAccount({
      prepare: (_platform, server) => (resumeAuthentication = server.suspendCommand('auth')),
    });
    await advanceTime(10_000);
    resumeAuthentication();
    await advanceTime(1000);
    expect(getStatus()).toBe('connected');
  });

  test('a refused command does not sign the user out', async () => {
    const { server, session, getStatus } = await startAccount();
    server.refuseCommand('players/cmd/next', ErrorCode.insufficientPermissions, 'Not allowed.');
    await skipToNext(session, 'kitchen');
    expect(session.toasts.store.getState().toast?.detail).toBe('Not allowed.');
    expect(getStatus()).toBe('connected');
  });

  test('an unreadable secure store is retried and is no missing token', async () => {
    const { platform, server, getStatus } = await startAccount();
    jest.spyOn(platform.secureStore, 'get').mockRejectedValueOnce(new Error('Locked.'));
    server.closeConnections();
    await advanceTime(3000);
    expect(getStatus()).toBe('connected');
  });

  test('a token that is 90 days old is replaced and revoked', async () => {
    const { accounts, server, session, getStatus } = await startAccount({
      tokenCreatedAt: Date.now() - 90 * DAY_MS,
    });
    const { token } = await accounts.readSecrets(session.id);
    expect(token).not.toBe(server.token);
    expect(server.state.tokens).toMatchObject([{ token }]);
    expect(getStatus()).toBe('connected');
  });

  test('the old token stays valid when the new one cannot be stored', async () => {
    const { platform, server, getStatus } = await startAccount({ tokenCreatedAt: Date.now() });
    platform.secureStore.set = () => Promise.reject(new Error('The disk is full.'));
    jest.setSystemTime(Date.now() + 90 * DAY_MS);
    platform.networkMonitor.changeNetwork('wifi');
    await advanceTime();
    expect(server.state.tokens[0].token).toBe(server.token);
    expect(getStatus()).toBe('connected');
  });

  test('secrets that outlived an uninstall are removed', async () => {
    const { platform } = await startAccount({
      prepare: ({ secrets }) => secrets.set('secrets.earlier-install', '{}'),
    });
    expect(platform.secrets.getKeys()).not.toContain('secrets.earlier-install');
  });

  test('an unreadable account record keeps its secrets', async () => {
    const { platform } = await startAccount({
      prepare({ keyValueStore, secrets }) {
        keyValueStore.set('account.newer', '{"version":2}');
        secrets.set('secrets.newer', '{"version":2}');
      },
    });
    expect(platform.secrets.getKeys()).toContain('secrets.newer');
  });
});

test('on 2.7 the clock offset comes from the Date header', async () => {
  const { session } = await startAccount({
    version: '2.7',
    prepare: ({ network }) =>
      network.httpHosts.set('http://192.168.1.20:8095', () => ({
        status: 200,
        headers: { date: new Date(Date.now() + 90_000).toUTCString() },
        body: '',
      })),
  });
  expect(session.playback.getState().clockOffsetMs).toBe(90_500);
});
