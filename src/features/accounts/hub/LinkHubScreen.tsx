import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useRef } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { HubError, isHubFailure } from '../../../home-assistant/errors';
import { BackButton } from '../../../navigation/BackButton';
import { useEntry, useNavigator } from '../../../navigation/navigator';
import type { ModalParams } from '../../../navigation/routes';
import { useDiscardConfirmation } from '../../../navigation/use-discard-confirmation';
import { t } from '../../../text/translate';
import { Button } from '../../../ui/Button';
import { FormLayout } from '../../../ui/FormLayout';
import { usePlatform } from '../../../ui/platform-context';
import { Screen } from '../../../ui/Screen';
import { SectionLabel } from '../../../ui/SectionLabel';
import { Text } from '../../../ui/Text';
import { createPageOpener, describeHubError } from '../../hub';
import {
  createAccountFormSchema,
  getInitialFormValues,
  type AccountFormValues,
} from '../account-form';
import { AccountField } from '../AccountField';
import { useAccounts } from '../accounts-context';
import { isPublicCleartextAddress } from '../address';
import { confirmCleartext } from '../confirm-cleartext';
import { AddressError, describeSignInFailure } from '../sign-in-error';
import { findHub, runWithHubGrant } from './hub-grant';
import { HubTokenFields } from './HubFields';

function describeLinkFailure(error: unknown) {
  return error instanceof HubError || error instanceof AddressError
    ? describeSignInFailure(error)
    : { field: 'address' as const, message: describeHubError(error) };
}

export function LinkHubScreen({ accountId, address }: ModalParams['linkHub']) {
  const platform = usePlatform();
  const { hubLinks, localNetworkPermission } = useAccounts();
  const navigator = useNavigator();
  const { isOpen, close } = useEntry();
  const runningSignIn = useRef<AbortController>(null);
  const confirmedAddress = useRef(address);
  const form = useForm<AccountFormValues>({
    resolver: valibotResolver(createAccountFormSchema()),
    defaultValues: { ...getInitialFormValues(), method: 'hub', address },
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useDiscardConfirmation(isDirty);
  useEffect(() => (isOpen ? () => runningSignIn.current?.abort() : undefined), [isOpen]);

  async function linkHub(values: AccountFormValues, signal: AbortSignal) {
    const openAuthorizationPage = createPageOpener(navigator, signal);
    const context = { platform, localNetworkPermission, openAuthorizationPage, signal };
    const url = await findHub(context, values.address);
    if (url === null) throw new HubError('notHub');
    await runWithHubGrant(context, url, values.hubToken, (grant) =>
      hubLinks.replaceLink(accountId, grant),
    );
    close();
  }

  async function handleValidValues(values: AccountFormValues) {
    if (isPublicCleartextAddress(values.address) && confirmedAddress.current !== values.address) {
      confirmCleartext(navigator, values.address, () => {
        confirmedAddress.current = values.address;
        submitForm();
      });
      return;
    }
    const controller = new AbortController();
    runningSignIn.current = controller;
    await linkHub(values, controller.signal).catch((error: unknown) => {
      const { field, ...failure } = describeLinkFailure(error);
      if (!isHubFailure(error, 'authorizationCanceled')) form.setError(field, failure);
    });
    controller.abort();
  }

  function submitForm() {
    if (!isSubmitting) void form.handleSubmit(handleValidValues)();
  }

  return (
    <Screen title={t('hub.name')} topBar={<BackButton />}>
      <FormLayout
        footer={<Button label={t('hub.link.submit')} isBusy={isSubmitting} onPress={submitForm} />}
      >
        <Text color="textSecondary">{t('hub.link.summary')}</Text>
        <SectionLabel>{t('hub.link.address')}</SectionLabel>
        <AccountField
          control={form.control}
          name="address"
          label={t('hub.link.address')}
          placeholder={t('hub.link.addressPlaceholder')}
          inputMode="url"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <HubTokenFields form={form} onSubmit={submitForm} />
      </FormLayout>
    </Screen>
  );
}
