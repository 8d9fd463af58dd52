import type { Page } from '@playwright/test';
import type { FullCase, Severity } from '@vehicle-cases/domain';
import type { TestOrganisation } from '../test-support/organisation';
import { expectListOf } from './steps/managing';
import { act, DAY, expect, expectAccessible, HOUR, reportCase, test } from './support';

const NORTH = 0;
const SOUTH = 2;
const ALL_CLEAR = /no depot has clearly more/;

type Step = Severity | 'take' | 'start' | 'resolve' | 'reject';

/** Takes each case through the steps. */
async function handle(org: TestOrganisation, cases: FullCase[], ...steps: Step[]): Promise<FullCase[]> {
  const handled = [];
  for (let item of cases) {
    for (const step of steps) {
      item = ['take', 'start', 'resolve', 'reject'].includes(step)
        ? await act(org.handler, item, step, { text: 'As agreed' })
        : await act(org.handler, item, 'set_severity', { to: step });
    }
    handled.push(item);
  }
  return handled;
}

async function report(
  org: TestOrganisation,
  vehicle: number,
  count: number,
  ...steps: Step[]
): Promise<FullCase[]> {
  const vehicle_id = org.vehicles[vehicle].id;
  return handle(
    org,
    await Promise.all(Array.from({ length: count }, () => reportCase(org, { vehicle_id }))),
    ...steps,
  );
}

async function expectFindings(page: Page, ...texts: RegExp[]): Promise<void> {
  await expect(page.getByTestId('finding')).toHaveText(texts);
  await expect(page.getByText(ALL_CLEAR)).toHaveCount(0);
}

test.beforeEach(({ clock }) => clock.advance(-14 * DAY));

test('cases that are taken and never started are not blamed on the repairs', async ({
  org,
  openAs,
  clock,
}) => {
  await report(org, NORTH, 7, 'high', 'take', 'resolve');
  const idle = await report(org, SOUTH, 7, 'high', 'take');
  clock.reset();

  const page = await openAs(org.manager, 'statistics');
  await expectFindings(page, /South is late.*7 missed.*, 0 would be late.*Work was not started.*(99|100)\s%/);
  await expectListOf(
    page,
    /^South: 7 missed deadlines, In the queue .*, Not started (99|100)\s%, In work 0\s%/,
    idle,
  );
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Depot' }).click();
  await page.getByLabel('Depot', { exact: true }).selectOption('North');
  await expect(page.getByText('this depot is not clearly behind the others')).toBeVisible();
  await expectFindings(page);
});

test('nor are cases that are rated after 60 hours and repaired in one', async ({ org, openAs, clock }) => {
  await report(org, NORTH, 7, 'high', 'take', 'resolve');
  const taken = await report(org, SOUTH, 7, 'take');
  clock.advance(60 * HOUR);
  const started = await handle(org, taken, 'high', 'start');
  clock.advance(HOUR);
  await handle(org, started, 'resolve');
  clock.reset();

  const page = await openAs(org.manager, 'statistics');
  await expectFindings(page, /South is late.*Work was not started/);
  await expect(page.getByTestId('finding')).not.toContainText(/repairs|parts/);
});

test('a depot is named for overdue cases of a severity that no other has', async ({ org, openAs, clock }) => {
  for (const vehicle of [NORTH, SOUTH]) await report(org, vehicle, 6, 'medium', 'take', 'resolve');
  const overdue = await report(org, SOUTH, 15, 'high');
  clock.reset();

  const page = await openAs(org.manager, 'statistics');
  await expectFindings(page, /South is late.*High · 15 cases.*too few such cases.*stood in the queue/);
  await expect(page.getByText('Too few met or missed deadlines to compare: South (High).')).toBeVisible();
  await expectListOf(page, /^15 missed their deadline/, overdue);
});

test('two late depots out of three are both named', async ({ org, openAs, apiOf, clock }) => {
  const { id: depot_id } = await apiOf(org.admin).depots.create({ name: 'West' });
  await org.admin.call('PATCH', `/vehicles/${org.vehicles[1].id}`, { depot_id });
  await report(org, 1, 8, 'high', 'take', 'resolve');
  for (const vehicle of [NORTH, SOUTH]) {
    await report(org, vehicle, 1, 'high', 'take', 'resolve');
    await report(org, vehicle, 7, 'high', 'take', 'start');
  }
  clock.reset();

  const page = await openAs(org.manager, 'statistics');
  const named = /(North|South) is late.*7 missed.*do not stand out, 0 would be late.*look at the repairs/;
  await expectFindings(page, named, named);
});

test('a depot that leaves cases unrated for two weeks is named', async ({ org, openAs, clock }) => {
  for (const vehicle of [NORTH, SOUTH]) await report(org, vehicle, 6, 'medium', 'take', 'resolve');
  const unrated = await report(org, SOUTH, 15);
  clock.reset();
  await report(org, SOUTH, 1);

  const page = await openAs(org.manager, 'statistics');
  await expectFindings(page, /South leaves cases unrated/);
  await expectListOf(page, /^15 have waited too long for a rating/, unrated);
});

test('when every depot is late with most cases, the fleet is late', async ({ org, openAs, clock }) => {
  const late = [];
  for (const vehicle of [NORTH, SOUTH]) {
    await report(org, vehicle, 2, 'high', 'take', 'resolve');
    late.push(...(await report(org, vehicle, 6, 'high')));
  }
  clock.reset();

  for (const level of ['organisation', `depot&id=${org.depots[0].id}`]) {
    const page = await openAs(org.manager, `statistics?level=${level}`);
    await expectFindings(page, /The fleet is late.*High · 16 cases/);
    await expectListOf(page, /^12 missed their deadline/, late);
  }
});

test('each number in a finding opens exactly the cases that it counts', async ({ org, openAs, clock }) => {
  await report(org, NORTH, 20, 'high', 'take', 'resolve');
  const met = await report(org, SOUTH, 1, 'high', 'take', 'resolve');
  const rejected = await report(org, SOUTH, 8, 'high', 'reject');
  const [overdue, toResolve, toReject, [second]] = [
    await report(org, SOUTH, 4, 'high'),
    await report(org, SOUTH, 5, 'high', 'take'),
    await report(org, SOUTH, 2, 'high'),
    await report(org, SOUTH, 1, 'high'),
  ];
  clock.advance(2 * DAY);
  const resolvedLate = await handle(org, toResolve, 'resolve');
  const rejectedLate = await handle(org, toReject, 'reject');
  await act(org.handler, second, 'duplicate', { to: overdue[0].id });
  clock.reset();

  const page = await openAs(org.manager, 'statistics');
  const missed = [...overdue, ...resolvedLate, ...rejectedLate];
  await expectFindings(page, /South is late/, /South rejects more/);
  await expectListOf(page, 'High · 20 cases. South is late', [...met, ...rejected, ...missed]);
  await expectListOf(page, /^11 missed their deadline/, missed);
  await expectListOf(page, /^4 of those are still open/, overdue);
  await expectListOf(page, /^10 were rejected/, [...rejected, ...rejectedLate]);
});
