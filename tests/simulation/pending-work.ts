import { getPhoneStatusStore } from '../../src/features/phone-playback';
import { getSceneService } from '../../src/features/scenes/scene-service';
import { findVisibleElements, getText } from './controls';
import type { World } from './world';

/** Only the active site has connections, and at most one of each kind. */
function findSurplusConnections(world: World): string[] {
  const { sites, hubSite, homeSite } = world;
  const connections = [
    ...sites.map((site) => [site, 'API sockets', site.host.getOpenSocketCount()] as const),
    [hubSite, 'hub sockets', hubSite.hubHost.getOpenSocketCount()] as const,
    [homeSite, 'Sendspin sockets', homeSite.sendspin.peerConnections.size] as const,
    [homeSite, 'WebRTC sessions', homeSite.gateway.getSessionCount()] as const,
  ];
  return connections
    .filter(([site, , count]) => count > (site === world.getActiveSite() ? 1 : 0))
    .map(([site, kind, count]) => `${count} ${kind} to ${site.serverId}`);
}

/** What the app still waits for: on a socket, in its query cache, or visibly on the screen. */
export function findPendingWork(world: World): string[] {
  const session = world.getSession();
  const { sceneId } = getSceneService(session, world.platform).application.getState();
  const { availability } = getPhoneStatusStore(session).getState();
  return [
    ...(session.playback.getState().isLive ? [] : ['the connection']),
    ...(world.hosts.some((host) => host.isSilent()) ? ['a silent socket'] : []),
    ...(['connecting', 'failed'].includes(availability) ? ['the phone player'] : []),
    ...(sceneId === null ? [] : [`scene ${sceneId}`]),
    ...findSurplusConnections(world),
    ...world.hosts.flatMap((host) => host.getPendingCommands()),
    ...world.hubSite.getPendingUrls(),
    ...[...world.pendingSurfaceCommands].map(({ action }) => `the surface command ${action}`),
    ...session.queryClient
      .getQueryCache()
      .findAll({ fetchStatus: 'fetching' })
      .map((query) => query.queryHash),
    ...findVisibleElements()
      .filter(({ props }) => props['aria-busy'] || props.accessibilityState?.busy)
      .map((element) => `the busy element "${getText(element)}"`),
  ];
}
