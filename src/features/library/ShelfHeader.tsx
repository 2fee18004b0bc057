import { StyleSheet } from 'react-native';
import { t } from '../../text/translate';
import { SectionHeader } from '../../ui/SectionHeader';
import { spacing } from '../../ui/tokens';

export function ShelfHeader({ title, onSeeAll }: { title: string; onSeeAll?: () => void }) {
  const action = onSeeAll && {
    label: t('library.seeAll'),
    accessibleName: t('library.seeAllOf', { title }),
    onPress: onSeeAll,
  };
  return <SectionHeader title={title} action={action} style={styles.header} />;
}

const styles = StyleSheet.create({ header: { marginTop: spacing.md } });
