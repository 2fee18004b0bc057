import { act } from '@testing-library/react-native';
import { findCatalogDifferences } from './catalog-invariants';
import { findPendingWork } from './pending-work';
import { findPlaybackDifferences } from './playback-invariants';
import type { World } from './world';

/** Longer than the detection of a silent socket, the longest backoff and a timeout together. */
const RECOVERY_TIMEOUT_MS = 120_000;
/** Longer than an unconfirmed optimistic change stays visible. */
const QUIET_PERIOD_MS = 3500;
const POLL_INTERVAL_MS = 500;

export const advanceClock = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

function endNetworkFaults({ sites, homeSite, findAccount }: World) {
  for (const { latency } of sites) latency.maximumDelayMs = 0;
  // The user can remove the Remote ID from the account.
  if (!findAccount(homeSite.serverId).remoteId) homeSite.setAtHome(true);
}

/** Waits, without helping the app, until it has had nothing pending for a time. */
async function waitForRecovery(world: World) {
  let quietMs = 0;
  for (let elapsedMs = 0; elapsedMs < RECOVERY_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    await advanceClock(POLL_INTERVAL_MS);
    quietMs = findPendingWork(world).length === 0 ? quietMs + POLL_INTERVAL_MS : 0;
    if (quietMs >= QUIET_PERIOD_MS) return;
  }
}

/** The app publishes an event, such as a track change, after a delay, so a difference must last. */
async function findLastingPlaybackDifferences(world: World) {
  const differences = await act(() => findPlaybackDifferences(world));
  if (differences.length === 0) return [];
  await advanceClock(POLL_INTERVAL_MS);
  return act(() => findPlaybackDifferences(world));
}

/** Lets the app recover from the faults, and returns what is pending or differs from the server. */
export async function runCheckpoint(world: World): Promise<string[]> {
  endNetworkFaults(world);
  await waitForRecovery(world);
  const pendingWork = findPendingWork(world).map((work) => `Still pending: ${work}`);
  if (pendingWork.length > 0) return pendingWork;
  return [
    ...(await act(() => findCatalogDifferences(world))),
    ...(await findLastingPlaybackDifferences(world)),
  ];
}
