import * as v from 'valibot';
import type { Client } from './client';
import { decodeList, decodeValue, optionalString, stringList } from './decoding';
import { CommandError, ErrorCode, isUnanswered } from './errors';

/** The interval of `tasks/get`, which covers a `tasks_updated` event lost to a reconnection. */
const POLL_INTERVAL_MS = 5000;

const taskSchema = v.pipe(
  v.object({
    id: v.string(),
    status: v.string(),
    last_error: optionalString,
    failure_messages: stringList,
  }),
  v.transform((wire) => ({
    id: wire.id,
    hasFailed: ['failed', 'cancelled'].includes(wire.status),
    hasEnded: ['success', 'partial_success', 'failed', 'cancelled'].includes(wire.status),
    errorDetails: wire.last_error ?? wire.failure_messages[0] ?? '',
  })),
);

/** Work that the server has queued. It can still fail after the command has succeeded. */
export type ServerTask = v.InferOutput<typeof taskSchema>;

/** Returns null for the empty result of schema 28, whose commands finish before they reply. */
export function decodeTask(result: unknown): ServerTask | null {
  return result === null ? null : decodeValue(taskSchema, result);
}

/** Resolves with the task when an event reports its end, or with null after the poll interval. */
function waitForEndEvent(client: Client, taskId: string): Promise<ServerTask | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolveWait(null), POLL_INTERVAL_MS);
    const unsubscribe = client.subscribeToEvents(({ name, data }) => {
      if (name !== 'tasks_updated') return;
      const task = decodeList(taskSchema, data).find(({ id }) => id === taskId);
      if (task?.hasEnded) resolveWait(task);
    });

    function resolveWait(task: ServerTask | null) {
      clearTimeout(timer);
      unsubscribe();
      resolve(task);
    }
  });
}

/** Returns `task` unchanged when the request is lost, because the task continues on the server. */
async function pollTask(client: Client, task: ServerTask): Promise<ServerTask> {
  try {
    return decodeValue(taskSchema, await client.sendCommand('tasks/get', { task_id: task.id }));
  } catch (error) {
    if (isUnanswered(error)) return task;
    throw error;
  }
}

/**
 * Resolves when the task has ended, across reconnections. A failed or canceled task rejects with a
 * `CommandError` that carries the server's text. Pass `session.waitForClient`.
 */
export async function waitForTask(
  initialTask: ServerTask | null,
  waitForClient: () => Promise<Client>,
): Promise<void> {
  if (!initialTask) return;
  let task = initialTask;
  while (!task.hasEnded) {
    const client = await waitForClient();
    task = (await waitForEndEvent(client, task.id)) ?? (await pollTask(client, task));
  }
  if (task.hasFailed) {
    throw new CommandError('tasks/get', ErrorCode.unexpectedException, task.errorDetails);
  }
}
