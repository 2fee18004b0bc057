import { useEffect, useRef } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { isHubFailure } from '../../home-assistant/errors';
import { useEntry, useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { usePlatform } from '../../ui/platform-context';
import { createPageOpener } from '../hub';
import type { AccountWithSecrets } from './account';
import type { AccountFormValues } from './account-form';
import { useAccounts } from './accounts-context';
import { isPublicCleartextAddress } from './address';
import { confirmCleartext } from './confirm-cleartext';
import type { TestResult } from './sign-in';
import { describeSignInFailure } from './sign-in-error';
import { SIGN_IN_METHODS } from './sign-in-methods';

/** Tests and saves the account form. `saved` is the account that it edits. */
export function useAccountSubmission(
  form: UseFormReturn<AccountFormValues>,
  saved: AccountWithSecrets | undefined,
) {
  const platform = usePlatform();
  const accounts = useAccounts();
  const navigator = useNavigator();
  const { isOpen, close } = useEntry();
  const { isSubmitting, dirtyFields } = useFormState({ control: form.control });
  const runningTest = useRef<AbortController>(null);
  const confirmedAddresses = useRef([saved?.account.serverUrl, saved?.account.remoteUrl]);
  const isOnlyRenamed = saved !== undefined && Object.keys(dirtyFields).join() === 'label';

  // Leaving the form cancels its Test.
  useEffect(() => (isOpen ? () => runningTest.current?.abort() : undefined), [isOpen]);

  const showSaveFailure = () => form.setError('root', { message: t('accounts.errors.saveFailed') });

  async function saveAccount({ uncheckedField, ...result }: TestResult) {
    await (saved ? accounts.editAccount(saved.account.id, result) : accounts.addAccount(result));
    close();
    if (!uncheckedField) return;
    accounts.toasts.showToast({
      title: t(`accounts.unchecked.${uncheckedField}`),
      detail: t('accounts.unchecked.detail'),
    });
  }

  async function testAccount(values: AccountFormValues) {
    const controller = new AbortController();
    runningTest.current = controller;
    const { signal } = controller;
    const { localNetworkPermission } = accounts;
    const openAuthorizationPage = createPageOpener(navigator, signal);
    const result = await SIGN_IN_METHODS[values.method]
      .signIn({ platform, localNetworkPermission, openAuthorizationPage, saved, signal }, values)
      .catch((error: unknown) => {
        const { field, ...failure } = describeSignInFailure(error);
        if (signal.aborted || isHubFailure(error, 'authorizationCanceled')) return;
        // The focus scrolls the field and its error into view.
        form.setError(field, failure, { shouldFocus: true });
      });
    const isCanceled = signal.aborted;
    controller.abort();
    if (result && !isCanceled) await saveAccount(result).catch(showSaveFailure);
  }

  async function handleValidValues(values: AccountFormValues) {
    const unconfirmedAddress = [values.address, values.remoteAddress].find(
      (address) =>
        isPublicCleartextAddress(address) && !confirmedAddresses.current.includes(address),
    );
    if (isOnlyRenamed) {
      const label = values.label || saved.account.label;
      if (accounts.updateAccount(saved.account.id, { label })) close();
      else showSaveFailure();
    } else if (unconfirmedAddress !== undefined) {
      confirmCleartext(navigator, unconfirmedAddress, () => {
        confirmedAddresses.current.push(unconfirmedAddress);
        submitForm();
      });
    } else {
      await testAccount(values);
    }
  }

  function submitForm() {
    if (!isSubmitting) void form.handleSubmit(handleValidValues)();
  }

  return { submitForm, isSubmitting, isOnlyRenamed };
}
