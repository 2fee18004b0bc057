import type { Page } from 'playwright-core';

/**
 * Runs in the page: a timeout of 3 s or more fires only after a whole period without a hold.
 * `clearTimeout` also clears an interval.
 */
const makeTimeoutsHoldable = `{
  const { setTimeout } = window;
  window.holdEndTime = 0;
  window.setTimeout = (callback, delayMs, ...parameters) => {
    if (!(delayMs >= 3000)) return setTimeout(callback, delayMs, ...parameters);
    const intervalId = setInterval(() => {
      if (window.holdEndTime > performance.now() - delayMs + 100) return;
      clearInterval(intervalId);
      callback(...parameters);
    }, delayMs);
    return intervalId;
  };
}`;

export async function installTimerHold(page: Page) {
  await page.addInitScript(makeTimeoutsHoldable);
  await page.evaluate(`${makeTimeoutsHoldable}; undefined`);
}

/** Keeps toasts on screen and requests pending for as long as `inspect` takes. */
export async function holdTimers(page: Page, inspect: () => Promise<void>) {
  await page.evaluate('window.holdEndTime = Infinity');
  await inspect();
  await page.evaluate('window.holdEndTime = performance.now()');
}
