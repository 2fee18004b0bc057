import type { Locator } from 'playwright-core';

const STEP_COUNT = 15;
const FRAME_DURATION_MS = 16;

/** Presses the center of `locator` and moves the pointer, which stays down. */
export async function startDrag(locator: Locator, { x = 0, y = 0 }) {
  const page = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  if (!box) throw new Error('The element to drag has no bounding box.');
  await page.mouse.down();
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const fraction = step / STEP_COUNT;
    await page.mouse.move(
      box.x + box.width / 2 + x * fraction,
      box.y + box.height / 2 + y * fraction,
    );
    await page.waitForTimeout(FRAME_DURATION_MS);
  }
}
