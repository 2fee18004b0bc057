import * as v from 'valibot';
import type { PlatformServices } from '../../platform/platform-services';
import { createPrefixedStore } from '../../storage/prefixed-store';
import { openStoredRecord } from '../../storage/stored-record';

const accountSchema = v.object({
  id: v.string(),
  label: v.string(),
  /** Compared with the server's own before a token is sent. */
  serverId: v.string(),
  serverUrl: v.string(),
  /** With `server` the app created the token from a password; with `token` the user pasted it. */
  authMethod: v.picklist(['server', 'token']),
  username: v.string(),
});

export type Account = v.InferOutput<typeof accountSchema>;

/** Stores each account in its own record, so that an unreadable one costs no other. */
export function createAccountRepository({ keyValueStore, secureStore }: PlatformServices) {
  const accountStore = createPrefixedStore(keyValueStore, 'account.');
  const openAccount = (id: string) =>
    openStoredRecord(accountStore, id, { version: 1, schema: accountSchema });
  const getTokenKey = (accountId: string) => `token.${accountId}`;

  return {
    activeAccountId: openStoredRecord(keyValueStore, 'activeAccountId', {
      version: 1,
      schema: v.string(),
    }),
    readAccounts: () => accountStore.getKeys().flatMap((id) => openAccount(id).read() ?? []),
    readToken: (accountId: string) => secureStore.get(getTokenKey(accountId)),
    openAccountStorage: (accountId: string) =>
      createPrefixedStore(keyValueStore, `data.${accountId}.`),

    /** Writes the token first, so that a stored account always has one. */
    async saveAccount(account: Account, token: string) {
      await secureStore.set(getTokenKey(account.id), token);
      openAccount(account.id).write(account);
    },
  };
}

export type AccountRepository = ReturnType<typeof createAccountRepository>;
