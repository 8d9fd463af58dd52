import { checkbox, inTriage, reportCases } from './steps/many';
import { act, expect, readCase, test } from './support';
import { button, shown } from './support/locators';

test('Triage rates, skips, goes back and assigns by keyboard, and says first what is recorded', async ({
  org,
  openAs,
}) => {
  const [first, second, stopped] = await reportCases(org, [{}, {}, { drivable: false }]);
  const page = await openAs(org.handler, 'triage', {
    viewport: { width: 1280, height: 800 },
    hasTouch: false,
  });
  await expect(inTriage(page, 3)).toBeVisible();
  await expect(shown(page, /^High is suggested\. A lower rating is recorded/)).toBeVisible();
  await page.keyboard.type('22', { delay: 100 });
  await expect(inTriage(page, 1), 'a double press rates one case').toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await expect(shown(page, /^Rated High\. Lowering it is recorded/)).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect(inTriage(page, 1)).toBeVisible();
  await page.keyboard.press('s');
  await expect(inTriage(page, 2)).toBeVisible();

  await checkbox(page, 'Assign too').press('Space');
  await page.keyboard.press('4');
  await expect(
    shown(page, 'Assigning it now passes over 2 cases at North, and that is recorded.'),
  ).toBeVisible();
  await expect(button(page, /^Hanna Handler \(you\).*0 open cases/)).toBeVisible();
  await page.keyboard.press('2');
  await expect(shown(page, '1 skipped case is still unrated')).toBeVisible();
  await button(page, 'Go through them again').press('Enter');
  await expect(inTriage(page, 1)).toBeVisible();

  expect(await readCase(org.handler, first!)).toMatchObject({ severity: null });
  expect(await readCase(org.handler, stopped!)).toMatchObject({ severity: 'high', status: 'new' });
  expect(await readCase(org.handler, second!)).toMatchObject({
    severity: 'low',
    assignee_id: org.handler.id,
    flags: ['out_of_turn'],
  });
});

test('a double tap rates one case, and a case that a colleague rates stays until it is left', async ({
  org,
  openAs,
}) => {
  const cases = await reportCases(org, [{}, {}, {}, {}, {}, {}]);
  const page = await openAs(org.handler, 'triage');
  await expect(inTriage(page, 1)).toBeVisible();
  await button(page, 'Medium').dblclick({ delay: 100 });
  await expect(inTriage(page, 2)).toBeVisible();

  await act(org.manager, cases[1]!, 'set_severity', { to: 'high' });
  await expect(shown(page, /^Mats Manager has just rated this case/)).toBeVisible();
  await expect(button(page, 'Medium')).toHaveCount(0);
  await button(page, 'Next case').click();
  await expect(inTriage(page, 5), 'half of the rest is left to the colleague').toBeVisible();
});

test('a rating whose answer is lost is made once, and Triage moves on', async ({ org, openAs }) => {
  const [first] = await reportCases(org, [{}, {}]);
  const page = await openAs(org.handler, 'triage');
  await page.route(/\/actions$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Low').click();

  await expect(inTriage(page, 2)).toBeVisible();
  expect((await readCase(org.handler, first!)).events).toMatchObject([
    { type: 'created' },
    { to_value: 'low' },
  ]);
});
