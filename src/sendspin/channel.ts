import type { Socket } from '../platform/socket';
import { PLAIN_DIALECT, type Dialect } from './dialects';
import { checkMessageSize, FrameType, MAXIMUM_MESSAGE_BYTE_COUNT } from './frames';
import { decodeServerMessage, type ClientMessage, type ServerMessage } from './messages';
import type { PreSharedKey } from './pre-shared-keys';

export interface Peer {
  dialect: Dialect;
  /** Null on an unencrypted channel. */
  security: { serverId: string; pskCategory: PreSharedKey['category'] } | null;
}

export interface ChannelListener {
  /** Called when messages can first be sent, and again after each re-handshake. */
  onEstablished: (peer: Peer) => void;
  onMessage: (message: ServerMessage) => void;
  onAudioFrame: (frame: Uint8Array) => void;
}

/** Carries messages and audio over a socket, with or without encryption. */
export interface Channel {
  start: () => void;
  /** Throws when `data` breaks the protocol. The channel is then unusable. */
  receive: (data: string | ArrayBuffer) => void;
  send: (message: ClientMessage) => void;
}

export function createPlainChannel(socket: Socket, listener: ChannelListener): Channel {
  return {
    start: () => listener.onEstablished({ dialect: PLAIN_DIALECT, security: null }),
    send: (message) => socket.send(JSON.stringify(message)),
    receive(data) {
      if (typeof data === 'string') {
        checkMessageSize(data.length, MAXIMUM_MESSAGE_BYTE_COUNT);
        const message = decodeServerMessage(data);
        if (message) listener.onMessage(message);
      } else {
        checkMessageSize(data.byteLength, MAXIMUM_MESSAGE_BYTE_COUNT);
        const frame = new Uint8Array(data);
        if (frame[0] === FrameType.audio) listener.onAudioFrame(frame);
      }
    },
  };
}
