import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { MAX_PHOTO_BYTES, type FullCase } from '@vehicle-cases/domain';
import sharp from 'sharp';
import { grain, picture, redCorner } from '../test-support/pictures';
import { download, JPEG } from '../test-support/upload';
import type { Person } from '../test-support/person';
import {
  beginReport,
  DESCRIPTION,
  drafts,
  expectPhotosShown,
  fillInReport,
  pickPhotos,
} from './steps/reporting';
import { expect, expectAccessible, readCase, test } from './support';
import { button, field, radio } from './support/locators';

const DEVICES = {
  permissions: ['camera', 'geolocation'],
  geolocation: { latitude: 57.7089, longitude: 11.9746 },
};

/** Submits, waits for Case detail and its photos, and gives the case as the server has it. */
async function submit(page: Page, by: Person, photos = 0): Promise<FullCase> {
  await button(page, 'Submit').click();
  await page.waitForURL(/cases\/[\w-]{36}$/);
  await expectPhotosShown(page, photos);
  return readCase(by, { id: page.url().slice(-36) });
}

test('acceptance check 3: undrivable damage with two photos becomes New case 1, its photos visible', async ({
  org,
  openAs,
}) => {
  for (const { id } of org.vehicles.slice(1))
    await org.admin.call('PATCH', `/vehicles/${id}`, { active: false });
  const page = await openAs(org.reporter);
  await button(page, 'Report case').click();
  await expect(button(page, /^Vehicle: ABC-123/)).toBeVisible();
  await radio(page, 'Damage').click();
  await expectAccessible(page);
  await button(page, 'Next').click();

  await radio(page, 'No').click();
  await expect(page.getByText('Your safety comes first')).toBeVisible();
  await field(page, 'Description').fill(DESCRIPTION);
  await pickPhotos(page, [JPEG, await picture(48, 64).png().toBuffer()]);
  await expectAccessible(page);
  await button(page, 'Next').click();
  await expectPhotosShown(page, 2);
  await expectAccessible(page);

  const made = await submit(page, org.reporter, 2);
  expect(made).toMatchObject({
    number: 1,
    status: 'new',
    category_kind: 'damage',
    drivable: false,
    photo_count: 2,
  });
  await expect(page.getByRole('heading', { name: /#1\b/ })).toBeVisible();
  await expect(page.getByText('New', { exact: true }).filter({ visible: true }).first()).toBeVisible();

  await button(page, 'Photo 1 of 2').click();
  await button(page, 'Next photo').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo 2 of 2' })).toBeVisible();
  await expectAccessible(page);
});

test('a returning driver reports with a camera photo in ten taps', async ({ org, openAs }) => {
  await org.admin.call('POST', '/categories', { kind: 'fault', name: 'Lights' });
  const page = await openAs(org.reporter, 'home', DEVICES);
  await fillInReport(page);
  await submit(page, org.reporter);
  await page.goto('home');
  await page.evaluate(() => {
    document.body.dataset.taps = '';
    addEventListener('pointerdown', () => (document.body.dataset.taps += '.'), true);
  });

  await button(page, 'Report case').tap();
  await radio(page, 'Fault').tap();
  await radio(page, 'Lights').tap();
  await button(page, 'Next').tap();
  await radio(page, 'Yes').tap();
  await field(page, 'Description').tap();
  await page.keyboard.type('The left headlight is out');
  await button(page, 'Camera').tap();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Take photo').tap();
  await expectPhotosShown(page, 1);
  await expect(page.locator('video')).toHaveCount(0);
  await button(page, 'Next').tap();

  const made = await submit(page, org.reporter, 1);
  expect(made).toMatchObject({ number: 2, registration: 'ABC-123', category_name: 'Lights', photo_count: 1 });
  await expect(page.locator('body')).toHaveAttribute('data-taps', '.'.repeat(10));
});

test('a vehicle is found among 5,000, and comes first the next time', async ({ org, server, openAs }) => {
  const fleet = Array.from({ length: 5000 }, (_, n) => String(n).padStart(4, '0')).map((digits) => ({
    ...org.vehicles[0],
    id: randomUUID(),
    registration: `TR-${digits}`,
    search_key: `TR${digits}`,
  }));
  await server.database.asOwner(async (db) => {
    for (let n = 0; n < fleet.length; n += 1000)
      await db
        .insertInto('vehicles')
        .values(fleet.slice(n, n + 1000))
        .execute();
  });
  const page = await openAs(org.reporter, 'report');
  await button(page, /^Vehicle:/).click();
  await expectAccessible(page);
  await page.getByLabel('Search by registration').fill('tr 4987');
  await button(page, /^TR-4987/).click();
  await radio(page, 'Other').click();
  await button(page, 'Next').click();
  await radio(page, 'Yes').click();
  await field(page, 'Description').fill(DESCRIPTION);
  await button(page, 'Next').click();
  expect((await submit(page, org.reporter)).registration).toBe('TR-4987');

  await page.goto('report');
  await button(page, /^Vehicle: TR-4987/).click();
  await expect(button(page, /^[A-Z]+-\d+ Volvo/).first()).toHaveAccessibleName(/^TR-4987/);
});

test('a large photo is sent upright, without its tags and under the limit', async ({ org, openAs }) => {
  const tagged = { IFD0: { Make: 'Sample Phone' } };
  const sideways = await picture(400, 300)
    .withExif(tagged)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const large = await grain(2600, 2600).jpeg({ quality: 95 }).toBuffer();
  expect(large.length).toBeGreaterThan(3 * MAX_PHOTO_BYTES);
  const page = await openAs(org.reporter);
  await fillInReport(page, DESCRIPTION, [sideways, large]);

  const { photos } = await submit(page, org.reporter, 2);
  const [first, second] = await Promise.all(
    photos.map(async (photo) => (await download(org.reporter, photo)).bytes),
  );
  const { width, height, exif } = await sharp(first).metadata();
  expect([width, height, exif, await redCorner(first!)]).toEqual([300, 400, undefined, 'top right']);
  expect(second!.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
});

test('an unreadable file and a seventh photo are left out, and the driver is told', async ({
  org,
  openAs,
}) => {
  const page = await openAs(org.reporter);
  await beginReport(page);
  await pickPhotos(page, [Buffer.from('not a picture'), JPEG], 1);
  await expect(page.getByText('1 photo could not be read or stored')).toBeVisible();
  await pickPhotos(page, Array(6).fill(JPEG), 6);
  await expect(page.getByText('A case holds at most 6 photos')).toBeVisible();
  await expect(button(page, 'Gallery')).toBeDisabled();
  await expect(button(page, 'Camera')).toBeDisabled();
  await button(page, 'Remove photo 3').click();
  await expect(button(page, 'Gallery')).toBeEnabled();
});

test('with camera and location denied, the gallery and typed text still make a report', async ({
  org,
  openAs,
}) => {
  const page = await openAs(org.reporter, 'home', { permissions: [] });
  await beginReport(page);
  await button(page, 'Use my GPS position').click();
  await expect(page.getByText(/Location access is off.*Type the place instead/)).toBeVisible();
  await button(page, 'Camera').click();
  await expect(page.getByText(/Camera access is off.*Choose from the gallery instead/)).toBeVisible();
  await expectAccessible(page);

  await radio(page, 'Yes').click();
  await field(page, 'Description').fill(DESCRIPTION);
  await field(page, /^Location/).fill('Gate 4, north yard');
  await pickPhotos(page, [JPEG]);
  await button(page, 'Next').click();
  expect(await submit(page, org.reporter, 1)).toMatchObject({
    location_text: 'Gate 4, north yard',
    lat: null,
  });
});

test('a rough position is refused in view, and the next try takes a better one', async ({ org, openAs }) => {
  const rough = { ...DEVICES, geolocation: { ...DEVICES.geolocation, accuracy: 3000 } };
  const page = await openAs(org.reporter, 'home', rough);
  await beginReport(page);
  await radio(page, 'No').click();
  await button(page, 'Use my GPS position').click();
  await expect(page.getByText(/^The position is not accurate/)).toBeInViewport({ ratio: 1 });
  await page.context().setGeolocation(DEVICES.geolocation);
  await button(page, 'Use my GPS position').click();
  await expect(page.getByText('57.70890, 11.97460')).toBeInViewport();
});

test("the vehicle search's Swedish hint fits its field", async ({ org, openAs }) => {
  const page = await openAs(org.reporter, 'report', { locale: 'sv-SE' });
  await button(page, /^Fordon:/).click();
  const spare = await page.getByRole('searchbox').evaluate((input: HTMLInputElement) => {
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
    const pen = document.createElement('canvas').getContext('2d')!;
    pen.font = `${fontSize} ${fontFamily}`;
    const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return room - pen.measureText(input.placeholder).width;
  });
  expect(spare).toBeGreaterThanOrEqual(0);
});

test('on a small phone, a new photo and the pencil beside the photos bring them into view', async ({
  org,
  openAs,
}) => {
  const page = await openAs(org.reporter, 'home', { viewport: { width: 360, height: 640 } });
  await beginReport(page);
  await radio(page, 'No').click();
  await field(page, 'Description').fill(DESCRIPTION);
  await pickPhotos(page, [JPEG, JPEG, JPEG]);
  await expect(button(page, 'Remove photo 3')).toBeInViewport();
  await button(page, 'Next').click();
  await button(page, 'Change photos').click();
  await expect(button(page, 'Remove photo 3')).toBeInViewport();
});

test('a half-filled form comes back after a reload, with its photo and position', async ({ org, openAs }) => {
  const page = await openAs(org.reporter, 'home', DEVICES);
  await beginReport(page);
  await field(page, 'Description').fill(DESCRIPTION);
  await field(page, /^Odometer/).fill('123 456 km');
  await button(page, 'Use my GPS position').click();
  await expect(page.getByText('57.70890, 11.97460')).toBeVisible();
  await pickPhotos(page, [JPEG]);

  await page.goto('home');
  await expect(drafts(page)).toContainText('Not submitted yet');
  await button(page, 'Continue').click();
  await expectPhotosShown(page, 1);
  await button(page, 'Next').click();
  await expect(page.getByText('This is required.')).toBeInViewport();
  await radio(page, 'Yes').click();
  await button(page, 'Next').click();
  const made = await submit(page, org.reporter, 1);
  expect(made).toMatchObject({ description: DESCRIPTION, odometer_km: 123456, lat: 57.7089, lng: 11.9746 });
});

test('a reload while photos are being prepared is questioned, and then says how many were lost', async ({
  org,
  openAs,
}) => {
  const page = await openAs(org.reporter);
  await beginReport(page);
  await pickPhotos(page, [JPEG]);
  // Photos are encoded under this lock, so the next three wait for as long as the page lives.
  await page.evaluate(() => void navigator.locks.request('encode-photo', () => new Promise(() => undefined)));
  await pickPhotos(page, [JPEG, JPEG, JPEG], 1);
  await expect(page.getByLabel('Preparing photo')).toHaveCount(3);
  const questions: string[] = [];
  page.on('dialog', (dialog) => (questions.push(dialog.type()), dialog.accept()));
  await page.reload();

  const lost = page.getByText('3 photos were still being prepared');
  await expect(lost).toBeInViewport();
  expect(questions).toEqual(['beforeunload']);
  await pickPhotos(page, [JPEG], 2);
  await expect(lost).toHaveCount(0);
});

test('Submit tapped three times on a slow link makes one case', async ({ org, openAs, apiOf }) => {
  const page = await openAs(org.reporter);
  await fillInReport(page);
  let release = (): void => undefined;
  const slow = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/cases', (route) => slow.then(() => route.continue()));
  await button(page, 'Submit').evaluate((submit: HTMLElement) => [1, 2, 3].forEach(() => submit.click()));
  await expect(button(page, 'Submit')).toBeDisabled();
  release();
  await page.waitForURL(/cases\/[\w-]{36}$/);
  expect((await apiOf(org.reporter).cases.list()).items).toHaveLength(1);
});
