import * as v from 'valibot';
import { openClient, type Client } from './client';
import { decodeValue } from './decoding';

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

// The object passes through untouched, because every key of it is written back.
const userSchema = v.object({ preferences: v.custom<JsonObject>(isJsonObject) });

async function readCurrentUser(client: Client): Promise<JsonObject> {
  return decodeValue(userSchema, await client.sendCommand('auth/me')).preferences;
}

/**
 * Reads the user's current preferences. Before schema 133, `auth/me` returns the copy from when the
 * socket authenticated, so this repeats `auth`, or opens a new socket on a route without a `token`.
 */
export async function readPreferences(client: Client, token?: string): Promise<JsonObject> {
  if (client.capabilities.canReadFreshUser) return readCurrentUser(client);
  if (token !== undefined) {
    const result = await client.sendCommand('auth', { token });
    return decodeValue(v.object({ user: userSchema }), result).user.preferences;
  }
  const freshClient = await openClient(client.endpoint);
  return readCurrentUser(freshClient).finally(freshClient.close);
}

/** Replaces all preferences, also those of other clients. The server does not merge. */
export async function writePreferences(client: Client, preferences: JsonObject): Promise<void> {
  await client.sendCommand('auth/user/update', { preferences });
}

export function subscribeToUserChanges(client: Client, listener: () => void): () => void {
  return client.subscribeToEvents((event) => {
    if (event.name === 'user_updated') listener();
  });
}
