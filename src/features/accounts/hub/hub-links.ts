import type { Session } from '../../../connection/session';
import { t } from '../../../text/translate';
import type { ToastStore } from '../../../ui/toast-store';
import { ALARMS_QUERY_KEY } from '../../hub';
import type { AccountWithSecrets } from '../account';
import { createAccountHub, revokeHubToken, type HubDependencies } from './hub-connection';
import type { HubGrant } from './hub-grant';

/** Links, unlinks and signs out of each account's hub. */
export function createHubLinks(
  dependencies: HubDependencies & { toasts: ToastStore; publishAccounts: () => void },
  getSession: () => Session | null,
) {
  const { platform, repository, toasts, publishAccounts } = dependencies;

  /** Tells the user when the token may still be valid. */
  async function revokeToken(previous: AccountWithSecrets) {
    if (await revokeHubToken({ platform, ...previous })) return;
    toasts.showToast({ title: t('hub.link.notRevoked'), detail: t('hub.link.notRevokedDetail') });
  }

  /** Drops what the previous hub or hub user showed. */
  function resetAlarms(accountId: string) {
    const session = getSession();
    if (session?.id === accountId)
      void session.queryClient.resetQueries({ queryKey: ALARMS_QUERY_KEY });
  }

  /** Stores `grant`, or unlinks the hub when it is null. Rejects when storage fails. */
  async function replaceLink(accountId: string, grant: Omit<HubGrant, 'client'> | null) {
    const secrets = await repository.readSecrets(accountId);
    const account = repository.readAccount(accountId);
    if (!account) throw new Error(`Account "${accountId}" does not exist.`);

    await repository.writeAccountWithSecrets(
      { ...account, hub: grant?.link },
      { ...secrets, hub: grant?.credential },
    );
    publishAccounts();
    resetAlarms(accountId);
    void revokeToken({ account, secrets });
  }

  return {
    getHub: (accountId: string) => createAccountHub(accountId, dependencies),
    replaceLink,
    resetAlarms,
    revokeToken,
  };
}
