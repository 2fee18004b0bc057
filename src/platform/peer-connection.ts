import type { Socket, SocketListener } from './socket';

export interface IceServer {
  urls: string | string[];
  username?: string;
  credential?: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

export interface PeerListener {
  onCandidate: (candidate: IceCandidate) => void;
  /** ICE or DTLS has failed for good. Not called after `PeerConnection.close`. */
  onFailure: () => void;
}

/** The offering side of a WebRTC connection that has only data channels. */
export interface PeerConnection {
  /** Opens an ordered, reliable data channel. The first call must precede `createOffer`. */
  openChannel: (label: string, listener: SocketListener) => Socket;
  /** Applies the offer as the local description and resolves with its SDP. */
  createOffer: () => Promise<string>;
  applyAnswer: (sdp: string) => Promise<void>;
  addCandidate: (candidate: IceCandidate) => Promise<void>;
  close: () => void;
}

export type PeerConnectionFactory = (
  iceServers: IceServer[],
  listener: PeerListener,
) => PeerConnection;
