import type axe from 'axe-core';
import { source as axeSource } from 'axe-core';
import type { Page } from 'playwright-core';
import { runScenarios } from './support/run-scenarios';

const REPAINT_TIMEOUT_MS = 200;

const AXE_OPTIONS: axe.RunOptions = {
  // WCAG 2.2 AA. The other rules of axe-core are conventions for the structure of a web page.
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
  // The only frame is the hub's own login page.
  iframes: false,
  rules: {
    // It concerns the Tab key. On a phone, `aria-hidden` takes a layer out of the focus order.
    'aria-hidden-focus': { enabled: false },
    // It concerns the arrow keys. A phone's screen reader scrolls any scroll view by a gesture.
    'scrollable-region-focusable': { enabled: false },
    // A phone reads a control's value and hint after its name, and they carry the other visible text.
    'label-content-name-mismatch': { enabled: false },
  },
};

/** VoiceOver and TalkBack announce a value and a selected state on any control, unlike a browser. */
const AXE_CONFIGURATION: axe.Spec = {
  checks: [{ id: 'aria-allowed-attr', options: { button: ['aria-valuetext', 'aria-selected'] } }],
};

async function findViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window)))
    await page.evaluate(`${axeSource}; axe.configure(${JSON.stringify(AXE_CONFIGURATION)})`);
  const violations = await page.evaluate(async (options) => {
    const results = await (window as unknown as { axe: typeof axe }).axe.run('#root', options);
    return results.violations;
  }, AXE_OPTIONS);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary ?? ''}`),
  );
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
