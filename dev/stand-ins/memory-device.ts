import { createStore } from 'zustand';
import type { AppLifecycle } from '../../src/platform/app-lifecycle';
import type { ConnectionType, NetworkMonitor } from '../../src/platform/network-monitor';

/** Starts in the foreground. */
export function createMemoryLifecycle() {
  const store = createStore<boolean>(() => true);
  const lifecycle: AppLifecycle = {
    isActive: store.getState,
    subscribe: (listener) => store.subscribe((isActive) => listener(isActive)),
  };
  return { ...lifecycle, setActive: (isActive: boolean) => store.setState(isActive, true) };
}

/** Starts on Wi-Fi. `changeNetwork` notifies also when the type stays the same. */
export function createMemoryNetworkMonitor() {
  const store = createStore<{ type: ConnectionType }>(() => ({ type: 'wifi' }));
  const monitor: NetworkMonitor = {
    getConnectionType: () => store.getState().type,
    subscribe: (listener) => store.subscribe(({ type }) => listener(type)),
  };
  return { ...monitor, changeNetwork: (type: ConnectionType) => store.setState({ type }) };
}
