import { use, type Ref } from 'react';
import type { HostInstance, TextProps as NativeTextProps } from 'react-native';
import { MAXIMUM_FONT_SCALE, TextSystemContext } from './text-system';
import { useColors } from './theme';
import { typography, type ColorName } from './tokens';

interface TextProps extends NativeTextProps {
  ref?: Ref<HostInstance>;
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for times and volumes. */
  isTabular?: boolean;
}

/** As in the system's own apps, text that is already large grows less. */
const MAXIMUM_SCALES: Partial<Record<keyof typeof typography, number>> = {
  title: 1.5,
  section: 1.7,
};

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const { Text: SystemText } = use(TextSystemContext);
  return (
    <SystemText
      maxFontSizeMultiplier={MAXIMUM_SCALES[variant] ?? MAXIMUM_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
