import { openSimulatedSession } from '../../../tests/support/open-session';
import { createScene } from '../../../tests/support/scenes';
import { changePlayer } from '../../../tests/support/server-changes';
import { updateCompatibility } from '../../simulated-server/commands/grouping';
import { startDemoPlayback } from '../../simulated-server/demo/demo-server';
import { createQueue } from '../../simulated-server/queue-state';
import { createPlayer } from '../../simulated-server/wire-player';
import { applyScene } from './apply-scene';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/**
 * Applies a scene while Kitchen + Dining room and Study play. `firstVolumes` has each room's volume
 * at the moment that the scene's album started there.
 */
async function applyToRooms(
  volumesById,
  changeServer: (server) => unknown = () => undefined,
  options = {},
) {
  const { server, session } = await openSimulatedSession((testServer) => {
    startDemoPlayback(testServer);
    updateCompatibility([...testServer.state.players.values()]);
    changeServer(testServer);
  }, options);
  const firstVolumes = {};
  const roomsWithOldMusic = new Set();
  session.getClient().subscribeToEvents(({ name, data }) => {
    const player = data as ReturnType<typeof createPlayer>;
    if (name !== 'player_updated' || player.playback_state !== 'playing') return;
    if (player.current_media?.album !== 'Paper Sun') roomsWithOldMusic.add(player.player_id);
    else firstVolumes[player.player_id] ??= player.volume_level;
  });

  const toasts: unknown[] = [];
  session.toasts.store.subscribe(({ toast }) => toast && toasts.push(toast));
  server.receivedCommands.length = 0;
  void applyScene(session, createScene('Sunday', volumesById));
  await jest.advanceTimersByTimeAsync(11_000);
  return { server, firstVolumes, roomsWithOldMusic, lastToast: toasts.at(-1) };
}

function addGroupPlayer({ state }) {
  const group_members = ['living-room', 'study'];
  state.players.set(
    'upstairs',
    createPlayer({ player_id: 'upstairs', name: 'Upstairs', type: 'group', group_members }),
  );
  state.queues.set('upstairs', createQueue('upstairs'));
  for (const id of group_members) state.players.get(id).active_group = 'upstairs';
}

describe.each(['2.7', '2.11'] as const)('on %s', (version) => {
  test.each([
    ['two idle or playing rooms', { 'living-room': 30, study: 50 }],
    ['a leader without its follower', { kitchen: 30 }],
    ['a follower without its leader', { 'dining-room': 30, 'living-room': 50 }],
    ['the leaders of two groups', { study: 30, kitchen: 50 }],
    ['an existing group', { 'dining-room': 30, kitchen: 50 }],
  ])(
    'the music starts in exactly the rooms and volumes of a scene with %s',
    async (_description, volumesById) => {
      const { firstVolumes } = await applyToRooms(volumesById, undefined, { version });
      expect(firstVolumes).toEqual(volumesById);
    },
  );

  test('an incompatible room is skipped and listed', async () => {
    const { firstVolumes, lastToast } = await applyToRooms(
      { tv: 10, kitchen: 30, study: 50 },
      undefined,
      { version },
    );
    expect(firstVolumes).toEqual({ kitchen: 30, study: 50 });
    expect(lastToast).toEqual({
      title: 'Some rooms were skipped',
      detail: 'TV can’t play in sync with Kitchen.',
    });
  });
});

test("a joining room never plays the leader's old music", async () => {
  const { roomsWithOldMusic } = await applyToRooms({ study: 30, 'living-room': 5 });
  expect(roomsWithOldMusic).not.toContain('living-room');
});

test('missing and unavailable rooms are listed', async () => {
  const { lastToast } = await applyToRooms({ attic: 10, garden: 20, study: 50 });
  expect(lastToast).toHaveProperty(
    'detail',
    'attic is no longer on your server. Garden is unavailable.',
  );
});

test('with no room left, nothing is sent and the message says why', async () => {
  const { server, lastToast } = await applyToRooms({ garden: 20 });
  expect(server.receivedCommands).toEqual([]);
  expect(lastToast).toEqual({ title: 'Couldn’t apply Sunday', detail: 'Garden is unavailable.' });
});

test('an unconfirmed group starts no music', async () => {
  const { firstVolumes, lastToast } = await applyToRooms({ kitchen: 30 }, (server) =>
    server.suspendCommand('players/cmd/set_members'),
  );
  expect(firstVolumes).toEqual({});
  expect(lastToast).toEqual({ title: "Speakers didn't respond" });
});

test('a refused volume starts no music', async () => {
  const { firstVolumes } = await applyToRooms({ study: 5 }, (server) =>
    server.refuseCommand('players/cmd/volume_set', 11, 'Refused.'),
  );
  expect(firstVolumes).toEqual({});
});

test('a room is found under its new id', async () => {
  const { firstVolumes } = await applyToRooms(
    { office: 35 },
    changePlayer('study', { legacy_ids: ['office'] }),
  );
  expect(firstVolumes).toEqual({ study: 35 });
});

test('a muted room is unmuted', async () => {
  const { server } = await applyToRooms(
    { study: 35 },
    changePlayer('study', { volume_muted: true }),
  );
  expect(server.state.players.get('study')!.volume_muted).toBe(false);
});

test('a room that is off is turned on', async () => {
  const { server } = await applyToRooms({ tv: 35 });
  expect(server.state.players.get('tv')!.powered).toBe(true);
});

test('a room without a volume control plays', async () => {
  const { firstVolumes } = await applyToRooms(
    { study: 35 },
    changePlayer('study', { volume_control: 'none' }),
  );
  expect(firstVolumes).toEqual({ study: 18 });
});

test('a scene takes one member of a group player and leaves the others in it', async () => {
  const { server } = await applyToRooms({ kitchen: 20, study: 30 }, (testServer) => {
    addGroupPlayer(testServer);
    // As on a real server, the first member leads the others.
    changePlayer('study', { group_members: ['study', 'living-room'] })(testServer);
  });
  expect(server.state.players.get('upstairs')!.group_members).toEqual(['living-room']);
});

test("a group player keeps its members and scales them to the scene's volume", async () => {
  const { firstVolumes } = await applyToRooms({ upstairs: 50 }, addGroupPlayer);
  expect(firstVolumes).toMatchObject({ 'living-room': 50, study: 36 });
});

test.each([
  ['joins another group', { target_player: 'kitchen', player_ids_to_add: ['living-room'] }],
  ['gains a follower', { target_player: 'living-room', player_ids_to_add: ['study'] }],
])('nothing plays when the room %s during the volume step', async (_description, memberChange) => {
  const { firstVolumes, lastToast } = await applyToRooms({ 'living-room': 30 }, (server) => {
    const setVolume = server.commands['players/cmd/volume_set'];
    server.commands['players/cmd/volume_set'] = async (context, args, connection) => {
      await server.commands['players/cmd/set_members'](context, memberChange, connection);
      return setVolume(context, args, connection);
    };
  });
  expect(firstVolumes).toEqual({});
  expect(lastToast).toMatchObject({ title: 'Couldn’t apply Sunday' });
});
