import { createTestServer, type TestServerOptions } from '../../dev/server/test-server';
import { createSession, type Session } from '../../src/connection/session';
import { authenticate } from '../../src/music-assistant/authentication';
import { openClient } from '../../src/music-assistant/client';
import type { Endpoint } from '../../src/music-assistant/endpoint';
import { createMemoryStore } from '../../src/storage/memory-store';
import { createToastStore } from '../../src/ui/toast-store';
import { createMemoryEndpoint } from './connect-client';

const openSessions: Session[] = [];

afterEach(() => {
  for (const session of openSessions.splice(0)) {
    session.toasts.hideToast();
    session.dispose();
  }
});

/** A session without screens. It is disposed after the test. */
export function openSession(endpoint: Endpoint, token: string): Session {
  const session = createSession({
    id: 'account',
    isDemo: false,
    serverId: 'test-server',
    async connect(signal) {
      const client = await openClient(endpoint, signal);
      return { client, token, user: await authenticate(client, token) };
    },
    initialEndpoint: endpoint,
    storage: createMemoryStore(),
    toasts: createToastStore(),
  });
  openSessions.push(session);
  return session;
}

/** A session on a new simulated server, with its players loaded. It needs fake timers. */
export async function openSimulatedSession(
  prepareServer: (server: ReturnType<typeof createTestServer>) => void,
  options?: TestServerOptions,
) {
  const server = createTestServer(options);
  prepareServer(server);
  const session = openSession(createMemoryEndpoint(server), server.token);
  await jest.advanceTimersByTimeAsync(100);
  return { server, session };
}
