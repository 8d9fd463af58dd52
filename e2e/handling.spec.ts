import type { Page } from '@playwright/test';
import { chooseFromMore, rate, summary, timeline } from './steps/handling';
import { act, DAY, expect, expectAccessible, HOUR, readCase, reportCase, test } from './support';
import { button, rows, shown } from './support/locators';

test('a new driver joins and reports, a handler resolves, and the driver sees it', async ({
  page,
  org,
  apiOf,
  signIn,
  openAs,
}) => {
  const { code } = await apiOf(org.admin).invites.create({ role: 'reporter' });
  await signIn(page);
  await page.getByLabel('Invite code').fill(code);
  await button(page, 'Join').click();
  await expect(shown(page, 'No cases yet — report one')).toBeVisible();

  await button(page, 'Report case').click();
  await page.getByRole('button', { name: /^Vehicle/ }).click();
  await page.getByRole('button', { name: /DEF-456/ }).click();
  await page.getByRole('radio', { name: 'Fault' }).click();
  await button(page, 'Next').click();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await page.getByLabel('Description').fill('The brake pedal feels soft');
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Next at North')).toBeVisible();
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveText([/New.*Next in queue/]);

  const workshop = await openAs(org.handler);
  await rows(workshop).click();
  await rate(workshop, 'High');
  await button(workshop, 'Take').click();
  await button(workshop, 'Start work').click();
  await button(workshop, 'Resolve').click();
  await button(workshop, 'Part replaced').click();
  await button(workshop, 'Resolve case').click();
  await expect(summary(workshop)).toContainText('Resolved');

  await expect(rows(page)).toHaveText([/Resolved/]);
  await rows(page).click();
  await expect(timeline(page)).toHaveText([
    /Nils Sample reported the case.*Reporter/,
    /Hanna Handler set severity to high; due .*Handler/,
    /Hanna Handler took the case/,
    /Hanna Handler moved the case to Assigned/,
    /Hanna Handler started work/,
    /Hanna Handler resolved the case.*Part replaced\./,
  ]);
});

test('acceptance check 5: work cannot start unrated, and high is due in 24 hours', async ({
  org,
  openAs,
}) => {
  const reported = await reportCase(org);
  const page = await openAs(org.handler, `cases/${reported.id}`);

  await chooseFromMore(page, 'Start work');
  await expect(page.getByRole('alert')).toContainText(
    'Set a severity and take the case before starting work.',
  );
  expect((await readCase(org.handler, reported)).status).toBe('new');

  await rate(page, 'High');
  await expect(summary(page)).toContainText('High');
  await expect(page.getByRole('alert')).toHaveCount(0);
  const { due_at, created_at } = await readCase(org.handler, reported);
  expect(Date.parse(due_at ?? '') - Date.parse(created_at)).toBe(24 * HOUR);
});

