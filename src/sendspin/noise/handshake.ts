import { x25519 } from '@noble/curves/ed25519.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { Cryptography } from '../../platform/cryptography';
import type { CipherState } from './cipher-state';
import { createSymmetricState } from './symmetric-state';

export const CIPHER_SUITE = '25519_ChaChaPoly_SHA256';
export const KEY_BYTE_COUNT = 32;

export interface KeyPair {
  privateKey: Uint8Array;
  publicKey: Uint8Array;
}

export interface NoiseSession {
  encrypt: CipherState['encrypt'];
  decrypt: CipherState['decrypt'];
  /** The prologue of a later handshake on the same socket. */
  handshakeHash: Uint8Array;
}

export interface HandshakeOptions {
  cryptography: Cryptography;
  prologue: Uint8Array;
  localKeys: KeyPair;
  remotePublicKey: Uint8Array;
}

export function createKeyPair(privateKey: Uint8Array): KeyPair {
  // `getPublicKey` gives the same key, but first builds a table that costs 25 such multiplications.
  return { privateKey, publicKey: x25519.scalarMult(privateKey, x25519.GuBytes) };
}

/** The steps that both roles of `KKpsk2` share. The server is the initiator. */
function createHandshakeState(options: HandshakeOptions, role: 'initiator' | 'responder') {
  const { cryptography, localKeys, remotePublicKey } = options;
  const state = createSymmetricState(cryptography, `Noise_KKpsk2_${CIPHER_SUITE}`);
  const staticKeys = [localKeys.publicKey, remotePublicKey];
  if (role === 'responder') staticKeys.reverse();
  [options.prologue, ...staticKeys].forEach(state.mixHash);

  return {
    ...state,
    ephemeralKeys: createKeyPair(cryptography.getRandomBytes(KEY_BYTE_COUNT)),

    /** A pattern with a PSK mixes each ephemeral key into the key as well as the hash. */
    mixEphemeralKey(publicKey: Uint8Array) {
      state.mixHash(publicKey);
      state.mixKey(publicKey);
    },

    mixSharedSecret({ privateKey }: KeyPair, publicKey: Uint8Array) {
      state.mixKey(x25519.getSharedSecret(privateKey, publicKey));
    },

    createSession(): NoiseSession {
      const { initiatorCipher, responderCipher } = state.splitCiphers();
      const isInitiator = role === 'initiator';
      return {
        encrypt: (isInitiator ? initiatorCipher : responderCipher).encrypt,
        decrypt: (isInitiator ? responderCipher : initiatorCipher).decrypt,
        handshakeHash: state.getHash(),
      };
    },
  };
}

/** The client's role: reads `e, es, ss`, whose payload names the PSK, then writes `e, ee, se, psk`. */
export function acceptHandshake(options: HandshakeOptions, firstMessage: Uint8Array) {
  const state = createHandshakeState(options, 'responder');
  const { ephemeralKeys } = state;
  const remoteEphemeralKey = firstMessage.subarray(0, KEY_BYTE_COUNT);
  state.mixEphemeralKey(remoteEphemeralKey);
  state.mixSharedSecret(options.localKeys, remoteEphemeralKey);
  state.mixSharedSecret(options.localKeys, options.remotePublicKey);

  return {
    payload: state.decryptAndHash(firstMessage.subarray(KEY_BYTE_COUNT)),
    writeReply(psk: Uint8Array, payload: Uint8Array) {
      state.mixEphemeralKey(ephemeralKeys.publicKey);
      state.mixSharedSecret(ephemeralKeys, remoteEphemeralKey);
      state.mixSharedSecret(ephemeralKeys, options.remotePublicKey);
      state.mixKeyAndHash(psk);
      const reply = concatBytes(ephemeralKeys.publicKey, state.encryptAndHash(payload));
      return { reply, session: state.createSession() };
    },
  };
}

/** The server's role, which the simulated server takes. */
export function initiateHandshake(options: HandshakeOptions, psk: Uint8Array, payload: Uint8Array) {
  const state = createHandshakeState(options, 'initiator');
  const { ephemeralKeys } = state;
  state.mixEphemeralKey(ephemeralKeys.publicKey);
  state.mixSharedSecret(ephemeralKeys, options.remotePublicKey);
  state.mixSharedSecret(options.localKeys, options.remotePublicKey);

  return {
    firstMessage: concatBytes(ephemeralKeys.publicKey, state.encryptAndHash(payload)),
    readReply(reply: Uint8Array): NoiseSession {
      const remoteEphemeralKey = reply.subarray(0, KEY_BYTE_COUNT);
      state.mixEphemeralKey(remoteEphemeralKey);
      state.mixSharedSecret(ephemeralKeys, remoteEphemeralKey);
      state.mixSharedSecret(options.localKeys, remoteEphemeralKey);
      state.mixKeyAndHash(psk);
      state.decryptAndHash(reply.subarray(KEY_BYTE_COUNT));
      return state.createSession();
    },
  };
}
