import type { Connector } from '../../connection/connection-machine';
import { authenticate } from '../../music-assistant/authentication';
import { openClient } from '../../music-assistant/client';
import type { Endpoint } from '../../music-assistant/endpoint';
import { HandshakeError } from '../../music-assistant/errors';
import type { Account, AccountRepository } from './account-repository';

export function createAccountConnector(
  account: Account,
  endpoint: Endpoint,
  repository: AccountRepository,
): Connector {
  return async (signal) => {
    const [client, token] = await Promise.all([
      openClient(endpoint, signal),
      repository.readToken(account.id),
    ]);
    // On another network, another server can have this address. It must not see the token.
    if (client.serverInfo.serverId !== account.serverId)
      throw new HandshakeError('differentServer');
    if (token === null) throw new HandshakeError('invalidToken');
    return { client, user: await authenticate(client, token) };
  };
}
