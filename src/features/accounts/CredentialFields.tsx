import KeyRound from 'lucide-react-native/icons/key-round';
import User from 'lucide-react-native/icons/user';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { t } from '../../text/translate';
import type { Account } from './account';
import { canKeepCredentials, type AccountFormValues } from './account-form';
import { AccountField } from './AccountField';
import { TokenField } from './TokenField';

export interface MethodFieldsProps {
  form: UseFormReturn<AccountFormValues>;
  /** The account that is being edited. */
  account: Account | undefined;
  onSubmit: () => void;
}

export function PasswordFields({ form, account, onSubmit }: MethodFieldsProps) {
  const username = useWatch({ control: form.control, name: 'username' });
  const isOptional = canKeepCredentials(account, { method: 'server', username });
  return (
    <>
      <AccountField
        control={form.control}
        name="username"
        label={t('accounts.form.username')}
        icon={User}
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <AccountField
        control={form.control}
        name="password"
        label={t('accounts.form.password')}
        placeholder={isOptional ? t('accounts.form.keepSignIn') : t('accounts.form.password')}
        icon={KeyRound}
        isSecret
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

export function TokenFields({ form, account, onSubmit }: MethodFieldsProps) {
  const isOptional = canKeepCredentials(account, { method: 'token', username: '' });
  return (
    <TokenField
      control={form.control}
      name="token"
      label={t('accounts.form.token')}
      placeholder={isOptional ? t('accounts.form.keepSignIn') : t('accounts.form.token')}
      hint={t('accounts.form.tokenHint')}
      onSubmit={onSubmit}
    />
  );
}
