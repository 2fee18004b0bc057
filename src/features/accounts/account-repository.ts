import * as v from 'valibot';
import type { PlatformServices } from '../../platform/platform-services';
import { createPrefixedStore } from '../../storage/prefixed-store';
import { openSecretRecord } from '../../storage/secret-record';
import { openStoredRecord } from '../../storage/stored-record';
import { accountSchema, secretsSchema, type Account, type AccountSecrets } from './account';

const SECRETS_KEY_PATTERN = /^(?:unreadable\.)?secrets\.([^.]+)/;

const getSecretsKey = (id: string, revision = 0) =>
  revision === 0 ? `secrets.${id}` : `secrets.${id}.${revision}`;

/** Stores each account in its own record, so that an unreadable one costs no other. */
export function createAccountRepository({ keyValueStore, secureStore }: PlatformServices) {
  const accountStore = createPrefixedStore(keyValueStore, 'account.');
  const openAccount = (id: string) =>
    openStoredRecord(accountStore, id, { version: 1, schema: accountSchema });
  const openSecrets = (id: string, revision = openAccount(id).read()?.secretsRevision) =>
    openSecretRecord(secureStore, getSecretsKey(id, revision), {
      version: 1,
      schema: secretsSchema,
    });
  const openAccountStorage = (id: string) => createPrefixedStore(keyValueStore, `data.${id}.`);

  /** Removes the secrets of every account that has no record. The Keychain outlives an uninstall. */
  async function removeOrphanedSecrets() {
    for (const key of await secureStore.getKeys()) {
      const id = SECRETS_KEY_PATTERN.exec(key)?.[1];
      if (id !== undefined && accountStore.get(id) === undefined) await secureStore.remove(key);
    }
  }

  /**
   * Replaces both or neither, so that an address is never stored with another address's token. The
   * secrets go under a new key, and the write of the account, which names that key, commits them.
   */
  async function writeAccountWithSecrets(account: Account, secrets: AccountSecrets) {
    const { id } = account;
    const previousAccount = openAccount(id).read();
    const previousRevision = previousAccount?.secretsRevision ?? 0;
    const secretsRevision = previousAccount ? previousRevision + 1 : 0;
    const previousSecrets = await openSecrets(id, previousRevision).read();
    await openSecrets(id, secretsRevision).write(secrets);
    openAccount(id).write({ ...account, secretsRevision });
    // An unreadable record stays as its own backup. A key that stays is removed with the account.
    if (previousAccount && previousSecrets)
      secureStore.remove(getSecretsKey(id, previousRevision)).catch(() => undefined);
  }

  return {
    activeAccountId: openStoredRecord(keyValueStore, 'activeAccountId', {
      version: 1,
      schema: v.string(),
    }),
    /** Sorted by label. */
    readAccounts: () =>
      accountStore
        .getKeys()
        .flatMap((id) => openAccount(id).read() ?? [])
        .sort((first, second) => first.label.localeCompare(second.label)),
    readAccount: (id: string) => openAccount(id).read(),
    writeAccount: (account: Account) => openAccount(account.id).write(account),
    /** Rejects when the secure store cannot be read, which must not look like a missing token. */
    readSecrets: async (id: string): Promise<AccountSecrets> =>
      (await openSecrets(id).read()) ?? {},
    writeSecrets: (id: string, secrets: AccountSecrets) => openSecrets(id).write(secrets),
    writeAccountWithSecrets,
    openAccountStorage,
    removeOrphanedSecrets,

    async removeAccount(id: string) {
      const storage = openAccountStorage(id);
      storage.getKeys().forEach(storage.remove);
      openAccount(id).remove();
      await removeOrphanedSecrets();
    },
  };
}

export type AccountRepository = ReturnType<typeof createAccountRepository>;
