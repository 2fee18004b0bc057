import type { PeerConnectionFactory } from '../../src/platform/peer-connection';
import type { Socket, SocketFactory } from '../../src/platform/socket';

/**
 * The preview's peer connection, in which each channel is a WebSocket below `signalingUrl`.
 * A browser's own WebRTC would announce the machine's other interfaces by multicast DNS.
 */
export function createPreviewPeerFactory(
  signalingUrl: string,
  openSocket: SocketFactory,
): PeerConnectionFactory {
  return () => {
    const peerId = crypto.randomUUID();
    const answer = Promise.withResolvers<undefined>();

    return {
      openChannel(label, listener) {
        let socket: Socket | undefined;
        let isClosed = false;
        void answer.promise.then(() => {
          if (isClosed) return;
          socket = openSocket(`${signalingUrl}/channel?peer=${peerId}&label=${label}`, listener);
        });
        return {
          send: (data) => socket?.send(data),
          close() {
            isClosed = true;
            socket?.close();
          },
        };
      },
      createOffer: () => Promise.resolve(peerId),
      applyAnswer() {
        answer.resolve(undefined);
        return answer.promise;
      },
      addCandidate: () => Promise.resolve(),
      close: () => undefined,
    };
  };
}
