import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  launchSignedInApp,
  press,
  SERVER_URL,
  typeText,
} from '../../../tests/support/render-app';
import { createScene, SCENE_PREFERENCE_KEY } from '../../../tests/support/scenes';
import { dragSlider, getSliderValue } from '../../../tests/support/sliders';
import { startDemoPlayback } from '../../simulated-server/demo/demo-server';
import { getSceneService } from './scene-service';

const SHEET_EXIT_MS = 500;

async function openScenes() {
  const app = await launchSignedInApp({ prepareServer: startDemoPlayback });
  await press('Scenes', 'tab');
  return app;
}

async function openScenesWithSunday() {
  const app = await openScenes();
  const { repository } = getSceneService(app.session, app.platform);
  await act(() => repository.saveScene('sunday', createScene('Sunday'), true));
  return app;
}

async function saveCurrentAs(name) {
  await press('Save what’s playing as a scene');
  await typeText('Name', name);
  await press('Save');
  await advanceTime(SHEET_EXIT_MS);
}

const queryApplyButton = (name) => screen.queryByRole('button', { name: `Apply ${name}` });

test('acceptance 9: a scene with rooms at 30 and 50 plays in both at those volumes', async () => {
  const { server } = await openScenes();
  await press('Create a scene');
  await typeText('Name', 'Sunday');
  await press('Choose music');
  await typeText('Search', 'paper sun');
  await advanceTime(1000);
  await fireEvent.press(screen.getAllByRole('button', { name: /^Paper Sun Album/ })[0]);
  await advanceTime(SHEET_EXIT_MS);
  await press('Living room', 'checkbox');
  await dragSlider('Living room volume', 5);
  await press('Study', 'checkbox');
  await dragSlider('Study volume', 32);
  await press('Save');
  await press('Apply Sunday');

  const playing = { playback_state: 'playing', current_media: { album: 'Paper Sun' } };
  expect(['living-room', 'study'].map((id) => server.state.players.get(id))).toMatchObject([
    { ...playing, volume_level: 30 },
    { ...playing, volume_level: 50 },
  ]);
});

describe('the editor', () => {
  test('an empty form names each missing field', async () => {
    await openScenes();
    await press('New scene');
    await press('Save');
    expect(screen.getAllByRole('alert')).toHaveLength(3);
  });

  test('a name of 41 characters is refused', async () => {
    await openScenes();
    await saveCurrentAs('x'.repeat(41));
    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  });

  test('a pasted name of only invisible characters is refused', async () => {
    await openScenes();
    await saveCurrentAs('\u200b\u200e');
    expect(screen.getByText('Give the scene a name.')).toBeOnTheScreen();
  });

  test('a pasted name of 40 emoji with spaces around it is saved', async () => {
    await openScenes();
    await saveCurrentAs(` ${'🎷'.repeat(40)}\n`);
    expect(queryApplyButton('🎷'.repeat(40))).toBeOnTheScreen();
  });

  test("Save what's playing fills in the selected group", async () => {
    await openScenes();
    await press('Save what’s playing as a scene');
    expect(screen.getByRole('button', { name: /Blue Hour/ })).toBeOnTheScreen();
    expect(['Kitchen volume', 'Dining room volume'].map(getSliderValue)).toEqual([42, 30]);
  });

  test('leaving with changes asks first', async () => {
    await openScenes();
    await press('New scene');
    await typeText('Name', 'Sunday');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a failed save keeps the form', async () => {
    const { platform } = await openScenes();
    jest.spyOn(platform.keyValueStore, 'set').mockImplementation(() => {
      throw new Error('Storage is full.');
    });
    await saveCurrentAs('Sunday');
    expect(screen.getByText('Couldn’t save the scene')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sunday');
  });

  test('an edit shows in the list', async () => {
    await openScenesWithSunday();
    await press(/^Sunday/);
    await dragSlider('Study volume', -10);
    await press('Save');
    expect(screen.getByText('Kitchen 30 · Study 40')).toBeOnTheScreen();
  });

  test('Undo restores a deleted scene', async () => {
    await openScenesWithSunday();
    await press(/^Sunday/);
    await press('Delete scene');
    expect(queryApplyButton('Sunday')).toBeNull();
    await press('Undo');
    expect(queryApplyButton('Sunday')).toBeOnTheScreen();
  });
});

test('Apply is disabled while the server is unreachable', async () => {
  const { server } = await openScenesWithSunday();
  server.setReachable(false);
  await advanceTime();
  expect(queryApplyButton('Sunday')).toBeDisabled();
});

test('a scene survives removing the account and signing in again', async () => {
  const { platform, server, session, services } = await openScenesWithSunday();
  await act(() => services.accounts.deleteAccount(session.id));
  const { accounts } = (await launchApp(platform)).services;
  await act(() =>
    accounts.addAccount({
      label: 'Home',
      serverId: 'test-server',
      serverUrl: SERVER_URL,
      authMethod: 'token',
      username: 'listener',
      secrets: { token: server.token },
    }),
  );
  await press('Scenes', 'tab');
  expect(queryApplyButton('Sunday')).toBeOnTheScreen();
});

describe('Settings', () => {
  test('choosing the music server writes the scenes there', async () => {
    const { server } = await openScenesWithSunday();
    await press('Settings', 'tab');
    await press(/^Music server/, 'radio');
    expect(server.state.users[0].user.preferences[SCENE_PREFERENCE_KEY]).toHaveProperty('sunday');
  });

  test('a full iCloud store is explained', async () => {
    const { platform } = await openScenesWithSunday();
    platform.cloudStore.limits.keyCount = 0;
    await press('Settings', 'tab');
    await press(/^iCloud/, 'radio');
    expect(screen.getAllByText(/no room left for synced scenes/)).not.toEqual([]);
  });
});

test('demo scenes are never stored or synchronized', async () => {
  const { platform, services } = await launchApp();
  await press('Try demo');
  await advanceTime();
  await act(() =>
    getSceneService(services.accounts.store.getState().session!, platform).sync.target.setValue(
      'icloud',
    ),
  );
  await press('Scenes', 'tab');
  await saveCurrentAs('Mine');
  expect(['Mine', 'Slow Sunday'].map(queryApplyButton)).not.toContain(null);
  expect([platform.keyValueStore.getKeys(), platform.cloudStore.items.size]).toEqual([[], 0]);
});
