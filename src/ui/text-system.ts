import {
  createContext,
  use,
  useSyncExternalStore,
  type ComponentProps,
  type ComponentType,
} from 'react';
import { Dimensions, PixelRatio, Text, TextInput, type TextProps } from 'react-native';

/** Text stops growing at this multiple of its size, unless a control sets a lower limit. */
export const MAXIMUM_FONT_SCALE = 2;
const LARGE_FONT_SCALE = 1.3;

/** The components that follow the system's text size, and that size. */
export interface TextSystem {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<ComponentProps<typeof TextInput>>;
  getFontScale: () => number;
  subscribeToFontScale: (onChange: () => void) => () => void;
}

export const TextSystemContext = createContext<TextSystem>({
  Text,
  TextInput,
  getFontScale: () => PixelRatio.getFontScale(),
  subscribeToFontScale(onChange) {
    const subscription = Dimensions.addEventListener('change', onChange);
    return () => subscription.remove();
  },
});

/** The factor by which text is enlarged, from 1 to `MAXIMUM_FONT_SCALE`. */
export function useFontScale(): number {
  const { subscribeToFontScale, getFontScale } = use(TextSystemContext);
  const fontScale = useSyncExternalStore(subscribeToFontScale, getFontScale);
  return Math.min(MAXIMUM_FONT_SCALE, Math.max(1, fontScale));
}

/** True when the font scale leaves no space for a control beside a name, or for a name in one line. */
export function useHasLargeText(): boolean {
  return useFontScale() > LARGE_FONT_SCALE;
}
