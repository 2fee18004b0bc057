import { act, fireEvent, screen } from '@testing-library/react-native';
import type { HubUsername } from '../../dev/hub/authorization';
import { attachHub, createTestHub, type TestHub } from '../../dev/hub/test-hub';
import { createTestServer } from '../../dev/server/test-server';
import { createMemoryServices } from '../../dev/stand-ins/memory-services';
import { HUB_SERVICE_TYPE } from '../../src/home-assistant/discovery';
import type { HubLink } from '../../src/home-assistant/hub-link';
import { advanceTime, launchApp, type TestPlatform } from './render-app';

export const HUB_HOST = '192.168.1.10';
export const HUB_URL = `http://${HUB_HOST}:8123`;
export const CLOUD_URL = 'https://hub.example.test';

/** Advertises a hub with this instance id at `HUB_URL`. */
export function advertiseHub(platform: TestPlatform, uuid = 'home-hub') {
  const service = { name: 'Home', addresses: [HUB_HOST], port: 8123, attributes: { uuid } };
  platform.localNetwork.advertiseServices(HUB_SERVICE_TYPE, [service]);
}

/** A phone on a network with a hub that runs the server as an add-on. */
export function createHubNetwork(platform = createMemoryServices(), server = createTestServer()) {
  const hub = createTestHub(server);
  const detachHub = attachHub(platform.network, HUB_URL, hub);
  advertiseHub(platform);
  return { platform, server, hub, detachHub };
}

export async function redirectBrowser(getRedirectUrl: (pageUrl: string) => string) {
  const browser = screen.getByTestId('browser');
  await fireEvent(browser, 'redirect', getRedirectUrl(browser.props.url));
  await advanceTime(1000);
}

export function logInOnHubPage(hub: TestHub, username: HubUsername = 'administrator') {
  return redirectBrowser((pageUrl) => hub.authorization.completeSignIn(pageUrl, username));
}

export const getAccount = (services) => services.accounts.store.getState().accounts[0];
export const getConnection = (services) =>
  services.accounts.store.getState().session?.connectionActor.getSnapshot().context.connection;

export async function openEditScreen(services) {
  const params = { accountId: getAccount(services).id };
  await act(() => services.navigator.openModal({ name: 'editAccount', params }));
  await advanceTime();
}

interface HubAppOptions {
  link?: HubLink;
  username?: HubUsername;
  /** Changes the hub or its server before the app connects. */
  prepareHub?: (hub: TestHub) => void;
}

/** Starts the app with one account, connected through the hub's ingress. */
export async function launchHubApp({
  link = { url: HUB_URL, instanceId: 'home-hub' },
  username = 'administrator',
  prepareHub,
}: HubAppOptions = {}) {
  const network = createHubNetwork();
  const { platform, server, hub } = network;
  prepareHub?.(hub);

  const { services } = await launchApp(platform);
  const token = hub.authorization.issueRefreshToken(username);
  await act(() =>
    services.accounts.addAccount({
      label: 'Music Assistant',
      serverId: server.state.info.server_id,
      serverUrl: HUB_URL,
      authMethod: 'hub',
      username: 'listener',
      usesIngress: true,
      hub: link,
      secrets: { hub: { type: 'refreshToken', token } },
    }),
  );
  await advanceTime();
  return { ...network, services, session: services.accounts.store.getState().session! };
}
