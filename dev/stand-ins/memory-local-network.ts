import type {
  DiscoveredService,
  LocalNetwork,
  LocalNetworkAccess,
} from '../../src/platform/local-network';

/** Grants access and finds nothing until a test changes `state` or advertises a service. */
export function createMemoryLocalNetwork() {
  const servicesByType = new Map<string, DiscoveredService[]>();
  const browsers = new Set<() => void>();
  const state = {
    /** A pending promise stands for an open prompt. */
    access: 'granted' as LocalNetworkAccess | Promise<LocalNetworkAccess>,
    openSettingsCount: 0,
  };

  const localNetwork: LocalNetwork = {
    requestAccess: () => Promise.resolve(state.access),
    checkAccess: () => Promise.resolve(state.access),
    discoverServices(type, listener) {
      const notifyListener = () => listener(servicesByType.get(type) ?? []);
      browsers.add(notifyListener);
      void Promise.resolve().then(notifyListener);
      return () => void browsers.delete(notifyListener);
    },
    openSettings: () => void (state.openSettingsCount += 1),
  };

  return {
    ...localNetwork,
    state,
    advertiseServices(type: string, services: DiscoveredService[]) {
      servicesByType.set(type, services);
      for (const notifyListener of browsers) notifyListener();
    },
  };
}
