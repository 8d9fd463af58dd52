import { gzipSync } from 'node:zlib';
import { expect, test } from './support';
import { button } from './support/locators';
import { startSignedIn } from './support/sign-in';

const DEFERRED_SCREENS = '**/deferred-screens-*.js';

test('the first screen needs at most 600 kB, and a screen that was not fetched can be tried again', async ({
  page,
  org,
}) => {
  const bodies: Promise<Buffer>[] = [];
  page.on('response', (response) => {
    if (['script', 'font'].includes(response.request().resourceType())) bodies.push(response.body());
  });
  await page.route(DEFERRED_SCREENS, (route) => route.abort());
  await startSignedIn(page, org.reporter.token);
  const prefetch = page.waitForEvent('requestfailed', (request) => request.resourceType() === 'script');
  await page.goto('home');
  await expect(button(page, 'Report case')).toBeVisible();
  const sizes = (await Promise.all(bodies)).map((body) => gzipSync(body, { level: 9 }).length);
  expect(sizes).toHaveLength(6);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(600_000);

  await prefetch;
  await button(page, 'Report case').click();
  await expect(page.getByText('This screen could not be fetched')).toBeVisible();
  await page.unroute(DEFERRED_SCREENS);
  await button(page, 'Retry').click();
  await expect(button(page, /^Vehicle:/)).toBeVisible();
});

test('a sheet closes when it is dragged down, and stays after a short pull', async ({ org, openAs }) => {
  const page = await openAs(org.handler, 'cases');
  await button(page, 'Filter and sort').click();
  const heading = page.getByRole('dialog').getByRole('heading', { level: 2 }).first();

  async function drag(distance: number): Promise<void> {
    await heading.hover();
    const { x, y } = (await heading.boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(x, y + distance, { steps: 4 });
    await page.mouse.up();
  }

  await drag(50);
  await expect(heading).toBeVisible();
  await drag(200);
  await expect(heading).toBeHidden();
});

test("a sheet takes the focus, and closes on a tap beside it and on the browser's Back", async ({
  org,
  openAs,
}) => {
  const page = await openAs(org.handler);
  const sheet = page.getByRole('dialog');
  await page.getByRole('tab', { name: 'Cases' }).click();
  await button(page, 'Filter and sort').click();
  await expect(button(sheet, 'Close')).toBeFocused();
  await expect(page.getByTestId('double-tap-shield')).toHaveCount(0);
  await page.touchscreen.tap(100, 20);
  await expect(sheet).toBeHidden();

  await button(page, 'Filter and sort').click();
  await expect(sheet).toBeVisible();
  await page.goBack();
  await expect(sheet).toBeHidden();
  await expect(button(page, 'Take next')).toBeVisible();
});
