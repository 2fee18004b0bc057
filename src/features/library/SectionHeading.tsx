import { StyleSheet, View } from 'react-native';
import { t } from '../../text/translate';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export function SectionHeading({ title, onSeeAll }: { title: string; onSeeAll?: () => void }) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="section" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {onSeeAll && (
        <Touchable
          aria-label={t('library.seeAllOf', { title })}
          onPress={onSeeAll}
          style={styles.action}
        >
          <Text variant="label" color="accent">
            {t('library.seeAll')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  title: { flex: 1 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.lg },
});
