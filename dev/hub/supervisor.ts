import * as v from 'valibot';
import type { Socket } from '../../src/platform/socket';
import { issueToken } from '../../src/simulated-server/commands/authentication';
import type { TestServer } from '../server/test-server';
import type { SocketHost } from '../stand-ins/memory-network';

export const INGRESS_PATH = '/api/hassio_ingress/ingress-token';
const SESSION_LIFETIME_MS = 15 * 60_000;
const SESSION_COOKIE_PATTERN = /(?:^|; )ingress_session=([\w-]+)/;

const callSchema = v.object({
  endpoint: v.string(),
  data: v.optional(v.object({ session: v.string() })),
});

const sendspinAuthSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ ingress_client_key: v.string() }),
);

/** Stands in for the Supervisor, which runs `server` as an add-on behind its ingress proxy. */
export function createSupervisor(server: TestServer) {
  const expiryTimesBySession = new Map<string, number>();
  const tokensByClientKey = new Map<string, string>();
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

  const acceptCookie = (cookie = '') => renewSession(SESSION_COOKIE_PATTERN.exec(cookie)?.[1]);

  /** Like the real proxy, it opens the socket also for a refused cookie, and then closes it. */
  function requireSession(openSocket: SocketHost['openSocket']): SocketHost {
    return {
      openSocket(listener, request) {
        if (acceptCookie(request?.headers?.Cookie)) return openSocket(listener, request);
        void Promise.resolve().then(() => listener.onClose(''));
        return { send: () => undefined, close: () => undefined };
      },
    };
  }

  const apiHost = requireSession((listener, request) => {
    const socket = server.openSocket(listener);
    const connection = [...server.connections].at(-1);
    const user = server.state.users[0]?.user;
    if (connection && user) {
      connection.authentication = { user, token: issueToken(server, user.user_id, '', false) };
      const clientKey = new URL(request?.url ?? '').searchParams.get('ingress_client_key') ?? '';
      tokensByClientKey.set(clientKey, connection.authentication.token.token);
    }
    return socket;
  });

  /** The first message must name the key of an API socket, whose user the player then belongs to. */
  const createSendspinProxy = (sendspinHost: SocketHost) =>
    requireSession((listener) => {
      const socket = sendspinHost.openSocket(listener);
      const send: Socket['send'] = (data) => {
        const message = v.safeParse(sendspinAuthSchema, data);
        const token = message.success && tokensByClientKey.get(message.output.ingress_client_key);
        socket.send(token ? JSON.stringify({ type: 'auth', token }) : data);
      };
      return { ...socket, send };
    });

  return {
    addOn,
    handleCall,
    acceptCookie,
    apiHost,
    createSendspinProxy,
    expireSessions: () => expiryTimesBySession.clear(),
  };
}
