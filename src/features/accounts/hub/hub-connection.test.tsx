import { act, screen } from '@testing-library/react-native';
import { INGRESS_PATH } from '../../../../dev/hub/supervisor';
import { attachHub, createTestHub } from '../../../../dev/hub/test-hub';
import { createTestServer } from '../../../../dev/server/test-server';
import {
  advertiseHub,
  getAccount,
  getConnection,
  openEditScreen,
  CLOUD_URL,
  HUB_HOST,
  HUB_URL,
  launchHubApp,
  logInOnHubPage,
} from '../../../../tests/support/hub-driver';
import { nodeCryptography } from '../../../../tests/support/node-cryptography';
import { advanceTime, launchApp, press, typeText } from '../../../../tests/support/render-app';
import { HUB_SERVICE_TYPE } from '../../../home-assistant/discovery';
import { getImageSource } from '../../../music-assistant/images';
import { addSendspinHost } from '../../../simulated-server/sendspin/sendspin-host';

function getCoverSource(session) {
  const image = { path: '', provider: 'builtin', isRemote: false, proxyId: 'tide' };
  return getImageSource(session.endpoint.getState(), image, 160) as { uri; headers };
}

/** Puts another hub at the same address, and clears the record of requests. */
async function replaceHub(platform, detachHub) {
  await act(detachHub);
  attachHub(platform.network, HUB_URL, createTestHub(createTestServer()));
  advertiseHub(platform, 'other-hub');
  platform.network.attempts.length = 0;
  platform.network.httpRequests.length = 0;
}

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
    await replaceHub(platform, detachHub);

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

describe('a hub that was not advertised at sign-in', () => {
  const launchUnidentifiedHubApp = () => launchHubApp({ link: { url: HUB_URL } });

  test('sends nothing to a different hub once its own id has been observed', async () => {
    const { platform, detachHub } = await launchUnidentifiedHubApp();
    await replaceHub(platform, detachHub);

    await advanceTime(60_000);

    expect([...platform.network.attempts, ...platform.network.httpRequests]).toEqual([]);
  });

  test('still connects through a VPN, where no hub is advertised', async () => {
    const { platform, hub, services } = await launchUnidentifiedHubApp();
    platform.localNetwork.advertiseServices(HUB_SERVICE_TYPE, []);

    await act(hub.closeConnections);
    await advanceTime(5000);

    expect(getConnection(services)).toBeTruthy();
  });
});
