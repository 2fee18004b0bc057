import type { CDPSession, Page } from 'playwright-core';

export interface Variant {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number; left: number; right: number };
  colorScheme: 'dark' | 'light';
  fontScale: number;
}

const KEYBOARD_HEIGHT = 336;

export const PHONE: Variant = {
  viewport: { width: 393, height: 852 },
  insets: { top: 54, bottom: 28, left: 0, right: 0 },
  colorScheme: 'dark',
  fontScale: 1,
};

const VARIANTS: Record<string, Variant> = {
  dark: PHONE,
  light: { ...PHONE, colorScheme: 'light' },
  'large-text': { ...PHONE, fontScale: 2 },
  narrow: { ...PHONE, viewport: { width: 320, height: 640 } },
  wide: { ...PHONE, viewport: { width: 430, height: 932 }, colorScheme: 'light' },
  tablet: {
    ...PHONE,
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20, left: 0, right: 0 },
    colorScheme: 'light',
  },
  landscape: {
    ...PHONE,
    viewport: { width: 852, height: 393 },
    insets: { top: 0, bottom: 21, left: 59, right: 59 },
  },
  // The area that an open keyboard leaves. It is last, because it scrolls to a field.
  keyboard: {
    ...PHONE,
    viewport: { width: 393, height: PHONE.viewport.height - KEYBOARD_HEIGHT },
    insets: { ...PHONE.insets, bottom: 0 },
  },
};

export const VARIANT_NAMES = Object.keys(VARIANTS);

export function getVariant(name: string): Variant {
  const variant = VARIANTS[name];
  if (!variant)
    throw new Error(`Unknown variant "${name}". Expected one of: ${VARIANT_NAMES.join(', ')}.`);
  return variant;
}

// An override of the safe area lasts as long as the session that set it.
const devToolsSessions = new WeakMap<Page, CDPSession>();

/** Changes the page's screen and system settings, also while the app runs. */
export async function applyVariant(page: Page, variant: Variant) {
  const devTools = devToolsSessions.get(page) ?? (await page.context().newCDPSession(page));
  devToolsSessions.set(page, devTools);
  await Promise.all([
    devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets }),
    page.setViewportSize(variant.viewport),
    page.emulateMedia({ colorScheme: variant.colorScheme }),
    page.evaluate((fontScale) => {
      document.documentElement.dataset.fontScale = fontScale;
    }, String(variant.fontScale)),
  ]);
}
