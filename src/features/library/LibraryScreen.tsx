import { t } from '../../text/translate';
import { Screen } from '../../ui/Screen';
import { AlbumGrid } from './AlbumGrid';

export function LibraryScreen() {
  return (
    <Screen title={t('common.tabs.library')}>
      <AlbumGrid />
    </Screen>
  );
}
