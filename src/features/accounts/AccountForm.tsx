import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { t } from '../../text/translate';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { FormLayout } from '../../ui/FormLayout';
import { InlineError } from '../../ui/InlineError';
import { usePlatform } from '../../ui/platform-context';
import { SectionLabel } from '../../ui/SectionLabel';
import { spacing } from '../../ui/tokens';
import type { AccountWithSecrets } from './account';
import {
  createAccountFormSchema,
  getInitialFormValues,
  type AccountFormValues,
} from './account-form';
import { AccountField } from './AccountField';
import { DiscoveredServers } from './DiscoveredServers';
import { MoreOptionsFields, RemoteAccessFields } from './OptionalFields';
import { RemoteIdField } from './RemoteIdField';
import { getFailureHint } from './sign-in-error';
import { METHOD_OPTIONS, SIGN_IN_METHODS } from './sign-in-methods';
import { useAccountSubmission } from './use-account-submission';

type Form = UseFormReturn<AccountFormValues>;

function selectMethod(form: Form, method: AccountFormValues['method']) {
  form.setValue('method', method, { shouldDirty: true });
  form.clearErrors();
}

/** The button that resolves the address's error, where one can. */
function AddressRemedy({ form }: { form: Form }) {
  const { localNetwork } = usePlatform();
  const failure = useFormState({ control: form.control }).errors.address?.type;
  const method = failure && METHOD_OPTIONS.find((option) => option.suggestedAfter === failure);

  if (!method && failure !== 'localNetworkDenied') return null;
  return (
    <Button
      variant="tonal"
      label={
        method ? t('accounts.form.useMethod', { method: method.label }) : t('accounts.openSettings')
      }
      onPress={method ? () => selectMethod(form, method.value) : localNetwork.openSettings}
      style={styles.remedy}
    />
  );
}

interface AccountFormProps {
  /** The account to edit. Without it, the form adds one. */
  saved?: AccountWithSecrets;
  header?: ReactNode;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function AccountForm({ saved, header, children }: AccountFormProps) {
  const form = useForm<AccountFormValues>({
    resolver: valibotResolver(createAccountFormSchema(saved)),
    // Otherwise validation stops at the first failed check of the whole form.
    criteriaMode: 'all',
    defaultValues: getInitialFormValues(saved),
  });
  const { control } = form;
  const [method, address] = useWatch({ control, name: ['method', 'address'] });
  const { errors, dirtyFields, submitCount } = useFormState({ control });
  const { submitForm, isSubmitting, isOnlyRenamed } = useAccountSubmission(form, saved);
  const { Fields, firstField } = SIGN_IN_METHODS[method];
  useDiscardConfirmation(Object.keys(dirtyFields).some((name) => name !== 'method'));

  function selectAddress(value: string) {
    form.setValue('address', value, { shouldDirty: true });
    form.clearErrors('address');
  }

  return (
    <FormLayout
      submitCount={submitCount}
      footer={
        <>
          {errors.root?.message !== undefined && (
            <InlineError
              message={errors.root.message}
              hint={getFailureHint(String(errors.root.type))}
            />
          )}
          <Button
            label={isOnlyRenamed ? t('accounts.form.save') : t('accounts.form.test')}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {header}
      {!saved && <DiscoveredServers selectedAddress={address} onSelect={selectAddress} />}

      <SectionLabel>{t('accounts.form.address')}</SectionLabel>
      <AccountField
        control={control}
        name="address"
        label={t('accounts.form.address')}
        placeholder={t('accounts.form.addressPlaceholder')}
        inputMode="url"
        enterKeyHint={firstField ? 'next' : 'go'}
        onSubmitEditing={() => (firstField ? form.setFocus(firstField) : submitForm())}
      />
      <AddressRemedy form={form} />

      <SectionLabel>{t('accounts.form.method')}</SectionLabel>
      <View style={styles.methods}>
        <ChipGroup
          label={t('accounts.form.method')}
          options={METHOD_OPTIONS}
          isCompact
          selectedValue={method}
          onSelect={(value) => selectMethod(form, value)}
        />
      </View>
      <View style={styles.credentials}>
        <Fields form={form} account={saved?.account} onSubmit={submitForm} />
      </View>

      <RemoteAccessFields control={control}>
        <RemoteIdField form={form} accountId={saved?.account.id} />
      </RemoteAccessFields>
      <MoreOptionsFields control={control} />
      {children}
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  remedy: { marginTop: spacing.md },
  methods: { marginHorizontal: -spacing.screen, marginTop: -spacing.xs, marginBottom: spacing.sm },
  credentials: { gap: 10, marginBottom: spacing.xs },
});
