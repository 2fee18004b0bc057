import { SERVICE_TYPE } from '../../src/music-assistant/discovery';
import { adaptWebSocket } from '../../src/platform/adapt-web-socket';
import type { PlatformServices } from '../../src/platform/platform-services';
import { sendFetchRequest } from '../../src/platform/send-fetch-request';
import type { SocketFactory } from '../../src/platform/socket';
import type { KeyValueStore } from '../../src/platform/storage';
import { createPreviewPeerFactory } from '../remote-access/preview-peer';
import { storeCookieHeader } from './browser-cookie';
import { browserLifecycle, browserNetworkMonitor } from './browser-device';
import { BrowserAuthorizationFrame } from './BrowserAuthorizationFrame';
import { BrowserCachedImage } from './BrowserCachedImage';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createMemoryLocalNetwork } from './memory-local-network';
import { createMemoryServices, createSecureStore } from './memory-services';

function adaptWebStorage(storage: Storage): KeyValueStore {
  return {
    get: (key) => storage.getItem(key) ?? undefined,
    set: (key, value) => storage.setItem(key, value),
    remove: (key) => storage.removeItem(key),
    getKeys: () => Object.keys(storage),
  };
}

/**
 * A browser has no multicast DNS. With `?advertise=<port>`, it finds a server on that local port.
 * `?denyLocalNetwork` denies the permission.
 */
function createBrowserLocalNetwork() {
  const localNetwork = createMemoryLocalNetwork();
  const parameters = new URLSearchParams(location.search);
  if (parameters.has('denyLocalNetwork')) localNetwork.state.access = 'denied';
  const port = Number(parameters.get('advertise'));
  const attributes = { server_version: '2.11.3' };
  const service = { name: 'simulated', addresses: ['127.0.0.1'], port, attributes };
  if (port) localNetwork.advertiseServices(SERVICE_TYPE, [service]);
  return localNetwork;
}

/** `npm run dev` forwards this path to its stand-in. `?signaling=<port>` selects another local port. */
function getSignalingUrl(): string {
  const port = Number(new URLSearchParams(location.search).get('signaling'));
  return `ws://${port ? `127.0.0.1:${port}` : location.host}/signaling`;
}

const openSocket: SocketFactory = (url, listener, headers) => {
  storeCookieHeader(headers);
  return adaptWebSocket(new WebSocket(url), listener);
};

/** The preview's services. A browser cannot add request headers to a socket or an image. */
export function createBrowserServices() {
  const signalingUrl = getSignalingUrl();
  return {
    ...createMemoryServices(),
    deviceName: 'Preview',
    keyValueStore: adaptWebStorage(localStorage),
    secureStore: createSecureStore(adaptWebStorage(sessionStorage)),
    openSocket,
    signalingUrl,
    loadWebRtc: () => Promise.resolve(createPreviewPeerFactory(signalingUrl, openSocket)),
    sendHttpRequest: sendFetchRequest,
    appLifecycle: browserLifecycle,
    networkMonitor: browserNetworkMonitor,
    loadAudio: async () => (await import('./browser-audio')).browserAudio,
    routePicker: { openDialog: () => alert('On a phone, the system’s output picker opens here.') },
    localNetwork: createBrowserLocalNetwork(),
    shareText: (text) => navigator.clipboard.writeText(text),
    AuthorizationBrowser: BrowserAuthorizationFrame,
    TimePicker: BrowserTimePicker,
    CachedImage: BrowserCachedImage,
  } satisfies PlatformServices;
}
