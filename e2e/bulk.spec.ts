import type { Page } from '@playwright/test';
import { checkbox, reportCases } from './steps/many';
import { act, expect, readCase, test } from './support';
import { button, radio, shown } from './support/locators';

const notDone = (page: Page) => page.getByRole('list', { name: 'Not done' }).getByRole('listitem');

test('a selection is rated by keyboard: flags are announced, and each refusal is named', async ({
  org,
  openAs,
}) => {
  const [first, second, third, stopped] = await reportCases(org, [{}, {}, {}, { drivable: false }]);
  const page = await openAs(org.handler, 'cases', { hasTouch: false });
  await button(page, 'Select cases').press('Enter');
  for (const number of [4, 1, 2]) await checkbox(page, new RegExp(`#${number} · `)).press('Space');
  await expect(shown(page, '3 selected')).toBeVisible();
  await page.keyboard.press('r');
  await expect(radio(page, /^Low/)).toBeVisible();
  await page.reload();
  await radio(page, /^Low/).press('Space');
  await expect(shown(page, 'Rated below the suggestion: #4')).toBeVisible();
  await page.getByLabel('Reason (optional)').fill('Only the cab light');

  await act(org.manager, second!, 'set_severity', { to: 'high' });
  await button(page, 'Rate 3 cases').press('Enter');
  await expect(shown(page, '2 of 3 done')).toBeVisible();
  await expect(notDone(page)).toHaveText([/#2 · ABC-123.*Case changed by someone else/]);
  expect((await readCase(org.handler, stopped!)).events.at(-1)).toMatchObject({ text: 'Only the cab light' });
  expect((await readCase(org.handler, first!)).events.at(-1)).toMatchObject({ to_value: 'low', text: null });
  expect(await readCase(org.handler, third!)).toMatchObject({ severity: null });

  await button(page, 'Review these again').press('Enter');
  await radio(page, /^Low/).press('Space');
  await expect(shown(page, 'Severity lowered: #2')).toBeVisible();
});

test('a run survives the rate limit, a lost answer and a reload, and assigns each case once', async ({
  org,
  openAs,
}) => {
  const cases = await reportCases(org, [{}, {}, {}, {}]);
  const page = await openAs(org.handler, 'case-list?status=new&sort=newest');
  let sent = 0;
  await page.route(/\/actions$/, async (route) => {
    sent += 1;
    if (sent === 1) {
      const headers = { 'Retry-After': '1', 'X-Server-Time': new Date().toISOString() };
      return route.fulfill({ status: 429, headers, json: { code: 'rate_limited', message: 'Too many' } });
    }
    if (sent !== 3 && sent !== 5) return route.fallback();
    await route.fetch();
    if (sent === 3) await route.abort();
  });
  await button(page, 'Select cases').click();
  await button(page, 'Select all').click();
  await expect(shown(page, '4 selected')).toBeVisible();
  await button(page, 'Assign').click();
  await radio(page, /^Mats Manager/).click();
  await button(page, 'Assign 4 cases').dblclick();
  await expect(notDone(page)).toHaveText([/#2.*No answer came/, /#3.*Not sent/, /#4.*Not sent/]);

  await button(page, 'Continue').click();
  await expect(page.getByRole('progressbar', { name: '2 of 4 done' })).toBeVisible();
  await expect.poll(async () => (await readCase(org.handler, cases[2]!)).status).toBe('assigned');
  await page.goto('home');
  await button(page, 'Show').click();
  await button(page, 'Continue').click();
  await expect(shown(page, '4 of 4 done')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, 'Show')).toHaveCount(0);

  for (const item of cases) {
    const { events, flags } = await readCase(org.handler, item);
    expect([events.map(({ type }) => type), flags]).toEqual([['created', 'assigned', 'status_changed'], []]);
  }
});

test("a manager moves all of one person's cases, 200 at a time", async ({ org, openAs, apiOf }) => {
  test.slow();
  const cases = await reportCases(
    org,
    Array.from({ length: 201 }, () => ({})),
  );
  for (const item of cases) await act(org.handler, item, 'take');
  const page = await openAs(org.manager, 'cases');
  await button(page, 'Select cases').click();
  await button(page, "Move all of one person's cases").click();
  await button(page, /^Hanna Handler.*201 open cases/).click();
  await expect(shown(page, /^At most 200 cases go at a time/)).toBeVisible();
  await radio(page, /^Ada Admin/).click();
  await button(page, 'Assign 200 cases').click();
  await expect(shown(page, '200 of 200 done')).toBeVisible({ timeout: 120_000 });

  const { items } = await apiOf(org.manager).members.list();
  expect(items.map(({ open_cases }) => open_cases)).toEqual([200, 1, 0]);
});
