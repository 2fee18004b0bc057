import * as v from 'valibot';
import type { User } from './authentication';
import type { Client } from './client';
import { decodeValue } from './decoding';

const infoSchema = v.object({ enabled: v.boolean(), remote_id: v.string() });

export function canReadRemoteId(user: User): boolean {
  return user.role === 'admin';
}

/** The server has an ID also while its remote access is off. */
export async function getRemoteAccessInfo(client: Client) {
  const wire = decodeValue(infoSchema, await client.sendCommand('remote_access/info'));
  return { isEnabled: wire.enabled, remoteId: wire.remote_id };
}
