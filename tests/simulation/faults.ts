import { act } from '@testing-library/react-native';
import { setPlaybackState } from '../../src/simulated-server/playback';
import { getCurrentItem } from '../../src/simulated-server/queue-state';
import { connectToServer } from '../support/connect-client';
import type { World } from './world';

/** The largest makes some requests time out. */
const MAXIMUM_DELAYS_MS = [0, 0, 50, 300, 300, 2000, 8000];
const MAXIMUM_RESTART_DURATION_MS = 4000;

const getAvailablePlayers = (world: World) =>
  [...world.getActiveSite().server.state.players.values()].filter(({ available }) => available);

/** An album, a current favorite or a playing track, since the app is likely to show those. */
function drawFavoriteCandidate(world: World, albumId: string) {
  const { mediaItems, queues } = world.getActiveSite().server.state;
  return world.random.drawElement([
    { uri: `library://album/${albumId}`, media_type: 'album', item_id: albumId },
    ...[...mediaItems.values()].filter(({ favorite }) => favorite),
    ...[...queues.values()].flatMap((queue) => getCurrentItem(queue)?.media_item ?? []),
  ]);
}

function drawOtherClientCommand(world: World) {
  const { drawElement, drawInteger, drawBoolean } = world.random;
  const { longPlaylistUri } = world.getActiveSite();
  const roomIds = getAvailablePlayers(world).map(({ player_id }) => player_id);
  const roomId = drawElement(roomIds);
  const albumId = String(1 + drawInteger(12));
  const albumUri = `library://album/${albumId}`;
  const favorite = drawFavoriteCandidate(world, albumId);
  const option = drawElement(['replace', 'next', 'add']);
  return drawElement<[string, object]>([
    [`players/cmd/${drawElement(['play', 'pause', 'next', 'ungroup'])}`, { player_id: roomId }],
    ['players/cmd/volume_set', { player_id: roomId, volume_level: drawInteger(101) }],
    ['players/cmd/volume_mute', { player_id: roomId, muted: drawBoolean() }],
    [
      'players/cmd/set_members',
      { target_player: roomId, player_ids_to_add: [drawElement(roomIds)] },
    ],
    ['player_queues/play_media', { queue_id: roomId, media: [albumUri], option }],
    ['player_queues/play_media', { queue_id: roomId, media: [longPlaylistUri], option: 'replace' }],
    ['player_queues/shuffle', { queue_id: roomId, shuffle_enabled: drawBoolean() }],
    ['player_queues/clear', { queue_id: roomId }],
    [
      'music/playlists/add_playlist_tracks',
      { db_playlist_id: String(1 + drawInteger(4)), uris: [albumUri] },
    ],
    ['music/favorites/add_item', { item: favorite.uri }],
    [
      'music/favorites/remove_item',
      { media_type: favorite.media_type, library_item_id: favorite.item_id },
    ],
  ]);
}

async function sendAsOtherClient(world: World, command: string, args: object) {
  const { server } = world.getActiveSite();
  if (!server.isReachable()) return;
  const { client } = await connectToServer(server);
  // The server may refuse a random command.
  await client.sendCommand(command, args).catch(() => undefined);
  client.close();
}

function sendRandomCommand(world: World) {
  return sendAsOtherClient(world, ...drawOtherClientCommand(world));
}

async function startPhoneStream(world: World) {
  const phone = getAvailablePlayers(world).find((player) => player.private);
  if (!phone) return;
  const args = { queue_id: phone.player_id, media: ['library://album/2'], option: 'replace' };
  await sendAsOtherClient(world, 'player_queues/play_media', args);
}

/** Playback stops and tasks are forgotten, with no event for either. */
function restartServer(world: World) {
  const { server } = world.getActiveSite();
  server.setReachable(false);
  for (const queue of server.state.queues.values()) setPlaybackState(server, queue, 'idle');
  server.state.tasks.clear();
  setTimeout(
    () => server.setReachable(true),
    world.random.drawInteger(MAXIMUM_RESTART_DURATION_MS),
  );
}

function changeLatency(world: World) {
  world.getActiveSite().latency.maximumDelayMs = world.random.drawElement(MAXIMUM_DELAYS_MS);
}

function switchAccount(world: World) {
  const { accounts } = world.getServices();
  const { id } = world.getSession();
  const otherAccounts = accounts.store.getState().accounts.filter((other) => other.id !== id);
  // Account ids are random, so the order of storage is not the same in each run.
  const serverIds = otherAccounts.map(({ serverId }) => serverId).sort();
  accounts.switchAccount(world.findAccount(world.random.drawElement(serverIds)).id);
}

function closeConnections(world: World) {
  const { hubSite, random } = world;
  const site = world.getActiveSite();
  (site === hubSite && random.drawBoolean() ? hubSite.hub : site.server).closeConnections();
}

/** Changes between the home network and a cellular one. The open sockets do not survive that. */
function changeLocation({ homeSite, platform }: World) {
  homeSite.setAtHome(!homeSite.isAtHome());
  homeSite.host.silenceSockets();
  platform.networkMonitor.changeNetwork(homeSite.isAtHome() ? 'wifi' : 'cellular');
}

function leaveAndReturn({ platform }: World) {
  platform.appLifecycle.setActive(false);
  platform.appLifecycle.setActive(true);
}

const wrapInAct = (inject: (world: World) => unknown) => (world: World) => act(() => inject(world));

/** `probability` is for each user action. */
export const FAULTS = {
  otherClientChange: { probability: 0.15, inject: wrapInAct(sendRandomCommand) },
  phoneStream: { probability: 0.015, inject: wrapInAct(startPhoneStream) },
  latencyChange: { probability: 0.05, inject: changeLatency },
  disconnect: { probability: 0.025, inject: wrapInAct(closeConnections) },
  silentSocket: {
    probability: 0.003,
    inject: (world: World) => world.getActiveSite().host.silenceSockets(),
  },
  networkChange: {
    probability: 0.01,
    inject: wrapInAct(({ platform }) => platform.networkMonitor.changeNetwork('wifi')),
  },
  locationChange: { probability: 0.006, inject: wrapInAct(changeLocation) },
  backgrounding: { probability: 0.02, inject: wrapInAct(leaveAndReturn) },
  serverRestart: { probability: 0.008, inject: wrapInAct(restartServer) },
  accountSwitch: { probability: 0.008, inject: wrapInAct(switchAccount) },
  relaunch: { probability: 0.003, inject: (world: World) => world.relaunchApp() },
};
