import { chooseFromMore, newEvents, summary, timeline } from './steps/handling';
import { act, expect, expectAccessible, readCase, reportCase, test } from './support';
import { button, rows, shown } from './support/locators';

for (const link of ['live', 'blocked'] as const) {
  test(`acceptance check 8: the second device meets the conflict, with the stream ${link}`, async ({
    org,
    openAs,
  }) => {
    const reported = await reportCase(org);
    const [a, b, onlooker] = [
      await openAs(org.manager, 'cases'),
      await openAs(org.handler, 'cases'),
      await openAs(org.admin, 'cases'),
    ];
    for (const device of link === 'blocked' ? [a, b, onlooker] : []) {
      await device.route('**/cases/stream', (route) => route.abort());
      await device.reload();
    }
    await expect(rows(onlooker)).toHaveText([/New/]);
    await rows(a).click();
    await rows(b).click();
    await button(b, 'Set severity').click();
    await b.getByRole('radio', { name: /^High/ }).click();

    await chooseFromMore(a, 'Assign');
    await a.getByRole('radio', { name: /Ada Admin/ }).click();
    await button(a, 'Assign case').click();
    await expect(summary(a)).toContainText('Assigned');
    await button(a, 'Back').click();
    await expect(rows(a)).toHaveText([/Ada Admin.*Assigned/], { timeout: 5000 });
    await expect(rows(onlooker)).toHaveText([/Ada Admin.*Assigned/]);

    await expect(shown(b, 'There is a newer version of this case.')).toBeVisible();
    await button(b, 'Save severity').click();
    await expect(b.getByRole('alert')).toContainText('Case changed by someone else');
    await expect(newEvents(b)).toHaveText([/Mats Manager assigned the case to Ada Admin/, /Assigned/]);
    await expectAccessible(b);
    expect((await readCase(org.handler, reported)).severity).toBeNull();

    await button(b, 'Save severity').click();
    await expect(summary(b)).toHaveText(/Assigned.*High/);
  });
}

test('the detail keeps the version being read until the reader asks for the newer', async ({
  org,
  openAs,
}) => {
  const reported = await reportCase(org);
  const page = await openAs(org.handler, `cases/${reported.id}`);
  await expect(summary(page)).toContainText('Unrated');

  await act(org.manager, reported, 'set_severity', { to: 'critical' });
  await expect(button(page, 'Show')).toBeVisible();
  await expect(summary(page)).toContainText('Unrated');

  await button(page, 'Show').click();
  await expect(summary(page)).toContainText('Critical');
  await expect(newEvents(page)).toHaveText([/Mats Manager set severity to critical/]);
  await expect(timeline(page).filter({ hasText: 'New to you' })).toHaveCount(1);
  await expectAccessible(page);
});

test('a note outlives Back, a reload and a conflict, and can still be sent as a comment', async ({
  org,
  openAs,
}) => {
  const taken = await act(org.handler, await reportCase(org), 'take');
  const page = await openAs(org.handler, `cases/${taken.id}`);
  const note = page.getByLabel('Resolution note');
  await chooseFromMore(page, 'Resolve');
  await note.fill('Bled the brakes');
  await button(page, 'Back').click();
  await chooseFromMore(page, 'Resolve');
  await expect(note).toHaveValue('Bled the brakes');
  await page.route('**/cases/stream', (route) => route.abort());
  const loaded = page.waitForResponse((answer) => answer.url().endsWith(`/cases/${taken.id}`));
  await page.reload();
  await loaded;
  await expect(note).toHaveValue('Bled the brakes');

  await act(org.manager, taken, 'reject', { text: 'Wrong vehicle' });
  await button(page, 'Resolve case').click();
  await expect(newEvents(page)).toHaveText([/Mats Manager rejected the case.*Wrong vehicle/]);
  await expect(note).toHaveValue('Bled the brakes');
  await button(page, 'Send as comment').click();
  await expect(timeline(page).last()).toHaveText(/Hanna Handler commented.*Bled the brakes/);
});

