import { act, fireEvent, screen } from '@testing-library/react-native';
import { INGRESS_PATH } from '../../../../dev/hub/supervisor';
import { attachHub, createTestHub } from '../../../../dev/hub/test-hub';
import { createTestServer } from '../../../../dev/server/test-server';
import { createMemoryServices } from '../../../../dev/stand-ins/memory-services';
import {
  advertiseHub,
  CLOUD_URL,
  createHubNetwork,
  HUB_HOST,
  HUB_URL,
  launchHubApp,
  logInOnHubPage,
  redirectBrowser,
} from '../../../../tests/support/hub-driver';
import { nodeCryptography } from '../../../../tests/support/node-cryptography';
import {
  addServer,
  advanceTime,
  launchApp,
  launchSignedInApp,
  press,
  SERVER_URL,
  typeText,
} from '../../../../tests/support/render-app';
import { getImageSource } from '../../../music-assistant/images';
import { issueToken } from '../../../simulated-server/commands/authentication';
import { createJsonResponse } from '../../../simulated-server/hub/hub-rest-api';
import { addSendspinHost } from '../../../simulated-server/sendspin/sendspin-host';

const getAccount = (services) => services.accounts.store.getState().accounts[0];
const getConnection = (services) =>
  services.accounts.store.getState().session?.connectionActor.getSnapshot().context.connection;
const readAll = (store) => store.getKeys().map(store.get).join();

function getCoverSource(session) {
  const image = { path: '', provider: 'builtin', isRemote: false, proxyId: 'tide' };
  return getImageSource(session.endpoint.getState(), image, 160) as { uri; headers };
}

async function openForm(platform, method, address) {
  const { services } = await launchApp(platform);
  await press('Add server');
  await typeText('Address', address);
  await press(method, 'radio');
  return services;
}

async function submitForm(platform, method, address) {
  const services = await openForm(platform, method, address);
  await press('Test');
  await advanceTime(1000);
  return services;
}

async function openEditScreen(services) {
  const params = { accountId: getAccount(services).id };
  await act(() => services.navigator.openModal({ name: 'editAccount', params }));
  await advanceTime();
}

/** Like a real server, it offers its Home Assistant login only after the providers were listed. */
function addServerLogin(platform, serverUrl) {
  let isRegistered = false;
  platform.network.httpHosts.set(serverUrl, ({ url }) => {
    isRegistered ||= url.endsWith('/auth/providers');
    const authorization_url = `${HUB_URL}/auth/authorize${new URL(url).search}`;
    return isRegistered ? createJsonResponse(200, { authorization_url }) : createJsonResponse(400);
  });
}

function logInOnServerPage(server) {
  const { token } = issueToken(server, 'listener', 'Login', false);
  return redirectBrowser((url) => `${new URL(url).searchParams.get('return_url')}&code=${token}`);
}

