import { act } from '@testing-library/react-native';
import { createMemoryServices } from '../../../dev/stand-ins/memory-services';
import { showsOutdatedMarker } from '../../../dev/stand-ins/memory-surfaces';
import {
  advanceTime,
  launchApp,
  launchSignedInApp,
  press,
} from '../../../tests/support/render-app';
import {
  getActivity,
  getKitchenState,
  getWidget,
  launchHeadlessApp,
  launchPlayingApp,
  MINUTE_MS,
  quitHeadlessApp,
  silenceConnections,
} from '../../../tests/support/surface-driver';
import { getRoomSelection } from '../../connection/selected-room';
import { startAlbum } from '../../simulated-server/demo/demo-server';
import { getPhoneStatusStore } from '../phone-playback';
import { getWidgetRoomSetting } from '../widget';

describe('the live activity', () => {
  test('it starts with the track, the room and the position', async () => {
    const { platform } = await launchPlayingApp();
    expect(getActivity(platform)).toMatchObject({
      roomName: 'Kitchen + 1',
      track: { title: 'Harbor Lights', artist: 'Marlow Vane', isPlaying: true },
    });
    expect(getActivity(platform)!.track!.elapsedSeconds).toBeCloseTo(98, 0);
  });

  test('acceptance 7: a lost connection shows the marker at once', async () => {
    const { platform, server } = await launchPlayingApp();
    server.setReachable(false);
    await advanceTime();
    expect(showsOutdatedMarker(getActivity(platform)!)).toBe(true);
  });

  test('acceptance 7: a silent connection shows the marker within 60 s', async () => {
    const { platform, server } = await launchPlayingApp();
    silenceConnections(server);
    platform.network.hosts.clear();
    await advanceTime(MINUTE_MS);
    expect(showsOutdatedMarker(getActivity(platform)!)).toBe(true);
  });

  test('the marker appears after 60 s while the app does not run', async () => {
    const { platform } = await launchPlayingApp();
    quitHeadlessApp();
    await advanceTime(MINUTE_MS - 1000);
    expect(showsOutdatedMarker(getActivity(platform)!)).toBe(false);
    await advanceTime(1000);
    expect(showsOutdatedMarker(getActivity(platform)!)).toBe(true);
  });

  test('ten minutes of steady playback show the marker on no surface', async () => {
    const { platform } = await launchPlayingApp();
    for (let second = 0; second < 600; second += 1) {
      await jest.advanceTimersByTimeAsync(1000);
      expect(showsOutdatedMarker(getActivity(platform)!)).toBe(false);
      expect(showsOutdatedMarker(getWidget(platform)!)).toBe(false);
    }
  });

  test('a reconnection removes the marker', async () => {
    const { platform, server } = await launchPlayingApp();
    server.closeConnections();
    await advanceTime(2000);
    expect(showsOutdatedMarker(getActivity(platform)!)).toBe(false);
  });

  test('acceptance 8: with the setting off, playback starts no activity', async () => {
    const { platform, server } = await launchSignedInApp();
    await press('Settings', 'tab');
    await press('Live activity', 'switch');
    await act(() => startAlbum(server, 'dining-room', 'library://album/1'));
    await advanceTime();
    expect(getWidget(platform)!.track!.isPlaying).toBe(true);
    expect(getActivity(platform)).toBeNull();
  });

  test('turning the setting off ends it at once', async () => {
    const { platform, services } = await launchPlayingApp();
    services.settings.isLiveActivityEnabled.setValue(false);
    expect(getActivity(platform)).toBeNull();
  });

  test("it gives way to the system's controls while the phone itself plays", async () => {
    const { platform, session } = await launchPlayingApp();
    getPhoneStatusStore(session).setState({ ownsMediaControls: true });
    expect(getActivity(platform)).toBeNull();
    getPhoneStatusStore(session).setState({ ownsMediaControls: false });
    expect(getActivity(platform)).not.toBeNull();
  });

  test.each([
    ['stays active', true],
    ['goes to the background and exits', false],
  ])('it ends 5 minutes after a pause when the app %s', async (_title, isActive) => {
    const { platform, sendCommand } = await launchPlayingApp();
    await sendCommand({ action: 'pause' });
    platform.appLifecycle.setActive(isActive);
    if (!isActive) quitHeadlessApp();
    await advanceTime(5 * MINUTE_MS - 1000);
    expect(getActivity(platform)).not.toBeNull();
    await advanceTime(1000);
    expect(getActivity(platform)).toBeNull();
  });

  test('playing again cancels the idle timeout', async () => {
    const { platform, sendCommand } = await launchPlayingApp();
    await sendCommand({ action: 'pause' });
    await sendCommand({ action: 'play' });
    const endActivity = jest.spyOn(platform.surfaces.liveActivity, 'end');
    await advanceTime(6 * MINUTE_MS);
    expect(endActivity).not.toHaveBeenCalled();
  });

  test('playback seen in the background starts it at the next foreground', async () => {
    const platform = createMemoryServices();
    platform.appLifecycle.setActive(false);
    await launchPlayingApp(platform);
    expect(getActivity(platform)).toBeNull();
    platform.appLifecycle.setActive(true);
    expect(getActivity(platform)).not.toBeNull();
  });

  test("it shows the widget's room when only that one plays", async () => {
    const { platform, session, sendCommand } = await launchPlayingApp();
    getWidgetRoomSetting(session).setValue('study');
    await sendCommand({ action: 'pause' });
    expect(getActivity(platform)!.roomName).toBe('Study');
  });

  test('it ends when its room is no longer watched', async () => {
    const { platform, session } = await launchPlayingApp();
    getRoomSelection(session).selectRoom('living-room');
    expect(getActivity(platform)).toBeNull();
  });

  test('one that the user dismissed does not return with the next update', async () => {
    const { platform } = await launchPlayingApp();
    platform.surfaces.store.setState({ activity: null });
    await advanceTime(MINUTE_MS);
    expect(getActivity(platform)).toBeNull();
  });

  test('its Pause button works when the app was not running', async () => {
    const { platform, server, submitCommand } = await launchPlayingApp();
    platform.appLifecycle.setActive(false);
    quitHeadlessApp();
    const reply = submitCommand({ source: 'liveActivity', action: 'pause' });
    await launchHeadlessApp(platform);
    await reply;
    expect(getKitchenState(server)).toBe('paused');
    expect(getActivity(platform)!.track!.isPlaying).toBe(false);
  });

  test('its Play button keeps an activity that was waiting for its dismissal', async () => {
    const { platform, sendCommand } = await launchPlayingApp();
    await sendCommand({ action: 'pause' });
    platform.appLifecycle.setActive(false);
    await sendCommand({ source: 'liveActivity', action: 'play' });
    await advanceTime(6 * MINUTE_MS);
    expect(getActivity(platform)!.track!.isPlaying).toBe(true);
  });
});

