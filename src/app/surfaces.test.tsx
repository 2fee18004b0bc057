import { act, screen } from '@testing-library/react-native';
import type { TestServer } from '../../dev/server/test-server';
import { createMemoryServices } from '../../dev/stand-ins/memory-services';
import {
  getVisibleActivity,
  showsOutdatedMarker,
  type CommandFields,
} from '../../dev/stand-ins/memory-surfaces';
import {
  addServer,
  advanceTime,
  launchApp,
  launchSignedInApp,
  press,
  SERVER_URL,
  type TestPlatform,
} from '../../tests/support/render-app';
import { getRoomSelection } from '../connection/selected-room';
import { getPhoneStatusStore } from '../features/phone-playback';
import { getWidgetRoomSetting } from '../features/widget';
import { startAlbum, startDemoPlayback } from '../simulated-server/demo/demo-server';
import type { AppServices } from './app-services';
import { createApp } from './create-app';

const MINUTE_MS = 60_000;

let headlessApp: ReturnType<typeof createApp> | undefined;

function quitHeadlessApp() {
  headlessApp?.dispose();
  headlessApp = undefined;
}

afterEach(quitHeadlessApp);

/** Starts the services with no screen, as iOS does for a command. */
async function launchHeadlessApp(platform: TestPlatform) {
  quitHeadlessApp();
  headlessApp = createApp(platform);
  await advanceTime();
  return headlessApp.services;
}

async function addAccount(server: TestServer, serverUrl: string) {
  await headlessApp!.services.accounts.addAccount({
    label: 'Music Assistant',
    serverId: server.state.info.server_id,
    serverUrl,
    authMethod: 'token',
    username: 'listener',
    secrets: { token: server.token },
  });
  await advanceTime();
  return headlessApp!.services.accounts.store.getState().session!;
}

/** The kitchen's group, which is selected, and the study are playing. */
async function launchPlayingApp(platform = createMemoryServices()) {
  const server = addServer(platform);
  startDemoPlayback(server);
  const services = await launchHeadlessApp(platform);
  const session = await addAccount(server, SERVER_URL);

  /** Sends a command for the kitchen without advancing the clock. */
  function submitCommand(fields: Partial<CommandFields>) {
    const defaults = { source: 'watch', action: 'refresh', roomId: 'kitchen' } as const;
    return platform.surfaces.sendCommand({ ...defaults, accountId: session.id, ...fields });
  }

  async function sendCommand(fields: Partial<CommandFields>, durationMs = 100) {
    const reply = submitCommand(fields);
    await advanceTime(durationMs);
    return reply;
  }

  return { platform, server, services, session, submitCommand, sendCommand };
}

const getSurfaces = (platform: TestPlatform) => platform.surfaces.store.getState();
const getActivity = (platform: TestPlatform) => getVisibleActivity(getSurfaces(platform));
const getWidget = (platform: TestPlatform) => getSurfaces(platform).widgetSnapshot;
const getKitchenState = (server: TestServer) => server.state.queues.get('kitchen')!.playbackState;

/** Keeps the open sockets open, and delivers nothing more on them. */
function silenceConnections(server: TestServer) {
  for (const connection of server.connections) connection.send = () => undefined;
}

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

