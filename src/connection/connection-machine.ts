import { assign, fromCallback, setup } from 'xstate';
import type { User } from '../music-assistant/authentication';
import type { Client } from '../music-assistant/client';
import { HandshakeError } from '../music-assistant/errors';

/** How Settings names a route to the server. */
export interface RouteDescription {
  /** Contains no address, because the diagnostics report includes it. */
  title: string;
  address: string;
}

export interface Connection {
  client: Client;
  user: User;
  /** The token that authenticated `client`. Absent on a route that identifies the user itself. */
  token?: string;
  /** Absent in the demo. */
  route?: RouteDescription;
  /** Present on a fallback route. Connects through the routes that the account prefers to it. */
  connectPreferredRoute?: Connector;
}

/** Opens and authenticates a client. Aborting `signal` must close every socket that it opened. */
export type Connector = (signal: AbortSignal) => Promise<Connection>;

export type ConnectionStatus =
  'disconnected' | 'connecting' | 'connected' | 'reconnecting' | 'needsSignIn';

const INITIAL_RETRY_DELAYS_MS = [1000, 2000, 4000, 8000];
const STEADY_RETRY_DELAY_MS = 30_000;

export function getRetryDelayMs(failureCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[failureCount - 1] ?? STEADY_RETRY_DELAY_MS;
}

interface ConnectionContext {
  connect: Connector;
  connection: Connection | null;
  /** Attempts and connections that have failed since the last success. */
  failureCount: number;
  lastError: unknown;
}

type ConnectionEvent =
  /** Starts an attempt unless a socket is opening or open. */
  | { type: 'connect' }
  /** Closes any socket and starts an attempt, through `connect` if given. Restarts the backoff. */
  | { type: 'reconnect'; connect?: Connector }
  | { type: 'disconnect' }
  | { type: 'opened'; connection: Connection }
  | { type: 'failed'; error: unknown };

/** Owns one socket from the attempt to its close. Leaving the invoking state closes the socket. */
const socketActor = fromCallback<ConnectionEvent, { connect: Connector }>(({ input, sendBack }) => {
  const controller = new AbortController();
  void input
    .connect(controller.signal)
    .then((connection) => {
      sendBack({ type: 'opened', connection });
      return connection.client.closed;
    })
    .catch((error: unknown) => error)
    .then((error) => sendBack({ type: 'failed', error }));
  return () => controller.abort();
});

export const connectionMachine = setup({
  // eslint-disable-next-line @typescript-eslint/no-unnecessary-type-assertion -- XState infers the machine's types from this assertion.
  types: {} as { context: ConnectionContext; events: ConnectionEvent; input: Connector },
  actors: { socketActor },
  actions: {
    // One failure is usually the socket that the system closed in the background, which is no
    // outage to report. After several, the status stays `reconnecting` during the new attempt.
    restartBackoff: assign({ failureCount: ({ context }) => (context.failureCount > 1 ? 1 : 0) }),
  },
  delays: {
    retryDelay: ({ context }) => getRetryDelayMs(context.failureCount),
  },
}).createMachine({
  id: 'connection',
  context: ({ input }) => ({ connect: input, connection: null, failureCount: 0, lastError: null }),
  initial: 'disconnected',
  on: { disconnect: '.disconnected' },
  states: {
    disconnected: { on: { connect: 'active' } },
    active: {
      invoke: {
        src: 'socketActor',
        input: ({ context, event }) => ({
          connect: (event.type === 'reconnect' ? event.connect : undefined) ?? context.connect,
        }),
      },
      exit: assign({ connection: null }),
      initial: 'opening',
      states: {
        opening: {
          on: {
            opened: {
              target: 'open',
              actions: assign(({ event }) => ({
                connection: event.connection,
                failureCount: 0,
                lastError: null,
              })),
            },
          },
        },
        open: {},
      },
      on: {
        reconnect: { target: 'active', reenter: true, actions: 'restartBackoff' },
        failed: [
          {
            guard: ({ event: { error } }) =>
              error instanceof HandshakeError && error.failure === 'invalidToken',
            target: 'needsSignIn',
          },
          {
            target: 'waitingToRetry',
            actions: assign(({ context, event }) => ({
              failureCount: context.failureCount + 1,
              lastError: event.error,
            })),
          },
        ],
      },
    },
    waitingToRetry: {
      after: { retryDelay: 'active' },
      on: { connect: 'active', reconnect: { target: 'active', actions: 'restartBackoff' } },
    },
    needsSignIn: { on: { connect: { target: 'active', actions: 'restartBackoff' } } },
  },
});

type ConnectionSnapshot = ReturnType<typeof connectionMachine.getInitialSnapshot>;

export function getConnectionStatus(snapshot: ConnectionSnapshot): ConnectionStatus {
  if (snapshot.matches('disconnected')) return 'disconnected';
  if (snapshot.matches('needsSignIn')) return 'needsSignIn';
  if (snapshot.context.connection) return 'connected';
  return snapshot.context.failureCount === 0 ? 'connecting' : 'reconnecting';
}
