import uuid from 'react-native-uuid';
import { createStore } from 'zustand';
import { createSession, type Session } from '../../connection/session';
import { createHttpEndpoint } from '../../music-assistant/endpoint';
import type { PlatformServices } from '../../platform/platform-services';
import type { ToastStore } from '../../ui/toast-store';
import { createAccountConnector } from './account-connector';
import { createAccountRepository, type Account } from './account-repository';
import type { SignInResult } from './sign-in';

export interface AccountState {
  accounts: Account[];
  /** The session of the active account or of the demo. Without one, the app shows Welcome. */
  session: Session | null;
}

/** Owns the saved accounts and the one active session. */
export function createAccountManager(platform: PlatformServices, toasts: ToastStore) {
  const repository = createAccountRepository(platform);
  const store = createStore<AccountState>(() => ({
    accounts: repository.readAccounts(),
    session: null,
  }));

  function replaceSession(session: Session | null) {
    store.getState().session?.dispose();
    store.setState({ session });
  }

  function openAccountSession(account: Account): Session {
    const endpoint = createHttpEndpoint(account.serverUrl, platform.openSocket);
    return createSession({
      id: account.id,
      isDemo: false,
      serverId: account.serverId,
      connect: createAccountConnector(account, endpoint, repository),
      initialEndpoint: endpoint,
      storage: repository.openAccountStorage(account.id),
      toasts,
    });
  }

  function restoreActiveAccount() {
    const { accounts } = store.getState();
    const activeId = repository.activeAccountId.read();
    const account = accounts.find(({ id }) => id === activeId) ?? accounts[0];
    replaceSession(account ? openAccountSession(account) : null);
  }

  /** Saves and activates the account. Signing in again as the same user keeps that account's data. */
  async function addAccount({ token, ...details }: SignInResult) {
    const existingAccount = store
      .getState()
      .accounts.find(
        ({ serverId, username }) => serverId === details.serverId && username === details.username,
      );
    const account = { ...details, id: existingAccount?.id ?? uuid.v4() };
    await repository.saveAccount(account, token);
    repository.activeAccountId.write(account.id);
    store.setState({ accounts: repository.readAccounts() });
    replaceSession(openAccountSession(account));
  }

  async function startDemo() {
    // Loaded on demand, so that a normal launch does not evaluate the simulated server.
    const { createDemoSession } = await import('./demo-session');
    replaceSession(createDemoSession(toasts));
  }

  restoreActiveAccount();

  return {
    store,
    addAccount,
    startDemo,
    exitDemo: restoreActiveAccount,
    dispose: () => replaceSession(null),
  };
}

export type AccountManager = ReturnType<typeof createAccountManager>;
