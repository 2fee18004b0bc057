import type { Client } from '../music-assistant/client';
import { describeError } from './describe-error';
import type { OptimisticChange } from './playback-store';
import type { Session } from './session';

interface UserCommand {
  /** Names the failed action in the toast, above the server's message. */
  failureTitle: string;
  optimisticChange?: OptimisticChange;
  send: (client: Client) => Promise<void>;
}

/** Runs a user's command once. A failure shows a toast and resolves to false; it never rejects. */
export async function runCommand(session: Session, command: UserCommand): Promise<boolean> {
  const send = async () => command.send(session.getClient());
  try {
    await (command.optimisticChange
      ? session.playback.applyOptimistically(command.optimisticChange, send)
      : send());
    return true;
  } catch (error) {
    // A disposed session's failure belongs to an account that is no longer on screen.
    if (session.connectionActor.getSnapshot().status === 'active') {
      session.toasts.showToast({ title: command.failureTitle, detail: describeError(error) });
    }
    return false;
  }
}
