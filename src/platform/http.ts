import type { RequestHeaders } from './socket';

export interface HttpRequest {
  url: string;
  /** GET by default. */
  method?: 'GET' | 'POST' | 'DELETE';
  headers?: RequestHeaders;
  body?: string;
  signal?: AbortSignal;
  /** 10 s by default. */
  timeoutMs?: number;
}

export interface HttpResponse {
  status: number;
  /** The names are lowercase. */
  headers: Readonly<Record<string, string>>;
  body: string;
}

/**
 * Resolves for every status code, and rejects on a network failure, a timeout or an abort.
 * It follows no redirect, so `headers` and `body` reach only `url`. It neither sends nor stores cookies.
 */
export type HttpClient = (request: HttpRequest) => Promise<HttpResponse>;

export function isRedirect({ status, headers }: HttpResponse): boolean {
  return status >= 300 && status < 400 && headers.location !== undefined;
}
