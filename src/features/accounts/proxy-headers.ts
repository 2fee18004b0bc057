import * as v from 'valibot';
import { t } from '../../text/translate';
import { cleanPastedText } from './pasted-text';

const MAXIMUM_HEADER_LENGTH = 8000;
export const MAXIMUM_HEADER_COUNT = 8;
/** The socket's own handshake sets these. */
const RESERVED_HEADER_PATTERN = /^(host|connection|upgrade|content-length|sec-websocket-.*)$/i;
const HEADER_LINE_PATTERN = /^([\w-]+):\s+(.+)$/s;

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
export const proxyHeadersSchema = v.pipe(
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
