import { fireEvent, screen } from '@testing-library/react-native';
import { attachHub } from '../../../../dev/hub/test-hub';
import { createMemoryServices } from '../../../../dev/stand-ins/memory-services';
import { readAllValues } from '../../../../tests/support/account-steps';
import {
  getAccount,
  getConnection,
  openEditScreen,
  CLOUD_URL,
  createHubNetwork,
  HUB_HOST,
  HUB_URL,
  logInOnHubPage,
  redirectBrowser,
} from '../../../../tests/support/hub-driver';
import {
  addServer,
  advanceTime,
  launchApp,
  launchSignedInApp,
  press,
  SERVER_URL,
  typeText,
} from '../../../../tests/support/render-app';
import { issueToken } from '../../../simulated-server/commands/authentication';
import { createJsonResponse } from '../../../simulated-server/hub/hub-rest-api';

const REDIRECT_RESPONSE = { status: 308, headers: { location: 'https://other.test/' }, body: '' };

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
    expect(readAllValues(platform.secrets)).toContain(token);
    expect(readAllValues(platform.keyValueStore)).not.toContain(token);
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

  test('a server whose login redirects names the redirect', async () => {
    const platform = createMemoryServices();
    addServer(platform);
    platform.network.httpHosts.set(SERVER_URL, () => REDIRECT_RESPONSE);
    await submitForm(platform, 'Home Assistant', SERVER_URL);
    expect(screen.getByText('This address redirects to another one.')).toBeOnTheScreen();
  });

  test('a hub whose token request redirects names the redirect', async () => {
    const { platform, hub } = createHubNetwork();
    platform.network.httpHosts.set(HUB_URL, () => REDIRECT_RESPONSE);
    await submitForm(platform, 'Home Assistant', HUB_URL);
    await logInOnHubPage(hub);
    expect(screen.getByText(/Home Assistant’s address redirects/)).toBeOnTheScreen();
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
