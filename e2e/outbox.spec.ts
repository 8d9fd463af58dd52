import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { JPEG } from '../test-support/upload';
import { DESCRIPTION, drafts, expectPhotosShown, fillInReport, loseSignal } from './steps/reporting';
import { expect, expectAccessible, reportCase, test } from './support';
import { button, rows } from './support/locators';
import { startSignedIn } from './support/sign-in';

const storedDrafts = (page: Page): Promise<string[]> =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes(':draft.')));

test('acceptance check 4: a case submitted offline arrives once, and the outbox is empty', async ({
  org,
  openAs,
  apiOf,
}) => {
  const page = await openAs(org.reporter);
  await loseSignal(page);
  await fillInReport(page, DESCRIPTION, [JPEG]);
  await button(page, 'Submit').click();
  await expect(drafts(page)).toContainText('Waiting for a connection');
  expect(await storedDrafts(page)).toHaveLength(1);
  expect((await apiOf(org.reporter).cases.list()).items).toEqual([]);
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(drafts(page)).toHaveCount(0);
  await expect(page.getByText(DESCRIPTION)).toBeVisible();
  expect((await apiOf(org.reporter).cases.list()).items).toMatchObject([{ number: 1, photo_count: 1 }]);
  expect(await storedDrafts(page)).toEqual([]);
});

test('submitted offline with Home scrolled down, the draft is in view and the driver is told', async ({
  org,
  openAs,
}) => {
  for (let n = 0; n < 12; n++) await reportCase(org);
  const page = await openAs(org.reporter);
  await loseSignal(page);
  await rows(page).nth(9).scrollIntoViewIfNeeded();
  await expect(rows(page).first()).not.toBeInViewport();
  await fillInReport(page);
  await button(page, 'Submit').click();
  await expect(page.getByTestId('snackbar')).toContainText('saved on this device');
  await expect(drafts(page)).toBeInViewport({ ratio: 1 });
});

test('a refused draft says why, and is edited and sent with its photo', async ({ org, openAs }) => {
  const page = await openAs(org.reporter);
  await fillInReport(page, DESCRIPTION, [JPEG]);
  await page.route(
    '**/cases',
    (route) => route.continue({ postData: { ...route.request().postDataJSON(), vehicle_id: randomUUID() } }),
    { times: 1 },
  );
  await button(page, 'Submit').click();
  await expect(drafts(page)).toContainText('This does not exist in your organisation.');
  await button(page, 'Discard').click();
  await expectAccessible(page);
  await button(page, 'Cancel').click();

  await button(page, 'Edit').click();
  await button(page, 'Change vehicle or category').click();
  await button(page, /^Vehicle:/).click();
  await button(page, /^DEF-456/).click();
  await button(page, 'Next').click();
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(page.getByRole('heading', { name: /#1\b/ })).toBeVisible();
  await expectPhotosShown(page, 1);
  await expect(
    page
      .getByText(/DEF-456/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

test('a photo that the browser has lost is dropped alone', async ({ org, openAs, apiOf }) => {
  const page = await openAs(org.reporter);
  await fillInReport(page, DESCRIPTION, [JPEG]);
  await page.evaluate(() => void indexedDB.deleteDatabase('draft-photos'));
  await page.reload();
  await expect(page.getByText('Cannot be shown')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(page.getByText('1 photo is still on this device')).toBeVisible();
  await page.goto('home');
  await expect(drafts(page)).toContainText('Case #1 is received');
  await expectAccessible(page);
  await button(page, 'Drop photo').click();
  await expect(drafts(page)).toHaveCount(0);
  expect((await apiOf(org.reporter).cases.list()).items).toMatchObject([{ number: 1, photo_count: 0 }]);
});

test('photos that cannot be sent say that the case is received, and go by Send now', async ({
  org,
  openAs,
  apiOf,
}) => {
  const page = await openAs(org.reporter);
  await fillInReport(page, DESCRIPTION, [JPEG]);
  await page.route('**/photos', (route) => route.abort());
  await button(page, 'Submit').click();
  await page.waitForURL(/cases\//);
  await button(page, 'Back').click();
  await expect(drafts(page)).toContainText('Photos not sent yet.');
  await expect(drafts(page)).toContainText('Case #1 is received. 1 photo is left to send.');
  await expectAccessible(page);

  await page.unrouteAll();
  await button(page, 'Send now').click();
  await expect(drafts(page)).toHaveCount(0);
  expect((await apiOf(org.reporter).cases.list()).items).toMatchObject([{ photo_count: 1 }]);
});

test('a reload while Submit waits leads to the draft on Home, not to a blank form', async ({
  org,
  openAs,
  apiOf,
}) => {
  const page = await openAs(org.reporter);
  await fillInReport(page);
  await page.route('**/cases', () => undefined);
  await button(page, 'Submit').click();
  await page.waitForURL(/submitted/);
  await page.reload();
  await expect(drafts(page)).toContainText('Sending…');
  await expect(drafts(page)).toContainText('Nothing is sent while the app is closed.');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText(DESCRIPTION)).toBeVisible();
  await expect(drafts(page)).toHaveCount(0);
  expect((await apiOf(org.reporter).cases.list()).items).toHaveLength(1);
});

test('when the signal drops, a shown photo stays, and a failed one keeps trying by itself', async ({
  org,
  openAs,
}) => {
  const page = await openAs(org.reporter);
  await fillInReport(page, DESCRIPTION, [JPEG, JPEG]);
  let failing: string | undefined;
  await page.route('**/photos/*', (route) =>
    route.request().url() === (failing ??= route.request().url()) ? route.abort() : route.continue(),
  );
  await button(page, 'Submit').click();
  await expect(page.getByText('Cannot be shown')).toHaveCount(1);
  await expectPhotosShown(page, 1);

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/).filter({ visible: true })).toBeVisible();
  await expectPhotosShown(page, 1);
  const failedAgain = page.waitForEvent('requestfailed', (request) => request.url() === failing);
  await page.context().setOffline(false);
  await failedAgain;
  await page.unrouteAll();
  await expectPhotosShown(page, 2);
});

test("two tabs keep each other's drafts, and each arrives once", async ({ org, openAs, apiOf }) => {
  const first = await openAs(org.reporter);
  const second = await first.context().newPage();
  await startSignedIn(second, org.reporter.token);
  await second.goto('home');
  await button(second, 'Report case').click();
  await expect(button(second, /^Vehicle:/)).toBeVisible();
  await button(second, 'Back').click();
  await first.bringToFront();
  await loseSignal(first);

  for (const [n, tab] of [first, second].entries()) {
    await tab.bringToFront();
    await fillInReport(tab, `Reported from tab ${n}`, [JPEG]);
    await button(tab, 'Submit').click();
    for (const each of [first, second]) await expect(drafts(each)).toHaveCount(n + 1);
  }
  await first.context().setOffline(false);
  for (const tab of [first, second]) await expect(drafts(tab)).toHaveCount(0);
  expect((await apiOf(org.reporter).cases.list({ sort: 'age' })).items).toMatchObject([
    { description: 'Reported from tab 0', photo_count: 1 },
    { description: 'Reported from tab 1', photo_count: 1 },
  ]);
});
