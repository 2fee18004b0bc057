import type { BrowserContextOptions, Page } from 'playwright-core';
import { listenOnLoopback } from '../../dev/server/listen-on-loopback';
import { createTestServer } from '../../dev/server/test-server';
import type { Preview } from './browser';

type Role = Parameters<Page['getByRole']>[0];

/** A fresh install of the app and its own simulated server. */
export async function openApp(preview: Preview, options?: BrowserContextOptions) {
  const server = createTestServer();
  const listener = await listenOnLoopback(server);
  const page = await preview.openPage(options);
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  const findControl = (name: string | RegExp, role: Role = 'button') =>
    page.getByRole(role, { name, exact: true }).first();
  const press = (name: string | RegExp, role?: Role) => findControl(name, role).click();
  const typeText = (label: string, text: string) =>
    page.getByRole('textbox', { name: label, exact: true }).fill(text);

  async function submitToken(address: string, token: string) {
    await press('Add server');
    await typeText('Address', address);
    await press('Token', 'radio');
    await typeText('Token', token);
    await press('Test');
  }

  return {
    page,
    server,
    serverUrl: listener.url,
    socketHosts: listener.socketHosts,
    findControl,
    press,
    typeText,
    submitToken,
    waitForText: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor(),
    async signIn() {
      await submitToken(listener.url, server.token);
      await findControl('Library', 'tab').waitFor();
    },
    /** Throws the first exception that the page did not catch. */
    async close() {
      await page.context().close();
      await listener.close();
      if (pageErrors[0]) throw pageErrors[0];
    },
  };
}

export type AppDriver = Awaited<ReturnType<typeof openApp>>;
