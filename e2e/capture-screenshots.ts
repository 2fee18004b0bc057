import { parseArgs } from 'node:util';
import type { Locator, Page } from 'playwright-core';
import { runScenarios } from './support/run-scenarios';
import { applyVariant, getVariant, PHONE, VARIANT_NAMES } from './support/variants';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LAYOUT_POLL_INTERVAL_MS = 150;
const TOP_BAR_FADE_TIMEOUT_MS = 400;
const MAXIMUM_POLL_COUNT = 12;

/** Runs in the page, and resolves after the next frame. */
const measureControls = `new Promise(requestAnimationFrame).then(() =>
  JSON.stringify([...document.querySelectorAll('button')].map((button) => button.getBoundingClientRect())),
)`;

/** After a change of size, measured views lay out again and a sheet slides to its new position. */
async function waitForLayout(page: Page) {
  let previousLayout: unknown;
  for (let pollCount = 0; pollCount < MAXIMUM_POLL_COUNT; pollCount += 1) {
    await page.waitForTimeout(LAYOUT_POLL_INTERVAL_MS);
    const layout = await page.evaluate(measureControls);
    if (layout === previousLayout) return;
    previousLayout = layout;
  }
}

async function scrollToSubject(subject: Locator) {
  await subject.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await subject.page().waitForTimeout(TOP_BAR_FADE_TIMEOUT_MS);
}

async function saveScreenshot(page: Page, fileName: string) {
  const path = `${OUTPUT_DIRECTORY}/${fileName}.png`;
  await page.screenshot({ path });
  console.log(path);
}

/** The field that the keyboard would be open for, or null on a screen without fields. */
async function findEditedField(page: Page) {
  const fields = page.getByRole('textbox');
  const focusedField = fields.and(page.locator(':focus'));
  if ((await focusedField.count()) > 0) return focusedField;
  return (await fields.count()) > 0 ? fields.first() : null;
}

async function captureVariants(
  page: Page,
  stateName: string,
  variantNames: string[],
  subject?: Locator,
) {
  // The panel of system surfaces has a window size of its own.
  if (!page.url().includes('fullscreen')) return saveScreenshot(page, `${stateName}.dark`);

  for (const variantName of variantNames) {
    const field = variantName === 'keyboard' ? await findEditedField(page) : undefined;
    if (field === null) continue;
    await applyVariant(page, getVariant(variantName));
    await waitForLayout(page);
    if (subject) await scrollToSubject(subject);
    await field?.scrollIntoViewIfNeeded();
    await saveScreenshot(page, `${stateName}.${variantName}`);
  }
  await applyVariant(page, PHONE);
  await waitForLayout(page);
}

/** Usage: capture-screenshots [--variants dark,light] [--scale 2] [name of a scenario file]... */
async function captureScreenshots() {
  const { values, positionals } = parseArgs({
    options: {
      variants: { type: 'string', default: VARIANT_NAMES.join(',') },
      scale: { type: 'string', default: '1' },
    },
    allowPositionals: true,
  });
  const variantNames = values.variants.split(',');
  variantNames.forEach(getVariant);
  await runScenarios({
    fileNames: positionals,
    contextOptions: { deviceScaleFactor: Number(values.scale) },
    onState: (page, stateName, subject) => captureVariants(page, stateName, variantNames, subject),
  });
}

void captureScreenshots();
