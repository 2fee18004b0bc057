import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, launchSignedInApp, press } from '../../tests/support/render-app';
import {
  activateControl,
  enterText,
  getFocusedName,
  launchPlayingWithScreenReader,
  performEscape,
} from '../../tests/support/screen-reader';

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

describe('with a screen reader', () => {
  test('a screen takes the focus and returns it to the control that opened it', async () => {
    const { platform } = await launchPlayingWithScreenReader(/^Cold Current/);
    expect(getFocusedName(platform)).toBe('Cold Current');
    await activateControl('Back');
    expect(getFocusedName(platform)).toBe('Cold Current Isla Fenn');
  });

  test('a change of tab leaves the focus on the tab bar', async () => {
    const { platform } = await launchPlayingWithScreenReader(/^Cold Current/);
    platform.screenReader.state.focusedElement = null;
    await activateControl('Rooms', 'tab');
    expect(platform.screenReader.state.focusedElement).toBeNull();
  });

  test('the player takes the focus and returns it', async () => {
    const { platform } = await launchPlayingWithScreenReader('Open player');
    expect(getFocusedName(platform)).toBe('Harbor Lights Marlow Vane');
    await activateControl('Close player');
    expect(getFocusedName(platform)).toBe('Open player');
  });

  test.each([
    ['the library', [], ['Filter', 'Sort by: Title']],
    ['an album', [/^Cold Current/], ['More options']],
    [
      'the player',
      ['Open player'],
      ['Speakers', 'More', 'Lyrics', 'Sleep timer', 'Transfer', 'Queue'],
    ],
  ])('each sheet of %s takes the focus and returns it', async (_title, path, buttonNames) => {
    const { platform } = await launchPlayingWithScreenReader(...path);
    for (const name of buttonNames) {
      await activateControl(name);
      expect(getFocusedName(platform)).toBeDefined();
      await activateControl('Close');
      expect(getFocusedName(platform)).toBe(name);
    }
  });

  test('the escape gesture closes a sheet, the player and a screen in turn', async () => {
    const { platform } = await launchPlayingWithScreenReader('Browse', 'Open player', 'Transfer');
    for (const expectedName of ['Transfer', 'Open player', 'Browse']) {
      await performEscape();
      expect(getFocusedName(platform)).toBe(expectedName);
    }
  });

  test('the escape gesture asks before it discards a form', async () => {
    const { platform } = await launchPlayingWithScreenReader();
    await activateControl('Scenes', 'tab');
    await activateControl('New scene');
    await enterText('Name', 'Sunday');
    await performEscape();
    expect(getFocusedName(platform)).toBe('Discard your changes?');
  });
});
