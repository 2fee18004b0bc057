import * as v from 'valibot';
import { t } from '../../text/translate';
import { accountSchema, type Account, type AccountWithSecrets } from './account';
import { getCandidateUrls } from './address';

const MAXIMUM_ADDRESS_LENGTH = 2000;
const MAXIMUM_LABEL_LENGTH = 60;
const MAXIMUM_HEADER_LENGTH = 8000;
export const MAXIMUM_HEADER_COUNT = 8;
/** The socket's own handshake sets these. */
const RESERVED_HEADER_PATTERN = /^(host|connection|upgrade|content-length|sec-websocket-.*)$/i;

const optionalAddressSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(
    (address) =>
      address === '' ||
      (address.length <= MAXIMUM_ADDRESS_LENGTH && getCandidateUrls(address).length > 0),
    t('accounts.errors.addressInvalid'),
  ),
);

/** A pasted token can be wrapped over lines, quoted, or copied with its header's scheme. */
function normalizeToken(text: string): string {
  return text.replace(/^[\s"']*bearer\s+/i, '').replace(/[\s"'“”\u200b]/g, '');
}

const headerSchema = v.pipe(
  v.object({
    name: v.pipe(
      v.string(),
      v.transform((name) => name.trim().replace(/\s*:$/, '')),
      v.regex(/^[\w!#$%&'*+.^`|~-]*$/, t('accounts.errors.headerNameInvalid')),
      v.check((name) => !RESERVED_HEADER_PATTERN.test(name), t('accounts.errors.headerReserved')),
    ),
    value: v.pipe(
      v.string(),
      v.trim(),
      v.maxLength(MAXIMUM_HEADER_LENGTH, t('accounts.errors.headerValueTooLong')),
      v.regex(/^[\x20-\x7e]*$/, t('accounts.errors.headerValueInvalid')),
    ),
  }),
  v.forward(
    v.check(
      ({ name, value }) => name !== '' || value === '',
      t('accounts.errors.headerNameRequired'),
    ),
    ['name'],
  ),
  v.forward(
    v.check(
      ({ name, value }) => name === '' || value !== '',
      t('accounts.errors.headerValueRequired'),
    ),
    ['value'],
  ),
);

const fieldsSchema = v.object({
  method: accountSchema.entries.authMethod,
  address: v.pipe(optionalAddressSchema, v.nonEmpty(t('accounts.errors.addressRequired'))),
  remoteAddress: optionalAddressSchema,
  username: v.pipe(v.string(), v.trim()),
  password: v.string(),
  token: v.pipe(v.string(), v.transform(normalizeToken)),
  hubToken: v.pipe(v.string(), v.transform(normalizeToken)),
  label: v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(
      MAXIMUM_LABEL_LENGTH,
      t('accounts.errors.labelTooLong', { maximum: MAXIMUM_LABEL_LENGTH }),
    ),
  ),
  headers: v.pipe(
    v.array(headerSchema),
    v.filterItems(({ name }) => name !== ''),
  ),
});

export type AccountFormValues = v.InferOutput<typeof fieldsSchema>;

/** True when an empty password or token means the one that `account` already has. */
export function canKeepCredentials(
  account: Account | undefined,
  { method, username }: Pick<AccountFormValues, 'method' | 'username'>,
): boolean {
  if (account?.authMethod !== method || account.needsSignIn) return false;
  return method !== 'server' || username.trim().toLowerCase() === account.username.toLowerCase();
}

/** `account` is the one that the form edits. */
export function createAccountFormSchema(account?: Account) {
  function requireCredential(
    method: Account['authMethod'],
    field: 'username' | 'password' | 'token',
  ) {
    const isValid = (values: AccountFormValues) =>
      values.method !== method || values[field] !== '' || canKeepCredentials(account, values);
    return v.forward<AccountFormValues, v.CheckIssue<AccountFormValues>, [typeof field]>(
      v.check(isValid, t(`accounts.errors.${field}Required`)),
      [field] as never,
    );
  }

  return v.pipe(
    fieldsSchema,
    requireCredential('server', 'username'),
    requireCredential('server', 'password'),
    requireCredential('token', 'token'),
  );
}

export function getInitialFormValues(saved?: AccountWithSecrets): AccountFormValues {
  const account = saved?.account;
  const proxiedUrl = account?.remoteUrl ?? account?.serverUrl ?? '';
  const headers = saved?.secrets.headersByUrl?.[proxiedUrl] ?? {};
  return {
    method: account?.authMethod ?? 'server',
    address: account?.serverUrl ?? '',
    remoteAddress: account?.remoteUrl ?? '',
    username: account?.username ?? '',
    password: '',
    token: '',
    hubToken: '',
    label: account?.label ?? '',
    headers: Object.entries(headers).map(([name, value]) => ({ name, value })),
  };
}
