import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import type { BrowserContextOptions, Locator, Page } from 'playwright-core';
import { openApp } from './app-driver';
import { launchPreview, type Preview } from './browser';
import { holdTimers, installTimerHold } from './hold-timers';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = 'e2e/screenshots';
const TRANSITION_TIMEOUT_MS = 600;
const MAXIMUM_CONCURRENCY = 4;

interface RunOptions {
  /** Files of `SCENARIO_DIRECTORY`, without the extension. An empty list selects all. */
  fileNames: string[];
  contextOptions?: BrowserContextOptions;
  /** Called at each state that a scenario names, after its transition has ended. */
  onState: (page: Page, stateName: string, subject?: Locator) => Promise<void>;
}

async function loadScenarios(fileNames: string[]) {
  const allNames = readdirSync(SCENARIO_DIRECTORY).map((name) => name.replace(/\.ts$/, ''));
  const files = (fileNames.length > 0 ? fileNames : allNames).map(async (name) => {
    const { scenarios } = (await import(`../screenshots/${name}.ts`)) as { scenarios: Scenario[] };
    return scenarios.map((scenario, index) => ({ scenario, title: `${name}[${index}]` }));
  });
  return (await Promise.all(files)).flat();
}

async function runScenario(preview: Preview, scenario: Scenario, options: RunOptions) {
  const app = await openApp(preview, options.contextOptions);
  try {
    await installTimerHold(app.page);
    await scenario(app, (stateName, subject) =>
      holdTimers(app.page, async () => {
        await app.page.waitForTimeout(TRANSITION_TIMEOUT_MS);
        await options.onState(app.page, stateName, subject);
      }),
    );
  } finally {
    await app.close();
  }
}

/** Runs the scenarios concurrently. One that fails sets the exit code and does not stop the others. */
export async function runScenarios(options: RunOptions) {
  const pendingScenarios = (await loadScenarios(options.fileNames)).values();
  const preview = await launchPreview();

  async function runWorker() {
    for (const { scenario, title } of pendingScenarios) {
      await runScenario(preview, scenario, options).catch((error: unknown) => {
        console.error(`Scenario ${title} failed.`, error);
        process.exitCode = 1;
      });
    }
  }

  const workerCount = Math.min(MAXIMUM_CONCURRENCY, availableParallelism());
  await Promise.all(Array.from({ length: workerCount }, runWorker));
  await preview.close();
}
