import { advanceClock, runCheckpoint } from './checkpoint';
import { FAULTS } from './faults';
import { createRandom } from './random';
import { findLostRecords, readStoredRecords } from './stored-data';
import { createUser } from './user';
import { createWorld, type World } from './world';

const START_TIME = Date.UTC(2027, 0, 1);
/** The pauses between two actions. The shortest lands inside an animation or a round trip. */
const PAUSES_MS = [1, 20, 20, 100, 100, 300, 300, 1000];
/** A reconnection repairs any difference, so the state is compared often and not only at the end. */
const ACTIONS_PER_CHECKPOINT = 50;
/** A heart is compared only while it is on screen, and an alarm only until the list reloads. */
const EXTRA_CHECKPOINT_PATTERN = /favorite|^scenes: .*alarm/i;
const EXTRA_CHECKPOINT_PROBABILITY = 0.3;

/** The active server, its route, and whether the phone is heard. They show what a run has covered. */
function getConditions({ platform, getSession }: World): string[] {
  const { serverId, connectionActor } = getSession();
  const routeTitle = connectionActor.getSnapshot().context.connection?.route.title ?? 'Offline';
  return [serverId, routeTitle, ...(platform.audio.isAudible() ? ['Phone audible'] : [])];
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
  const actionCountsByCondition: Record<string, number> = {};
  let checkpointCount = 0;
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
    for (const condition of getConditions(world)) {
      actionCountsByCondition[condition] = (actionCountsByCondition[condition] ?? 0) + 1;
    }
    const action = await user.performAction(index);
    log(`${index} ${action.name}`);
    await advanceClock(world.random.drawElement(PAUSES_MS));
    await world.addMissingAccounts();
    await injectFaults();

    const previousRecords = records;
    records = await readStoredRecords(world);
    world.violations.push(...findLostRecords(previousRecords, records, action.name));
    const hasExtraCheckpoint =
      EXTRA_CHECKPOINT_PATTERN.test(action.name) &&
      world.random.drawBoolean(EXTRA_CHECKPOINT_PROBABILITY);
    if (hasExtraCheckpoint || index % ACTIONS_PER_CHECKPOINT === 0 || index === actionCount) {
      checkpointCount += 1;
      world.violations.push(...(await runCheckpoint(world)));
      // The mocks of the native modules record every call.
      jest.clearAllMocks();
    }
    for (const violation of world.violations.splice(0)) {
      violations.push(`After action ${index}: ${violation}`);
      log(`VIOLATION ${violations.at(-1)}`);
    }
  }

  const sumHostTotals = (name: string) =>
    world.hosts.reduce((sum, host) => sum + host.totals[name], 0);
  const totals = {
    seed,
    actionCount,
    checkpointCount,
    simulatedSeconds: Math.round((Date.now() - START_TIME) / 1000),
    ...world.monitor.totals,
    requestCount: sumHostTotals('requestCount'),
    laterPageCount: sumHostTotals('laterPageCount'),
    delayedFrameCount: sumHostTotals('delayedFrameCount'),
    reorderedReplyCount: sumHostTotals('reorderedReplyCount'),
    faultCounts,
    actionCountsByCondition,
    actionCountsBySource: user.actionCountsBySource,
  };
  return { violations, totals };
}
