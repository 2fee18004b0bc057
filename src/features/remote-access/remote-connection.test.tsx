import { act, screen } from '@testing-library/react-native';
import { cleanup as stopWebRtcThreads } from 'node-datachannel';
import { startGateway } from '../../../dev/remote-access/gateway';
import { createWebRtcIdentity } from '../../../dev/remote-access/loopback-webrtc';
import { silentHost } from '../../../dev/server/network-faults';
import { getSocketUrl, REMOTE_URL } from '../../../tests/support/account-steps';
import {
  hasContactedSignaling,
  launchAppWithGateway,
  launchRemoteApp,
  REMOTE_ROUTE,
  submitRemoteId,
  waitForText,
  waitUntil,
} from '../../../tests/support/remote-app';
import { advanceTime, launchApp, press, SERVER_URL } from '../../../tests/support/render-app';
import { getRoomSelection } from '../../connection/selected-room';
import { resolveImageSource } from '../../platform/image';
import { CHUNK_TIMEOUT_MS } from '../../remote-access/chunks';
import { PROXY_CHANNEL_CONCURRENCY } from '../../remote-access/image-transport';
import { formatRemoteId } from '../../remote-access/remote-id';
import { startAlbum } from '../../simulated-server/demo/demo-server';
import { WRITE_DELAY_MS } from './image-cache';

const JPEG_URI_PATTERN = /^data:image\/jpeg;base64,\/9j\//;

afterAll(stopWebRtcThreads);

const getCovers = () => screen.queryAllByTestId('deferred-image', { includeHiddenElements: true });

/** Advances the fake clock until `promise` has settled. */
async function waitForResult<Result>(promise: Promise<Result>, stepMs?: number) {
  const onSettled = jest.fn();
  promise.then(onSettled, onSettled);
  await waitUntil(() => onSettled.mock.calls.length > 0, stepMs);
  return promise;
}

const sendCommand = (app, command, args?) =>
  waitForResult(app.getSession().getClient().sendCommand(command, args));

async function openAlbum(name: string) {
  await waitForText(name);
  await press(new RegExp(`^${name}`));
  await waitUntil(() => screen.queryByRole('button', { name: /^Play in / }));
}

describe('over real data channels', () => {
  test('a password and an ID in lowercase with separators are enough to sign in', async () => {
    const app = await launchAppWithGateway();

    await submitRemoteId(` ${formatRemoteId(app.identity.remoteId).toLowerCase()}\n`);
    await app.waitForRoute(REMOTE_ROUTE);

    expect(app.getAccount().remoteId).toBe(app.identity.remoteId);
    expect(app.getAccount().serverUrl).toBeUndefined();
    await press('Settings', 'tab');
    expect(screen.getByText(/^Connected by Remote ID · /)).toBeOnTheScreen();
  });

  test.each([
    ['2.11', 'http_proxy'],
    ['2.7', 'ma-api'],
  ] as const)('the library of a %s server shows covers from channel %s', async (version, label) => {
    const { gateway } = await launchRemoteApp({ version });

    await waitUntil(() => getCovers().length >= 4);

    expect(getCovers()[0]!.props.source.uri).toMatch(JPEG_URI_PATTERN);
    expect(new Set(gateway.imageRequests.map((request) => request.label))).toEqual(
      new Set([label]),
    );
  });

  test('an album plays in a room while a screen of covers is outstanding', async () => {
    const app = await launchAppWithGateway();
    app.gateway.suspendImages();
    await app.saveAccount();
    await app.waitForRoute(REMOTE_ROUTE);
    await act(() => getRoomSelection(app.getSession()).selectRoom('kitchen'));
    await openAlbum('Blue Hour');

    await press('Play in Kitchen');

    await waitUntil(() => app.server.state.players.get('kitchen')?.playback_state === 'playing');
    expect(app.gateway.imageRequests).toHaveLength(PROXY_CHANNEL_CONCURRENCY);
  });

  test('a command and a reply of over 1 MB arrive whole', async () => {
    const app = await launchRemoteApp();
    app.server.commands.echo = (_server, args) => args;
    const text = 'Björk 🎧 '.repeat(100_000);

    expect(await sendCommand(app, 'echo', { text })).toEqual({ text });
  });

  test('a command that is too large for an old gateway is refused without a disconnect', async () => {
    const app = await launchRemoteApp({ version: '2.7' });

    await expect(sendCommand(app, 'info', { text: 'a'.repeat(70_000) })).rejects.toMatchObject({
      details: expect.stringContaining('too much to send'),
    });
    expect(await sendCommand(app, 'info')).toMatchObject({ server_id: 'test-server' });
  });

  test('the phone receives audio, and its lock screen gets the cover', async () => {
    const app = await launchRemoteApp({ hasSendspin: true });
    const { audio } = app.platform;
    const getPhone = () => [...app.server.state.players.values()].find((player) => player.private);
    await waitUntil(getPhone);

    startAlbum(app.server, getPhone()!.player_id, 'library://album/1');
    await waitUntil(() => audio.isAudible() && audio.state.controls?.artwork);

    const { uri } = await waitForResult(resolveImageSource(audio.state.controls!.artwork!));
    expect(uri).toMatch(JPEG_URI_PATTERN);
  });

  test('the widget gets the cover of the selected room', async () => {
    const app = await launchRemoteApp();
    const getFiles = () => Object.values(app.platform.surfaces.store.getState().artworkFiles);
    await act(() => getRoomSelection(app.getSession()).selectRoom('kitchen'));

    startAlbum(app.server, 'kitchen', 'library://album/1');
    await waitUntil(() => getFiles().length > 0);

    expect(getFiles()[0]).toMatchObject({ uri: expect.stringMatching(JPEG_URI_PATTERN) });
  });

  test.each([
    ['incomplete', 2, CHUNK_TIMEOUT_MS, /no chunk for 30000 ms/],
    ['endless', 1e9, 0, /limit of 1024/],
  ])('an %s chunk sequence ends the connection', async (_name, count, delayMs, expectedReason) => {
    const app = await launchRemoteApp();
    const { closed } = app.getSession().getClient();
    const [connection] = app.server.connections;
    const initialTime = Date.now();

    // The gateway numbers its own chunked replies from 1.
    connection!.send({ type: '__chunk__', id: 0, seq: 0, count, b64: 'e30=' });
    // Short steps let the periodic probe cross the real channel before its own timeout.
    expect(await waitForResult(closed, 200)).toMatchObject({
      reason: expect.stringMatching(expectedReason),
    });
    expect(Date.now() - initialTime).toBeGreaterThanOrEqual(delayMs);
  });
});

