import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { launchPlayer, performDrag } from '../../../tests/support/player';
import {
  createQueueOptions,
  getUris,
  launchAlbum,
  launchQueue,
  launchQueueAfterAutoplay,
} from '../../../tests/support/queue';
import { advanceTime, press, typeText } from '../../../tests/support/render-app';
import { playIndex, publishQueueItems } from '../../simulated-server/playback';

const ROW_HEIGHT = 62;

const queryButton = (name) => screen.queryByRole('button', { name });
const getServerNames = (queue) => queue.items.map((item) => item.media_item.name);
const getMovableNames = () =>
  screen
    .queryAllByRole('button', { name: /^Reorder/ })
    .map((handle) => handle.props['aria-label'].replace('Reorder ', ''));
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
    const { server } = await launchPlayer(createQueueOptions());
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

describe('Transfer', () => {
  async function launchTransfer() {
    const app = await launchPlayer(createQueueOptions());
    await press('Transfer');
    return app;
  }

  test('a room that is off is not called ready', async () => {
    await launchTransfer();
    expect(queryButton('TV Off')).toBeOnTheScreen();
  });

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
