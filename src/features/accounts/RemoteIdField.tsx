import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { t } from '../../text/translate';
import { Text } from '../../ui/Text';
import { FetchRemoteIdButton } from '../remote-access';
import { supportsRemoteId } from './account';
import type { AccountFormValues } from './account-form';
import { AccountField } from './AccountField';
import { useAccountState } from './accounts-context';

interface RemoteIdFieldProps {
  form: UseFormReturn<AccountFormValues>;
  /** The account that the form edits. */
  accountId: string | undefined;
}

export function RemoteIdField({ form, accountId }: RemoteIdFieldProps) {
  const { control } = form;
  const [method, remoteId] = useWatch({ control, name: ['method', 'remoteId'] });
  const session = useAccountState((state) => state.session);

  function fillRemoteId(value: string) {
    form.setValue('remoteId', value, { shouldDirty: true });
    form.clearErrors('remoteId');
  }

  if (!supportsRemoteId(method) && remoteId === '') return null;
  return (
    <>
      <AccountField
        control={control}
        name="remoteId"
        label={t('remoteAccess.remoteId')}
        icon={Fingerprint}
        autoCapitalize="characters"
        autoComplete="off"
      />
      {session && session.id === accountId && remoteId === '' && (
        <FetchRemoteIdButton session={session} onFetched={fillRemoteId} />
      )}
      <Text variant="secondary" color="textSecondary">
        {t('remoteAccess.hint')}
      </Text>
    </>
  );
}
