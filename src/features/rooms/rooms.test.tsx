import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  launchSignedInApp,
  press,
} from '../../../tests/support/render-app';
import { changePlayer } from '../../../tests/support/server-changes';
import { dragSlider, getSliderValue, tapSlider } from '../../../tests/support/sliders';
import { getRoomSelection } from '../../connection/selected-room';
import { startDemoPlayback } from '../../simulated-server/demo/demo-server';
import { setPlaybackState } from '../../simulated-server/playback';
import { createPlayer } from '../../simulated-server/wire-player';

/** Opens Rooms while Kitchen + Dining room and Study play. Kitchen is selected. */
async function openRooms(changeServer: (server) => unknown = () => undefined, options = {}) {
  const app = await launchSignedInApp({
    ...options,
    prepareServer(server) {
      startDemoPlayback(server);
      changeServer(server);
    },
  });
  await press('Rooms', 'tab');
  return app;
}

const getQueueStates = (server) =>
  ['kitchen', 'study'].map((id) => server.state.queues.get(id).playbackState);
const getCheckbox = (name) => screen.getByRole('checkbox', { name });

async function setQueueState(server, queueId, playbackState) {
  setPlaybackState(server, server.state.queues.get(queueId), playbackState);
  await advanceTime();
}

async function confirmTwoSpeakers() {
  await press('Group speakers');
  await press(/Living room/, 'checkbox');
  await press(/Study/, 'checkbox');
  await press('Confirm');
}

describe('the Rooms tab', () => {
  test('a playing group shows the volume of each member', async () => {
    await openRooms();
    expect(screen.getByText('Kitchen + Dining room')).toBeOnTheScreen();
    expect(['Kitchen volume', 'Dining room volume'].map(getSliderValue)).toEqual([42, 30]);
  });

  test('with no players it gives guidance', async () => {
    await openRooms((server) => server.state.players.clear());
    expect(screen.getByText('No players found')).toBeOnTheScreen();
  });

  test('an idle room plays again what it last played', async () => {
    const { server } = await openRooms();
    await setQueueState(server, 'study', 'idle');
    await press(/Play .* again in Study/);
    expect(getQueueStates(server)).toEqual(['playing', 'playing']);
  });

  test('a speaker with a power control can be turned on', async () => {
    const { server } = await openRooms();
    await press('Turn on TV');
    expect(server.state.players.get('tv')!.powered).toBe(true);
  });

  test("an administrator's player filter hides the other players", async () => {
    await openRooms((server) => (server.state.users[0].user.player_filter = ['study']));
    expect(screen.getAllByRole('radio')).toEqual([screen.getByRole('radio', { name: /Study/ })]);
  });
});

test('Transfer orders numbered rooms as the Rooms tab does', async () => {
  await openRooms((server) => {
    changePlayer('living-room', { name: 'Zone 10' })(server);
    changePlayer('tv', { name: 'Zone 2' })(server);
  });
  const getZoneNames = () => screen.getAllByText(/^Zone/).map(({ children }) => children[0]);
  expect(getZoneNames()).toEqual(['Zone 2', 'Zone 10']);
  await press('Open player');
  await press('Transfer');
  expect(getZoneNames()).toEqual(['Zone 2', 'Zone 10']);
});

describe('the selected room', () => {
  test('survives a relaunch', async () => {
    const { platform } = await openRooms();
    await press(/Living room/, 'radio');
    await launchApp(platform);
    await press('Rooms', 'tab');
    expect(screen.getByRole('radio', { name: /Living room/ })).toBeChecked();
  });

  test('stays selected when it becomes unavailable', async () => {
    const { server } = await openRooms();
    await press(/Living room/, 'radio');
    const player = changePlayer('living-room', { available: false })(server);
    server.emitEvent('player_updated', 'living-room', player);
    await advanceTime();
    expect(screen.getByRole('radio', { name: /Living room/ })).toBeChecked();
  });

  test('follows its player to a new id', async () => {
    const { server } = await openRooms();
    await press(/Living room/, 'radio');
    server.emitEvent('player_removed', 'living-room');
    server.emitEvent(
      'player_added',
      'lounge',
      createPlayer({ player_id: 'lounge', name: 'Lounge', legacy_ids: ['living-room'] }),
    );
    await advanceTime();
    expect(screen.getByRole('radio', { name: /Lounge/ })).toBeChecked();
  });
});

describe('Pause all', () => {
  test('pauses every playing room', async () => {
    const { server } = await openRooms();
    await press('Pause all');
    expect(getQueueStates(server)).toEqual(['paused', 'paused']);
  });

  test('Resume leaves a room that was already paused', async () => {
    const { server } = await openRooms();
    await press('Pause Study');
    await press('Pause all');
    await press('Resume');
    expect(getQueueStates(server)).toEqual(['playing', 'paused']);
  });

  test('Resume works after the pause has become idle', async () => {
    const { server } = await openRooms();
    await press('Pause all');
    await setQueueState(server, 'kitchen', 'idle');
    await press('Resume');
    expect(getQueueStates(server)).toEqual(['playing', 'playing']);
  });

  test('Resume leaves a room that has played since', async () => {
    const { server } = await openRooms();
    await press('Pause all');
    await press('Play Study');
    await press('Pause Study');
    await press('Resume');
    expect(getQueueStates(server)).toEqual(['playing', 'paused']);
  });
});

