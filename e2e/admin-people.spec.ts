import { makeNewcomer } from '../test-support/person';
import { confirm, handled } from './steps/managing';
import { DAY, expect, expectAccessible, readCase, test } from './support';
import { button, field, shown } from './support/locators';

test('deactivating or demoting a handler says how many cases will need a new assignee', async ({
  org,
  openAs,
}) => {
  const page = await openAs(org.admin, 'admin/members');
  await expect(button(page, /^Ada Admin \(you\)/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('hanna');
  await expect(button(page, /^Ada Admin/)).toHaveCount(0);
  const taken = await handled(org, 'high');
  await handled(org, 'low');

  await button(page, /^Hanna Handler/).click();
  await button(page, 'Deactivate').click();
  await expect(page.getByRole('dialog')).toContainText('2 open cases will need a new assignee');
  await confirm(page, 'Deactivate');
  await expect(button(page, 'Reactivate')).toBeVisible();
  expect((await readCase(org.admin, taken)).flags).toContain('needs_owner');
  await expectAccessible(page);
  await button(page, 'Reactivate').click();
  await expect(button(page, 'Deactivate')).toBeVisible();
  expect((await readCase(org.admin, taken)).flags).not.toContain('needs_owner');

  await field(page, 'Name').fill('Hanna Driver');
  await page.getByRole('radio', { name: /^Reporter/ }).click();
  await page.getByRole('combobox', { name: 'Depot' }).selectOption('South');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('2 open cases will need a new assignee');
  await confirm(page, 'Change role');
  await expect(button(page, /^Hanna Driver/)).toContainText(/Reporter.*South/);
});

test('the last admin can neither leave nor step down, until there is another', async ({
  org,
  openAs,
  apiOf,
}) => {
  const page = await openAs(org.admin, `admin/members/${org.admin.id}`);
  await expect(shown(page, /^An organisation needs one active admin/)).toBeVisible();
  await expect(button(page, 'Deactivate')).toBeDisabled();
  await expect(page.getByRole('radio', { name: /^Manager/ })).toBeDisabled();

  await apiOf(org.admin).members.change(org.manager.id, { role: 'admin' });
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await button(page, 'Save').click();
  await confirm(page, 'Change role');
  await expect(button(page, 'Statistics')).toBeVisible();
  await expect(button(page, 'Admin')).toHaveCount(0);
});

test('Add member makes a single-use invite with role and depot, which can be revoked', async ({
  org,
  openAs,
  apiOf,
}) => {
  const { invites } = apiOf(org.admin);
  const page = await openAs(org.admin, 'admin/members');
  await button(page, 'Add member').click();
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await page.getByRole('combobox', { name: 'Depot' }).selectOption('South');
  await expectAccessible(page);
  await button(page, 'Create code').click();
  await expect(page.getByRole('dialog')).toContainText('could join as Manager');
  await confirm(page, 'Cancel');
  await field(page, 'Email address (optional)').fill(' Nils@Example.com');
  await button(page, 'Create code').click();
  const code = await page.getByTestId('invite-code').innerText();
  const { items } = await invites.list();
  expect(items).toMatchObject([
    { code, email: 'nils@example.com', role: 'manager', depot_id: org.depots[1].id, uses_left: 1 },
  ]);
  expect((Date.parse(items[0]?.expires_at ?? '') - Date.now()) / DAY).toBeCloseTo(7, 1);

  await page.goto('admin/invites');
  await expect(button(page, new RegExp(`^${code}`))).toContainText('nils@example.com');
  await expectAccessible(page);
  await button(page, new RegExp(`^${code}`)).click();
  await button(page, 'Revoke').click();
  await confirm(page, 'Revoke');
  await expect(shown(page, 'No open invites')).toBeVisible();
  expect((await invites.list()).items).toEqual([]);

  await page.goto(`admin/invites/${code}`);
  await expect(page.getByText('This code no longer works')).toBeVisible();
});

test('someone who joins while their code is on screen is in the list behind it', async ({
  server,
  org,
  openAs,
  apiOf,
}) => {
  const page = await openAs(org.admin, 'admin/members');
  await button(page, 'Add member').click();
  await button(page, 'Create code').click();
  const code = await page.getByTestId('invite-code').innerText();
  const { display_name } = await apiOf(await makeNewcomer(server)).auth.redeem(code);
  await button(page, 'Back').click();

  await expect(button(page, new RegExp(`^${display_name}`))).toBeVisible();
});
