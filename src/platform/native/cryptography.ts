import { Buffer, createCipheriv, createDecipheriv, randomBytes } from 'react-native-quick-crypto';
import { adaptNodeCrypto } from '../adapt-node-crypto';

export const cryptography = adaptNodeCrypto<Buffer>({
  Buffer,
  createCipheriv,
  createDecipheriv,
  randomBytes,
});
