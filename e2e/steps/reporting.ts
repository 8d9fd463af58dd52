import type { Locator, Page } from '@playwright/test';
import { expect } from '../support';
import { button, field, radio } from '../support/locators';

export const DESCRIPTION = 'The left mirror is hanging loose';

export const drafts = (page: Page): Locator => page.getByTestId('draft');

/** From Home to the second step, with damage to ABC-123. */
export async function beginReport(page: Page): Promise<void> {
  await button(page, 'Report case').click();
  await button(page, /^Vehicle:/).click();
  await button(page, /^ABC-123 Volvo/).click();
  await radio(page, 'Damage').click();
  await button(page, 'Next').click();
}

/** From Home to the review. */
export async function fillInReport(
  page: Page,
  description = DESCRIPTION,
  photos: Buffer[] = [],
): Promise<void> {
  await beginReport(page);
  await radio(page, 'Yes').click();
  await field(page, 'Description').fill(description);
  if (photos.length > 0) await pickPhotos(page, photos);
  await button(page, 'Next').click();
}

export async function pickPhotos(page: Page, photos: Buffer[], expected = photos.length): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Gallery').click()]);
  await chooser.setFiles(photos.map((buffer, n) => ({ name: `${n}.jpg`, mimeType: 'image/jpeg', buffer })));
  await expect(button(page, /^Remove photo/)).toHaveCount(expected, { timeout: 40_000 });
}

/** Fails unless the browser has decoded this many photos. */
export async function expectPhotosShown(page: Page, count: number): Promise<void> {
  const images = button(page, /^Photo \d of/).locator('img');
  const decoded = (): Promise<number> =>
    images.evaluateAll((all) => all.filter((image) => (image as HTMLImageElement).naturalWidth > 0).length);
  await expect.poll(decoded).toBe(count);
}

/** Goes offline once the fleet's lists are on the device, as they are moments after sign-in. */
export async function loseSignal(page: Page): Promise<void> {
  await button(page, 'Report case').click();
  await expect(button(page, /^Vehicle:/)).toBeVisible();
  await button(page, 'Back').click();
  await page.context().setOffline(true);
}
