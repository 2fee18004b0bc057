import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';
import { runScenarios } from './support/run-scenarios';
import { applyVariant, getVariant, PHONE, VARIANT_NAMES } from './support/variants';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LAYOUT_TIMEOUT_MS = 350;

/** Waits for the layout passes that measured views need after a change of size. */
async function waitForLayout(page: Page) {
  await page.waitForTimeout(LAYOUT_TIMEOUT_MS);
  await page.evaluate('new Promise(requestAnimationFrame)');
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

async function captureVariants(page: Page, stateName: string, variantNames: string[]) {
  // The panel of system surfaces has a window size of its own.
  if (!page.url().includes('fullscreen')) return saveScreenshot(page, `${stateName}.dark`);

  for (const variantName of variantNames) {
    const field = variantName === 'keyboard' ? await findEditedField(page) : undefined;
    if (field === null) continue;
    await applyVariant(page, getVariant(variantName));
    await waitForLayout(page);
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
    onState: (page, stateName) => captureVariants(page, stateName, variantNames),
  });
}

void captureScreenshots();
