import * as v from 'valibot';
import type { User } from './authentication';
import type { Client } from './client';
import { decodeValue, stringList } from './decoding';

export interface LibraryRights {
  userId: string;
  /** May create playlists, and edit those that allow it. */
  canWrite: boolean;
  /** May also change the playlists of other users. */
  canManage: boolean;
}

const BUILTIN_ROLES = ['admin', 'user', 'guest'];

/** Only a custom role costs a request. Servers that have custom roles have `auth/scopes`. */
export async function getLibraryRights(client: Client, user: User): Promise<LibraryRights> {
  if (BUILTIN_ROLES.includes(user.role)) {
    return { userId: user.id, canWrite: user.role !== 'guest', canManage: user.role === 'admin' };
  }
  const scopesByRole = decodeValue(
    v.record(v.string(), stringList),
    await client.sendCommand('auth/scopes'),
  );
  const scopes = scopesByRole[user.role] ?? [];
  const hasScope = (scope: string) => scopes.includes('*') || scopes.includes(scope);
  return {
    userId: user.id,
    canWrite: hasScope('library.write'),
    canManage: hasScope('library.manage'),
  };
}
