import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '../../ui/theme';
import { sizes } from '../../ui/tokens';

/** Takes the space of a row's button. The row's own text says what is pending. */
export function PendingIndicator() {
  const color = useColors().accent;
  return (
    <View aria-hidden style={styles.frame}>
      <ActivityIndicator color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: sizes.touchTarget, justifyContent: 'center' },
});
