import type { BrowserContextOptions, Page } from 'playwright-core';
import { preview } from 'vite';
import { launchChromium } from './chromium';
import { applyVariant, PHONE } from './variants';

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
      const context = await browser.newContext(options);
      const page = await context.newPage();
      await applyVariant(page, PHONE);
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
