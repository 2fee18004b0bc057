import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

const { seed, actions } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    actions: { type: 'string', default: '10000' },
  },
}).values;
if (![seed, actions].every((value) => /^[1-9]\d{0,8}$/.test(value))) {
  throw new Error(
    `--seed and --actions must be positive integers: got "${seed}" and "${actions}".`,
  );
}

const logPath = `build/simulation/seed-${seed}.log`;
mkdirSync('build/simulation', { recursive: true });
writeFileSync(logPath, '');
console.log(`Writing each action and fault to ${logPath}`);

const { status } = spawnSync('npx', ['jest', '--runInBand', 'tests/simulation/simulation.test'], {
  stdio: 'inherit',
  env: {
    ...process.env,
    SIMULATION_SEED: seed,
    SIMULATION_ACTIONS: actions,
    SIMULATION_LOG_PATH: logPath,
  },
});
// The last line holds the totals, or the last action of a run that threw.
console.log(readFileSync(logPath, 'utf8').trim().split('\n').at(-1));
process.exitCode = status ?? 1;
