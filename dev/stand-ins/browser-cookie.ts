import type { RequestHeaders } from '../../src/platform/socket';

/**
 * A page cannot set a `Cookie` header, but its own cookies go to every port of its host. That is
 * enough for the simulated hub's ingress proxy.
 */
export function storeCookieHeader(headers: RequestHeaders | undefined) {
  for (const cookie of headers?.Cookie?.split('; ') ?? []) document.cookie = `${cookie}; path=/`;
}
