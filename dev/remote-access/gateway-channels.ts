import type { Socket, SocketListener } from '../../src/platform/socket';
import { readImage } from '../server/listen-on-loopback';
import type { TestServer } from '../server/test-server';
import type { SocketHost } from '../stand-ins/memory-network';

const CHUNK_BYTES = 64 * 1024;
const BODY_FRAME_BYTES = 192 * 1024;
const FIRST_CHUNKING_SCHEMA = 63;

interface ClientMessage {
  type?: string;
  id: string;
  path: string;
  seq: number;
  count: number;
  b64: string;
  command?: string;
  args?: { token?: string };
}

export interface GatewayBackend {
  server: TestServer;
  sendspinHost?: SocketHost;
  /** The path of each proxied request, and the label of the channel that carried it. */
  imageRequests: { label: string; path: string }[];
  /** Proxied requests are answered once this has resolved. */
  imagesReady: Promise<void>;
}

function splitBytes(bytes: Buffer, size: number): Buffer[] {
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_value, index) =>
    bytes.subarray(index * size, (index + 1) * size),
  );
}

/** The channels of one session by label, in the formats of the server's gateway. */
export function createSessionChannels(backend: GatewayBackend): Record<string, SocketHost> {
  const { server, sendspinHost } = backend;
  let token: string | undefined;
  let chunkedCount = 0;

  async function fetchImage(label: string, { id, path }: ClientMessage) {
    backend.imageRequests.push({ label, path });
    await backend.imagesReady;
    const { body, ...response } = readImage(server, new URL(path, 'http://127.0.0.1'));
    return { header: { type: 'http-proxy-response', id, ...response }, body };
  }

  function createFrames(text: string): string[] {
    const payloads = splitBytes(Buffer.from(text), CHUNK_BYTES);
    const count = payloads.length;
    if (count === 1 || server.state.info.schema_version < FIRST_CHUNKING_SCHEMA) return [text];
    const id = (chunkedCount += 1);
    return payloads.map((payload, seq) =>
      JSON.stringify({ type: '__chunk__', id, seq, count, b64: payload.toString('base64') }),
    );
  }

  function openApiChannel(listener: SocketListener): Socket {
    const sendText = (text: string) =>
      createFrames(text).forEach((frame) => listener.onMessage(frame));
    const socket = server.openSocket({
      ...listener,
      onMessage: (data) => sendText(data as string),
    });
    const payloads: Buffer[] = [];

    function receiveText(text: string) {
      const message = JSON.parse(text) as ClientMessage;
      if (message.type === 'http-proxy-request') {
        void fetchImage('ma-api', message).then(({ header, body }) =>
          sendText(JSON.stringify({ ...header, body: body.toString('hex') })),
        );
      } else if (message.type === '__chunk__') {
        payloads.push(Buffer.from(message.b64, 'base64'));
        if (message.seq === message.count - 1)
          socket.send(Buffer.concat(payloads.splice(0)).toString());
      } else {
        if (message.command === 'auth') token = message.args?.token;
        socket.send(text);
      }
    }

    return { send: (data) => receiveText(data as string), close: socket.close };
  }

  function openProxyChannel(listener: SocketListener): Socket {
    async function answerRequest(text: string) {
      const { header, body } = await fetchImage('http_proxy', JSON.parse(text) as ClientMessage);
      listener.onMessage(JSON.stringify({ ...header, size: body.length }));
      for (const frame of splitBytes(body, BODY_FRAME_BYTES))
        listener.onMessage(new Uint8Array(frame).buffer);
    }
    return { send: (data) => void answerRequest(data as string), close: () => undefined };
  }

  /** The client sends no `auth` here, so this supplies it and withholds the reply. */
  function openSendspinChannel(host: SocketHost, listener: SocketListener): Socket {
    let isAuthenticated = false;
    const socket = host.openSocket({
      onClose: listener.onClose,
      onMessage(data) {
        if (isAuthenticated) listener.onMessage(data);
        isAuthenticated = true;
      },
    });
    socket.send(JSON.stringify({ type: 'auth', token }));
    return socket;
  }

  return {
    'ma-api': { openSocket: openApiChannel },
    http_proxy: { openSocket: openProxyChannel },
    ...(sendspinHost && {
      sendspin: { openSocket: (listener) => openSendspinChannel(sendspinHost, listener) },
    }),
  };
}
