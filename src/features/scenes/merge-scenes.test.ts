import * as fc from 'fast-check';
import { createMemoryCloudStore } from '../../../dev/stand-ins/memory-cloud-store';
import { createRecord, createScene } from '../../../tests/support/scenes';
import { createMemoryStore } from '../../storage/memory-store';
import { mergeScenes } from './merge-scenes';
import { exchangeScenes, readCloudSnapshot } from './remote-stores';
import { createSceneRepository } from './scene-repository';

const SERVER_ID = 'test-server';
const START_TIME = 1_800_000_000_000;

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

const createRepository = () => createSceneRepository(createMemoryStore(), SERVER_ID);

function mergeRecordPair(localRecord, remoteValue, syncEnabled = true) {
  return mergeScenes(
    SERVER_ID,
    new Map([['a', { record: localRecord, syncEnabled }]]),
    new Map([['a', remoteValue]]),
  );
}

const NO_CHANGES = { downloads: [], uploads: [] };

test('the newer remote record is downloaded', () => {
  const newer = createRecord('a', { updatedAt: 2000 });
  expect(mergeRecordPair(createRecord('a'), newer)).toEqual({ downloads: [newer], uploads: [] });
});

test('the newer local deletion is uploaded', () => {
  const deletion = createRecord('a', { updatedAt: 2000, scene: null });
  expect(mergeRecordPair(deletion, createRecord('a'))).toEqual({
    downloads: [],
    uploads: [deletion],
  });
});

test('a scene wins a tie with a deletion', () => {
  expect(
    mergeRecordPair(createRecord('a', { scene: null }), createRecord('a')).downloads,
  ).toHaveLength(1);
});

test('a scene with sync off ignores the remote record', () => {
  expect(mergeRecordPair(createRecord('a'), createRecord('a', { updatedAt: 2000 }), false)).toEqual(
    NO_CHANGES,
  );
});

test.each([
  ['a newer format', { ...createRecord('a'), version: 2 }],
  ["another server's record", createRecord('a', { serverId: 'other' })],
  ['a record under the wrong id', createRecord('b')],
  ['a volume above 100', createRecord('a', { scene: createScene('a', { kitchen: 900 }) })],
])('%s is left alone', (_description, remoteValue) => {
  expect(mergeRecordPair(createRecord('a', { updatedAt: 2000 }), remoteValue)).toEqual(NO_CHANGES);
});

test('any malformed value is left alone', async () => {
  await fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      expect(mergeRecordPair(createRecord('a'), value)).toEqual(NO_CHANGES);
    }),
    { seed: 1 },
  );
});

describe('three devices with arbitrary edits, deletions, clock offsets and sync order', () => {
  const stepArbitrary = fc.record({
    // `read` and `exchange` are separate steps, so a device can write over a value that it never saw.
    // `revert` is another client that writes an old copy of the store back.
    action: fc.constantFrom('edit', 'edit', 'delete', 'read', 'exchange', 'exchange', 'revert'),
    deviceIndex: fc.nat(2),
    sceneId: fc.constantFrom('a', 'b', 'c'),
    delayMs: fc.constantFrom(0, 1, 5000),
  });
  const clockOffsetArbitrary = fc.oneof(
    fc.constant(0),
    fc.integer({ min: -86_400_000, max: 86_400_000 }),
  );

  /** Returns each device's final scenes, and every record that any device wrote. */
  async function runSteps(clockOffsets, steps) {
    const cloudStore = createMemoryCloudStore();
    const devices = clockOffsets.map((clockOffset) => ({
      clockOffset,
      repository: createRepository(),
      snapshot: null,
    }));
    const writtenRecords: ReturnType<typeof createRecord>[] = [];
    let oldItems = new Map();
    let time = START_TIME;

    for (const [index, { action, deviceIndex, sceneId, delayMs }] of steps.entries()) {
      const device = devices[deviceIndex];
      const getRecord = () => device.repository.store.getState().get(sceneId)?.record;
      time += delayMs;
      jest.setSystemTime(time + device.clockOffset);
      if (action === 'edit')
        device.repository.saveScene(sceneId, createScene(`Edit ${index}`), true);
      if (action === 'delete' && getRecord()?.scene) device.repository.deleteScene(sceneId);
      if (getRecord()) writtenRecords.push(getRecord());
      if (action === 'read') {
        device.snapshot = await readCloudSnapshot(cloudStore);
        oldItems = new Map(cloudStore.items);
      }
      if (action === 'exchange') {
        await exchangeScenes(
          device.repository,
          device.snapshot ?? (await readCloudSnapshot(cloudStore)),
        );
        device.snapshot = null;
      }
      if (action === 'revert') {
        cloudStore.items.clear();
        oldItems.forEach((value, key) => cloudStore.items.set(key, value));
      }
    }

    for (const { repository } of [...devices, ...devices, ...devices]) {
      await exchangeScenes(repository, await readCloudSnapshot(cloudStore));
    }
    const finalScenes = devices.map(({ repository }) =>
      Object.fromEntries(
        [...repository.store.getState()].flatMap(([id, { record }]) =>
          record.scene ? [[id, record]] : [],
        ),
      ),
    );
    return { finalScenes, writtenRecords };
  }

  function checkProperty(checkResult) {
    return fc.assert(
      fc.property(
        fc.array(clockOffsetArbitrary, { minLength: 3, maxLength: 3 }),
        fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
        async (clockOffsets, steps) => checkResult(await runSteps(clockOffsets, steps)),
      ),
      { seed: 1, numRuns: 200 },
    );
  }

  test('converge', () =>
    checkProperty(({ finalScenes: [first, second, third] }) => {
      expect([second, third]).toEqual([first, first]);
    }));

  test('keep the newest edit of every scene that no later deletion follows', () =>
    checkProperty(({ finalScenes: [scenes], writtenRecords }) => {
      for (const id of new Set<string>(writtenRecords.map((record) => record.id))) {
        const records = writtenRecords.filter((record) => record.id === id);
        const newestTime = Math.max(...records.map((record) => record.updatedAt));
        const isKept = records.some((record) => record.updatedAt === newestTime && record.scene);
        expect(scenes[id]?.updatedAt).toBe(isKept ? newestTime : undefined);
      }
    }));
});
