import { AsyncLocalStorage } from 'node:async_hooks';

export interface UserAction {
  index: number;
  name: string;
  /** The server of the account that was on screen. */
  serverId: string | undefined;
  isIntendedRoom: (roomId: string) => boolean;
  /** The commands that the action has caused, as JSON. */
  sentCommands: Set<string>;
}

/** Follows promises, so a command can be traced to its user action however much later it is sent. */
export const actionContext = new AsyncLocalStorage<UserAction | undefined>();