describe('sign-in', () => {
  test.each([HUB_HOST, `${HUB_URL}/lovelace/0?edit=1`])(
    'the hub address %s leads through its page to Home',
    async (address) => {
      const { platform, hub } = createHubNetwork();
      const services = await submitForm(platform, 'Home Assistant', address);
      await logInOnHubPage(hub);

      expect(screen.getByRole('tab', { name: 'Library' })).toBeOnTheScreen();
      expect(getAccount(services).hub).toEqual({ url: HUB_URL, instanceId: 'home-hub' });
      expect(getConnection(services).user.username).toBe('listener');
    },
  );

  test('the refresh token is only in the secure store', async () => {
    const { platform, hub } = createHubNetwork();
    await submitForm(platform, 'Home Assistant', HUB_HOST);
    await logInOnHubPage(hub);

    const [token] = hub.authorization.usersByRefreshToken.keys();
    expect(readAll(platform.secrets)).toContain(token);
    expect(readAll(platform.keyValueStore)).not.toContain(token);
  });

  test('leaving the page returns to the form, with its address and no error', async () => {
    await submitForm(createHubNetwork().platform, 'Home Assistant', HUB_HOST);
    await press('Back');
    await advanceTime(500);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue(HUB_HOST);
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Test' })).not.toBeBusy();
  });

  test('a page that fails to load can be retried', async () => {
    await submitForm(createHubNetwork().platform, 'Home Assistant', HUB_HOST);
    await fireEvent(screen.getByTestId('browser'), 'error');
    await press('Retry');
    expect(screen.getByTestId('browser')).toBeOnTheScreen();
  });

  test('a long-lived token needs no page', async () => {
    const { platform, hub } = createHubNetwork();
    const services = await openForm(platform, 'Home Assistant', HUB_HOST);
    await press('Use a long-lived token instead');
    await typeText('Home Assistant token', ` ${hub.authorization.issueLongLivedToken('member')}\n`);
    await press('Test');
    await advanceTime(1000);
    expect(getConnection(services)).toBeTruthy();
  });

  test('an incorrect long-lived token is named as the cause', async () => {
    await openForm(createHubNetwork().platform, 'Home Assistant', HUB_HOST);
    await press('Use a long-lived token instead');
    await typeText('Home Assistant token', 'incorrect');
    await press('Test');
    await advanceTime(1000);
    expect(screen.getByText('Home Assistant didn’t accept that token.')).toBeOnTheScreen();
  });

  test("an add-on's own address leads to the hub on its host", async () => {
    const platform = createMemoryServices();
    const server = addServer(platform, `http://${HUB_HOST}:8095`);
    server.state.info.homeassistant_addon = true;
    const { hub } = createHubNetwork(platform, server);
    const services = await submitForm(platform, 'Home Assistant', `${HUB_HOST}:8095`);
    await logInOnHubPage(hub);
    expect(getAccount(services)).toMatchObject({ serverUrl: HUB_URL, usesIngress: true });
  });

  test('a server that is no add-on uses its own login and gets a server token', async () => {
    const platform = createMemoryServices();
    const server = addServer(platform);
    addServerLogin(platform, SERVER_URL);
    const services = await submitForm(platform, 'Home Assistant', SERVER_URL);
    await logInOnServerPage(server);

    expect(getAccount(services)).toMatchObject({ serverUrl: SERVER_URL, usesIngress: false });
    expect(getConnection(services).token).toBe(server.state.tokens.at(-1)?.token);
  });

  test('a hub without the add-on is linked when the server runs on its host', async () => {
    const serverUrl = `http://${HUB_HOST}:8095`;
    const platform = createMemoryServices();
    const { hub, server } = createHubNetwork(platform, addServer(platform, serverUrl));
    hub.supervisor.addOn.isInstalled = false;
    addServerLogin(platform, serverUrl);
    const services = await submitForm(platform, 'Home Assistant', HUB_URL);
    await logInOnHubPage(hub);
    await logInOnServerPage(server);
    expect(getAccount(services)).toMatchObject({ serverUrl, hub: { url: HUB_URL } });
  });

  test('a server without that login says so', async () => {
    const platform = createMemoryServices();
    addServer(platform);
    platform.network.httpHosts.set(SERVER_URL, () => createJsonResponse(400));
    await submitForm(platform, 'Home Assistant', SERVER_URL);
    expect(screen.getByText(/doesn’t offer Home Assistant sign-in/)).toBeOnTheScreen();
  });

  test.each([
    ['Home Assistant', { isInstalled: false }, /doesn’t run the Music Assistant add-on/],
    ['Home Assistant', { state: 'stopped' }, /add-on is stopped/],
    ['Cloud', { isInstalled: false }, /Cloud sign-in needs the Music Assistant add-on/],
    ['Cloud', {}, /Remote access is off/],
  ])('%s with the add-on %j explains the cause and keeps no token', async (method, addOn, text) => {
    const { platform, hub } = createHubNetwork();
    Object.assign(hub.supervisor.addOn, addOn);
    await submitForm(platform, method, HUB_HOST);
    await logInOnHubPage(hub);

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(platform.secrets.getKeys()).toEqual([]);
    expect(hub.authorization.usersByRefreshToken.size).toBe(0);
  });

  test('Cloud connects at the remote address', async () => {
    const { platform, hub, detachHub } = createHubNetwork();
    detachHub();
    hub.cloud.prefs.remote_enabled = true;
    attachHub(platform.network, CLOUD_URL, hub);
    const services = await submitForm(platform, 'Cloud', 'hub.example.test');
    await logInOnHubPage(hub);
    expect(getConnection(services).route.address).toBe('hub.example.test');
  });
});

