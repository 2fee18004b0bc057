import { URL } from 'whatwg-url-minimum';
import { createAccessTokens, type HubCredential } from '../../../home-assistant/access-tokens';
import { discoverInstanceId } from '../../../home-assistant/discovery';
import { HubError, isHubFailure } from '../../../home-assistant/errors';
import { openHubClient, type HubClient } from '../../../home-assistant/hub-client';
import type { HubLink } from '../../../home-assistant/hub-link';
import { openHubSocket } from '../../../home-assistant/hub-socket';
import { requestRefreshToken, revokeRefreshToken } from '../../../home-assistant/oauth';
import { getRemoteUrl } from '../../../home-assistant/remote-access';
import { getCandidateUrls, isPrivateAddress } from '../address';
import { CANDIDATE_DELAY_MS, type SignInContext } from '../find-server';
import { raceAttempts } from '../race-attempts';
import { AddressError } from '../sign-in-error';

const DEFAULT_HUB_PORT = 8123;

export interface HubGrant {
  client: HubClient;
  link: HubLink;
  credential: HubCredential;
}

/** A hub has no path prefix, so the path of a URL that was copied from its pages is dropped. */
function getCandidateOrigins(address: string): string[] {
  return getCandidateUrls(address, DEFAULT_HUB_PORT).map((url) => new URL(url).origin);
}

/** Returns the base URL at which a hub answers, or null when `address` has none. */
export async function findHub(context: SignInContext, address: string): Promise<string | null> {
  const { platform, localNetworkPermission, signal } = context;
  const access = isPrivateAddress(address) ? await localNetworkPermission.requestAccess() : null;
  const attempts = getCandidateOrigins(address).map((url) => async (attemptSignal: AbortSignal) => {
    (await openHubSocket(platform, url, attemptSignal)).close();
    return url;
  });
  try {
    return await raceAttempts(attempts, { delayMs: CANDIDATE_DELAY_MS, signal });
  } catch {
    if (access === 'denied') throw new AddressError('address', 'localNetworkDenied');
    return null;
  }
}

/**
 * Signs in to the hub at `url`, with `longLivedToken` unless it is empty, and passes the result to
 * `complete`. If that fails, the token that the sign-in created is revoked.
 */
export async function runWithHubGrant<Result>(
  { platform, openAuthorizationPage, signal }: SignInContext,
  url: string,
  longLivedToken: string,
  complete: (grant: HubGrant) => Promise<Result>,
): Promise<Result> {
  const discovery = discoverInstanceId(platform.localNetwork, url);
  const credential: HubCredential = longLivedToken
    ? { type: 'longLivedToken', token: longLivedToken }
    : {
        type: 'refreshToken',
        token: await requestRefreshToken(platform, url, openAuthorizationPage),
      };

  try {
    const tokens = createAccessTokens(platform, credential);
    const client = await openHubClient(platform, url, tokens, signal);
    const [instanceId, cloudUrl] = await Promise.all([discovery, getRemoteUrl(client)]);
    const link = { url, instanceId, cloudUrl: cloudUrl ?? undefined };
    return await complete({ client, link, credential });
  } catch (error) {
    if (!longLivedToken) revokeRefreshToken(platform, url, credential.token).catch(() => undefined);
    const isTokenRejected = longLivedToken !== '' && isHubFailure(error, 'credentialRejected');
    throw isTokenRejected ? new HubError('tokenRejected') : error;
  }
}
