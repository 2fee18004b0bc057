import { QueryClient } from '@tanstack/react-query';
import { createActor, waitFor, type ActorRefFrom } from 'xstate';
import { createStore, type StoreApi } from 'zustand';
import type { Hub } from '../home-assistant/hub';
import type { Client } from '../music-assistant/client';
import type { Endpoint } from '../music-assistant/endpoint';
import { ConnectionClosedError } from '../music-assistant/errors';
import type { KeyValueStore } from '../platform/storage';
import type { ToastStore } from '../ui/toast-store';
import { connectionMachine, type Connection, type Connector } from './connection-machine';
import { createPlaybackStore, type PlaybackStore } from './playback-store';
import { probeConnection } from './probe-connection';
import { stopPlaybackClock } from './stop-playback-clock';
import { synchronizePlayback } from './synchronize-playback';

const CATALOG_STALE_TIME_MS = 5 * 60_000;

export interface SessionOptions {
  /** The account's id, or `demo`. */
  id: string;
  isDemo: boolean;
  serverId: string;
  connect: Connector;
  /** Fails with `notLinked` while the account has no Home Assistant. */
  hub: Hub;
  /** Serves cached artwork until the first connection opens. */
  initialEndpoint: Endpoint;
  /** Private to the account. The demo's is in memory. */
  storage: KeyValueStore;
  toasts: ToastStore;
}

/** Everything that belongs to the active account. It is created and disposed with the account. */
export interface Session extends Omit<SessionOptions, 'connect' | 'initialEndpoint'> {
  connectionActor: ActorRefFrom<typeof connectionMachine>;
  /** The route of the current or last connection. */
  endpoint: StoreApi<Endpoint>;
  /** When the server last confirmed contact: at each connection, then by a probe every 20 s. */
  lastContactAt: StoreApi<number | null>;
  playback: PlaybackStore;
  queryClient: QueryClient;
  /** For commands, which must not run later: throws `ConnectionClosedError` while offline. */
  getClient: () => Client;
  /** For reads: resolves once the server is connected. */
  waitForClient: () => Promise<Client>;
  /** Calls `listener` with the current connection, if there is one, and with each later one. */
  onConnection: (listener: (connection: Connection) => void) => void;
  onDispose: (listener: () => void) => void;
  dispose: () => void;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The socket decides what is online, and a read that it interrupted waits for the next one.
        networkMode: 'always',
        retry: (_failureCount, error) => error instanceof ConnectionClosedError,
        retryDelay: 100,
        staleTime: CATALOG_STALE_TIME_MS,
      },
      mutations: { networkMode: 'always', retry: false },
    },
  });
}

export function createSession({ connect, initialEndpoint, ...options }: SessionOptions): Session {
  const connectionActor = createActor(connectionMachine, { input: connect });
  const endpoint = createStore<Endpoint>(() => initialEndpoint);
  const lastContactAt = createStore<number | null>(() => null);
  const playback = createPlaybackStore();
  const queryClient = createQueryClient();
  const connectionListeners: ((connection: Connection) => void)[] = [];
  const disposeListeners: (() => void)[] = [];
  let currentConnection: Connection | null = null;

  function handleConnectionOpened(connection: Connection) {
    endpoint.setState(connection.client.endpoint, true);
    probeConnection(connection.client, () => lastContactAt.setState(Date.now(), true));
    const isCurrent = () => currentConnection === connection;
    // Closing hands a failed load to the machine's backoff.
    synchronizePlayback(connection, playback, isCurrent).catch(connection.client.close);
    // The server does not replay events, so everything read before this connection may be outdated.
    void queryClient.invalidateQueries({}, { cancelRefetch: false });
    for (const listener of connectionListeners) listener(connection);
  }

  function handleConnectionClosed() {
    playback.markOffline();
    playback.updateServerData(stopPlaybackClock);
  }

  function getClient(): Client {
    if (!currentConnection) throw new ConnectionClosedError();
    return currentConnection.client;
  }

  connectionActor.subscribe(({ context: { connection } }) => {
    if (connection === currentConnection) return;
    currentConnection = connection;
    if (connection) handleConnectionOpened(connection);
    else handleConnectionClosed();
  });
  connectionActor.start();
  connectionActor.send({ type: 'connect' });

  return {
    ...options,
    connectionActor,
    endpoint,
    lastContactAt,
    playback,
    queryClient,
    getClient,
    async waitForClient() {
      await waitFor(connectionActor, ({ context }) => context.connection !== null);
      return getClient();
    },
    onConnection(listener) {
      connectionListeners.push(listener);
      if (currentConnection) listener(currentConnection);
    },
    onDispose: (listener) => void disposeListeners.push(listener),
    dispose() {
      for (const listener of disposeListeners) listener();
      connectionActor.send({ type: 'disconnect' });
      connectionActor.stop();
      queryClient.clear();
    },
  };
}
