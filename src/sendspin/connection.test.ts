import { createTestServer } from '../../dev/server/test-server';
import { nodeCryptography } from '../../tests/support/node-cryptography';
import { openTestClient } from '../../tests/support/sendspin-client';
import { authenticate } from '../music-assistant/authentication';
import { getCapabilities } from '../music-assistant/capabilities';
import { openClient, type Client } from '../music-assistant/client';
import { getSendspinRoute, pairPhonePlayer } from '../music-assistant/sendspin-proxy';
import type { SocketListener } from '../platform/socket';
import { encodeAudioFrame } from '../simulated-server/sendspin/queue-streamer';
import { addSendspinHost } from '../simulated-server/sendspin/sendspin-host';
import { IncompatibleServerError } from './errors';

const PCM_FORMAT = { codec: 'pcm', sample_rate: 48_000, channels: 2, bit_depth: 16 };

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

const deliverMessages = () => jest.advanceTimersByTimeAsync(10);

/** A client on the simulated server. `wire` holds its socket's listener and the last frame. */
async function connectToSimulatedServer({ shouldPair = true } = {}) {
  const server = createTestServer();
  const host = addSendspinHost(server, () => Promise.resolve(nodeCryptography));
  const wire = { listener: null! as SocketListener, lastFrame: null, isDelivering: true };
  const apiClient = await openClient({
    getImageSource: () => null,
    openSocket(path, listener) {
      if (path === '/ws') return server.openSocket(listener);
      wire.listener = listener;
      return host.openSocket({
        ...listener,
        onMessage(data) {
          wire.lastFrame = data;
          if (wire.isDelivering) listener.onMessage(data);
        },
      });
    },
  });
  await authenticate(apiClient, server.token);
  const client = await openTestClient({
    ...getSendspinRoute(apiClient),
    pair: (_clientId, token) => shouldPair && pairPhonePlayer(apiClient, token),
  });
  await deliverMessages();
  return { ...client, server, host, wire, channel: [...host.peerConnections][0]!.channel };
}

/** A client whose peer is the test. `sentMessages` holds the text that it sent, parsed. */
async function connectToScript(options) {
  const sentMessages: object[] = [];
  let listener: SocketListener;
  const client = await openTestClient({
    ...options,
    openSocket(socketListener) {
      listener = socketListener;
      return { send: (text) => sentMessages.push(JSON.parse(text)), close: () => undefined };
    },
  });
  listener!.onOpen!();
  const receiveMessage = (type, payload) => listener.onMessage(JSON.stringify({ type, payload }));
  return { ...client, sentMessages, receiveMessage, receiveData: listener!.onMessage };
}

describe('an encrypted stream', () => {
  const faults = {
    'a corrupt frame': async ({ channel, wire }) => {
      wire.isDelivering = false;
      channel.sendFrame(encodeAudioFrame(0, new Uint8Array(400)));
      await deliverMessages();
      new Uint8Array(wire.lastFrame)[20]! ^= 1;
      wire.listener.onMessage(wire.lastFrame);
    },
    'a replayed frame': ({ wire }) => wire.listener.onMessage(wire.lastFrame),
    'an empty frame': ({ wire }) => wire.listener.onMessage(new ArrayBuffer(0)),
    'an oversized frame': ({ channel }) =>
      channel.sendFrame(encodeAudioFrame(0, new Uint8Array(70_000))),
    'an endless fragmented message': ({ channel }) => {
      channel.sendFrame(Uint8Array.of(1, 2, 4));
      const fragment = new Uint8Array(60_000).fill(1, 0, 1);
      for (let count = 0; count < 20; count += 1) channel.sendFrame(fragment);
    },
    'unencrypted text': ({ wire }) => wire.listener.onMessage('{"type":"stream/end"}'),
    'a partial PCM frame': ({ channel }) =>
      channel.sendFrame(encodeAudioFrame(0, new Uint8Array(3))),
    'a volume above 100': ({ channel }) =>
      channel.sendMessage('server/command', { player: { volume: 101 } }),
    'a format that was not offered': ({ channel }) =>
      channel.sendMessage('stream/start', { player: { ...PCM_FORMAT, sample_rate: 44_100 } }),
  };

  test.each(Object.keys(faults))('closes cleanly after %s', async (name) => {
    const client = await connectToSimulatedServer();
    client.channel.sendMessage('stream/start', { player: PCM_FORMAT });
    await deliverMessages();

    await faults[name](client);
    await deliverMessages();

    expect(client.errors).toHaveLength(1);
    expect(client.chunks).toEqual([]);
    expect(client.host.peerConnections.size).toBe(0);
    client.server.dispose();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('ignores unknown messages, unknown frames and the end of another role’s stream', async () => {
    const { channel, events, errors } = await connectToSimulatedServer();

    channel.sendMessage('stream/start', { player: PCM_FORMAT });
    channel.sendMessage('server/future', { value: 1 });
    channel.sendFrame(Uint8Array.of(200, 1));
    channel.sendMessage('stream/end', { roles: ['visualizer'] });
    await deliverMessages();

    expect(events).toEqual(['ready', 'streamStart']);
    expect(errors).toEqual([]);
  });

  test('is refused from a server that has not paired', async () => {
    const { channel, events, errors } = await connectToSimulatedServer({ shouldPair: false });

    channel.sendMessage('server/activate', { active_roles: ['player@v1'] });
    await deliverMessages();

    expect(events).toEqual([]);
    expect(errors[0]!.message).toContain('pairing_required');
  });

  test('is unpaired at the server’s request', async () => {
    const { channel, secureStore } = await connectToSimulatedServer();

    channel.sendMessage('server/unpair');
    await deliverMessages();

    expect(JSON.parse((await secureStore.get('sendspin.identity'))!).pairings).toEqual([]);
  });

  test('fails when the socket stays open but silent', async () => {
    const { wire, errors } = await connectToSimulatedServer();

    wire.isDelivering = false;
    await jest.advanceTimersByTimeAsync(12_000);

    expect(errors[0]!.message).toContain('sent nothing');
  });
});

test('a refused protocol version is not a failure to retry', async () => {
  const { receiveMessage, errors } = await connectToScript({});

  receiveMessage('server/error', { reason: 'unsupported_version' });

  expect(errors[0]).toBeInstanceOf(IncompatibleServerError);
});

test('the plain dialect has the client speak first, and a 9-byte audio header', async () => {
  const client = await connectToScript({ isEncrypted: false });

  client.receiveMessage('server/hello', { active_roles: ['player@v1'] });
  client.receiveMessage('stream/start', { player: PCM_FORMAT });
  client.receiveData(Uint8Array.of(4, 0, 0, 0, 1, 0, 0, 0, 5, 1, 2, 3, 4).buffer);

  expect(client.sentMessages[0]).toMatchObject({
    type: 'client/hello',
    payload: { client_id: client.clientId, version: 1 },
  });
  expect(client.chunks).toMatchObject([{ timestampUs: 2 ** 32 + 5, frameCount: 1 }]);
});

test.each([
  [133, { type: 'auth', ingress_client_key: 'key' }],
  [65, { type: 'client/init' }],
  [31, { type: 'client/hello' }],
])('through ingress, the first message to schema %d is %j', async (schemaVersion, expected) => {
  const apiClient = {
    endpoint: { ingressClientKey: 'key' },
    capabilities: getCapabilities(schemaVersion),
  } as Client;

  const { sentMessages } = await connectToScript(getSendspinRoute(apiClient));

  expect(sentMessages).toMatchObject([expected]);
});
