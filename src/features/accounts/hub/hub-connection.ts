import { HubError, isHubFailure } from '../../../home-assistant/errors';
import type { Hub } from '../../../home-assistant/hub';
import {
  openLinkedClient,
  probeLinkedUrl,
  type LinkContext,
} from '../../../home-assistant/hub-link';
import { openIngressEndpoint } from '../../../home-assistant/ingress';
import { revokeRefreshToken } from '../../../home-assistant/oauth';
import { getCurrentUser } from '../../../music-assistant/authentication';
import type { Client } from '../../../music-assistant/client';
import { HandshakeError } from '../../../music-assistant/errors';
import type { PlatformServices } from '../../../platform/platform-services';
import { t } from '../../../text/translate';
import type { Account, AccountWithSecrets } from '../account';
import type { AccountRepository } from '../account-repository';
import { formatAddress } from '../address';
import { raceAttempts, ROUTE_DELAY_MS } from '../race-attempts';

type AccountContext = AccountWithSecrets & { platform: PlatformServices };

export interface HubDependencies {
  platform: PlatformServices;
  repository: AccountRepository;
  updateAccount: (id: string, changes: Partial<Account>) => boolean;
}

/** True when the account reaches its server through the hub and has no server token. */
export function isIngressAccount({ authMethod, usesIngress }: Account): boolean {
  return (authMethod === 'hub' || authMethod === 'relay') && usesIngress === true;
}

/** The hub's addresses, most preferred first. */
function getHubUrls(account: Account): string[] {
  const typedRemoteUrl = isIngressAccount(account) ? account.remoteUrl : undefined;
  const urls = [account.hub?.url, typedRemoteUrl, account.hub?.cloudUrl];
  return [...new Set(urls)].filter((url) => url !== undefined);
}

function getLinkContext({ platform, account, secrets }: AccountContext): LinkContext {
  if (!account.hub) throw new HubError('notLinked');
  if (!secrets.hub || account.hub.needsSignIn) throw new HubError('credentialRejected');
  return { platform, link: account.hub, credential: secrets.hub };
}

function raceHubUrls<Result>(
  account: Account,
  signal: AbortSignal,
  runAttempt: (url: string, signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const attempts = getHubUrls(account).map(
    (url) => (attemptSignal: AbortSignal) => runAttempt(url, attemptSignal),
  );
  return raceAttempts(attempts, { delayMs: ROUTE_DELAY_MS, signal });
}

export async function openAccountHubClient(context: AccountContext, signal: AbortSignal) {
  const linkContext = getLinkContext(context);
  return raceHubUrls(context.account, signal, (url, attemptSignal) =>
    openLinkedClient(linkContext, url, attemptSignal),
  );
}

/** Returns the address at which the account's hub answers from this network. */
export async function findAccountHubUrl(
  { platform, account }: AccountContext,
  signal: AbortSignal,
) {
  const link = account.hub;
  if (!link) throw new HubError('notLinked');
  return raceHubUrls(account, signal, (url, attemptSignal) =>
    probeLinkedUrl({ platform, link }, url, attemptSignal),
  );
}

/** The routes of an account for which `isIngressAccount` is true. */
export function getIngressRoutes(context: AccountContext) {
  async function openEndpoint(url: string, signal: AbortSignal) {
    try {
      if (context.account.needsSignIn) throw new HubError('credentialRejected');
      const hubClient = await openLinkedClient(getLinkContext(context), url, signal);
      return await openIngressEndpoint(context.platform, hubClient);
    } catch (error) {
      throw isHubFailure(error, 'credentialRejected') ? new HandshakeError('invalidToken') : error;
    }
  }

  return getHubUrls(context.account).map((url, index) => ({
    title: index === 0 ? t('hub.routes.local') : t('hub.routes.remote'),
    address: formatAddress(url),
    openEndpoint: (signal: AbortSignal) => openEndpoint(url, signal),
    authenticate: async (client: Client) => ({
      user: await getCurrentUser(client),
    }),
  }));
}

/** Revokes the hub token if the app created it. Resolves to false when it may still be valid. */
export async function revokeHubToken(context: AccountContext): Promise<boolean> {
  const credential = context.secrets.hub;
  if (credential?.type !== 'refreshToken' || context.account.hub?.needsSignIn) return true;
  const controller = new AbortController();
  try {
    const url = await findAccountHubUrl(context, controller.signal);
    await revokeRefreshToken(context.platform, url, credential.token);
    return true;
  } catch {
    return false;
  } finally {
    controller.abort();
  }
}

/** Each connection reads the stored account, so the hub can be linked or changed at any time. */
export function createAccountHub(accountId: string, dependencies: HubDependencies): Hub {
  const { platform, repository, updateAccount } = dependencies;
  return {
    async openClient(signal) {
      const secrets = await repository.readSecrets(accountId);
      const account = repository.readAccount(accountId);
      if (!account?.hub) throw new HubError('notLinked');
      if (isIngressAccount(account) && account.needsSignIn)
        throw new HubError('credentialRejected');
      try {
        return await openAccountHubClient({ platform, account, secrets }, signal);
      } catch (error) {
        const isSameCredential =
          (await repository.readSecrets(accountId)).hub?.token === secrets.hub?.token;
        if (isHubFailure(error, 'credentialRejected') && isSameCredential)
          updateAccount(accountId, { hub: { ...account.hub, needsSignIn: true } });
        throw error;
      }
    },
  };
}
