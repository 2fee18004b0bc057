import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './render-app';

/** The height that the test setup reports for a list and for each of its rows. */
const LIST_HEIGHT = 700;
const ROW_HEIGHT = 62;

/** The scroll view of the visible segment, which is the one that holds its sort button. */
export function getSegmentScrollView() {
  let element = screen.getByRole('button', { name: /^Sort by/ });
  while (element.type !== 'RCTScrollView') element = element.parent!;
  return element;
}

/** Scrolls the visible segment to `rowIndex` of the rows that its list currently holds. */
export async function scrollSegment(rowIndex: number, scrollView = getSegmentScrollView()) {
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
