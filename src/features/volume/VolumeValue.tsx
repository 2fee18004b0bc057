import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';

/** The number beside a volume slider. The slider already announces it. */
export function VolumeValue({ volume }: { volume: number }) {
  return (
    <Text
      aria-hidden
      variant="secondary"
      color="textSecondary"
      isTabular
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={styles.value}
    >
      {volume}
    </Text>
  );
}

const styles = StyleSheet.create({ value: { width: 36, textAlign: 'right' } });
