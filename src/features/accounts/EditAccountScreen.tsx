import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../../navigation/BackButton';
import { useEntry } from '../../navigation/navigator';
import type { ModalParams } from '../../navigation/routes';
import { t } from '../../text/translate';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { InlineError } from '../../ui/InlineError';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import type { AccountSecrets } from './account';
import { AccountForm } from './AccountForm';
import { useAccounts, useAccountState } from './accounts-context';
import { HubLinkSection } from './hub/HubLinkSection';
import { useDeleteConfirmation } from './use-delete-confirmation';

/** Returns undefined while the secure store is being read. */
function useSecrets(accountId: string) {
  const accounts = useAccounts();
  const [secrets, setSecrets] = useState<AccountSecrets | 'unreadable'>();
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    accounts.readSecrets(accountId).then(setSecrets, () => setSecrets('unreadable'));
  }, [accounts, accountId, attemptCount]);

  return { secrets, retry: () => setAttemptCount(attemptCount + 1) };
}

export function EditAccountScreen({ accountId }: ModalParams['editAccount']) {
  const account = useAccountState((state) => state.accounts.find(({ id }) => id === accountId));
  const { secrets, retry } = useSecrets(accountId);
  const confirmDeletion = useDeleteConfirmation();
  const { close } = useEntry();

  return (
    <Screen title={t('accounts.edit.title')} topBar={<BackButton />}>
      {secrets === 'unreadable' && (
        <EmptyState
          icon={KeyRound}
          title={t('accounts.edit.unreadable')}
          message={t('accounts.edit.unreadableDetail')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {account && typeof secrets === 'object' && (
        <AccountForm
          saved={{ account, secrets }}
          header={
            account.needsSignIn && (
              <View style={styles.notice}>
                <InlineError
                  message={t('accounts.banner.needsSignIn')}
                  hint={t('accounts.edit.needsSignInDetail')}
                />
              </View>
            )
          }
        >
          <HubLinkSection account={account} />
          <Button
            variant="destructive"
            icon={Trash}
            label={t('accounts.delete.button')}
            onPress={() => confirmDeletion(account, close)}
            style={styles.deleteButton}
          />
        </AccountForm>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.xs },
  deleteButton: { marginTop: spacing.lg },
});
