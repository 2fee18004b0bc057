import { Linking } from 'react-native';
import Zeroconf from 'react-native-zeroconf';
import type { LocalNetwork, LocalNetworkAccess } from '../local-network';

/** iOS has no status API. The library advertises this type and waits to see its own service. */
const PROBE_SERVICE_TYPE = 'mremote-probe';

async function getAccess(request: boolean): Promise<LocalNetworkAccess> {
  const zeroconf = new Zeroconf();
  try {
    return await zeroconf.checkLocalNetworkAccess({ type: PROBE_SERVICE_TYPE, request });
  } catch {
    return 'unknown';
  } finally {
    zeroconf.removeDeviceListeners();
  }
}

export const localNetwork: LocalNetwork = {
  requestAccess: () => getAccess(true),
  checkAccess: () => getAccess(false),

  discoverServices(type, listener) {
    const zeroconf = new Zeroconf();
    const services = new Map<string, Parameters<typeof listener>[0][number]>();
    zeroconf.on('resolved', ({ name, addresses, port, txt }) => {
      services.set(name, { name, addresses, port, attributes: txt });
      listener([...services.values()]);
    });
    zeroconf.on('remove', (name) => {
      if (services.delete(name)) listener([...services.values()]);
    });
    // The emitter throws an error that has no listener. A failed scan only finds nothing.
    zeroconf.on('error', () => undefined);
    zeroconf.scan({ type });
    return () => {
      zeroconf.stop();
      zeroconf.removeDeviceListeners();
    };
  },

  openSettings: () => void Linking.openSettings(),
};
