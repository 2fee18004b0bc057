import * as v from 'valibot';
import { HubError, type HubFailure } from './errors';
import type { HubNetwork } from './network';
import { refreshAccessToken } from './oauth';

/** An access token is replaced this long before it expires, because the hub counts an expired one as a failed login. */
const EXPIRY_MARGIN_MS = 60_000;
const REFUSALS: HubFailure[] = ['credentialRejected', 'accessDenied'];

export const hubCredentialSchema = v.object({
  type: v.picklist(['refreshToken', 'longLivedToken']),
  token: v.string(),
});

export type HubCredential = v.InferOutput<typeof hubCredentialSchema>;

/**
 * Supplies the access tokens of one credential. Once an address has refused the credential it is
 * never sent there again, because the hub bans a client after repeated failures.
 */
export function createAccessTokens(network: HubNetwork, credential: HubCredential) {
  const refusalsByUrl = new Map<string, HubError>();
  const refreshesByUrl = new Map<string, Promise<string>>();
  let accessToken: { value: string; expiresAt: number } | null = null;

  function assertNotRefused(baseUrl: string) {
    const refusal = refusalsByUrl.get(baseUrl);
    if (refusal) throw refusal;
  }

  async function refreshToken(baseUrl: string) {
    try {
      accessToken = await refreshAccessToken(network, baseUrl, credential.token);
      return accessToken.value;
    } finally {
      refreshesByUrl.delete(baseUrl);
    }
  }

  async function getAccessToken(baseUrl: string): Promise<string> {
    assertNotRefused(baseUrl);
    if (credential.type === 'longLivedToken') return credential.token;
    if (accessToken && Date.now() < accessToken.expiresAt - EXPIRY_MARGIN_MS)
      return accessToken.value;

    const pendingRefresh = refreshesByUrl.get(baseUrl) ?? refreshToken(baseUrl);
    refreshesByUrl.set(baseUrl, pendingRefresh);
    return pendingRefresh;
  }

  return {
    /** `send` resolves to null when the hub refuses its token. It then runs once more with a refreshed one. */
    async sendAuthorized<Result>(
      baseUrl: string,
      send: (token: string) => Promise<Result | null>,
    ): Promise<Result> {
      try {
        let result = await send(await getAccessToken(baseUrl));
        if (result === null && credential.type === 'refreshToken') {
          accessToken = null;
          result = await send(await getAccessToken(baseUrl));
        }
        if (result === null) throw new HubError('credentialRejected');
        return result;
      } catch (error) {
        if (error instanceof HubError && REFUSALS.includes(error.failure))
          refusalsByUrl.set(baseUrl, error);
        throw error;
      }
    },

    /** Throws the refusal of `baseUrl`, if there was one, so that the caller opens no socket. */
    assertNotRefused,
  };
}

export type AccessTokens = ReturnType<typeof createAccessTokens>;
