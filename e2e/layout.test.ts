import assert from 'node:assert/strict';
import type { Locator } from 'playwright-core';
import { startDemoPlayback } from '../src/simulated-server/demo/demo-server';
import { testFlow } from './support/test-flow';
import { applyVariant, getVariant } from './support/variants';

/** Resolves once no ancestor clips the element. */
async function waitUntilInView(locator: Locator) {
  const element = await locator.elementHandle();
  await locator.page().waitForFunction((target) => {
    const { left, top, width, bottom } = target.getBoundingClientRect();
    return [top + 1, bottom - 1].every((y) =>
      target.contains(document.elementFromPoint(left + width / 2, y)),
    );
  }, element);
}

async function getVerticalBounds(locator: Locator) {
  const box = await locator.boundingBox();
  assert.ok(box);
  return { top: box.y, bottom: box.y + box.height };
}

testFlow('each submission scrolls a form to its first error', async (app) => {
  await applyVariant(app.page, getVariant('landscape'));
  await app.press('Try demo');
  await app.press('Scenes', 'tab');
  await app.press('New scene');
  await app.typeText('Name', 'Sunday');
  const firstError = app.page.getByText('Choose what the scene plays.');

  for (let submitCount = 1; submitCount <= 2; submitCount += 1) {
    await app.findControl('Shuffle', 'switch').scrollIntoViewIfNeeded();
    await app.press('Save');
    await waitUntilInView(firstError);
  }
});

testFlow('the offline notice does not cover the player’s artwork', async (app) => {
  startDemoPlayback(app.server);
  await app.signIn();
  await app.press('Open player');
  app.server.setReachable(false);
  const notice = app.page.getByLabel('Player', { exact: true }).getByRole('alert');
  await notice.hover();

  const noticeBounds = await getVerticalBounds(notice);
  const artworkBounds = await getVerticalBounds(app.page.getByTestId('player-artwork'));
  assert.ok(noticeBounds.bottom <= artworkBounds.top);
});

testFlow('the player keeps its cover when the offline notice shrinks it', async (app) => {
  startDemoPlayback(app.server);
  await app.signIn();
  await app.press('Open player');
  const cover = app.page.getByTestId('player-artwork').locator('img');
  await cover.hover();
  const expectedSource = await cover.getAttribute('src');
  app.server.setReachable(false);
  await app.page.getByLabel('Player', { exact: true }).getByRole('alert').hover();

  assert.equal(await cover.getAttribute('src', { timeout: 5000 }), expectedSource);
});

testFlow('a toast does not cover the buttons of a sheet', async (app) => {
  startDemoPlayback(app.server);
  app.server.refuseCommand('player_queues/transfer', 17, 'Try again later.');
  await app.signIn();
  await app.press('Open player');
  await app.press('Transfer');
  await app.press(/Living room/);
  await app.waitForText('Couldn’t transfer');

  const toastBounds = await getVerticalBounds(app.page.getByRole('alert'));
  const closeButtonBounds = await getVerticalBounds(app.findControl('Close'));
  assert.ok(toastBounds.bottom <= closeButtonBounds.top);
});

testFlow('a toast is between the header and the footer of a full-height sheet', async (app) => {
  await applyVariant(app.page, getVariant('narrow'));
  startDemoPlayback(app.server);
  app.server.refuseCommand('players/cmd/set_members', 17, 'Living room is busy.');
  await app.signIn();
  await app.press('Rooms', 'tab');
  await app.press('Group speakers');
  await app.press(/Living room/, 'checkbox');
  await app.press('Confirm');
  const toast = app.page.getByRole('alert');
  await toast.hover();

  const toastBounds = await getVerticalBounds(toast);
  const closeButtonBounds = await getVerticalBounds(app.findControl('Close'));
  const confirmButtonBounds = await getVerticalBounds(app.findControl('Confirm'));
  assert.ok(closeButtonBounds.bottom <= toastBounds.top);
  assert.ok(toastBounds.bottom <= confirmButtonBounds.top);
});

testFlow('a tap on a solid top bar does not reach the row behind it', async (app) => {
  await applyVariant(app.page, getVariant('landscape'));
  await app.signIn();
  await app.press(/^Blue Hour/);
  await app.findControl('More options for Low Tide Radio').hover();
  await app.page.mouse.wheel(0, 300);
  const title = app.page.locator('[aria-hidden="true"][style*="opacity: 1"]', {
    hasText: /^Blue Hour$/,
  });

  // The hover fails when another element receives the pointer.
  await title.hover({ timeout: 5000 });
});
