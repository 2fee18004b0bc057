import type { Socket, SocketListener } from './socket';

/** Adapts a standard `WebSocket` object, which may still be connecting, to `Socket`. */
export function adaptWebSocket(webSocket: WebSocket, listener: SocketListener): Socket {
  function detachListener() {
    webSocket.onopen = null;
    webSocket.onmessage = null;
    webSocket.onclose = null;
  }

  Object.assign(webSocket, { binaryType: 'arraybuffer' });
  webSocket.onopen = () => listener.onOpen?.();
  webSocket.onmessage = (event) => listener.onMessage(event.data as string | ArrayBuffer);
  // A failure is always followed by a close event, whose reason holds React Native's error text.
  webSocket.onclose = (event: { reason?: string | undefined }) => {
    detachListener();
    listener.onClose(event.reason ?? '');
  };

  return {
    send: (data) => webSocket.send(data),
    close: () => {
      detachListener();
      webSocket.close();
    },
  };
}
