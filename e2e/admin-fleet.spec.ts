import type { Page } from '@playwright/test';
import { confirm } from './steps/managing';
import { expect, expectAccessible, test } from './support';
import { button, field, shown } from './support/locators';

async function saveVehicle(page: Page, registration: string): Promise<void> {
  await button(page, 'Add vehicle').click();
  await field(page, 'Registration').fill(registration);
  await field(page, /^Make/).fill('Volvo');
  await field(page, /^Model/).fill('FH16');
  await button(page, 'Save').click();
}

test('acceptance check 2: “ab-123” is stored as “AB-123”, and adding it again is refused', async ({
  emptyOrg,
  openAs,
  apiOf,
}) => {
  const page = await openAs(emptyOrg.admin, 'admin/vehicles');
  await expect(shown(page, 'Add a depot first')).toBeVisible();
  await button(page, 'Add depot').click();
  await field(page, 'Name').fill('North');
  await button(page, 'Save').click();
  await expect(shown(page, 'Add vehicles first')).toBeVisible();

  await saveVehicle(page, 'ab-123');
  await expect(button(page, /^AB-123/)).toContainText('Volvo FH16 · North');
  await expectAccessible(page);

  await saveVehicle(page, 'AB-123');
  await expect(page.getByRole('alert')).toContainText('A vehicle with this registration already exists');
  await expect(field(page, /^Model/)).toHaveValue('FH16');
  await expectAccessible(page);
  expect((await apiOf(emptyOrg.admin).vehicles.list()).items).toMatchObject([{ registration: 'AB-123' }]);
});

