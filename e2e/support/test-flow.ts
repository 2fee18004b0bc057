import { after, test } from 'node:test';
import { openApp, type AppDriver } from './app-driver';
import { launchPreview } from './browser';

const previewLaunch = launchPreview();

after(async () => (await previewLaunch).close());

/** Defines a test that starts from a fresh install. */
export function testFlow(title: string, run: (app: AppDriver) => Promise<void>) {
  test(title, async () => {
    const app = await openApp(await previewLaunch);
    try {
      await run(app);
    } finally {
      await app.close();
    }
  });
}
