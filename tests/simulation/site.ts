import { startQueue } from '../../dev/server/playback-scenarios';
import { createTestServer, type TestServerOptions } from '../../dev/server/test-server';
import type { SocketHost } from '../../dev/stand-ins/memory-network';
import { createSceneRepository } from '../../src/features/scenes/scene-repository';
import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import { insertPlaylist } from '../../src/simulated-server/playlists';
import { createMediaItem } from '../../src/simulated-server/wire-media';
import { getSocketUrl } from '../support/account-steps';
import type { TestPlatform } from '../support/render-app';
import { createScene } from '../support/scenes';
import type { CommandMonitor } from './command-monitor';
import type { Random } from './random';
import { createLatency, createUnreliableHost } from './unreliable-host';

/** Several pages of the track list, a playlist and a queue. */
const LONG_LIST_LENGTH = 300;
/** Shorter than a checkpoint's quiet period, so every play has been announced by the comparison. */
const PLAY_REPORT_DELAY_MS = 1000;

export interface SiteDependencies {
  platform: TestPlatform;
  random: Random;
  monitor: CommandMonitor;
}

/** Returns the playlist. */
function addLongLists(server) {
  const tracks = Array.from({ length: LONG_LIST_LENGTH }, (_, index) =>
    createMediaItem({
      item_id: String(1000 + index),
      media_type: 'track',
      name: `Song ${index + 1}`,
      instanceIds: ['builtin'],
      duration: 200,
    }),
  );
  for (const track of tracks) server.state.mediaItems.set(track.uri, track);
  const trackUris = tracks.map(({ uri }) => uri);
  const playlist = { name: 'Long mix', instanceId: 'builtin', ownerId: 'listener', trackUris };
  startQueue(server, { itemCount: LONG_LIST_LENGTH, currentIndex: 120 });
  return insertPlaylist(server.state, playlist);
}

/** A playing server with two stored scenes. Every site has the same player ids and media URIs. */
export function createSite(
  { platform, random, monitor }: SiteDependencies,
  { serverId, version }: TestServerOptions,
) {
  const server = createTestServer({ serverId, version });
  server.state.playReportDelayMs = PLAY_REPORT_DELAY_MS;
  startDemoPlayback(server);
  const longPlaylist = addLongLists(server);

  const scenes = createSceneRepository(platform.keyValueStore, serverId);
  scenes.saveScene(`${serverId}-1`, createScene('Morning'), true);
  scenes.saveScene(`${serverId}-2`, createScene('Evening', { 'living-room': 20 }), false);

  const latency = createLatency(random);
  const createHost = (host: SocketHost) =>
    createUnreliableHost(host, latency, {
      onRequest: (request) => monitor.checkRequest(serverId, request),
      onUnansweredRequest: monitor.handleUnansweredRequest,
    });
  const host = createHost(server);

  return {
    serverId,
    version,
    server,
    host,
    latency,
    createHost,
    longPlaylistUri: longPlaylist.uri,
    initialUris: new Set(server.state.mediaItems.keys()),
    /** What a gateway or an ingress proxy connects to. */
    unreliableServer: { ...server, openSocket: host.openSocket },
  };
}

/** A site that the app reaches at `url`, with a token. */
export function createDirectSite(
  dependencies: SiteDependencies,
  { url, ...options }: TestServerOptions & { url: string },
) {
  const { network } = dependencies.platform;
  const site = createSite(dependencies, options);
  network.hosts.set(getSocketUrl(url), site.host);
  network.httpHosts.set(url, (request) =>
    site.server.answerHttpRequest(request.url.slice(url.length)),
  );
  const secrets = { token: site.server.token };
  return { ...site, createSignIn: () => ({ serverUrl: url, authMethod: 'token', secrets }) };
}
