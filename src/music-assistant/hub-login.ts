import * as v from 'valibot';
import { URLSearchParams } from 'whatwg-url-minimum';
import { isRedirect } from '../platform/http';
import { createRandomToken, type RandomSource } from '../platform/random';
import type { Endpoint } from './endpoint';
import { HandshakeError } from './errors';

/** Every server version redirects to loopback without a consent page. Nothing listens there. */
export const HUB_LOGIN_RETURN_URL = 'http://localhost/music-server-remote';

const responseSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ authorization_url: v.pipe(v.string(), v.regex(/^https?:\/\//)) }),
);

/**
 * Starts the server's own Home Assistant login. The page at `pageUrl` ends in a redirect with `state`,
 * and a server token as `code`. Returns null when the server does not offer this login.
 */
export async function startHubLogin(endpoint: Endpoint, randomSource: RandomSource) {
  const state = createRandomToken(randomSource);
  const query = new URLSearchParams({
    provider_id: 'homeassistant',
    return_url: `${HUB_LOGIN_RETURN_URL}?state=${state}`,
  });
  // The server registers this login only when a client lists the providers.
  await endpoint.sendRequest?.('/auth/providers');
  const response = await endpoint.sendRequest?.(`/auth/authorize?${query.toString()}`);
  if (response && isRedirect(response)) throw new HandshakeError('redirected');
  const result = v.safeParse(responseSchema, response?.body);
  return result.success ? { pageUrl: result.output.authorization_url, state } : null;
}
