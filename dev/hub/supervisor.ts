import * as v from 'valibot';
import type { Socket, SocketListener } from '../../src/platform/socket';
import { issueToken } from '../../src/simulated-server/commands/authentication';
import type { TestServer } from '../server/test-server';

export const INGRESS_PATH = '/api/hassio_ingress/ingress-token';
const SESSION_LIFETIME_MS = 15 * 60_000;

const callSchema = v.object({
  endpoint: v.string(),
  data: v.optional(v.object({ session: v.string() })),
});

/** Stands in for the Supervisor, which runs `server` as an add-on behind its ingress proxy. */
export function createSupervisor(server: TestServer) {
  const expiryTimesBySession = new Map<string, number>();
  const addOn = { isInstalled: true, state: 'started' };

  function renewSession(session = ''): boolean {
    if ((expiryTimesBySession.get(session) ?? 0) <= Date.now()) return false;
    expiryTimesBySession.set(session, Date.now() + SESSION_LIFETIME_MS);
    return true;
  }

  function handleCall(fields: unknown) {
    const { endpoint, data } = v.parse(callSchema, fields);
    if (endpoint === '/addons/d5369777_music_assistant/info' && addOn.isInstalled)
      return { state: addOn.state, ingress_url: `${INGRESS_PATH}/` };
    if (endpoint === '/ingress/validate_session' && renewSession(data?.session)) return {};
    if (endpoint !== '/ingress/session') throw new Error(`The call to "${endpoint}" failed.`);

    const session = server.createId('ingress-session');
    expiryTimesBySession.set(session, Date.now() + SESSION_LIFETIME_MS);
    return { session };
  }

  const acceptCookie = (cookie = '') => renewSession(/ingress_session=([\w-]+)/.exec(cookie)?.[1]);

  /** Like the real proxy, it opens the socket also for a refused cookie, and then closes it. */
  function openSocket(listener: SocketListener, cookie?: string): Socket {
    if (!acceptCookie(cookie)) {
      void Promise.resolve().then(() => listener.onClose(''));
      return { send: () => undefined, close: () => undefined };
    }
    const socket = server.openSocket(listener);
    const connection = [...server.connections].at(-1);
    const user = server.state.users[0]?.user;
    if (connection && user)
      connection.authentication = { user, token: issueToken(server, user.user_id, '', false) };
    return socket;
  }

  return {
    addOn,
    handleCall,
    acceptCookie,
    openSocket,
    expireSessions: () => expiryTimesBySession.clear(),
  };
}
