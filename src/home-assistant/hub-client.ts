import * as v from 'valibot';
import { decodeValue, optionalString } from '../music-assistant/decoding';
import type { HttpRequest, HttpResponse } from '../platform/http';
import type { AccessTokens } from './access-tokens';
import { HubError } from './errors';
import { openHubSocket, type HubSocket } from './hub-socket';
import { sendRequest, type HubNetwork } from './network';

/** An authenticated socket, and the REST API at the same address. */
export interface HubClient extends Omit<HubSocket, 'authenticate'> {
  sendRestRequest: (
    method: HttpRequest['method'],
    path: string,
    body?: object,
  ) => Promise<HttpResponse>;
}

const userSchema = v.pipe(
  v.object({ name: optionalString, is_admin: v.boolean() }),
  v.transform((wire) => ({ name: wire.name ?? '', isAdministrator: wire.is_admin })),
);

export async function getHubUser(client: Pick<HubClient, 'sendCommand'>) {
  return decodeValue(userSchema, await client.sendCommand('auth/current_user'));
}

/** No credential is sent until the peer has greeted as a hub. Aborting `signal` closes the client. */
export async function openHubClient(
  network: HubNetwork,
  baseUrl: string,
  tokens: AccessTokens,
  signal: AbortSignal,
): Promise<HubClient> {
  tokens.assertNotRefused(baseUrl);
  let unusedSocket: HubSocket | null = await openHubSocket(network, baseUrl, signal);

  const socket = await tokens.sendAuthorized(baseUrl, async (token) => {
    const candidate = unusedSocket ?? (await openHubSocket(network, baseUrl, signal));
    unusedSocket = null;
    return (await candidate.authenticate(token)) ? candidate : null;
  });

  return {
    ...socket,
    sendRestRequest: (method, path, body) =>
      tokens.sendAuthorized(baseUrl, async (token) => {
        const response = await sendRequest(network, {
          url: baseUrl + path,
          method,
          headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
          body: body && JSON.stringify(body),
        });
        if (response.status !== 401) return response;
        // The hub also answers 401 to a valid token whose user is no administrator.
        if (!(await getHubUser(socket)).isAdministrator) throw new HubError('notAdministrator');
        return null;
      }),
  };
}
