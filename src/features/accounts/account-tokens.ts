import type { Session } from '../../connection/session';
import { createLongLivedToken, logOut } from '../../music-assistant/authentication';
import type { Client } from '../../music-assistant/client';
import { CommandError, HandshakeError } from '../../music-assistant/errors';
import type { PlatformServices } from '../../platform/platform-services';
import { t } from '../../text/translate';
import { connectAccount } from './account-connector';
import type { AccountRepository } from './account-repository';
import type { RouteContext } from './account-routes';

/** A token lasts a year, so one renewed at this age survives nine months without a connection. */
const RENEWAL_AGE_MS = 90 * 24 * 3600 * 1000;

function createDeviceToken(client: Client, { deviceName }: PlatformServices): Promise<string> {
  return createLongLivedToken(client, t('accounts.tokenName', { deviceName }));
}

/**
 * Replaces `loginToken`, which expires within 90 days and has authenticated `client`, where the
 * user's role allows it. The server then closes `client`.
 */
export async function exchangeLoginToken(
  client: Client,
  loginToken: string,
  platform: PlatformServices,
): Promise<string> {
  let token: string;
  try {
    token = await createDeviceToken(client, platform);
  } catch (error) {
    // The server refuses guests.
    if (error instanceof CommandError) return loginToken;
    throw error;
  }
  await logOut(client);
  return token;
}

/** Revokes the token if the app created it. Resolves to false when such a token may still be valid. */
export async function revokeCreatedToken(context: RouteContext): Promise<boolean> {
  if (context.account.tokenCreatedAt === undefined) return true;
  const controller = new AbortController();
  try {
    await logOut((await connectAccount(context, controller.signal)).client);
    return true;
  } catch (error) {
    return error instanceof HandshakeError && error.failure === 'invalidToken';
  } finally {
    controller.abort();
  }
}

/** Replaces an old token that the app created. The old one is revoked once the new one is stored. */
export async function renewTokenIfDue(
  { id: accountId, getClient, connectionActor }: Session,
  { platform, repository }: { platform: PlatformServices; repository: AccountRepository },
) {
  const createdAt = repository.readAccount(accountId)?.tokenCreatedAt;
  if (createdAt === undefined || Date.now() - createdAt < RENEWAL_AGE_MS) return;

  const token = await createDeviceToken(getClient(), platform);
  const secrets = await repository.readSecrets(accountId);
  const account = repository.readAccount(accountId);
  // The user may have deleted the account or signed in again in the meantime.
  if (account?.tokenCreatedAt !== createdAt) return;

  await repository.writeSecrets(accountId, { ...secrets, token });
  repository.writeAccount({ ...account, tokenCreatedAt: Date.now() });
  // Revocation closes every socket that uses the old token.
  connectionActor.send({ type: 'reconnect' });
  await revokeCreatedToken({ platform, account, secrets });
}
