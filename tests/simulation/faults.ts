import { act } from '@testing-library/react-native';
import { setPlaybackState } from '../../src/simulated-server/playback';
import { connectToServer } from '../support/connect-client';
import type { Random } from './random';
import type { World } from './world';

/** The largest makes some requests time out. */
const MAXIMUM_DELAYS_MS = [0, 0, 50, 300, 300, 2000, 8000];
const MAXIMUM_RESTART_DURATION_MS = 4000;
const ROOM_IDS = ['kitchen', 'dining-room', 'living-room', 'study', 'tv'];

function drawOtherClientCommand({ drawElement, drawInteger, drawBoolean }: Random) {
  const roomId = drawElement(ROOM_IDS);
  const albumId = String(1 + drawInteger(12));
  const albumUri = `library://album/${albumId}`;
  const option = drawElement(['replace', 'next', 'add']);
  return drawElement<[string, object]>([
    [`players/cmd/${drawElement(['play', 'pause', 'next', 'ungroup'])}`, { player_id: roomId }],
    ['players/cmd/volume_set', { player_id: roomId, volume_level: drawInteger(101) }],
    ['players/cmd/volume_mute', { player_id: roomId, muted: drawBoolean() }],
    [
      'players/cmd/set_members',
      { target_player: roomId, player_ids_to_add: [drawElement(ROOM_IDS)] },
    ],
    ['player_queues/play_media', { queue_id: roomId, media: [albumUri], option }],
    ['player_queues/shuffle', { queue_id: roomId, shuffle_enabled: drawBoolean() }],
    ['player_queues/clear', { queue_id: roomId }],
    [
      'music/playlists/add_playlist_tracks',
      { db_playlist_id: String(1 + drawInteger(4)), uris: [albumUri] },
    ],
    ['music/favorites/add_item', { item: albumUri }],
    ['music/favorites/remove_item', { media_type: 'album', library_item_id: albumId }],
  ]);
}

async function sendAsOtherClient(world: World) {
  const { server } = world.getActiveSite();
  if (!server.isReachable()) return;
  const { client } = await connectToServer(server);
  // The server may refuse a random command.
  await client.sendCommand(...drawOtherClientCommand(world.random)).catch(() => undefined);
  client.close();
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
  world.getActiveSite().host.conditions.maximumDelayMs =
    world.random.drawElement(MAXIMUM_DELAYS_MS);
}

function switchAccount(world: World) {
  const { accounts } = world.getServices();
  const { id } = world.getSession();
  accounts.switchAccount(accounts.store.getState().accounts.find((other) => other.id !== id).id);
}

function leaveAndReturn({ platform }: World) {
  platform.appLifecycle.setActive(false);
  platform.appLifecycle.setActive(true);
}

const wrapInAct = (inject: (world: World) => unknown) => (world: World) => act(() => inject(world));

/** `probability` is for each user action. */
export const FAULTS = {
  otherClientChange: { probability: 0.15, inject: wrapInAct(sendAsOtherClient) },
  latencyChange: { probability: 0.05, inject: changeLatency },
  disconnect: {
    probability: 0.025,
    inject: wrapInAct((world) => world.getActiveSite().server.closeConnections()),
  },
  silentSocket: {
    probability: 0.003,
    inject: (world: World) => world.getActiveSite().host.silenceSockets(),
  },
  networkChange: {
    probability: 0.01,
    inject: wrapInAct(({ platform }) => platform.networkMonitor.changeNetwork('wifi')),
  },
  backgrounding: { probability: 0.02, inject: wrapInAct(leaveAndReturn) },
  serverRestart: { probability: 0.008, inject: wrapInAct(restartServer) },
  accountSwitch: { probability: 0.008, inject: wrapInAct(switchAccount) },
  relaunch: { probability: 0.003, inject: (world: World) => world.relaunchApp() },
};
