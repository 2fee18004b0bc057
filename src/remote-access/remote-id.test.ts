import * as fc from 'fast-check';
import { deriveRemoteId, pinCertificate } from './certificate-pinning';
import { formatRemoteId, isRemoteId, normalizeRemoteId, resemblesRemoteId } from './remote-id';

const formatFingerprint = (bytes) =>
  Buffer.from(bytes)
    .toString('hex')
    .toUpperCase()
    .replace(/..(?!$)/g, '$&:');
const fingerprints = fc.uint8Array({ minLength: 32, maxLength: 32 }).map(formatFingerprint);

describe('Remote ID', () => {
  test('is the first half of the fingerprint in base32, with 9 for 2', () => {
    expect(deriveRemoteId(formatFingerprint(Buffer.alloc(32, 0xd6)))).toBe(
      '93LNNVWW93LNNVWW93LNNVWW9Y',
    );
  });

  test('survives any letter case and separator', async () => {
    const separators = fc.constantFrom('', ' ', '-', '–', '\n', '\u00a0', '\u200b');
    await fc.assert(
      fc.property(fingerprints, separators, (fingerprint, separator) => {
        const remoteId = deriveRemoteId(fingerprint);
        const input = formatRemoteId(remoteId).replaceAll('-', separator).toLowerCase();
        expect(normalizeRemoteId(input)).toBe(remoteId);
        expect(isRemoteId(remoteId)).toBe(true);
      }),
    );
  });

  test('takes the digits 0, 1 and 8 for the letters O, I and B', () => {
    expect(normalizeRemoteId('018')).toBe('OIB');
  });

  test('is not mistaken for a host name of the same length', () => {
    expect(resemblesRemoteId('music-assistant-on-the-nas-rama')).toBe(false);
  });
});

describe('certificate pinning', () => {
  const expected = formatFingerprint(Buffer.alloc(32, 1));
  const other = formatFingerprint(Buffer.alloc(32, 2));
  const remoteId = deriveRemoteId(expected);
  const expectedLine = `a=fingerprint:sha-256 ${expected}`;

  test.each([
    ['no fingerprint', 'v=0'],
    ['another fingerprint', `a=fingerprint:sha-256 ${other}`],
    ['a second fingerprint', `${expectedLine}\nm=application\na=fingerprint:SHA-256 ${other}`],
    ['only another algorithm', `a=fingerprint:sha-512 ${expected}`],
    ['a truncated fingerprint', expectedLine.slice(0, -3)],
  ])('refuses an answer with %s', (_name, sdp) => {
    expect(() => pinCertificate(sdp, remoteId)).toThrow('certificateMismatch');
  });

  test('leaves no fingerprint but the expected one', async () => {
    const lines = fc.tuple(
      fc.constantFrom('\r\n', '\n', '\r', '\n '),
      fc.constantFrom('a=fingerprint:', 'A=Fingerprint:'),
      fc.constantFrom('sha-1 ', 'sha-512 ', 'md5 ', 'sha-256  ', ' sha-256 '),
      fingerprints,
    );
    await fc.assert(
      fc.property(fc.array(lines), (extraLines) => {
        const sdp = `v=0\r\n${expectedLine}${extraLines.flat().join('')}`;
        expect(pinCertificate(sdp, remoteId)).toBe(`v=0\r\n${expectedLine}`);
      }),
    );
  });
});
