import * as v from 'valibot';
import {
  formatRemoteId,
  normalizeRemoteId,
  resemblesRemoteId,
} from '../../remote-access/remote-id';
import { t } from '../../text/translate';
import { accountSchema, supportsRemoteId, type Account, type AccountWithSecrets } from './account';
import { getCandidateUrls, getHostname } from './address';
import {
  addBasicAuthorization,
  getBasicAuthorization,
  hasOtherAuthorization,
} from './basic-authorization';
import { cleanPastedText } from './pasted-text';
import { proxyHeadersSchema } from './proxy-headers';
import { optionalRemoteIdSchema } from './remote-id-schema';
import type { AddressField } from './sign-in-error';
import { splitUserInfo } from './user-info';

const MAXIMUM_LABEL_LENGTH = 60;

const optionalAddressSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check((address) => splitUserInfo(address) !== null, t('accounts.errors.userInfoAmbiguous')),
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

/** The field whose address receives the headers of an access proxy. */
function getProxiedField({ remoteAddress }: AccountFormValues): AddressField {
  return remoteAddress === '' || resemblesRemoteId(remoteAddress) ? 'address' : 'remoteAddress';
}

/** Returns a message when the saved Basic password of `savedValues` would go to another host. */
function describeSavedPasswordProblem(values: AccountFormValues, savedValues: AccountFormValues) {
  const authorization = getBasicAuthorization(savedValues.headers);
  if (!authorization || authorization !== getBasicAuthorization(values.headers)) return undefined;
  const address = values[getProxiedField(values)];
  const hostname = getHostname(savedValues[getProxiedField(savedValues)]);
  if (address === '' || resemblesRemoteId(address) || getHostname(address) === hostname)
    return undefined;
  return t('accounts.errors.userInfoForOtherHost', { hostname });
}

/** Returns the message for a proxy password that the app cannot send to the address in `field`. */
function describeUserInfoProblem(
  values: AccountFormValues,
  field: AddressField,
  savedValues: AccountFormValues,
) {
  const isProxied = field === getProxiedField(values);
  if (!splitUserInfo(values[field])?.userInfo)
    return isProxied ? describeSavedPasswordProblem(values, savedValues) : undefined;
  if (values.method === 'hub' || values.method === 'relay')
    return t('accounts.errors.userInfoWithHub');
  if (!isProxied) return t('accounts.errors.userInfoNotRemote');
  if (hasOtherAuthorization(values.headers)) return t('accounts.errors.userInfoWithHeader');
  return undefined;
}

function checkUserInfo(field: AddressField, savedValues: AccountFormValues) {
  return v.forward<AccountFormValues, v.CheckIssue<AccountFormValues>, [AddressField]>(
    v.check(
      (values) => describeUserInfoProblem(values, field, savedValues) === undefined,
      ({ input }) => describeUserInfoProblem(input, field, savedValues) ?? '',
    ),
    [field],
  );
}

/** `user:password@` becomes a header, which is stored as a secret. The address is not. */
function relocateUserInfo(values: AccountFormValues): AccountFormValues {
  const field = getProxiedField(values);
  const { address, userInfo } = splitUserInfo(values[field]) ?? {};
  if (!userInfo) return values;
  return { ...values, [field]: address, headers: addBasicAuthorization(values.headers, userInfo) };
}

/** `saved` is the account that the form edits. */
export function createAccountFormSchema(saved?: AccountWithSecrets) {
  const account = saved?.account;
  const savedValues = getInitialFormValues(saved);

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
    checkUserInfo('address', savedValues),
    checkUserInfo('remoteAddress', savedValues),
    requireCredential('server', 'username'),
    requireCredential('server', 'password'),
    requireCredential('token', 'token'),
    v.transform(relocateRemoteId),
    v.transform(relocateUserInfo),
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
