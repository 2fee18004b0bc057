import { Keyboard } from 'react-native';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import type { Account } from './account';
import { useAccounts } from './accounts-context';

/** Returns a function that asks whether to delete `account`, and calls `onConfirm` if so. */
export function useDeleteConfirmation() {
  const accounts = useAccounts();
  const navigator = useNavigator();

  return (account: Account, onConfirm?: () => void) => {
    Keyboard.dismiss();
    navigator.openSheet({
      name: 'confirm',
      params: {
        title: t('accounts.delete.title', { label: account.label }),
        message: t('accounts.delete.message'),
        actionLabel: t('accounts.delete.action'),
        isDestructive: true,
        onConfirm() {
          onConfirm?.();
          void accounts.deleteAccount(account.id);
        },
      },
    });
  };
}
