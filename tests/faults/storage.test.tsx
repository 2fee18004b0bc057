import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';
import { createApp } from '../../src/app/create-app';
import { createAccountRepository } from '../../src/features/accounts/account-repository';
import { createSceneRepository } from '../../src/features/scenes/scene-repository';
import { getSceneService } from '../../src/features/scenes/scene-service';
import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import { createAppSettings } from '../../src/storage/app-settings';
import { openAccountForm, submitToken } from '../support/account-steps';
import { mutateJsonText, mutateText } from '../support/mutations';
import { addServer, launchApp, press, quitApp, SERVER_URL, typeText } from '../support/render-app';
import { createRecord, createScene } from '../support/scenes';
import { createFaultyPlatform, type StorageFault } from './faulty-storage';

const URLS = {
  home: SERVER_URL,
  cabin: 'http://192.168.1.30:8095',
  office: 'http://192.168.1.40:8095',
};
const HUB_URL = 'http://192.168.1.2:8123';
const CACHE_WRITE_DELAY_MS = 2500;

/** Two accounts, two scenes and a setting, saved by an app without screens that is still running. */
async function startAppWithData() {
  const platform = createFaultyPlatform();
  const signIns = {};
  for (const [serverId, serverUrl] of Object.entries(URLS)) {
    const server = addServer(platform, serverUrl, { serverId });
    startDemoPlayback(server);
    // The header differs between servers, which their first tokens do not.
    const secrets = { token: server.token, headersByUrl: { [serverUrl]: { 'X-Site': serverId } } };
    signIns[serverId] = {
      label: serverId,
      serverId,
      serverUrl,
      authMethod: 'token',
      username: 'listener',
      secrets,
    };
  }
  const app = createApp(platform);
  const { accounts, settings } = app.services;
  await accounts.addAccount(signIns.cabin);
  await accounts.addAccount(signIns.home);
  const scenes = getSceneService(accounts.store.getState().session, platform);
  scenes.repository.saveScene('morning', createScene('Morning'), true);
  scenes.repository.saveScene('evening', createScene('Evening'), true);
  settings.theme.setValue('dark');
  await jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS);

  const [cabinId, homeId] = accounts.store.getState().accounts.map(({ id }) => id);
  return { platform, app, accounts, settings, scenes, signIns, cabinId, homeId };
}

/** What the user has entered, by item. An account and its secrets are one item. */
async function readUserData(platform) {
  const repository = createAccountRepository(platform);
  const data = { theme: createAppSettings(platform.keyValueStore).theme.getState() };
  for (const { id, label, serverId, serverUrl, hub } of repository.readAccounts()) {
    data[`account ${label}`] = {
      serverId,
      serverUrl,
      hub,
      secrets: await repository.readSecrets(id),
    };
  }
  for (const [id, { record }] of createSceneRepository(
    platform.keyValueStore,
    'home',
  ).store.getState()) {
    data[`scene ${id}`] = record.scene;
  }
  return data;
}

type AppWithData = Awaited<ReturnType<typeof startAppWithData>>;

const OPERATIONS: Record<string, (context: AppWithData) => unknown> = {
  'adding an account': ({ accounts, signIns }) => accounts.addAccount(signIns.office),
  'moving an account to another server': ({ accounts, signIns, homeId }) =>
    accounts.editAccount(homeId, { ...signIns.office, label: 'home' }),
  'linking a hub': ({ accounts, homeId }) =>
    accounts.hubLinks.replaceLink(homeId, {
      link: { url: HUB_URL },
      credential: { type: 'longLivedToken', token: 'hub-token' },
    }),
  'switching accounts': ({ accounts, cabinId }) => accounts.switchAccount(cabinId),
  'deleting an account': ({ accounts, homeId }) => accounts.deleteAccount(homeId),
  'editing a scene': ({ scenes }) =>
    scenes.repository.saveScene('morning', createScene('Late'), true),
  'deleting a scene': ({ scenes }) => scenes.deleteScene('morning'),
  'synchronizing scenes': ({ platform, scenes }) => {
    for (const id of ['first', 'second']) {
      platform.cloudStore.items.set(
        `scene.${id}`,
        JSON.stringify(createRecord(id, { serverId: 'home' })),
      );
    }
    scenes.sync.target.setValue('icloud');
  },
  'changing a setting': ({ settings }) => settings.theme.setValue('light'),
};

/** Runs `operation` with a fault after `writeCount` writes, and reads the data after a relaunch. */
async function runWithFault(operation, fault: StorageFault, writeCount: number) {
  const context = await startAppWithData();
  const { platform } = context;
  const previousData = await readUserData(platform);
  platform.startFault(fault, writeCount);
  await Promise.allSettled([Promise.resolve(context).then(operation)]);
  await jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS);
  context.app.dispose();
  const hasFaultOccurred = platform.endFault();

  const relaunchedApp = createApp(platform);
  await jest.advanceTimersByTimeAsync(100);
  relaunchedApp.dispose();
  jest.clearAllTimers();
  return { previousData, data: await readUserData(platform), hasFaultOccurred };
}

