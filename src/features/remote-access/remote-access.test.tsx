import { act, screen } from '@testing-library/react-native';
import { cleanup as stopWebRtcThreads } from 'node-datachannel';
import { startGateway } from '../../../dev/remote-access/gateway';
import { createWebRtcIdentity } from '../../../dev/remote-access/loopback-webrtc';
import { silentHost } from '../../../dev/server/network-faults';
import { getSocketUrl, REMOTE_URL } from '../../../tests/support/account-steps';
import {
  launchAppWithGateway,
  launchRemoteApp,
  submitRemoteId,
  waitForText,
  waitUntil,
} from '../../../tests/support/remote-app';
import {
  advanceTime,
  launchApp,
  press,
  SERVER_URL,
  typeText,
} from '../../../tests/support/render-app';
import { getRoomSelection } from '../../connection/selected-room';
import { resolveImageSource } from '../../platform/image';
import { CHUNK_TIMEOUT_MS } from '../../remote-access/chunks';
import { PROXY_CHANNEL_CONCURRENCY } from '../../remote-access/image-transport';
import { SETUP_STEP_TIMEOUT_MS } from '../../remote-access/peer-session';
import { formatRemoteId } from '../../remote-access/remote-id';
import { startAlbum } from '../../simulated-server/demo/demo-server';
import { WRITE_DELAY_MS } from './image-cache';

const REMOTE_ROUTE = 'Connected by Remote ID';
const UNREGISTERED_ID = 'AAAAAAAAAAAAAAAAAAAAAAAAAA';
const JPEG_URI_PATTERN = /^data:image\/jpeg;base64,\/9j\//;

afterAll(stopWebRtcThreads);

const getCovers = () => screen.queryAllByTestId('deferred-image', { includeHiddenElements: true });

const hasContactedSignaling = ({ platform }) =>
  platform.network.attempts.some(({ url }) => url === platform.signalingUrl);

async function sendCommand(app, command, args?) {
  const onSettled = jest.fn();
  const reply = app.getSession().getClient().sendCommand(command, args);
  reply.then(onSettled, onSettled);
  await waitUntil(() => onSettled.mock.calls.length > 0);
  return reply;
}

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

    const onResolved = jest.fn();
    void resolveImageSource(audio.state.controls!.artwork!).then(onResolved);
    await waitUntil(() => onResolved.mock.calls.length > 0);
    expect(onResolved.mock.calls[0][0].uri).toMatch(JPEG_URI_PATTERN);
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
    const onClosed = jest.fn();
    void app.getSession().getClient().closed.then(onClosed);
    const [connection] = app.server.connections;
    const initialTime = Date.now();

    connection!.send({ type: '__chunk__', id: 1, seq: 0, count, b64: 'e30=' });
    // Short steps let the periodic probe cross the real channel before its own timeout.
    await waitUntil(() => onClosed.mock.calls.length > 0, 200);

    expect(onClosed.mock.calls[0][0].reason).toMatch(expectedReason);
    expect(Date.now() - initialTime).toBeGreaterThanOrEqual(delayMs);
  });
});

