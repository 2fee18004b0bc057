import * as v from 'valibot';
import { createMemoryStore } from './memory-store';
import { openStoredRecord } from './stored-record';

const format = { version: 1, schema: v.string() };

test('a written value is read back', () => {
  const store = createMemoryStore();
  openStoredRecord(store, 'room', format).write('kitchen');
  expect(openStoredRecord(store, 'room', format).read()).toBe('kitchen');
});

test.each(['{"version":2,"value":"study"}', '{"version":1,"val'])(
  'the unreadable record %s survives a write',
  (text) => {
    const store = createMemoryStore();
    store.set('room', text);
    openStoredRecord(store, 'room', format).write('kitchen');
    expect(store.getKeys().map(store.get)).toContain(text);
  },
);
