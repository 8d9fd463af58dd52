import type { FullCase, Severity } from '@vehicle-cases/domain';
import { expectListOf, handled } from './steps/managing';
import { act, DAY, expect, expectAccessible, HOUR, reportCase, test } from './support';
import { button, shown } from './support/locators';

const FIXED = { text: 'Fixed in the workshop' };

test('acceptance check 10: three cases resolved within SLA and one late show 75 %', async ({
  org,
  openAs,
  clock,
}) => {
  clock.advance(-10 * DAY);
  const resolved = [];
  for (const hours of [2, 4, 6, 30]) {
    const taken = await handled(org, 'high');
    clock.advance(hours * HOUR);
    resolved.push(await act(org.handler, taken, 'resolve', FIXED));
  }
  clock.reset();

  const page = await openAs(org.manager, 'overview');
  await button(page, 'Statistics').click();
  await expect(page.getByRole('tab', { name: 'Organisation' })).toHaveAttribute('aria-selected', 'true');
  await expect(button(page, /^Resolved within SLA/)).toContainText('75 %');
  await expect(button(page, 'Median time to resolve: 5 h')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Cases per week\. Busiest/ })).toBeVisible();
  await expectListOf(page, 'Cases resolved: 4', resolved);
  await expectAccessible(page);

  await button(page, 'What “Resolved within SLA” means').click();
  await expect(page.getByRole('dialog')).toContainText('the share closed by their deadline');
  await expectAccessible(page);
});

test('each flag count opens its cases, within the period on show', async ({ org, openAs, clock }) => {
  const { handler } = org;
  clock.advance(-45 * DAY);
  await act(handler, await handled(org, 'high'), 'set_severity', { to: 'low' });
  clock.advance(44 * DAY);
  const overdue = await handled(org, 'critical');
  clock.reset();
  const rejected = await act(handler, overdue, 'reject', FIXED);
  const downgraded = await act(handler, await handled(org, 'high'), 'set_severity', { to: 'low' });
  const unrated = await act(handler, await act(handler, await reportCase(org), 'take'), 'resolve', FIXED);
  const reopened = await act(
    handler,
    await act(handler, await handled(org, 'low'), 'resolve', FIXED),
    'reopen',
  );
  const own = await act(handler, await reportCase(org, {}, handler), 'reject', FIXED);
  await reportCase(org);
  const outOfTurn = [await handled(org, 'low'), await handled(org, 'medium')];

  const page = await openAs(org.manager, 'statistics');
  await expectListOf(page, 'Out of turn: 2', outOfTurn);
  await expectListOf(page, 'Downgraded: 1', [downgraded]);
  await expectListOf(page, 'Rejected while overdue: 1', [rejected]);
  await expectListOf(page, 'Resolved unrated: 1', [unrated]);
  await expectListOf(page, 'Reopened: 1', [reopened]);
  await expectListOf(page, 'Self-handled: 1', [own]);

  await page.getByLabel('Period').selectOption('90 days');
  await expect(button(page, 'Downgraded: 2')).toBeVisible();
});

test('Equal treatment names the late depot and the step where it loses time', async ({
  org,
  openAs,
  clock,
}) => {
  const { handler } = org;
  clock.advance(-20 * DAY);
  const atSouth = [];
  for (const [vehicle, waitHours] of [
    [org.vehicles[0], 1],
    [org.vehicles[2], 30],
  ] as const) {
    for (let made = 0; made < 5; made++) {
      const rated = await act(handler, await reportCase(org, { vehicle_id: vehicle.id }), 'set_severity', {
        to: 'high',
      });
      clock.advance(waitHours * HOUR);
      const resolved = await act(handler, await act(handler, rated, 'take'), 'resolve', FIXED);
      if (vehicle === org.vehicles[2]) atSouth.push(resolved);
    }
  }
  clock.reset();

  const page = await openAs(await org.addPerson('manager', { depot_id: org.depots[0].id }), 'statistics');
  await expect(page.getByLabel('Depot', { exact: true })).toHaveValue(org.depots[0].id);
  await expect(page.getByText('This depot is not clearly behind the others')).toBeVisible();
  await expectListOf(
    page,
    /^South: 5 cases, 5 resolved late, Within SLA 0\s%, To rating 0\smin, To assignee 30\sh/,
    atSouth,
  );

  await page.getByRole('tab', { name: 'Organisation' }).click();
  const finding = button(page, /^South is late/);
  await expect(finding).toContainText('High · 5 cases');
  await expect(finding).toContainText('5 missed their deadline. At the other depots’ rate it would be 0.');
  await expect(finding).toContainText('5 of them waited over half their time for an assignee');
  await expectAccessible(page);
});

