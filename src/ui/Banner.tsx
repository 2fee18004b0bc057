import { StyleSheet, View } from 'react-native';
import { joinSentences, useAnnouncement } from './accessibility';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

/** The banner does not scroll away, so it must leave room for the screen below it. */
const MAXIMUM_TEXT_SCALE = 1.35;

interface BannerProps {
  icon: IconShape;
  title: string;
  detail: string;
  action: { label: string; onPress: () => void };
}

/** A lasting warning with one action. */
export function Banner({ icon, title, detail, action }: BannerProps) {
  const backgroundColor = useColors().warningSurface;
  useAnnouncement(joinSentences([title, detail]));
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon icon={icon} size={20} color="onWarningSurface" />
      <View role="alert" accessible style={styles.text}>
        <Text variant="label" color="onWarningSurface" maxFontSizeMultiplier={MAXIMUM_TEXT_SCALE}>
          {title}
        </Text>
        <Text
          variant="secondary"
          color="onWarningSurface"
          maxFontSizeMultiplier={MAXIMUM_TEXT_SCALE}
        >
          {detail}
        </Text>
      </View>
      <Touchable onPress={action.onPress} style={styles.action}>
        <Text variant="label" color="onWarningSurface" maxFontSizeMultiplier={MAXIMUM_TEXT_SCALE}>
          {action.label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.field,
  },
  text: { flex: 1, marginLeft: spacing.md, paddingVertical: spacing.sm },
  action: { minHeight: sizes.touchTarget, paddingHorizontal: 14, justifyContent: 'center' },
});
