import { createContext, use } from 'react';
import { darkTheme, type Colors, type Theme } from './tokens';

/** Provide another theme around a tinted surface, and every component inside adapts to it. */
export const ThemeContext = createContext<Theme>(darkTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return use(ThemeContext).colors;
}
