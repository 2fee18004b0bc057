import type { Connection, RouteDescription } from '../../connection/connection-machine';
import { authenticate } from '../../music-assistant/authentication';
import type { Client } from '../../music-assistant/client';
import { createHttpEndpoint, type Endpoint } from '../../music-assistant/endpoint';
import { HandshakeError } from '../../music-assistant/errors';
import type { PlatformServices } from '../../platform/platform-services';
import type { RequestHeaders } from '../../platform/socket';
import { abbreviateRemoteId } from '../../remote-access/remote-id';
import { t } from '../../text/translate';
import { openEndpointById } from '../remote-access';
import type { AccountSecrets, AccountWithSecrets } from './account';
import { formatAddress } from './address';
import { getIngressRoutes, isIngressAccount } from './hub/hub-connection';

/** One way to reach an account's server. */
export interface AccountRoute extends RouteDescription {
  /** True for a route through a third party, which is tried only when the others have failed. */
  isLastResort?: boolean;
  /** Aborting `signal` releases whatever the endpoint holds. */
  openEndpoint: (signal: AbortSignal) => Endpoint | Promise<Endpoint>;
  /** Runs only after the server has shown the account's server id. */
  authenticate: (client: Client) => Promise<Pick<Connection, 'user' | 'token'>>;
}

export interface RouteContext extends AccountWithSecrets {
  platform: PlatformServices;
}

export function createUrlEndpoint(
  platform: PlatformServices,
  url: string,
  headers?: RequestHeaders,
): Endpoint {
  return createHttpEndpoint(url, platform.openSocket, headers, platform.sendHttpRequest);
}

async function authenticateWithToken(client: Client, { token }: AccountSecrets) {
  if (token === undefined) throw new HandshakeError('invalidToken');
  return { user: await authenticate(client, token), token };
}

function createUrlRoutes(
  { platform, secrets }: RouteContext,
  url: string | undefined,
  title: string,
): AccountRoute[] {
  if (url === undefined) return [];
  return [
    {
      title,
      address: formatAddress(url),
      openEndpoint: () => createUrlEndpoint(platform, url, secrets.headersByUrl?.[url]),
      authenticate: (client) => authenticateWithToken(client, secrets),
    },
  ];
}

function createRemoteIdRoutes({ platform, account, secrets }: RouteContext): AccountRoute[] {
  const { remoteId, confirmedRemoteId } = account;
  if (remoteId === undefined) return [];
  return [
    {
      title: t('remoteAccess.route'),
      address: abbreviateRemoteId(remoteId),
      isLastResort: true,
      openEndpoint: (signal) => openEndpointById(platform, { remoteId, confirmedRemoteId }, signal),
      authenticate: (client) => authenticateWithToken(client, secrets),
    },
  ];
}

/** Returns the account's routes, most preferred first. */
export function getAccountRoutes(context: RouteContext): AccountRoute[] {
  if (isIngressAccount(context.account)) return getIngressRoutes(context);
  return [
    ...createUrlRoutes(context, context.account.serverUrl, t('accounts.routes.direct')),
    ...createUrlRoutes(context, context.account.remoteUrl, t('accounts.routes.remote')),
    ...createRemoteIdRoutes(context),
  ];
}
