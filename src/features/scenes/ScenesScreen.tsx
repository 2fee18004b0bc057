import Sparkles from 'lucide-react-native/icons/sparkles';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function ScenesScreen() {
  return (
    <Screen title={t('common.tabs.scenes')}>
      <EmptyState
        icon={Sparkles}
        title={t('common.notInThisVersion.title')}
        message={t('common.notInThisVersion.message')}
      />
    </Screen>
  );
}
