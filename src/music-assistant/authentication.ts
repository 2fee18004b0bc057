import * as v from 'valibot';
import type { Client } from './client';
import { decodeValue, optionalString, stringList } from './decoding';
import { CommandError, ErrorCode, HandshakeError, type HandshakeFailure } from './errors';

const userSchema = v.pipe(
  v.object({
    user_id: v.string(),
    username: v.string(),
    role: v.string(),
    player_filter: stringList,
  }),
  v.transform((wire) => ({
    id: wire.user_id,
    username: wire.username,
    /** `admin`, `user`, `guest`, or the id of a custom role. */
    role: wire.role,
    /** Empty when the user may see every player. */
    allowedPlayerIds: wire.player_filter,
  })),
);

export type User = v.InferOutput<typeof userSchema>;

const loginResultSchema = v.variant('success', [
  v.object({ success: v.literal(true), access_token: v.string() }),
  v.object({ success: v.literal(false), error: optionalString, translation_key: optionalString }),
]);

const tokensByClient = new WeakMap<Client, string>();

/** The token that authenticated `client`. A second socket of the same user needs it. */
export function getAuthenticationToken(client: Client): string | undefined {
  return tokensByClient.get(client);
}

/** Authenticates the socket. A rejected token throws `HandshakeError('invalidToken')`. */
export async function authenticate(client: Client, token: string): Promise<User> {
  try {
    const result = await client.sendCommand('auth', { token });
    tokensByClient.set(client, token);
    return decodeValue(v.object({ user: userSchema }), result).user;
  } catch (error) {
    const isTokenRejected =
      error instanceof CommandError &&
      (error.code === ErrorCode.invalidToken || error.code === ErrorCode.authenticationRequired);
    throw isTokenRejected ? new HandshakeError('invalidToken') : error;
  }
}

/** The user of a socket that a proxy has already authenticated. */
export async function getCurrentUser(client: Client): Promise<User> {
  return decodeValue(userSchema, await client.sendCommand('auth/me'));
}

/** Servers before schema 133 send only English text, which they do not localize. */
function getLoginFailure(translationKey: string | null, text: string | null): HandshakeFailure {
  const description = translationKey ?? text ?? '';
  if (/rate_limited|too many/i.test(description)) return 'rateLimited';
  if (/disabled/i.test(description)) return 'accountDisabled';
  return 'invalidCredentials';
}

export interface PasswordCredentials {
  username: string;
  password: string;
}

/** Returns a short-lived token. The socket is not authenticated by this. */
export async function logIn(
  client: Client,
  { username, password }: PasswordCredentials,
  deviceName: string,
): Promise<string> {
  const result = decodeValue(
    loginResultSchema,
    await client.sendCommand('auth/login', { username, password, device_name: deviceName }),
  );
  if (result.success) return result.access_token;
  throw new HandshakeError(getLoginFailure(result.translation_key, result.error));
}

export async function createLongLivedToken(client: Client, name: string): Promise<string> {
  return decodeValue(v.string(), await client.sendCommand('auth/token/create', { name }));
}

/** Revokes the token that authenticated `client`. The server may close the socket before it replies. */
export async function logOut(client: Client): Promise<void> {
  await Promise.race([client.closed, client.sendCommand('auth/logout')]).catch((error: unknown) => {
    if (error instanceof CommandError) throw error;
  });
}
