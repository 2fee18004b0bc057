import type { Client } from '../music-assistant/client';
import { probeServer } from '../music-assistant/probe';

export const PROBE_INTERVAL_MS = 20_000;

/**
 * Probes `client` every 20 s until it closes, and closes it when it has gone silent.
 * Calls `onContact` now and after each answered probe.
 */
export function probeConnection(client: Client, onContact: () => void) {
  let eventCount = 0;
  client.subscribeToEvents(() => (eventCount += 1));

  async function sendProbe() {
    const previousEventCount = eventCount;
    // A server that is too busy to reply in time can still be sending events.
    if ((await probeServer(client)) || eventCount > previousEventCount) onContact();
    else client.close();
  }

  const timer = setInterval(() => void sendProbe(), PROBE_INTERVAL_MS);
  void client.closed.then(() => clearInterval(timer));
  onContact();
}
