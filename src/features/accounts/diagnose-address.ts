import * as v from 'valibot';
import { URL } from 'whatwg-url-minimum';
import { ConnectionClosedError, HandshakeError } from '../../music-assistant/errors';
import { parseFrame } from '../../music-assistant/frames';
import { isServerInfo } from '../../music-assistant/server-info';
import {
  isRedirect,
  type HttpClient,
  type HttpRequest,
  type HttpResponse,
} from '../../platform/http';
import type { RequestHeaders } from '../../platform/socket';
import { getCandidateUrls, isHttpsAssumed } from './address';
import type { SignInFailure } from './sign-in-error';

const REQUEST_TIMEOUT_MS = 3000;
/** OkHttp describes the certificate in words; SocketRocket reports a Secure Transport status. */
const CERTIFICATE_REASON_PATTERN =
  /certifica|trust anchor|not verified|server cert|-98(0[78]|1[2-5]|43)/i;
const ACCESS_DENIED_STATUSES = [401, 403, 407];
const MAXIMUM_REDIRECT_COUNT = 3;

const hubManifestSchema = v.object({ name: v.literal('Home Assistant') });

interface DiagnosisContext {
  sendHttpRequest: HttpClient;
  signal: AbortSignal;
  /** The headers of an access proxy. */
  headers?: RequestHeaders;
}

function getRedirectUrl(response: HttpResponse, requestUrl: string): string | undefined {
  if (!isRedirect(response)) return undefined;
  const url = URL.parse(response.headers.location ?? '', requestUrl)?.href;
  return url?.startsWith('http') ? url : undefined;
}

/** Returns the last response with its URL. Only the first request carries `request.headers`. */
async function followRedirects(sendHttpRequest: HttpClient, request: HttpRequest) {
  let { url } = request;
  let response = await sendHttpRequest(request);
  for (let count = 0; count < MAXIMUM_REDIRECT_COUNT; count += 1) {
    const redirectUrl = getRedirectUrl(response, url);
    if (redirectUrl === undefined) break;
    url = redirectUrl;
    response = await sendHttpRequest({ ...request, url, headers: undefined });
  }
  return { ...response, url };
}

/** Names the reason why no socket opened at `address`. */
export async function diagnoseAddress(
  address: string,
  error: unknown,
  { sendHttpRequest, signal, headers }: DiagnosisContext,
): Promise<SignInFailure> {
  if (error instanceof HandshakeError) return error.failure;
  const unreachable = isHttpsAssumed(address) ? 'unreachableOverHttps' : 'unreachable';
  if (!(error instanceof ConnectionClosedError)) return unreachable;
  if (CERTIFICATE_REASON_PATTERN.test(error.reason)) return 'untrustedCertificate';

  const candidateUrls = getCandidateUrls(address);
  const [baseUrl = ''] = candidateUrls;
  const sendRequest = (request: HttpRequest) =>
    followRedirects(sendHttpRequest, { ...request, signal, timeoutMs: REQUEST_TIMEOUT_MS }).catch(
      () => undefined,
    );
  const [info, manifest] = await Promise.all([
    sendRequest({ url: `${baseUrl}/info`, headers }),
    sendRequest({ url: `${new URL(baseUrl).origin}/manifest.json` }),
  ]);

  if (info && isServerInfo(parseFrame(info.body))) {
    const wasSocketTried = candidateUrls.some((url) => `${url}/info` === info.url);
    return wasSocketTried ? 'socketBlocked' : 'redirected';
  }
  if (manifest && v.is(hubManifestSchema, parseFrame(manifest.body))) return 'homeAssistant';
  if (info && ACCESS_DENIED_STATUSES.includes(info.status)) return 'accessDenied';
  // A proxy answers with a 5xx status while the server behind it is down.
  return info && info.status < 500 ? 'notMusicAssistant' : unreachable;
}
