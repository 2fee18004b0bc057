import type { SocketHost } from '../stand-ins/memory-network';

/** A host that neither answers nor refuses, like a home address on another network. */
export const silentHost: SocketHost = {
  openSocket: () => ({ send: () => undefined, close: () => undefined }),
};

/** Delays each frame from `host`, which makes one round trip take `roundTripMs`. */
export function addLatency(host: SocketHost, roundTripMs: number): SocketHost {
  return {
    openSocket(listener) {
      let isClosed = false;
      const socket = host.openSocket({
        ...listener,
        onMessage: (data) =>
          void setTimeout(() => {
            if (!isClosed) listener.onMessage(data);
          }, roundTripMs),
      });
      return {
        send: socket.send,
        close() {
          isClosed = true;
          socket.close();
        },
      };
    },
  };
}
