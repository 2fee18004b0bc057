import { colord, extend, type Colord } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import type { Palette } from '../music-assistant/palette';
import { darkTheme, lightTheme, type Theme } from './tokens';

extend([a11yPlugin, mixPlugin]);

const MINIMUM_TEXT_CONTRAST = 4.5;
/** A surface this dark keeps translucent secondary text above the minimum, also on a raised control. */
const SURFACE_CONTRAST_WITH_WHITE = 9.5;
/** The grey with that contrast. An accent that is readable on it is readable on every surface. */
const LIGHTEST_SURFACE = '#464646';
/** RGB channels closer together than this look grey. */
const MINIMUM_CHROMA = 18;
/** Orange and yellow, which turn brown and olive at the lightness of a surface. */
const BROWN_HUES = { minimum: 10, maximum: 75 };
/** Yellow turns olive when it is dark enough for a light page. */
const YELLOW_HUES = { minimum: 35, maximum: 75 };
/** For artwork with no usable color. The app's own accent is orange, so it would turn brown too. */
const NEUTRAL_SURFACES = ['#2c2b36', '#3b2f36'] as const;
const MINIMUM_ACCENT_SATURATION = 70;

/** The opacity at which primary text still has the minimum contrast on every surface. */
export const INACTIVE_TEXT_OPACITY = 0.65;

/** Colors derived from artwork. */
export interface Tint {
  /** The two ends of a dark gradient. */
  surface: string;
  secondarySurface: string;
  /** For content on `surface`, in both color schemes. */
  theme: Theme;
  /** The top of a page's header in the light scheme. */
  lightSurface: string;
  /** The accent for content on `lightSurface` and on the light background. */
  lightAccent: string;
}

function parseChromaticColor(text: string | null | undefined): Colord | undefined {
  if (!text) return undefined;
  const color = colord(text);
  const { r, g, b } = color.toRgb();
  return Math.max(r, g, b) - Math.min(r, g, b) >= MINIMUM_CHROMA ? color : undefined;
}

/** Changes the lightness of `color`, away from `background`, until it has `minimumContrast`. */
function ensureContrast(color: Colord, background: string, minimumContrast: number): string {
  const step = colord(background).luminance() > 0.18 ? -0.02 : 0.02;
  let adjusted = color;
  for (let stepCount = 0; stepCount < 50; stepCount += 1) {
    if (colord(adjusted.toHex()).contrast(background) >= minimumContrast) break;
    adjusted = adjusted.lighten(step);
  }
  return adjusted.toHex();
}

const TINTED_DANGER = ensureContrast(
  colord(darkTheme.colors.danger),
  LIGHTEST_SURFACE,
  MINIMUM_TEXT_CONTRAST,
);

function isBrownWhenDark(color: Colord): boolean {
  return color.hue() >= BROWN_HUES.minimum && color.hue() <= BROWN_HUES.maximum;
}

/** The first of the cover's colors that keeps its hue when dark, or else the first one. */
function selectSurfaceColor(colors: (Colord | undefined)[]): Colord | undefined {
  return colors.find((color) => color && !isBrownWhenDark(color)) ?? colors.find(Boolean);
}

/** The server's `accent` is any contrasting color, often a dark one, so the brighter one is used. */
function selectAccentColor(primary?: Colord, highlight?: Colord): Colord | undefined {
  const color =
    primary && primary.luminance() > (highlight?.luminance() ?? 0) ? primary : highlight;
  if (!color) return undefined;
  const hsl = color.toHsl();
  return colord({ ...hsl, s: Math.max(hsl.s, MINIMUM_ACCENT_SATURATION) });
}

function selectLightAccentColor(accent: Colord, coverColor: Colord): Colord {
  const isYellow = (color: Colord) =>
    color.hue() >= YELLOW_HUES.minimum && color.hue() <= YELLOW_HUES.maximum;
  return [accent, coverColor].find((color) => !isYellow(color)) ?? colord(lightTheme.colors.accent);
}

/** The far end of the gradient. A blend keeps two opposite hues from clashing. */
function blendColors(base: Colord, primary: Colord): Colord {
  return base.mix(primary, isBrownWhenDark(primary) ? 0.4 : 0.6);
}

function createSurface(color: Colord): string {
  const { h, s, l } = color.toHsl();
  const visibleColor = colord({ h, s: Math.min(s, 58), l: Math.max(l, 26) });
  return ensureContrast(visibleColor, '#ffffff', SURFACE_CONTRAST_WITH_WHITE);
}

/** With no palette, or a grey one, the tint is the app's accent on a neutral surface. */
export function createTint(palette: Palette | null): Tint {
  const appAccent = colord(darkTheme.colors.accent);
  const primary = parseChromaticColor(palette?.primary);
  const highlight = parseChromaticColor(palette?.accent);
  const background = parseChromaticColor(palette?.background);
  const coverColor = selectSurfaceColor([background, primary, highlight]);
  const base = coverColor ?? appAccent;
  const accentBase = selectAccentColor(primary, highlight) ?? base;
  const [surface, secondarySurface] = coverColor
    ? [createSurface(coverColor), createSurface(blendColors(coverColor, primary ?? coverColor))]
    : NEUTRAL_SURFACES;
  const lightSurface = colord({ h: base.hue(), s: 55, l: 91 }).toHex();

  return {
    surface,
    secondarySurface,
    theme: {
      isDark: true,
      colors: {
        ...darkTheme.colors,
        background: surface,
        surface: 'rgba(255, 255, 255, 0.08)',
        surfaceRaised: 'rgba(255, 255, 255, 0.14)',
        textSecondary: 'rgba(255, 255, 255, 0.78)',
        accent: ensureContrast(accentBase, LIGHTEST_SURFACE, MINIMUM_TEXT_CONTRAST),
        danger: TINTED_DANGER,
      },
    },
    lightSurface,
    // The margin covers `lightSurface`, which is darkest for blue.
    lightAccent: ensureContrast(
      selectLightAccentColor(accentBase, colord(surface)),
      lightTheme.colors.surfaceRaised,
      MINIMUM_TEXT_CONTRAST + 0.5,
    ),
  };
}

/** The page's own theme with the artwork's accent, for a detail screen. */
export function applyTintToTheme(theme: Theme, tint: Tint): Theme {
  const colors = theme.isDark
    ? { ...tint.theme.colors, background: theme.colors.background }
    : { ...theme.colors, accent: tint.lightAccent, surfaceRaised: 'rgba(0, 0, 0, 0.07)' };
  return { isDark: theme.isDark, colors };
}

export function setAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toRgbString();
}
