import { accessSync, constants } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type BrowserContextOptions, type Page } from 'playwright-core';
import { preview } from 'vite';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const PHONE_INSETS = { top: 54, bottom: 28 };

function isExecutable(path: string): boolean {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = directories.flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(isExecutable);
  if (!path) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return path;
}

/** Starts Chromium and serves `build/preview`, or uses the running preview at `PREVIEW_URL`. */
export async function launchPreview() {
  const staticServer = process.env.PREVIEW_URL
    ? null
    : await preview({ preview: { port: 0 }, logLevel: 'error' });
  const previewUrl = process.env.PREVIEW_URL ?? staticServer?.resolvedUrls?.local[0] ?? '';
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--disable-component-update', '--disable-sync'],
  });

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
