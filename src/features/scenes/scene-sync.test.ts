import { createMemoryServices } from '../../../dev/stand-ins/memory-services';
import { openSimulatedSession } from '../../../tests/support/open-session';
import { createRecord, createScene, SCENE_PREFERENCE_KEY } from '../../../tests/support/scenes';
import { readPreferences } from '../../music-assistant/preferences';
import { createSceneRepository } from './scene-repository';
import { startSceneSync } from './scene-sync';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const waitForSync = () => jest.advanceTimersByTimeAsync(100);

async function startDevice(target, options = {}) {
  const { server, session } = await openSimulatedSession(() => undefined, options);
  const platform = createMemoryServices();
  const repository = createSceneRepository(platform.keyValueStore, session.serverId);
  const sync = startSceneSync(session, platform, repository);
  if (target) sync.target.setValue(target);
  await waitForSync();

  return {
    server,
    session,
    platform,
    repository,
    user: server.state.users[0].user,
    getProblem: () => sync.status.getState().problem,
    getWriteCount: () => server.getReceivedArguments('auth/user/update').length,
    getSceneNames: () =>
      [...repository.store.getState().values()].flatMap(({ record }) => record.scene?.name ?? []),
    async saveScene(id, syncEnabled = true) {
      repository.saveScene(id, createScene(id), syncEnabled);
      await waitForSync();
    },
    async returnToApp() {
      platform.appLifecycle.setActive(false);
      platform.appLifecycle.setActive(true);
      await waitForSync();
    },
  };
}

test('sync is off by default', async () => {
  const device = await startDevice(null);
  await device.saveScene('a');
  expect([device.getWriteCount(), device.platform.cloudStore.items.size]).toEqual([0, 0]);
});

describe.each(['2.7', '2.11'] as const)('through the preferences on %s', (version) => {
  test('a preference that changed after the sign-in is preserved', async () => {
    const device = await startDevice('server', { version });
    device.user.preferences = { theme: 'dark' };
    await device.saveScene('a');
    expect(device.user.preferences).toEqual({
      theme: 'dark',
      [SCENE_PREFERENCE_KEY]: { a: expect.anything() },
    });
  });

  test('nothing is written without a difference', async () => {
    const device = await startDevice('server', { version });
    await device.saveScene('a');
    await device.returnToApp();
    expect(device.getWriteCount()).toBe(1);
  });

  test('a scene that another client reverted is written again', async () => {
    const device = await startDevice('server', { version });
    await device.saveScene('a');
    device.user.preferences = {};
    await device.returnToApp();
    expect(device.user.preferences[SCENE_PREFERENCE_KEY]).toHaveProperty('a');
  });
});

describe('through the preferences', () => {
  test("another device's scene arrives with the server's event", async () => {
    const device = await startDevice('server');
    device.user.preferences = { [SCENE_PREFERENCE_KEY]: { a: createRecord('a') } };
    device.server.emitEvent('user_updated', 'listener');
    await waitForSync();
    expect(device.getSceneNames()).toEqual(['a']);
  });

  test('on 2.7, a route without a token reads from a new socket', async () => {
    const { session, server } = await startDevice(null, { version: '2.7' });
    const client = session.getClient();
    const [{ authentication }] = server.connections;
    // Like the hub's proxy, the endpoint authenticates each socket itself.
    const openSocket = (_path, listener) => {
      const socket = server.openSocket(listener);
      [...server.connections].at(-1)!.authentication = authentication;
      return socket;
    };
    server.state.users[0].user.preferences = { theme: 'dark' };
    const proxiedClient = { ...client, endpoint: { ...client.endpoint, openSocket } };
    expect(await readPreferences(proxiedClient)).toEqual({ theme: 'dark' });
  });

  test('a scene that was saved offline is written on the next connection', async () => {
    const device = await startDevice('server');
    device.server.closeConnections();
    await device.saveScene('a');
    await jest.advanceTimersByTimeAsync(2000);
    expect([device.getWriteCount(), device.getProblem()]).toEqual([1, null]);
  });

  test('a scene with sync off is not written', async () => {
    const device = await startDevice('server');
    await device.saveScene('a', false);
    expect(device.getWriteCount()).toBe(0);
  });

  test('a newer-format record survives a write', async () => {
    const device = await startDevice('server');
    device.user.preferences = { [SCENE_PREFERENCE_KEY]: { future: { version: 2 } } };
    await device.saveScene('a');
    expect(device.user.preferences[SCENE_PREFERENCE_KEY]).toMatchObject({
      a: { version: 1 },
      future: { version: 2 },
    });
  });

  test('a preference of another shape is reported and not replaced', async () => {
    const device = await startDevice('server');
    device.user.preferences = { [SCENE_PREFERENCE_KEY]: ['future'] };
    await device.saveScene('a');
    expect([device.getWriteCount(), device.getProblem()]).toEqual([
      0,
      expect.stringContaining('can’t read'),
    ]);
  });

  test('a full preference is reported', async () => {
    const device = await startDevice('server');
    device.user.preferences = { [SCENE_PREFERENCE_KEY]: { large: 'x'.repeat(128_000) } };
    await device.saveScene('a');
    expect(device.getProblem()).toContain('no room left');
  });
});

describe('through iCloud', () => {
  test("another device's deletion arrives", async () => {
    const device = await startDevice('icloud');
    await device.saveScene('a');
    const deletion = createRecord('a', { updatedAt: Date.now(), scene: null });
    device.platform.cloudStore.receiveItem('scene.a', JSON.stringify(deletion));
    await waitForSync();
    expect(device.getSceneNames()).toEqual([]);
  });

  test('an empty store after an account change deletes nothing', async () => {
    const device = await startDevice('icloud');
    await device.saveScene('a');
    device.platform.cloudStore.items.clear();
    await device.returnToApp();
    expect(device.getSceneNames()).toEqual(['a']);
  });

  test('text that is not JSON is not replaced', async () => {
    const device = await startDevice('icloud');
    device.platform.cloudStore.items.set('scene.a', '{');
    await device.saveScene('a');
    expect(device.platform.cloudStore.items.get('scene.a')).toBe('{');
  });

  test('a device that cannot store a download reports it and does not retry in a loop', async () => {
    const device = await startDevice('icloud');
    const setValue = jest.spyOn(device.platform.keyValueStore, 'set').mockImplementation(() => {
      throw new Error('Storage is full.');
    });
    device.platform.cloudStore.receiveItem('scene.a', JSON.stringify(createRecord('a')));
    await waitForSync();
    expect([setValue.mock.calls.length, device.getProblem()]).toEqual([1, expect.any(String)]);
  });
});
