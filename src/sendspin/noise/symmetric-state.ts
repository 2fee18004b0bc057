import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { utf8 } from '@scure/base';
import type { Cryptography } from '../../platform/cryptography';
import { createCipherState, type CipherState } from './cipher-state';

const HASH_BYTE_COUNT = 32;

/** The SymmetricState of the Noise specification, section 5.2, for a name longer than the hash. */
export function createSymmetricState(cryptography: Cryptography, protocolName: string) {
  let hash: Uint8Array = sha256(utf8.decode(protocolName));
  let chainingKey = hash;
  let cipher: CipherState | undefined;

  function deriveKeys(inputKey: Uint8Array): [Uint8Array, Uint8Array, Uint8Array] {
    const output = hkdf(sha256, inputKey, chainingKey, undefined, 3 * HASH_BYTE_COUNT);
    const getKey = (index: number) =>
      output.slice(index * HASH_BYTE_COUNT, (index + 1) * HASH_BYTE_COUNT);
    return [getKey(0), getKey(1), getKey(2)];
  }

  function getCipher(): CipherState {
    if (!cipher) throw new Error('mixKey must be called before a payload is processed.');
    return cipher;
  }

  function mixHash(data: Uint8Array) {
    hash = sha256(concatBytes(hash, data));
  }

  return {
    mixHash,
    getHash: () => hash,

    mixKey(inputKey: Uint8Array) {
      const [nextChainingKey, key] = deriveKeys(inputKey);
      chainingKey = nextChainingKey;
      cipher = createCipherState(cryptography, key);
    },

    mixKeyAndHash(inputKey: Uint8Array) {
      const [nextChainingKey, hashInput, key] = deriveKeys(inputKey);
      chainingKey = nextChainingKey;
      mixHash(hashInput);
      cipher = createCipherState(cryptography, key);
    },

    encryptAndHash(plaintext: Uint8Array): Uint8Array {
      const ciphertext = getCipher().encrypt(plaintext, hash);
      mixHash(ciphertext);
      return ciphertext;
    },

    decryptAndHash(ciphertext: Uint8Array): Uint8Array {
      const plaintext = getCipher().decrypt(ciphertext, hash);
      mixHash(ciphertext);
      return plaintext;
    },

    splitCiphers() {
      const [initiatorKey, responderKey] = deriveKeys(new Uint8Array(0));
      return {
        initiatorCipher: createCipherState(cryptography, initiatorKey),
        responderCipher: createCipherState(cryptography, responderKey),
      };
    },
  };
}
