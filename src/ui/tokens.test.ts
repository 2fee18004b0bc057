import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { darkTheme, lightTheme } from './tokens';

extend([a11yPlugin]);

test.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])(
  "a switch's thumb has a contrast of 3 against its track in the %s theme",
  (_name, { colors }) => {
    expect(colord(colors.switchThumb).contrast(colors.switchTrack)).toBeGreaterThanOrEqual(3);
    expect(colord(colors.onAccent).contrast(colors.accent)).toBeGreaterThanOrEqual(3);
  },
);
