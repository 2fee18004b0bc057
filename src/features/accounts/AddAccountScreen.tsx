import { valibotResolver } from '@hookform/resolvers/valibot';
import KeyRound from 'lucide-react-native/icons/key-round';
import User from 'lucide-react-native/icons/user';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../../navigation/BackButton';
import { t } from '../../text/translate';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { FormLayout } from '../../ui/FormLayout';
import { InlineError } from '../../ui/InlineError';
import { usePlatform } from '../../ui/platform-context';
import { Screen } from '../../ui/Screen';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { accountFormSchema, describeSignInFailure, type AccountFormValues } from './account-form';
import { AccountField } from './AccountField';
import { useAccounts } from './accounts-context';
import { signIn } from './sign-in';

const METHOD_OPTIONS = [
  { value: 'server', label: t('accounts.form.account') },
  { value: 'token', label: t('accounts.form.token') },
] as const;

export function AddAccountScreen() {
  const platform = usePlatform();
  const accounts = useAccounts();
  const { control, handleSubmit, setError, setFocus, setValue } = useForm<AccountFormValues>({
    resolver: valibotResolver(accountFormSchema),
    defaultValues: { method: 'server', address: '', username: '', password: '', token: '' },
  });
  const method = useWatch({ control, name: 'method' });
  const { isSubmitting, errors } = useFormState({ control });

  async function testAndSave(values: AccountFormValues) {
    const result = await signIn(platform, values).catch((error: unknown) => {
      const { field, ...failure } = describeSignInFailure(error);
      setError(field, failure);
    });
    if (!result) return;
    await accounts
      .addAccount(result)
      .catch(() => setError('root', { message: t('accounts.errors.saveFailed') }));
  }

  function submitForm() {
    if (!isSubmitting) void handleSubmit(testAndSave)();
  }

  return (
    <Screen title={t('accounts.addServer')} topBar={<BackButton />}>
      <FormLayout
        footer={
          <>
            {errors.root?.message !== undefined && <InlineError message={errors.root.message} />}
            <Button label={t('accounts.form.test')} isBusy={isSubmitting} onPress={submitForm} />
          </>
        }
      >
        <SectionLabel>{t('accounts.form.address')}</SectionLabel>
        <AccountField
          control={control}
          name="address"
          label={t('accounts.form.address')}
          placeholder={t('accounts.form.addressPlaceholder')}
          inputMode="url"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus(method === 'token' ? 'token' : 'username')}
        />

        <SectionLabel>{t('accounts.form.method')}</SectionLabel>
        <View style={styles.methods}>
          <ChipGroup
            label={t('accounts.form.method')}
            options={METHOD_OPTIONS}
            selectedValue={method}
            onSelect={(value) => setValue('method', value)}
          />
        </View>

        {method === 'server' && (
          <View style={styles.credentials}>
            <AccountField
              control={control}
              name="username"
              label={t('accounts.form.username')}
              icon={User}
              autoComplete="username"
              enterKeyHint="next"
              onSubmitEditing={() => setFocus('password')}
            />
            <AccountField
              control={control}
              name="password"
              label={t('accounts.form.password')}
              icon={KeyRound}
              isSecret
              autoComplete="current-password"
              enterKeyHint="go"
              onSubmitEditing={submitForm}
            />
          </View>
        )}
        {method === 'token' && (
          <View style={styles.credentials}>
            <AccountField
              control={control}
              name="token"
              label={t('accounts.form.token')}
              icon={KeyRound}
              isSecret
              autoComplete="off"
              enterKeyHint="go"
              onSubmitEditing={submitForm}
            />
            <Text variant="secondary" color="textSecondary">
              {t('accounts.form.tokenHint')}
            </Text>
          </View>
        )}
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  methods: { marginHorizontal: -spacing.screen, marginTop: -spacing.xs, marginBottom: spacing.sm },
  credentials: { gap: 10 },
});
