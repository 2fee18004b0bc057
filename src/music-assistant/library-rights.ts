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
  canRename: boolean;
}

const BUILTIN_ROLE_SCOPES = new Map([
  ['admin', ['*']],
  ['user', ['library.write']],
  ['guest', []],
]);

/** Only a custom role costs a request. Every server that has custom roles has `auth/scopes`. */
async function getRoleScopes(client: Client, role: string): Promise<string[]> {
  const builtinScopes = BUILTIN_ROLE_SCOPES.get(role);
  if (builtinScopes) return builtinScopes;
  const result = await client.sendCommand('auth/scopes');
  return decodeValue(v.record(v.string(), stringList), result)[role] ?? [];
}

export async function getLibraryRights(client: Client, user: User): Promise<LibraryRights> {
  const scopes = await getRoleScopes(client, user.role);
  const hasScope = (scope: string) => scopes.includes('*') || scopes.includes(scope);
  const canWrite = hasScope('library.write');
  const canManage = hasScope('library.manage');
  return {
    userId: user.id,
    canWrite,
    canManage,
    canRename: client.capabilities.canRenameOwnPlaylists ? canWrite : canManage,
  };
}
