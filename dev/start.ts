import { createServer } from 'vite';
import { addDemoActivity } from '../src/simulated-server/demo/demo-activity';
import { DEMO_CREDENTIALS, startDemoPlayback } from '../src/simulated-server/demo/demo-server';
import { addDemoAlarms } from '../src/simulated-server/hub/demo-hub';
import { addSendspinHost } from '../src/simulated-server/sendspin/sendspin-host';
import { listenAsHub } from './hub/listen-as-hub';
import { createTestHub } from './hub/test-hub';
import { startPreviewGateway } from './remote-access/preview-gateway';
import { listenOnLoopback } from './server/listen-on-loopback';
import { createTestServer } from './server/test-server';
import { portableCryptography } from './stand-ins/portable-cryptography';

/** Not 8095, where a real server may be running. */
const PREFERRED_SERVER_PORT = 18095;
const PREFERRED_HUB_PORT = 18123;

async function startDevelopmentServers() {
  const server = createTestServer();
  addDemoActivity(server.state);
  startDemoPlayback(server);
  const listener = await listenOnLoopback(server, PREFERRED_SERVER_PORT).catch(() =>
    listenOnLoopback(server),
  );
  const sendspinHost = addSendspinHost(server, () => Promise.resolve(portableCryptography));
  listener.socketHosts.set('/sendspin', sendspinHost);
  const hub = createTestHub(server, sendspinHost);
  addDemoAlarms(hub.state);
  const hubListener = await listenAsHub(hub, PREFERRED_HUB_PORT).catch(() => listenAsHub(hub));
  const { remoteId } = startPreviewGateway(server, listener.socketHosts);
  const proxy = { '/signaling': { target: listener.url, ws: true } };
  const preview = await (await createServer({ server: { proxy } })).listen();

  console.log(`
  App preview       ${preview.resolvedUrls?.local[0] ?? ''}
  Simulated server  ${listener.url}
  Sign in           ${DEMO_CREDENTIALS.username} / ${DEMO_CREDENTIALS.password}
  or with a token   ${server.token}
  Remote ID         ${remoteId} (under Away from home)
  Simulated hub     ${hubListener.url} (sign in with Home Assistant)
`);
}

void startDevelopmentServers();
