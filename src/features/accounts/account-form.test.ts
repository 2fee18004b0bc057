import * as v from 'valibot';
import { createAccountFormSchema, getInitialFormValues } from './account-form';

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
