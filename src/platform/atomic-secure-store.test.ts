import * as fc from 'fast-check';
import { createSecureStore } from '../../dev/stand-ins/memory-services';
import { createAtomicSecureStore } from './atomic-secure-store';

/** Like the iOS Keychain, it deletes an entry before adding it. It fails after `writeLimit` writes. */
function openStore(entries: Map<string, string>, writeLimit = Infinity) {
  let writeCount = 0;
  function applyWrite(write) {
    writeCount += 1;
    if (writeCount > writeLimit) throw new Error(`Write ${writeCount} exceeds the limit.`);
    write();
  }

  return createAtomicSecureStore(
    createSecureStore({
      get: (key) => entries.get(key),
      set(key, secret) {
        applyWrite(() => entries.delete(key));
        applyWrite(() => entries.set(key, secret));
      },
      remove: (key) => applyWrite(() => entries.delete(key)),
      getKeys: () => [...entries.keys()],
    }),
  );
}

/** The entries after a `set` that deleted `token` and could not add it. */
async function createInterruptedEntries() {
  const entries = new Map([['token', 'old']]);
  await expect(openStore(entries, 3).set('token', 'new')).rejects.toThrow();
  expect(entries.has('token')).toBe(false);
  return entries;
}

test('after any interrupted writes, the secret is the last one whose write succeeded', async () => {
  await fc.assert(
    fc.property(fc.array(fc.nat(5)), async (writeLimits) => {
      const entries = new Map([['token', 'initial']]);
      let expectedSecret = 'initial';
      for (const [index, writeLimit] of writeLimits.entries()) {
        const secret = `secret ${index}`;
        const [result] = await Promise.allSettled([
          openStore(entries, writeLimit).set('token', secret),
        ]);
        if (result.status === 'fulfilled') expectedSecret = secret;
        expect(await openStore(entries).get('token')).toBe(expectedSecret);
      }
    }),
  );
});

test('a completed write leaves no copy of the previous secret', async () => {
  const entries = new Map([['token', 'old']]);
  await openStore(entries).set('token', 'new');
  expect([...entries]).toEqual([['token', 'new']]);
});

test('an interrupted write keeps its key listed', async () => {
  expect(await openStore(await createInterruptedEntries()).getKeys()).toEqual(['token']);
});

test('removal includes the copy of an interrupted write', async () => {
  const entries = await createInterruptedEntries();
  await openStore(entries).remove('token');
  expect(entries.size).toBe(0);
});

test('a read returns the write that was started before it', async () => {
  const store = openStore(new Map([['token', 'old']]));
  void store.set('token', 'new');
  expect(await store.get('token')).toBe('new');
});
