import type { Page } from '@playwright/test';
import type { FullCase } from '@vehicle-cases/domain';
import { expectListOf, handled } from './steps/managing';
import { act, DAY, expect, expectAccessible, HOUR, reportCase, test } from './support';
import { button } from './support/locators';

const FIXED = { text: 'Fixed in the workshop' };

async function expectTiles(page: Page, tiles: Record<string, FullCase[]>): Promise<void> {
  for (const [label, cases] of Object.entries(tiles))
    await expectListOf(page, `${label}: ${cases.length}`, cases);
}

test('every Overview tile opens exactly the cases that it counts, for one depot and for all', async ({
  org,
  openAs,
  apiOf,
  clock,
}) => {
  const { handler } = org;
  const leaver = await org.addPerson('handler');
  const manager = await org.addPerson('manager', { depot_id: org.depots[0].id });
  const atSouth = { vehicle_id: org.vehicles[2].id };
  clock.advance(-40 * DAY);
  await act(handler, await handled(org, 'low'), 'resolve', FIXED);
  clock.advance(20 * DAY);
  const resolved = await act(handler, await handled(org, 'low'), 'resolve', FIXED);
  const rejectedAtSouth = await act(handler, await reportCase(org, atSouth), 'reject', FIXED);
  clock.advance(20 * DAY - 6 * HOUR);
  const late = await act(handler, await handled(org, 'critical'), 'start');
  const lateAtSouth = await handled(org, 'critical', atSouth);
  const unrated = await reportCase(org);
  clock.reset();
  const waiting = await act(handler, await act(handler, await handled(org, 'low'), 'start'), 'wait');
  const orphan = await act(leaver, await reportCase(org), 'take');
  const newAtSouth = await reportCase(org, atSouth);
  await apiOf(org.admin).members.change(leaver.id, { active: false });

  const page = await openAs(manager, 'overview');
  const atNorth = {
    Overdue: [late],
    'Needs triage': [unrated],
    'Needs a new assignee': [orphan],
    New: [unrated],
    Assigned: [orphan],
    'In progress': [late],
    Waiting: [waiting],
    Resolved: [resolved],
    Rejected: [],
  };
  await expectTiles(page, atNorth);
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Remove.*North/ }).click();
  await expectTiles(page, {
    ...atNorth,
    Overdue: [late, lateAtSouth],
    New: [unrated, newAtSouth],
    Assigned: [orphan, lateAtSouth],
    Rejected: [rejectedAtSouth],
  });
});

test('Overview follows changes as they happen, and lists the oldest open cases first', async ({
  org,
  openAs,
}) => {
  const page = await openAs(org.manager, 'overview');
  await expect(page.getByText('No open cases')).toBeVisible();

  const first = await reportCase(org);
  await act(org.handler, await reportCase(org), 'set_severity', { to: 'critical' });
  await expect(page.getByRole('button', { name: 'New: 2' })).toBeVisible();
  await expect(page.getByTestId('case-row')).toContainText(['#1 ·', '#2 ·']);

  await act(org.handler, first, 'take');
  await expect(page.getByRole('button', { name: 'Assigned: 1' })).toBeVisible();
  await page.getByTestId('case-row').first().click();
  await expect(page).toHaveURL(new RegExp(`cases/${first.id}$`));
});

test('numbers that could not be renewed say so, until Retry succeeds', async ({ org, openAs }) => {
  const page = await openAs(org.manager, 'overview');
  await expect(button(page, 'New: 0')).toBeVisible();
  let failing = true;
  await page.route(
    (url) => url.pathname === '/overview',
    (route) => (failing ? route.abort() : route.continue()),
  );
  await reportCase(org);
  await expect(page.getByText('These numbers may be out of date')).toBeVisible();

  await button(page, 'Retry').focus();
  failing = false;
  await page.keyboard.press('Enter');
  await expect(button(page, 'New: 1')).toBeVisible();
  await expect(page.getByText('These numbers may be out of date')).toHaveCount(0);
});
