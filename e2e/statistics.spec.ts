import { button, expectListOf, handled, shown } from './managing-steps';
import { act, DAY, expect, expectAccessible, HOUR, reportCase, test } from './support';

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
  await expect(page.getByText('This depot does not stand out')).toBeVisible();
  await expectListOf(page, /^South: 5 cases/, atSouth);

  await page.getByRole('tab', { name: 'Organisation' }).click();
  const finding = button(page, /^South is late/);
  await expect(finding).toContainText('High · 5 cases');
  await expect(finding).toContainText('0 % are resolved within SLA, against 100 % elsewhere.');
  await expect(finding).toContainText('They wait 30 h for an owner, against 1 h.');
  await expect(finding).not.toContainText('for a rating');
  await expectAccessible(page);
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
