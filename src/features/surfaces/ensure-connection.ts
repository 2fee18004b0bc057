import { getConnectionStatus } from '../../connection/connection-machine';
import type { Session } from '../../connection/session';
import { SUSPENSION_THRESHOLD_MS } from '../../connection/supervise-connection';
import { waitUntil } from '../../connection/wait-until';
import { probeServer } from '../../music-assistant/probe';
import { subscribeToSession } from './subscribe-to-session';

const PROBE_TIMEOUT_MS = 2000;

/** The system can close the socket of a suspended app without a close event. */
async function replaceUnresponsiveConnection(session: Session) {
  const getConnection = () => session.connectionActor.getSnapshot().context.connection;
  const connection = getConnection();
  if (!connection) return;
  const silenceMs = Date.now() - (session.lastContactAt.getState() ?? 0);
  const isOpen =
    silenceMs <= SUSPENSION_THRESHOLD_MS &&
    (await probeServer(connection.client, PROBE_TIMEOUT_MS));
  if (!isOpen && getConnection() === connection)
    session.connectionActor.send({ type: 'reconnect' });
}

/** Connects without backoff. Resolves to false when the attempt fails or `deadline` passes. */
export async function ensureConnection(
  session: Session,
  { deadline, isAppActive }: { deadline: number; isAppActive: boolean },
): Promise<boolean> {
  const { connectionActor, playback } = session;
  if (getConnectionStatus(connectionActor.getSnapshot()) === 'needsSignIn') return false;
  if (!isAppActive) await replaceUnresponsiveConnection(session);
  if (connectionActor.getSnapshot().matches('waitingToRetry')) {
    connectionActor.send({ type: 'connect' });
  }

  await waitUntil(
    (listener) => subscribeToSession(session, listener),
    () => playback.getState().isLive || !connectionActor.getSnapshot().matches('active'),
    deadline - Date.now(),
  );
  return playback.getState().isLive;
}
