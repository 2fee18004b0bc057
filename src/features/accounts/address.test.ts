import * as fc from 'fast-check';
import { getCandidateUrls } from './address';

test.each([
  ['music.example.test', 'https://music.example.test'],
  ['192.168.1.20', 'http://192.168.1.20:8095'],
  ['192.168.1.20:9000', 'http://192.168.1.20:9000'],
  ['https://music.example.test:8443/ma/', 'https://music.example.test:8443/ma'],
  ['  HTTP://Music.local:8095/#/home ', 'http://music.local:8095'],
  ['ws://192.168.1.20:8095/ws', 'http://192.168.1.20:8095'],
  ['192.168.1. 20 :8095', 'http://192.168.1.20:8095'],
  ['\u200b“http://music.local:8095/login?next=1”', 'http://music.local:8095'],
  ['https://music.lan', 'https://music.lan'],
  ['100.101.102.103', 'http://100.101.102.103:8095'],
  ['fd00::20', 'http://[fd00::20]:8095'],
  ['[fd00::20]:9000', 'http://[fd00::20]:9000'],
  ['192.168.001.020', 'http://192.168.1.20:8095'],
  ['１９２。１６８。１。２０：９０００', 'http://192.168.1.20:9000'],
  ['\u202a192.168.1.20\u202c', 'http://192.168.1.20:8095'],
  ['(http://192.168.1.20:9000).', 'http://192.168.1.20:9000'],
  ['<http://192.168.1.20:9000>', 'http://192.168.1.20:9000'],
  ['`music.local`', 'http://music.local:8095'],
  ['http:/192.168.1.20', 'http://192.168.1.20:8095'],
  ['http//192.168.1.20', 'http://192.168.1.20:8095'],
  ['http:\\\\192.168.1.20:9000\\', 'http://192.168.1.20:9000'],
  ['http://https://music.example.test', 'https://music.example.test'],
  ['müsik.example.test', 'https://xn--msik-0ra.example.test'],
  ['music_server.lan', 'http://music_server.lan:8095'],
])('%j means %s', (input, expectedUrl) => {
  expect(getCandidateUrls(input)[0]).toBe(expectedUrl);
});

test.each([
  '',
  'ftp://music.local',
  'not an address',
  '8095',
  '192.168.1',
  '192.168.1.256',
  '192,168,1,20',
  '192.168.1.20;8095',
  'music.local:0',
  'music.local:65536',
  'music..local',
  'music{1}.local',
  'music.local/a|b',
  'music.local/100%',
  `${'a'.repeat(64)}.local`,
])('%j is no address', (input) => {
  expect(getCandidateUrls(input)).toEqual([]);
});

test('an address of more than 2,000 characters is refused', () => {
  expect(getCandidateUrls(`music.local/${'a'.repeat(2000)}`)).toEqual([]);
});

test('a typed http:// also means https, to which a proxy redirects a browser', () => {
  expect(getCandidateUrls('http://music.example.test')).toContain('https://music.example.test');
});

test('a candidate is its own first reading', async () => {
  await fc.assert(
    fc.property(fc.domain(), fc.integer({ min: 1, max: 65_535 }), (domain, port) => {
      for (const url of getCandidateUrls(`${domain}:${port}`)) {
        expect(getCandidateUrls(url)).toEqual([url]);
      }
    }),
  );
});

test('no input throws', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (input) => {
      expect(getCandidateUrls(input)).toBeInstanceOf(Array);
    }),
  );
});

test('a public host without a scheme never gets http', async () => {
  await fc.assert(
    fc.property(fc.domain(), (domain) => {
      expect(getCandidateUrls(`${domain}.com`).filter((url) => url.startsWith('http:'))).toEqual(
        [],
      );
    }),
  );
});
