import { confirm, handled } from './steps/managing';
import { expect, HOUR, reportCase, test } from './support';
import { button, field, radio, shown } from './support/locators';

test('Edit member from an older list shows the present role, and sends the chosen one', async ({
  org,
  openAs,
  apiOf,
}) => {
  const other = apiOf(await org.addPerson('admin'));
  const page = await openAs(org.admin, 'admin/members');
  await expect(button(page, /^Mats Manager/)).toBeVisible();
  await other.members.change(org.manager.id, { role: 'admin' });

  await button(page, /^Mats Manager/).click();
  await expect(radio(page, /^Admin/)).toBeChecked();
  await radio(page, /^Manager/).click();
  await button(page, 'Save').click();
  await confirm(page, 'Change role');
  await expect.poll(() => other.members.get(org.manager.id)).toMatchObject({ role: 'manager' });
});

test("Edit vehicle follows another admin's changes, and keeps what was typed", async ({
  org,
  openAs,
  apiOf,
}) => {
  const { vehicles } = apiOf(await org.addPerson('admin'));
  const { id } = org.vehicles[0];
  const page = await openAs(org.admin, 'admin/vehicles');
  await expect(button(page, /^ABC-123/)).toBeVisible();
  await vehicles.change(id, { make: 'Scania' });

  await button(page, /^ABC-123/).click();
  await expect(field(page, /^Make/)).toHaveValue('Scania');
  await field(page, /^Model/).fill('R450');
  await vehicles.change(id, { model: 'R500', year: 2019 });
  await expect(field(page, /^Year/)).toHaveValue('2019');
  await button(page, 'Save').click();
  await expect(button(page, /^ABC-123/)).toContainText('Scania R450 · 2019');
});

test('Overview follows a deactivation, a passing deadline and a new depot', async ({
  org,
  openAs,
  apiOf,
  clock,
  server,
}) => {
  const admin = apiOf(org.admin);
  await handled(org, 'critical');
  const page = await openAs(org.manager, 'overview');
  await expect(button(page, 'Needs a new assignee: 0')).toBeVisible();

  await admin.members.change(org.handler.id, { active: false });
  await admin.depots.create({ name: 'Harbour' });
  await expect(button(page, 'Needs a new assignee: 1')).toBeVisible();
  await button(page, /All depots/).click();
  await button(page, 'Harbour').click();
  await button(page, /^Remove.*Harbour/).click();

  await expect(button(page, 'Overdue: 0')).toBeVisible();
  await server.app.worker.runUntilIdle();
  clock.advance(5 * HOUR);
  await server.app.worker.runUntilIdle();
  await expect(button(page, 'Overdue: 1')).toBeVisible();
});

test('Statistics left open is renewed, and Equal treatment says when it could not be', async ({
  org,
  openAs,
}) => {
  await reportCase(org);
  const page = await openAs(org.manager, 'home');
  await page.clock.install();
  await button(page, 'Statistics').click();
  await expect(button(page, /^Cases reported: 1,/)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  await reportCase(org);
  await page.route(/\/stats\/fairness/, (route) => route.abort());
  await page.clock.fastForward(30_000);
  await expect(button(page, /^Cases reported: 2,/)).toBeVisible();
  await expect(shown(page, 'These numbers may be out of date')).toBeVisible();
});

test('“No case is waiting” goes when a case arrives', async ({ org, openAs }) => {
  const page = await openAs(org.handler);
  const noneWaiting = shown(page, 'No case is waiting in the queue.');
  await button(page, 'Take next').click();
  await expect(noneWaiting).toBeVisible();

  await reportCase(org);
  await expect(button(page, 'New: 1')).toBeVisible();
  expect(await noneWaiting.count()).toBe(0);
});
