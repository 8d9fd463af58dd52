import { logEntry } from '../server/src/admin/log';
import { makeNewcomer, makePerson } from '../test-support/person';
import { handled } from './steps/managing';
import { act, expect, expectAccessible, reportCase, test } from './support';
import { button, radio, rows, shown } from './support/locators';

test('in an empty organisation a manager is told what an admin must add first', async ({
  server,
  emptyOrg,
  openAs,
  apiOf,
}) => {
  const page = await openAs(await makePerson(server, { org_id: emptyOrg.id, role: 'manager' }));
  for (const address of ['statistics', 'overview', 'home']) {
    await page.goto(address);
    await expect(shown(page, /^An admin must first add a depot and its vehicles/)).toBeVisible();
  }
  await expectAccessible(page);

  const { depots, vehicles } = apiOf(emptyOrg.admin);
  const { id } = await depots.create({ name: 'North' });
  await expect(shown(page, /^An admin must first add vehicles/)).toBeVisible();
  await vehicles.create({ depot_id: id, registration: 'AB-123', make: 'Volvo', model: 'FH16' });
  await expect(button(page, 'Take next')).toBeVisible();
});

test("History offers former staff and lasting flags, and dates its cards in the organisation's zone", async ({
  org,
  openAs,
  apiOf,
  clock,
}) => {
  const year = new Date().getFullYear() - 1;
  clock.set(`${year}-01-24T01:00:00Z`);
  await act(org.handler, await handled(org, 'low'), 'resolve', { text: 'New pads' });
  clock.reset();
  await org.admin.signInAgain();
  await org.manager.signInAgain();
  await apiOf(org.admin).members.change(org.handler.id, { role: 'reporter' });

  const page = await openAs(org.manager, 'history', { timezoneId: 'America/New_York' });
  await button(page, /^Filter/).click();
  await expect(page.getByRole('combobox', { name: 'Flag' })).toContainText('Reopened');
  await expect(page.getByRole('combobox', { name: 'Flag' })).not.toContainText(/Overdue|Needs/);
  await page.getByRole('combobox', { name: 'Assignee' }).selectOption('Hanna Handler (former staff)');
  await page.getByLabel('Closed from').fill(`${year}-01-24`);
  await button(page, /^Show/).click();
  await expect(rows(page)).toContainText([`24 Jan ${year}`]);
});

test('a retired depot is nobody’s filter, and the chosen depot outlasts a reload', async ({
  org,
  openAs,
  apiOf,
}) => {
  await reportCase(org);
  const page = await openAs(await org.addPerson('handler', { depot_id: org.depots[1].id }));
  await expect(button(page, 'New: 0')).toBeVisible();
  await apiOf(org.admin).depots.change(org.depots[1].id, { active: false });
  await expect(button(page, 'New: 1')).toBeVisible();

  await apiOf(org.admin).depots.create({ name: 'İzmir' });
  await button(page, /All depots/).click();
  await expect(button(page, 'South (deactivated)')).toBeVisible();
  await page.getByRole('searchbox').fill('izmir');
  await button(page, 'İzmir').click();
  await page.reload();
  await expect(button(page, /^Remove.*İzmir/)).toBeVisible();
});

test('a deactivated member is told so at Sign-in, in the language chosen there, and at Join', async ({
  org,
  openAs,
  apiOf,
  signIn,
}) => {
  const page = await openAs(org.handler);
  await expect(button(page, 'Take next')).toBeVisible();
  await apiOf(org.admin).members.change(org.handler.id, { active: false });
  await expect(shown(page, /an admin has deactivated your membership/)).toBeVisible();
  await radio(page, 'Svenska').click();
  await expect(shown(page, /en administratör har inaktiverat/)).toBeVisible();
  await radio(page, 'English').click();

  await signIn(page, org.handler);
  await expect(shown(page, /^Your membership of Sample Haulage is deactivated/)).toBeVisible();
  await expect(shown(page, /^Signed in as \S+@/)).toBeVisible();
  await expectAccessible(page);
});

test('the admin log finds the words on its cards, and far back when asked', async ({
  server,
  org,
  openAs,
  apiOf,
}) => {
  await apiOf(org.admin).vehicles.change(org.vehicles[0].id, { depot_id: org.depots[1].id });
  await server.database.asOwner(async (db) => {
    const author = { orgId: org.id, actorId: org.admin.id, now: server.clock.now() };
    for (let count = 0; count < 1000; count++) {
      await logEntry(db, author, { subject: 'category', subject_name: 'Sample', action: 'created' });
    }
  });
  const page = await openAs(org.admin, 'admin/log');
  await page.getByRole('searchbox').fill('south changed vehicle');
  await expect(shown(page, /^Searched back to/)).toBeVisible();
  await expect(shown(page, 'No matches')).toBeVisible();
  await button(page, 'Search older entries').click();
  await expect(page.getByText(/^Ada Admin /)).toHaveText(['Ada Admin changed the vehicle ABC-123']);
  await page.getByRole('searchbox').fill('revoked');
  await expect(shown(page, 'No matches')).toBeVisible();
});

test('demoting an admin counts the codes that stop working, partly used ones too', async ({
  server,
  org,
  openAs,
  apiOf,
}) => {
  const other = await org.addPerson('admin');
  const { code } = await apiOf(other).invites.create({ role: 'reporter', uses_left: 5 });
  await apiOf(await makeNewcomer(server)).auth.redeem(code);
  const page = await openAs(org.admin, `admin/members/${other.id}`);
  await radio(page, /^Manager/).click();
  await button(page, 'Save').click();

  await expect(page.getByRole('dialog')).toContainText(
    '1 working invite code from this admin will be revoked',
  );
});
