import { appendFileSync } from 'node:fs';
import { runSimulation } from './run-simulation';

const { SIMULATION_SEED = '1', SIMULATION_ACTIONS = '100', SIMULATION_LOG_PATH } = process.env;
const actionCount = Number(SIMULATION_ACTIONS);
const timeoutMs = 120_000 + actionCount * 1000;

function log(line: string) {
  if (SIMULATION_LOG_PATH) appendFileSync(SIMULATION_LOG_PATH, `${line}\n`);
}

test(
  `${actionCount} user actions among faults break no invariant`,
  async () => {
    const seed = Number(SIMULATION_SEED);
    const { violations, totals } = await runSimulation({ seed, actionCount, log });
    log(JSON.stringify(totals));

    expect(violations).toEqual([]);
    expect(totals.userCommandCount).toBeGreaterThan(0);
  },
  timeoutMs,
);