describe('a hub account', () => {
  const enableCloud = (hub) => (hub.cloud.prefs.remote_enabled = true);

  test('learns the cloud address and falls back to it', async () => {
    const { platform, hub, detachHub, services } = await launchHubApp({ prepareHub: enableCloud });
    attachHub(platform.network, CLOUD_URL, hub);
    await act(detachHub);
    await advanceTime(2000);
    expect(getConnection(services).route.address).toBe('hub.example.test');
  });

  test('sends nothing to a different hub at its local address', async () => {
    const { platform, detachHub, services } = await launchHubApp();
    await act(detachHub);
    attachHub(platform.network, HUB_URL, createTestHub(createTestServer()));
    advertiseHub(platform, 'other-hub');
    platform.network.attempts.length = 0;
    platform.network.httpRequests.length = 0;

    await advanceTime(60_000);
    await act(() => void services.accounts.deleteAccount(getAccount(services).id));
    await advanceTime(5000);
    expect([...platform.network.attempts, ...platform.network.httpRequests]).toEqual([]);
  });

  test('sends its ingress cookie with images only while it is connected', async () => {
    const { hub, session, detachHub } = await launchHubApp();
    expect(hub.supervisor.acceptCookie(getCoverSource(session).headers.Cookie)).toBe(true);

    await act(detachHub);
    await advanceTime();
    expect(getCoverSource(session).headers).toBeUndefined();
  });

  test('registers the phone as a player through ingress', async () => {
    const { platform, server, hub } = await launchHubApp();
    platform.loadCryptography = () => Promise.resolve(nodeCryptography);
    const sendspinHost = addSendspinHost(server, platform.loadCryptography);
    platform.network.hosts.set(
      `ws://${HUB_HOST}:8123${INGRESS_PATH}/sendspin`,
      hub.supervisor.createSendspinProxy(sendspinHost),
    );
    await advanceTime(600);
    expect([...server.state.players.values()].filter((player) => player.private)).toHaveLength(1);
  });

  test('keeps an idle ingress session alive', async () => {
    const { hub, session } = await launchHubApp();
    const { headers } = getCoverSource(session);
    await advanceTime(16 * 60_000);
    expect(hub.supervisor.acceptCookie(headers.Cookie)).toBe(true);
  });

  test('replaces an expired ingress session, and requests failed images again', async () => {
    const { hub, session } = await launchHubApp();
    const expiredSource = getCoverSource(session);
    hub.supervisor.expireSessions();
    await advanceTime(62_000);

    const source = getCoverSource(session);
    expect(hub.supervisor.acceptCookie(source.headers.Cookie)).toBe(true);
    expect(source.uri).not.toBe(expiredSource.uri);
  });

  test('needs sign-in after one failed refresh, and never sends the token again', async () => {
    const { platform, hub } = await launchHubApp();
    hub.authorization.usersByRefreshToken.clear();
    hub.state.usersByAccessToken.clear();
    platform.network.httpRequests.length = 0;
    await act(hub.closeConnections);
    await advanceTime(120_000);
    await launchApp({ ...platform });
    await advanceTime(120_000);

    expect(screen.getAllByText('Needs sign-in').length).toBeGreaterThan(0);
    expect(platform.network.httpRequests.map(({ url }) => url)).toEqual([`${HUB_URL}/auth/token`]);
  });

  test('connects again after a new sign-in', async () => {
    const { hub, services } = await launchHubApp();
    hub.authorization.usersByRefreshToken.clear();
    hub.state.usersByAccessToken.clear();
    await act(hub.closeConnections);
    await advanceTime(2000);
    await press('Test');
    await logInOnHubPage(hub);
    expect(getConnection(services)).toBeTruthy();
  });

  test('signs in again at the cloud address away from home, and keeps its local one', async () => {
    const { platform, hub, detachHub, services } = await launchHubApp({ prepareHub: enableCloud });
    hub.authorization.usersByRefreshToken.clear();
    hub.state.usersByAccessToken.clear();
    attachHub(platform.network, CLOUD_URL, hub);
    await act(detachHub);
    await advanceTime(2000);
    await press('Test');
    await logInOnHubPage(hub);

    expect(getConnection(services).route.address).toBe('hub.example.test');
    expect(getAccount(services).hub).toMatchObject({ url: HUB_URL, instanceId: 'home-hub' });
  });

  test('keeps its sign-in through an edit', async () => {
    const { platform, hub, services } = await launchHubApp();
    attachHub(platform.network, 'https://proxy.example.test', hub);
    await openEditScreen(services);
    await press('Away from home');
    await typeText('Remote address', 'proxy.example.test');
    await press('Test');
    await advanceTime(1000);
    expect(getAccount(services).remoteUrl).toBe('https://proxy.example.test');
  });

  test('names a stopped add-on in the banner', async () => {
    const { hub, server } = await launchHubApp();
    hub.supervisor.addOn.state = 'stopped';
    await act(server.closeConnections);
    await advanceTime(4000);
    expect(screen.getByText(/add-on is stopped/)).toBeOnTheScreen();
  });

  test('revokes its token when it is deleted', async () => {
    const { hub, services } = await launchHubApp();
    await act(() => services.accounts.deleteAccount(getAccount(services).id));
    await advanceTime();
    expect(hub.authorization.usersByRefreshToken.size).toBe(0);
  });
});

