import type { HttpResponse } from '../../src/platform/http';
import type { SimulatedServer } from '../../src/simulated-server/create-server';

/** Answers `GET /info` and an unauthenticated `POST /api`. Every other path is not found. */
export function answerHttpRequest({ state }: SimulatedServer, path: string): HttpResponse {
  const headers = { date: new Date().toUTCString(), 'content-type': 'text/plain' };
  if (path === '/info') {
    const body = JSON.stringify(state.info);
    return { status: 200, headers: { ...headers, 'content-type': 'application/json' }, body };
  }
  if (path !== '/api') return { status: 404, headers, body: 'Not found' };
  return state.users.length === 0
    ? { status: 503, headers, body: 'Setup required' }
    : { status: 401, headers, body: 'Authentication required' };
}
