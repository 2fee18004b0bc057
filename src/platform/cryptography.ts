/** A secure random source and ChaCha20-Poly1305, whose ciphertext ends with the 16-byte tag. */
export interface Cryptography {
  getRandomBytes: (byteCount: number) => Uint8Array;
  encrypt: (parameters: CipherParameters, plaintext: Uint8Array) => Uint8Array;
  /** Throws when the tag does not match. */
  decrypt: (parameters: CipherParameters, ciphertext: Uint8Array) => Uint8Array;
}

export interface CipherParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData?: Uint8Array;
}
