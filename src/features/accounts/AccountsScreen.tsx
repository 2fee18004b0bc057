import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { useSession } from '../../connection/session-context';
import { BackButton } from '../../navigation/BackButton';
import { useNavigator } from '../../navigation/navigator';
import { abbreviateRemoteId } from '../../remote-access/remote-id';
import { t } from '../../text/translate';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollingContent } from '../../ui/ScrollingContent';
import { spacing } from '../../ui/tokens';
import type { Account } from './account';
import { useAccounts, useAccountState } from './accounts-context';
import { ActiveMark } from './ActiveMark';
import { formatAddress } from './address';
import { useDeleteConfirmation } from './use-delete-confirmation';

function AccountRow({ account }: { account: Account }) {
  const accounts = useAccounts();
  const navigator = useNavigator();
  const confirmDeletion = useDeleteConfirmation();
  const isActive = useSession().id === account.id;
  const { id, label, username, needsSignIn, serverUrl, remoteId = '' } = account;
  const address = serverUrl === undefined ? abbreviateRemoteId(remoteId) : formatAddress(serverUrl);
  const detail = needsSignIn ? t('accounts.banner.needsSignIn') : address;

  return (
    <Row
      role="radio"
      aria-checked={isActive}
      leading={isActive ? <ActiveMark diameter={38} /> : <IconBadge icon={Server} />}
      title={label}
      subtitle={`${username}\n${detail}`}
      subtitleLineCount={3}
      onPress={() => accounts.switchAccount(id)}
      style={styles.row}
      accessory={
        <>
          <IconButton
            icon={Pencil}
            label={t('accounts.list.edit', { label })}
            color="textSecondary"
            onPress={() => navigator.openModal({ name: 'editAccount', params: { accountId: id } })}
          />
          <IconButton
            icon={Trash}
            label={t('accounts.list.delete', { label })}
            color="textSecondary"
            onPress={() => confirmDeletion(account)}
          />
        </>
      }
    />
  );
}

export function AccountsScreen() {
  const accounts = useAccountState((state) => state.accounts);
  const navigator = useNavigator();

  return (
    <Screen title={t('accounts.list.title')} topBar={<BackButton />}>
      <ScrollingContent>
        <Card>
          {accounts.map((account) => (
            <AccountRow key={account.id} account={account} />
          ))}
        </Card>
        <Button
          variant="tonal"
          icon={Plus}
          label={t('accounts.addServer')}
          onPress={() => navigator.openModal({ name: 'addAccount', params: {} })}
          style={styles.addButton}
        />
      </ScrollingContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.sm, paddingVertical: spacing.xs },
  addButton: { marginTop: spacing.lg },
});
