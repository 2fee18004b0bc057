import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { t } from '../../text/translate';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

/** Fills the grid cell of an item that failed to decode, so that the other items keep their cells. */
export function MalformedTile({ size }: { size: number }) {
  const backgroundColor = useColors().surface;
  return (
    <View accessible style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon icon={CircleAlert} color="textSecondary" />
      <Text variant="secondary" color="textSecondary" isCentered numberOfLines={2}>
        {t('library.malformedItem')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.cover,
  },
});
