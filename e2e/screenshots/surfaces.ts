import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import type { Scenario } from '../support/scenario';
import { openSurfacePanel } from '../support/surface-panel';

export const scenarios: Scenario[] = [
  async (app, capture) => {
    startDemoPlayback(app.server);
    await app.signIn();
    await app.press('Settings', 'tab');
    await capture('surfaces-settings', app.findControl(/Widget room/));
    await app.press(/Widget room/);
    await capture('surfaces-widget-room');
  },
  async (app, capture) => {
    startDemoPlayback(app.server);
    const { watch } = await openSurfacePanel(app);
    await capture('surfaces-empty');
    await app.signIn();
    await capture('surfaces-playing');
    await watch.getByRole('button', { name: 'Kitchen + 1' }).click();
    await capture('surfaces-watch-rooms');
    app.server.setReachable(false);
    await capture('surfaces-outdated');
  },
];
