import { openSimulatedSession } from '../../../tests/support/open-session';
import { getNowPlaying } from '../../connection/now-playing';
import { getRoomSelection } from '../../connection/selected-room';
import { updateCompatibility } from '../../simulated-server/commands/grouping';
import { startDemoPlayback } from '../../simulated-server/demo/demo-server';
import { applySpeakerSelection, getLockReason } from './speaker-selection';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function prepareServer(server) {
  startDemoPlayback(server);
  updateCompatibility([...server.state.players.values()]);
}

async function selectSpeakers(session, roomId, selectedIds) {
  const result = applySpeakerSelection(session, roomId, selectedIds);
  await jest.advanceTimersByTimeAsync(11_000);
  return result;
}

function getPlayingTitle(session, roomId) {
  const nowPlaying = getNowPlaying(session.playback.getState(), roomId);
  return nowPlaying?.playbackState === 'playing' ? nowPlaying.title : null;
}

const getMembers = (server, leaderId) => server.state.players.get(leaderId).group_members;

describe.each(['2.7', '2.11'] as const)('on %s', (version) => {
  const openSession = () => openSimulatedSession(prepareServer, { version });

  test('one selection adds and removes speakers', async () => {
    const { session, server } = await openSession();
    await selectSpeakers(session, 'kitchen', ['kitchen', 'living-room']);
    expect(getMembers(server, 'kitchen')).toEqual(['kitchen', 'living-room']);
  });

  test('the current group as the selection succeeds at once', async () => {
    const { session } = await openSession();
    await expect(
      applySpeakerSelection(session, 'kitchen', ['dining-room', 'kitchen']),
    ).resolves.toBe('kitchen');
  });

  test('when the leader leaves, the others continue as a group', async () => {
    const { session, server } = await openSession();
    await selectSpeakers(session, 'dining-room', ['dining-room', 'living-room']);
    expect(getMembers(server, 'dining-room')).toEqual(['dining-room', 'living-room']);
    expect(['kitchen', 'living-room'].map((id) => getPlayingTitle(session, id))).toEqual([
      null,
      'Harbor Lights',
    ]);
  });

  test("taking another group's leader leaves that group's music in its other room", async () => {
    const { session, server } = await openSession();
    await selectSpeakers(session, 'study', ['study', 'kitchen']);
    expect(getMembers(server, 'study')).toEqual(['study', 'kitchen']);
    expect(getPlayingTitle(session, 'dining-room')).toBe('Harbor Lights');
  });

  test("another group's leader can be chosen", async () => {
    const { session } = await openSession();
    expect(getLockReason(session.playback.getState(), 'study', 'kitchen')).toBeNull();
  });

  test('a speaker of another provider is locked with the reason', async () => {
    const { session } = await openSession();
    expect(getLockReason(session.playback.getState(), 'dining-room', 'tv')).toBe(
      'Can’t play in sync with Kitchen',
    );
  });
});

test('removing the selected room from its group selects the room that continues', async () => {
  const { session } = await openSimulatedSession(prepareServer);
  getRoomSelection(session).selectRoom('kitchen');
  await selectSpeakers(session, 'kitchen', ['dining-room']);
  expect(getRoomSelection(session).store.getState().roomId).toBe('dining-room');
});

test('a successful result without the membership is a failure', async () => {
  const { session, server } = await openSimulatedSession(prepareServer);
  server.commands['players/cmd/set_members'] = () => undefined;
  expect(await selectSpeakers(session, 'study', ['study', 'living-room'])).toBeNull();
});

test('no further step is sent after the timeout', async () => {
  const { session, server } = await openSimulatedSession(prepareServer);
  const resumeCommand = server.suspendCommand('players/cmd/set_members');
  await selectSpeakers(session, 'kitchen', ['dining-room']);
  resumeCommand();
  await jest.advanceTimersByTimeAsync(1000);
  expect(server.getReceivedArguments('player_queues/transfer')).toEqual([]);
});

test('a static member cannot leave', async () => {
  const { session } = await openSimulatedSession((server) => {
    prepareServer(server);
    server.state.players.get('kitchen')!.static_group_members = ['dining-room'];
  });
  expect(getLockReason(session.playback.getState(), 'kitchen', 'dining-room')).toBe(
    'Always part of Kitchen',
  );
});
