import * as v from 'valibot';
import type { Session } from '../connection/session';
import { startLiveActivityUpdates } from '../features/live-activity';
import { createSnapshotSource, parseRemoteCommand, runRemoteCommand } from '../features/surfaces';
import { createEmptyWatchState, createWatchState, startWatchUpdates } from '../features/watch';
import { startWidgetUpdates } from '../features/widget';
import type { RemoteCommand, WatchState } from '../platform/surface-messages';
import { openStoredRecord } from '../storage/stored-record';
import { t } from '../text/translate';
import type { AppServices } from './app-services';

/** Connects one session to the live activity, the widget and the watch. */
function attachSession(session: Session, { platform, settings }: AppServices) {
  const snapshots = createSnapshotSource(session, platform.surfaces.artwork);
  const liveActivity = startLiveActivityUpdates(session, { snapshots, settings, platform });
  startWidgetUpdates(session, snapshots, platform.surfaces);
  startWatchUpdates(session, snapshots, platform.surfaces);

  return {
    getWatchState: () => createWatchState(session, snapshots),
    runCommand(command: RemoteCommand) {
      const run = () => runRemoteCommand(session, command, platform.appLifecycle.isActive());
      return command.source === 'liveActivity'
        ? liveActivity.runButtonCommand(command.roomId, run)
        : run();
    },
  };
}

/** Keeps every surface on the active account and answers their commands. Returns the stop function. */
export function startSurfaces(services: AppServices): () => void {
  const { accounts, platform } = services;
  const { surfaces } = platform;
  /** The account whose data the surfaces hold. They keep it between launches. */
  const ownerRecord = openStoredRecord(platform.keyValueStore, 'surfaceAccountId', {
    version: 1,
    schema: v.string(),
  });
  let attachedSession: ReturnType<typeof attachSession> | null = null;

  function clearSurfaces(nextSession: Session | null) {
    surfaces.liveActivity.end(Date.now());
    surfaces.publishWidgetSnapshot(null);
    surfaces.artwork.clear();
    const notice = t(nextSession ? 'surfaces.notices.connecting' : 'surfaces.notices.noAccount');
    surfaces.publishWatchState(createEmptyWatchState(notice));
  }

  /** The demo has no record, so the next launch clears the surfaces of a demo that was killed. */
  function storeOwner(session: Session | null) {
    try {
      ownerRecord.remove();
      if (session && !session.isDemo) ownerRecord.write(session.id);
    } catch {
      // With storage full, the next launch clears the surfaces again.
    }
  }

  function handleSession(session: Session | null) {
    if (!session || session.id !== ownerRecord.read()) {
      clearSurfaces(session);
      storeOwner(session);
    }
    attachedSession = session && attachSession(session, services);
  }

  async function handleCommand(commandJson: string): Promise<WatchState> {
    const command = parseRemoteCommand(commandJson);
    if (!command) return createEmptyWatchState(t('surfaces.notices.otherVersion'));
    const commandError = (await attachedSession?.runCommand(command)) ?? null;
    // The account can change while the command runs.
    const state =
      attachedSession?.getWatchState() ?? createEmptyWatchState(t('surfaces.notices.noAccount'));
    return { ...state, commandError };
  }

  handleSession(accounts.store.getState().session);
  const unsubscribeFromAccounts = accounts.store.subscribe(({ session }, previousState) => {
    if (session === previousState.session) return;
    // A session that replaces another of the same account can belong to another user.
    storeOwner(null);
    handleSession(session);
  });
  const unsubscribeFromCommands = surfaces.subscribeToCommands(handleCommand);

  return () => {
    unsubscribeFromAccounts();
    unsubscribeFromCommands();
  };
}
