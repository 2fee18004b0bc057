import { createRecord, createScene } from '../../../tests/support/scenes';
import { createMemoryStore } from '../../storage/memory-store';
import { createSceneRepository } from './scene-repository';

const START_TIME = 1_800_000_000_000;

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

const createRepository = () => createSceneRepository(createMemoryStore(), 'test-server');

test('an edit is later than the record that it edits, whatever the clock says', () => {
  const repository = createRepository();
  repository.saveDownloads([createRecord('a', { updatedAt: START_TIME + 60_000 })]);
  repository.saveScene('a', createScene('Edited'), true);
  expect(repository.store.getState().get('a')!.record.updatedAt).toBe(START_TIME + 60_001);
});

test("an image's access token is not kept", () => {
  const repository = createRepository();
  const scene = createScene('a');
  const image = {
    path: 'https://service.example.test/cover?token=secret',
    provider: 'service',
    isRemote: true,
    proxyId: null,
  };
  repository.saveScene('a', { ...scene, media: { ...scene.media, image } }, true);
  expect(repository.store.getState().get('a')!.record.scene!.media.image).toBeNull();
});
