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

function advertisesHostname({ addresses, attributes }: DiscoveredService, hostname: string) {
  return addresses.includes(hostname) || getHostname(attributes.internal_url) === hostname;
}

/** A hub does not advertise its host's local names, so any hub on this network can have one. */
function canServeHostname(service: DiscoveredService, hostname: string): boolean {
  return advertisesHostname(service, hostname) || LOCAL_NAME_PATTERN.test(hostname);
}

interface HubQuery {
  url: string;
  isMatch: (service: DiscoveredService, hostname: string) => boolean;
  /** Ends the search before the timeout. */
  isComplete: (instanceIds: string[]) => boolean;
}

/** Resolves to the ids of the advertised hubs that match the host of `url`. */
function browseHubs(localNetwork: LocalNetwork, { url, isMatch, isComplete }: HubQuery) {
  const hostname = getHostname(url) ?? '';
  let instanceIds: string[] = [];
  return new Promise<string[]>((resolve) => {
    function finishDiscovery() {
      clearTimeout(timer);
      stopBrowsing();
      resolve(instanceIds);
    }
    const timer = setTimeout(finishDiscovery, DISCOVERY_TIMEOUT_MS);
    const stopBrowsing = localNetwork.discoverServices(HUB_SERVICE_TYPE, (services) => {
      const hubs = services.filter((service) => isMatch(service, hostname));
      instanceIds = hubs.flatMap(({ attributes }) => attributes.uuid ?? []);
      if (isComplete(instanceIds)) finishDiscovery();
    });
  });
}

/** HTTPS needs no id: TLS identifies the host. */
async function findFirstId(localNetwork: LocalNetwork, url: string, isMatch: HubQuery['isMatch']) {
  if (!url.startsWith('http:')) return undefined;
  const isComplete = (instanceIds: string[]) => instanceIds.length > 0;
  return (await browseHubs(localNetwork, { url, isMatch, isComplete }))[0];
}

/** Returns the id of a hub on this network that can be the one at `url`. */
export function discoverInstanceId(localNetwork: LocalNetwork, url: string) {
  return findFirstId(localNetwork, url, canServeHostname);
}

/**
 * Like `discoverInstanceId`, for a phone that may reach `url` through a VPN from another hub's network.
 * Of the local names it accepts only `.local`, which no VPN resolves.
 */
export function discoverExactInstanceId(localNetwork: LocalNetwork, url: string) {
  const isMatch = (service: DiscoveredService, hostname: string) =>
    advertisesHostname(service, hostname) || /\.local\.?$/.test(hostname);
  return findFirstId(localNetwork, url, isMatch);
}

/** Says which hub can be at `url` on this network: the one with `instanceId`, another, or none. */
export async function identifyAdvertisedHub(
  localNetwork: LocalNetwork,
  url: string,
  instanceId: string,
) {
  const isComplete = (instanceIds: string[]) => instanceIds.includes(instanceId);
  const instanceIds = await browseHubs(localNetwork, {
    url,
    isMatch: canServeHostname,
    isComplete,
  });
  if (isComplete(instanceIds)) return 'same';
  return instanceIds.length > 0 ? 'other' : 'none';
}
