import { URL } from 'whatwg-url-minimum';

const DEFAULT_PORT = 8095;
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

/** Removes what copying and autocorrection add: invisible characters, quotes, spaces at separators. */
function cleanAddress(input: string): string {
  return input
    .replace(/[\u200b-\u200f\u2060\ufeff"“”<>]/g, '')
    .trim()
    .replace(/\s*([.:/])\s*/g, '$1');
}

/** `hostname` is normalized by `URL`: lowercase, with brackets around an IPv6 address. */
function isPrivateHost(hostname: string): boolean {
  if (hostname.startsWith('[')) return PRIVATE_IPV6_PATTERN.test(hostname);
  if (/^[\d.]+$/.test(hostname)) return PRIVATE_IPV4_PATTERN.test(hostname);
  return PRIVATE_NAME_PATTERN.test(hostname);
}

/**
 * Returns the base URLs that `input` can mean, most likely first, or none when it is no address.
 * Without a scheme, `http` is a candidate only for a private host.
 */
export function getCandidateUrls(input: string, defaultPort = DEFAULT_PORT): string[] {
  const text = cleanAddress(input);
  const scheme = SCHEME_PATTERN.exec(text)?.[1]?.toLowerCase().replace(/^ws/, 'http');
  if (scheme !== undefined && scheme !== 'http' && scheme !== 'https') return [];

  const location = text.replace(SCHEME_PATTERN, '');
  const isBareIpv6 = /^[\da-f]*(:[\da-f]*){2,}$/i.test(location);
  const url = URL.parse(`${scheme ?? 'https'}://${isBareIpv6 ? `[${location}]` : location}`);
  if (!url) return [];

  const path = url.pathname.replace(/\/+$/, '').replace(PAGE_SUFFIX_PATTERN, '');
  const typedPort = isBareIpv6 ? undefined : /^[^/?#]*(:\d+)([/?#]|$)/.exec(location)?.[1];
  const isPrivate = isPrivateHost(url.hostname);
  const schemes = scheme ? [scheme] : isPrivate ? ['http', 'https'] : ['https'];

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
