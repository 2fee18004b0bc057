import assert from 'node:assert/strict';
import { serveLargeLibrary } from '../dev/server/large-library';
import type { AppDriver } from './support/app-driver';
import { testFlow } from './support/test-flow';

/** The number that ends the name of the generated track in the middle of the screen. */
async function getCentralTrackNumber(app: AppDriver): Promise<number> {
  const handle = await app.page.waitForFunction(() => {
    const text = document.elementFromPoint(150, 450)?.closest('button')?.innerText ?? '';
    return Number(/^\w+ \w+ (\d+)/.exec(text)?.[1]);
  });
  return handle.jsonValue();
}

async function openLargeLibrary(app: AppDriver) {
  serveLargeLibrary(app.server, { trackCount: 500_000 });
  await app.signIn();
  await app.press('Tracks', 'radio');
  await app.waitForText('500,000 tracks');
  // The segment has its rows while it slides in. Hovering waits for the end of that animation.
  await app.findControl('Jump in list', 'slider').hover();
}

testFlow('a letter of 500,000 tracks is still in view after going back', async (app) => {
  await openLargeLibrary(app);
  await app
    .findControl('Jump in list', 'slider')
    .getByText('R', { exact: true })
    .click({ force: true });
  await app.waitForText(/^Restless \w+ 326930$/);
  const expectedNumber = await getCentralTrackNumber(app);
  await app.press('Browse');
  await app.press('Back');
  assert.equal(await getCentralTrackNumber(app), expectedNumber);
});

testFlow('scrolling continues in order past the end of a block of rows', async (app) => {
  await openLargeLibrary(app);
  await app.page.mouse.move(150, 450);
  for (const rowNumber of [3400, 3600, 3800, 4000, 4200]) {
    await app.page.mouse.wheel(0, (rowNumber - (await getCentralTrackNumber(app))) * 62);
    await app.waitForText(new RegExp(`^Amber \\w+ ${rowNumber}$`));
  }
  assert.ok(Math.abs((await getCentralTrackNumber(app)) - 4200) <= 2);
});

testFlow('a rotation keeps the same albums in view', async (app) => {
  serveLargeLibrary(app.server, { trackCount: 50_000 });
  await app.signIn();
  await app.waitForText('5,000 albums');
  await app
    .findControl('Jump in list', 'slider')
    .getByText('R', { exact: true })
    .click({ force: true });
  await app.waitForText(/^Restless \w+ 3272$/);
  await app.page.setViewportSize({ width: 852, height: 393 });
  // At this width, only a grid of four columns has a cover at this point.
  await app.page.waitForFunction(() => {
    const tile = document.elementFromPoint(500, 220)?.closest('button');
    return tile && tile.offsetWidth < 200 && / 327\d\n/.test(tile.innerText);
  });
});
