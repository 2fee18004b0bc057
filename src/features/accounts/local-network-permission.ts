import { createStore } from 'zustand';
import type { AppLifecycle } from '../../platform/app-lifecycle';
import type { LocalNetworkAccess } from '../../platform/local-network';
import type { PlatformServices } from '../../platform/platform-services';

function waitForForeground(appLifecycle: AppLifecycle): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = appLifecycle.subscribe((isActive) => {
      if (!isActive) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Stores the last result, because a denial otherwise looks like an unreachable server. */
export function createLocalNetworkPermission({ localNetwork, appLifecycle }: PlatformServices) {
  const store = createStore<LocalNetworkAccess>(() => 'unknown');

  async function updateAccess(getAccess: () => Promise<LocalNetworkAccess>) {
    let access = await getAccess();
    // On iOS the app is inactive while the prompt is open, and no answer is final before it closes.
    if (access !== 'granted' && !appLifecycle.isActive()) {
      await waitForForeground(appLifecycle);
      access = await localNetwork.checkAccess();
    }
    store.setState(access, true);
    return access;
  }

  return {
    store,
    requestAccess: () => updateAccess(localNetwork.requestAccess),
    checkAccess: () => updateAccess(localNetwork.checkAccess),
  };
}

export type LocalNetworkPermission = ReturnType<typeof createLocalNetworkPermission>;
