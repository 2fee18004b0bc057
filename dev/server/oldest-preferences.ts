import { getAuthentication } from '../../src/simulated-server/commands/authentication';
import type { SimulatedServer } from '../../src/simulated-server/create-server';
import type { ServerConnection } from '../../src/simulated-server/server-context';

/** On 2.7, `auth/me` keeps the preferences of the last `auth`, and no event announces a change. */
export function emulateOldestPreferences(server: SimulatedServer) {
  const { auth, 'auth/user/update': updateUser } = server.commands;
  const preferencesAtAuth = new WeakMap<ServerConnection, object>();

  server.commands.auth = (context, args, connection) => {
    const result = auth?.(context, args, connection);
    preferencesAtAuth.set(connection, getAuthentication(connection).user.preferences);
    return result;
  };
  server.commands['auth/me'] = (_context, _args, connection) => {
    const { user } = getAuthentication(connection);
    return { ...user, preferences: preferencesAtAuth.get(connection) ?? user.preferences };
  };
  server.commands['auth/user/update'] = (context, args, connection) =>
    updateUser?.({ ...context, emitEvent: () => undefined }, args, connection);
}
