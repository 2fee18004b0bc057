import * as fc from 'fast-check';
import { parseLrc } from './lrc';

test('a line with two timestamps appears twice, in time order', () => {
  expect(parseLrc('[00:30.50][00:10]Chorus\r\n[00:20.25]Verse')).toEqual([
    { startSeconds: 10, text: 'Chorus' },
    { startSeconds: 20.25, text: 'Verse' },
    { startSeconds: 30.5, text: 'Chorus' },
  ]);
});

test('tags and word timestamps are omitted', () => {
  expect(parseLrc('[ar:Someone]\n[00:01.00]<00:01.00>One <00:01.50>two')).toEqual([
    { startSeconds: 1, text: 'One two' },
  ]);
});

test('a positive offset makes the lines earlier', () => {
  expect(parseLrc('[offset:+500]\n[00:02.00]One')[0].startSeconds).toBe(1.5);
});

test('any timestamp and text survive a round trip', async () => {
  const text = fc.stringMatching(/^[a-z][a-z 0-9:]*[a-z]$/);
  await fc.assert(
    fc.property(fc.nat(200), fc.nat(59), text, (minutes, seconds, lineText) => {
      expect(parseLrc(`[${minutes}:${seconds}.00]${lineText}`)).toEqual([
        { startSeconds: minutes * 60 + seconds, text: lineText },
      ]);
    }),
    { seed: 1 },
  );
});

test('any input gives finite times', async () => {
  const input = fc.string({ unit: fc.constantFrom('[', ']', ':', '.', '1', '\n', 'a', '[0:1]') });
  await fc.assert(
    fc.property(input, (lrc) => parseLrc(lrc).every((line) => Number.isFinite(line.startSeconds))),
    { seed: 1 },
  );
});
