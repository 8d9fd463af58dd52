import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import iconv from 'iconv-lite';
import { makePerson } from '../test-support/person';
import { recordsIn, workbookOf } from '../test-support/workbook';
import { checkbox } from './steps/many';
import { expect, expectAccessible, reportCase, test } from './support';
import { button, field, radio, rows, shown } from './support/locators';

const DAY = 86_400_000;

async function chooseFile(page: Page, name: string, buffer: Buffer, label = 'Choose file'): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

async function exported(page: Page): Promise<Record<string, unknown>[]> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export to Excel').click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^(cases|vehicles)-\d{4}-\d\d-\d\d\.xlsx$/);
  return recordsIn(await readFile(await download.path()));
}

test('a new admin goes from a Swedish Excel file to a fleet that drivers can report on', async ({
  server,
  emptyOrg,
  apiOf,
  openAs,
}) => {
  const fleet = Array.from({ length: 400 }, (_, n) => [
    `ABC ${100 + n}`,
    `007${100 + n}`,
    'Volvo',
    n % 2 ? 'Västerås' : 'Malmö',
    'Röd',
  ]);
  const Fordon = [
    ['Fordonslista 2026'],
    [],
    ['Regnr', 'Internnr', 'Märke', 'Depå', 'Färg'],
    ...fleet,
    ['abc100', '1'],
  ];
  const page = await openAs(emptyOrg.admin, 'admin');
  await button(page, 'Import vehicles').click();
  await chooseFile(page, 'fordon.xlsx', await workbookOf({ Fordon }));
  await expect(button(page, 'Nothing to import')).toBeDisabled();
  await checkbox(page, /^Create 2 depots/).click();
  await expect(shown(page, '400 to add, 0 to change, 0 unchanged, 1 refused')).toBeVisible();
  await expect(shown(page, 'Regnr “abc100”: The same vehicle is on row 4.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 400 vehicles').dblclick();
  await expect(shown(page, '400 added, 0 changed, 0 unchanged, 1 refused')).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByText('step 3 of 3')).toBeVisible();
  await button(page, /^Vehicles/).click();
  expect(await exported(page)).toHaveLength(400);

  const driver = await openAs(await makePerson(server, { org_id: emptyOrg.id, role: 'reporter' }));
  await button(driver, 'Report case').click();
  await button(driver, /^Vehicle:/).click();
  await driver.getByPlaceholder(/^Search by registration/).fill('007123');
  await button(driver, /^ABC-123 · 007123/).click();
  await radio(driver, 'Damage').click();
  await radio(driver, 'Bodywork').click();
  await button(driver, 'Next').click();
  await radio(driver, 'Yes').click();
  await field(driver, 'Description').fill('The left mirror is hanging loose');
  await button(driver, 'Next').click();
  await button(driver, 'Submit').click();
  await expect.poll(async () => (await apiOf(emptyOrg.admin).cases.list({})).items).toHaveLength(1);
  await driver.goto('home');
  await expect(rows(driver)).toContainText('#1 · ABC-123 · 007123');
});

test('an import names a wrong file, asks for a depot, and survives a lost answer', async ({
  org,
  openAs,
  apiOf,
}) => {
  const page = await openAs(org.admin, 'admin/vehicles');
  await button(page, 'Import').click();
  await chooseFile(page, 'people.csv', Buffer.from('Name,Phone\n'));
  await expect(page.getByRole('alert')).toContainText('No column of registrations');
  await chooseFile(
    page,
    'bilar.csv',
    iconv.encode('Regnr;Märke\r\nabc123;Scania\r\nNY 1;Citroën', 'win1252'),
    'Choose another file',
  );
  await expect(shown(page, 'Make: Volvo → Scania')).toBeVisible();
  await page.getByRole('combobox', { name: 'Depot' }).selectOption('South');
  await expect(button(page, 'Import 2 vehicles')).toBeEnabled();
  await page.route(/\/vehicles\/import/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Import 2 vehicles').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, 'Import 2 vehicles').click();
  await expect(shown(page, '0 added, 0 changed, 2 unchanged, 0 refused')).toBeVisible();
  expect((await apiOf(org.admin).vehicles.list({ q: 'ny1' })).items).toMatchObject([
    { make: 'Citroën', depot_id: org.depots[1].id },
  ]);
});

test('the vehicle form remembers its depot, and asks before AB123 goes beside AB-123', async ({
  org,
  openAs,
}) => {
  const page = await openAs(org.admin, 'admin/vehicles');
  await button(page, 'Add vehicle').click();
  await field(page, 'Registration').fill('AB-123');
  await field(page, /^Fleet number/).fill('042');
  await page.getByRole('combobox', { name: 'Depot' }).selectOption('South');
  await button(page, 'Save').click();
  await expect(button(page, /^AB-123 · 042/)).toBeVisible();
  await button(page, 'Add vehicle').click();
  await field(page, 'Registration').fill('ab123');
  await button(page, 'Save').click();
  await expect(shown(page, 'AB-123 already exists')).toBeVisible();
  await button(page, 'Save anyway').click();
  await expect(button(page, /^AB123/)).toContainText('South');
});

test('a manager goes from last month’s figures to their workbook', async ({ org, openAs, clock }) => {
  const middleOfLastMonth = -(clock.now().getUTCDate() + 10) * DAY;
  clock.advance(middleOfLastMonth);
  await reportCase(org, { description: '=1+1 is what the display shows' });
  clock.advance(-middleOfLastMonth);
  await reportCase(org);
  const page = await openAs(org.manager, 'statistics');
  await page.getByLabel('Period').selectOption('Last month');
  await button(page, /^Cases reported: 1,/).click();
  await button(page, 'Filter and sort').click();
  expect(await exported(page)).toMatchObject([
    { Case: 1, Description: '=1+1 is what the display shows', Reported: expect.any(Date) },
  ]);
});
