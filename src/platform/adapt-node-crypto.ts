import type { Cryptography } from './cryptography';

const ALGORITHM = 'chacha20-poly1305';
const TAG_BYTE_COUNT = 16;

interface NodeCipher<Bytes> {
  setAAD: (data: Bytes) => unknown;
  update: (data: Bytes) => Uint8Array;
  final: () => Uint8Array;
}

type CipherFactory<Bytes, Cipher> = (algorithm: typeof ALGORITHM, key: Bytes, iv: Bytes) => Cipher;

interface NodeCrypto<Bytes> {
  Buffer: { from: (data: Uint8Array) => Bytes };
  randomBytes: (size: number) => Uint8Array;
  createCipheriv: CipherFactory<Bytes, NodeCipher<Bytes> & { getAuthTag: () => Uint8Array }>;
  createDecipheriv: CipherFactory<
    Bytes,
    NodeCipher<Bytes> & { setAuthTag: (tag: Bytes) => unknown }
  >;
}

/** Adapts an implementation of Node's `crypto` API, such as react-native-quick-crypto. */
export function adaptNodeCrypto<Bytes>(crypto: NodeCrypto<Bytes>): Cryptography {
  // Copying also keeps native code from reading outside a view of a larger buffer.
  const toBuffer = (bytes: Uint8Array) => crypto.Buffer.from(bytes);

  return {
    getRandomBytes: (byteCount) => new Uint8Array(crypto.randomBytes(byteCount)),

    encrypt({ key, nonce, associatedData }, plaintext) {
      const cipher = crypto.createCipheriv(ALGORITHM, toBuffer(key), toBuffer(nonce));
      if (associatedData) cipher.setAAD(toBuffer(associatedData));
      const ciphertext = new Uint8Array(plaintext.length + TAG_BYTE_COUNT);
      ciphertext.set(cipher.update(toBuffer(plaintext)));
      cipher.final();
      ciphertext.set(cipher.getAuthTag(), plaintext.length);
      return ciphertext;
    },

    decrypt({ key, nonce, associatedData }, ciphertext) {
      // OpenSSL accepts a truncated tag, which is easier to forge.
      if (ciphertext.length < TAG_BYTE_COUNT) {
        throw new Error(`A ciphertext of ${ciphertext.length} bytes has no complete tag.`);
      }
      const decipher = crypto.createDecipheriv(ALGORITHM, toBuffer(key), toBuffer(nonce));
      if (associatedData) decipher.setAAD(toBuffer(associatedData));
      decipher.setAuthTag(toBuffer(ciphertext.subarray(-TAG_BYTE_COUNT)));
      const plaintext = decipher.update(toBuffer(ciphertext.subarray(0, -TAG_BYTE_COUNT)));
      decipher.final();
      return new Uint8Array(plaintext.buffer, plaintext.byteOffset, plaintext.length);
    },
  };
}
