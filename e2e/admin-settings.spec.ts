import { confirm, handled } from './steps/managing';
import { expect, expectAccessible, readCase, test } from './support';
import { button, field, shown } from './support/locators';

test('new SLA hours leave deadlines standing, and an inverted scale is questioned', async ({
  org,
  openAs,
  apiOf,
}) => {
  const { sla } = apiOf(org.admin);
  const rated = await handled(org, 'high');
  const page = await openAs(org.admin, 'admin');
  await button(page, /^SLA hours/).click();
  await expect(page.getByText('Existing deadlines stand')).toBeVisible();
  await field(page, 'High, hours').fill('0');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Give whole hours from 1 to 8,760.');
  await expectAccessible(page);

  await field(page, 'High, hours').fill('96');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('High would get 96 h and Medium only 72 h');
  await confirm(page, 'Cancel');
  expect((await sla.get()).high).toBe(24);

  await button(page, 'Save').click();
  await confirm(page, 'Save anyway');
  await button(page, /^SLA hours/).click();
  await expect(field(page, 'High, hours')).toHaveValue('96');
  expect(await sla.get()).toMatchObject({ critical: 4, high: 96, medium: 72, low: 168 });
  expect((await readCase(org.admin, rated)).due_at).toBe(rated.due_at);
});

test('the organisation gets a new name and zone, and an unknown zone is refused beside its field', async ({
  org,
  openAs,
  apiOf,
}) => {
  const page = await openAs(org.admin, 'admin', { timezoneId: 'Europe/Helsinki' });
  await button(page, /^Organisation/).click();
  await field(page, 'Name').fill('Sample Freight');
  await field(page, 'Time zone').fill('Mars/Olympus');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Give a time zone by its name');
  await expectAccessible(page);

  await button(page, /Europe\/Helsinki/).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Sample Freight')).toBeVisible();
  expect(await apiOf(org.admin).organisation.get()).toMatchObject({
    name: 'Sample Freight',
    time_zone: 'Europe/Helsinki',
  });
});

test('the admin log says who changed what, with before and after', async ({ org, openAs, apiOf }) => {
  const api = apiOf(org.admin);
  await api.vehicles.change(org.vehicles[0].id, { depot_id: org.depots[1].id, year: null });
  await api.members.change(org.handler.id, { role: 'manager' });
  await api.categories.change(org.categories.other.id, { active: false });
  await api.sla.set({ critical: 2, high: 24, medium: 72, low: 168 });
  const { code } = await api.invites.create({ role: 'handler' });
  await api.invites.revoke(code);

  const page = await openAs(org.admin, 'admin/log');
  await expect(page.getByText(/^Ada Admin /)).toHaveText([
    `Ada Admin revoked the invite ${code}`,
    `Ada Admin created the invite ${code}`,
    'Ada Admin changed the SLA hours',
    'Ada Admin deactivated the category Cleaning',
    'Ada Admin changed the member Hanna Handler',
    'Ada Admin changed the vehicle ABC-123',
  ]);
  await expect(page.getByText(': from ')).toHaveText([
    'Critical: from 4 h to 2 h',
    'Role: from Handler to Manager',
    'Depot: from North to South',
    'Year: from 2022 to none',
  ]);
  await expectAccessible(page);
});