describe('the watch', () => {
  test('it receives the track and the available rooms', async () => {
    const { sendCommand } = await launchPlayingApp();
    const { snapshot, rooms } = await sendCommand({ action: 'refresh' });
    expect(snapshot!.track).toMatchObject({ title: 'Harbor Lights', artist: 'Marlow Vane' });
    const roomNames = rooms.map(({ name }) => name);
    expect(roomNames).toEqual(expect.arrayContaining(['Kitchen', 'Living room', 'Study']));
    expect(roomNames).not.toContain('Garden');
  });

  test('Pause reaches the server, and the reply shows it', async () => {
    const { server, sendCommand } = await launchPlayingApp();
    const reply = await sendCommand({ action: 'pause' });
    expect(getKitchenState(server)).toBe('paused');
    expect(reply).toMatchObject({ commandError: null, snapshot: { track: { isPlaying: false } } });
  });

  test('the reply to Next has the next track', async () => {
    const { sendCommand } = await launchPlayingApp();
    const reply = await sendCommand({ action: 'next' });
    expect(reply.snapshot!.track!.title).toBe('The Ferry Home');
  });

  test('the crown scales the volumes of the group', async () => {
    const { server, sendCommand } = await launchPlayingApp();
    await sendCommand({ action: 'setVolume', volume: 21 });
    const getVolume = (id: string) => server.state.players.get(id)!.volume_level;
    expect([getVolume('kitchen'), getVolume('dining-room')]).toEqual([21, 15]);
  });

  test('choosing a room shows that room', async () => {
    const { sendCommand } = await launchPlayingApp();
    const reply = await sendCommand({ action: 'selectRoom', roomId: 'study' });
    expect(reply.snapshot!.roomName).toBe('Study');
  });

  test('a command that arrives before a cold start runs after it', async () => {
    const { platform, server, submitCommand } = await launchPlayingApp();
    platform.appLifecycle.setActive(false);
    quitHeadlessApp();
    const reply = submitCommand({ action: 'pause' });
    await jest.advanceTimersByTimeAsync(3000);
    await launchHeadlessApp(platform);
    expect((await reply).snapshot!.track!.isPlaying).toBe(false);
    expect(getKitchenState(server)).toBe('paused');
  });

  test('a command replaces a socket that died during a suspension', async () => {
    const { platform, server, sendCommand } = await launchPlayingApp();
    platform.appLifecycle.setActive(false);
    silenceConnections(server);
    const reply = await sendCommand({ action: 'pause' }, 2500);
    expect(reply.commandError).toBeNull();
    expect(server.getReceivedArguments('players/cmd/pause')).toHaveLength(1);
  });

  test('a command does not wait for the backoff', async () => {
    const { server, sendCommand } = await launchPlayingApp();
    server.setReachable(false);
    await advanceTime(20_000);
    server.setReachable(true);
    await sendCommand({ action: 'pause' });
    expect(getKitchenState(server)).toBe('paused');
  });

  test('a command during an outage says so and never runs later', async () => {
    const { server, sendCommand } = await launchPlayingApp();
    server.setReachable(false);
    await advanceTime();
    const reply = await sendCommand({ action: 'pause' });
    server.setReachable(true);
    await advanceTime(MINUTE_MS);
    expect(reply.notice).toBe('Server unreachable');
    expect(getKitchenState(server)).toBe('playing');
  });

  test.each([
    ['a late command', () => ({ sentAt: Date.now() - 7000 }), 'That took too long. Try again.'],
    ['another account', () => ({ accountId: 'other' }), 'Your phone switched to another server.'],
    ['an unknown room', () => ({ roomId: 'constructor' }), 'That room isn’t available.'],
    ['an unavailable room', () => ({ roomId: 'garden' }), 'That room isn’t available.'],
  ])('%s is dropped', async (_title, createFields, message) => {
    const { server, sendCommand } = await launchPlayingApp();
    const reply = await sendCommand({ action: 'pause', ...createFields() });
    expect(reply.commandError).toBe(message);
    expect(server.getReceivedArguments('players/cmd/pause')).toEqual([]);
  });

  test('a refused command is reported with the unchanged state', async () => {
    const { server, sendCommand } = await launchPlayingApp();
    server.refuseCommand('players/cmd/pause', 11, 'The speaker refused.');
    expect(await sendCommand({ action: 'pause' })).toMatchObject({
      commandError: 'That didn’t work. Try again.',
      snapshot: { track: { isPlaying: true } },
    });
  });

  test('a command that the server does not answer gets a reply after 7 s', async () => {
    const { server, sendCommand } = await launchPlayingApp();
    server.suspendCommand('players/cmd/next');
    const reply = await sendCommand({ action: 'next' }, 7000);
    expect(reply.commandError).toBe('The server took too long to answer.');
  });

  test('a message of another version asks for an update', async () => {
    const { sendCommand } = await launchPlayingApp();
    const reply = await sendCommand({ version: 2 });
    expect(reply.notice).toBe('Update the app on your phone and your watch');
  });
});

describe('accounts', () => {
  const CLEARED_SURFACES = {
    activity: null,
    widgetSnapshot: null,
    artworkFiles: {},
    watchState: expect.objectContaining({ accountId: null, snapshot: null, rooms: [] }),
  };

  async function launchDemo() {
    const platform = createMemoryServices();
    const services = await launchHeadlessApp(platform);
    await services.accounts.startDemo();
    await advanceTime();
    expect(getActivity(platform)).not.toBeNull();
    return { platform, services };
  }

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
