import Check from 'lucide-react-native/icons/check';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { useColors } from '../../ui/theme';
import { setAlpha } from '../../ui/tint';
import { radii } from '../../ui/tokens';

export const CHECK_MARK_SIZE = 26;

/** The picture of a checkbox. The row around it has the role and the state. */
export function CheckMark({ isChecked, isPending }: { isChecked: boolean; isPending?: boolean }) {
  const { accent, textSecondary } = useColors();
  if (isPending) return <ActivityIndicator aria-hidden color={accent} style={styles.circle} />;
  return isChecked ? (
    <View style={[styles.circle, { backgroundColor: accent }]}>
      <Icon icon={Check} size={16} color="onAccent" />
    </View>
  ) : (
    <View style={[styles.circle, styles.ring, { borderColor: setAlpha(textSecondary, 0.7) }]} />
  );
}

const styles = StyleSheet.create({
  circle: {
    width: CHECK_MARK_SIZE,
    height: CHECK_MARK_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderWidth: 1.5 },
});
