import * as v from 'valibot';
import {
  formatRemoteId,
  normalizeRemoteId,
  resemblesRemoteId,
} from '../../remote-access/remote-id';
import { t } from '../../text/translate';
import { optionalRemoteIdSchema } from '../remote-access';
import { accountSchema, supportsRemoteId, type Account, type AccountWithSecrets } from './account';
import { getCandidateUrls } from './address';
import { cleanPastedText } from './pasted-text';

const MAXIMUM_LABEL_LENGTH = 60;
const MAXIMUM_HEADER_LENGTH = 8000;
export const MAXIMUM_HEADER_COUNT = 8;
/** The socket's own handshake sets these. */
const RESERVED_HEADER_PATTERN = /^(host|connection|upgrade|content-length|sec-websocket-.*)$/i;
const HEADER_LINE_PATTERN = /^([\w-]+):\s+(.+)$/s;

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

/** An access proxy's dashboard copies a whole `Name: value` line, which can end up in either field. */
function normalizeHeader(header: { name: string; value: string }) {
  const name = cleanPastedText(header.name).replace(/:$/, '').trim();
  const value = cleanPastedText(header.value);
  const [, lineName = '', lineValue = ''] = HEADER_LINE_PATTERN.exec(value || name) ?? [];
  const isWholeLine = value === '' || name === '' || name.toLowerCase() === lineName.toLowerCase();
  return lineName && isWholeLine ? { name: lineName, value: lineValue } : { name, value };
}

const headerSchema = v.pipe(
  v.object({ name: v.string(), value: v.string() }),
  v.transform(normalizeHeader),
  v.object({
    name: v.pipe(
      v.string(),
      v.regex(/^[\w!#$%&'*+.^`|~-]*$/, t('accounts.errors.headerNameInvalid')),
      v.check((name) => !RESERVED_HEADER_PATTERN.test(name), t('accounts.errors.headerReserved')),
    ),
    value: v.pipe(
      v.string(),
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

/** Headers are stored by name, so a repeated name would lose a value. */
const headersSchema = v.pipe(
  v.array(headerSchema),
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    const headers = dataset.value;
    const names = headers.map(({ name }) => name.toLowerCase());
    const index = names.findIndex(
      (name, nameIndex) => name !== '' && names.indexOf(name) < nameIndex,
    );
    const header = headers[index];
    if (!header) return;
    addIssue({
      message: t('accounts.errors.headerRepeated'),
      path: [
        { type: 'array', origin: 'value', input: headers, key: index, value: header },
        { type: 'object', origin: 'value', input: header, key: 'name', value: header.name },
      ],
    });
  }),
  v.filterItems(({ name }) => name !== ''),
);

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
  headers: headersSchema,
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
