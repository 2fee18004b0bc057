import { colord } from 'colord';
import * as fc from 'fast-check';
import { createTint, INACTIVE_TEXT_OPACITY, setAlpha } from './tint';

const channel = fc.integer({ min: 0, max: 255 });
const color = fc.option(fc.tuple(channel, channel, channel).map((rgb) => `rgb(${rgb.join(', ')})`));
const palette = fc.record({ background: color, primary: color, accent: color });

test('text and accents have a contrast of 4.5 for any palette', async () => {
  await fc.assert(
    fc.property(palette, (colors) => {
      const { surface, secondarySurface, theme, lightSurface, lightAccent } = createTint(colors);
      const contrasts = [
        colord(theme.colors.textPrimary).contrast(surface),
        colord(theme.colors.accent).contrast(surface),
        colord(theme.colors.danger).contrast(surface),
        colord(theme.colors.accent).contrast(secondarySurface),
        colord(theme.colors.onAccent).contrast(theme.colors.accent),
        colord(lightAccent).contrast(lightSurface),
      ];
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    }),
    { numRuns: 1000 },
  );
});

/** The opaque color that a translucent `front` has when it is drawn over `back`. */
function drawOver(front: string, back: string): string {
  const [top, bottom] = [colord(front).toRgb(), colord(back).toRgb()];
  const blendChannel = (name) => bottom[name] + (top[name] - bottom[name]) * top.a;
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

test('translucent text has a contrast of 4.5 for any palette', async () => {
  await fc.assert(
    fc.property(palette, (colors) => {
      const { surface, secondarySurface, theme } = createTint(colors);
      const { textPrimary, textSecondary, surfaceRaised } = theme.colors;
      const measureContrast = (text, back) => colord(drawOver(text, back)).contrast(back);
      const contrasts = [surface, secondarySurface].flatMap((back) => [
        measureContrast(setAlpha(textPrimary, INACTIVE_TEXT_OPACITY), back),
        measureContrast(textSecondary, drawOver(surfaceRaised, back)),
      ]);
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    }),
    { numRuns: 1000 },
  );
});

test('a grey palette gives the tint of the accent', () => {
  const grey = 'rgb(90, 92, 94)';
  expect(createTint({ background: grey, primary: grey, accent: grey })).toEqual(createTint(null));
});

describe('the palette that the server extracts from a peach sky over a navy sea', () => {
  const tint = createTint({
    background: 'rgb(21, 14, 12)',
    primary: 'rgb(208, 141, 120)',
    accent: 'rgb(29, 35, 77)',
  });

  test('gives a navy surface', () => {
    expect(colord(tint.surface).hue()).toBeCloseTo(232, -1);
  });

  test('gives a peach accent', () => {
    expect(colord(tint.theme.colors.accent).hue()).toBeCloseTo(14, -1);
  });
});

test('a yellow and blue cover gives a blue accent in the light scheme', () => {
  const tint = createTint({
    background: null,
    primary: 'rgb(245, 196, 48)',
    accent: 'rgb(30, 78, 216)',
  });
  expect(colord(tint.lightAccent).hue()).toBeCloseTo(225, -1);
});
