import assert from 'node:assert/strict';
import { startDemoPlayback } from '../src/simulated-server/demo/demo-server';
import { openSurfacePanel } from './support/surface-panel';
import { testFlow } from './support/test-flow';

testFlow('the watch pauses the room, and the live activity follows', async (app) => {
  startDemoPlayback(app.server);
  const { activity, watch } = await openSurfacePanel(app);
  await app.signIn();
  await watch.getByRole('button', { name: 'Pause' }).click();
  await activity.getByRole('button', { name: 'Play' }).waitFor();
  await activity.getByRole('button', { name: 'Next' }).click();
  await watch.getByText('The Ferry Home').waitFor();
  assert.equal(app.server.getReceivedArguments('players/cmd/pause').length, 1);
});

testFlow('acceptance 7: the live activity is marked when the network is cut', async (app) => {
  startDemoPlayback(app.server);
  const { activity } = await openSurfacePanel(app);
  await app.signIn();
  await activity.getByText('Harbor Lights').waitFor();
  app.server.setReachable(false);
  await activity.getByText('Status may be outdated').waitFor();
});
