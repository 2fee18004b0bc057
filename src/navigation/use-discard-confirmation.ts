import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { t } from '../text/translate';
import { useEntry, useNavigator } from './navigator';

/**
 * While `hasChanges` is true, the back button, the edge swipe and Android's back ask before they
 * close the calling screen or modal. `useEntry().close` still closes it at once, as after a save.
 */
export function useDiscardConfirmation(hasChanges: boolean) {
  const navigator = useNavigator();
  const { key } = useEntry();

  useEffect(() => {
    if (!hasChanges) return;
    return navigator.interceptClose(key, () => {
      Keyboard.dismiss();
      navigator.openSheet({
        name: 'confirm',
        params: {
          title: t('common.discard.title'),
          message: t('common.discard.message'),
          actionLabel: t('common.discard.action'),
          cancelLabel: t('common.discard.cancel'),
          isDestructive: true,
          onConfirm: () => navigator.closeEntry(key),
        },
      });
    });
  }, [hasChanges, key, navigator]);
}
