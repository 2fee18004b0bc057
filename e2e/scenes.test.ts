import assert from 'node:assert/strict';
import { startDemoPlayback } from '../src/simulated-server/demo/demo-server';
import { testFlow } from './support/test-flow';

testFlow('a scene saved from playback restores its volumes after a reload', async (app) => {
  startDemoPlayback(app.server);
  await app.signIn();
  await app.press('Scenes', 'tab');
  await app.press('Save what’s playing as a scene');
  await app.typeText('Name', 'Sunday');
  await app.press('Save');
  await app.findControl('Apply Sunday').waitFor();

  const kitchen = app.server.state.players.get('kitchen');
  assert.ok(kitchen);
  kitchen.volume_level = 90;
  await app.page.reload();
  await app.press('Scenes', 'tab');
  await app.press('Apply Sunday');
  await app.findControl('Undo').waitFor();
  assert.equal(kitchen.volume_level, 42);
});
