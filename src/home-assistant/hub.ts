import type { HubClient } from './hub-client';

/** The Home Assistant that an account is linked to. */
export interface Hub {
  /** Connects at whichever of the hub's addresses answers. Aborting `signal` closes the client. */
  openClient: (signal: AbortSignal) => Promise<HubClient>;
}

/** Runs `operation` on a connection of its own, so that it never meets one that has gone stale. */
export async function runWithClient<Result>(
  hub: Hub,
  operation: (client: HubClient) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  try {
    return await operation(await hub.openClient(controller.signal));
  } finally {
    controller.abort();
  }
}
