import * as fc from 'fast-check';
import { openSimulatedSession } from '../../tests/support/open-session';
import { startDemoPlayback } from '../simulated-server/demo/demo-server';
import { createPlayer } from '../simulated-server/wire-player';
import { getGroupVolume, setGroupMuted, setGroupVolume, setPlayerVolume } from './volume';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const getSentVolumes = (server) =>
  server.getReceivedArguments('players/cmd/volume_set').map((args) => args.volume_level);
const getServerVolumes = (server) =>
  ['kitchen', 'dining-room'].map((id) => server.state.players.get(id).volume_level);

function prepareGroup(server) {
  startDemoPlayback(server);
  server.state.players.get('kitchen').volume_level = 60;
}

/** A group player with no volume of its own, and members at 60 and 30, of which one is muted. */
function prepareGroupPlayer({ state }) {
  const group_members = ['kitchen', 'dining-room'];
  const fields = { type: 'group', volume_level: null, group_volume: 45, group_members };
  state.players.set(
    'downstairs',
    createPlayer({ player_id: 'downstairs', name: 'Downstairs', ...fields }),
  );
  Object.assign(state.players.get('kitchen'), { volume_level: 60, active_group: 'downstairs' });
  Object.assign(state.players.get('dining-room'), {
    volume_muted: true,
    active_group: 'downstairs',
  });
}

describe.each(['2.7', '2.11'] as const)('on %s', (version) => {
  test('a group without its own volume shows its loudest member', async () => {
    const { session } = await openSimulatedSession(prepareGroupPlayer, { version });
    expect(getGroupVolume(session.playback.getState(), 'downstairs')).toBe(60);
  });

  test('dragging a group from 60 to 30 halves each member, muted or not', async () => {
    const { session, server } = await openSimulatedSession(prepareGroupPlayer, { version });
    for (let volume = 59; volume >= 30; volume -= 1)
      void setGroupVolume(session, 'downstairs', volume);
    await jest.advanceTimersByTimeAsync(300);
    expect(getServerVolumes(server)).toEqual([30, 15]);
  });

  test('raising a group keeps its proportions', async () => {
    const { session, server } = await openSimulatedSession(prepareGroup, { version });
    await setGroupVolume(session, 'dining-room', 80);
    expect(getServerVolumes(server)).toEqual([80, 40]);
  });

  test('muting a group mutes each member', async () => {
    const { session, server } = await openSimulatedSession(prepareGroup, { version });
    await setGroupMuted(session, 'kitchen', true);
    const mutedPlayers = [...server.state.players.values()].filter((player) => player.volume_muted);
    expect(mutedPlayers.map((player) => player.player_id)).toEqual(['kitchen', 'dining-room']);
  });
});

test('a group regains its proportions after a pass through 0', async () => {
  const { session, server } = await openSimulatedSession(prepareGroup);
  for (const volume of [1, 0, 40]) {
    void setGroupVolume(session, 'kitchen', volume);
    await jest.advanceTimersByTimeAsync(300);
  }
  expect(getServerVolumes(server)).toEqual([40, 20]);
});

test("a change to one member becomes the group's new proportion", async () => {
  const { session, server } = await openSimulatedSession(prepareGroup);
  void setGroupVolume(session, 'kitchen', 40);
  void setPlayerVolume(session, 'dining-room', 40);
  void setGroupVolume(session, 'kitchen', 10);
  await jest.advanceTimersByTimeAsync(300);
  expect(getServerVolumes(server)).toEqual([10, 10]);
});

test('a group whose members have no volume uses group_volume', async () => {
  const { session, server } = await openSimulatedSession((testServer) => {
    prepareGroupPlayer(testServer);
    for (const id of ['kitchen', 'dining-room'])
      testServer.state.players.get(id)!.volume_control = 'none';
  });
  await setGroupVolume(session, 'downstairs', 20);
  expect(server.getReceivedArguments('players/cmd/group_volume')).toEqual([
    { player_id: 'downstairs', volume_level: 20 },
  ]);
});

test.each([
  [140, 100],
  [-5, 0],
  [33.6, 34],
])('volume %d is sent as %d', async (volume, expected) => {
  const { session, server } = await openSimulatedSession(prepareGroup);
  await setPlayerVolume(session, 'study', volume);
  expect(getSentVolumes(server)).toEqual([expected]);
});

test('any series of changes is sent at least 200 ms apart and ends with the final value', async () => {
  const changeArbitrary = fc.record({ volume: fc.nat(100), delayMs: fc.nat(300) });
  await fc.assert(
    fc.property(fc.array(changeArbitrary, { minLength: 1 }), async (changes) => {
      const { session, server } = await openSimulatedSession(prepareGroup);
      const sendTimes: number[] = [];
      server.commands['players/cmd/volume_set'] = () => void sendTimes.push(Date.now());
      for (const { volume, delayMs } of changes) {
        void setPlayerVolume(session, 'study', volume);
        await jest.advanceTimersByTimeAsync(delayMs);
      }
      await jest.advanceTimersByTimeAsync(200);
      expect(sendTimes.slice(1).filter((time, index) => time - sendTimes[index] < 200)).toEqual([]);
      expect(getSentVolumes(server).at(-1)).toBe(changes.at(-1)!.volume);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('late events for earlier values do not move the volume back', async () => {
  const { session, server } = await openSimulatedSession(prepareGroup);
  server.commands['players/cmd/volume_set'] = () => undefined;
  for (const volume of [30, 40, 30]) {
    void setPlayerVolume(session, 'study', volume);
    await jest.advanceTimersByTimeAsync(250);
  }
  const displayedVolumes: unknown[] = [];
  for (const volume_level of [30, 40, 30]) {
    server.emitEvent('player_updated', 'study', {
      ...server.state.players.get('study'),
      volume_level,
    });
    await jest.advanceTimersByTimeAsync(50);
    displayedVolumes.push(session.playback.getState().players.study.volume);
  }
  expect(displayedVolumes).toEqual([30, 30, 30]);
});

test('a throttled change is not sent after a reconnect', async () => {
  const { session, server } = await openSimulatedSession(prepareGroup);
  await setPlayerVolume(session, 'study', 20);
  void setPlayerVolume(session, 'study', 90);
  server.closeConnections();
  await jest.advanceTimersByTimeAsync(5000);
  expect(getSentVolumes(server)).toEqual([20]);
});
