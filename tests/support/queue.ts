import { startQueue } from '../../dev/server/playback-scenarios';
import { launchPlayer } from './player';
import { advanceTime, launchSignedInApp, press } from './render-app';

export const getUris = (queue) => queue.items.map((item) => item.media_item.uri);

/** Launch options for a kitchen that plays the second of the tracks T0 to T4. */
export function createQueueOptions(options = {}) {
  const defaults = {
    itemCount: 5,
    currentIndex: 1,
    elapsedSeconds: 40,
    getName: (index) => `T${index}`,
  };
  return { prepareServer: (server) => startQueue(server, { ...defaults, ...options }) };
}

export async function launchQueue(options = {}) {
  const app = await launchPlayer(createQueueOptions(options));
  await press('Queue');
  await advanceTime(500);
  return app;
}

/** Turns Autoplay on, and opens the queue again after the server has appended its tracks. */
export async function launchQueueAfterAutoplay() {
  const app = await launchQueue();
  await press('Autoplay');
  await press('Close');
  await advanceTime(6000);
  await press('Queue');
  await advanceTime(500);
  return app;
}

export async function launchAlbum(options = {}) {
  const app = await launchSignedInApp(createQueueOptions(options));
  await press(/Cold Current/);
  return { ...app, queue: app.server.state.queues.get('kitchen')! };
}
