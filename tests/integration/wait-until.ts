import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Repeats `assertCondition` until it stops throwing. After `timeoutMs` it throws the last error. */
export async function waitUntil<Result>(
  assertCondition: () => Result | Promise<Result>,
  timeoutMs = 30_000,
): Promise<Result> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertCondition();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}
