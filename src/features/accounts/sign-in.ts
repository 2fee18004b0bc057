import {
  authenticate,
  createLongLivedToken,
  logIn,
  logOut,
  type PasswordCredentials,
} from '../../music-assistant/authentication';
import { openClient, type Client } from '../../music-assistant/client';
import { createHttpEndpoint } from '../../music-assistant/endpoint';
import { CommandError, HandshakeError } from '../../music-assistant/errors';
import type { PlatformServices } from '../../platform/platform-services';
import { t } from '../../text/translate';
import type { Account } from './account-repository';
import { getCandidateUrls } from './address';

type Credentials =
  { method: 'token'; token: string } | ({ method: 'server' } & PasswordCredentials);

export type SignInRequest = { address: string } & Credentials;
export type SignInResult = Omit<Account, 'id'> & { token: string };

/** Tries every reading of `address` at once and resolves with the first that is a server. */
async function findServer(platform: PlatformServices, address: string, signal: AbortSignal) {
  const attempts = getCandidateUrls(address).map(async (serverUrl) => ({
    serverUrl,
    client: await openClient(createHttpEndpoint(serverUrl, platform.openSocket), signal),
  }));
  try {
    return await Promise.any(attempts);
  } catch (error) {
    // A server's refusal says more than another candidate's closed port.
    const errors = (error as AggregateError).errors as Error[];
    throw errors.find((cause) => cause instanceof HandshakeError) ?? errors[0] ?? error;
  }
}

/** Replaces the login token, which expires within 90 days, where the user's role allows it. */
async function exchangeLoginToken(client: Client, loginToken: string, deviceName: string) {
  let token: string;
  try {
    token = await createLongLivedToken(client, t('accounts.tokenName', { deviceName }));
  } catch (error) {
    // The server refuses guests.
    if (error instanceof CommandError) return loginToken;
    throw error;
  }
  await logOut(client);
  return token;
}

/** Tests the address and the credentials. It stores nothing, and it never returns the password. */
export async function signIn(
  platform: PlatformServices,
  request: SignInRequest,
): Promise<SignInResult> {
  const controller = new AbortController();
  try {
    const { client, serverUrl } = await findServer(platform, request.address, controller.signal);
    const firstToken =
      request.method === 'token'
        ? request.token
        : await logIn(client, request, platform.deviceName);
    const user = await authenticate(client, firstToken);
    return {
      label: client.serverInfo.name,
      serverId: client.serverInfo.serverId,
      serverUrl,
      authMethod: request.method,
      username: user.username,
      token:
        request.method === 'token'
          ? firstToken
          : await exchangeLoginToken(client, firstToken, platform.deviceName),
    };
  } finally {
    controller.abort();
  }
}
