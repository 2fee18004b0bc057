import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32nopad, base64urlnopad, utf8 } from '@scure/base';

const PAIRING_TOKEN_PREFIX = 'SP:0';

export interface PreSharedKey {
  /** Only a `longTerm` key proves that the peer is a server that this phone has paired with. */
  category: 'sentinel' | 'pairing' | 'longTerm';
  key: Uint8Array;
}

/** The public key of an unpaired connection. */
export const SENTINEL_PSK: PreSharedKey = {
  category: 'sentinel',
  key: sha256(utf8.decode('sendspin-sentinel-psk-v1')),
};

export function getPskId(key: Uint8Array): string {
  return base64urlnopad.encode(sha256(concatBytes(utf8.decode('sendspin-psk-id-v1'), key)));
}

/** The token is a credential: whoever holds it can pair with this phone. */
export function encodePairingToken(publicKey: Uint8Array, pairingPsk: Uint8Array): string {
  const text = base32nopad.encode(concatBytes(publicKey, pairingPsk));
  return PAIRING_TOKEN_PREFIX + text.replaceAll('2', '9');
}

export function decodePairingToken(token: string) {
  const bytes = base32nopad.decode(token.slice(PAIRING_TOKEN_PREFIX.length).replaceAll('9', '2'));
  const keyByteCount = bytes.length / 2;
  return {
    clientId: base64urlnopad.encode(bytes.subarray(0, keyByteCount)),
    pairingPsk: bytes.subarray(keyByteCount),
  };
}
