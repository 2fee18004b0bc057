import * as v from 'valibot';
import { sceneRecordSchema, type LocalScene, type SceneRecord } from './scene';

/** Positive when `first` wins. A tie goes by content, so that every device picks the same record. */
function compareRecords(first: SceneRecord, second: SceneRecord): number {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt - second.updatedAt;
  // `{` sorts after the `n` of `null`, so a scene wins a tie with a deletion.
  const [firstText, secondText] = [JSON.stringify(first.scene), JSON.stringify(second.scene)];
  return Number(firstText > secondText) - Number(firstText < secondText);
}

function decodeRemoteRecord(id: string, value: unknown, serverId: string): SceneRecord | null {
  const result = v.safeParse(sceneRecordSchema, value);
  return result.success && result.output.id === id && result.output.serverId === serverId
    ? result.output
    : null;
}

/**
 * Returns the records that each side lacks. A remote value that is malformed, has a newer format or
 * belongs to another server is neither read nor replaced. A missing one is never a deletion.
 */
export function mergeScenes(
  serverId: string,
  localScenes: ReadonlyMap<string, LocalScene>,
  remoteValues: ReadonlyMap<string, unknown>,
): { downloads: SceneRecord[]; uploads: SceneRecord[] } {
  const downloads: SceneRecord[] = [];
  const uploads: SceneRecord[] = [];

  for (const [id, value] of remoteValues) {
    const remote = decodeRemoteRecord(id, value, serverId);
    const local = localScenes.get(id);
    if (!remote || local?.syncEnabled === false) continue;
    const order = local ? compareRecords(local.record, remote) : -1;
    if (order < 0) downloads.push(remote);
    else if (local && order > 0) uploads.push(local.record);
  }

  // The deletion of a scene that the store does not have needs no space there.
  for (const [id, { record, syncEnabled }] of localScenes) {
    if (syncEnabled && record.scene && !remoteValues.has(id)) uploads.push(record);
  }
  return { downloads, uploads };
}
