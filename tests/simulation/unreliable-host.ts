import type { SocketHost } from '../../dev/stand-ins/memory-network';
import { DEFAULT_TIMEOUT_MS } from '../../src/music-assistant/client';
import { actionContext } from './action-context';
import type { Request } from './command-invariants';
import type { Random } from './random';

const DELAY_PROBABILITY = 0.5;

/** The requests of one socket that have no final reply, by id. */
type PendingRequests = Map<string | number, Request>;

interface RequestListener {
  onRequest: (request: Request) => void;
  /** The request timed out, or its socket closed before the reply. */
  onUnansweredRequest: (request: Request) => void;
}

/** Music Assistant's frames have a `message_id`, and Home Assistant's an `id`. */
const getRequestId = (frame) => frame.message_id ?? frame.id;

function decodeRequest({ command, args, type, id, ...fields }): Request {
  return command ? { command, args } : { command: type, args: fields };
}

/** The latency of one site, which all its sockets and HTTP requests share. */
export function createLatency(random: Random) {
  const latency = {
    maximumDelayMs: 0,
    drawDelayMs: () =>
      random.drawBoolean(DELAY_PROBABILITY) ? random.drawInteger(latency.maximumDelayMs) : 0,
  };
  return latency;
}

export type Latency = ReturnType<typeof createLatency>;

/**
 * Delays requests and replies independently, as a server that runs commands concurrently does.
 * Events keep their order, so a delayed reply can be older than an event that precedes it.
 */
export function createUnreliableHost(
  host: SocketHost,
  { drawDelayMs }: Latency,
  { onRequest, onUnansweredRequest }: RequestListener,
) {
  const totals = {
    requestCount: 0,
    laterPageCount: 0,
    delayedFrameCount: 0,
    reorderedReplyCount: 0,
  };
  const openSockets = new Set<PendingRequests>();
  const silentSockets = new WeakSet<PendingRequests>();

  /** Leaves the action's context, so that what a frame triggers is not attributed to the user. */
  function runAfter(delayMs: number, callback: () => void) {
    if (delayMs > 0) totals.delayedFrameCount += 1;
    actionContext.run(undefined, () => (delayMs > 0 ? setTimeout(callback, delayMs) : callback()));
  }

  const openSocket: SocketHost['openSocket'] = (listener) => {
    const pendingRequests: PendingRequests = new Map();
    // The `partial` frames of one reply share a delay, which keeps their order.
    const replyDelays = new Map<string | number, number>();
    openSockets.add(pendingRequests);

    function deliverFrame(data: string, frame) {
      if (!openSockets.has(pendingRequests) || silentSockets.has(pendingRequests)) return;
      const id = getRequestId(frame);
      if (pendingRequests.has(id) && !frame.partial) {
        if (pendingRequests.keys().next().value !== id) totals.reorderedReplyCount += 1;
        pendingRequests.delete(id);
        replyDelays.delete(id);
      }
      listener.onMessage(data);
    }

    function removeSocket() {
      if (openSockets.delete(pendingRequests)) pendingRequests.forEach(onUnansweredRequest);
    }

    const socket = actionContext.run(undefined, () =>
      host.openSocket({
        ...listener,
        onMessage(data: string) {
          const frame = JSON.parse(data);
          runAfter(replyDelays.get(getRequestId(frame)) ?? 0, () => deliverFrame(data, frame));
        },
        onClose(reason) {
          removeSocket();
          listener.onClose(reason);
        },
      }),
    );

    return {
      send(data: string) {
        const frame = JSON.parse(data);
        const id = getRequestId(frame);
        const request = decodeRequest(frame);
        const [requestDelayMs, replyDelayMs] = [drawDelayMs(), drawDelayMs()];
        totals.requestCount += 1;
        if (request.args?.offset) totals.laterPageCount += 1;
        // The hub's `auth` message has no id.
        if (id !== undefined) {
          pendingRequests.set(id, request);
          replyDelays.set(id, replyDelayMs);
        }
        onRequest(request);
        if (requestDelayMs + replyDelayMs >= DEFAULT_TIMEOUT_MS) onUnansweredRequest(request);
        runAfter(requestDelayMs, () => socket.send(data));
      },
      close() {
        removeSocket();
        socket.close();
      },
    };
  };

  return {
    openSocket,
    totals,
    /** The open sockets stay open but receive nothing more. */
    silenceSockets: () => openSockets.forEach((socket) => silentSockets.add(socket)),
    isSilent: () => [...openSockets].some((socket) => silentSockets.has(socket)),
    getOpenSocketCount: () => openSockets.size,
    getPendingCommands: () =>
      [...openSockets].flatMap((requests) => [...requests.values()].map(({ command }) => command)),
  };
}
