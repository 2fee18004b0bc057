import Search from 'lucide-react-native/icons/search';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function SearchScreen() {
  return (
    <Screen title={t('common.tabs.search')}>
      <EmptyState
        icon={Search}
        title={t('common.notInThisVersion.title')}
        message={t('common.notInThisVersion.message')}
      />
    </Screen>
  );
}
