import { QueryClient } from '@tanstack/react-query';
import * as fc from 'fast-check';
import { createMemoryStore } from '../storage/memory-store';
import { persistQueries } from './query-persistence';

function openClient(storage) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  return { client, writeChanges: persistQueries(client, storage, () => undefined) };
}

function restoreState(storage, queryKey) {
  const { client } = openClient(storage);
  return client.getQueryCache().build(client, { queryKey }).state;
}

function storeData(queryKey, data) {
  const storage = createMemoryStore();
  const { client, writeChanges } = openClient(storage);
  client.setQueryData(queryKey, data);
  writeChanges();
  return { storage, client, writeChanges };
}

test('any JSON data is restored, and marked for reloading', async () => {
  await fc.assert(
    fc.property(fc.json(), (text) => {
      const { storage } = storeData(['albums'], JSON.parse(text));
      const state = restoreState(storage, ['albums']);
      expect(JSON.stringify(state.data)).toBe(JSON.stringify(JSON.parse(text)));
      expect(state.isInvalidated).toBe(true);
    }),
  );
});

test('search results are not stored', () => {
  expect(storeData(['search', 'blue'], ['Blue Hour']).storage.getKeys()).toEqual([]);
});

test('a query that was reset is not restored', async () => {
  const { storage, client, writeChanges } = storeData(['alarms'], ['07:00']);
  await client.resetQueries();
  writeChanges();
  expect(restoreState(storage, ['alarms']).status).toBe('pending');
});

test('scrolling a long list does not evict its first page', () => {
  const page = 'x'.repeat(100_000);
  const { storage, client, writeChanges } = storeData(['tracks', 'page', 0], page);
  for (let pageIndex = 1; pageIndex <= 100; pageIndex += 1) {
    client.setQueryData(['tracks', 'page', pageIndex], page);
    writeChanges();
  }
  expect(restoreState(storage, ['tracks', 'page', 0]).data).toBe(page);
});
