import type { Page } from '@playwright/test';
import { numbered, summary } from './steps/handling';
import { act, DAY, expect, expectAccessible, reportCase, test } from './support';
import { button, rows, shown } from './support/locators';

test('acceptance check 9: a reporter sees only their own cases', async ({ org, openAs }) => {
  await reportCase(org);
  const others = await reportCase(org, { description: 'Only Olof should see this' }, org.otherReporter);
  await reportCase(org);

  const page = await openAs(org.reporter);
  await expect(rows(page)).toHaveText([/^#3 .*No\. 3 in queue/, /^#1 .*Next in queue/]);
  await expectAccessible(page);

  await page.goto('case-list');
  await expect(rows(page)).toHaveText(numbered(1, 3));
  await page.goto(`cases/${others.id}`);
  await expect(shown(page, 'This case is not available')).toBeVisible();
  await expectAccessible(page);
});

test("each of a reporter's New cases shows its place in the queue", async ({ org, openAs }) => {
  for (let n = 0; n < 7; n++) await reportCase(org);
  const page = await openAs(org.reporter);
  await expect(rows(page)).toHaveText(
    [7, 6, 5, 4, 3, 2].map((n) => new RegExp(`No. ${n} in queue`)).concat(/Next in queue/),
  );
});

test('Home gives each role its own buttons', async ({ org, emptyOrg, openAs }) => {
  const expected = {
    reporter: ['Report case'],
    handler: ['Report case', 'Take next'],
    manager: ['Statistics', 'Report case', 'Take next'],
    admin: ['Statistics', 'Admin', 'Report case', 'Take next'],
  };
  for (const role of ['reporter', 'handler', 'manager', 'admin'] as const) {
    const page = await openAs(org[role]);
    const buttons = page.getByRole('button', { name: /^(Statistics|Admin|Report case|Take next)$/ });
    await expect(buttons).toContainText(expected[role]);
    await expect(buttons).toHaveCount(expected[role].length);
    await page.close();
  }

  const page = await openAs(emptyOrg.admin);
  await expect(shown(page, 'Add vehicles first')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Set up the organisation').click();
  await expect(page).toHaveURL(/\/admin$/);
});

test("Home starts at the member's depot, and its counts open the cases that they count", async ({
  org,
  openAs,
}) => {
  const southern = await org.addPerson('handler', { depot_id: org.depots[1].id });
  await reportCase(org);
  await reportCase(org, { vehicle_id: org.vehicles[2].id });
  await reportCase(org, { vehicle_id: org.vehicles[2].id });
  const page = await openAs(southern);
  await expect(rows(page)).toHaveText(numbered(2, 3));
  await expectAccessible(page);

  await button(page, 'New: 2').click();
  await expect(page).toHaveURL(/case-list\?/);
  await page.reload();
  await expect(rows(page)).toHaveText(numbered(2, 3));
  await expect(button(page, 'Remove filter: South')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Take next').click();
  await expect(page.getByRole('heading', { name: 'Case #2' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Remove filter: South').click();
  await expect(rows(page)).toHaveText(numbered(1, 3));
  await page.getByRole('tab', { name: 'Mine' }).click();
  await expect(rows(page)).toHaveText(numbered(2));
});

test('the case list filters, searches and sorts', async ({ org, openAs, clock }) => {
  clock.advance(-10 * DAY);
  await act(org.handler, await reportCase(org), 'set_severity', { to: 'low' });
  clock.reset();
  await act(org.handler, await reportCase(org, { vehicle_id: org.vehicles[1].id }), 'take');
  const dent = {
    vehicle_id: org.vehicles[2].id,
    category_id: org.categories.damage.id,
    description: 'A dent in the door',
  };
  await act(org.handler, await reportCase(org, dent), 'set_severity', { to: 'critical' });
  await act(org.handler, await reportCase(org), 'reject', { text: 'Normal wear' });
  const lastWeek = new Date(Date.now() - 7 * DAY).toISOString().slice(0, 10);
  const page = await openAs(org.handler, 'cases');
  await expect(rows(page)).toHaveText(numbered(3, 2, 1));
  await expectAccessible(page);
  test.slow();

  const choices: [() => Promise<unknown>, number[]][] = [
    [() => page.getByRole('checkbox', { name: 'New' }).click(), [2]],
    [() => page.getByRole('checkbox', { name: 'Rejected' }).click(), [3, 2, 4, 1]],
    [() => page.getByRole('checkbox', { name: 'Low' }).click(), [1]],
    [() => page.getByLabel('Category').selectOption({ label: 'Damage · Bodywork' }), [3]],
    [() => page.getByLabel('Depot').selectOption({ label: 'North' }), [2, 1]],
    [() => page.getByLabel('Assignee').selectOption({ label: 'Assigned to me' }), [2]],
    [() => page.getByLabel('Flag').selectOption({ label: 'Overdue' }), [1]],
    [() => page.getByLabel('Reported from').fill(lastWeek), [3, 2]],
    [() => page.getByLabel('Reported until').fill(lastWeek), [1]],
    [() => page.getByRole('radio', { name: 'Oldest first' }).click(), [1, 2, 3]],
    [() => chooseVehicle(page, 'DEF-456'), [2]],
  ];
  for (const [choose, numbers] of choices) {
    await button(page, 'Filter and sort').click();
    await button(page, 'Reset').click();
    await choose();
    await button(page, 'Show cases').click();
    await expect(rows(page)).toHaveText(numbered(...numbers));
  }

  await button(page, 'Remove filter: DEF-456').click();
  for (const [text, number] of [
    ['#2', 2],
    ['åäö 789', 3],
    ['squeal', 2],
  ] as const) {
    await page.getByRole('searchbox').fill(text);
    await expect(rows(page).first()).toHaveText(new RegExp(`^#${number} `));
  }
  await page.getByRole('searchbox').fill('#4');
  await expect(rows(page)).toHaveText(numbered(4));
  await button(page, 'Filter and sort').click();
  await expect(button(page, 'Show cases')).toBeInViewport();
  await expectAccessible(page);
});

test('History holds the closed cases, latest closed first, and filters by closing date', async ({
  org,
  openAs,
  clock,
}) => {
  clock.advance(-20 * DAY);
  const first = await act(org.handler, await reportCase(org), 'take');
  await act(org.handler, await reportCase(org), 'reject', { text: 'Normal wear' });
  await reportCase(org);
  clock.reset();
  await act(org.handler, first, 'resolve', { text: 'Mended' });

  const page = await openAs(org.reporter, 'history');
  await expect(rows(page)).toHaveText(numbered(1, 2));
  await expectAccessible(page);
  await button(page, 'Filter and sort').click();
  await page.getByLabel('Closed from').fill(new Date(Date.now() - 2 * DAY).toISOString().slice(0, 10));
  await button(page, 'Show cases').click();
  await expect(rows(page)).toHaveText(numbered(1));
});

test('a scrolled list keeps its place, and refreshes only the pages on screen', async ({ org, openAs }) => {
  const reported = [];
  for (let count = 0; count < 200; count++) reported.push(await reportCase(org));
  const page = await openAs(org.handler, 'cases');
  const row = (number: number): ReturnType<typeof rows> =>
    rows(page).filter({ hasText: new RegExp(`^#${number} `) });
  await scrollUntil(page, row(200));
  await expect(row(100), 'rows far off screen are not kept').toHaveCount(0);
  await scrollUntil(page, row(100), -600);
  await row(100).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const place = await restingPlace(row(100));
  const cursors: (string | null)[] = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname === '/cases') cursors.push(url.searchParams.get('cursor'));
  });

  for (const index of [0, 91, 92])
    await act(org.manager, reported[index]!, 'reject', { text: 'Normal wear' });
  await act(org.manager, reported[99]!, 'take');
  await expect(row(100)).toContainText('Assigned');
  expect(await restingPlace(row(100))).toBeCloseTo(place, -1);
  expect(cursors).not.toEqual([]);
  expect(cursors, 'the first page is far off screen').not.toContain(null);

  await row(100).click();
  await expect(summary(page)).toBeVisible();
  await button(page, 'Back').click();
  expect(await restingPlace(row(100))).toBeCloseTo(place, -1);

  await scrollUntil(page, row(200));
  await page
    .getByTestId('case-rows')
    .filter({ visible: true })
    .evaluate((list) => (list.scrollTop = 0));
  await expect(rows(page).first()).toHaveText(/^#2 /);
});

async function chooseVehicle(page: Page, registration: string): Promise<void> {
  await page.getByRole('button', { name: /^Vehicle/ }).click();
  await page.getByRole('dialog', { name: 'Vehicle' }).getByRole('button', { name: registration }).click();
}

async function scrollUntil(page: Page, row: ReturnType<typeof rows>, step = 600): Promise<void> {
  const list = page.getByTestId('case-rows').filter({ visible: true });
  await expect
    .poll(
      async () => {
        await list.evaluate((element, by) => (element.scrollTop += by), step);
        return row.count();
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toBe(1);
}

/** How far down the screen a row is, once it has stopped moving. */
async function restingPlace(row: ReturnType<typeof rows>): Promise<number> {
  let place = NaN;
  await expect
    .poll(
      async () => {
        const before = place;
        place = (await row.boundingBox())?.y ?? NaN;
        return place === before;
      },
      { intervals: [400] },
    )
    .toBe(true);
  return place;
}

test('a search shows an exact number first, and says when the matches are among the closed cases', async ({
  org,
  openAs,
}) => {
  await act(org.handler, await reportCase(org, { description: 'Left wing mirror is cracked' }), 'reject', {
    text: 'No fault',
  });
  await reportCase(org, { description: 'Rattles in gear 1 only' });
  const page = await openAs(org.handler, 'cases');
  const field = page.getByRole('searchbox', { name: 'Search cases' });
  await field.fill('1');
  await expect(rows(page)).toHaveText(numbered(1, 2));

  await field.fill('mirror left');
  await expect(shown(page, 'Closed cases match this search.')).toBeVisible();
  await button(page, 'Show the closed cases').click();
  await expect(rows(page)).toHaveText(numbered(1));
});
