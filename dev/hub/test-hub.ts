import type { HttpRequest } from '../../src/platform/http';
import { createSimulatedHub } from '../../src/simulated-server/hub/create-hub';
import { createHubState } from '../../src/simulated-server/hub/hub-state';
import type { TestServer } from '../server/test-server';
import type { createMemoryNetwork, SocketHost } from '../stand-ins/memory-network';
import { createAuthorization } from './authorization';
import { createSupervisor, INGRESS_PATH } from './supervisor';

/** The simulated hub with sign-in, a Supervisor that runs `server` as an add-on, and the cloud. */
export function createTestHub(server: TestServer, sendspinHost?: SocketHost) {
  const timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const hub = createSimulatedHub(createHubState(server, timeZone));
  const authorization = createAuthorization(hub.state);
  const supervisor = createSupervisor(server);
  const cloud = {
    active_subscription: true,
    remote_domain: 'hub.example.test',
    prefs: { remote_enabled: false },
  };

  hub.commands['supervisor/api'] = (_state, fields) => supervisor.handleCall(fields);
  hub.commands['cloud/status'] = () => cloud;

  const socketHosts = new Map<string, SocketHost>([
    ['/api/websocket', hub],
    [`${INGRESS_PATH}/ws`, supervisor.apiHost],
  ]);
  if (sendspinHost)
    socketHosts.set(`${INGRESS_PATH}/sendspin`, supervisor.createSendspinProxy(sendspinHost));

  return {
    ...hub,
    /** By path. */
    socketHosts,
    authorization,
    supervisor,
    cloud,
    handleRequest: (request: HttpRequest) =>
      authorization.handleRequest(request) ?? hub.handleRequest(request),
    closeConnections: () => {
      for (const connection of hub.connections) connection.close();
    },
  };
}

export type TestHub = ReturnType<typeof createTestHub>;

/** Makes `hub` reachable at `baseUrl`. Returns a function that removes it from that address. */
export function attachHub(
  network: ReturnType<typeof createMemoryNetwork>,
  baseUrl: string,
  hub: TestHub,
) {
  const socketBaseUrl = baseUrl.replace(/^http/, 'ws');
  network.httpHosts.set(baseUrl, hub.handleRequest);
  for (const [path, host] of hub.socketHosts) network.hosts.set(socketBaseUrl + path, host);

  return () => {
    network.httpHosts.delete(baseUrl);
    for (const path of hub.socketHosts.keys()) network.hosts.delete(socketBaseUrl + path);
    hub.closeConnections();
  };
}
