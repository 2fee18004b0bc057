import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { joinSentences, useAnnouncement } from './accessibility';
import { Icon } from './Icon';
import { Text } from './Text';
import { useFontScale } from './text-system';
import { spacing } from './tokens';

export function InlineError({ message, hint }: { message: string; hint?: string }) {
  useAnnouncement(joinSentences([message, hint]));
  const fontScale = useFontScale();
  return (
    <View role="alert" accessible style={styles.row}>
      <Icon icon={CircleAlert} size={17 * fontScale} color="danger" />
      <View style={styles.text}>
        <Text variant="secondary" color="danger">
          {message}
        </Text>
        {hint !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: 2 },
  text: { flex: 1, gap: 2 },
});
