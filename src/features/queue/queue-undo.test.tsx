import { act, screen } from '@testing-library/react-native';
import { connectToServer } from '../../../tests/support/connect-client';
import { performDrag } from '../../../tests/support/player';
import {
  getUris,
  launchAlbum,
  launchQueue,
  launchQueueAfterAutoplay,
} from '../../../tests/support/queue';
import { advanceTime, launchApp, press } from '../../../tests/support/render-app';
import { publishQueueItems, setPlaybackState } from '../../simulated-server/playback';
import { createQueueItem } from '../../simulated-server/queue-state';

async function addKitchenToStudy(server) {
  const { client } = await connectToServer(server);
  const args = { target_player: 'study', player_ids_to_add: ['kitchen'] };
  await act(() => client.sendCommand('players/cmd/set_members', args));
  await advanceTime();
}

test('Undo restores a replaced queue with its index and position', async () => {
  const { queue } = await launchAlbum();
  const expectedUris = getUris(queue);
  await press('Play in Kitchen');
  await press('Undo');
  expect(getUris(queue)).toEqual(expectedUris);
  expect(queue).toMatchObject({ currentIndex: 1, elapsedSeconds: 40, playbackState: 'playing' });
});

describe('Undo of a paused queue', () => {
  async function clearPausedQueue() {
    const app = await launchQueue();
    await act(() => setPlaybackState(app.server, app.queue, 'paused'));
    await advanceTime();
    await press('Clear queue');
    return { ...app, kitchen: app.server.state.players.get('kitchen')! };
  }

  test('is inaudible', async () => {
    const { session } = await clearPausedQueue();
    const mutedStates = new Set();
    session.getClient().subscribeToEvents(({ name, data }) => {
      const player = data as { playback_state; volume_muted };
      if (name === 'player_updated' && player.playback_state === 'playing') {
        mutedStates.add(player.volume_muted);
      }
    });
    await press('Undo');
    expect([...mutedStates]).toEqual([true]);
  });

  test('ends paused and unmuted', async () => {
    const { kitchen } = await clearPausedQueue();
    await press('Undo');
    expect(kitchen).toMatchObject({ playback_state: 'paused', volume_muted: false });
  });

  test('leaves a muted speaker muted', async () => {
    const { server, kitchen } = await clearPausedQueue();
    kitchen.volume_muted = true;
    await act(() => server.emitEvent('player_updated', 'kitchen', kitchen));
    await advanceTime();
    await press('Undo');
    expect(kitchen.volume_muted).toBe(true);
  });

  test('unmutes after a refusal', async () => {
    const { server, kitchen } = await clearPausedQueue();
    server.refuseCommand('player_queues/play_index', 11, 'Refused.');
    await press('Undo');
    expect(kitchen.volume_muted).toBe(false);
  });

  test('sends nothing to a group that the room joins midway', async () => {
    const { server } = await clearPausedQueue();
    const resumeCommand = server.suspendCommand('player_queues/play_media');
    await press('Undo');
    await addKitchenToStudy(server);
    resumeCommand();
    await advanceTime();
    expect(server.getReceivedArguments('players/cmd/volume_mute')).toEqual([]);
  });

  /** Makes the server unreachable when Undo sends `command`, which does not run. */
  async function interruptUndo(command) {
    const app = await clearPausedQueue();
    const runCommand = app.server.commands[command]!;
    app.server.suspendCommand(command);
    await press('Undo');
    await act(() => app.server.setReachable(false));
    app.server.commands[command] = runCommand;
    return app;
  }

  async function reconnectServer(server) {
    await act(() => server.setReachable(true));
    await advanceTime(5000);
  }

  test('ends paused and unmuted after a disconnect midway', async () => {
    const { server, kitchen } = await interruptUndo('players/cmd/pause');
    await reconnectServer(server);
    expect(kitchen).toMatchObject({ playback_state: 'paused', volume_muted: false });
  });

  test('is unmuted by the next launch after an exit midway', async () => {
    const { server, session, platform, kitchen } = await interruptUndo('player_queues/play_index');
    await act(session.dispose);
    await launchApp(platform);
    await reconnectServer(server);
    expect(kitchen.volume_muted).toBe(false);
  });

  test('is unmuted when its speaker returns later than the connection', async () => {
    const { server, kitchen } = await interruptUndo('players/cmd/pause');
    kitchen.available = false;
    await reconnectServer(server);

    kitchen.available = true;
    await act(() => server.emitEvent('player_updated', 'kitchen', kitchen));
    await advanceTime();

    expect(kitchen.volume_muted).toBe(false);
  });

  test('keeps playing when someone unmuted it during the disconnect', async () => {
    const { server, kitchen } = await interruptUndo('players/cmd/pause');
    kitchen.volume_muted = false;
    await reconnectServer(server);
    expect(kitchen.playback_state).toBe('playing');
  });

  test('does not pause a group that the room joined during the disconnect', async () => {
    const { server, session, platform, kitchen } = await interruptUndo('player_queues/play_index');
    await act(session.dispose);
    await reconnectServer(server);
    await addKitchenToStudy(server);

    await launchApp(platform);
    await advanceTime(1000);

    expect(kitchen.volume_muted).toBe(false);
    expect(server.getReceivedArguments('players/cmd/pause')).toEqual([]);
  });

  test('does not revert a later mute at the next connection', async () => {
    const { server, kitchen } = await clearPausedQueue();
    await press('Undo');
    kitchen.volume_muted = true;
    await act(() => server.setReachable(false));
    await reconnectServer(server);
    expect(kitchen.volume_muted).toBe(true);
  });
});

test("Undo does not turn autoplay's upcoming tracks into the user's", async () => {
  const { queue } = await launchQueueAfterAutoplay();
  await press('Clear queue');
  await press('Undo');
  expect(queue.items.filter((item) => !item.added_by_autoplay)).toHaveLength(5);
});

test('Undo restores a cleared queue of 200 items', async () => {
  const { queue } = await launchQueue({ itemCount: 200 });
  await press('Clear queue');
  await press('Undo');
  expect(queue.items).toHaveLength(200);
});

test('clearing 201 items asks first', async () => {
  const { queue } = await launchQueue({ itemCount: 201 });
  await press('Clear queue');
  expect(queue.items).toHaveLength(201);
  await press('Clear');
  expect(queue.items).toHaveLength(0);
});

test('Undo puts a removed row back', async () => {
  const { queue } = await launchQueue();
  const expectedUris = getUris(queue);
  await performDrag('remove-T3', { translationX: -200 });
  await press('Undo');
  expect(getUris(queue)).toEqual(expectedUris);
});

test.each([
  ['is withdrawn when another client adds an item', false],
  ['stays when autoplay adds an item', true],
])('Undo %s', async (_title, isAddedByAutoplay) => {
  const { server, queue } = await launchAlbum();
  await press('Play in Kitchen');
  const item = createQueueItem(queue.id, 'appended', queue.items[0].media_item);
  queue.items.push({ ...item, added_by_autoplay: isAddedByAutoplay });
  await act(() => publishQueueItems(server, queue));
  await advanceTime();
  expect(screen.queryByRole('button', { name: 'Undo' }) !== null).toBe(isAddedByAutoplay);
});

test('Undo is withdrawn when the room joins another group', async () => {
  const { server } = await launchAlbum();
  await press('Play in Kitchen');
  await addKitchenToStudy(server);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
