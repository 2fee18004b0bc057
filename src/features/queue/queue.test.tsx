import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { startQueue } from '../../../dev/server/playback-scenarios';
import { launchPlayer, performDrag } from '../../../tests/support/player';
import {
  advanceTime,
  launchApp,
  launchSignedInApp,
  press,
  typeText,
} from '../../../tests/support/render-app';
import { playIndex, publishQueueItems, setPlaybackState } from '../../simulated-server/playback';
import { createQueueItem } from '../../simulated-server/queue-state';

const ROW_HEIGHT = 62;

const queryButton = (name) => screen.queryByRole('button', { name });
const getServerNames = (queue) => queue.items.map((item) => item.media_item.name);
const getMovableNames = () =>
  screen
    .queryAllByRole('button', { name: /^Reorder/ })
    .map((handle) => handle.props['aria-label'].replace('Reorder ', ''));
const getUris = (queue) => queue.items.map((item) => item.media_item.uri);

function createOptions(options = {}) {
  const defaults = {
    itemCount: 5,
    currentIndex: 1,
    elapsedSeconds: 40,
    getName: (index) => `T${index}`,
  };
  return { prepareServer: (server) => startQueue(server, { ...defaults, ...options }) };
}

async function launchQueue(options = {}) {
  const app = await launchPlayer(createOptions(options));
  await press('Queue');
  await advanceTime(500);
  return app;
}

/** Turns Autoplay on, and opens the queue again after the server has appended its tracks. */
async function launchQueueAfterAutoplay() {
  const app = await launchQueue();
  await press('Autoplay');
  await press('Close');
  await advanceTime(6000);
  await press('Queue');
  await advanceTime(500);
  return app;
}

async function launchAlbum(options = {}) {
  const app = await launchSignedInApp(createOptions(options));
  await press(/Cold Current/);
  return { ...app, queue: app.server.state.queues.get('kitchen')! };
}

async function scrollToRow(index) {
  const list = screen.container.queryAll(({ type }) => type === 'RCTScrollView').at(-1)!;
  await fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: index * ROW_HEIGHT },
      contentSize: { width: 393, height: 300 * ROW_HEIGHT },
      layoutMeasurement: { width: 393, height: 600 },
    },
  });
  await advanceTime(500);
}

