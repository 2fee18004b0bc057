import { AsyncLocalStorage } from 'node:async_hooks';

/** Tests whether the user expects `command` to affect the room. */
export type RoomFilter = (roomId: string, command: string) => boolean;

export interface UserAction {
  index: number;
  name: string;
  /** The server of the account that the user saw. Null for an action that must send no command. */
  serverId: string | null;
  isIntendedRoom: RoomFilter;
  /** The commands that the action has caused, as JSON. */
  sentCommands: Set<string>;
}

/** Follows promises, so a command can be traced to its user action however much later it is sent. */
export const actionContext = new AsyncLocalStorage<UserAction | undefined>();
