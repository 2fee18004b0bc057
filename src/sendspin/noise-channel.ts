import { base64urlnopad, utf8 } from '@scure/base';
import * as v from 'valibot';
import type { Cryptography } from '../platform/cryptography';
import type { Socket } from '../platform/socket';
import type { Channel, ChannelListener } from './channel';
import { NOISE_9_DIALECT, NOISE_RC_DIALECT, PROTOCOL_VERSION } from './dialects';
import { IncompatibleServerError, ProtocolError } from './errors';
import {
  checkMessageSize,
  copyToArrayBuffer,
  createFrameAssembler,
  decodeJsonFrame,
  encodeJsonFrame,
  FrameType,
} from './frames';
import type { Identity } from './identity';
import { decodeServerMessage, type ClientMessage } from './messages';
import { acceptHandshake, CIPHER_SUITE, type NoiseSession } from './noise/handshake';
import { SENTINEL_PSK } from './pre-shared-keys';

const MAXIMUM_NOISE_MESSAGE_BYTE_COUNT = 65_535;

const handshakePayloadSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ psk_id: v.string(), psk_category: v.optional(v.string()) }),
);

interface Transport {
  serverId: string;
  session: NoiseSession;
  assembleFrame: ReturnType<typeof createFrameAssembler>;
}

export function createNoiseChannel(
  socket: Socket,
  listener: ChannelListener,
  identity: Identity,
  cryptography: Cryptography,
): Channel {
  const initText = JSON.stringify({
    type: 'client/init',
    payload: { client_id: identity.clientId, version: PROTOCOL_VERSION, suite: CIPHER_SUITE },
  });
  let serverInit: { serverId: string; text: string } | null = null;
  let transport: Transport | null = null;

  function send(message: ClientMessage) {
    socket.send(
      transport
        ? copyToArrayBuffer(transport.session.encrypt(encodeJsonFrame(message)))
        : JSON.stringify(message),
    );
  }

  function answerHandshake(serverId: string, prologue: Uint8Array, data: string) {
    const remotePublicKey = base64urlnopad.decode(serverId);
    const handshake = acceptHandshake(
      { cryptography, prologue, localKeys: identity.keyPair, remotePublicKey },
      base64urlnopad.decode(data),
    );
    const payload = v.parse(handshakePayloadSchema, utf8.encode(handshake.payload));
    const knownPsk = identity.findPsk(payload.psk_id, serverId);
    if (!knownPsk && transport) throw new ProtocolError('A re-handshake names an unknown PSK.');
    // The server remembers a pairing that this phone has lost. It falls back too, and pairs again.
    const psk = knownPsk ?? SENTINEL_PSK;

    const { reply, session } = handshake.writeReply(psk.key, utf8.decode('{}'));
    // The reply to a re-handshake still uses the previous keys.
    send({ type: 'noise/handshake', payload: { data: base64urlnopad.encode(reply) } });
    const dialect = payload.psk_category === undefined ? NOISE_9_DIALECT : NOISE_RC_DIALECT;
    transport = {
      serverId,
      session,
      assembleFrame: createFrameAssembler(dialect.hasFragmentFlags),
    };
    listener.onEstablished({ dialect, security: { serverId, pskCategory: psk.category } });
  }

  function receiveCleartext(text: string) {
    checkMessageSize(text.length, MAXIMUM_NOISE_MESSAGE_BYTE_COUNT);
    const message = decodeServerMessage(text);
    if (message?.type === 'server/error') {
      throw new IncompatibleServerError(`The server refused: ${message.payload.reason}.`);
    } else if (message?.type === 'server/init' && !serverInit) {
      const { version, server_id: serverId } = message.payload;
      if (version !== PROTOCOL_VERSION) {
        throw new IncompatibleServerError(`The server speaks protocol version ${version}.`);
      }
      serverInit = { serverId, text };
    } else if (message?.type === 'noise/handshake' && serverInit) {
      const prologue = utf8.decode(initText + serverInit.text);
      answerHandshake(serverInit.serverId, prologue, message.payload.data);
    } else {
      throw new ProtocolError('An unexpected message arrived before the handshake.');
    }
  }

  function receiveCiphertext({ serverId, session, assembleFrame }: Transport, data: ArrayBuffer) {
    checkMessageSize(data.byteLength, MAXIMUM_NOISE_MESSAGE_BYTE_COUNT);
    const frame = assembleFrame(session.decrypt(new Uint8Array(data)));
    if (frame?.[0] === FrameType.audio) listener.onAudioFrame(frame);
    if (frame?.[0] !== FrameType.json) return;
    const message = decodeServerMessage(decodeJsonFrame(frame));
    if (message?.type === 'noise/handshake') {
      answerHandshake(serverId, session.handshakeHash, message.payload.data);
    } else if (message) {
      listener.onMessage(message);
    }
  }

  return {
    start: () => socket.send(initText),
    send,
    receive(data) {
      if (transport && typeof data !== 'string') receiveCiphertext(transport, data);
      else if (!transport && typeof data === 'string') receiveCleartext(data);
      else throw new ProtocolError('Text must precede the handshake, and binary data follow it.');
    },
  };
}