describe.each(['full', 'transient', 'killed'] as const)('with a %s fault at any write', (fault) => {
  test.each(Object.entries(OPERATIONS))(
    '%s leaves each item old or new',
    async (_name, operation) => {
      const { previousData, data: completedData } = await runWithFault(operation, fault, Infinity);

      for (let writeCount = 0; ; writeCount += 1) {
        const { data, hasFaultOccurred } = await runWithFault(operation, fault, writeCount);
        const damagedItems = Object.keys({ ...previousData, ...completedData }).filter((item) =>
          [previousData, completedData].every(
            (valid) => !isDeepStrictEqual(data[item], valid[item]),
          ),
        );
        expect({ writeCount, damagedItems }).toEqual({ writeCount, damagedItems: [] });
        if (!hasFaultOccurred) return;
      }
    },
  );
});

async function launchWithFullStorage() {
  const { platform, app } = await startAppWithData();
  app.dispose();
  platform.startFault('full');
  await launchApp(platform);
}

describe('with storage full', () => {
  test('the app launches and controls playback', async () => {
    await launchWithFullStorage();
    await press('Pause');
    expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();
  });

  test('the account form says so and keeps its text', async () => {
    const platform = createFaultyPlatform();
    const { server } = await openAccountForm(SERVER_URL, platform);
    platform.startFault('full');
    await submitToken(SERVER_URL, server.token);
    expect(screen.getByText(/account couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(SERVER_URL);
  });

  test('the scene editor says so and keeps its text', async () => {
    await launchWithFullStorage();
    await press('Scenes', 'tab');
    await press(/^Morning/);
    await typeText('Name', 'Late');
    await press('Save');
    expect(screen.getByText('Couldn’t save the scene')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Late');
  });

  test('the sort order says so', async () => {
    await launchWithFullStorage();
    await press(/^Sort/);
    await press('Release year', 'radio');
    expect(screen.getByText('Couldn’t save this setting')).toBeOnTheScreen();
  });

  test('a setting says so', async () => {
    await launchWithFullStorage();
    await press('Settings', 'tab');
    await press('Light', 'radio');
    expect(screen.getByText('Couldn’t save this setting')).toBeOnTheScreen();
  });
});

describe('a mutated stored value', () => {
  /** Yields one key of either store with a mutation of its value, after a session with screens. */
  async function prepareMutations(isIncluded: (key: string) => boolean) {
    const { platform, app } = await startAppWithData();
    app.dispose();
    await launchApp(platform);
    await quitApp();
    const entries = [platform.keyValueStore, platform.secrets].flatMap((store) =>
      store.getKeys().map((key) => ({ store, key, text: store.get(key) })),
    );
    const targets = entries.filter(({ key }) => isIncluded(key));
    const mutations = fc.nat(targets.length - 1).chain((index) => {
      const { text } = targets[index];
      return fc.tuple(
        fc.constant(index),
        /^[[{]/.test(text) ? mutateJsonText(text) : mutateText(text),
      );
    });

    function storeMutation([index, text]: [number, string]) {
      for (const store of [platform.keyValueStore, platform.secrets])
        store.getKeys().forEach(store.remove);
      for (const entry of entries) entry.store.set(entry.key, entry.text);
      targets[index].store.set(targets[index].key, text);
    }
    return { platform, mutations, storeMutation };
  }

  test('costs at most its own item', async () => {
    const { platform, mutations, storeMutation } = await prepareMutations(() => true);
    const expectedData = await readUserData(platform);
    await fc.assert(
      fc.property(mutations, async (mutation) => {
        storeMutation(mutation);
        const app = createApp(platform);
        await jest.advanceTimersByTimeAsync(100);
        app.dispose();

        const data = await readUserData(platform);
        const changedItems = Object.keys(expectedData).filter(
          (item) => !isDeepStrictEqual(data[item], expectedData[item]),
        );
        expect(changedItems.length).toBeLessThanOrEqual(1);
      }),
      { numRuns: 100 },
    );
  });

  test('of the cache does not prevent the library from showing', async () => {
    const { platform, mutations, storeMutation } = await prepareMutations((key) =>
      /\.cache\.(playback|queries\.value)/.test(key),
    );
    await fc.assert(
      fc.property(mutations, async (mutation) => {
        await quitApp();
        storeMutation(mutation);
        await launchApp(platform);
        expect(screen.getByRole('button', { name: 'Pause' })).toBeEnabled();
      }),
      { numRuns: 12, endOnFailure: true },
    );
  });
});
