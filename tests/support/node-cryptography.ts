import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { adaptNodeCrypto } from '../../src/platform/adapt-node-crypto';

/** The phone's adapter on Node's OpenSSL binding, in place of react-native-quick-crypto's. */
export const nodeCryptography = adaptNodeCrypto<Buffer>({
  Buffer,
  createCipheriv,
  createDecipheriv,
  randomBytes,
});
