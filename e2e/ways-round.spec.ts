import type { Page } from '@playwright/test';
import { chooseFromMore, numbered, rate, summary } from './steps/handling';
import { handled } from './steps/managing';
import { act, expect, HOUR, reportCase, test } from './support';
import { button, field, radio, rows, shown } from './support/locators';

/** From Overview to the one case with this lasting flag, in three taps. Its row does not show the flag. */
async function expectInStatistics(overview: Page, flag: string): Promise<void> {
  await button(overview, 'Statistics').click();
  await button(overview, `${flag}: 1`).click();
  await expect(rows(overview)).not.toContainText(flag);
  await rows(overview).click();
  await expect(summary(overview)).toContainText(flag);
}

test('a first rating of Low on a vehicle that is not drivable', async ({ org, openAs }) => {
  const { id } = await reportCase(org, { drivable: false });
  const page = await openAs(org.handler, `cases/${id}`);
  await button(page, 'Set severity').click();
  await radio(page, /^Low/).click();
  await expect(
    shown(page, 'A rating below the suggestion is recorded and shown to managers.'),
  ).toBeInViewport();
  await button(page, 'Save severity').click();
  await expect(summary(page)).toContainText('Low');
  await expectInStatistics(await openAs(org.manager, 'overview'), 'Rated below suggestion');
});

test('rating a trivial case Critical and taking it, by Take, Assign or Take next', async ({
  org,
  openAs,
}) => {
  await reportCase(org);
  const { id } = await reportCase(org);
  const page = await openAs(org.handler, `cases/${id}`);
  const warning = shown(page, /^Your own rating moved .* recorded and shown to managers\.$/);
  await rate(page, 'Critical');
  await button(page, 'Take').click();
  await expect(warning).toBeInViewport();
  await button(page, 'Cancel').click();

  await chooseFromMore(page, 'Assign');
  await radio(page, /Mats Manager/).click();
  await expect(warning).toHaveCount(0);
  await radio(page, /\(you\)/).click();
  await expect(warning).toBeInViewport();

  await page.goto('home');
  await button(page, 'Take next').click();
  await expect(warning).toBeInViewport();
  await expect(rows(page)).toHaveText(numbered(2, 1));
  await button(page, 'Take it anyway').click();
  await expect(summary(page)).toContainText('Assigned');
  await expectInStatistics(await openAs(org.manager, 'overview'), 'Self-promoted');
});

test('taking six cases and working only on the last', async ({ org, openAs, clock }) => {
  clock.advance(-13 * HOUR);
  for (let taken = 0; taken < 5; taken++) await handled(org, 'high');
  await act(org.handler, await handled(org, 'high'), 'start');
  clock.reset();
  await expect(
    shown(await openAs(org.handler), /^You have cases to start\..* as stalled\.$/),
  ).toBeInViewport();

  const page = await openAs(org.manager, 'overview');
  await button(page, 'Stalled: 5').click();
  await expect(rows(page)).toHaveText(Array(5).fill(/Hanna Handler.*Stalled/));
});

test('parking a case in Waiting, and moving a late one to another depot', async ({ org, openAs, clock }) => {
  clock.advance(-72 * HOUR);
  const until = new Date(Date.now() - 48 * HOUR).toISOString().slice(0, 10);
  await act(org.handler, await act(org.handler, await handled(org, 'low'), 'start'), 'wait', { until });
  const late = await act(org.handler, await handled(org, 'high'), 'start');
  clock.reset();
  const page = await openAs(org.handler, `cases/${late.id}/wait`);
  await expect(shown(page, /after it managers see the case as stalled/)).toBeVisible();
  await page.getByLabel('Expected on (optional)').fill('2999-01-01');
  await expect(shown(page, /^That is after the deadline/)).toBeInViewport();

  const mover = await openAs(org.handler, `cases/${late.id}/correct`);
  await button(mover, /^Depot/).click();
  await mover.getByRole('dialog').getByText('South').click();
  await expect(shown(mover, 'A change of depot is recorded as Transferred.')).toBeInViewport();
  await field(mover, 'Reason for the correction').fill('They have a free lift');
  await button(mover, 'Save correction').click();
  await expect(summary(mover)).toContainText('overdue');

  const overview = await openAs(org.manager, 'overview');
  await button(overview, 'Stalled: 1').click();
  await expect(rows(overview)).toHaveText(numbered(1));
  await button(overview, 'Back').click();
  await expectInStatistics(overview, 'Transferred');
});

test('starving a Low case', async ({ org, openAs, clock }) => {
  clock.advance(-160 * HOUR);
  await act(org.handler, await reportCase(org), 'set_severity', { to: 'low' });
  clock.reset();
  await act(org.handler, await reportCase(org), 'set_severity', { to: 'high' });
  const page = await openAs(org.manager, 'overview');
  await button(page, /^New/).click();
  await expect(rows(page)).toHaveText(numbered(2, 1));
  await button(page, /^Filter/).click();
  await radio(page, 'Deadline first').click();
  await expect(rows(page)).toHaveText(numbered(1, 2));
});
