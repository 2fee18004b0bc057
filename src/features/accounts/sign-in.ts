import { authenticate, logIn, logOut, type User } from '../../music-assistant/authentication';
import type { Client } from '../../music-assistant/client';
import type { Endpoint } from '../../music-assistant/endpoint';
import { ConnectionClosedError, HandshakeError } from '../../music-assistant/errors';
import { isSetupRequired } from '../../music-assistant/probe';
import type { SignInResult } from './account';
import type { AccountFormValues } from './account-form';
import { exchangeLoginToken } from './account-tokens';
import { findServer, reopenClient, type SignInContext } from './find-server';
import type { AddressField } from './sign-in-error';

export type TestResult = SignInResult & { uncheckedField?: AddressField };

/** Tests the form's addresses and credentials. It stores nothing and never returns a password. */
export type SignIn = (context: SignInContext, values: AccountFormValues) => Promise<TestResult>;

interface Grant {
  user: User;
  token: string;
  /** Undefined for a token that the user pasted. */
  tokenCreatedAt: number | undefined;
}

/** Revokes the token of a canceled Test, if that Test created it. */
async function discardGrant(
  { token, tokenCreatedAt }: Grant,
  endpoint: Endpoint,
  context: SignInContext,
) {
  if (tokenCreatedAt === undefined || token === context.saved?.secrets.token) return;
  const client = await reopenClient(context, endpoint);
  await authenticate(client, token);
  await logOut(client);
}

/**
 * Finds the server at the form's addresses and builds the account from what `getGrant` returns.
 * A cancellation lets `getGrant` finish, because a token can be revoked only once it has arrived.
 * The `signal` that `getGrant` receives aborts after that.
 */
export async function signInAtAddress(
  context: SignInContext,
  values: AccountFormValues,
  getGrant: (client: Client, signal: AbortSignal) => Promise<Grant>,
): Promise<TestResult> {
  const socketController = new AbortController();
  const socketContext = { ...context, signal: socketController.signal };
  const closeSockets = () => socketController.abort();
  if (context.signal.aborted) closeSockets();
  context.signal.addEventListener('abort', closeSockets);

  try {
    const { client, headersByUrl, ...addresses } = await findServer(socketContext, values);
    context.signal.removeEventListener('abort', closeSockets);
    const grant = await getGrant(client, socketContext.signal).catch(async (error: unknown) => {
      const isNewServer =
        error instanceof ConnectionClosedError && (await isSetupRequired(client, context.signal));
      throw isNewServer ? new HandshakeError('setupRequired') : error;
    });
    if (context.signal.aborted) {
      await discardGrant(grant, client.endpoint, socketContext);
      throw new ConnectionClosedError();
    }
    return {
      ...addresses,
      label: values.label || client.serverInfo.name,
      serverId: client.serverInfo.serverId,
      authMethod: values.method,
      username: grant.user.username,
      tokenCreatedAt: grant.tokenCreatedAt,
      secrets: { token: grant.token, headersByUrl },
    };
  } finally {
    closeSockets();
  }
}

/** Authenticates with the edited account's token, which only its own server may see. */
async function reuseSavedToken({ saved }: SignInContext, client: Client): Promise<Grant> {
  if (saved?.account.serverId !== client.serverInfo.serverId) {
    throw new HandshakeError('differentServer');
  }
  const { token } = saved.secrets;
  if (token === undefined) throw new HandshakeError('invalidToken');
  const user = await authenticate(client, token);
  return { user, token, tokenCreatedAt: saved.account.tokenCreatedAt };
}

export const signInWithToken: SignIn = (context, values) =>
  signInAtAddress(context, values, async (client) => {
    const { token } = values;
    if (token === '') return reuseSavedToken(context, client);
    return { user: await authenticate(client, token), token, tokenCreatedAt: undefined };
  });

export const signInWithPassword: SignIn = (context, values) =>
  signInAtAddress(context, values, async (client) => {
    if (values.password === '') {
      return reuseSavedToken(context, client).catch((error: unknown) => {
        const isTokenRejected = error instanceof HandshakeError && error.failure === 'invalidToken';
        throw isTokenRejected ? new HandshakeError('passwordRequired') : error;
      });
    }
    const loginToken = await logIn(client, values, context.platform.deviceName);
    const user = await authenticate(client, loginToken);
    const token = await exchangeLoginToken(client, loginToken, context.platform);
    return { user, token, tokenCreatedAt: Date.now() };
  });