describe("Android's media notification", () => {
  function createAndroidServices() {
    const platform = createMemoryServices();
    platform.surfaces.liveActivity.kind = 'mediaNotification';
    return platform;
  }

  test('it has a volume only after the volume buttons are enabled in Settings', async () => {
    const { platform } = await launchPlayingApp(createAndroidServices());
    quitHeadlessApp();
    await launchApp(platform);
    expect(getActivity(platform)!.volume).toBeNull();
    await press('Settings', 'tab');
    await press('Volume buttons', 'switch');
    expect(getActivity(platform)!.volume).toBe(42);
  });

  test('three quick key presses raise the volume by three steps', async () => {
    const { server, sendCommand } = await launchPlayingApp(createAndroidServices());
    const command = { source: 'liveActivity', action: 'increaseVolume' } as const;
    await sendCommand(command, 200);
    await sendCommand(command, 200);
    await sendCommand(command, 200);
    expect(server.state.players.get('kitchen')!.volume_level).toBe(48);
  });

  test('it keeps following a paused room in the background', async () => {
    const { platform, sendCommand } = await launchPlayingApp(createAndroidServices());
    await sendCommand({ action: 'pause' });
    platform.appLifecycle.setActive(false);
    await sendCommand({ action: 'play' });
    expect(getActivity(platform)!.track!.isPlaying).toBe(true);
  });
});
