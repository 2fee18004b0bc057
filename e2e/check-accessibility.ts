import type axe from 'axe-core';
import { source as axeSource } from 'axe-core';
import type { Page } from 'playwright-core';
import { measureContrasts } from './support/pixel-contrast';
import { runScenarios } from './support/run-scenarios';

const REPAINT_TIMEOUT_MS = 200;
const MINIMUM_TEXT_CONTRAST = 4.5;

const AXE_OPTIONS: axe.RunOptions = {
  // WCAG 2.2 AA. The other rules of axe-core are conventions for the structure of a web page.
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations', 'incomplete'],
  // The only frame is the hub's own login page.
  iframes: false,
  rules: {
    // It reports the Tab key's access to covered layers, which a screen reader does not have.
    'aria-hidden-focus': { enabled: false },
    // It concerns the arrow keys. A phone's screen reader scrolls any scroll view by a gesture.
    'scrollable-region-focusable': { enabled: false },
    'label-content-name-mismatch': { enabled: true },
  },
};

const AXE_CONFIGURATION: axe.Spec = {
  // VoiceOver and TalkBack announce a value and a selected state on any control, unlike a browser.
  checks: [{ id: 'aria-allowed-attr', options: { button: ['aria-valuetext', 'aria-selected'] } }],
  rules: [
    {
      id: 'label-content-name-mismatch',
      // The visible text of the excluded controls is their value or their hint, not their label.
      selector: '[aria-label]:not([aria-valuetext], [aria-description])',
    },
  ],
};

/** axe-core cannot decide the contrast of text on a gradient or on overlapping views. */
async function findLowContrasts(page: Page, incompleteResults: axe.Result[]): Promise<string[]> {
  const nodes = incompleteResults.find(({ id }) => id === 'color-contrast')?.nodes ?? [];
  const measurements = await measureContrasts(
    page,
    nodes.map(({ target }) => target.join()),
  );
  return measurements
    .filter(({ contrast }) => contrast < MINIMUM_TEXT_CONTRAST)
    .map(({ text, contrast }) => `pixel-contrast: "${text}" has a contrast of ${contrast}.`);
}

async function findViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window)))
    await page.evaluate(`${axeSource}; axe.configure(${JSON.stringify(AXE_CONFIGURATION)})`);
  const { violations, incomplete } = await page.evaluate(async (options) => {
    const results = await (window as unknown as { axe: typeof axe }).axe.run('#root', options);
    return { violations: results.violations, incomplete: results.incomplete };
  }, AXE_OPTIONS);
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary ?? ''}`),
    ),
    ...(await findLowContrasts(page, incomplete)),
  ];
}

/** Usage: check-accessibility [name of a scenario file]... */
async function checkAccessibility() {
  let stateCount = 0;
  let violationCount = 0;
  await runScenarios({
    fileNames: process.argv.slice(2),
    async onState(page, stateName) {
      stateCount += 1;
      for (const colorScheme of ['dark', 'light'] as const) {
        const violations = await findViolations(page);
        violationCount += violations.length;
        for (const violation of violations)
          console.error(`${stateName}, ${colorScheme}: ${violation}\n`);
        await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
        await page.waitForTimeout(REPAINT_TIMEOUT_MS);
      }
    },
  });
  console.log(`${violationCount} violations in ${stateCount} states, each in dark and light.`);
  if (violationCount > 0) process.exitCode = 1;
}

void checkAccessibility();
