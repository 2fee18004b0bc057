import 'react-native-get-random-values';

/** Hermes has no Web Crypto. The import above installs this one method. */
declare const crypto: { getRandomValues: (array: Uint8Array) => Uint8Array };

export function getRandomBytes(byteCount: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}
