import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../text/translate';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';
import type { PlaylistEdit } from './edit-queue';

/** Returns null for an edit that its own row shows. */
function describeEdit(edit: PlaylistEdit): string | null {
  if (edit.type === 'add') return t('playlists.pending.add', { name: edit.itemName });
  return edit.type === 'rename' || edit.type === 'delete'
    ? t(`playlists.pending.${edit.type}`)
    : null;
}

/** The pending edits that have no row in the list, in the order in which they will run. */
export function PendingEdits({ edits }: { edits: PlaylistEdit[] }) {
  const colors = useColors();
  return edits
    .flatMap((edit) => describeEdit(edit) ?? [])
    .map((description, index) => (
      <View
        key={index}
        accessible
        role="status"
        style={[styles.edit, { backgroundColor: colors.surfaceRaised }]}
      >
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="label" numberOfLines={2} style={styles.text}>
          {description}
        </Text>
      </View>
    ));
}

const styles = StyleSheet.create({
  edit: {
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
