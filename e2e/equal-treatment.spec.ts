import { chooseFromMore, rate, summary, timeline } from './steps/handling';
import { act, expect, expectAccessible, HOUR, reportCase, test } from './support';
import { button, rows, shown } from './support/locators';

test('the suggestion is preselected and explained, and a departure from it asks why', async ({
  org,
  openAs,
  clock,
}) => {
  clock.advance(-5 * HOUR);
  const { id } = await reportCase(org, { category_id: org.categories.damage.id, drivable: false });
  clock.reset();
  const page = await openAs(org.handler, `cases/${id}`, { viewport: { width: 360, height: 640 } });
  await expect(summary(page)).toHaveText(/Not drivable.*Needs triage/);

  await button(page, 'Set severity').click();
  await expect(page.getByRole('radio', { checked: true })).toHaveText(/High.*Suggested.*24 h · due/);
  await expect(shown(page, 'High is suggested: the vehicle is not drivable.')).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Critical/ })).toContainText(
    '4 h · would be overdue at once',
  );
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await page.getByRole('radio', { name: /^Medium/ }).click();
  await expect(page.getByLabel('Reason (optional)')).toBeInViewport();
  await page.getByLabel('Reason (optional)').fill('A spare truck covers the route');
  await expectAccessible(page);
  await button(page, 'Save severity').click();
  await expect(timeline(page).last()).toHaveText(
    /medium, where high was suggested.*A spare truck covers the route/,
  );

  await chooseFromMore(page, 'Set severity');
  await page.getByRole('radio', { name: /^Low/ }).click();
  await expect(page.getByLabel('Reason (optional)')).toHaveValue('');
  await button(page, 'Save severity').click();
  await expect(timeline(page).last()).toHaveText(
    /lowered severity from medium to low; now due .* \(was .*\)/,
  );
  await expect(summary(page)).toContainText('Downgraded');
});

test('going out of turn first says how many stand ahead, and is recorded', async ({ org, openAs }) => {
  await reportCase(org);
  await reportCase(org);
  const third = await reportCase(org);
  const page = await openAs(org.manager, `cases/${third.id}`);
  await expect(shown(page, 'No. 3 at North')).toBeVisible();
  await expect(rows(page), "the vehicle's other open cases").toHaveCount(2);

  await chooseFromMore(page, 'Take');
  await expect(shown(page, /^2 cases at North stand ahead of this one/)).toBeVisible();
  await button(page, 'Back').click();

  await chooseFromMore(page, 'Assign');
  await expect(page.getByRole('radio')).toHaveText([/Ada Admin/, /Hanna Handler/, /Mats Manager \(you\)/]);
  await button(page, 'Assign case').click();
  await expect(page.getByRole('alert')).toContainText('Choose who gets the case.');
  await page.getByRole('radio', { name: /Hanna Handler/ }).click();
  await page.getByLabel('Reason (optional)').fill('Already on the lift');
  await expectAccessible(page);
  await button(page, 'Assign case').click();
  await expect(timeline(page).nth(1)).toHaveText(
    /assigned the case to Hanna Handler, ahead of 2 cases in the queue.*Already on the lift/,
  );
  await expect(summary(page)).toContainText('Out of turn');
});

test('after rating the top case down, the filled button takes the one now first', async ({ org, openAs }) => {
  const top = await reportCase(org);
  await act(org.handler, await reportCase(org), 'set_severity', { to: 'high' });
  await reportCase(org);
  const page = await openAs(org.handler, `cases/${top.id}`);

  await rate(page, 'Low');
  await expect(shown(page, 'No. 3 at North')).toBeVisible();
  await chooseFromMore(page, 'Take');
  await expect(shown(page, /^1 case at North stands ahead.*reported later are not counted\.$/)).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Take first in queue').click();
  await expect(page.getByRole('heading', { name: 'Case #3' })).toBeVisible();
  await expect(summary(page)).toContainText('Assigned');
  await expect(summary(page)).not.toContainText('Out of turn');
});

test('History says by how much a resolved case missed its deadline', async ({ org, openAs, clock }) => {
  for (const [severity, closing] of [
    ['low', 'resolve'],
    ['high', 'reject'],
    ['high', 'resolve'],
  ] as const) {
    clock.advance(-30 * HOUR);
    const rated = await act(org.handler, await reportCase(org), 'set_severity', { to: severity });
    clock.reset();
    await act(org.handler, await act(org.handler, rated, 'take'), closing, { text: 'Seen to' });
  }
  const page = await openAs(org.manager, 'history');
  await expect(rows(page)).toHaveCount(3);
  await expect(rows(page).filter({ hasText: / late/ })).toHaveText([/^#3 .*6 h late/]);
});

test('closing one case leads straight to the next, until the queue is empty', async ({ org, openAs }) => {
  await reportCase(org);
  await reportCase(org);
  const page = await openAs(org.handler);

  for (const number of [1, 2]) {
    await button(page, 'Take next').click();
    await expect(page.getByRole('heading', { name: `Case #${number}` })).toBeVisible();
    await chooseFromMore(page, 'Reject');
    await button(page, 'Normal wear').click();
    await button(page, 'Reject case').click();
  }
  await button(page, 'Take next').click();
  await expect(shown(page, 'No case is waiting in the queue.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'The queue is empty')).toBeVisible();
});

test("time left follows the server's clock, and ticks without a new answer", async ({ org, openAs }) => {
  const { id } = await act(org.handler, await reportCase(org), 'set_severity', { to: 'critical' });
  const page = await openAs(org.handler, 'profile', { timezoneId: 'Asia/Tokyo' });
  await page.clock.install({ time: Date.now() + HOUR });
  await page.goto('home');
  await expect(rows(page)).toHaveText([/(4 h|3 h 59 min) left/]);
  await rows(page).click();
  await expect(page).toHaveURL(new RegExp(id));
  await expect(summary(page)).toHaveText(/(4 h|3 h 59 min) left/);

  await page.context().setOffline(true);
  await expect(button(page, 'Take')).toBeDisabled();
  await page.clock.fastForward(6 * HOUR);
  await expect(summary(page)).toHaveText(/2 h( \d min)? overdue/);
});
