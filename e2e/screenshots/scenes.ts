import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import type { Scenario } from '../support/scenario';

export const scenarios: Scenario[] = [
  async (app, capture) => {
    await app.press('Try demo');
    await app.press('Scenes', 'tab');
    await capture('scenes');
    await app.press(/^Slow Sunday/);
    await capture('scene-editor');
    await app.press('Delete scene');
    await capture('scene-deleted');
  },
  async (app, capture) => {
    startDemoPlayback(app.server);
    await app.signIn();
    await app.press('Scenes', 'tab');
    await capture('scenes-empty');
    await app.press('New scene');
    await app.press('Save');
    await capture('scene-editor-errors');
    await app.press('Back');
    await app.press('Save what’s playing as a scene');
    await app.typeText('Name', 'A long and lazy Sunday morning at home');
    await app.press(/^Garden/, 'checkbox');
    await app.press('TV', 'checkbox');
    await capture('scene-editor-options', app.findControl('Sync this scene', 'switch'));
    await app.press('Save');
    const resumePlayback = app.server.suspendCommand('player_queues/play_media');
    await app.press(/^Apply/);
    await capture('scene-applying');
    resumePlayback();
    await capture('scene-skipped-rooms');
    app.server.refuseCommand('auth/user/update', 22, 'You don’t have permission to do this.');
    await app.press('Settings', 'tab');
    await app.press(/^Music server/, 'radio');
    await capture('scene-sync-failed', app.findControl('Retry'));
  },
];
