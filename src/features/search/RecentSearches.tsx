import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useSession } from '../../connection/session-context';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { spacing } from '../../ui/tokens';
import { getRecentSearches } from './recent-searches';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }) {
  const session = useSession();
  const { setting, removeQuery } = getRecentSearches(session);
  const queries = useStore(setting);

  function clearQueries() {
    setting.setValue([]);
    session.toasts.showToast({
      title: t('search.recent.cleared'),
      action: { label: t('search.recent.undo'), onPress: () => void setting.setValue(queries) },
    });
  }

  if (queries.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title={t('search.start.title')}
        message={t('search.start.message')}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('search.recent.title')}
        action={{
          label: t('search.recent.clear'),
          accessibleName: t('search.recent.clearLabel'),
          onPress: clearQueries,
        }}
      />
      {queries.map((query) => (
        <Row
          key={query}
          title={query}
          leading={<Icon icon={Clock} size={18} color="textSecondary" />}
          accessory={
            <IconButton
              icon={X}
              iconSize={18}
              label={t('search.recent.remove', { query })}
              color="textSecondary"
              onPress={() => removeQuery(query)}
            />
          }
          onPress={() => onSelect(query)}
          style={styles.row}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.screen, paddingRight: spacing.sm },
});
