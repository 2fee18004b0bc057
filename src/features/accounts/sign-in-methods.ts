import type { ComponentType } from 'react';
import { t } from '../../text/translate';
import type { Account } from './account';
import { PasswordFields, TokenFields, type MethodFieldsProps } from './CredentialFields';
import { signInWithHub, signInWithRelay } from './hub/hub-sign-in';
import { HubFields } from './hub/HubFields';
import { signInWithPassword, signInWithToken, type SignIn } from './sign-in';
import type { SignInFailure } from './sign-in-error';

interface SignInMethod {
  label: string;
  /** Shown below the chips while the method is selected. */
  Fields: ComponentType<MethodFieldsProps>;
  /** Receives the focus after the address. */
  firstField?: 'username' | 'token';
  signIn: SignIn;
  /** The form offers this method below an address error of this type. */
  suggestedAfter?: SignInFailure;
}

/** In the order of the form's chips. */
export const SIGN_IN_METHODS: Record<Account['authMethod'], SignInMethod> = {
  server: {
    label: t('accounts.form.account'),
    Fields: PasswordFields,
    firstField: 'username',
    signIn: signInWithPassword,
  },
  token: {
    label: t('accounts.form.token'),
    Fields: TokenFields,
    firstField: 'token',
    signIn: signInWithToken,
  },
  hub: {
    label: t('hub.name'),
    Fields: HubFields,
    signIn: signInWithHub,
    suggestedAfter: 'homeAssistant',
  },
  relay: { label: t('hub.cloud'), Fields: HubFields, signIn: signInWithRelay },
};

export const METHOD_OPTIONS = Object.entries(SIGN_IN_METHODS).map(([value, method]) => ({
  ...method,
  value: value as Account['authMethod'],
}));
