import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, launchSignedInApp, press } from '../../tests/support/render-app';

async function swipeFromEdge(translationX) {
  await act(() =>
    fireGestureHandler(getByGestureTestId('edge-swipe'), [
      { translationX: 0 },
      { translationX },
      { translationX, velocityX: 0 },
    ]),
  );
  await advanceTime(400);
}

afterEach(() => jest.restoreAllMocks());

test('a long edge swipe goes back', async () => {
  await launchSignedInApp();
  await press(/Blue Hour/);
  await swipeFromEdge(300);
  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('a short edge swipe keeps the screen', async () => {
  await launchSignedInApp();
  await press(/Blue Hour/);
  await swipeFromEdge(40);
  expect(screen.getByRole('heading', { name: 'Blue Hour' })).toBeOnTheScreen();
});

test("Android's back button goes back", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchSignedInApp();
  await press(/Blue Hour/);
  await act(() => void addListener.mock.calls[0]![1]({} as never));
  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test.each(['Library', 'Search', 'Rooms', 'Scenes', 'Settings'])(
  'the mini player is docked on the %s tab',
  async (tab) => {
    await launchSignedInApp();
    await press(tab, 'tab');
    expect(screen.getByText('Nothing playing')).toBeOnTheScreen();
  },
);