test('among 50 depots, the one that leaves its cases open is named and comes first', async ({
  org,
  openAs,
  apiOf,
  clock,
}) => {
  const { depots, vehicles } = apiOf(org.admin);
  clock.advance(-10 * DAY);
  const neglected = [];
  for (let number = 1; number <= 50; number++) {
    const depot = await depots.create({ name: `Depot ${number}` });
    const vehicle = await vehicles.create({
      depot_id: depot.id,
      registration: `D-${number}`,
      make: 'Volvo',
      model: 'FL',
    });
    const taken = (severity: Severity): Promise<FullCase> =>
      handled(org, severity, { vehicle_id: vehicle.id });
    const resolved = await act(org.handler, await taken('high'), 'resolve', FIXED);
    if (number !== 37) continue;
    neglected.push(resolved);
    for (let made = 0; made < 5; made++) neglected.push(await taken('high'));
  }
  clock.reset();

  const page = await openAs(org.manager, 'statistics');
  await expect(button(page, /^Resolved within SLA/)).toContainText('100 %');
  await expect(button(page, /is late/)).toHaveText(
    /Depot 37 is late.*5 of them had an assignee within half their time.*5 are still open/,
  );
  const rows = button(page, /^Depot \d+: /);
  await expect(rows).toHaveCount(5);
  await expect(rows.first()).toHaveText(/^Depot 37.*1 in time.*5 overdue/);
  await button(page, 'Show 45 more').click();
  await expect(rows).toHaveCount(50);
  await expectListOf(page, /is late/, neglected);
});

test('a vehicle’s figures follow a custom range, with dashes where there is no data', async ({
  org,
  openAs,
  clock,
}) => {
  clock.set(new Date('2025-11-30T22:30:00Z'));
  const lateEvening = await reportCase(org, { vehicle_id: org.vehicles[1].id });
  await reportCase(org);
  clock.advance(HOUR);
  await reportCase(org, { vehicle_id: org.vehicles[1].id });
  clock.reset();

  const page = await openAs(org.manager, 'statistics');
  await page.getByRole('tab', { name: 'Vehicle' }).click();
  await button(page, /^Vehicle:/).click();
  await button(page, /^DEF-456/).click();
  await expect(page.getByText('No cases were reported in this period')).toBeVisible();

  await page.getByLabel('Period').selectOption('Custom range');
  await page.getByLabel('To', { exact: true }).fill('2025-11-30');
  await expect(page.getByRole('alert')).toHaveText('The period ends before it starts.');
  await page.getByLabel('From', { exact: true }).fill('2025-11-01');
  await expect(page).toHaveURL(/from=2025-11-01/);
  await page.reload();
  await expect(shown(page, '1 Nov 2025 – 30 Nov 2025')).toBeVisible();
  await expect(button(page, 'Resolved within SLA: –')).toBeVisible();
  await expect(button(page, 'Median time to resolve: –')).toBeVisible();
  await expectListOf(page, 'Brakes, Fault: 1 case', [lateEvening]);
  await button(page, 'Show week by week').click();
  await expect(button(page, /^Week of/)).toHaveCount(5);
  await expectListOf(page, 'Week of 24 Nov 2025: 1 case', [lateEvening]);
  await expectAccessible(page);
});
