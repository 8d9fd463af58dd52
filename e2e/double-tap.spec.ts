import type { Locator } from '@playwright/test';
import { JPEG } from '../test-support/upload';
import { handled } from './steps/managing';
import { beginReport, DESCRIPTION, pickPhotos } from './steps/reporting';
import { expect, reportCase, test } from './support';
import { button, field, radio } from './support/locators';

/** Taps one end of a control, and the same spot again as soon as the first tap's result is there. */
async function tapTwice(control: Locator, result: Locator, end: 'left' | 'right' = 'right'): Promise<void> {
  const page = control.page();
  await control.hover();
  const { x, y, width, height } = (await control.boundingBox())!;
  // The page's clock moves only while the result is awaited, so the taps are close together on any machine.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  const tap = () => page.touchscreen.tap(x + (end === 'left' ? 24 : width - 24), y + height / 2);
  await tap();
  await expect.poll(() => page.clock.runFor(20).then(() => result.isVisible())).toBe(true);
  await page.clock.runFor(450);
  await tap();
  await page.clock.resume();
  await expect(page.getByTestId('double-tap-shield')).toHaveCount(0);
}

test('a double tap removes one photo, and does not skip the review', async ({ org, openAs, apiOf }) => {
  const page = await openAs(org.reporter);
  await beginReport(page);
  await radio(page, 'Yes').click();
  await field(page, 'Description').fill(DESCRIPTION);
  await pickPhotos(page, [JPEG, JPEG]);
  await tapTwice(button(page, 'Remove photo 1'), page.getByText('1 of 6'));
  await expect(button(page, /^Remove photo/)).toHaveCount(1);

  await tapTwice(button(page, 'Next'), button(page, 'Submit'));
  await expect(button(page, 'Submit')).toBeEnabled();
  expect((await apiOf(org.reporter).cases.list()).items).toEqual([]);
});

test('a double tap on Resolve case does not take the next case', async ({ org, openAs, apiOf }) => {
  const taken = await handled(org, 'low');
  const waiting = await reportCase(org);
  const page = await openAs(org.handler, `cases/${taken.id}`);
  await button(page, 'Start work').click();
  await button(page, 'Resolve').click();
  await field(page, 'Resolution note').fill('New brake pads');
  await tapTwice(button(page, 'Resolve case'), button(page, 'Take next'));
  expect(await apiOf(org.handler).cases.get(waiting.id)).toMatchObject({ status: 'new' });
});

test("a double tap on Create code or a depot's Save opens nothing more", async ({ org, openAs }) => {
  const page = await openAs(org.admin, 'admin/members');
  await button(page, 'Add member').click();
  await tapTwice(button(page, 'Create code'), page.getByTestId('invite-code'), 'left');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.goto('admin/depots');
  await button(page, 'Add depot').click();
  await field(page, 'Name').fill('East');
  await tapTwice(button(page, 'Save'), button(page, 'Add depot'));
  await expect(button(page, /^East/)).toBeVisible();
});

test('a double click on a button selects no text', async ({ org, openAs }) => {
  const page = await openAs(org.reporter, 'home', { hasTouch: false });
  await button(page, 'Report case').dblclick({ delay: 50 });
  await expect(button(page, 'Next')).toBeVisible();
  expect(await page.evaluate(() => String(getSelection()))).toBe('');
});
