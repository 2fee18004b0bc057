import { hex } from '@scure/base';
import * as v from 'valibot';
import { ConnectionClosedError, TimeoutError } from '../music-assistant/errors';

export const MAXIMUM_BODY_BYTES = 8 * 1024 * 1024;
/** The gateway allows 20 s for its own request and 10 s for sending. */
export const REQUEST_TIMEOUT_MS = 30_000;
const RESPONSE_PATTERN = /^\{\s*"type":\s*"http-proxy-response"/;

const responseSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    id: v.string(),
    status: v.number(),
    headers: v.optional(v.record(v.string(), v.string()), {}),
    /** On the API channel: the whole body, in hexadecimal. */
    body: v.optional(v.string()),
    /** On the proxy channel: the number of bytes in the binary frames that follow. */
    size: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0)), 0),
  }),
);

type ResponseHeader = v.InferOutput<typeof responseSchema>;

export interface ProxyResponse {
  status: number;
  contentType: string | undefined;
  body: Uint8Array;
}

export function isProxyResponse(text: string): boolean {
  return RESPONSE_PATTERN.test(text);
}

/** HTTP GET requests to the server, through the gateway. */
export function createHttpProxy(sendText: (text: string) => void) {
  const requests = new Map<string, (outcome: ProxyResponse | Error) => void>();
  let download: { header: ResponseHeader; body: Uint8Array; offset: number } | null = null;
  let requestCount = 0;

  function rejectRequest(id: string, reason: string) {
    requests.get(id)?.(new Error(`Response ${id} ${reason}.`));
  }

  function resolveRequest({ id, status, headers }: ResponseHeader, body: Uint8Array) {
    const contentType = Object.entries(headers).find(([name]) => /^content-type$/i.test(name))?.[1];
    requests.get(id)?.({ status, contentType, body });
  }

  function receiveHexadecimalBody(header: ResponseHeader, body: string) {
    try {
      resolveRequest(header, hex.decode(body));
    } catch {
      rejectRequest(header.id, 'has a body that is not hexadecimal');
    }
  }

  function receiveHeader(text: string) {
    if (download) rejectRequest(download.header.id, 'was abandoned by the gateway');
    download = null;
    const result = v.safeParse(responseSchema, text);
    if (!result.success) return;
    const header = result.output;

    if (header.body !== undefined) {
      receiveHexadecimalBody(header, header.body);
    } else if (header.size > MAXIMUM_BODY_BYTES) {
      rejectRequest(header.id, `exceeds the limit of ${MAXIMUM_BODY_BYTES} bytes`);
    } else {
      download = { header, body: new Uint8Array(header.size), offset: 0 };
      // Completes an empty body, which has no frames.
      receiveBytes(new Uint8Array());
    }
  }

  function receiveBytes(bytes: Uint8Array) {
    if (!download) return;
    const { header, body, offset } = download;
    download.offset += bytes.length;
    if (download.offset > body.length) {
      download = null;
      rejectRequest(header.id, `is longer than its size of ${header.size} bytes`);
      return;
    }
    body.set(bytes, offset);
    if (download.offset < body.length) return;
    download = null;
    resolveRequest(header, body);
  }

  function sendRequest(path: string): Promise<ProxyResponse> {
    const id = String((requestCount += 1));
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => settleRequest(new TimeoutError('http-proxy-request', REQUEST_TIMEOUT_MS)),
        REQUEST_TIMEOUT_MS,
      );
      function settleRequest(outcome: ProxyResponse | Error) {
        clearTimeout(timer);
        requests.delete(id);
        if (outcome instanceof Error) reject(outcome);
        else resolve(outcome);
      }
      requests.set(id, settleRequest);
      sendText(
        JSON.stringify({ type: 'http-proxy-request', id, method: 'GET', path, headers: {} }),
      );
    });
  }

  function receiveFrame(data: string | ArrayBuffer) {
    if (typeof data === 'string') receiveHeader(data);
    else receiveBytes(new Uint8Array(data));
  }

  return {
    sendRequest,
    receiveFrame,
    rejectAll() {
      for (const settleRequest of [...requests.values()])
        settleRequest(new ConnectionClosedError());
    },
  };
}
