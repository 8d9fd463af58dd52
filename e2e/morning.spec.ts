import type { Page } from '@playwright/test';
import { listAll } from '@vehicle-cases/client';
import type { CaseRow } from '@vehicle-cases/domain';
import { chooseFromMore } from './steps/handling';
import { confirm, handled } from './steps/managing';
import { checkbox, inTriage, reportCases } from './steps/many';
import { expect, readCase, test } from './support';
import { button, field, radio, shown } from './support/locators';

const NEW_CASES = 40;
const DUPLICATES = 5;
const LEAVERS_CASES = 30;
const WRONG_VEHICLE = 20;
const LEVELS = ['Medium', 'Low', 'Critical', 'High'];
const MECHANICS = [/^Hanna Handler/, /^Mats Manager/];

/** Adds every tap that the page receives during a piece of work to that work's total. */
async function tapCounter(page: Page) {
  const totals: Record<string, number> = {};
  await page.evaluate(() => {
    sessionStorage.taps = 0;
    addEventListener('pointerdown', () => sessionStorage.taps++, true);
  });
  const soFar = () => page.evaluate(() => Number(sessionStorage.taps));
  async function count(name: string, work: () => Promise<unknown>) {
    const before = await soFar();
    await work();
    totals[name] = (totals[name] ?? 0) + (await soFar()) - before;
  }
  return { totals, count };
}

test('a morning of 40 new cases, five duplicates, a wrong vehicle and a leaver is cleared in few taps', async ({
  org,
  openAs,
  apiOf,
}) => {
  test.slow();
  const api = apiOf(org.admin);
  const [, , atSouth] = org.vehicles;
  const leaver = await org.addPerson('handler', { display_name: 'Lasse Leaver' });
  for (let made = 0; made < LEAVERS_CASES; made++)
    await handled({ ...org, handler: leaver }, 'low', { vehicle_id: atSouth.id });
  const reports = [];
  for (let index = 0; index < NEW_CASES; index++) {
    const values = { registration: `MOR-${100 + index}`, make: 'Volvo', model: 'FH16' };
    const vehicle = await api.vehicles.create({ ...values, depot_id: org.depots[0].id });
    reports.push({ vehicle_id: vehicle.id, drivable: index % 10 !== 9 });
  }
  const fresh = await reportCases(org, reports);
  const duplicates = await reportCases(org, reports.slice(0, DUPLICATES));
  const inQueueOrder = [...fresh].sort((a, b) => Number(a.drivable) - Number(b.drivable));

  const page = await openAs(org.admin);
  const { totals, count } = await tapCounter(page);
  await count('rate', () => button(page, 'Triage').click());
  await count('assign', () => checkbox(page, 'Assign too').click());
  for (const [index, { number, drivable }] of inQueueOrder.entries()) {
    await expect(inTriage(page, number)).toBeVisible();
    if (index === WRONG_VEHICLE) {
      await count('correct', async () => {
        await inTriage(page, number).click();
        await chooseFromMore(page, 'Correct');
        await button(page, /^Vehicle/).click();
        await confirm(page, /^ABC-123/);
        await field(page, 'Reason for the correction').click();
        await page.keyboard.type('Reported on the wrong truck');
        await button(page, 'Save correction').click();
        await expect(button(page, 'More')).toBeVisible();
        await button(page, 'Back').click();
      });
    }
    await count('rate', () => button(page, drivable ? LEVELS[index % 4]! : 'High').click());
    await count('assign', () => button(page, MECHANICS[index % 2]!).click());
  }
  for (const { number } of duplicates) {
    await expect(inTriage(page, number)).toBeVisible();
    await count('duplicates', async () => {
      await button(page, /^Duplicate of this/).click();
      await button(page, 'Mark as duplicate').click();
    });
  }
  await expect(shown(page, 'Every case is rated')).toBeVisible();
  await count('rate', () => button(page, 'Done').click());

  await count('leaver', async () => {
    await button(page, 'Admin').click();
    await button(page, /^Members/).click();
    await button(page, /^Lasse Leaver/).click();
    await button(page, 'Deactivate').click();
    await confirm(page, 'Deactivate and move the cases');
    await radio(page, /^Hanna Handler.*20 open cases/).click();
    await button(page, `Assign ${LEAVERS_CASES} cases`).click();
    await expect(shown(page, `${LEAVERS_CASES} of ${LEAVERS_CASES} done`)).toBeVisible();
  });

  // The limits are 45 to rate, 90 to rate and assign, 3 for each duplicate and 8 for the leaver.
  expect(totals).toEqual({ rate: 42, assign: 41, duplicates: 10, correct: 8, leaver: 7 });
  const open = await listAll<CaseRow>((page) => api.cases.list({ status: ['open'] }, page?.cursor));
  expect(open).toHaveLength(NEW_CASES + LEAVERS_CASES);
  expect(
    open.filter(({ status, severity, flags }) => status === 'new' || !severity || flags.length > 0),
  ).toEqual([]);
  expect(await api.members.get(leaver.id)).toMatchObject({ active: false, open_cases: 0 });
  expect(await readCase(org.admin, inQueueOrder[WRONG_VEHICLE]!)).toMatchObject({ registration: 'ABC-123' });
  for (const [index, duplicate] of duplicates.entries())
    expect(await readCase(org.admin, duplicate)).toMatchObject({ duplicate_of: fresh[index]!.id });
});
