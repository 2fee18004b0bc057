import type { CipherParameters, Cryptography } from '../../platform/cryptography';

const NONCE_BYTE_COUNT = 12;

export interface CipherState {
  encrypt: (plaintext: Uint8Array, associatedData?: Uint8Array) => Uint8Array;
  /** Throws for a message that is corrupt, replayed or out of order. */
  decrypt: (ciphertext: Uint8Array, associatedData?: Uint8Array) => Uint8Array;
}

/** One direction of a Noise session: a key and a message counter. */
export function createCipherState(cryptography: Cryptography, key: Uint8Array): CipherState {
  let messageCount = 0;

  function takeParameters(associatedData?: Uint8Array): CipherParameters {
    const nonce = new Uint8Array(NONCE_BYTE_COUNT);
    new DataView(nonce.buffer).setBigUint64(4, BigInt(messageCount), true);
    messageCount += 1;
    return { key, nonce, associatedData };
  }

  return {
    encrypt: (plaintext, associatedData) =>
      cryptography.encrypt(takeParameters(associatedData), plaintext),
    decrypt: (ciphertext, associatedData) =>
      cryptography.decrypt(takeParameters(associatedData), ciphertext),
  };
}
