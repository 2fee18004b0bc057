import { act, screen } from '@testing-library/react-native';
import { createMemoryServices } from '../../dev/stand-ins/memory-services';
import { showsOutdatedMarker } from '../../dev/stand-ins/memory-surfaces';
import {
  addServer,
  advanceTime,
  launchApp,
  launchSignedInApp,
  press,
} from '../../tests/support/render-app';
import {
  addAccount,
  getActivity,
  getSurfaces,
  getWidget,
  launchHeadlessApp,
  launchPlayingApp,
  MINUTE_MS,
  quitHeadlessApp,
} from '../../tests/support/surface-driver';
import { getRoomSelection } from '../connection/selected-room';
import { getWidgetRoomSetting } from '../features/widget';
import { startAlbum, startDemoPlayback } from '../simulated-server/demo/demo-server';
import type { AppServices } from './app-services';

async function launchDemo() {
  const platform = createMemoryServices();
  const services = await launchHeadlessApp(platform);
  await services.accounts.startDemo();
  await advanceTime();
  expect(getActivity(platform)).not.toBeNull();
  return { platform, services };
}

describe('the widget', () => {
  test('it shows the room chosen in Settings, also after a relaunch', async () => {
    const { platform } = await launchSignedInApp({ prepareServer: startDemoPlayback });
    await press('Settings', 'tab');
    await press(/Widget room/);
    await press(/Study/, 'radio');
    await launchApp(platform);
    expect(getWidget(platform)).toMatchObject({ roomName: 'Study' });
  });

  test('it is empty when its room no longer exists', async () => {
    const { platform, session } = await launchPlayingApp();
    getWidgetRoomSetting(session).setValue('removed-room');
    expect(getWidget(platform)).toBeNull();
  });

  test('probes and volume changes do not reload it', async () => {
    const { platform, sendCommand } = await launchPlayingApp();
    const snapshot = getWidget(platform);
    await sendCommand({ action: 'setVolume', volume: 10 });
    await advanceTime(2 * MINUTE_MS);
    expect(getWidget(platform)).toBe(snapshot);
  });

  test('it is outdated a minute after the end of the track when the app does not run', async () => {
    const { platform } = await launchPlayingApp();
    quitHeadlessApp();
    const { durationSeconds, elapsedSeconds } = getWidget(platform)!.track!;
    await advanceTime((durationSeconds! - elapsedSeconds) * 1000);
    expect(showsOutdatedMarker(getWidget(platform)!)).toBe(false);
    await advanceTime(MINUTE_MS);
    expect(showsOutdatedMarker(getWidget(platform)!)).toBe(true);
  });

  test('it keeps its snapshot when a launch cannot reach the server', async () => {
    const { platform, server } = await launchPlayingApp();
    quitHeadlessApp();
    server.setReachable(false);
    await launchHeadlessApp(platform);
    expect(getWidget(platform)!.track!.title).toBe('Harbor Lights');
  });
});

describe('artwork', () => {
  test('a snapshot names a saved file', async () => {
    const { platform } = await launchPlayingApp();
    const { artworkFileName } = getActivity(platform)!.track!;
    expect(Object.keys(getSurfaces(platform).artworkFiles)).toEqual([artworkFileName]);
  });

  test('a failed download is not repeated', async () => {
    const platform = createMemoryServices();
    const save = jest.spyOn(platform.surfaces.artwork, 'save').mockRejectedValue(new Error('404'));
    await launchPlayingApp(platform);
    await advanceTime(MINUTE_MS);
    expect(save).toHaveBeenCalledTimes(1);
  });

  test('at most six files are kept', async () => {
    const { platform, server } = await launchPlayingApp();
    for (let albumId = 2; albumId <= 9; albumId += 1) {
      startAlbum(server, 'kitchen', `library://album/${albumId}`);
      await advanceTime();
    }
    expect(Object.keys(getSurfaces(platform).artworkFiles)).toHaveLength(6);
  });
});

