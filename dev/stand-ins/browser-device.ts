import type { AppLifecycle } from '../../src/platform/app-lifecycle';
import type { NetworkMonitor } from '../../src/platform/network-monitor';

function listenToEvents(target: EventTarget, names: string[], listener: () => void) {
  const controller = new AbortController();
  for (const name of names) target.addEventListener(name, listener, { signal: controller.signal });
  return () => controller.abort();
}

export const browserLifecycle: AppLifecycle = {
  isActive: () => !document.hidden,
  subscribe: (listener) =>
    listenToEvents(document, ['visibilitychange'], () => listener(!document.hidden)),
};

const getConnectionType = () => (navigator.onLine ? 'wifi' : 'none');

export const browserNetworkMonitor: NetworkMonitor = {
  getConnectionType,
  subscribe: (listener) =>
    listenToEvents(window, ['online', 'offline'], () => listener(getConnectionType())),
};