describe('a volume slider', () => {
  test('a drag is relative to its start', async () => {
    const { server } = await openRooms();
    await dragSlider('Study volume', 4, 10);
    await advanceTime(300);
    expect(server.state.players.get('study')!.volume_level).toBe(28);
  });

  test('at 20, a tap at 95 moves one step', async () => {
    await openRooms(changePlayer('study', { volume_level: 20 }));
    await tapSlider('Study volume', 95);
    expect(getSliderValue('Study volume')).toBe(22);
  });

  test('a screen reader can lower it', async () => {
    await openRooms();
    await fireEvent(screen.getByRole('slider', { name: 'Study volume' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(getSliderValue('Study volume')).toBe(16);
  });

  test('reaching an end plays one haptic', async () => {
    const { platform } = await openRooms();
    const playImpact = jest.spyOn(platform.haptics, 'playImpact');
    await dragSlider('Study volume', -10, -30, -40);
    expect(playImpact).toHaveBeenCalledTimes(1);
  });

  test("a refusal restores the volume and shows the server's message", async () => {
    const { server } = await openRooms();
    server.refuseCommand('players/cmd/volume_set', 11, 'The speaker refused.');
    await tapSlider('Study volume', 95);
    expect(getSliderValue('Study volume')).toBe(18);
    expect(screen.getByText('The speaker refused.')).toBeOnTheScreen();
  });

  test('its button mutes one speaker', async () => {
    const { server } = await openRooms();
    await press('Mute Dining room');
    expect(server.getReceivedArguments('players/cmd/volume_mute')).toEqual([
      { player_id: 'dining-room', muted: true },
    ]);
  });
});

describe('the speaker picker', () => {
  test('gives the reason for its disabled controls while offline', async () => {
    const { server } = await openRooms();
    await press('Group speakers');
    server.setReachable(false);
    await advanceTime();
    expect(screen.getByText('Server unreachable')).toBeOnTheScreen();
  });

  test('acceptance 4: confirmed rows are pending until the server event, then checked', async () => {
    const { server } = await openRooms();
    const resumeCommand = server.suspendCommand('players/cmd/set_members');
    await confirmTwoSpeakers();
    expect(screen.getAllByText('Pending…')).toHaveLength(2);

    resumeCommand();
    await advanceTime();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
  });

  test('acceptance 4: a server that never answers causes a rollback after 10 s', async () => {
    const { server } = await openRooms();
    server.suspendCommand('players/cmd/set_members');
    await confirmTwoSpeakers();
    await advanceTime(9800);
    expect(getCheckbox(/Study/)).toBeBusy();

    await advanceTime(200);
    expect(getCheckbox(/Study/)).not.toBeChecked();
    expect(screen.getByText("Speakers didn't respond")).toBeOnTheScreen();
  });

  test('the timeout is reported after the sheet has closed', async () => {
    const { server, services } = await openRooms();
    server.suspendCommand('players/cmd/set_members');
    await confirmTwoSpeakers();
    await act(() => services.navigator.goBack());
    await advanceTime(10_000);
    expect(screen.getByText("Speakers didn't respond")).toBeOnTheScreen();
  });

  test("a refusal rolls back and shows the server's message", async () => {
    const { server } = await openRooms();
    server.refuseCommand('players/cmd/set_members', 22, 'Not allowed.');
    await confirmTwoSpeakers();
    expect(getCheckbox(/Study/)).not.toBeChecked();
    expect(screen.getByText('Not allowed.')).toBeOnTheScreen();
  });

  test('an incompatible speaker is disabled with the reason', async () => {
    await openRooms();
    await press('Group speakers');
    expect(getCheckbox(/TV.*Can’t play in sync with Kitchen/)).toBeDisabled();
  });

  test('an empty selection cannot be confirmed', async () => {
    await openRooms();
    await press('Group speakers');
    await press(/^Kitchen/, 'checkbox');
    await press(/Dining room/, 'checkbox');
    expect(screen.getByRole('button', { name: 'Choose at least one speaker' })).toBeDisabled();
  });
});

describe.each(['2.7', '2.11'] as const)('groups on %s', (version) => {
  test('an album played in a follower stays with it when the leader leaves', async () => {
    const { server, session } = await openRooms(undefined, { version });
    await act(() => getRoomSelection(session).selectRoom('dining-room'));
    await press('Library', 'tab');
    await press(/^Paper Sun/);
    await press(/^Play in Dining room/);
    expect(server.state.players.get('dining-room')!.synced_to).toBe('kitchen');
    const title = server.state.players.get('kitchen')!.current_media!.title!;

    await press('Rooms', 'tab');
    await press('Group speakers');
    await press(/^Kitchen/, 'checkbox');
    await press('Confirm');
    await press('Done');
    await advanceTime(500);
    expect(screen.getByRole('radio', { name: new RegExp(`^Dining room ${title}`) })).toBeChecked();
  });

  test('a hidden player is absent from the picker', async () => {
    await openRooms(changePlayer('living-room', { hide_in_ui: true }), { version });
    await press('Group speakers');
    expect(screen.queryByRole('checkbox', { name: /Living room/ })).toBeNull();
  });

  test('a hidden member is shown inside its group', async () => {
    await openRooms(changePlayer('dining-room', { hide_in_ui: true }), { version });
    expect(getSliderValue('Dining room volume')).toBe(30);
  });

  test('a member without a volume control has a row and no slider', async () => {
    await openRooms(changePlayer('dining-room', { volume_control: 'none' }), { version });
    expect(screen.getByText('Dining room')).toBeOnTheScreen();
    expect(screen.queryByRole('slider', { name: 'Dining room volume' })).toBeNull();
  });
});
