import { actionContext, type UserAction } from './action-context';
import {
  findCommandViolations,
  formatRequest,
  HUB_COMMAND_PATTERN,
  isUserCommand,
  type Request,
} from './command-invariants';

/**
 * The commands that the app completes on a later connection, outside the context of their action.
 * Each sets an absolute state, so it may be repeated after a request of its action had no reply.
 */
const DEFERRED_COMMAND_PATTERNS = {
  /** The phone holds its own play and pause until it is connected as a player. */
  phoneAudio: /^players\/cmd\/(play|pause) /,
  /** Undo mutes the speakers while it restores a paused queue. */
  mutedUndo: /^players\/cmd\/(pause |volume_mute .*"muted":false)/,
};

/** Traces each user command to its action and adds what it violates to `violations`. */
export function createCommandMonitor(violations: string[]) {
  const totals = { userCommandCount: 0, hubCommandCount: 0 };
  const actionsByRequest = new WeakMap<Request, UserAction>();
  /** The last action of each kind on each server that can defer a command. */
  const deferrals = new Map<string, { action: UserAction; pattern: RegExp }>();

  function addDeferral(kind: keyof typeof DEFERRED_COMMAND_PATTERNS, action: UserAction) {
    const pattern = DEFERRED_COMMAND_PATTERNS[kind];
    deferrals.set(`${kind} ${action.serverId}`, { action, pattern });
  }

  /** A reconnection can run in the context of an action that has nothing to do with `request`. */
  function findAction(serverId: string, request: Request) {
    const isIntendedBy = (action?: UserAction) =>
      action?.serverId === serverId &&
      action.isIntendedRoom(request.args?.player_id as string, request.command);
    const currentAction = actionContext.getStore();
    if (isIntendedBy(currentAction)) return currentAction;
    const deferringActions = [...deferrals.values()]
      .filter(({ action, pattern }) => pattern.test(formatRequest(request)) && isIntendedBy(action))
      .map(({ action }) => action);
    return deferringActions.sort((first, second) => second.index - first.index)[0] ?? currentAction;
  }

  return {
    totals,
    addDeferral,

    checkRequest(serverId: string, request: Request) {
      if (!isUserCommand(request)) return;
      totals.userCommandCount += 1;
      if (HUB_COMMAND_PATTERN.test(request.command)) totals.hubCommandCount += 1;
      const action = findAction(serverId, request);
      actionsByRequest.set(request, action);
      if (request.args?.muted && action?.name.endsWith(': Undo')) addDeferral('mutedUndo', action);
      violations.push(...findCommandViolations(serverId, request, action));
    },

    handleUnansweredRequest(request: Request) {
      for (const { action, pattern } of deferrals.values()) {
        if (action !== actionsByRequest.get(request)) continue;
        for (const text of action.sentCommands) {
          if (pattern.test(text)) action.sentCommands.delete(text);
        }
      }
    },
  };
}

export type CommandMonitor = ReturnType<typeof createCommandMonitor>;
