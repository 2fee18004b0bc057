import * as v from 'valibot';
import {
  formatRemoteId,
  normalizeRemoteId,
  resemblesRemoteId,
} from '../../remote-access/remote-id';
import { t } from '../../text/translate';
import { accountSchema, supportsRemoteId, type Account, type AccountWithSecrets } from './account';
import { getCandidateUrls } from './address';
import { cleanPastedText } from './pasted-text';
import { proxyHeadersSchema } from './proxy-headers';
import { optionalRemoteIdSchema } from './remote-id-schema';

const MAXIMUM_LABEL_LENGTH = 60;

const optionalAddressSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(
    (address) => address === '' || getCandidateUrls(address).length > 0,
    t('accounts.errors.addressInvalid'),
  ),
);

/** A pasted token can be wrapped over lines, quoted, or copied with its header's name and scheme. */
function normalizeToken(text: string): string {
  return cleanPastedText(text)
    .replace(/^(authorization:\s*)?bearer\s+/i, '')
    .replace(/[\s"'“”]/g, '');
}

const fieldsSchema = v.object({
  method: accountSchema.entries.authMethod,
  address: optionalAddressSchema,
  remoteAddress: optionalAddressSchema,
  remoteId: optionalRemoteIdSchema,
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
  headers: proxyHeadersSchema,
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

/** A Remote ID that was pasted as an address belongs in its own field. */
function relocateRemoteId(values: AccountFormValues): AccountFormValues {
  const field = (['address', 'remoteAddress'] as const).find((name) =>
    resemblesRemoteId(values[name]),
  );
  return field ? { ...values, [field]: '', remoteId: normalizeRemoteId(values[field]) } : values;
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
    v.forward(
      v.check(
        ({ address, remoteId }) => address !== '' || remoteId !== '',
        t('accounts.errors.addressRequired'),
      ),
      ['address'],
    ),
    v.forward(
      v.check(
        (values) => supportsRemoteId(values.method) || relocateRemoteId(values).remoteId === '',
        t('remoteAccess.errors.unsupportedMethod'),
      ),
      ['remoteId'],
    ),
    requireCredential('server', 'username'),
    requireCredential('server', 'password'),
    requireCredential('token', 'token'),
    v.transform(relocateRemoteId),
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
    remoteId: formatRemoteId(account?.remoteId ?? ''),
    username: account?.username ?? '',
    password: '',
    token: '',
    hubToken: '',
    label: account?.label ?? '',
    headers: Object.entries(headers).map(([name, value]) => ({ name, value })),
  };
}