test("the answer to a comment points out other people's changes", async ({ org, openAs }) => {
  const reported = await reportCase(org);
  const page = await openAs(org.handler, `cases/${reported.id}/comment`);
  await expect(shown(page, 'The reporter sees this.')).toBeVisible();
  await page.getByLabel('Your comment').fill('Looking at it today');
  await expectAccessible(page);

  await act(org.reporter, reported, 'comment', { text: 'Now there is smoke too' });
  await button(page, 'Send comment').click();
  await expect(summary(page)).toBeVisible();
  await expect(newEvents(page)).toHaveText([/Rita Reporter commented.*Now there is smoke too/]);
  await expect(newEvents(page)).toBeInViewport();
});

test('a case that cannot be checked for changes says so, and offers Retry', async ({ org, openAs }) => {
  const reported = await reportCase(org);
  const page = await openAs(org.handler, `cases/${reported.id}`);
  await expect(summary(page)).toBeVisible();
  const json = { code: 'internal', message: 'Something failed' };
  const headers = { 'X-Server-Time': new Date().toISOString() };
  await page.route(`**/cases/${reported.id}`, (route) => route.fulfill({ status: 500, json, headers }));

  await act(org.reporter, reported, 'comment', { text: 'Any news?' });
  await expect(shown(page, 'This case could not be checked for changes.')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(button(page, 'Show')).toBeVisible();
});

test("whoever loses a Take is offered the next case, and not work on their colleague's", async ({
  org,
  openAs,
}) => {
  const first = await act(org.handler, await reportCase(org), 'set_severity', { to: 'critical' });
  await reportCase(org);
  const page = await openAs(org.handler, `cases/${first.id}`);
  await expect(button(page, 'Take')).toBeVisible();

  await act(org.manager, first, 'take');
  await button(page, 'Take').click();
  await expect(newEvents(page).first()).toHaveText(/Mats Manager took the case/);
  await button(page, 'Take next').click();
  await expect(page.getByRole('heading', { name: 'Case #2' })).toBeVisible();
});

test('a double tap sends once, and does not reach the next action', async ({ org, openAs }) => {
  const rated = await act(org.handler, await reportCase(org), 'set_severity', { to: 'low' });
  const page = await openAs(org.handler, `cases/${rated.id}`);
  const sent: unknown[] = [];
  page.on('request', (request) => request.method() === 'POST' && sent.push(request.postDataJSON()));

  await button(page, 'Take').dblclick();
  await expect(button(page, 'Start work')).toBeEnabled();
  expect(sent).toMatchObject([{ type: 'take' }]);
});

test('a double tap that opens a form does not also confirm it', async ({ org, openAs }) => {
  const rejected = await act(org.handler, await reportCase(org), 'reject', { text: 'Normal wear' });
  const page = await openAs(org.handler, `cases/${rejected.id}`);
  await button(page, 'Reopen').hover();
  // The page's clock stands still, so that the taps are close together on any machine.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);

  await button(page, 'Reopen').click();
  await button(page, 'Reopen case').click({ force: true });
  await page.clock.resume();
  await page.getByLabel('Reason (optional)').fill('The noise is back');
  await button(page, 'Reopen case').click();
  await expect(timeline(page).nth(2)).toHaveText(/reopened the case.*The noise is back/);
});

test('a Take next whose answer was lost does not bring its case back once that is done', async ({
  org,
  openAs,
}) => {
  await reportCase(org);
  await reportCase(org);
  const page = await openAs(org.handler);
  await page.route('**/cases/take-next', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Take next').click();
  await page.getByRole('tab', { name: 'Mine' }).click();
  await rows(page).filter({ hasText: 'Assigned' }).click();
  await chooseFromMore(page, 'Reject');
  await button(page, 'Normal wear').click();
  await button(page, 'Reject case').click();

  await button(page, 'Take next').click();
  await expect(page.getByRole('heading', { name: 'Case #2' })).toBeVisible();
});
