import { act, fireEvent, screen } from '@testing-library/react-native';
import { attachHub } from '../../../dev/hub/test-hub';
import { addAlarm } from '../../../tests/support/alarm-definition';
import { HUB_URL, launchHubApp } from '../../../tests/support/hub-driver';
import {
  advanceTime,
  launchApp,
  launchSignedInApp,
  press,
  typeText,
} from '../../../tests/support/render-app';
import { dragSlider } from '../../../tests/support/sliders';
import { decodeAutomation } from '../../home-assistant/alarm-automation';
import { ALARMS_QUERY_KEY } from '../hub';

const ALARM_ROW = /^Alarm at 6:45/;

const getStoredAlarms = (hub) => [...hub.state.storedAutomations.values()].map(decodeAutomation);
const getLoadedAutomation = (hub) => [...hub.state.loadedAutomations.values()][0];
const getAlarmSwitch = () => screen.getByRole('switch', { name: ALARM_ROW });

async function openScenes(options = {}) {
  const app = await launchHubApp(options);
  await press('Scenes', 'tab');
  await advanceTime(500);
  return app;
}

async function openAlarm(prepareHub = addAlarm) {
  const app = await openScenes({ prepareHub });
  await press(ALARM_ROW);
  return app;
}

async function fillNewAlarm(...roomNames) {
  await press('Add alarm');
  await press('Choose music');
  await typeText('Search', 'Understory');
  await advanceTime(600);
  await fireEvent.press(screen.getAllByRole('button', { name: /^Understory/ })[0]!);
  await advanceTime(500);
  for (const name of roomNames) await press(new RegExp(`^${name}`), 'checkbox');
}

describe('visibility', () => {
  test('acceptance 10: a hub user who is no administrator cannot see Alarms', async () => {
    await openScenes({ username: 'member', prepareHub: addAlarm });
    expect(screen.queryByText(/alarm/i)).toBeNull();
  });

  test('an administrator without the integration cannot see Alarms', async () => {
    await openScenes({ prepareHub: (hub) => (hub.state.hasIntegration = false) });
    expect(screen.queryByText(/alarm/i)).toBeNull();
  });

  test('an account without a hub cannot see Alarms', async () => {
    await launchSignedInApp();
    await press('Scenes', 'tab');
    expect(screen.queryByText(/alarm|Home Assistant/i)).toBeNull();
  });

  test('an account that needs sign-in does not send its rejected credential', async () => {
    const { platform, hub } = await launchHubApp();
    hub.authorization.usersByRefreshToken.clear();
    hub.state.usersByAccessToken.clear();
    await act(hub.closeConnections);
    await advanceTime(2000);
    platform.network.httpRequests.length = 0;

    const { services } = await launchApp({ ...platform });
    await act(() => services.navigator.selectTab('scenes'));
    await advanceTime(500);
    expect(platform.network.httpRequests).toEqual([]);
  });

  test('the demo has alarms', async () => {
    await launchApp();
    await press('Try demo');
    await press('Scenes', 'tab');
    await advanceTime(500);
    expect(screen.getByText('Weekdays · Living room · Understory')).toBeOnTheScreen();
  });

  test("the hub's time zone is named when it is not the phone's", async () => {
    await openScenes({
      prepareHub(hub) {
        hub.state.timeZone = 'America/St_Johns';
        addAlarm(hub);
      },
    });
    expect(screen.getByText(/time zone, America\/St Johns/)).toBeOnTheScreen();
  });
});

describe('creation', () => {
  test('acceptance 10: an administrator with the integration creates an alarm', async () => {
    const { hub } = await openScenes();
    await fillNewAlarm('Study', 'Kitchen');
    await fireEvent(screen.getByTestId('time-picker'), 'change', '06:45');
    await press('Saturday', 'checkbox');
    await dragSlider('Volume', 15);
    await press('1 min', 'radio');
    await press('Save');
    await advanceTime(500);

    expect(getStoredAlarms(hub)).toMatchObject([
      {
        time: '06:45',
        weekdays: [1, 2, 3, 4, 5, 6],
        media: { name: 'Understory' },
        roomSets: [[{ playerId: 'study' }, { playerId: 'kitchen' }]],
        volume: 40,
        fadeInSeconds: 60,
      },
    ]);
    expect(getAlarmSwitch()).toBeChecked();
  });

  test('acceptance 10: an alarm with no weekdays is rejected', async () => {
    const { hub } = await openScenes();
    await fillNewAlarm('Study');
    for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'])
      await press(day, 'checkbox');
    await press('Save');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(getStoredAlarms(hub)).toEqual([]);
  });

  test('an alarm needs music and a room', async () => {
    await openScenes();
    await press('Add alarm');
    await press('Save');
    expect(screen.getByText('Choose what to play.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one room.')).toBeOnTheScreen();
  });

  test('a room that is not exposed to the hub cannot be chosen', async () => {
    await openScenes({ prepareHub: (hub) => hub.state.unexposedPlayerIds.push('study') });
    await press('Add alarm');
    expect(screen.getByRole('checkbox', { name: /^Study/ })).toBeDisabled();
  });

  test('rooms that cannot play in sync each play the alarm', async () => {
    const { server } = await openScenes({
      prepareHub({ state }) {
        for (const player of state.server.state.players.values()) player.can_group_with = [];
      },
    });
    await fillNewAlarm('Study', 'Kitchen');
    await press('Save and test now');

    expect(server.state.players.get('study')?.playback_state).toBe('playing');
    expect(server.state.players.get('kitchen')?.playback_state).toBe('playing');
  });

  test('a save that the hub does not load names the missing line and keeps the form', async () => {
    const { hub } = await openScenes({
      prepareHub: ({ state }) => (state.isAutomationFileIncluded = false),
    });
    await fillNewAlarm('Study');
    await press('Save');

    expect(screen.getByText('Couldn’t save the alarm')).toBeOnTheScreen();
    expect(screen.getByText(/automation: !include automations.yaml/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Study/ })).toBeChecked();
    expect(getStoredAlarms(hub)).toEqual([]);
  });

  test('repeating a save that was interrupted creates one alarm', async () => {
    const { hub } = await openScenes();
    const callService = hub.commands.call_service!;
    hub.commands.call_service = hub.closeConnections;
    await fillNewAlarm('Study');
    await press('Save');
    hub.commands.call_service = callService;
    await press('Save');
    expect(getStoredAlarms(hub)).toHaveLength(1);
  });
});

