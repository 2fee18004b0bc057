import { startExternalSource, startQueue } from '../../dev/server/playback-scenarios';
import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import { startDrag } from '../support/drag';
import type { Scenario } from '../support/scenario';

const LONG_TITLE =
  'Concerto for Two Violins, Strings and Continuo in D Minor: II. Largo ma non tanto (Live at the Winter Gardens, 1987)';

export const scenarios: Scenario[] = [
  async (app, capture) => {
    startDemoPlayback(app.server);
    await app.signIn();
    await startDrag(app.findControl('Open player'), { y: -320 });
    await capture('player-expanding');
    await app.page.mouse.up();
    await app.press('Favorite');
    await capture('player');
    await app.press('Lyrics');
    await capture('player-lyrics');
    await app.press('Close');
    await app.press('Sleep timer');
    await capture('player-sleep-timer');
    await app.press('30 minutes');
    await app.press('More');
    await capture('player-menu');
    await app.press('Close');
    await app.press('Transfer');
    await capture('player-transfer');
    await app.press(/Living room/);
    await capture('player-transferred');
    app.server.setReachable(false);
    await capture('player-offline');
  },
  async (app, capture) => {
    startQueue(app.server, { itemCount: 24, currentIndex: 2 }).bufferedItemCount = 1;
    const resumeItems = app.server.suspendCommand('player_queues/items');
    await app.signIn();
    await app.press('Open player');
    await app.press('Shuffle');
    await app.press('Queue');
    await capture('queue-loading');
    resumeItems();
    await capture('queue');
    const handle = app.page.getByRole('button', { name: /^Reorder/ }).first();
    await startDrag(handle, { y: 110 });
    await capture('queue-dragging');
    await app.page.mouse.up();
    await app.page.waitForTimeout(500);
    await startDrag(app.page.getByTestId('reorderable-row').filter({ has: handle }).first(), {
      x: -140,
    });
    await capture('queue-swiping');
    await app.page.mouse.up();
    await capture('queue-removed');
    await app.press('Clear queue');
    await capture('queue-cleared');
    await app.press('Close');
    await capture('player-empty');
  },
  async (app, capture) => {
    startQueue(app.server, { mediaType: 'radio' });
    await app.signIn();
    await app.press('Open player');
    await capture('player-radio');
    startQueue(app.server, { mediaType: 'podcast_episode', elapsedSeconds: 840 });
    await capture('player-podcast');
    startQueue(app.server, { itemCount: 300, currentIndex: 7, getName: () => LONG_TITLE });
    await app.press('Pause');
    await capture('player-long-title');
    await app.press('Lyrics');
    await capture('player-no-lyrics');
    await app.press('Close');
    await app.press('Queue');
    await capture('queue-long-titles');
    await app.press('Close');
    await app.press('Close player');
    await capture('mini-player-long-title');
    await app.press('Open player');
    startExternalSource(app.server);
    await capture('player-external');
  },
];
