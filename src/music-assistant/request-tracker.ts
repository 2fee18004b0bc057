import { CommandError, TimeoutError } from './errors';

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
      const request = { command, timeoutMs, batches: [], resolve, reject };
      pendingRequests.set(messageId, request);
      restartTimeout(messageId, request);
    });
    return { messageId, result };
  }

  function handleReply(reply: Reply) {
    const request = pendingRequests.get(reply.messageId);
    if (!request) return;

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

  return { addRequest, handleReply, rejectAll };
}
