import { URL } from 'whatwg-url-minimum';
import { cleanPastedText } from './pasted-text';
import { splitUserInfo } from './user-info';

const DEFAULT_PORT = 8095;
const MAXIMUM_ADDRESS_LENGTH = 2000;
const MAXIMUM_HOSTNAME_LENGTH = 253;
const SCHEME_PATTERN = /^([a-z][a-z\d+.-]*):\/\//i;
const PRIVATE_NAME_PATTERN =
  /^[^.]+$|\.(local|lan|home|internal|localdomain|localhost|home\.arpa|fritz\.box|ts\.net)\.?$/;
/** Loopback, RFC 1918, link-local, and the shared range 100.64.0.0/10 of mesh VPNs. */
const PRIVATE_IPV4_PATTERN =
  /^(127|10|192\.168|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\./;
/** Loopback, unique local and link-local. */
const PRIVATE_IPV6_PATTERN = /^\[(::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/;
/** The server's own pages, which a URL copied from a browser can end in. */
const PAGE_SUFFIX_PATTERN = /\/(ws|info|login|setup|index\.html)$/;
const HOSTNAME_PATTERN = /^(\[[\da-f:]+\]|([\w-]{1,63}\.)*[\w-]{1,63}\.?)$/;
const PATH_PATTERN = /^([\w.~!$&'()*+,;=:@/-]|%[\da-f]{2})*$/i;
const IPV4_PATTERN = /^\d+\.\d+\.\d+\.\d+(?=$|[:/?#])/;

/** Removes what copying and autocorrection add, and repairs a mistyped or repeated `http://`. */
function cleanAddress(input: string): string {
  return cleanPastedText(input.normalize('NFKC'))
    .replace(/^[(<\s]+|[)>.,;\s"'`”’]+$/g, '')
    .replaceAll('。', '.')
    .replaceAll('\\', '/')
    .replace(/\s*([.:/])\s*/g, '$1')
    .replace(/^(?:(https?)(?::\/*|\/+))+/i, '$1://');
}

/** `URL` reads `020` as octal, but a router that pads its addresses means 20. */
function removeLeadingZeros(location: string): string {
  return location.replace(IPV4_PATTERN, (address) => address.split('.').map(Number).join('.'));
}

/**
 * `URL` accepts more than a phone does: Android's socket module throws a fatal exception for port 0,
 * an empty or long label, or a character such as `|`. `URL` also completes `192.168.1` to `192.168.0.1`.
 */
function isUsableUrl(
  { username, password, hostname, port, pathname }: URL,
  location: string,
): boolean {
  const isCompletedIpv4 = IPV4_PATTERN.test(hostname) && !location.includes(hostname);
  return (
    username + password === '' &&
    hostname.length <= MAXIMUM_HOSTNAME_LENGTH &&
    HOSTNAME_PATTERN.test(hostname) &&
    !isCompletedIpv4 &&
    port !== '0' &&
    PATH_PATTERN.test(pathname)
  );
}

/** `hostname` is normalized by `URL`: lowercase, with brackets around an IPv6 address. */
function isPrivateHost(hostname: string): boolean {
  if (hostname.startsWith('[')) return PRIVATE_IPV6_PATTERN.test(hostname);
  if (/^[\d.]+$/.test(hostname)) return PRIVATE_IPV4_PATTERN.test(hostname);
  return PRIVATE_NAME_PATTERN.test(hostname);
}

/**
 * Returns the base URLs that `input` can mean, most likely first, or none when it is no address.
 * Without a scheme, `http` is a candidate only for a private host. The URLs omit `user:password@`.
 */
export function getCandidateUrls(input: string, defaultPort = DEFAULT_PORT): string[] {
  if (input.length > MAXIMUM_ADDRESS_LENGTH) return [];
  const text = cleanAddress(splitUserInfo(input)?.address ?? '');
  const scheme = SCHEME_PATTERN.exec(text)?.[1]?.toLowerCase().replace(/^ws/, 'http');
  if (scheme !== undefined && scheme !== 'http' && scheme !== 'https') return [];

  const location = removeLeadingZeros(text.replace(SCHEME_PATTERN, ''));
  const isBareIpv6 = /^[\da-f]*(:[\da-f]*){2,}$/i.test(location);
  const url = URL.parse(`${scheme ?? 'https'}://${isBareIpv6 ? `[${location}]` : location}`);
  if (!url || !isUsableUrl(url, location)) return [];

  const path = url.pathname.replace(/\/+$/, '').replace(PAGE_SUFFIX_PATTERN, '');
  const typedPort = isBareIpv6 ? undefined : /^[^/?#]*(:\d+)([/?#]|$)/.exec(location)?.[1];
  const isPrivate = isPrivateHost(url.hostname);
  const firstScheme = scheme ?? (isPrivate ? 'http' : 'https');
  // A browser follows a proxy's redirect from `http` to `https`, and a socket does not.
  const canUpgrade = firstScheme === 'http' && !(scheme && typedPort);
  const schemes = canUpgrade ? ['http', 'https'] : [firstScheme];

  const getPorts = (candidateScheme: string) => {
    if (typedPort) return [typedPort];
    const isDirect = isPrivate && path === '' && candidateScheme === 'http';
    return isDirect ? [`:${defaultPort}`, ''] : ['', `:${defaultPort}`];
  };
  return schemes.flatMap((candidate) =>
    getPorts(candidate).map((port) => `${candidate}://${url.hostname}${port}${path}`),
  );
}

export function getHostname(address: string): string {
  return URL.parse(getCandidateUrls(address)[0] ?? '')?.hostname ?? '';
}

export function isPrivateAddress(address: string): boolean {
  return isPrivateHost(getHostname(address));
}

/** True for a typed `http://` to a public host, where others on the route can read a token. */
export function isPublicCleartextAddress(address: string): boolean {
  const isCleartext = getCandidateUrls(address).some((url) => url.startsWith('http:'));
  return isCleartext && !isPrivateAddress(address);
}

/** True for a public host without a scheme, for which `http` is not tried. */
export function isHttpsAssumed(address: string): boolean {
  return !SCHEME_PATTERN.test(cleanAddress(address)) && !isPrivateAddress(address);
}

export function formatAddress(url: string): string {
  return url.replace(SCHEME_PATTERN, '');
}
