import * as v from 'valibot';
import { createStore } from 'zustand';
import { describeError } from '../../connection/describe-error';
import type { Session } from '../../connection/session';
import { ConnectionClosedError } from '../../music-assistant/errors';
import { subscribeToUserChanges } from '../../music-assistant/preferences';
import { StoreFullError } from '../../platform/cloud-store';
import type { PlatformServices } from '../../platform/platform-services';
import { createStoredSetting } from '../../storage/stored-setting';
import { t } from '../../text/translate';
import {
  exchangeScenes,
  readCloudSnapshot,
  readServerSnapshot,
  UnreadableStoreError,
  type RemoteSnapshot,
} from './remote-stores';
import type { SceneRepository } from './scene-repository';

export const SYNC_TARGETS = ['off', 'icloud', 'server'] as const;

export type SyncPlatform = Pick<PlatformServices, 'cloudStore' | 'appLifecycle'>;

function describeSyncError(error: unknown): string {
  if (error instanceof StoreFullError) return t('scenes.sync.full');
  if (error instanceof UnreadableStoreError) return t('scenes.sync.unreadable');
  return describeError(error);
}

/** Synchronizes after each local or remote change, on each connection and on returning to the app. */
export function startSceneSync(
  session: Session,
  { cloudStore, appLifecycle }: SyncPlatform,
  repository: SceneRepository,
) {
  const target = createStoredSetting(session.storage, 'sceneSync', {
    version: 1,
    schema: v.picklist(SYNC_TARGETS),
    defaultValue: 'off',
  });
  const status = createStore<{ problem: string | null }>(() => ({ problem: null }));
  let isDisposed = false;
  let isQueued = false;
  let lastRun = Promise.resolve();

  /** Resolves to null while there is nothing to synchronize with. */
  async function readSnapshot(): Promise<RemoteSnapshot | null> {
    const { connection } = session.connectionActor.getSnapshot().context;
    if (target.getState() === 'server' && connection) return readServerSnapshot(connection);
    if (target.getState() === 'icloud' && cloudStore) return readCloudSnapshot(cloudStore);
    return null;
  }

  function reportProblem(problem: string) {
    if (problem === status.getState().problem) return;
    status.setState({ problem });
    session.toasts.showToast({ title: t('scenes.sync.failed'), detail: problem });
  }

  async function synchronizeScenes() {
    isQueued = false;
    const initialTarget = target.getState();
    const isCurrent = () => !isDisposed && target.getState() === initialTarget;
    try {
      const snapshot = isCurrent() ? await readSnapshot() : null;
      if (!snapshot || !isCurrent()) return;
      await exchangeScenes(repository, snapshot);
      status.setState({ problem: null });
    } catch (error) {
      // The next connection synchronizes again.
      if (error instanceof ConnectionClosedError) return;
      if (isCurrent()) reportProblem(describeSyncError(error));
    }
  }

  /** Runs never overlap, and the requests that arrive during one cause a single further run. */
  function requestSync() {
    if (isQueued || session.isDemo) return;
    isQueued = true;
    lastRun = lastRun.then(synchronizeScenes);
  }

  const unsubscribers = [
    repository.store.subscribe(requestSync),
    target.subscribe(() => {
      status.setState({ problem: null });
      requestSync();
    }),
    appLifecycle.subscribe((isActive) => {
      if (isActive) requestSync();
    }),
    cloudStore?.subscribe(requestSync),
  ];
  session.onConnection(({ client }) => {
    subscribeToUserChanges(client, requestSync);
    requestSync();
  });
  session.onDispose(() => {
    isDisposed = true;
    for (const unsubscribe of unsubscribers) unsubscribe?.();
  });
  requestSync();

  return { target, status, requestSync };
}
