import { CommandError, ReplyTooLargeError, TimeoutError } from './errors';

/** A batch has 500 items. Each one restarts the timeout, so their count needs its own limit. */
export const MAXIMUM_BATCH_COUNT = 2000;
/** In characters, over all the frames of one reply. */
export const MAXIMUM_REPLY_LENGTH = 128_000_000;

export interface Reply {
  messageId: string;
  result: unknown;
  isPartial: boolean;
  errorCode: number | null;
  details: string | null;
}

interface PendingRequest {
  command: string;
  timeoutMs: number;
  timer?: ReturnType<typeof setTimeout>;
  batches: unknown[];
  receivedLength: number;
  resolve: (result: unknown) => void;
  reject: (error: Error) => void;
}

/** Matches replies to requests by message id, joins `partial` batches and applies timeouts. */
export function createRequestTracker() {
  const pendingRequests = new Map<string, PendingRequest>();
  let requestCount = 0;

  function restartTimeout(messageId: string, request: PendingRequest) {
    clearTimeout(request.timer);
    request.timer = setTimeout(() => {
      pendingRequests.delete(messageId);
      request.reject(new TimeoutError(request.command, request.timeoutMs));
    }, request.timeoutMs);
  }

  function addRequest(command: string, timeoutMs: number) {
    requestCount += 1;
    const messageId = String(requestCount);
    const result = new Promise<unknown>((resolve, reject) => {
      const request = { command, timeoutMs, batches: [], receivedLength: 0, resolve, reject };
      pendingRequests.set(messageId, request);
      restartTimeout(messageId, request);
    });
    return { messageId, result };
  }

  /** Rejects the request. The later frames of its reply are ignored. */
  function refuseOversizedReply(messageId: string) {
    const request = pendingRequests.get(messageId);
    if (!request) return;
    clearTimeout(request.timer);
    pendingRequests.delete(messageId);
    request.reject(new ReplyTooLargeError(request.command));
  }

  /** `frameLength` counts toward the limit of a reply that has several frames. */
  function handleReply(reply: Reply, frameLength = 0) {
    const request = pendingRequests.get(reply.messageId);
    if (!request) return;

    request.receivedLength += frameLength;
    const hasTooManyBatches = reply.isPartial && request.batches.length >= MAXIMUM_BATCH_COUNT;
    if (hasTooManyBatches || request.receivedLength > MAXIMUM_REPLY_LENGTH) {
      refuseOversizedReply(reply.messageId);
      return;
    }

    if (reply.isPartial) {
      request.batches.push(reply.result ?? []);
      restartTimeout(reply.messageId, request);
      return;
    }

    clearTimeout(request.timer);
    pendingRequests.delete(reply.messageId);
    if (reply.errorCode !== null) {
      request.reject(new CommandError(request.command, reply.errorCode, reply.details ?? ''));
    } else if (request.batches.length > 0) {
      request.resolve([...request.batches, reply.result ?? []].flat());
    } else {
      request.resolve(reply.result);
    }
  }

  function rejectAll(error: Error) {
    for (const request of pendingRequests.values()) {
      clearTimeout(request.timer);
      request.reject(error);
    }
    pendingRequests.clear();
  }

  return { addRequest, handleReply, refuseOversizedReply, rejectAll };
}
