import { Keyboard } from 'react-native';
import type { Navigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { getHostname } from './address';

/** Asks before a credential is sent to a public `address` over HTTP. */
export function confirmCleartext(navigator: Navigator, address: string, onConfirm: () => void) {
  Keyboard.dismiss();
  navigator.openSheet({
    name: 'confirm',
    params: {
      title: t('accounts.cleartext.title'),
      message: t('accounts.cleartext.message', { hostname: getHostname(address) }),
      actionLabel: t('accounts.cleartext.action'),
      isDestructive: true,
      onConfirm,
    },
  });
}
