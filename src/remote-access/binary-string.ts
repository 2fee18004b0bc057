// A binary string has one character for each byte. Hermes converts such strings in native code,
// which is about 15 times as fast as interpreting a base64 or UTF-8 codec.
declare function atob(base64: string): string;
declare function btoa(binary: string): string;

/** Keeps each call below the engine's limit on the number of arguments. */
const BYTES_PER_CALL = 8192;

export const decodeBase64 = (base64: string): string => atob(base64);

export function encodeBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CALL) {
    const codes = bytes.subarray(offset, offset + BYTES_PER_CALL);
    binary += Reflect.apply(String.fromCharCode, null, codes) as string;
  }
  return btoa(binary);
}

/** Throws when `binary` is not UTF-8. */
export function decodeUtf8(binary: string): string {
  const escapeByte = (byte: string) => `%${byte.charCodeAt(0).toString(16)}`;
  return binary.replace(/[\x80-\xff]+/g, (run) =>
    decodeURIComponent(run.replace(/./g, escapeByte)),
  );
}
