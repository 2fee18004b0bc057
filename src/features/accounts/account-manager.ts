import uuid from 'react-native-uuid';
import { createStore } from 'zustand';
import type { Session } from '../../connection/session';
import { clearSessionCache } from '../../connection/session-cache';
import type { PlatformServices } from '../../platform/platform-services';
import { t } from '../../text/translate';
import type { ToastStore } from '../../ui/toast-store';
import { supportsRemoteId, type Account, type SignInResult } from './account';
import { createAccountRepository } from './account-repository';
import { openAccountSession } from './account-session';
import { revokeCreatedToken } from './account-tokens';
import { createHubLinks } from './hub/hub-links';
import { createLocalNetworkPermission } from './local-network-permission';

export interface AccountState {
  accounts: Account[];
  /** The session of the active account or of the demo. Without one, the app shows Welcome. */
  session: Session | null;
  /** Differs between any two sessions, also between two of one account. */
  sessionKey: number;
}

type Identity = Pick<Account, 'serverId' | 'username'>;

const isSameUser = (first: Identity, second: Identity) =>
  first.serverId === second.serverId && first.username === second.username;

/** Owns the saved accounts and the one active session. */
export function createAccountManager(platform: PlatformServices, toasts: ToastStore) {
  const repository = createAccountRepository(platform);
  const localNetworkPermission = createLocalNetworkPermission(platform);
  const store = createStore<AccountState>(() => ({
    accounts: repository.readAccounts(),
    session: null,
    sessionKey: 0,
  }));
  const dependencies = { platform, repository, toasts, localNetworkPermission, updateAccount };
  const publishAccounts = () => store.setState({ accounts: repository.readAccounts() });
  const hubLinks = createHubLinks(
    { ...dependencies, publishAccounts },
    () => store.getState().session,
  );

  /** The old session ends first, so that what it stores on disposal is there for the new one. */
  function replaceSession(openSession: () => Session | null) {
    const { session, sessionKey } = store.getState();
    session?.dispose();
    store.setState({ session: openSession(), sessionKey: sessionKey + 1 });
  }

  function activateAccount(account: Account | undefined) {
    replaceSession(() => (account ? openAccountSession(account, dependencies) : null));
    // Without the stored id, the next launch opens the first account.
    try {
      if (account?.id === repository.activeAccountId.read()) return;
      if (account) repository.activeAccountId.write(account.id);
      else repository.activeAccountId.remove();
    } catch {
      toasts.showToast({ title: t('accounts.errors.saveFailed') });
    }
  }

  function restoreActiveAccount() {
    const { accounts } = store.getState();
    const activeId = repository.activeAccountId.read();
    activateAccount(accounts.find(({ id }) => id === activeId) ?? accounts[0]);
  }

  /** Changes fields that need no new connection. Returns false when storage cannot write. */
  function updateAccount(id: string, changes: Partial<Account>): boolean {
    const account = repository.readAccount(id);
    try {
      if (account) repository.writeAccount({ ...account, ...changes });
    } catch {
      return false;
    }
    publishAccounts();
    return true;
  }

  /** Stores `result` under `id`, over that account's earlier fields and secrets if it exists. */
  async function storeSignIn(id: string, { secrets, ...details }: SignInResult) {
    const previousAccount = repository.readAccount(id);
    const previousSecrets = await repository.readSecrets(id);
    const account = { ...previousAccount, ...details, id, needsSignIn: false };
    const nextSecrets = { ...previousSecrets, ...secrets };
    await repository.writeAccountWithSecrets(account, nextSecrets).catch((error: unknown) => {
      const isNewToken = secrets.token !== previousSecrets.token;
      if (isNewToken) void revokeCreatedToken({ platform, account, secrets });
      throw error;
    });
    publishAccounts();

    const { session } = store.getState();
    if (session?.id === id && previousAccount && isSameUser(previousAccount, account)) {
      const needsSignIn = session.connectionActor.getSnapshot().matches('needsSignIn');
      session.connectionActor.send({ type: needsSignIn ? 'connect' : 'reconnect' });
    } else if (session?.id === id) {
      activateAccount(account);
    }
    if (previousAccount && previousSecrets.token !== nextSecrets.token) {
      void revokeCreatedToken({ platform, account: previousAccount, secrets: previousSecrets });
    }
    if (previousAccount && previousSecrets.hub?.token !== nextSecrets.hub?.token) {
      hubLinks.resetAlarms(id);
      void hubLinks.revokeToken({ account: previousAccount, secrets: previousSecrets });
    }
    return account;
  }

  /**
   * Saves and activates the account. Signing in again as the same user keeps that account's data
   * and, where the form left them empty, its addresses, Remote ID and headers.
   */
  async function addAccount(result: SignInResult) {
    const existing = store.getState().accounts.find((account) => isSameUser(account, result));
    const id = existing?.id ?? uuid.v4();
    const remoteUrl = result.remoteUrl ?? existing?.remoteUrl;
    const previousRemoteId = supportsRemoteId(result.authMethod) ? existing?.remoteId : undefined;
    const { headersByUrl, ...secrets } = result.secrets;
    const account = await storeSignIn(id, {
      ...result,
      serverUrl: result.serverUrl ?? (existing?.usesIngress ? undefined : existing?.serverUrl),
      remoteUrl,
      remoteId: result.remoteId ?? previousRemoteId,
      secrets: headersByUrl ? result.secrets : secrets,
    });
    if (store.getState().session?.id !== account.id) activateAccount(account);
  }

  /** Removes the account with its secrets and data, and revokes a token that the app created. */
  async function deleteAccount(id: string) {
    const account = repository.readAccount(id);
    if (!account) return;
    const secrets = await repository.readSecrets(id).catch(() => ({}));
    const { accounts, session } = store.getState();
    const remainingAccounts = accounts.filter((other) => other.id !== id);
    if (session?.id === id) activateAccount(remainingAccounts[0]);
    store.setState({ accounts: remainingAccounts });

    // Secrets that the secure store fails to remove are orphans, which the next launch removes.
    await Promise.allSettled([repository.removeAccount(id), platform.clearImageCache()]);
    void hubLinks.revokeToken({ account, secrets });
    if (await revokeCreatedToken({ platform, account, secrets })) return;
    toasts.showToast({
      title: t('accounts.delete.notRevoked'),
      detail: t('accounts.delete.notRevokedDetail'),
    });
  }

  /** Recovers from cached data that a screen cannot draw. The demo ends. */
  function restartWithoutCache() {
    const { session } = store.getState();
    replaceSession(() => null);
    if (session) clearSessionCache(session.storage);
    restoreActiveAccount();
  }

  async function startDemo() {
    // Loaded on demand, so that a normal launch does not evaluate the simulated server.
    const { createDemoSession } = await import('./demo-session');
    replaceSession(() => createDemoSession(platform, toasts));
  }

  restoreActiveAccount();
  repository.removeOrphanedSecrets().catch(() => undefined);

  return {
    store,
    toasts,
    localNetworkPermission,
    readSecrets: repository.readSecrets,
    hubLinks,
    addAccount,
    /** Stores a tested edit. The active account reconnects; another one stays inactive. */
    editAccount: storeSignIn,
    updateAccount,
    switchAccount(id: string) {
      if (store.getState().session?.id !== id) activateAccount(repository.readAccount(id));
    },
    deleteAccount,
    restartWithoutCache,
    startDemo,
    exitDemo: restoreActiveAccount,
    dispose: () => replaceSession(() => null),
  };
}

export type AccountManager = ReturnType<typeof createAccountManager>;
