const darkColors = {
  background: '#0c0c0f',
  surface: '#1a1a1f',
  surfaceRaised: '#28282f',
  border: '#34343c',
  separator: 'rgba(255, 255, 255, 0.09)',
  switchTrack: '#686873',
  switchThumb: '#ffffff',
  textPrimary: '#f7f7fa',
  textSecondary: '#a4a4af',
  accent: '#ff9466',
  onAccent: '#25100a',
  danger: '#ff8078',
  warningSurface: '#3a2a10',
  onWarningSurface: '#ffd9a0',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  background: '#f7f6f3',
  surface: '#ffffff',
  surfaceRaised: '#e9e7e2',
  border: '#d9d6cf',
  separator: 'rgba(0, 0, 0, 0.08)',
  switchTrack: '#94929a',
  switchThumb: '#ffffff',
  textPrimary: '#16161a',
  textSecondary: '#63636d',
  accent: '#c2410c',
  onAccent: '#ffffff',
  danger: '#c1271d',
  warningSurface: '#fde7c4',
  onWarningSurface: '#5c3a00',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const darkTheme: Theme = { isDark: true, colors: darkColors };
export const lightTheme: Theme = { isDark: false, colors: lightColors };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = {
  thumbnail: 8,
  cover: 12,
  field: 14,
  card: 20,
  sheet: 28,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 50,
  thumbnail: 48,
  row: 51,
  rowWithArtwork: 62,
  playerHeader: 60,
  /** Forms and sheets stop growing at this width on tablets and in landscape. */
  maximumContentWidth: 640,
} as const;

export const typography = {
  clock: { fontSize: 52, lineHeight: 60, fontWeight: '600', letterSpacing: -1.5 },
  display: { fontSize: 36, lineHeight: 41, fontWeight: '700', letterSpacing: -0.9 },
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 24, lineHeight: 29, fontWeight: '700', letterSpacing: -0.5 },
  section: { fontSize: 20, lineHeight: 25, fontWeight: '700', letterSpacing: -0.3 },
  cardTitle: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '600', letterSpacing: -0.1 },
  row: { fontSize: 16, lineHeight: 21, fontWeight: '500', letterSpacing: -0.1 },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 13.5, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontSize: 10.5, lineHeight: 13, fontWeight: '600' },
} as const;

export const shadows = {
  floating: '0 6px 20px rgba(0, 0, 0, 0.25)',
  cover: '0 14px 36px rgba(0, 0, 0, 0.35)',
} as const;

export const DISABLED_OPACITY = 0.4;
/** The duration of a screen's or sheet's entry and exit. */
export const TRANSITION_DURATION_MS = 300;
