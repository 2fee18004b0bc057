import { URL } from 'node:url';
import { startPreviewGateway } from '../../dev/remote-access/preview-gateway';
import type { AppDriver } from './app-driver';

/** Gives the app's server a gateway, and reloads the app with that gateway's signaling service. */
export async function startRemoteAccess(app: AppDriver) {
  const gateway = startPreviewGateway(app.server, app.socketHosts);
  await app.page.goto(`${app.page.url()}&signaling=${new URL(app.serverUrl).port}`);

  return {
    ...gateway,
    async fillForm(remoteId: string) {
      await app.press('Add server');
      await app.press('Token', 'radio');
      await app.typeText('Token', app.server.token);
      await app.press('Away from home');
      await app.typeText('Remote ID', remoteId);
    },
    waitForCover: () =>
      app.page.locator('img[src^="data:image/jpeg"]').first().waitFor({ state: 'attached' }),
  };
}
