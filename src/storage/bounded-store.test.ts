import * as fc from 'fast-check';
import { createBoundedStore } from './bounded-store';
import { createMemoryStore } from './memory-store';

const createEntries = (keys, length) => new Map(keys.map((key) => [key, 'x'.repeat(length)]));

test('the stored values never exceed the limit', async () => {
  const batch = fc.array(fc.tuple(fc.string({ maxLength: 2 }), fc.string({ maxLength: 40 })));
  await fc.assert(
    fc.property(fc.array(batch), (batches) => {
      const storage = createMemoryStore();
      for (const entries of batches) createBoundedStore(storage, 100).setAll(new Map(entries));
      const valueKeys = storage.getKeys().filter((key) => key !== 'index');
      expect(valueKeys.map(storage.get).join('').length).toBeLessThanOrEqual(100);
    }),
  );
});

test('a value that was read outlives one that was not', () => {
  const store = createBoundedStore(createMemoryStore(), 100);
  store.setAll(createEntries(['a', 'b', 'c', 'd'], 24));
  store.get('a');
  store.setAll(createEntries(['e'], 24));
  expect(['a', 'b'].filter((key) => store.get(key))).toEqual(['a']);
});

test('an oversized value leaves no outdated predecessor', () => {
  const store = createBoundedStore(createMemoryStore(), 100);
  store.setAll(createEntries(['a'], 10));
  store.setAll(createEntries(['a'], 50));
  expect(store.get('a')).toBeUndefined();
});
