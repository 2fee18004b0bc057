import { authenticate } from '../../src/music-assistant/authentication';
import { openClient } from '../../src/music-assistant/client';
import type { Endpoint } from '../../src/music-assistant/endpoint';
import type { SocketHost } from '../../dev/stand-ins/memory-network';
import type { TestServer } from '../../dev/server/test-server';

export function createMemoryEndpoint(host: SocketHost): Endpoint {
  return { openSocket: (_path, listener) => host.openSocket(listener), getImageSource: () => null };
}

/** Returns an authenticated connection to an in-memory server. */
export async function connectToServer(server: TestServer, signal?: AbortSignal) {
  const client = await openClient(createMemoryEndpoint(server), signal);
  return { client, user: await authenticate(client, server.token) };
}
