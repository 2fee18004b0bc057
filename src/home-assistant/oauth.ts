import * as v from 'valibot';
import { URL, URLSearchParams } from 'whatwg-url-minimum';
import { ConnectionClosedError } from '../music-assistant/errors';
import { createRandomToken, type RandomSource } from '../platform/random';
import { HubError } from './errors';
import { decodeBody, sendRequest, type HubNetwork } from './network';

/**
 * Also the redirect URI: the hub accepts one with the origin of the client id without fetching it.
 * Refresh tokens are bound to this value, so changing it signs every user out.
 */
export const CLIENT_ID = 'https://music-server-remote.invalid/';

/** Shows `url`, and resolves with the first URL that starts with `redirectUrl`, without loading it. */
export type OpenAuthorizationPage = (url: string, redirectUrl: string) => Promise<string>;

function postForm(network: HubNetwork, url: string, fields: Record<string, string>) {
  return sendRequest(network, {
    url,
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(fields).toString(),
  });
}

async function requestToken(network: HubNetwork, baseUrl: string, grant: Record<string, string>) {
  const response = await postForm(network, `${baseUrl}/auth/token`, {
    ...grant,
    client_id: CLIENT_ID,
  });
  if (response.status === 400) throw new HubError('credentialRejected');
  if (response.status === 403) throw new HubError('accessDenied');
  if (response.status !== 200) throw new ConnectionClosedError(`HTTP ${response.status}`);
  return response;
}

/** Returns the `code` of a redirect whose `state` equals `expectedState`. */
export function readAuthorizationCode(redirectUrl: string, expectedState: string): string {
  const parameters = URL.parse(redirectUrl)?.searchParams;
  const code = parameters?.get('code');
  if (!code || parameters?.get('state') !== expectedState)
    throw new HubError('authorizationFailed');
  return code;
}

/** Runs the authorization code flow and returns a refresh token. */
export async function requestRefreshToken(
  platform: HubNetwork & RandomSource,
  baseUrl: string,
  openPage: OpenAuthorizationPage,
): Promise<string> {
  const state = createRandomToken(platform);
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: CLIENT_ID,
    redirect_uri: CLIENT_ID,
    state,
  });
  const redirectUrl = await openPage(`${baseUrl}/auth/authorize?${query.toString()}`, CLIENT_ID);
  const response = await requestToken(platform, baseUrl, {
    grant_type: 'authorization_code',
    code: readAuthorizationCode(redirectUrl, state),
  });
  return decodeBody(v.object({ refresh_token: v.string() }), response).refresh_token;
}

export async function refreshAccessToken(
  network: HubNetwork,
  baseUrl: string,
  refreshToken: string,
) {
  const response = await requestToken(network, baseUrl, {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  });
  const wire = decodeBody(v.object({ access_token: v.string(), expires_in: v.number() }), response);
  return { value: wire.access_token, expiresAt: Date.now() + wire.expires_in * 1000 };
}

export async function revokeRefreshToken(
  network: HubNetwork,
  baseUrl: string,
  refreshToken: string,
) {
  await postForm(network, `${baseUrl}/auth/revoke`, { token: refreshToken });
}
