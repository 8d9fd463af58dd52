import { confirm } from './steps/managing';
import { expect, test } from './support';
import { button, field, radio, shown } from './support/locators';
import { makeOrganisation } from '../test-support/organisation';

/** The next such call reaches the server, and its answer never comes back. */
async function loseAnswer(page, method, path) {
  let lost = false;
  await page.route(
    ({ pathname }) => pathname.startsWith(path),
    async (route) => {
      if (lost || route.request().method() !== method) return route.fallback();
      lost = true;
      await route.fetch();
      await route.abort();
    },
  );
}

async function pressAndLose(page, name, path) {
  await loseAnswer(page, 'POST', path);
  await button(page, name).click();
  await expect(page.getByRole('alert')).toContainText('It is safe to try again');
}

test('saving again makes one depot, and one category with its typo mended', async ({ org, openAs }) => {
  const page = await openAs(org.admin, 'admin/depots');
  await button(page, 'Add depot').click();
  await field(page, 'Name').fill('Harbour');
  await pressAndLose(page, 'Save', '/depots');
  await button(page, 'Save').click();
  await expect(button(page, /^Harbour/)).toHaveCount(1);

  await page.goto('admin/categories');
  await button(page, 'Add category').click();
  await radio(page, 'Fault').click();
  await field(page, 'Name').fill('Tail lfit');
  await pressAndLose(page, 'Save', '/categories');
  await field(page, 'Name').fill('Tail lift');
  await button(page, 'Save').click();
  await expect(button(page, /^Tail/)).toHaveText([/Tail lift/]);
});

test('an invite is made once, with the role last chosen, and is revoked', async ({ org, openAs, apiOf }) => {
  const live = async () => (await apiOf(org.admin).invites.list()).items;
  const page = await openAs(org.admin, 'admin/invites');
  await button(page, 'Create invite').click();
  await field(page, 'Email address (optional)').fill('nils@example.com');
  await radio(page, /^Admin/).click();
  await pressAndLose(page, 'Create code', '/invites');
  await radio(page, /^Handler/).click();
  await button(page, 'Create code').click();
  const code = await page.getByTestId('invite-code').innerText();
  expect(await live()).toMatchObject([{ code, role: 'handler' }]);

  await loseAnswer(page, 'DELETE', '/invites');
  await button(page, 'Revoke').click();
  await confirm(page, 'Revoke');
  await expect(shown(page, 'No open invites')).toBeVisible();
});

test('revoking leads to the list, also if the invite is seen to be gone first', async ({
  org,
  openAs,
  apiOf,
}) => {
  const { code } = await apiOf(org.admin).invites.create({ role: 'handler' });
  const page = await openAs(org.admin, 'admin/invites');
  // A stream that opens has the invite read again.
  let openStream;
  const revoked = new Promise((resolve) => (openStream = resolve));
  await page.route('**/cases/stream', (route) => revoked.then(() => route.continue()));
  await page.route(`**/invites/${code}`, async (route) => {
    if (route.request().method() !== 'DELETE') return route.fallback();
    const response = await route.fetch();
    openStream();
    await expect(shown(page, 'This code no longer works')).toBeVisible();
    await route.fulfill({ response });
  });
  await page.reload();
  await button(page, new RegExp(code)).click();
  await button(page, 'Revoke').click();
  await confirm(page, 'Revoke');
  await expect(shown(page, 'No open invites')).toBeVisible();
});

test('a reload after a lost answer leads to no second invite or depot', async ({ org, openAs, apiOf }) => {
  const live = async () => (await apiOf(org.admin).invites.list()).items;
  const page = await openAs(org.admin, 'admin/members');
  await button(page, 'Add member').click();
  await pressAndLose(page, 'Create code', '/invites');
  await page.reload();
  await button(page, 'Create code').click();
  const code = await page.getByTestId('invite-code').innerText();
  expect(await live()).toMatchObject([{ code }]);

  await page.goto('admin/members');
  await button(page, 'Add member').click();
  await button(page, 'Create code').click();
  await expect(page.getByTestId('invite-code')).not.toHaveText(code);

  await page.goto('admin/depots');
  await button(page, 'Add depot').click();
  await field(page, 'Name').fill('Harbour');
  await pressAndLose(page, 'Save', '/depots');
  await page.reload();
  await field(page, 'Name').fill('Harbour');
  await button(page, 'Save').click();
  await expect(shown(page, 'Harbour already exists')).toBeVisible();
});

test('Deactivate shows that it worked', async ({ org, openAs }) => {
  const page = await openAs(org.admin, `admin/depots/${org.depots[1].id}`);
  await loseAnswer(page, 'PATCH', '/depots');
  await button(page, 'Deactivate').click();
  await confirm(page, 'Deactivate');

  await expect(button(page, 'Reactivate')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('joining another organisation goes on to it', async ({ server, org, openAs, apiOf }) => {
  const other = await makeOrganisation(server, { name: 'Sample Couriers' });
  const { code } = await apiOf(other.admin).invites.create({ role: 'handler' });
  const page = await openAs(org.reporter, 'profile');
  await button(page, /^Join another organisation/).click();
  await expect(shown(page, `Signed in as ${org.reporter.email}`)).toBeVisible();
  await loseAnswer(page, 'POST', '/invites/redeem');
  await field(page, 'Invite code').fill(code);
  await button(page, 'Join').click();

  await expect(shown(page, 'Sample Couriers')).toBeVisible();
  await expect(button(page, 'Take next')).toBeVisible();
});
