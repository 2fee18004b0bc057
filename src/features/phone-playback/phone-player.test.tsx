import { act, screen } from '@testing-library/react-native';
import {
  launchAppWithPhone,
  launchAppWithSendspin,
  launchPlayingPhone,
  SENDSPIN_URL,
} from '../../../tests/support/phone-app';
import {
  advanceTime,
  launchApp,
  launchSignedInApp,
  press,
  quitApp,
  typeText,
} from '../../../tests/support/render-app';
import { getRoomSelection } from '../../connection/selected-room';
import { startAlbum } from '../../simulated-server/demo/demo-server';
import { createAppSettings } from '../../storage/app-settings';

describe('listing', () => {
  test('the phone pairs by itself and appears in Rooms', async () => {
    await launchAppWithPhone();

    await press('Rooms', 'tab');

    expect(screen.getByText('This phone')).toBeOnTheScreen();
  });

  test('choosing the phone in the speaker picker plays the room’s music on it', async () => {
    const app = await launchAppWithPhone();
    startAlbum(app.server, 'kitchen', 'library://album/1');
    await act(() => getRoomSelection(app.session).selectRoom('kitchen'));
    await advanceTime();
    await press('Open player');
    await press('Speakers');

    await press(/^This phone/, 'checkbox');
    await press('Confirm');
    await advanceTime(600);

    expect(app.audio.isAudible()).toBe(true);
  });

  test.each(['2.7', '2.11'] as const)(
    'a %s server without Sendspin gets no player, and Settings says why',
    async (version) => {
      const { platform } = await launchSignedInApp({ version });
      await advanceTime(600);

      await press('Settings', 'tab');

      expect(screen.getByText(/This server can’t play on phones/)).toBeOnTheScreen();
      expect(platform.network.attempts.map(({ url }) => url)).not.toContain(SENDSPIN_URL);
    },
  );

  test('after a restart of the app the server still lists one phone', async () => {
    const app = await launchAppWithPhone();

    await launchApp(app.platform);
    await advanceTime(600);

    expect(app.getAppPlayers()).toEqual([expect.objectContaining({ available: true })]);
  });

  test('an unreadable secure store delays the player and creates no second identity', async () => {
    const app = await launchAppWithPhone();
    const { secureStore } = app.platform;
    const getSecret = jest.fn(secureStore.get);
    const platform = { ...app.platform, secureStore: { ...secureStore, get: getSecret } };
    await launchApp(platform);
    getSecret.mockRejectedValueOnce(new Error('The device is locked.'));

    await advanceTime(2000);

    expect(app.getAppPlayers()).toEqual([expect.objectContaining({ available: true })]);
  });

  test('the keys are only in the secure store', async () => {
    const { platform } = await launchAppWithPhone();

    const { privateKey } = JSON.parse(platform.secrets.get('sendspin.identity')!);

    const storedValues = platform.keyValueStore.getKeys().map(platform.keyValueStore.get);
    expect(storedValues.join()).not.toContain(privateKey);
  });

  test('repeated failures are shown in Settings', async () => {
    const { platform } = await launchAppWithSendspin();
    platform.network.hosts.delete(SENDSPIN_URL);

    await press('Settings', 'tab');
    await advanceTime(4000);

    expect(screen.getByText(/Couldn’t connect to the server’s player/)).toBeOnTheScreen();
  });
});

describe('the Output button', () => {
  test('opens the system’s picker while the phone plays', async () => {
    const { platform } = await launchPlayingPhone();
    const openDialog = jest.spyOn(platform.routePicker, 'openDialog');
    await press('Open player');

    await press('Output');

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('offers to move a room’s music to the phone', async () => {
    const app = await launchAppWithPhone();
    startAlbum(app.server, 'kitchen', 'library://album/1');
    await act(() => getRoomSelection(app.session).selectRoom('kitchen'));
    await advanceTime();
    await press('Open player');

    await press('Output');
    await press('Move to this phone');
    await advanceTime(600);

    expect(app.audio.isAudible()).toBe(true);
  });
});

describe('Settings', () => {
  test('turning the player off stops it, and selects a room in its place', async () => {
    const app = await launchPlayingPhone();
    await press('Settings', 'tab');

    await press('Use as a player', 'switch');

    expect(app.audio.state).toMatchObject({ isSessionActive: false, controls: null });
    expect(app.phone.available).toBe(false);
    expect(getRoomSelection(app.session).store.getState().roomId).not.toBe(app.phone.player_id);
  });

  test('a session that starts with the player off selects another room', async () => {
    const { platform, phone } = await launchPlayingPhone();
    await quitApp();
    createAppSettings(platform.keyValueStore, () => false).isPhonePlayerEnabled.setValue(false);

    const { services } = await launchApp(platform);

    const { session } = services.accounts.store.getState();
    expect(getRoomSelection(session).store.getState().roomId).not.toBe(phone.player_id);
  });

  test('a new name reaches the server without surplus spaces', async () => {
    const { phone } = await launchAppWithPhone();
    await press('Settings', 'tab');
    await press(/^Name/);

    await typeText('Name', '  Robin’s \n phone ');
    await press('Save');

    expect(phone.name).toBe('Robin’s phone');
  });

  test.each([
    ['   ', 'Enter a name.'],
    ['🎧'.repeat(17), /This name is too long/],
  ])('the name "%s" is refused', async (name, expectedMessage) => {
    await launchAppWithPhone();
    await press('Settings', 'tab');
    await press(/^Name/);

    await typeText('Name', name);
    await press('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('the sync delay is reported to the server', async () => {
    const app = await launchAppWithPhone();
    await press('Settings', 'tab');

    await press('Increase sync delay');

    expect(app.getPeer().getReportedState()).toMatchObject({ output_delay_ms: 5 });
  });
});
