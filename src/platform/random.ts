/** 128 bits. */
const TOKEN_BYTE_COUNT = 16;

export interface RandomSource {
  /** From the system's cryptographically secure generator. */
  getRandomBytes: (byteCount: number) => Uint8Array;
}

/** Returns an unpredictable value in hexadecimal. */
export function createRandomToken({ getRandomBytes }: RandomSource): string {
  const formatByte = (byte: number) => byte.toString(16).padStart(2, '0');
  return Array.from(getRandomBytes(TOKEN_BYTE_COUNT), formatByte).join('');
}
