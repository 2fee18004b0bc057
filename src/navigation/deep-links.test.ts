import * as fc from 'fast-check';
import { createRoomLink, parseRoomLink } from './deep-links';

const OPTIONS = { seed: 9, numRuns: 200 };

test('a room link returns any player id unchanged', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 1 }), (roomId) => {
      expect(parseRoomLink(createRoomLink(roomId))).toBe(roomId);
    }),
    OPTIONS,
  );
});

test('arbitrary text after the prefix never throws', async () => {
  await fc.assert(
    fc.property(fc.string(), (text) => {
      expect(() => parseRoomLink(`musicremote://room/${text}`)).not.toThrow();
    }),
    OPTIONS,
  );
});

test.each([
  'MusicRemote://Room/study',
  'musicremote://room/study/',
  ' musicremote://room/study\n',
  'musicremote://room/study?action=play#top',
])('%j names the study', (url) => {
  expect(parseRoomLink(url)).toBe('study');
});

test.each([
  'musicremote://room/',
  'musicremote://room/study/play',
  'musicremote://room/%E0%A4%A',
  'https://example.test/room/study',
])('%j is not a room link', (url) => {
  expect(parseRoomLink(url)).toBeNull();
});