describe('an existing alarm', () => {
  test('is replaced by an edit', async () => {
    const { hub } = await openAlarm();
    await press('Monday', 'checkbox');
    await press('Save');
    await advanceTime(500);

    expect(screen.getByText('Tue, Wed, Thu, Fri · Kitchen · Blue Hour')).toBeOnTheScreen();
    expect(getStoredAlarms(hub)).toMatchObject([{ weekdays: [2, 3, 4, 5] }]);
  });

  test('asks before an edit is discarded', async () => {
    await openAlarm();
    await press('Monday', 'checkbox');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is turned off by its switch', async () => {
    const { hub } = await openScenes({ prepareHub: addAlarm });
    await press(ALARM_ROW, 'switch');
    expect(getLoadedAutomation(hub).isEnabled).toBe(false);
  });

  test('keeps its new state when it is switched during a reload of the list', async () => {
    const { hub, session } = await openScenes({ prepareHub: addAlarm });
    const getConfig = hub.commands.get_config!;
    hub.commands.get_config = (...parameters) =>
      new Promise((resolve) => setTimeout(resolve, 1000)).then(() => getConfig(...parameters));
    await act(() => void session.queryClient.invalidateQueries({ queryKey: ALARMS_QUERY_KEY }));
    await press(ALARM_ROW, 'switch');
    await advanceTime(2000);

    expect(getAlarmSwitch()).not.toBeChecked();
    expect(getAlarmSwitch()).toBeEnabled();
  });

  test('shows its true state after a refused switch', async () => {
    const { hub } = await openScenes({ prepareHub: addAlarm });
    hub.commands.call_service = () => Promise.reject(new Error('Service unavailable'));
    await press(ALARM_ROW, 'switch');

    expect(getAlarmSwitch()).toBeChecked();
    expect(screen.getByText('Service unavailable')).toBeOnTheScreen();
  });

  test('shows a switch that the hub applies after the connection has closed', async () => {
    const { hub } = await openScenes({ prepareHub: addAlarm });
    const callService = hub.commands.call_service!;
    hub.commands.call_service = (...parameters) => {
      setTimeout(() => void callService(...parameters), 7000);
      hub.closeConnections();
    };
    await press(ALARM_ROW, 'switch');
    await advanceTime(9000);

    expect(getAlarmSwitch()).not.toBeChecked();
  });

  test('is deleted, and Undo brings it back as it was', async () => {
    const { hub } = await openScenes({ prepareHub: addAlarm });
    await press(ALARM_ROW, 'switch');
    const automation = getLoadedAutomation(hub);
    await press(ALARM_ROW);
    await press('Delete alarm');
    expect(getStoredAlarms(hub)).toEqual([]);

    await press('Undo');
    expect(getLoadedAutomation(hub)).toEqual(automation);
  });

  test('plays in its available room on Test now', async () => {
    const { server } = await openAlarm((hub) => addAlarm(hub, { playerIds: ['garden', 'study'] }));
    await press('Test now');
    expect(server.state.players.get('study')).toMatchObject({
      playback_state: 'playing',
      volume_level: 30,
    });
  });

  test('reports a test with a fade-in before the fade ends', async () => {
    await openAlarm((hub) => addAlarm(hub, { fadeInSeconds: 180 }));
    await press('Test now');
    await advanceTime(3200);
    expect(screen.getByText('Alarm started')).toBeOnTheScreen();
  });

  test('says so when none of its rooms can play a test', async () => {
    await openAlarm((hub) => addAlarm(hub, { playerIds: ['garden'] }));
    await press('Test now');
    expect(screen.getByText(/None of this alarm’s rooms is available/)).toBeOnTheScreen();
  });

  test('that was edited on the hub is replaced only after a question', async () => {
    const { hub } = await openAlarm();
    getLoadedAutomation(hub).config.conditions = [{ condition: 'sun' }];
    await press('Save');
    expect(getStoredAlarms(hub)).toMatchObject([{ isEditedOnHub: true }]);

    await press('Replace');
    expect(getStoredAlarms(hub)).toMatchObject([{ isEditedOnHub: false }]);
  });

  test('warns when the hub no longer has one of its rooms', async () => {
    await openScenes({
      prepareHub(hub) {
        addAlarm(hub);
        hub.state.unexposedPlayerIds.push('kitchen');
      },
    });
    expect(screen.getByText(/A room has changed/)).toBeOnTheScreen();
  });

  test('stays listed and disabled while the hub is unreachable, until Retry', async () => {
    const { platform, hub, detachHub } = await openScenes({ prepareHub: addAlarm });
    await act(detachHub);
    await press(ALARM_ROW, 'switch');
    expect(getAlarmSwitch()).toBeDisabled();

    attachHub(platform.network, HUB_URL, hub);
    await press('Retry Home Assistant');
    expect(getAlarmSwitch()).toBeEnabled();
  });
});
