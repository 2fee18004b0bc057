import type { DiscoveredService } from '../platform/local-network';

/** Servers advertise `_mass._tcp`, with their server info as attributes. */
export const SERVICE_TYPE = 'mass';

export interface AdvertisedServer {
  name: string;
  host: string;
  /** The host and port, as the user would type them. */
  address: string;
  version: string | undefined;
}

/** Returns null for a service with no usable address. A link-local one needs an interface name. */
export function decodeAdvertisement(service: DiscoveredService): AdvertisedServer | null {
  const { addresses, port, attributes } = service;
  const ipAddress = addresses.find((candidate) => !/^fe80:/i.test(candidate));
  if (ipAddress === undefined) return null;
  const host = ipAddress.includes(':') ? `[${ipAddress}]` : ipAddress;
  return {
    name: attributes.name ?? 'Music Assistant',
    host,
    address: `${host}:${port}`,
    version: attributes.server_version,
  };
}
