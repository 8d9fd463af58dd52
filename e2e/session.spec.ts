import type { Page } from '@playwright/test';
import { makeOrganisation } from '../test-support/organisation';
import { makePerson } from '../test-support/person';
import { expect, expectAccessible, reportCase, test } from './support';
import { button, radio, rows } from './support/locators';

const tab = (page: Page, name: string) => page.getByRole('navigation').getByRole('tab', { name });

async function join(page: Page, code: string): Promise<void> {
  await page.getByLabel('Invite code').fill(code);
  await button(page, 'Join').click();
}

test('acceptance check 1: a new user joins with a reporter code and sees an empty list with a hint', async ({
  page,
  org,
  apiOf,
  signIn,
}) => {
  const { code } = await apiOf(org.admin).invites.create({ role: 'reporter' });
  await signIn(page);
  await expect(page).toHaveURL(/\/app\/join$/);
  await join(page, code);

  await expect(page.getByText('No cases yet — report one')).toBeVisible();
  await expect(button(page, 'Report case')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/home$/);
});

test('a wrong invite code is refused under its field, and the typed text stays', async ({ page, signIn }) => {
  await signIn(page);
  await join(page, 'AC');
  await expect(page.getByRole('alert')).toHaveText('An invite code has 6 letters and digits.');
  await join(page, 'ACDEFH');

  await expect(page.getByRole('alert')).toContainText('wrong, expired or used up');
  await expect(page.getByLabel('Invite code')).toHaveValue('ACDEFH');
  await expectAccessible(page);
});

test('a refused sign-in shows a message, and Retry succeeds', async ({ page, server }) => {
  server.accounts.splice(0, Infinity, {
    subject: 'retry',
    name: 'Nils Sample',
    email: 'nils@example.com',
    note: '',
  });
  await page.goto('');
  await button(page, 'Continue with Google').click();
  await button(page, 'Cancel').click();
  await expect(page.getByRole('alert')).toContainText('Sign-in did not succeed');
  await expect(page).toHaveURL(/\/app\/sign-in$/);
  await expectAccessible(page);

  await button(page, 'Retry').click();
  await page.getByRole('button', { name: 'Nils Sample' }).click();
  await expect(page.getByRole('heading', { name: 'Join organisation' })).toBeVisible();
});

