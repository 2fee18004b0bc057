import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { startQueue } from '../dev/server/playback-scenarios';
import type { AppDriver } from './support/app-driver';
import { startDrag } from './support/drag';
import { testFlow } from './support/test-flow';

const getName = (index: number) => `Song ${index}`;

/** Releases the dragged row and waits until the server has received its move. */
async function dropRow(app: AppDriver) {
  await app.page.mouse.up();
  const deadline = Date.now() + 10_000;
  while (app.server.getReceivedArguments('player_queues/move_item').length === 0) {
    assert.ok(Date.now() < deadline, 'The server received no move_item within 10 s.');
    await setTimeout(50);
  }
}

/** The player must reach the screen by itself, because a Playwright action would scroll it there. */
async function waitUntilPlayerIsOpen(app: AppDriver) {
  const deadline = Date.now() + 10_000;
  while (((await app.findControl('Close player').boundingBox())?.y ?? Infinity) > 100) {
    assert.ok(Date.now() < deadline, 'The player did not reach the top within 10 s.');
    await setTimeout(50);
  }
}

testFlow('the player opens and closes under the pointer', async (app) => {
  startQueue(app.server);
  await app.signIn();
  await startDrag(app.findControl('Open player'), { y: -400 });
  await app.page.mouse.up();
  await waitUntilPlayerIsOpen(app);
  await startDrag(app.page.getByTestId('player-artwork'), { y: 520 });
  await app.page.mouse.up();
  await app.findControl('Open player').waitFor();
});

testFlow('a row of a long queue is dragged, swiped away and restored', async (app) => {
  const queue = startQueue(app.server, { itemCount: 17_000, currentIndex: 12_000, getName });
  await app.signIn();
  await app.press('Open player');
  await app.press('Queue');

  await startDrag(app.findControl('Reorder Song 12001'), { y: 124 });
  await dropRow(app);
  await startDrag(app.findControl(/^Song 12002/), { x: -160 });
  await app.page.mouse.up();
  await app.waitForText('Removed “Song 12002”');

  const names = queue.items.slice(12_000, 12_003).map((item) => item.media_item.name);
  assert.deepEqual(names, ['Song 12000', 'Song 12003', 'Song 12001']);
  assert.equal(queue.currentIndex, 12_000);

  await app.press('Undo');
  await app.waitForText('4,999 tracks');
});

testFlow('a row that is held at the bottom of the queue scrolls it', async (app) => {
  const queue = startQueue(app.server, { itemCount: 25, getName });
  await app.signIn();
  await app.press('Open player');
  await app.press('Queue');

  await startDrag(app.findControl('Reorder Song 1'), { y: 490 });
  await app.findControl('Reorder Song 24').waitFor();
  await dropRow(app);
  assert.ok(queue.items.findIndex((item) => item.media_item.name === 'Song 1') > 12);
});
