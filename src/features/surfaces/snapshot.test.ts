import * as fc from 'fast-check';
import { parseRemoteCommand } from './remote-command';
import { limitText } from './snapshot';

const OPTIONS = { seed: 9, numRuns: 200 };
const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
const anyText = fc.oneof(
  fc.string({ unit: codeUnit, maxLength: 400, size: 'max' }),
  fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
);

test('three limited texts leave 1 KB of a 4 KB payload free', async () => {
  await fc.assert(
    fc.property(anyText, (text) => {
      expect(3 * Buffer.byteLength(JSON.stringify(limitText(text)))).toBeLessThan(3072);
    }),
    OPTIONS,
  );
});

test('a limited text has no lone surrogate', async () => {
  await fc.assert(
    fc.property(anyText, (text) => {
      expect(limitText(text).isWellFormed()).toBe(true);
    }),
    OPTIONS,
  );
});

test('a text of 120 emoji is unchanged', () => {
  expect(limitText('🎵'.repeat(120))).toBe('🎵'.repeat(120));
});

test('arbitrary text is not a command', async () => {
  await fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), (text) => {
      expect(parseRemoteCommand(text)).toBeNull();
    }),
    OPTIONS,
  );
});