test('acceptance check 6: resolving needs a note, and then closes the case', async ({ org, openAs }) => {
  const rated = await act(org.handler, await reportCase(org), 'set_severity', { to: 'medium' });
  const started = await act(org.handler, await act(org.handler, rated, 'take'), 'start');
  const page = await openAs(org.handler, `cases/${started.id}`);

  await button(page, 'Resolve').click();
  await button(page, 'Resolve case').click();
  await expect(page.getByRole('alert')).toHaveText('Write at least 5 characters.');
  expect((await readCase(org.handler, started)).status).toBe('in_progress');
  await expectAccessible(page);

  await page.getByLabel('Resolution note').fill('New pads fitted');
  await expect(shown(page, '15 / 2,000')).toBeVisible();
  await button(page, 'Resolve case').click();
  await expect(timeline(page).last()).toHaveText(/Hanna Handler resolved the case.*New pads fitted/);
  const resolved = await readCase(org.handler, started);
  expect(resolved).toMatchObject({
    status: 'resolved',
    closed_at: expect.any(String),
    last_seq: started.last_seq + 1,
  });
  await expect(shown(page, resolved.fingerprint)).toBeVisible();
  await expect(shown(page, `Fingerprint after event ${resolved.last_seq}`)).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 7: Reopen is offered after 13 days, and not after 15', async ({
  org,
  openAs,
  clock,
}) => {
  async function resolvedDaysAgo(days: number): Promise<string> {
    clock.advance(-days * DAY);
    const { id } = await act(org.handler, await act(org.handler, await reportCase(org), 'take'), 'resolve', {
      text: 'Mended',
    });
    clock.reset();
    return `cases/${id}`;
  }
  const old = await resolvedDaysAgo(15);
  const recent = await resolvedDaysAgo(13);

  const page = await openAs(org.handler, old);
  expect(await buttonsOffered(page)).toEqual(['Add note', 'Add photo', 'Export PDF', 'Comment']);
  await expect(shown(page, 'Reopen until')).toHaveCount(0);

  await page.goto(recent);
  await expect(shown(page, 'Reopen until')).toBeVisible();
  await button(page, 'Reopen').click();
  await expect(shown(page, /^This case can be reopened until \d/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Reopen case').click();
  await expect(summary(page)).toContainText('Assigned');
});

test('each role is offered exactly its actions, in every status', async ({ org, openAs }) => {
  const fresh = await reportCase(org);
  const assigned = async (): ReturnType<typeof act> =>
    act(org.handler, await act(org.handler, await reportCase(org), 'set_severity', { to: 'low' }), 'take');
  const taken = await assigned();
  const started = await act(org.handler, await assigned(), 'start');
  const waiting = await act(org.handler, await act(org.handler, await assigned(), 'start'), 'wait');
  const rejected = await act(org.handler, await assigned(), 'reject', { text: 'Normal wear' });
  const adding = ['Comment', 'Add note', 'Add photo'];
  const [stop, duplicate, pdf] = [['Take off the road', 'Correct'], 'Mark as duplicate', 'Export PDF'];
  const whenNew = [
    ...adding,
    'Take',
    'Assign',
    'Start work',
    'Reject',
    ...stop,
    duplicate,
    pdf,
    'Set severity',
  ];
  const whenClosed = [...adding, pdf, 'Reopen'];
  const overseeing = ['Add note', 'Add photo', 'Reassign', 'Set severity'];
  const forManagers = [
    whenNew,
    [...overseeing, 'Start work', 'Resolve', 'Reject', ...stop, duplicate, pdf, 'Comment'],
    [...overseeing, 'Wait for parts', 'Resolve', ...stop, pdf, 'Comment'],
    [...overseeing, 'Resume', 'Resolve', ...stop, pdf, 'Comment'],
    whenClosed,
  ];
  const expected = {
    reporter: Array.from({ length: 5 }, () => [pdf, 'Comment']),
    handler: [
      whenNew,
      [...adding, 'Set severity', 'Resolve', 'Reject', ...stop, duplicate, 'Hand back', pdf, 'Start work'],
      [...adding, 'Set severity', 'Wait for parts', ...stop, 'Hand back', pdf, 'Resolve'],
      [...adding, 'Set severity', 'Resolve', ...stop, 'Hand back', pdf, 'Resume'],
      whenClosed,
    ],
    manager: forManagers,
    admin: forManagers,
  };
  test.slow();

  for (const role of ['reporter', 'handler', 'manager', 'admin'] as const) {
    const page = await openAs(org[role]);
    const offered = [];
    for (const { id } of [fresh, taken, started, waiting, rejected]) {
      await page.goto(`cases/${id}`);
      offered.push(await buttonsOffered(page));
    }
    expect(offered, role).toEqual(expected[role]);
    await page.close();
  }
});

test("an action's address gives nothing to a role that lacks the action", async ({ org, openAs }) => {
  const taken = await act(org.handler, await reportCase(org), 'take');
  const driver = await openAs(org.reporter, `cases/${taken.id}/resolve`);
  await expect(shown(driver, 'There is nothing here for you')).toBeVisible();

  const handler = await openAs(org.handler, `cases/${taken.id}/assign`);
  await expect(shown(handler, 'Only a manager or an admin can reassign a case.')).toBeVisible();
  await expect(button(handler, 'Assign case')).toHaveCount(0);
  await button(handler, 'Back to the case').click();
  await expect(summary(handler)).toBeVisible();
});

test('a description is shown character for character in the list and the detail', async ({ org, openAs }) => {
  const description = 'Tread <2 mm & "worn" <b>badly</b>';
  await reportCase(org, { description });
  const page = await openAs(org.reporter);
  await expect(rows(page).getByText(description, { exact: true })).toBeVisible();
  await rows(page).click();
  await expect(summary(page).getByText(description, { exact: true })).toBeVisible();
});

/** Those behind More, or else the outlined one; and last the filled one. */
async function buttonsOffered(page: Page): Promise<string[]> {
  const namesIn = (area: ReturnType<Page['locator']>): Promise<string[]> =>
    area.getByRole('button').evaluateAll((all) => all.map((one) => one.getAttribute('aria-label') ?? ''));
  await summary(page).waitFor();
  const [outlined = '', filled = ''] = (await namesIn(page.getByRole('main'))).slice(-2);
  if (outlined !== 'More') return [outlined, filled];
  await button(page, 'More').click();
  await button(page, 'Export PDF').waitFor();
  return [...(await namesIn(page.getByRole('dialog'))).filter((name) => name !== 'Close'), filled];
}
