import type { IceCandidate, PeerConnection, PeerListener } from './peer-connection';
import type { Socket, SocketListener } from './socket';

interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

/** The members of the standard `RTCDataChannel` that the app uses. */
interface StandardDataChannel {
  readonly readyState: string;
  onopen: unknown;
  onmessage: unknown;
  onclose: unknown;
  send: ((data: string) => void) & ((data: ArrayBuffer) => void);
  close: () => void;
}

/** The members of the standard `RTCPeerConnection` that the app uses. */
interface StandardPeerConnection {
  readonly connectionState: string;
  onicecandidate: unknown;
  onconnectionstatechange: unknown;
  createDataChannel: (label: string, options: { ordered: boolean }) => StandardDataChannel;
  createOffer: () => Promise<unknown>;
  setLocalDescription: (description: SessionDescription) => Promise<void>;
  setRemoteDescription: (description: SessionDescription) => Promise<void>;
  addIceCandidate: (candidate: IceCandidate) => Promise<void>;
  close: () => void;
}

function adaptDataChannel(channel: StandardDataChannel, listener: SocketListener): Socket {
  function detachListener() {
    channel.onopen = null;
    channel.onmessage = null;
    channel.onclose = null;
  }

  channel.onopen = () => listener.onOpen?.();
  channel.onmessage = (event: { data: string | ArrayBuffer }) => listener.onMessage(event.data);
  channel.onclose = () => {
    detachListener();
    listener.onClose('');
  };

  return {
    send(data) {
      // Unlike a WebSocket, a closing channel throws. Its close event follows.
      if (channel.readyState === 'open') (channel.send as Socket['send'])(data);
    },
    close() {
      detachListener();
      channel.close();
    },
  };
}

/** Adapts a standard `RTCPeerConnection` object to `PeerConnection`. */
export function adaptPeerConnection(
  connection: StandardPeerConnection,
  listener: PeerListener,
): PeerConnection {
  connection.onicecandidate = (event: { candidate: IceCandidate | null }) => {
    if (!event.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
    listener.onCandidate({ candidate, sdpMid, sdpMLineIndex });
  };
  connection.onconnectionstatechange = () => {
    // The state `disconnected` is transient.
    if (['failed', 'closed'].includes(connection.connectionState)) listener.onFailure();
  };

  return {
    openChannel: (label, channelListener) =>
      adaptDataChannel(connection.createDataChannel(label, { ordered: true }), channelListener),
    async createOffer() {
      const offer = (await connection.createOffer()) as SessionDescription;
      await connection.setLocalDescription(offer);
      return offer.sdp;
    },
    applyAnswer: (sdp) => connection.setRemoteDescription({ type: 'answer', sdp }),
    addCandidate: (candidate) => connection.addIceCandidate(candidate),
    close() {
      connection.onicecandidate = null;
      connection.onconnectionstatechange = null;
      connection.close();
    },
  };
}