describe('enqueuing', () => {
  async function chooseForTrack(action) {
    await fireEvent(screen.getByRole('button', { name: /^\d*\s*North Sound/ }), 'longPress');
    await advanceTime();
    await press(action);
  }

  test('acceptance 5: Play next puts the track after the current one', async () => {
    const { queue } = await launchAlbum();
    await chooseForTrack('Play next');
    expect(getServerNames(queue)).toEqual(['T0', 'T1', 'North Sound', 'T2', 'T3', 'T4']);
  });

  test('Add to queue is confirmed', async () => {
    await launchAlbum();
    await chooseForTrack('Add to queue');
    expect(screen.getByText('Added to queue')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('a tap plays the row', async () => {
    const { queue } = await launchQueue();
    await press(/^T3/);
    expect(queue.currentIndex).toBe(3);
  });

  test('a drag moves the row', async () => {
    const { queue } = await launchQueue();
    await performDrag('reorder-T2', { translationY: 2 * ROW_HEIGHT });
    expect(getServerNames(queue)).toEqual(['T0', 'T1', 'T3', 'T4', 'T2']);
  });

  test('a move is shown before the server answers', async () => {
    const { server } = await launchQueue();
    server.suspendCommand('player_queues/move_item');
    await performDrag('reorder-T2', { translationY: ROW_HEIGHT });
    expect(getMovableNames()).toEqual(['T3', 'T2', 'T4']);
  });

  test("a refused move shows the server's message and order", async () => {
    const { server } = await launchQueue();
    server.refuseCommand('player_queues/move_item', 12, 'That item is locked.');
    await performDrag('reorder-T2', { translationY: ROW_HEIGHT });
    expect(screen.getByText('That item is locked.')).toBeOnTheScreen();
    expect(getMovableNames()).toEqual(['T2', 'T3', 'T4']);
  });

  test('a drag stops below the locked rows', async () => {
    const { queue } = await launchQueue();
    await performDrag('reorder-T4', { translationY: -4 * ROW_HEIGHT });
    expect(getServerNames(queue)).toEqual(['T0', 'T1', 'T4', 'T2', 'T3']);
  });

  test('a row that is dropped at its own index sends nothing', async () => {
    const { server } = await launchQueue();
    await performDrag('reorder-T3', { translationY: 10 });
    expect(server.getReceivedArguments('player_queues/move_item')).toEqual([]);
  });

  test('the accessibility action moves a row up', async () => {
    const { queue } = await launchQueue();
    await fireEvent(queryButton('Reorder T4'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await advanceTime();
    expect(getServerNames(queue)).toEqual(['T0', 'T1', 'T2', 'T4', 'T3']);
  });

  test('a buffered row cannot be moved', async () => {
    const { server, queue } = await launchQueue();
    queue.bufferedItemCount = 1;
    await act(() => publishQueueItems(server, queue));
    await advanceTime();
    expect(getMovableNames()).toEqual(['T3', 'T4']);
  });

  test('a swipe removes the row', async () => {
    await launchQueue();
    await performDrag('remove-T3', { translationX: -200 });
    expect(getMovableNames()).toEqual(['T2', 'T4']);
  });

  test("another client's edit is shown", async () => {
    const { server, queue } = await launchQueue();
    queue.items.splice(2, 1);
    await act(() => publishQueueItems(server, queue));
    await advanceTime();
    expect(getMovableNames()).toEqual(['T3', 'T4']);
  });

  test('Autoplay turns on', async () => {
    const { queue } = await launchQueue();
    await press('Autoplay');
    expect(queue.isAutoplayEnabled).toBe(true);
  });

  test('Autoplay appends tracks to a queue that is about to end', async () => {
    await launchQueueAfterAutoplay();
    expect(screen.getByText(/^28 tracks/)).toBeOnTheScreen();
  });

  test('Save as playlist stores the items', async () => {
    const { server, queue } = await launchQueue();
    await press('Save as playlist');
    await typeText('Name', 'Sunday');
    await press('Save');
    await advanceTime(500);
    expect([...server.state.playlistEntries.values()].at(-1)).toEqual(getUris(queue));
  });

  test('a failed load offers Retry', async () => {
    const { server } = await launchPlayer(createOptions());
    const restoreCommand = server.refuseCommand('player_queues/items', 999, 'Database is locked');
    await press('Queue');
    restoreCommand();
    await press('Retry');
    await advanceTime(500);
    expect(getMovableNames()).toEqual(['T2', 'T3', 'T4']);
  });
});

describe('during a drag', () => {
  async function startRowDrag(name) {
    const gesture = createGestureController(`reorder-${name}`);
    await act(() => {
      gesture.begin();
      gesture.activate();
      gesture.update({ translationY: 2 * ROW_HEIGHT });
    });
    await advanceTime();
    return gesture;
  }

  const countRows = (name) => screen.queryAllByText(name, { includeHiddenElements: true }).length;

  test('a row that starts to play returns to the list', async () => {
    const { server, queue } = await launchQueue();
    await startRowDrag('T2');
    await act(() => playIndex(server, queue, 2));
    await advanceTime(500);
    await advanceTime(500);
    expect(screen.getAllByTestId('reorderable-row')[2]).toHaveStyle({ opacity: 1 });
  });

  test("another client's edit cancels the drag", async () => {
    const { server, queue } = await launchQueue({ itemCount: 8 });
    await startRowDrag('T3');
    queue.items.splice(2, 1);
    await act(() => publishQueueItems(server, queue));
    await advanceTime(500);
    await advanceTime(500);
    expect(countRows('T4')).toBe(1);
  });

  test('a row can be dropped several pages from its origin', async () => {
    const { queue } = await launchQueue({ itemCount: 300 });
    const gesture = await startRowDrag('T2');
    await scrollToRow(200);
    await act(() => gesture.end());
    await advanceTime(500);
    expect(getServerNames(queue).indexOf('T2')).toBeGreaterThan(200);
  });
});

describe('a queue of 17,000 items at index 12,000', () => {
  const options = { itemCount: 17_000, currentIndex: 12_000 };

  test('opens at the current item and loads only the nearby pages', async () => {
    const { server } = await launchQueue(options);
    expect(queryButton(/^T12000/)).toBeSelected();
    expect(server.getReceivedArguments('player_queues/items').map((args) => args!.offset)).toEqual([
      11_950, 12_000,
    ]);
  });

  test('shows no remaining time', async () => {
    await launchQueue(options);
    expect(screen.getByText('4,999 tracks')).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  test('restores a replaced queue with its index and position', async () => {
    const { queue } = await launchAlbum();
    const expectedUris = getUris(queue);
    await press('Play in Kitchen');
    await press('Undo');
    expect(getUris(queue)).toEqual(expectedUris);
    expect(queue).toMatchObject({ currentIndex: 1, elapsedSeconds: 40, playbackState: 'playing' });
  });

  describe('of a paused queue', () => {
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
      const { server, session, platform, kitchen } = await interruptUndo(
        'player_queues/play_index',
      );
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

    test('does not revert a later mute at the next connection', async () => {
      const { server, kitchen } = await clearPausedQueue();
      await press('Undo');
      kitchen.volume_muted = true;
      await act(() => server.setReachable(false));
      await reconnectServer(server);
      expect(kitchen.volume_muted).toBe(true);
    });
  });

  test("does not turn autoplay's upcoming tracks into the user's", async () => {
    const { queue } = await launchQueueAfterAutoplay();
    await press('Clear queue');
    await press('Undo');
    expect(queue.items.filter((item) => !item.added_by_autoplay)).toHaveLength(5);
  });

  test('restores a cleared queue of 200 items', async () => {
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

  test('puts a removed row back', async () => {
    const { queue } = await launchQueue();
    const expectedUris = getUris(queue);
    await performDrag('remove-T3', { translationX: -200 });
    await press('Undo');
    expect(getUris(queue)).toEqual(expectedUris);
  });

  test.each([
    ['is withdrawn when another client adds an item', false],
    ['stays when autoplay adds an item', true],
  ])('%s', async (_title, isAddedByAutoplay) => {
    const { server, queue } = await launchAlbum();
    await press('Play in Kitchen');
    const item = createQueueItem(queue.id, 'appended', queue.items[0].media_item);
    queue.items.push({ ...item, added_by_autoplay: isAddedByAutoplay });
    await act(() => publishQueueItems(server, queue));
    await advanceTime();
    expect(queryButton('Undo') !== null).toBe(isAddedByAutoplay);
  });
});

describe('Transfer', () => {
  async function launchTransfer() {
    const app = await launchPlayer(createOptions());
    await press('Transfer');
    return app;
  }

  test('the player follows the music to the other room', async () => {
    await launchTransfer();
    await press(/Living room/);
    expect(queryButton('Speakers')).toHaveAccessibilityValue({ text: 'Living room' });
  });

  test('Undo brings the music back', async () => {
    const { queue } = await launchTransfer();
    await press(/Living room/);
    await press('Undo');
    expect(queue).toMatchObject({ currentIndex: 1, playbackState: 'playing' });
  });

  test("a refusal shows the server's message and keeps the list open", async () => {
    const { server } = await launchTransfer();
    server.refuseCommand('player_queues/transfer', 10, 'The speaker is off.');
    await press(/Living room/);
    expect(screen.getByText('The speaker is off.')).toBeOnTheScreen();
    expect(queryButton(/Living room/)).toBeEnabled();
  });
});
