import { readdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { openApp } from './support/app-driver';
import { launchPreview, type Preview } from './support/browser';
import type { Scenario } from './support/scenario';

const SCENARIO_DIRECTORY = 'e2e/screenshots';
const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_TIMEOUT_MS = 700;

const VARIANTS: Record<string, BrowserContextOptions> = {
  dark: {},
  light: { colorScheme: 'light' },
  narrow: { viewport: { width: 320, height: 640 } },
  tablet: { viewport: { width: 820, height: 1180 }, colorScheme: 'light' },
  landscape: { viewport: { width: 852, height: 393 } },
};

async function capturePage(page: Page, path: string) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({ path });
  console.log(path);
}

async function runScenario(preview: Preview, scenario: Scenario, variant: string) {
  const options = VARIANTS[variant];
  if (!options)
    throw new Error(
      `Unknown variant "${variant}". Expected one of: ${Object.keys(VARIANTS).join(', ')}.`,
    );
  const app = await openApp(preview, { deviceScaleFactor: 2, ...options });
  try {
    await scenario(app, (name) =>
      capturePage(app.page, `${OUTPUT_DIRECTORY}/${name}.${variant}.png`),
    );
  } finally {
    await app.close();
  }
}

/** Usage: capture-screenshots [--variants dark,light] [name of a scenario file]... */
async function captureScreenshots() {
  const { values, positionals } = parseArgs({
    options: { variants: { type: 'string', default: 'dark,light' } },
    allowPositionals: true,
  });
  const allNames = readdirSync(SCENARIO_DIRECTORY).map((fileName) => fileName.replace(/\.ts$/, ''));
  const preview = await launchPreview();
  try {
    for (const name of positionals.length > 0 ? positionals : allNames) {
      const { scenarios } = (await import(`./screenshots/${name}.ts`)) as { scenarios: Scenario[] };
      for (const scenario of scenarios) {
        await Promise.all(
          values.variants.split(',').map((variant) => runScenario(preview, scenario, variant)),
        );
      }
    }
  } finally {
    await preview.close();
  }
}

void captureScreenshots();
