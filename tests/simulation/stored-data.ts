import { createAccountRepository } from '../../src/features/accounts/account-repository';
import { createSceneRepository } from '../../src/features/scenes/scene-repository';
import type { World } from './world';

/** The only actions that may remove a record, by the first word of its description. */
const DELETING_ACTION_NAMES = { account: 'confirm: Delete', scene: 'sceneEditor: Delete scene' };

/** Describes each account that can sign in and each scene, as the next launch would read them. */
export async function readStoredRecords({ platform, sites }: World): Promise<string[]> {
  const repository = createAccountRepository(platform);
  const records: string[] = [];
  for (const { id } of repository.readAccounts()) {
    const { token, hub } = await repository.readSecrets(id);
    if (token ?? hub) records.push(`account ${id}`);
  }
  for (const { serverId } of sites) {
    const { store } = createSceneRepository(platform.keyValueStore, serverId);
    for (const [id, { record }] of store.getState()) if (record.scene) records.push(`scene ${id}`);
  }
  return records;
}

export function findLostRecords(previous: string[], current: string[], actionName: string) {
  const removed = previous.filter((record) => !current.includes(record));
  const isDeletion =
    removed.length === 1 && DELETING_ACTION_NAMES[removed[0].split(' ')[0]] === actionName;
  return isDeletion ? [] : removed.map((record) => `Lost ${record}`);
}
