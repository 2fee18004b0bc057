import type { KeyValueStore } from '../../src/platform/storage';
import type { Request } from './command-invariants';

/** True for the pause or an unmute that an unfinished Undo has stored. A later connection can send it. */
export function isUndoCompletion(storage: KeyValueStore, { command, args = {} }: Request): boolean {
  const readMutes = (): [queueId: string, speakerIds: unknown[]][] =>
    storage
      .getKeys()
      .filter((key) => key.endsWith('.temporaryMutes'))
      .flatMap((key) => Object.entries(JSON.parse(storage.get(key)).value));

  if (command === 'players/cmd/pause')
    return readMutes().some(([queueId]) => queueId === args.player_id);
  const isUnmute = command === 'players/cmd/volume_mute' && args.muted === false;
  return isUnmute && readMutes().some(([, speakerIds]) => speakerIds.includes(args.player_id));
}