describe('the image cache', () => {
  const COVER_PATH = '/imageproxy/blue-hour?size=80';

  function loadCover(app) {
    const source = app.getSession().endpoint.getState().getImageSource(COVER_PATH);
    return waitForResult(resolveImageSource(source));
  }

  test('serves a cover after a reconnection without a second request', async () => {
    const app = await launchRemoteApp();
    const cover = await loadCover(app);

    await app.setAtHome(false);
    await app.waitForRoute(REMOTE_ROUTE);

    expect(await loadCover(app)).toEqual(cover);
    expect(app.gateway.imageRequests.filter(({ path }) => path === COVER_PATH)).toHaveLength(1);
  });

  test('shows the covers after a launch while the server is offline', async () => {
    const app = await launchRemoteApp();
    await waitUntil(() => getCovers().length >= 4);
    app.gateway.stop();

    await launchApp(app.platform);

    await waitUntil(() => getCovers().length >= 4);
    expect(getCovers()[0]!.props.source.uri).toMatch(JPEG_URI_PATTERN);
  });

  test('loads a cover while storage is full', async () => {
    const app = await launchRemoteApp();
    app.platform.imageStore.set = () => {
      throw new Error('The disk is full.');
    };
    await loadCover(app);

    await advanceTime(WRITE_DELAY_MS);

    expect(await loadCover(app)).toMatchObject({ uri: expect.stringMatching(JPEG_URI_PATTERN) });
  });
});

describe('a peer with another certificate', () => {
  async function launchAppWithOtherCertificate() {
    const app = await launchAppWithGateway();
    const { server, signaling, identity } = app;
    const { acceptOffer } = await createWebRtcIdentity();
    startGateway({ server, signaling, remoteId: identity.remoteId, acceptOffer });
    return app;
  }

  test('gets no token', async () => {
    const app = await launchAppWithOtherCertificate();

    await app.saveAccount();

    await waitForText('The server’s certificate doesn’t match this Remote ID.');
    expect(app.server.receivedCommands).toEqual([]);
  });

  test('gets no token when its answer names the expected fingerprint', async () => {
    const app = await launchAppWithOtherCertificate();
    app.signaling.transformMessage = (message) => {
      if (message.type !== 'answer') return message;
      const sdp = message.data!.sdp!.replace(/(sha-256) \S+/g, `$1 ${app.identity.fingerprint}`);
      return { ...message, data: { type: 'answer', sdp } };
    };

    await app.saveAccount();

    await waitForText('Server unreachable');
    expect(app.server.receivedCommands).toEqual([]);
  });
});

describe('route order', () => {
  test('leaving home and returning keeps the selected room and the open screen', async () => {
    const app = await launchAppWithGateway();
    await app.saveAccount({ serverUrl: SERVER_URL });
    await app.setAtHome(true);
    await app.waitForRoute('Connected');
    await act(() => getRoomSelection(app.getSession()).selectRoom('study'));
    await openAlbum('Blue Hour');

    await app.setAtHome(false);
    await app.waitForRoute(REMOTE_ROUTE);
    expect(screen.getByRole('button', { name: 'Play in Study' })).toBeEnabled();

    await app.setAtHome(true);
    await app.waitForRoute('Connected');
    expect(screen.getByRole('button', { name: 'Play in Study' })).toBeEnabled();
    expect(app.gateway.getSessionCount()).toBe(0);
  });

  test('a working remote address leaves the signaling service and WebRTC untouched', async () => {
    const app = await launchAppWithGateway();
    app.platform.network.hosts.set(getSocketUrl(SERVER_URL), silentHost);
    app.platform.network.hosts.set(getSocketUrl(REMOTE_URL), app.server);

    await app.saveAccount({ serverUrl: SERVER_URL, remoteUrl: REMOTE_URL });
    await advanceTime(5000);

    await app.waitForRoute('Connected remotely');
    expect(hasContactedSignaling(app)).toBe(false);
    expect(app.platform.loadWebRtc).not.toHaveBeenCalled();
  });

  test('a silent address has 2 s before the Remote ID is tried', async () => {
    const app = await launchAppWithGateway();
    app.platform.network.hosts.set(getSocketUrl(SERVER_URL), silentHost);
    await app.saveAccount({ serverUrl: SERVER_URL });

    await advanceTime(1900);
    expect(hasContactedSignaling(app)).toBe(false);
    await advanceTime(200);
    expect(hasContactedSignaling(app)).toBe(true);
  });

  test('an account without an ID never contacts the signaling service', async () => {
    const app = await launchAppWithGateway();
    app.server.setReachable(false);

    await app.saveAccount({ serverUrl: SERVER_URL, remoteId: undefined });
    await advanceTime(10_000);

    expect(hasContactedSignaling(app)).toBe(false);
  });
});
