import * as fc from 'fast-check';
import * as v from 'valibot';
import type { AccountWithSecrets } from './account';
import {
  createAccountFormSchema,
  getInitialFormValues,
  type AccountFormValues,
} from './account-form';
import { getCandidateUrls } from './address';

const parseForm = (values) =>
  v.parse(createAccountFormSchema(), {
    ...getInitialFormValues(),
    method: 'token',
    address: 'music.local',
    token: 'token',
    ...values,
  });

test.each([
  'Authorization: Bearer abc.def',
  '"Bearer abc.def"',
  '‘abc.def’',
  '`abc.def`',
  '\u202aabc.\r\n  def\u202c',
])('the pasted token %j is abc.def', (token) => {
  expect(parseForm({ token }).token).toBe('abc.def');
});

test.each([
  ['X-Access-Key', 'abc:def'],
  ['X-Access-Key :', ' “abc:def”\u200b'],
  ['X-Access-Key: abc:def', ''],
  ['', 'X-Access-Key: abc:def'],
  ['X-Access-Key', 'X-Access-Key: abc:def\n'],
])('the header fields %j and %j mean X-Access-Key: abc:def', (name, value) => {
  expect(parseForm({ headers: [{ name, value }] }).headers).toEqual([
    { name: 'X-Access-Key', value: 'abc:def' },
  ]);
});

describe('user:password@ in an address', () => {
  function parseAddressForm(changes) {
    const values = { ...getInitialFormValues(), method: 'token', token: 'token', ...changes };
    return v.safeParse(createAccountFormSchema(), values);
  }

  const createHeader = (credentials) => ({
    name: 'Authorization',
    value: `Basic ${Buffer.from(credentials).toString('base64')}`,
  });

  test.each([
    ['robin:secret@music.example.test', 'robin:secret'],
    [' “https://robin:secret@music.example.test/#/home” ', 'robin:secret'],
    ['https//robin:secret@music.example.test', 'robin:secret'],
    ['robin@music.example.test', 'robin:'],
    ['robin@mail.test:p@ss@music.example.test', 'robin@mail.test:p@ss'],
    ['robin:a/b#c?d@music.example.test', 'robin:a/b#c?d'],
    ['robin:a . b\\ü@music.example.test', 'robin:a . b\\ü'],
    ['robin:p%40ss%2F@music.example.test', 'robin:p@ss/'],
    ['robin:100%@music.example.test', 'robin:100%'],
  ])('%j sends %j to the host', (address, expectedCredentials) => {
    const output = parseAddressForm({ address }).output as AccountFormValues;

    expect(output.headers).toEqual([createHeader(expectedCredentials)]);
    expect(getCandidateUrls(output.address)[0]).toBe('https://music.example.test');
  });

  test('any percent-encoded password is sent unchanged', async () => {
    await fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (password) => {
        const address = `https://robin:${encodeURIComponent(password)}@music.example.test`;
        expect(parseAddressForm({ address }).output).toMatchObject({
          address: 'https://music.example.test',
          headers: [createHeader(`robin:${password}`)],
        });
      }),
    );
  });

  test('an @ in the path is no credential', () => {
    const address = 'music.example.test:8443/ma@home';
    expect(parseAddressForm({ address }).output).toMatchObject({ address, headers: [] });
  });

  test('it works in the remote address', () => {
    const { output } = parseAddressForm({
      address: 'music.lan',
      remoteAddress: 'a:b@music.example.test',
    });
    expect(output).toMatchObject({
      remoteAddress: 'music.example.test',
      headers: [createHeader('a:b')],
    });
  });

  test('it replaces the saved password', () => {
    const { output } = parseAddressForm({
      address: 'a:new@music.lan',
      headers: [createHeader('a:old')],
    });
    expect(output).toMatchObject({ headers: [createHeader('a:new')] });
  });

  test.each([
    [{ address: 'a:p@ss/word@music.lan' }, /where the password ends/],
    [{ address: 'robin:1234#word@music.lan' }, /where the password ends/],
    [{ method: 'hub' }, /Home Assistant sign-in can’t use/],
    [{ remoteAddress: 'music.example.test' }, /only to the remote address/],
    [{ headers: [{ name: 'authorization', value: 'Bearer key' }] }, /Authorization header/],
  ])('with %j the address shows the cause', (changes, expectedMessage) => {
    const { issues } = parseAddressForm({ address: 'a:b@music.lan', ...changes });
    expect(v.flatten(issues!).nested?.address?.[0]).toMatch(expectedMessage);
  });
});

describe('a saved proxy password', () => {
  const PROXY_URL = 'https://proxy.example.test';
  const saved = {
    account: { authMethod: 'token', serverUrl: PROXY_URL, username: 'robin' },
    secrets: { headersByUrl: { [PROXY_URL]: { Authorization: 'Basic YTpi' } } },
  } as unknown as AccountWithSecrets;
  const parseEdit = (changes) =>
    v.safeParse(createAccountFormSchema(saved), { ...getInitialFormValues(saved), ...changes });

  test.each(['address', 'remoteAddress'])('is not sent to another host in %s', (field) => {
    const { issues } = parseEdit({ [field]: 'other.example.test' });
    expect(v.flatten(issues!).nested?.[field]?.[0]).toMatch(/is for proxy\.example\.test/);
  });

  test.each([
    ['its host becomes the remote address', { address: 'music.lan', remoteAddress: PROXY_URL }],
    ['the port changes', { address: `${PROXY_URL}:8443` }],
    ['it is typed again for another host', { address: 'a:b@other.example.test' }],
    ['its header is removed', { address: 'other.example.test', headers: [] }],
  ])('allows an edit in which %s', (_description, changes) => {
    expect(parseEdit(changes).issues).toBeUndefined();
  });
});
