import type { TestServer } from '../../dev/server/test-server';
import type { SocketHost } from '../../dev/stand-ins/memory-network';
import { actionContext } from './action-context';
import type { Random } from './random';

const DELAY_PROBABILITY = 0.5;

export interface Request {
  message_id: string;
  command: string;
  args?: Record<string, unknown>;
}

/**
 * Delays requests and replies independently, as a server that runs commands concurrently does.
 * Events keep their order, so a delayed reply can be older than an event that precedes it.
 */
export function createUnreliableHost(
  server: TestServer,
  random: Random,
  onRequest: (request: Request) => void,
) {
  const conditions = { maximumDelayMs: 0 };
  const totals = { requestCount: 0, delayedFrameCount: 0, reorderedReplyCount: 0 };
  /** For each open socket, the commands without a final reply, by message id. */
  const openSockets = new Set<Map<string, string>>();
  const silentSockets = new WeakSet<Map<string, string>>();

  const drawDelayMs = () =>
    random.drawBoolean(DELAY_PROBABILITY) ? random.drawInteger(conditions.maximumDelayMs) : 0;

  /** Leaves the action's context, so that what a frame triggers is not attributed to the user. */
  function runAfter(delayMs: number, callback: () => void) {
    if (delayMs > 0) totals.delayedFrameCount += 1;
    actionContext.run(undefined, () => (delayMs > 0 ? setTimeout(callback, delayMs) : callback()));
  }

  const openSocket: SocketHost['openSocket'] = (listener) => {
    const pendingCommands = new Map<string, string>();
    // The `partial` frames of one reply share a delay, which keeps their order.
    const replyDelays = new Map<string, number>();
    openSockets.add(pendingCommands);

    function deliverFrame(data: string, { message_id, partial }) {
      if (!openSockets.has(pendingCommands) || silentSockets.has(pendingCommands)) return;
      if (pendingCommands.has(message_id) && !partial) {
        if (pendingCommands.keys().next().value !== message_id) totals.reorderedReplyCount += 1;
        pendingCommands.delete(message_id);
        replyDelays.delete(message_id);
      }
      listener.onMessage(data);
    }

    const socket = actionContext.run(undefined, () =>
      server.openSocket({
        ...listener,
        onMessage(data: string) {
          const frame = JSON.parse(data);
          runAfter(replyDelays.get(frame.message_id) ?? 0, () => deliverFrame(data, frame));
        },
        onClose(reason) {
          openSockets.delete(pendingCommands);
          listener.onClose(reason);
        },
      }),
    );

    return {
      send(data: string) {
        const request: Request = JSON.parse(data);
        totals.requestCount += 1;
        pendingCommands.set(request.message_id, request.command);
        replyDelays.set(request.message_id, drawDelayMs());
        onRequest(request);
        runAfter(drawDelayMs(), () => socket.send(data));
      },
      close() {
        openSockets.delete(pendingCommands);
        socket.close();
      },
    };
  };

  return {
    openSocket,
    conditions,
    totals,
    /** The open sockets stay open but receive nothing more. */
    silenceSockets: () => openSockets.forEach((socket) => silentSockets.add(socket)),
    isSilent: () => [...openSockets].some((socket) => silentSockets.has(socket)),
    getOpenSocketCount: () => openSockets.size,
    getPendingCommands: () => [...openSockets].flatMap((commands) => [...commands.values()]),
  };
}
