import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './render-app';

const SLIDER_WIDTH = 200;
const POINTS_PER_UNIT = SLIDER_WIDTH / 100;

export function getSliderValue(label: string): number {
  return screen.getByRole('slider', { name: label }).props['aria-valuenow'];
}

async function layOutSlider(label: string) {
  await fireEvent(screen.getByRole('slider', { name: label }), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: SLIDER_WIDTH, height: 44 } },
  });
}

/** Drags through `offsets`, which are in slider units from the start of the drag. */
export async function dragSlider(label: string, ...offsets: number[]) {
  await layOutSlider(label);
  await act(() =>
    fireGestureHandler(getByGestureTestId(`${label} drag`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      ...offsets.map((offset) => ({ translationX: offset * POINTS_PER_UNIT })),
      { state: State.END },
    ]),
  );
  await advanceTime(2);
}

/** Taps the point of the track that stands for `value`. */
export async function tapSlider(label: string, value: number) {
  await layOutSlider(label);
  const x = value * POINTS_PER_UNIT;
  await act(() =>
    fireGestureHandler(getByGestureTestId(`${label} tap`), [
      { state: State.BEGAN, x },
      { state: State.ACTIVE, x },
      { state: State.END, x },
    ]),
  );
  await advanceTime(2);
}