describe('accounts', () => {
  const CLEARED_SURFACES = {
    activity: null,
    widgetSnapshot: null,
    artworkFiles: {},
    watchState: expect.objectContaining({ accountId: null, snapshot: null, rooms: [] }),
  };

  test('no surface receives the token or the address', async () => {
    const { platform, server } = await launchPlayingApp();
    const { artworkFiles, ...messages } = getSurfaces(platform);
    expect(JSON.stringify(messages)).not.toContain(server.token);
    expect(JSON.stringify(messages)).not.toContain('192.168.1.20');
  });

  test('switching clears every surface before the other server answers', async () => {
    const { platform } = await launchPlayingApp();
    const otherUrl = 'http://192.168.1.21:8095';
    const otherServer = addServer(platform, otherUrl, { serverId: 'other' });
    otherServer.suspendCommand('players/all');
    await addAccount(otherServer, otherUrl);
    expect(getSurfaces(platform)).toEqual(CLEARED_SURFACES);
  });

  test('deleting the account clears every surface', async () => {
    const { platform, services, session } = await launchPlayingApp();
    void services.accounts.deleteAccount(session.id);
    await advanceTime();
    expect(getSurfaces(platform)).toEqual(CLEARED_SURFACES);
  });

  test('leaving the demo clears every surface and leaves nothing stored', async () => {
    const { platform, services } = await launchDemo();
    services.accounts.exitDemo();
    await advanceTime();
    expect(getSurfaces(platform)).toEqual(CLEARED_SURFACES);
    expect(platform.keyValueStore.getKeys()).toEqual([]);
  });

  test('the launch after a killed demo clears every surface', async () => {
    const { platform } = await launchDemo();
    await launchHeadlessApp(platform);
    expect(getSurfaces(platform)).toEqual(CLEARED_SURFACES);
  });
});

describe('settings during the demo', () => {
  test('a change applies and is not stored', async () => {
    const { platform, services } = await launchDemo();
    services.settings.isLiveActivityEnabled.setValue(false);
    expect(getActivity(platform)).toBeNull();
    expect(platform.keyValueStore.getKeys()).toEqual([]);
  });

  test('leaving the demo restores the earlier value', async () => {
    const { settings, accounts } = (await launchDemo()).services;
    settings.isLiveActivityEnabled.setValue(false);
    accounts.exitDemo();
    expect(settings.isLiveActivityEnabled.getState()).toBe(true);
  });

  test('crash reports that were turned off stay off', async () => {
    const { settings, accounts } = await launchHeadlessApp(createMemoryServices());
    settings.isCrashReportingEnabled.setValue(true);
    await accounts.startDemo();
    settings.isCrashReportingEnabled.setValue(false);
    accounts.exitDemo();
    expect(settings.isCrashReportingEnabled.getState()).toBe(false);
  });
});

describe('deep links', () => {
  const getSelectedRoomId = (services: AppServices) =>
    getRoomSelection(services.accounts.store.getState().session!).store.getState().roomId;

  test("the widget's link opens its room on a cold start", async () => {
    const { platform, session } = await launchPlayingApp();
    getWidgetRoomSetting(session).setValue('study');
    quitHeadlessApp();
    platform.deepLinks.openLink(getWidget(platform)!.link);
    const services = await launchHeadlessApp(platform);
    expect(getSelectedRoomId(services)).toBe('study');
    expect(services.navigator.store.getState().sheets).toMatchObject([{ name: 'player' }]);
  });

  test('a room with no track opens the Rooms tab', async () => {
    const { platform, services } = await launchPlayingApp();
    platform.deepLinks.openLink('musicremote://room/living-room');
    await advanceTime();
    expect(services.navigator.store.getState()).toMatchObject({ activeTab: 'rooms', sheets: [] });
  });

  test('an open form is neither closed nor covered', async () => {
    const { platform, services } = await launchPlayingApp();
    services.navigator.openModal({ name: 'addAccount', params: {} });
    platform.deepLinks.openLink('musicremote://room/study');
    await advanceTime();
    expect(services.navigator.store.getState()).toMatchObject({
      modals: [{ name: 'addAccount' }],
      sheets: [],
    });
  });

  test('a link sends no command', async () => {
    const { platform, server } = await launchPlayingApp();
    const commandCount = server.receivedCommands.length;
    platform.deepLinks.openLink('musicremote://room/study?action=pause');
    await advanceTime();
    expect(server.receivedCommands).toHaveLength(commandCount);
  });

  test('an unknown room shows the rooms with a message and keeps the selection', async () => {
    const { platform, services } = await launchSignedInApp({ prepareServer: startDemoPlayback });
    await act(() => platform.deepLinks.openLink('musicremote://room/constructor'));
    await advanceTime();
    expect(screen.getByText('That room wasn’t found')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Rooms' })).toBeSelected();
    expect(getSelectedRoomId(services)).toBe('kitchen');
  });
});
