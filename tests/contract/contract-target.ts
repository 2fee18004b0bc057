import WebSocket from 'ws';
import { listenOnLoopback } from '../../dev/server/listen-on-loopback';
import { createTestServer } from '../../dev/server/test-server';
import { authenticate } from '../../src/music-assistant/authentication';
import { openClient, type Client } from '../../src/music-assistant/client';
import { createHttpEndpoint } from '../../src/music-assistant/endpoint';
import { getPlayers } from '../../src/music-assistant/player-commands';
import { adaptWebSocket } from '../../src/platform/adapt-web-socket';
import type { SocketFactory } from '../../src/platform/socket';
import { DEMO_CREDENTIALS } from '../../src/simulated-server/demo/demo-server';
import { addSendspinHost } from '../../src/simulated-server/sendspin/sendspin-host';
import { nodeCryptography } from '../support/node-cryptography';

const { env } = process;
const realServerUrl = env.MUSIC_ASSISTANT_URL;

const playerNames = realServerUrl
  ? (env.MUSIC_ASSISTANT_PLAYERS?.split(',') ?? [])
  : ['Kitchen', 'Living room', 'Study'];

export const credentials = realServerUrl
  ? { username: env.MUSIC_ASSISTANT_USERNAME ?? '', password: env.MUSIC_ASSISTANT_PASSWORD ?? '' }
  : DEMO_CREDENTIALS;

/** For tests that play. On a real server they need three players in `MUSIC_ASSISTANT_PLAYERS`. */
export const describeWithPlayers = playerNames.length >= 3 ? describe : describe.skip;
export const describeWithPassword = credentials.password ? describe : describe.skip;

const openNodeSocket: SocketFactory = (url, listener, headers) => {
  const webSocket = new WebSocket(url, { headers });
  // `ws` throws on an error that has no listener. The close event that follows reports it.
  webSocket.on('error', () => undefined);
  return adaptWebSocket(webSocket as unknown as globalThis.WebSocket, listener);
};

/** Polls `getValue` until it is truthy, because a real server acts after it has replied. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await new Promise((resolve) => setTimeout(resolve, realServerUrl ? 100 : 5));
  }
  throw new Error(`The condition was false for ${timeoutMs} ms: ${getValue.toString()}`);
}

/**
 * Connects the calling file's tests to the server in `MUSIC_ASSISTANT_URL`, or else to a simulated
 * server on loopback. The members are set before each test.
 */
export function setUpContractTarget({ hasSendspin = false } = {}) {
  let listener: Awaited<ReturnType<typeof listenOnLoopback>> | undefined;
  let controller: AbortController;

  const target = {
    url: realServerUrl ?? '',
    token: env.MUSIC_ASSISTANT_TOKEN ?? '',
    /** An authenticated client. */
    client: undefined as unknown as Client,
    /** The only players that tests may use, in the configured order. */
    playerIds: [] as string[],
    /** Opens a client that is not authenticated. It is closed after the test. */
    openClient: () => openClient(createHttpEndpoint(target.url, openNodeSocket), controller.signal),
  };

  beforeAll(async () => {
    if (realServerUrl) return;
    const server = createTestServer();
    listener = await listenOnLoopback(server);
    if (hasSendspin) {
      listener.socketHosts.set(
        '/sendspin',
        addSendspinHost(server, () => Promise.resolve(nodeCryptography)),
      );
    }
    Object.assign(target, { url: listener.url, token: server.token });
  });

  beforeEach(async () => {
    controller = new AbortController();
    target.client = await target.openClient();
    await authenticate(target.client, target.token);
    const players = await getPlayers(target.client);
    target.playerIds = playerNames.map((name) => {
      const player = players.find((candidate) => candidate.name === name.trim());
      if (!player)
        throw new Error(`MUSIC_ASSISTANT_PLAYERS names "${name}", which the server does not list.`);
      return player.id;
    });
  });

  afterEach(() => controller.abort());
  afterAll(() => listener?.close());
  return target;
}
