import * as v from 'valibot';
import { URL } from 'whatwg-url-minimum';
import { ConnectionClosedError, HandshakeError } from '../../music-assistant/errors';
import { parseFrame } from '../../music-assistant/frames';
import { isServerInfo } from '../../music-assistant/server-info';
import type { HttpClient } from '../../platform/http';
import { getCandidateUrls, isHttpsAssumed } from './address';
import type { SignInFailure } from './sign-in-error';

const REQUEST_TIMEOUT_MS = 3000;
/** OkHttp describes the certificate in words; SocketRocket reports a Secure Transport status. */
const CERTIFICATE_REASON_PATTERN =
  /certifica|trust anchor|not verified|server cert|-98(0[78]|1[2-5]|43)/i;
const ACCESS_DENIED_STATUSES = [401, 403, 407];

const hubManifestSchema = v.object({ name: v.literal('Home Assistant') });

/**
 * Names the reason why no socket opened at `address`. The requests carry no headers of an access
 * proxy, because the HTTP client would forward them on a redirect to another host.
 */
export async function diagnoseAddress(
  address: string,
  error: unknown,
  { sendHttpRequest, signal }: { sendHttpRequest: HttpClient; signal: AbortSignal },
): Promise<SignInFailure> {
  if (error instanceof HandshakeError) return error.failure;
  const unreachable = isHttpsAssumed(address) ? 'unreachableOverHttps' : 'unreachable';
  if (!(error instanceof ConnectionClosedError)) return unreachable;
  if (CERTIFICATE_REASON_PATTERN.test(error.reason)) return 'untrustedCertificate';

  const [baseUrl = ''] = getCandidateUrls(address);
  const sendRequest = (url: string) =>
    sendHttpRequest({ url, signal, timeoutMs: REQUEST_TIMEOUT_MS }).catch(() => undefined);
  const [info, manifest] = await Promise.all([
    sendRequest(`${baseUrl}/info`),
    sendRequest(`${new URL(baseUrl).origin}/manifest.json`),
  ]);

  if (info && isServerInfo(parseFrame(info.body))) return 'socketBlocked';
  if (manifest && v.is(hubManifestSchema, parseFrame(manifest.body))) return 'homeAssistant';
  if (info && ACCESS_DENIED_STATUSES.includes(info.status)) return 'accessDenied';
  // A proxy answers with a 5xx status while the server behind it is down.
  return info && info.status < 500 ? 'notMusicAssistant' : unreachable;
}
