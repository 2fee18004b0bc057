import * as fc from 'fast-check';
import { normalizeText } from './normalize-text';

test('normalizing a text twice changes nothing', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    }),
    { seed: 1 },
  );
});
