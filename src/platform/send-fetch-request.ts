import type { HttpClient } from './http';

const DEFAULT_TIMEOUT_MS = 10_000;
/** React Native ignores `redirect`. NonRedirectingRequestHandler.mm and MainApplication.kt apply it. */
const FETCH_OPTIONS = { credentials: 'omit', redirect: 'manual' } as const;

/** The `HttpClient` on the global `fetch`. */
export const sendFetchRequest: HttpClient = async ({ url, signal, timeoutMs, ...options }) => {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs ?? DEFAULT_TIMEOUT_MS);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);

  try {
    const response = await fetch(url, { ...options, ...FETCH_OPTIONS, signal: controller.signal });
    const headers: Record<string, string> = {};
    const addHeader = (value: string, name: string) => (headers[name.toLowerCase()] = value);
    response.headers.forEach(addHeader);
    return { status: response.status, headers, body: await response.text() };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
};
