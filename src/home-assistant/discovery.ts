import { URL } from 'whatwg-url-minimum';
import type { DiscoveredService, LocalNetwork } from '../platform/local-network';

/** Hubs advertise `_home-assistant._tcp`, with their instance id in the attribute `uuid`. */
export const HUB_SERVICE_TYPE = 'home-assistant';
const DISCOVERY_TIMEOUT_MS = 2500;
/** A single label, or a name in a domain that each network resolves for itself. */
const LOCAL_NAME_PATTERN =
  /^[^.:]+$|\.(local|lan|home|internal|localdomain|home\.arpa|fritz\.box)\.?$/;

function getHostname(url = ''): string | undefined {
  return URL.parse(url)?.hostname.replace(/^\[|\]$/g, '');
}

/** A hub does not advertise its host's local names, so any hub on this network can have one. */
function canServeUrl({ addresses, attributes }: DiscoveredService, url: string): boolean {
  const hostname = getHostname(url) ?? '';
  return (
    addresses.includes(hostname) ||
    getHostname(attributes.internal_url) === hostname ||
    LOCAL_NAME_PATTERN.test(hostname)
  );
}

/** Browses until `select` returns a value. Resolves to undefined after the timeout. */
function browseHubs<Selected>(
  localNetwork: LocalNetwork,
  url: string,
  select: (instanceIds: string[]) => Selected | undefined,
): Promise<Selected | undefined> {
  return new Promise((resolve) => {
    function finishDiscovery(selected?: Selected) {
      clearTimeout(timer);
      stopBrowsing();
      resolve(selected);
    }
    const timer = setTimeout(finishDiscovery, DISCOVERY_TIMEOUT_MS);
    const stopBrowsing = localNetwork.discoverServices(HUB_SERVICE_TYPE, (services) => {
      const hubs = services.filter((service) => canServeUrl(service, url));
      const selected = select(hubs.flatMap(({ attributes }) => attributes.uuid ?? []));
      if (selected !== undefined) finishDiscovery(selected);
    });
  });
}

/** Returns the id of the hub that is advertised at `url`. HTTPS needs none: TLS identifies the host. */
export async function discoverInstanceId(localNetwork: LocalNetwork, url: string) {
  if (!url.startsWith('http:')) return undefined;
  return browseHubs(localNetwork, url, (instanceIds) => instanceIds[0]);
}

export async function isHubAdvertised(localNetwork: LocalNetwork, url: string, instanceId: string) {
  const match = await browseHubs(localNetwork, url, (ids) => ids.find((id) => id === instanceId));
  return match !== undefined;
}
