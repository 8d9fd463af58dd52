import type { Page } from '@playwright/test';
import { signIn as addSession } from '../test-support/person';
import { confirm } from './steps/managing';
import { DESCRIPTION, fillInReport } from './steps/reporting';
import { DAY, expect, reportCase, test } from './support';
import { button, field, radio, shown } from './support/locators';

const SESSION_ENDED = /^Your session has ended/;

const tab = (page: Page, name: string): Promise<void> => page.getByRole('tab', { name }).click();

test('a lost phone is locked out in four taps from Home by its owner, and in five by an admin', async ({
  server,
  org,
  openAs,
}) => {
  const phone = await openAs(org.reporter);
  const desk = await openAs(await addSession(server, org.reporter, org.reporter));
  await expect(button(phone, 'Report case')).toBeVisible();
  await tab(desk, 'Profile');
  await button(desk, /^Signed-in devices/).click();
  await button(desk, /^Sign out Unknown device/).click();
  await confirm(desk, 'Sign out');
  await expect(shown(desk, 'You are signed in nowhere else.')).toBeVisible();
  await expect(shown(phone, SESSION_ENDED)).toBeVisible();

  const admin = await openAs(org.admin);
  await button(admin, /^Admin/).click();
  await button(admin, /^Members/).click();
  await button(admin, /^Rita Reporter/).click();
  await button(admin, 'Sign out everywhere').click();
  await confirm(admin, 'Sign out everywhere');
  await expect(shown(admin, 'Rita Reporter is signed out everywhere.')).toBeVisible();
  await expect(shown(desk, SESSION_ENDED)).toBeVisible();
});

test('a session that grows too old gives its screen and typed text back, and only to its member', async ({
  org,
  openAs,
  signIn,
  clock,
}) => {
  const { id } = await reportCase(org);
  const [admin, handler] = [
    await openAs(org.admin, 'admin'),
    await openAs(org.handler, `cases/${id}/comment`),
  ];
  const shared = await openAs(org.manager, `cases/${id}`);
  await button(admin, /^Depots/).click();
  await button(admin, /^North/).click();
  await field(admin, 'Name').fill('North gate');
  await handler.getByRole('textbox').fill('Parts are ordered');
  await expect(shown(shared, /ABC-123/).first()).toBeVisible();
  // These two learn of it as they open, and not from a call that was under way.
  await Promise.all([handler.goto('/health'), shared.goto('/health')]);
  clock.advance(30 * DAY);
  await button(admin, 'Save').click();
  await Promise.all([handler.goBack(), shared.goBack()]);
  for (const page of [admin, handler, shared]) await expect(shown(page, SESSION_ENDED)).toBeVisible();
  // The stand-in for Google dates its tokens by the real time.
  clock.reset();

  await signIn(admin, org.admin);
  await expect(field(admin, 'Name')).toHaveValue('North gate');
  await button(admin, 'Save').click();
  await signIn(handler, org.handler);
  await expect(handler.getByRole('textbox')).toHaveValue('Parts are ordered');
  await signIn(shared, org.handler);
  await expect(shared).toHaveURL(/\/app\/home$/);
  expect((await org.admin.call('GET', `/depots/${org.depots[0].id}`)).body.name).toBe('North gate');
});

test('on a shared tablet a report stays with its author, and a sign-out leaves nothing else', async ({
  page,
  server,
  org,
  signIn,
}) => {
  const stored = (): Promise<string> => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  await signIn(page, org.reporter);
  await fillInReport(page);
  await expect(shown(page, 'Reporting as Rita Reporter')).toBeVisible();
  await button(page, 'Switch account').click();
  await confirm(page, 'Switch account');
  await page.waitForURL((url) => url.href.startsWith(server.issuer));
  await page.goto('');
  await signIn(page, org.otherReporter);
  await fillInReport(page, 'A door that will not lock');
  await expect(shown(page, 'Reporting as Olof Other')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(page).toHaveURL(/cases\//);
  await page.goto('profile');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Continue with Google')).toBeVisible();

  expect(await stored()).toContain(DESCRIPTION);
  expect(await stored()).not.toMatch(
    new RegExp(`${org.otherReporter.id}|Olof|will not lock|Rita|@example|${org.name}`),
  );
  await signIn(page, org.reporter);
  await page.waitForURL(/home$/);
  await page.goto('report');
  await expect(shown(page, DESCRIPTION)).toBeVisible();
});

test('a key whose answer was lost is replaced, works, and is revoked', async ({ org, openAs, apiOf }) => {
  const page = await openAs(org.admin, 'admin/api-keys');
  await button(page, 'Create key').click();
  await field(page, 'Name').fill('Telematics');
  await radio(page, /^Handler/).click();
  await page.route('**/api-keys', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Create key').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, 'Create key').click();
  const token = await page.getByTestId('api-key-token').innerText();
  expect((await apiOf({ token }).auth.me()).membership).toMatchObject({ role: 'handler' });
  expect(
    await page.evaluate(() => JSON.stringify([localStorage, sessionStorage, history.state])),
  ).not.toContain(token);

  await button(page, 'Done').click();
  await expect(page.getByTestId('api-key-card')).toHaveCount(1);
  await button(page, 'Revoke Telematics').click();
  await confirm(page, 'Revoke');
  await expect(shown(page, 'No API keys')).toBeVisible();
  await expect(apiOf({ token }).auth.me()).rejects.toMatchObject({ status: 401 });
});

test("an admin names the company's domains", async ({ org, openAs, apiOf }) => {
  const page = await openAs(org.admin, 'admin/organisation');
  await field(page, 'Company domains').fill('kim@fleet.example');
  await button(page, 'Save').click();
  await expect(shown(page, /^Give only the part after the @/)).toBeVisible();
  await field(page, 'Company domains').fill('@Fleet.example, depot.example;');
  await button(page, 'Save').click();

  await expect
    .poll(async () => (await apiOf(org.admin).organisation.get()).email_domains)
    .toEqual(['fleet.example', 'depot.example']);
});
