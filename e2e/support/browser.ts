import type { BrowserContextOptions, Page } from 'playwright-core';
import { preview } from 'vite';
import { launchChromium } from './chromium';

const PHONE_INSETS = { top: 54, bottom: 28 };

/** Starts Chromium and serves `build/preview`, or uses the running preview at `PREVIEW_URL`. */
export async function launchPreview() {
  const staticServer = process.env.PREVIEW_URL
    ? null
    : await preview({ preview: { port: 0 }, logLevel: 'error' });
  const previewUrl = process.env.PREVIEW_URL ?? staticServer?.resolvedUrls?.local[0] ?? '';
  const browser = await launchChromium();

  return {
    /** Opens the app as a fresh install, on a phone-sized screen with safe areas. */
    async openPage(options: BrowserContextOptions = {}): Promise<Page> {
      const context = await browser.newContext({
        viewport: { width: 393, height: 852 },
        colorScheme: 'dark',
        ...options,
      });
      const page = await context.newPage();
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
      await page.goto(`${previewUrl}?fullscreen`, { timeout: 120_000 });
      return page;
    },
    async close() {
      await browser.close();
      await staticServer?.close();
    },
  };
}

export type Preview = Awaited<ReturnType<typeof launchPreview>>;