test('a new admin is led from depot to vehicle to an invite that lets someone in', async ({
  emptyOrg,
  openAs,
  apiOf,
  page: newcomer,
  signIn,
}) => {
  const page = await openAs(emptyOrg.admin, 'admin', { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(page.getByText('step 1 of 3')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add depot').click();
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type('North\n');
  await saveVehicle(page, 'ab 123');
  await button(page, 'Create invite').click();
  await page.getByRole('radio', { name: /^Handler/ }).click();
  await page.getByRole('combobox', { name: 'Depot' }).selectOption('North');
  await field(page, 'Uses').fill('2');
  await expectAccessible(page);
  await button(page, 'Create code').click();
  await confirm(page, 'Create anyway');

  const code = await page.getByTestId('invite-code').innerText();
  await button(page, 'Share code').click();
  await expect(page.getByText('The invite is copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toContain(`enter the code ${code}`);
  await expectAccessible(page);

  await signIn(newcomer);
  await field(newcomer, 'Invite code').fill(code);
  await button(newcomer, 'Join').click();
  await expect(button(newcomer, 'Take next')).toBeVisible();

  await button(page, 'Back').click();
  await expect(page.getByText('Getting started')).toHaveCount(0);
  await button(page, /^Members/).click();
  await expect(button(page, /^Nils Sample/)).toContainText(/Handler.*North/);
  const api = apiOf(emptyOrg.admin);
  expect((await api.vehicles.list()).items).toMatchObject([{ registration: 'AB-123' }]);
  expect((await api.invites.list()).items).toContainEqual(expect.objectContaining({ code, uses_left: 1 }));
});

test('a deactivated depot leaves the pickers, and comes back under its new name', async ({ org, openAs }) => {
  const page = await openAs(org.admin, 'admin');
  async function expectOffered(depots: string[]): Promise<void> {
    await button(page, 'Back').click();
    await button(page, /^Vehicles/).click();
    await button(page, 'Add vehicle').click();
    await expect(page.getByRole('option').filter({ hasNotText: 'Choose' })).toHaveText(depots);
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await button(page, /^Depots/).click();
  }

  await button(page, /^Depots/).click();
  await button(page, /^South/).click();
  await field(page, 'Name').fill('Harbour');
  await button(page, 'Deactivate').click();
  await expectAccessible(page);
  await confirm(page, 'Deactivate');
  await expect(button(page, 'Reactivate')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, /^Harbour/)).toContainText('Deactivated');
  await expectAccessible(page);
  await expectOffered(['North']);

  await button(page, /^Harbour/).click();
  await button(page, 'Reactivate').click();
  await expect(button(page, 'Deactivate')).toBeVisible();
  await button(page, 'Back').click();
  await expectOffered(['Harbour', 'North']);
});

test('a second depot or category of one name is questioned, and a deactivated depot is marked', async ({
  org,
  openAs,
  apiOf,
}) => {
  const api = apiOf(org.admin);
  await api.depots.change(org.depots[0].id, { active: false });
  const page = await openAs(org.admin, 'admin/categories/new');
  await page.getByRole('radio', { name: 'Fault' }).click();
  await field(page, 'Name').fill('brakes');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Brakes already exists');
  await confirm(page, 'Cancel');
  await page.getByRole('radio', { name: 'Damage' }).click();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/admin\/categories$/);
  await expect(button(page, /^brakes/)).toContainText('Damage');
  expect((await api.categories.list({ q: 'brakes' })).items.map(({ kind }) => kind).sort()).toEqual([
    'damage',
    'fault',
  ]);

  await page.goto(`admin/vehicles/${org.vehicles[0].id}`);
  await expect(page.getByRole('option', { selected: true })).toHaveText('North (deactivated)');
  await page.goto('admin/depots');
  await button(page, 'Add depot').click();
  await field(page, 'Name').fill('North');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Reactivate it instead');
});

test('a long list is paged and searched, and an edit keeps what another admin changed', async ({
  org,
  openAs,
  apiOf,
}) => {
  const api = apiOf(org.admin);
  for (let number = 10; number < 45; number++)
    await api.categories.create({ kind: 'fault', name: `Sensor ${number}` });
  const page = await openAs(org.admin, 'admin/categories');
  await expect(async () => {
    await button(page, /^Sensor/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(button(page, /^Sensor 44/)).toBeVisible({ timeout: 500 });
  }).toPass();
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('brak');
  await expect(button(page, /^Sensor/)).toHaveCount(0);
  await button(page, /^Brakes/).click();
  await api.categories.change(org.categories.fault.id, { name: 'Brake system' });
  await page.getByRole('radio', { name: 'Damage' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, /^Brake system/)).toContainText('Damage');
});

test('typed text is not lost without a question, and nothing can be changed offline', async ({
  org,
  openAs,
}) => {
  const page = await openAs(org.admin, 'admin/vehicles');
  await button(page, /^ABC-123/).click();
  await field(page, 'Year (optional)').fill('19x');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Give a year from 1900 to 2100.');

  await page.goBack();
  await confirm(page, 'Keep editing');
  await expect(field(page, 'Year (optional)')).toHaveValue('19x');

  await page.context().setOffline(true);
  await expect(button(page, 'Save')).toBeDisabled();
  await expect(button(page, 'Deactivate')).toBeDisabled();
  await button(page, 'Back').click();
  await confirm(page, 'Discard');
  await expect(button(page, /^ABC-123/)).toContainText('2022');
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(button(page, 'Add vehicle')).toBeDisabled();
});

test('on a small screen, Save brings the refused field into view', async ({ org, openAs }) => {
  const page = await openAs(org.admin, `admin/vehicles/${org.vehicles[0].id}`, {
    viewport: { width: 360, height: 400 },
  });
  await field(page, 'Year (optional)').fill('1800');
  await field(page, 'Registration').fill('DEF-456');
  await button(page, 'Save').click();
  await expect(page.getByText('Give a year from 1900')).toBeInViewport();

  await field(page, 'Year (optional)').fill('2020');
  await button(page, 'Save').click();
  await expect(page.getByText('A vehicle with this registration')).toBeInViewport();
});
