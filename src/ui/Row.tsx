import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinSentences } from './accessibility';
import { Text } from './Text';
import { useHasLargeText } from './text-system';
import { DISABLED_OPACITY, sizes, spacing, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleLineCount?: number;
  /** Large text doubles the line counts, unless a list fixes the row's height. */
  isFixedHeight?: boolean;
  leading?: ReactNode;
  /** Text or an icon at the end of the row's own touch target. */
  trailing?: ReactNode;
  /** A separate control after the row, such as a menu button or a switch. */
  accessory?: ReactNode;
}

/**
 * A list row. It is a button when it has `onPress`. The parent supplies the horizontal margin.
 * The text of a disabled row stays legible, because the subtitle then gives the reason.
 */
export function Row({
  title,
  titleColor,
  subtitle,
  subtitleLineCount = 1,
  isFixedHeight = false,
  leading,
  trailing,
  accessory,
  style,
  ...props
}: RowProps) {
  const lineFactor = useHasLargeText() && !isFixedHeight ? 2 : 1;
  const mainStyle = [styles.main, { minHeight: subtitle ? sizes.rowWithArtwork : sizes.row }];
  const dimmedStyle = props.disabled && styles.dimmed;
  const content = (
    <>
      {leading && <View style={dimmedStyle}>{leading}</View>}
      <View style={[styles.text, !isFixedHeight && styles.wrappingText]}>
        <Text
          variant="row"
          color={props.disabled ? 'textSecondary' : titleColor}
          numberOfLines={lineFactor}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="secondary"
            color="textSecondary"
            numberOfLines={subtitleLineCount * lineFactor}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing && <View style={[styles.row, styles.trailing, dimmedStyle]}>{trailing}</View>}
    </>
  );

  return (
    <View style={[styles.row, style]}>
      {props.onPress ? (
        <Touchable
          // Without a label, TalkBack reads a busy state in place of the row's text.
          aria-label={props['aria-busy'] ? joinSentences([title, subtitle]) : undefined}
          accessibilityHint={props['aria-label'] && subtitle}
          {...props}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={mainStyle}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 7,
    // Replaces the opacity of a disabled `Touchable`.
    opacity: 1,
  },
  trailing: { gap: spacing.md },
  dimmed: { opacity: DISABLED_OPACITY },
  text: { flex: 1, gap: 1 },
  // Two lines and this padding fill the row's minimum height, so only wrapped text adds to it.
  wrappingText: { paddingVertical: spacing.xs },
});
