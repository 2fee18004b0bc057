import assert from 'node:assert/strict';
import { startQueue } from '../dev/server/playback-scenarios';
import { startDrag } from './support/drag';
import { testFlow } from './support/test-flow';

const getName = (index: number) => `Song ${index}`;

testFlow('the player opens and closes under the pointer', async (app) => {
  startQueue(app.server);
  await app.signIn();
  await startDrag(app.findControl('Open player'), { y: -400 });
  await app.page.mouse.up();
  await startDrag(app.findControl(/^Low Tide Radio/), { y: 400 });
  await app.page.mouse.up();
  await app.findControl('Open player').waitFor();
});

testFlow('a row of a long queue is dragged, swiped away and restored', async (app) => {
  const queue = startQueue(app.server, { itemCount: 17_000, currentIndex: 12_000, getName });
  await app.signIn();
  await app.press('Open player');
  await app.press('Queue');

  await startDrag(app.findControl('Reorder Song 12001'), { y: 124 });
  await app.page.mouse.up();
  await app.page.waitForTimeout(500);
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
  await app.page.waitForTimeout(1000);
  await app.page.mouse.up();
  await app.page.waitForTimeout(500);
  assert.ok(queue.items.findIndex((item) => item.media_item.name === 'Song 1') > 15);
});
