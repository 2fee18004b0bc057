import { startQueue } from '../../dev/server/playback-scenarios';
import { MAXIMUM_SNAPSHOT_ITEM_COUNT } from '../../src/connection/queue-snapshot';
import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import { enablePhonePlayback } from '../support/phone-playback';
import type { Scenario } from '../support/scenario';

const REFUSAL = [17, 'Try again later.'] as const;

/** The pending, refused, error, offline and confirmation states of the player's panels and sheets. */
export const scenarios: Scenario[] = [
  async (app, capture) => {
    startQueue(app.server, { itemCount: 24, currentIndex: 7 });
    app.server.refuseCommand('metadata/get_track_lyrics', ...REFUSAL);
    const resumeLyrics = app.server.suspendCommand('metadata/get_track_lyrics');
    await app.signIn();
    await app.press('Open player');
    await app.press('Lyrics');
    await capture('lyrics-loading');
    resumeLyrics();
    await app.findControl('Retry').waitFor();
    await capture('lyrics-error');
    await app.press('Close');
    app.server.refuseCommand('player_queues/transfer', ...REFUSAL);
    const resumeTransfer = app.server.suspendCommand('player_queues/transfer');
    await app.press('Transfer');
    await app.press(/Living room/);
    await capture('transfer-pending');
    resumeTransfer();
    await capture('transfer-refused');
  },
  async (app, capture) => {
    startQueue(app.server, { itemCount: 24, currentIndex: 2 });
    const restoreItems = app.server.refuseCommand('player_queues/items', ...REFUSAL);
    await app.signIn();
    await app.press('Open player');
    await app.press('Queue');
    await app.findControl('Retry').waitFor();
    await capture('queue-error');
    restoreItems();
    await app.press('Retry');
    await app.press('Save as playlist');
    await capture('queue-save');
    await app.press('Save');
    await capture('queue-save-invalid');
    await app.press('Back');
    await app.press('Open player');
    await app.press('Queue');
    await app.findControl(/^Reorder/).waitFor();
    app.server.setReachable(false);
    await capture('queue-offline');
  },
  async (app, capture) => {
    startDemoPlayback(app.server);
    const { players } = app.server.state;
    for (const player of players.values()) {
      player.available = ['kitchen', 'dining-room'].includes(player.player_id);
    }
    await app.signIn();
    await app.press('Open player');
    await app.press('Transfer');
    await capture('transfer-empty');
  },
  async (app, capture) => {
    startQueue(app.server, { itemCount: MAXIMUM_SNAPSHOT_ITEM_COUNT + 1 });
    enablePhonePlayback(app);
    await app.signIn();
    await app.press('Open player');
    await app.press('Sleep timer');
    await app.press('90 minutes');
    await capture('player-sleep-timer-running');
    await app.press('Sleep timer');
    await app.findControl('Turn off timer').waitFor();
    await capture('sleep-timer-running');
    await app.press('Close');
    await app.press('Queue');
    await app.press('Clear queue');
    await capture('queue-clear-confirmation');
  },
];
