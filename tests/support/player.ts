import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import { advanceTime, launchSignedInApp, press } from './render-app';

/** Starts the app with music in the kitchen and opens the full player. */
export async function launchPlayer(options: Parameters<typeof launchSignedInApp>[0] = {}) {
  const app = await launchSignedInApp({ prepareServer: startDemoPlayback, ...options });
  await press('Open player');
  return { ...app, queue: app.server.state.queues.get('kitchen')! };
}

/** Drags the pan gesture with this test id, releases it, and lets its animation end. */
export async function performDrag(
  testId: string,
  translation: { translationX?: number; translationY?: number },
) {
  await act(() => {
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, ...translation },
      { state: State.END, velocityX: 0, velocityY: 0, ...translation },
    ]);
  });
  await advanceTime(400);
  await advanceTime();
}
