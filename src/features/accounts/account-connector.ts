import type { Connection } from '../../connection/connection-machine';
import { openClient } from '../../music-assistant/client';
import { ConnectionClosedError, HandshakeError } from '../../music-assistant/errors';
import { getAccountRoutes, type AccountRoute, type RouteContext } from './account-routes';
import { LAST_RESORT_DELAY_MS, raceAttempts, ROUTE_DELAY_MS } from './race-attempts';

async function openRoute(route: AccountRoute, serverId: string, signal: AbortSignal) {
  if (signal.aborted) throw new ConnectionClosedError();
  const client = await openClient(await route.openEndpoint(signal), signal);
  if (client.serverInfo.serverId === serverId) return { route, client };
  // On another network, another server can have this address. It must not see the token.
  client.close();
  throw new HandshakeError('differentServer');
}

function raceRoutes(routes: AccountRoute[], serverId: string, signal: AbortSignal) {
  return raceAttempts(
    routes.map((route) => (attemptSignal) => openRoute(route, serverId, attemptSignal)),
    { delayMs: ROUTE_DELAY_MS, signal },
  );
}

async function connectRoutes(
  routes: AccountRoute[],
  serverId: string,
  signal: AbortSignal,
): Promise<Connection> {
  const routeGroups = [
    routes.filter(({ isLastResort }) => !isLastResort),
    routes.filter(({ isLastResort }) => isLastResort),
  ].filter((group) => group.length > 0);
  const { route, client } = await raceAttempts(
    routeGroups.map((group) => (groupSignal) => raceRoutes(group, serverId, groupSignal)),
    { delayMs: LAST_RESORT_DELAY_MS, signal },
  );
  const preferredRoutes = routes.slice(0, routes.indexOf(route));
  return {
    client,
    ...(await route.authenticate(client)),
    route: { title: route.title, address: route.address },
    connectPreferredRoute:
      preferredRoutes.length > 0
        ? (nextSignal) => connectRoutes(preferredRoutes, serverId, nextSignal)
        : undefined,
  };
}

/** Connects through the first of the account's routes that reaches its server. */
export function connectAccount(context: RouteContext, signal: AbortSignal): Promise<Connection> {
  return connectRoutes(getAccountRoutes(context), context.account.serverId, signal);
}
