import { BackButton } from '../../navigation/BackButton';
import { t } from '../../text/translate';
import { Screen } from '../../ui/Screen';
import { AccountForm } from './AccountForm';

export function AddAccountScreen() {
  return (
    <Screen title={t('accounts.addServer')} topBar={<BackButton />}>
      <AccountForm />
    </Screen>
  );
}
