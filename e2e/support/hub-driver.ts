import type { HubUsername } from '../../dev/hub/authorization';
import { listenAsHub } from '../../dev/hub/listen-as-hub';
import { createTestHub } from '../../dev/hub/test-hub';
import type { AppDriver } from './app-driver';

/** Starts a simulated hub that runs the app's server as an add-on, until the page closes. */
export async function startHub(app: AppDriver) {
  const hub = createTestHub(app.server);
  const listener = await listenAsHub(hub);
  app.page.on('close', () => void listener.close());

  const logInOnPage = (username: HubUsername = 'administrator') =>
    app.page.frameLocator('iframe').getByText(`Log in as ${username}`).click();

  return {
    ...hub,
    url: listener.url,
    logInOnPage,
    async signIn() {
      await app.press('Add server');
      await app.typeText('Address', listener.url);
      await app.press('Home Assistant', 'radio');
      await app.press('Test');
      await logInOnPage();
      await app.findControl('Library', 'tab').waitFor();
    },
  };
}
