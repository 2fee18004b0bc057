import type { ComponentProps } from 'react';
import { StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import { useFontScale, type TextSystem } from '../../src/ui/text-system';

type ScalingProps = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** Scales the font size and line height as a phone does. react-native-web scales neither. */
function useScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }: ScalingProps) {
  const scale = Math.min(useFontScale(), maxFontSizeMultiplier ?? Infinity);
  if (scale === 1 || !allowFontScaling) return null;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

function ScaledText(props: TextProps) {
  return <Text {...props} style={[props.style, useScaledStyle(props)]} />;
}

function ScaledTextInput(props: ComponentProps<typeof TextInput>) {
  return <TextInput {...props} style={[props.style, useScaledStyle(props)]} />;
}

/** Takes the system's text size from the `data-font-scale` attribute of the `html` element. */
export const browserTextSystem: TextSystem = {
  Text: ScaledText,
  TextInput: ScaledTextInput,
  getFontScale: () => Number(document.documentElement.dataset.fontScale ?? 1),
  subscribeToFontScale(onChange) {
    const observer = new MutationObserver(onChange);
    observer.observe(document.documentElement, { attributeFilter: ['data-font-scale'] });
    return () => observer.disconnect();
  },
};
