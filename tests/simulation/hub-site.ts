import { attachHub, createTestHub } from '../../dev/hub/test-hub';
import type { HttpRequest } from '../../src/platform/http';
import { addDemoAlarms } from '../../src/simulated-server/hub/demo-hub';
import { advertiseHub, HUB_URL } from '../support/hub-driver';
import { createSite, type SiteDependencies } from './site';

const SERVER_ID = 'apartment';

const sleep = (durationMs: number) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** A 2.11 server behind the ingress of a Home Assistant that has two alarms. */
export function createHubSite(dependencies: SiteDependencies) {
  const { platform, monitor } = dependencies;
  const site = createSite(dependencies, { serverId: SERVER_ID, version: '2.11' });
  const hub = createTestHub(site.unreliableServer);
  addDemoAlarms(hub.state);
  const hubHost = site.createHost(hub);
  hub.socketHosts.set('/api/websocket', hubHost);
  const pendingHttpRequests = new Set<HttpRequest>();

  async function handleRequest(request: HttpRequest) {
    const command = `${request.method ?? 'GET'} ${request.url.slice(HUB_URL.length)}`;
    monitor.checkRequest(SERVER_ID, { command, args: { body: request.body } });
    pendingHttpRequests.add(request);
    const response = hub.handleRequest(request);
    const delayMs = site.latency.drawDelayMs();
    if (delayMs > 0) await sleep(delayMs);
    pendingHttpRequests.delete(request);
    return response;
  }

  attachHub(platform.network, HUB_URL, { ...hub, handleRequest });
  advertiseHub(platform);

  return {
    ...site,
    hub,
    hubHost,
    getPendingUrls: () => [...pendingHttpRequests].map(({ url }) => url),
    createSignIn: () => ({
      serverUrl: HUB_URL,
      authMethod: 'hub',
      usesIngress: true,
      hub: { url: HUB_URL, instanceId: 'home-hub' },
      secrets: {
        hub: { type: 'refreshToken', token: hub.authorization.issueRefreshToken('administrator') },
      },
    }),
  };
}
