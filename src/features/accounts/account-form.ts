import * as v from 'valibot';
import { describeError } from '../../connection/describe-error';
import { ConnectionClosedError, HandshakeError, TimeoutError } from '../../music-assistant/errors';
import { t } from '../../text/translate';
import { getCandidateUrls } from './address';

const addressSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(t('accounts.errors.addressRequired')),
  v.check((address) => getCandidateUrls(address).length > 0, t('accounts.errors.addressInvalid')),
);

/** A pasted token can be wrapped over lines, quoted, or copied with its header's scheme. */
function normalizeToken(text: string): string {
  return text.replace(/^\s*bearer\s+/i, '').replace(/[\s"']/g, '');
}

export const accountFormSchema = v.variant('method', [
  v.object({
    method: v.literal('server'),
    address: addressSchema,
    username: v.pipe(v.string(), v.trim(), v.nonEmpty(t('accounts.errors.usernameRequired'))),
    password: v.pipe(v.string(), v.nonEmpty(t('accounts.errors.passwordRequired'))),
    token: v.string(),
  }),
  v.object({
    method: v.literal('token'),
    address: addressSchema,
    username: v.string(),
    password: v.string(),
    token: v.pipe(
      v.string(),
      v.transform(normalizeToken),
      v.nonEmpty(t('accounts.errors.tokenRequired')),
    ),
  }),
]);

export type AccountFormValues = v.InferOutput<typeof accountFormSchema>;

interface FieldFailure {
  field: 'address' | 'password' | 'token';
  type: string;
  message: string;
}

/** Returns the message for a failed sign-in and the field that it belongs beside. */
export function describeSignInFailure(error: unknown): FieldFailure {
  if (error instanceof ConnectionClosedError || error instanceof TimeoutError) {
    return { field: 'address', type: 'unreachable', message: t('accounts.errors.unreachable') };
  }
  if (!(error instanceof HandshakeError)) {
    return { field: 'address', type: 'unexpected', message: describeError(error) };
  }

  const failure = { type: error.failure, message: t(`accounts.errors.${error.failure}`) };
  switch (error.failure) {
    case 'invalidToken':
      return { ...failure, field: 'token' };
    case 'invalidCredentials':
    case 'accountDisabled':
    case 'rateLimited':
      return { ...failure, field: 'password' };
    default:
      return { ...failure, field: 'address' };
  }
}
