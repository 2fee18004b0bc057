import { HubError } from '../../home-assistant/errors';
import { ConnectionClosedError, HandshakeError } from '../../music-assistant/errors';
import { RemoteAccessError } from '../../remote-access/errors';

/** How long a silent route delays the next one. */
export const ROUTE_DELAY_MS = 500;
/** Addresses that stay silent for this long count as failed, and the Remote ID is tried. */
export const LAST_RESORT_DELAY_MS = 2000;

/** Returns a controller that also aborts when `signal` does. */
function createChildController(signal: AbortSignal): AbortController {
  const controller = new AbortController();
  if (signal.aborted) controller.abort();
  signal.addEventListener('abort', () => controller.abort());
  return controller;
}

/** Resolves when `attempt` rejects or has run for `delayMs`, and never after it has succeeded. */
function waitForFailureOrDelay(attempt: Promise<unknown>, delayMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    void attempt.catch(() => resolve()).finally(() => clearTimeout(timer));
  });
}

/**
 * Starts each attempt when the previous one has failed or run for `delayMs`. Resolves with the first
 * success and aborts the other attempts. When all fail, a server's refusal outranks a closed port.
 */
export async function raceAttempts<Result>(
  attempts: ((signal: AbortSignal) => Promise<Result>)[],
  { delayMs, signal }: { delayMs: number; signal: AbortSignal },
): Promise<Result> {
  const controllers: AbortController[] = [];
  let nextStart = Promise.resolve();

  const outcomes = attempts.map(async (runAttempt) => {
    const controller = createChildController(signal);
    controllers.push(controller);
    const start = nextStart;
    const attempt = start.then(() => runAttempt(controller.signal));
    nextStart = start.then(() => waitForFailureOrDelay(attempt, delayMs));
    return { result: await attempt, controller };
  });

  try {
    const winner = await Promise.any(outcomes);
    for (const controller of controllers) if (controller !== winner.controller) controller.abort();
    return winner.result;
  } catch (error) {
    const errors = (error as AggregateError).errors as Error[];
    throw (
      errors.find((cause) => cause instanceof HandshakeError) ??
      errors.find((cause) => cause instanceof HubError) ??
      errors.find((cause) => cause instanceof RemoteAccessError) ??
      errors[0] ??
      new ConnectionClosedError()
    );
  }
}
