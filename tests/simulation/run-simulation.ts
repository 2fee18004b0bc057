import { act } from '@testing-library/react-native';
import { FAULTS } from './faults';
import { createRandom } from './random';
import { findPendingWork, findStateDifferences } from './state-invariants';
import { findLostRecords, readStoredRecords } from './stored-data';
import { createUser } from './user';
import { createWorld, type World } from './world';

const START_TIME = Date.UTC(2027, 0, 1);
/** The pauses between two actions. The shortest lands inside an animation or a round trip. */
const PAUSES_MS = [1, 20, 20, 100, 100, 300, 300, 1000];
/** A reconnection repairs any difference, so the state is compared often and not only at the end. */
const ACTIONS_PER_CHECKPOINT = 50;
/** Longer than the detection of a silent socket, the longest backoff and a timeout together. */
const RECOVERY_TIMEOUT_MS = 120_000;
/** Longer than an unconfirmed optimistic change stays visible. */
const QUIET_PERIOD_MS = 3500;
const POLL_INTERVAL_MS = 500;

const advanceClock = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Ends the delays and waits, without helping the app, until it has had nothing pending for a time. */
async function waitForRecovery(world: World) {
  for (const { host } of world.sites) host.conditions.maximumDelayMs = 0;
  let quietMs = 0;
  for (let elapsedMs = 0; elapsedMs < RECOVERY_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    await advanceClock(POLL_INTERVAL_MS);
    const isQuiet = findPendingWork(world).length === 0 && !world.getActiveSite().host.isSilent();
    quietMs = isQuiet ? quietMs + POLL_INTERVAL_MS : 0;
    if (quietMs >= QUIET_PERIOD_MS) return;
  }
}

async function checkState(world: World) {
  await waitForRecovery(world);
  const pendingWork = findPendingWork(world).map((work) => `Still pending: ${work}`);
  if (pendingWork.length > 0) return pendingWork;
  // An event, such as a track change, is published within a frame, so only a lasting difference counts.
  const differences = await findStateDifferences(world);
  if (!differences.some((difference) => difference.startsWith('playback'))) return differences;
  await advanceClock(POLL_INTERVAL_MS);
  return findStateDifferences(world);
}

interface SimulationOptions {
  seed: number;
  actionCount: number;
  /** Receives a line for each action, fault and violation. */
  log: (line: string) => void;
}

export async function runSimulation({ seed, actionCount, log }: SimulationOptions) {
  jest.setSystemTime(START_TIME);
  jest.spyOn(Math, 'random').mockImplementation(createRandom(seed + 1).drawFraction);
  const world = await createWorld(seed);
  const user = createUser(world);
  const violations: string[] = [];
  const faultCounts = Object.fromEntries(Object.keys(FAULTS).map((name) => [name, 0]));
  let records = await readStoredRecords(world);

  async function injectFaults() {
    for (const [name, { probability, inject }] of Object.entries(FAULTS)) {
      if (!world.random.drawBoolean(probability)) continue;
      log(`  ${name}`);
      faultCounts[name] += 1;
      await inject(world);
    }
  }

  for (let index = 1; index <= actionCount; index += 1) {
    const action = await user.performAction(index);
    log(`${index} ${action.name}`);
    await advanceClock(world.random.drawElement(PAUSES_MS));
    await world.addMissingAccounts();
    await injectFaults();

    const previousRecords = records;
    records = await readStoredRecords(world);
    world.violations.push(...findLostRecords(previousRecords, records, action.name));
    if (index % ACTIONS_PER_CHECKPOINT === 0 || index === actionCount) {
      world.violations.push(...(await checkState(world)));
      // The mocks of the native modules record every call.
      jest.clearAllMocks();
    }
    for (const violation of world.violations.splice(0)) {
      violations.push(`After action ${index}: ${violation}`);
      log(`VIOLATION ${violations.at(-1)}`);
    }
  }

  const sumHostTotals = (name: string) =>
    world.sites.reduce((sum, { host }) => sum + host.totals[name], 0);
  const totals = {
    seed,
    actionCount,
    simulatedSeconds: Math.round((Date.now() - START_TIME) / 1000),
    ...world.totals,
    requestCount: sumHostTotals('requestCount'),
    delayedFrameCount: sumHostTotals('delayedFrameCount'),
    reorderedReplyCount: sumHostTotals('reorderedReplyCount'),
    faultCounts,
    actionCountsByScreen: user.actionCountsByScreen,
  };
  return { violations, totals };
}
