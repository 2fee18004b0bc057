import type { Capabilities } from '../music-assistant/capabilities';
import { ConnectionClosedError } from '../music-assistant/errors';
import type { Socket, SocketListener } from '../platform/socket';
import { createHttpProxy } from './http-proxy';
import { createImageLoader } from './image-loader';

export const PROXY_CHANNEL_CONCURRENCY = 4;
/** On the API channel, each image in transit is ahead of the next reply. */
const API_CHANNEL_CONCURRENCY = 1;
/** A gateway without the proxy channel does not chunk, and a larger image may not fit a message. */
const API_CHANNEL_IMAGE_SIZE = 256;

interface Channels {
  sendApiMessage: (text: string) => void;
  openChannel: (label: string, listener: SocketListener) => Socket;
}

export interface ImageTransport {
  loadImage: (path: string, signal?: AbortSignal) => Promise<string>;
  /** Takes a proxy response that arrived on the API channel. */
  receiveApiResponse?: (text: string) => void;
  close?: () => void;
}

function createApiChannelTransport({ sendApiMessage }: Channels): ImageTransport {
  const proxy = createHttpProxy(sendApiMessage);
  let isClosed = false;

  async function sendRequest(path: string) {
    if (isClosed) throw new ConnectionClosedError();
    return proxy.sendRequest(path);
  }

  const loadImage = createImageLoader(sendRequest, API_CHANNEL_CONCURRENCY);
  const limitSize = (_match: string, size: string) =>
    `size=${Math.min(Number(size), API_CHANNEL_IMAGE_SIZE)}`;
  return {
    loadImage: (path, signal) => loadImage(path.replace(/\bsize=(\d+)/, limitSize), signal),
    receiveApiResponse: proxy.receiveFrame,
    close() {
      isClosed = true;
      proxy.rejectAll();
    },
  };
}

/** The channel opens with the first request, and again after the gateway has closed it. */
function createProxyChannelTransport({ openChannel }: Channels): ImageTransport {
  let openedProxy: Promise<ReturnType<typeof createHttpProxy>> | undefined;

  function openProxy(): NonNullable<typeof openedProxy> {
    return new Promise((resolve, reject) => {
      const proxy = createHttpProxy((text) => channel.send(text));
      const channel = openChannel('http_proxy', {
        onOpen: () => resolve(proxy),
        onMessage: proxy.receiveFrame,
        onClose(reason) {
          openedProxy = undefined;
          proxy.rejectAll();
          reject(new ConnectionClosedError(reason));
        },
      });
    });
  }

  const sendRequest = async (path: string) =>
    (await (openedProxy ??= openProxy())).sendRequest(path);
  return { loadImage: createImageLoader(sendRequest, PROXY_CHANNEL_CONCURRENCY) };
}

/** An older gateway takes an unknown label for a new API channel, which breaks the session. */
export function createImageTransport(channels: Channels, capabilities: Capabilities) {
  return capabilities.canOpenProxyChannel
    ? createProxyChannelTransport(channels)
    : createApiChannelTransport(channels);
}