describe('the image cache', () => {
  const COVER_PATH = '/imageproxy/blue-hour?size=80';

  async function loadCover(app) {
    const onSettled = jest.fn();
    const source = app.getSession().endpoint.getState().getImageSource(COVER_PATH);
    const result = resolveImageSource(source);
    result.then(onSettled, onSettled);
    await waitUntil(() => onSettled.mock.calls.length > 0);
    return result;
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

describe('an ID that is saved at home by an administrator', () => {
  async function saveAtHome(changes = {}) {
    const app = await launchAppWithGateway();
    app.server.state.users[0]!.user.role = 'admin';
    await app.saveAccount({ serverUrl: SERVER_URL, ...changes });
    await advanceTime();
    return app;
  }

  test('is reported when it is mistyped, without the signaling service', async () => {
    const app = await saveAtHome({ remoteId: UNREGISTERED_ID });

    expect(screen.getByText('That Remote ID isn’t this server’s')).toBeOnTheScreen();
    expect(app.getAccount().remoteId).toBe(UNREGISTERED_ID);
    expect(hasContactedSignaling(app)).toBe(false);
  });

  test('is corrected with one press', async () => {
    const app = await saveAtHome({ remoteId: UNREGISTERED_ID });

    await press('Fix it');

    expect(app.getAccount().remoteId).toBe(app.identity.remoteId);
  });

  test('is not called unknown when its server is offline at its first use', async () => {
    const app = await saveAtHome();
    app.gateway.stop();

    await app.setAtHome(false);
    await advanceTime(1500);

    expect(screen.getByText(/^Your server is offline/)).toBeOnTheScreen();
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

describe('messages', () => {
  test.each([
    ['ABCD-EFGH', 'A Remote ID has 26 letters and digits. This one has 8.'],
    ['Z'.repeat(26), 'That isn’t a Remote ID. Check it for a typo, or paste it.'],
    [UNREGISTERED_ID, 'No server was found with this Remote ID.'],
  ])('the ID %s gives "%s"', async (remoteId, expectedMessage) => {
    await launchAppWithGateway();

    await submitRemoteId(remoteId);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a server that the ID has reached before is reported as offline', async () => {
    const app = await launchRemoteApp();

    app.gateway.stop();
    await advanceTime(1500);

    expect(screen.getByText(/^Your server is offline/)).toBeOnTheScreen();
  });

  test('a network on which no candidate arrives is reported as blocking', async () => {
    const app = await launchAppWithGateway();
    app.signaling.transformMessage = (message) => {
      const sdp = message.data?.sdp?.replace(/^a=candidate.*\r\n/gm, '');
      return message.type === 'ice-candidate' ? null : { ...message, data: { sdp } };
    };
    await submitRemoteId(app.identity.remoteId);
    await waitUntil(() => app.signaling.receivedMessages.some(({ type }) => type === 'answer'));

    await advanceTime(SETUP_STEP_TIMEOUT_MS);

    expect(
      screen.getByText('This network blocks the connection to your server.'),
    ).toBeOnTheScreen();
  });

  test('an unreachable signaling service is named', async () => {
    const { platform, identity } = await launchAppWithGateway();
    platform.network.hosts.delete(platform.signalingUrl);

    await submitRemoteId(identity.remoteId);

    expect(screen.getByText(/remote access service didn’t answer/)).toBeOnTheScreen();
  });
});

describe('the account form', () => {
  async function openEditForm(role: string) {
    const app = await launchAppWithGateway();
    app.server.state.users[0]!.user.role = role;
    await app.saveAccount({ serverUrl: SERVER_URL, remoteId: undefined });
    await advanceTime();
    await press('Settings', 'tab');
    await press(/^Music Assistant/);
    await press('Away from home');
    return app;
  }

  test('an administrator fetches the ID, which is stored only with the form', async () => {
    const app = await openEditForm('admin');

    await press('Get ID from server');
    expect(app.getAccount().remoteId).toBeUndefined();
    await press('Test');

    expect(app.getAccount().remoteId).toBe(app.identity.remoteId);
    expect(hasContactedSignaling(app)).toBe(false);
  });

  test('an administrator learns that remote access is off', async () => {
    const app = await openEditForm('admin');
    app.gateway.stop();

    await press('Get ID from server');

    expect(screen.getByText(/^Remote access is off on this server/)).toBeOnTheScreen();
  });

  test('other users are not offered the fetch', async () => {
    await openEditForm('user');

    expect(screen.queryByRole('button', { name: 'Get ID from server' })).toBeNull();
  });

  test('a link to an ID that is pasted as the address is used as the ID', async () => {
    const app = await launchAppWithGateway();
    await press('Add server');
    await typeText('Address', `https://app.example.test/?remote_id=${app.identity.remoteId}`);
    await press('Token', 'radio');
    await typeText('Token', app.server.token);

    await press('Test');

    await app.waitForRoute(REMOTE_ROUTE);
    expect(app.getAccount().serverUrl).toBeUndefined();
  });

  test('leaving the form revokes the token that its Test has created', async () => {
    const app = await launchAppWithGateway();
    const initialTokens = [...app.server.state.tokens];
    const resumeCreation = app.server.suspendCommand('auth/token/create');
    await submitRemoteId(app.identity.remoteId);
    await waitUntil(() => app.server.getReceivedArguments('auth/token/create').length > 0);
    await press('Back');
    await press('Discard');

    resumeCreation();
    await waitUntil(() => app.server.getReceivedArguments('auth/logout').length === 2);

    expect(app.server.state.tokens).toEqual(initialTokens);
  });

  test('signing in again with the ID alone keeps the saved address', async () => {
    const app = await launchAppWithGateway();
    await app.saveAccount({ serverUrl: SERVER_URL, remoteId: undefined });

    await app.saveAccount();

    expect(app.getAccount()).toMatchObject({
      serverUrl: SERVER_URL,
      remoteId: app.identity.remoteId,
    });
  });
});
