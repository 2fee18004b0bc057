import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import type { ConnectionType, NetworkMonitor } from '../network-monitor';

const REPORTED_TYPES: ConnectionType[] = ['wifi', 'ethernet', 'cellular', 'none', 'unknown'];

function getAddress({ details }: NetInfoState): unknown {
  return details && 'ipAddress' in details ? details.ipAddress : null;
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google address to test for internet access.
  configure({ reachabilityShouldRun: () => false });

  const store = createStore<{ type: ConnectionType; address: unknown }>(() => ({
    type: 'unknown',
    address: null,
  }));
  addEventListener((state) => {
    const type = REPORTED_TYPES.find((name) => name === (state.type as string)) ?? 'other';
    const address = getAddress(state);
    // Android also reports each change of signal strength.
    const previous = store.getState();
    if (type !== previous.type || address !== previous.address) store.setState({ type, address });
  });

  return {
    getConnectionType: () => store.getState().type,
    subscribe: (listener) => store.subscribe(({ type }) => listener(type)),
  };
}
