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
  await expect(button(page, /^Median time to resolve: 5\sh/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Cases per week\. Busiest/ })).toBeVisible();
  await expectListOf(page, 'Cases resolved: 4, Before: 0', resolved);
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

test('each key figure stands beside the period before, and the staff table opens a member’s cases', async ({
  org,
  openAs,
  clock,
}) => {
  clock.set(new Date('2025-10-05T08:00:00Z'));
  await act(org.handler, await handled(org, 'high'), 'resolve', FIXED);
  const fromOctober = await handled(org, 'high');
  clock.set(new Date('2025-11-03T08:00:00Z'));
  const met = await act(org.handler, await handled(org, 'high'), 'resolve', FIXED);
  const overdue = [await handled(org, 'high'), await handled(org, 'high'), await handled(org, 'high')];
  const duplicate = await act(org.handler, await reportCase(org), 'duplicate', { to: fromOctober.id });
  clock.set(new Date('2025-11-10T08:00:00Z'));

  const page = await openAs(org.manager, 'statistics');
  await page.getByLabel('Period').selectOption('This month');
  await expect(page.getByText('“Before” means 1 Oct 2025 – 10 Oct 2025.')).toBeVisible();
  await expect(button(page, /^Resolved within SLA: 100\s%, Before: 100\s%/)).toBeVisible();
  await expectListOf(page, /^Deadlines met: 25\s%, Before: 50\s%/, [met]);
  await expectListOf(page, 'Cases reported: 4, Before: 2', [met, ...overdue]);
  await expectListOf(page, 'Duplicates: 1, Before: 0', [duplicate]);
  await expectListOf(page, /: Open now 4, Took 4, Resolved 1, Rejected 0$/, [fromOctober, ...overdue]);
  await page.getByLabel('Period').selectOption('Last month');
  await expect(shown(page, '1 Oct 2025 – 31 Oct 2025')).toBeVisible();
  await expect(button(page, 'Cases reported: 2, Before: 0')).toBeVisible();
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
  await expect(page.getByTestId('finding')).toHaveText(
    /Depot 37 is late.*5 of those are still open.*Work was not started/,
  );
  const rows = button(page, /^Depot \d+: \d+ case/);
  await expect(rows).toHaveCount(5);
  await expect(rows.first()).toHaveText(/^Depot 37.*1 in time.*5 overdue/);
  await button(page, 'Show 45 more').click();
  await expect(rows).toHaveCount(50);
  await expectListOf(page, /^High · 6 cases/, neglected);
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
  await expect(button(page, /^Resolved within SLA: –/)).toBeVisible();
  await expect(button(page, /^Median time to resolve: –/)).toBeVisible();
  await expectListOf(page, 'Brakes, Fault: 1 case', [lateEvening]);
  await button(page, 'Show week by week').click();
  await expect(button(page, /^Week of/)).toHaveCount(5);
  await expectListOf(page, 'Week of 24 Nov 2025: 1 case', [lateEvening]);
  await expectAccessible(page);
});
