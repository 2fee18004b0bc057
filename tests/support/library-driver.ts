import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './render-app';

/** The height that the test setup reports for a list and for each of its rows. */
const LIST_HEIGHT = 700;
const ROW_HEIGHT = 62;

/** The preset's `requestAnimationFrame` is a zero timeout, which the fake clock runs 1 ms later. */
const FRAME_DURATION_MS = 1;

/** The scroll view of the visible library segment or detail screen, found by one of its buttons. */
export function getScrollView(
  descendant = screen.getAllByLabelText(/^(Sort by|Play in|More options for)/)[0]!,
) {
  let element = descendant;
  while (element.type !== 'RCTScrollView') element = element.parent!;
  return element;
}

/** Commits after each frame, as a device does. A list needs that to settle at its initial index. */
export async function advanceFrames(frameCount = 12) {
  for (let frame = 0; frame < frameCount; frame += 1)
    await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
  await advanceTime();
}

/** Scrolls to `rowIndex` of the rows that the list currently holds. Its header is one screen high. */
export async function scrollToRow(rowIndex: number, scrollView = getScrollView()) {
  await fireEvent.scroll(scrollView, {
    nativeEvent: {
      contentOffset: { x: 0, y: LIST_HEIGHT + rowIndex * ROW_HEIGHT },
      contentSize: { width: 393, height: 10_000_000 },
      layoutMeasurement: { width: 393, height: LIST_HEIGHT },
    },
  });
  await advanceTime();
}

/** Touches the index bar's entry at `entryIndex`, without letting any reply arrive. */
export async function touchIndexBar(entryIndex: number) {
  const bar = screen.getByRole('slider', { name: 'Jump in list' });
  const y = (entryIndex + 0.5) * 17;
  await fireEvent(bar, 'responderGrant', { nativeEvent: { pageY: y, locationY: y } });
}

export function getRowNames(): string[] {
  return screen
    .queryAllByLabelText(/^More options for /)
    .map((button) => button.props.accessibilityLabel.replace('More options for ', ''));
}

/** Reports a new size to `ViewportProvider`, whose view is the outermost one with `onLayout`. */
export async function resizeViewport(width: number, height: number) {
  const [viewport] = screen.container.queryAll((element) => Boolean(element.props.onLayout));
  await fireEvent(viewport!, 'layout', { nativeEvent: { layout: { width, height } } });
  await advanceFrames();
}