describe('a link from another account', () => {
  async function linkHub(username, prepareHub?) {
    const { platform, server, services } = await launchSignedInApp();
    const { hub } = createHubNetwork(platform, server);
    prepareHub?.(hub, server);
    await openEditScreen(services);
    await press('Link Home Assistant');
    await typeText('Home Assistant address', HUB_HOST);
    await press('Log in');
    await logInOnHubPage(hub, username);
    return { hub, services };
  }

  test('is ready for alarms with an administrator', async () => {
    await linkHub('administrator');
    expect(screen.getByText(/Ready for alarms/)).toBeOnTheScreen();
  });

  test.each([
    ['Administrator', 'member', undefined],
    ['Music Assistant integration', 'administrator', (hub) => (hub.state.hasIntegration = false)],
    [
      'Exposed players',
      'administrator',
      (hub, server) => hub.state.unexposedPlayerIds.push(...server.state.players.keys()),
    ],
  ])('names the missing requirement %s', async (name, username, prepareHub) => {
    await linkHub(username, prepareHub);
    expect(screen.getByLabelText(new RegExp(`^${name}, missing`))).toBeOnTheScreen();
  });

  test('is revoked when it is removed', async () => {
    const { hub, services } = await linkHub('administrator');
    await press('Unlink Home Assistant');
    await press('Unlink');

    expect(getAccount(services).hub).toBeUndefined();
    expect(hub.authorization.usersByRefreshToken.size).toBe(0);
  });

  test('that the hub rejects leaves the server connected', async () => {
    const { hub, services } = await linkHub('administrator');
    hub.authorization.usersByRefreshToken.clear();
    hub.state.usersByAccessToken.clear();
    await press('Check again');

    expect(screen.getByText('Home Assistant no longer accepts this sign-in.')).toBeOnTheScreen();
    expect(getConnection(services)).toBeTruthy();
  });
});
