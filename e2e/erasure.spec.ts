import type { Page } from '@playwright/test';
import { checkpointText } from '@vehicle-cases/domain';
import { upload } from '../test-support/upload';
import { print, render } from './steps/printing';
import { drafts, fillInReport } from './steps/reporting';
import { act, expect, readCase, reportCase, test } from './support';
import { button, field, shown } from './support/locators';

const stored = (page: Page): Promise<string> =>
  page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));

async function eraseEntry(page: Page, entry: RegExp, question: string | RegExp): Promise<void> {
  await button(page, entry).click();
  await expect(page.getByTestId('erased-content')).toContainText(question);
  await field(page, 'Reason').fill('A passenger asked');
  await button(page, 'Erase for good').click();
  await expect(button(page, 'Done erasing')).toBeVisible();
}

test('a case with its description, a photo and its reporter erased is sound by its old fingerprint and checkpoint', async ({
  server,
  org,
  apiOf,
  openAs,
}) => {
  let item = await reportCase(org, {
    description: 'Zebedee fell in the aisle',
    location_text: 'Quince Road',
  });
  await upload(org.reporter, item);
  item = await act(org.handler, await readCase(org.handler, item), 'take');
  await server.app.worker.runUntilIdle('entries');
  const checkpoint = checkpointText(await apiOf(org.manager).ledger.checkpoint());

  // One device has the case saved and is away, and another is reading a version that has been overtaken.
  const away = await openAs(org.manager, `cases/${item.id}`);
  await expect(shown(away, 'Zebedee fell in the aisle')).toBeVisible();
  await away.goto('profile');
  await expect(button(away, 'Sign out')).toBeVisible();
  await away.context().setOffline(true);
  const reading = await openAs(org.handler, `cases/${item.id}`);
  await expect(shown(reading, 'Zebedee fell in the aisle')).toBeVisible();
  await act(org.reporter, item, 'comment', { text: 'Any news?' });

  const page = await openAs(org.admin, `cases/${item.id}`);
  await button(page, 'Erase something').click();
  await eraseEntry(page, /^Erase: Rita Reporter reported/, /Zebedee fell in the aisle.*Quince Road/);
  await eraseEntry(page, /^Erase: Rita Reporter added a photo/, 'This photo will be erased');
  await expect(shown(page, 'The photo has been erased.')).toBeVisible();
  await apiOf(org.admin).members.change(org.reporter.id, { active: false });
  await page.goto(`admin/members/${org.reporter.id}`);
  await button(page, 'Anonymise').click();
  await button(page.getByRole('dialog'), 'Anonymise').click();
  await expect(shown(page, 'Anonymised')).toBeVisible();
  await server.app.worker.runUntilIdle('entries');

  expect(await stored(away)).toMatch(/Zebedee/);
  await away.context().setOffline(false);
  for (const device of [away, reading, page]) {
    await expect.poll(() => stored(device)).not.toMatch(/Zebedee|Quince|Rita/);
    await expect(device.locator('body')).not.toContainText(/Zebedee|Quince|Rita/);
  }

  await away.goto(`check-record/${item.id}`);
  await expect(shown(away, /^The record is sound: .* what this device has seen/)).toBeVisible();
  await expect(shown(away, /only a checkpoint vouches/)).toBeVisible();
  for (const [kind, copy] of Object.entries({ fingerprint: item.fingerprint, checkpoint })) {
    await field(away, 'Fingerprint or checkpoint').fill(copy);
    await button(away, 'Compare').click();
    await expect(
      shown(away, new RegExp(`is sound, and the ${kind} matches it up to event 4 of 7`)),
    ).toBeVisible();
  }
});

test('deleting an account warns of an unsent report, and is done although its answer is lost', async ({
  org,
  openAs,
}) => {
  const item = await reportCase(org);
  const page = await openAs(org.reporter);
  await page.route('**/cases', (route) => route.abort());
  await fillInReport(page);
  await button(page, 'Submit').click();
  await expect(drafts(page)).toBeVisible();
  await page.goto('profile');
  await page.route('**/me', async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText('1 report on this device has not been sent');
  await button(page.getByRole('dialog'), 'Delete account').click();

  await expect(shown(page, 'Your account has been deleted.')).toBeVisible();
  expect(await stored(page)).not.toContain(org.reporter.id);
  expect((await readCase(org.admin, item)).reporter_name).toBe('Former member');
});

test("a vehicle's history is one PDF, with names as they were and no photos unless asked", async ({
  server,
  org,
  apiOf,
  openAs,
}) => {
  const stopped = await reportCase(org, { drivable: false });
  await upload(org.reporter, stopped);
  await apiOf(org.handler).cases.addNote(stopped.id, { text: 'Ask the insurer' });
  const taken = await act(org.handler, await readCase(org.handler, stopped), 'take');
  const cases = [await act(org.handler, taken, 'resolve', { text: 'New pads fitted' })];
  while (cases.length < 25) cases.push(await reportCase(org));
  await apiOf(org.admin).members.change(org.handler.id, { display_name: 'Hanna Married' });
  await apiOf(org.admin).vehicles.change(stopped.vehicle_id, { registration: 'NEW-999' });
  await server.app.worker.runUntilIdle('entries');
  const { root } = await apiOf(org.manager).ledger.checkpoint();

  const page = await openAs(org.manager, `vehicles/${stopped.vehicle_id}`);
  await button(page, 'Export history').click();
  const { text, images } = await render(page, await print(page, 'Export PDF'));
  expect(images).toEqual([]);
  expect(text).toMatch(/History of NEW-999 .* Times off the road .* – .* #1 Cases \(25\)/);
  expect(text).toContain('Hanna Handler (now Hanna Married) (Handler) resolved');
  expect(text).toContain('ABC-123 (now NEW-999)');
  expect(text).not.toContain('Ask the insurer');
  for (const hash of [root, ...cases.map(({ fingerprint }) => fingerprint)])
    expect(text.replaceAll(' ', '')).toContain(hash);

  await button(page, 'Export history').click();
  for (const name of ['Photos', 'Internal notes']) await page.getByRole('checkbox', { name }).click();
  expect(await print(page, 'Export PDF')).toMatchObject({
    loadedImages: 1,
    html: expect.stringContaining('Ask the insurer'),
  });
});
