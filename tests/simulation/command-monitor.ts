import type { KeyValueStore } from '../../src/platform/storage';
import { actionContext, type UserAction } from './action-context';
import {
  findCommandViolations,
  HUB_COMMAND_PATTERN,
  isUserCommand,
  type Request,
} from './command-invariants';
import { isUndoCompletion } from './undo-completion';

const DEFERRED_COMMAND_PATTERN = /^players\/cmd\/(play|pause)$/;

/** Traces each user command to its action and adds what it violates to `violations`. */
export function createCommandMonitor(violations: string[], storage: KeyValueStore) {
  const totals = { userCommandCount: 0, hubCommandCount: 0 };
  /** The last press of the media controls or event of the audio session. */
  let audioAction: UserAction | undefined;

  /**
   * The phone holds its own play and pause until it is connected as a player, which leaves the
   * action's context. It repeats them on the next socket until the server has accepted one.
   */
  function findDeferredAction({ command, args }: Request) {
    const isDeferred =
      DEFERRED_COMMAND_PATTERN.test(command) &&
      audioAction?.isIntendedRoom(args.player_id, command);
    return isDeferred ? audioAction : undefined;
  }

  return {
    totals,
    setAudioAction: (action: UserAction) => void (audioAction = action),

    checkRequest(serverId: string, request: Request) {
      if (!isUserCommand(request)) return;
      totals.userCommandCount += 1;
      if (HUB_COMMAND_PATTERN.test(request.command)) totals.hubCommandCount += 1;
      if (isUndoCompletion(storage, request)) return;
      const action = actionContext.getStore() ?? findDeferredAction(request);
      violations.push(...findCommandViolations(serverId, request, action));
    },

    /** Permits the repetition of a deferred command whose socket closed before the reply. */
    handleInterruptedRequest(request: Request) {
      findDeferredAction(request)?.sentCommands.clear();
    },
  };
}

export type CommandMonitor = ReturnType<typeof createCommandMonitor>;
