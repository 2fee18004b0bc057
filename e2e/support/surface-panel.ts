import type { AppDriver } from './app-driver';

/** Reloads the preview in a wide window without `?fullscreen`, and returns the panel's surfaces. */
export async function openSurfacePanel({ page }: AppDriver) {
  await page.setViewportSize({ width: 880, height: 880 });
  await page.goto(page.url().replace('?fullscreen', ''));
  return {
    activity: page.getByRole('region', { name: 'Live activity' }),
    widget: page.getByLabel('Widget, small'),
    watch: page.getByRole('region', { name: 'Watch' }),
  };
}
