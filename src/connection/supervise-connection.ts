import { probeServer } from '../music-assistant/probe';
import type { PlatformServices } from '../platform/platform-services';
import type { Connection } from './connection-machine';
import { PROBE_INTERVAL_MS } from './probe-connection';
import type { Session } from './session';

const FOREGROUND_PROBE_TIMEOUT_MS = 2000;
/** A longer time without contact means that probes were missed: the process was suspended. */
export const SUSPENSION_THRESHOLD_MS = 1.5 * PROBE_INTERVAL_MS;
const PREFERRED_ROUTE_INTERVAL_MS = 60_000;

/** Reconnects on a return to the foreground or a network change, and leaves a fallback route. */
export function superviseConnection(
  session: Session,
  { appLifecycle, networkMonitor }: Pick<PlatformServices, 'appLifecycle' | 'networkMonitor'>,
) {
  const { connectionActor } = session;
  const getConnection = () => connectionActor.getSnapshot().context.connection;
  const reconnect = () => connectionActor.send({ type: 'reconnect' });
  let connectionType = networkMonitor.getConnectionType();

  /** Keeps the current connection until its replacement is open and authenticated. */
  async function tryPreferredRoute(current: Connection) {
    const controller = new AbortController();
    const closeAttempt = () => controller.abort();
    const preferred = await current.connectPreferredRoute?.(controller.signal).catch(closeAttempt);
    if (!preferred || getConnection() !== current) {
      closeAttempt();
      return;
    }
    connectionActor.send({
      type: 'reconnect',
      connect(signal) {
        signal.addEventListener('abort', closeAttempt);
        return Promise.resolve(preferred);
      },
    });
  }

  async function handleForeground() {
    const connection = getConnection();
    const silenceMs = Date.now() - (session.lastContactAt.getState() ?? 0);
    if (!connection || silenceMs > SUSPENSION_THRESHOLD_MS) {
      reconnect();
    } else if (await probeServer(connection.client, FOREGROUND_PROBE_TIMEOUT_MS)) {
      await tryPreferredRoute(connection);
    } else if (getConnection() === connection) {
      reconnect();
    }
  }

  session.onDispose(
    appLifecycle.subscribe((isActive) => {
      if (isActive) void handleForeground();
    }),
  );

  session.onDispose(
    networkMonitor.subscribe((nextType) => {
      // The first report after launch describes the network and is no change.
      if (connectionType !== 'unknown') reconnect();
      connectionType = nextType;
    }),
  );

  session.onConnection((connection) => {
    if (!connection.connectPreferredRoute) return;
    const timer = setInterval(() => {
      if (appLifecycle.isActive()) void tryPreferredRoute(connection);
    }, PREFERRED_ROUTE_INTERVAL_MS);
    void connection.client.closed.then(() => clearInterval(timer));
  });
}