test('an address survives sign-in and a reload, and Back then leads Home', async ({ page, org, signIn }) => {
  const { id, description } = await reportCase(org);
  await page.goto(`cases/${id}`);
  await signIn(page, org.handler);
  await expect(page.getByText(description).last()).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/app/cases/${id}$`));

  await page.reload();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/app\/home$/);
});

test('the next member on a device is shown nothing of the last, even while the server is slow', async ({
  org,
  openAs,
  signIn,
}) => {
  const { description } = await reportCase(org, { description: 'Only Rita may read this' });
  const page = await openAs(org.reporter);
  await expect(page.getByText(description)).toBeVisible();
  const stored = () => page.evaluate(() => JSON.stringify([{ ...sessionStorage }, { ...localStorage }]));
  expect(await stored()).toContain(description);

  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Continue with Google')).toBeVisible();
  expect(await stored()).not.toMatch(/Rita|ABC-123/);

  await page.route(
    ({ pathname }) => pathname === '/cases',
    () => undefined,
  );
  await signIn(page, org.otherReporter);
  await expect(button(page, 'Report case')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByText(description)).toHaveCount(0);
});

test('a deactivated member is returned to Sign-in without doing anything', async ({ org, openAs, apiOf }) => {
  const page = await openAs(org.handler);
  await expect(tab(page, 'Cases')).toBeVisible();
  await apiOf(org.admin).members.change(org.handler.id, { active: false });

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/sign-in$/);
});

test('a deactivated member who waits at Join is let in once reactivated', async ({
  page,
  org,
  apiOf,
  signIn,
}) => {
  const { members } = apiOf(org.admin);
  await members.change(org.handler.id, { active: false });
  await signIn(page, org.handler);
  await expect(page.getByText('ask your admin to reactivate you')).toBeVisible();

  await members.change(org.handler.id, { active: true });
  await page.reload();
  await expect(button(page, 'Take next')).toBeVisible();
});

test('a user joins although the answer to their single-use code was spoilt', async ({
  page,
  org,
  apiOf,
  signIn,
}) => {
  const { code } = await apiOf(org.admin).invites.create({ role: 'handler' });
  await page.route('**/invites/redeem', async (route) =>
    route.fulfill({ response: await route.fetch(), body: '{' }),
  );
  await signIn(page);
  await join(page, code);

  await expect(button(page, 'Take next')).toBeVisible();
});

test('a sign-out made offline ends the session when the link is back', async ({ org, openAs, apiOf }) => {
  const page = await openAs(org.reporter, 'profile');
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await expect(button(page, 'Continue with Google')).toBeVisible();
  expect(
    await page.evaluate(() => JSON.stringify([{ ...sessionStorage }, { ...localStorage }])),
  ).not.toContain(org.reporter.token);

  await page.context().setOffline(false);
  await expect(() => expect(apiOf(org.reporter).auth.me()).rejects.toMatchObject({ status: 401 })).toPass();
});

test('a sign-in that has expired gives a page that leads back to the app', async ({ page }) => {
  await page.goto('/auth/callback?state=unknown&code=any');
  await expect(page.getByText('This sign-in has expired')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Continue in this browser' }).click();

  await expect(button(page, 'Continue with Google')).toBeVisible();
});

test('a user joins a second organisation and switches back', async ({ server, org, openAs, apiOf }) => {
  const { description } = await reportCase(org);
  const buses = await makeOrganisation(server, { name: 'Sample Buses' });
  const { code } = await apiOf(buses.admin).invites.create({ role: 'manager' });
  const page = await openAs(org.reporter, 'profile');
  await button(page, 'Join another organisation').click();
  await join(page, code);
  await expect(tab(page, 'Overview')).toBeVisible();
  await expect(page.getByText('The queue is empty')).toBeVisible();

  await tab(page, 'Profile').click();
  await button(page, /Switch to Sample Haulage/).click();
  await expect(page.getByText(description)).toBeVisible();
  await expect(tab(page, 'Overview')).toHaveCount(0);
});

test('a change of language reaches the rows of a tab that is behind', async ({ org, openAs }) => {
  await reportCase(org, { drivable: false });
  const page = await openAs(org.handler, 'cases');
  await expect(rows(page)).toContainText('Do not drive');
  await tab(page, 'Profile').click();
  await radio(page, 'Svenska').click();
  await tab(page, 'Ärenden').click();

  await expect(rows(page)).toContainText('Kör inte');
  await expect(page).toHaveTitle(/^(\(1\) )?Ärenden · /);
});

test('Swedish reaches the screens and the server’s messages, and survives a reload with dark mode', async ({
  server,
  org,
  openAs,
}) => {
  const other = await makeOrganisation(server, { name: 'Sample Buses' });
  await makePerson(server, { org_id: other.id, role: 'admin', user_id: org.handler.user_id });
  const page = await openAs(org.handler, 'profile');
  await expect(button(page, 'Sign out')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Switch to dark mode').click();
  await page.getByRole('radio', { name: 'Svenska' }).press('Space');
  await expect(tab(page, 'Ärenden')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Byt till ljust läge')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'sv');
  await expectAccessible(page);
  await button(page, 'Gå med i en annan organisation').click();
  await page.getByLabel('Inbjudningskod').fill('ACDEFH');
  await button(page, 'Gå med').click();
  await expect(page.getByRole('alert')).toContainText('Koden är fel');
});

test('the Offline banner comes when the server stops answering, and goes by itself', async ({
  org,
  openAs,
}) => {
  const { description } = await reportCase(org);
  const page = await openAs(org.reporter);
  await expect(page.getByText(description)).toBeVisible();
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByText(description)).toBeVisible();

  await page.unrouteAll();
  await expect(page.getByText('Offline', { exact: true })).toHaveCount(0);
});
