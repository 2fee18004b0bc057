import { createStore } from 'zustand';
import type { Session } from '../../connection/session';
import { useSession } from '../../connection/session-context';
import { defineSessionService } from '../../connection/session-service';
import type { PlatformServices } from '../../platform/platform-services';
import { t } from '../../text/translate';
import { usePlatform } from '../../ui/platform-context';
import { applyScene } from './apply-scene';
import { DEMO_SCENES } from './demo-scenes';
import type { Scene } from './scene';
import { createSceneRepository } from './scene-repository';
import { startSceneSync, type SyncPlatform } from './scene-sync';

type ScenePlatform = SyncPlatform &
  Pick<PlatformServices, 'keyValueStore' | 'haptics' | 'screenReader'>;

/** Scenes are stored by server, outside the account's data, so they outlive a removed account. */
function openRepository(session: Session, platform: ScenePlatform) {
  if (!session.isDemo) return createSceneRepository(platform.keyValueStore, session.serverId);
  const repository = createSceneRepository(session.storage, session.serverId);
  for (const [id, scene] of Object.entries(DEMO_SCENES)) repository.saveScene(id, scene, false);
  return repository;
}

function createSceneService(session: Session, platform: ScenePlatform) {
  const repository = openRepository(session, platform);
  const application = createStore<{ sceneId: string | null }>(() => ({ sceneId: null }));

  /** Applies one scene at a time, because the steps of two would mix their rooms and volumes. */
  async function startScene(sceneId: string, scene: Scene) {
    if (application.getState().sceneId !== null) return;
    application.setState({ sceneId });
    platform.screenReader.announceMessage(t('scenes.applying', { name: scene.name }));
    if (await applyScene(session, scene)) {
      platform.haptics.playImpact();
      platform.screenReader.announceMessage(t('scenes.applied', { name: scene.name }));
    }
    application.setState({ sceneId: null });
  }

  function writeOrReportFailure(failureTitle: string, write: () => void): boolean {
    try {
      write();
      return true;
    } catch {
      session.toasts.showToast({ title: failureTitle, detail: t('scenes.storageFull') });
      return false;
    }
  }

  /** Deletes the scene and offers Undo. Returns false when storage cannot write. */
  function deleteScene(id: string): boolean {
    const localScene = repository.store.getState().get(id);
    const scene = localScene?.record.scene;
    if (!scene) return true;
    if (!writeOrReportFailure(t('scenes.deleteFailed'), () => repository.deleteScene(id)))
      return false;

    const restoreScene = () => repository.saveScene(id, scene, localScene.syncEnabled);
    session.toasts.showToast({
      title: t('scenes.deleted', { name: scene.name }),
      action: {
        label: t('scenes.undo'),
        onPress: () => void writeOrReportFailure(t('scenes.restoreFailed'), restoreScene),
      },
    });
    return true;
  }

  const sync = startSceneSync(session, platform, repository);
  return { repository, sync, application, startScene, deleteScene };
}

/** The session's scenes. The first call starts their synchronization. */
export const getSceneService = defineSessionService(createSceneService);

export function useSceneService() {
  return getSceneService(useSession(), usePlatform());
}
