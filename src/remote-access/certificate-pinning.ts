import { base32nopad, hex } from '@scure/base';
import { RemoteAccessError } from './errors';

const REMOTE_ID_BYTE_COUNT = 16;
const FINGERPRINT_LINE_PATTERN = /^\s*a\s*=\s*fingerprint/i;
const SHA_256_LINE_PATTERN = /^a=fingerprint:sha-256 ((?:[\da-f]{2}:){31}[\da-f]{2})$/i;

/** `fingerprint` is the SHA-256 digest of a certificate, as colon-separated hexadecimal bytes. */
export function deriveRemoteId(fingerprint: string): string {
  const digest = hex.decode(fingerprint.replaceAll(':', '').toLowerCase());
  return base32nopad.encode(digest.subarray(0, REMOTE_ID_BYTE_COUNT)).replaceAll('2', '9');
}

/**
 * Returns `sdp` with only its SHA-256 fingerprints, so that DTLS accepts no other certificate than
 * that of `remoteId`. Throws unless there is at least one and each of them matches.
 */
export function pinCertificate(sdp: string, remoteId: string): string {
  const lines = sdp
    .split(/\r\n|\r|\n/)
    .filter((line) => !FINGERPRINT_LINE_PATTERN.test(line) || SHA_256_LINE_PATTERN.test(line));
  const peerIds = lines
    .flatMap((line) => SHA_256_LINE_PATTERN.exec(line)?.[1] ?? [])
    .map(deriveRemoteId);
  if (peerIds.length === 0 || peerIds.some((peerId) => peerId !== remoteId)) {
    throw new RemoteAccessError('certificateMismatch');
  }
  return lines.join('\r\n');
}
