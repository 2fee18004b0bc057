import assert from 'node:assert/strict';
import { startDemoPlayback } from '../src/simulated-server/demo/demo-server';
import type { AppDriver } from './support/app-driver';
import { testFlow } from './support/test-flow';

const SHEET_ANIMATION_MS = 500;

async function dragFromCenter(app: AppDriver, label: string, deltaX: number, deltaY: number) {
  const box = await app.findControl(label, 'slider').boundingBox();
  assert.ok(box);
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await app.page.mouse.move(x, y);
  await app.page.mouse.down();
  await app.page.mouse.move(x + deltaX, y + deltaY, { steps: 15 });
  await app.page.mouse.up();
}

testFlow('a vertical drag on a slider changes nothing, and a horizontal one does', async (app) => {
  startDemoPlayback(app.server);
  await app.signIn();
  await app.press('Rooms', 'tab');
  await dragFromCenter(app, 'Kitchen volume', 30, -120);
  await dragFromCenter(app, 'Study volume', -150, 0);
  await app.waitForText('0');
  const commands = app.server.getReceivedArguments('players/cmd/volume_set');
  assert.deepEqual(new Set(commands.map((args) => args?.player_id)), new Set(['study']));
});

testFlow('acceptance 4: the picker groups two more speakers and sets a volume', async (app) => {
  startDemoPlayback(app.server);
  await app.signIn();
  await app.press('Rooms', 'tab');
  await app.press('Group speakers');
  await app.page.waitForTimeout(SHEET_ANIMATION_MS);
  await dragFromCenter(app, 'Living room volume', -100, 0);
  await app.press(/Living room/, 'checkbox');
  await app.press(/Study/, 'checkbox');
  await app.press('Confirm');
  await app.press('Done');
  await app.waitForText('Kitchen + 3');
  assert.equal(
    await app.findControl('Living room volume', 'slider').getAttribute('aria-valuenow'),
    '0',
  );
});
