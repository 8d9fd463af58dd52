import type { Locator, Page } from '@playwright/test';
import { reportCases } from './steps/many';
import { act, expect, readCase, test } from './support';
import { button, field, rows, shown } from './support/locators';

const DESK = { viewport: { width: 1440, height: 900 }, hasTouch: false };
const PHONE = { width: 390, height: 844 };

const reports = (count: number) => Array.from({ length: count }, () => ({}));
const row = (page: Page, number: number) => rows(page).filter({ hasText: `#${number} ·` });
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const topOf = async (locator: Locator) => (await locator.boundingBox())!.y;

test('a list shows 12 cases at a desk, and Home four on a phone', async ({ org, openAs }) => {
  await reportCases(org, [{ drivable: false, vehicle_id: org.vehicles[1].id }, ...reports(13)]);
  const page = await openAs(org.handler, 'cases', DESK);
  await rows(page).first().click();
  await expect(heading(page, 'Timeline')).toBeInViewport();
  await expect(page.getByTestId('vehicle-state')).toContainText(/Do not drive.*since \w+ \d\d:\d\d/);
  await expect(rows(page).nth(11)).toBeInViewport({ ratio: 1 });
  await tab(page, 'Home').click();
  await expect(heading(page, 'Home')).toBeVisible();
  await expect(rows(page).nth(11)).toBeInViewport({ ratio: 1 });

  await page.setViewportSize(PHONE);
  await expect(button(page, /^1 vehicle/)).toBeInViewport();
  await expect(rows(page).nth(3)).toBeInViewport({ ratio: 1 });
});

test('a case opens beside its list, which stays live and keeps its place through Back and a resize', async ({
  org,
  openAs,
}) => {
  const cases = await reportCases(org, reports(24));
  const address = (number: number) => new RegExp(`/cases/${cases[number - 1]!.id}$`);
  const page = await openAs(org.handler, 'cases', DESK);
  const list = page.getByTestId('case-rows').filter({ visible: true });
  const listed = (number: number) => list.getByTestId('case-row').filter({ hasText: `#${number} ·` });
  await listed(20).scrollIntoViewIfNeeded();
  const place = await topOf(listed(20));

  await listed(20).click();
  await expect(heading(page, 'Case #20')).toBeVisible();
  expect(await topOf(listed(20))).toBe(place);
  await listed(19).click();
  await expect(heading(page, 'Case #19')).toBeVisible();
  await expect(page).toHaveURL(address(19));
  await expect(listed(19)).toHaveAttribute('aria-current', 'true');
  expect(await topOf(listed(20))).toBe(place);

  await act(org.manager, await readCase(org.manager, cases[20]!), 'take');
  await expect(listed(21)).toContainText('Assigned');

  await page.goBack();
  await expect(page).toHaveURL(/\/cases$/);
  await expect(shown(page, 'No case chosen')).toBeVisible();
  expect(await topOf(listed(20))).toBe(place);
  await page.goForward();
  await expect(heading(page, 'Case #19')).toBeVisible();

  await button(page, 'More').click();
  await button(page, 'Comment').click();
  await page.getByRole('textbox').fill('Half a thought');
  await page.setViewportSize(PHONE);
  await expect(heading(page, 'Cases')).toBeHidden();
  await expect(page.getByRole('textbox')).toHaveValue('Half a thought');
  await page.setViewportSize(DESK.viewport);
  await expect.poll(() => topOf(listed(20))).toBe(place);
  await listed(20).click();
  await expect(heading(page, 'Case #20')).toBeVisible();
  await expect(page).toHaveURL(address(20));

  await page.reload();
  await expect(heading(page, 'Case #20')).toBeVisible();
  await expect(heading(page, 'Cases')).toBeVisible();
  await page.goto(`cases/${cases[18]!.id}`);
  await expect(heading(page, 'Case #19')).toBeVisible();
  await expect(heading(page, 'Home')).toBeVisible();
  await tab(page, 'History').click();
  await expect(page).toHaveURL(/\/history$/);
  await expect(heading(page, 'Case #19')).toBeHidden();
});

test('the rail leaves any screen, and asks first where text would be lost', async ({ org, openAs }) => {
  await reportCases(org, reports(1));
  const page = await openAs(org.admin, 'admin/depots/new', DESK);
  await field(page, 'Name').fill('Harbour');
  await tab(page, 'Overview').click();
  await button(page.getByRole('dialog').or(page.getByRole('alertdialog')).last(), 'Discard').click();
  await expect(page).toHaveURL(/\/overview$/);

  await button(page, 'New: 1').click();
  await rows(page).first().click();
  await expect(heading(page, 'Case #1')).toBeVisible();
  await button(page.getByRole('main', { name: 'Cases' }), 'Back').click();
  await expect(page).toHaveURL(/\/overview$/);
  await tab(page, 'Profile').click();
  await expect(page).toHaveURL(/\/profile$/);
});

test('a list is worked by keyboard', async ({ org, openAs }) => {
  await reportCases(
    org,
    org.vehicles.slice(0, 3).map(({ id }) => ({ vehicle_id: id })),
  );
  const page = await openAs(org.handler, 'cases', DESK);
  async function press(...keys: string[]) {
    for (const key of keys) await page.keyboard.press(key);
  }
  await expect(rows(page)).toHaveCount(3);

  await press('ArrowDown', 'j', 'Enter');
  await expect(heading(page, 'Case #2')).toBeVisible();
  await press('ArrowRight', 'ArrowDown');
  await expect(page.getByRole('main', { name: 'Case #2' }).locator(':focus')).toHaveCount(1);
  await press('k', 'Enter');
  await expect(heading(page, 'Case #1')).toBeVisible();
  await press('Escape');
  await expect(page).toHaveURL(/\/cases$/);
  await expect(row(page, 1)).toBeFocused();

  await press('/');
  await page.keyboard.type(org.vehicles[1].registration);
  await expect(rows(page)).toHaveCount(1);
  await press('ArrowDown');
  await expect(row(page, 2)).toBeFocused();
});

test('a case shows its row at once, and no action until all of it has come', async ({ org, openAs }) => {
  const [item] = await reportCases(org, [{ drivable: false }]);
  const page = await openAs(org.handler, 'cases', DESK);
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route(`**/cases/${item!.id}`, (route) => answered.then(() => route.continue()));
  await rows(page).first().click();
  const opened = page.getByRole('main', { name: 'Case #1' });
  await expect(opened.getByTestId('case-summary')).toContainText(item!.description);
  await expect(opened.getByTestId('vehicle-state')).toContainText('Do not drive');
  await expect(opened.getByRole('button')).toHaveCount(1);
  await expect(button(opened, 'Back')).toBeVisible();

  answer();
  await expect(button(opened, 'More')).toBeVisible();
});

test('a narrow row wraps the pills that do not fit', async ({ org, openAs }) => {
  const [reported] = await reportCases(org, reports(1));
  const rated = await act(org.handler, reported!, 'set_severity', { to: 'critical' });
  const taken = await act(org.handler, rated, 'take');
  await act(org.handler, taken, 'hand_back', { text: 'Away until Monday' });
  const page = await openAs(org.manager, 'cases', {
    viewport: { width: 1000, height: 700 },
    locale: 'sv-SE',
  });
  const pill = (await row(page, 1).getByText('Behöver ny ansvarig').boundingBox())!;
  const card = (await row(page, 1).boundingBox())!;
  expect(pill.x + pill.width).toBeLessThan(card.x + card.width);
});
