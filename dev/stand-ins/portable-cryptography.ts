import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { randomBytes } from '@noble/ciphers/utils.js';
import type { Cryptography } from '../../src/platform/cryptography';

/** In JavaScript, because a browser's Web Crypto is asynchronous. */
export const portableCryptography: Cryptography = {
  getRandomBytes: randomBytes,
  encrypt: ({ key, nonce, associatedData }, plaintext) =>
    chacha20poly1305(key, nonce, associatedData).encrypt(plaintext),
  decrypt: ({ key, nonce, associatedData }, ciphertext) =>
    chacha20poly1305(key, nonce, associatedData).decrypt(ciphertext),
};
