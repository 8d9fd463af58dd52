import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support';
import { button, radio } from './support/locators';

const MOST_STOPS = 40;

test('a case is reported, rated, taken and resolved by keyboard alone', async ({ org, openAs }) => {
  const desk = { viewport: { width: 1280, height: 800 }, hasTouch: false };
  const driver = await openAs(org.reporter, 'home', desk);
  await press(driver, 'Report case');
  await press(driver, /^Vehicle:/);
  await write(driver, driver.getByRole('searchbox'), 'def');
  await press(driver, /^DEF-456/);
  await expect(driver.getByRole('button', { name: /^Vehicle: DEF-456/ })).toBeFocused();
  await choose(driver, 'Fault');
  await press(driver, 'Next');
  await choose(driver, 'Yes');
  await write(driver, driver.getByRole('textbox', { name: 'Description' }), 'The brakes squeal when cold');
  await press(driver, 'Next');
  await press(driver, 'Submit');
  await expect(driver.getByRole('heading', { name: 'Case #1' })).toBeVisible();

  const handler = await openAs(org.handler, 'home', desk);
  await press(handler, /^#1 · DEF-456/);
  await press(handler, 'More');
  await handler.keyboard.press('Escape');
  await expect(handler.getByRole('button', { name: 'More' })).toBeFocused();
  await press(handler, 'Set severity');
  await choose(handler, /^High/);
  await press(handler, 'Save severity');
  await press(handler, 'Take');
  await press(handler, 'Start work');
  await press(handler, 'Resolve');
  await write(handler, handler.getByRole('textbox', { name: 'Resolution note' }), 'New brake pads');
  await press(handler, 'Resolve case');

  await expect(handler.getByTestId('case-summary').filter({ visible: true })).toContainText('Resolved');
});

test('a refused field is scrolled into view at every attempt', async ({ org, openAs }) => {
  const small = { viewport: { width: 360, height: 480 } };
  const page = await openAs(org.admin, `admin/vehicles/${org.vehicles[0].id}`, small);
  const registration = page.getByRole('textbox', { name: 'Registration' });
  await page.getByRole('textbox', { name: /^Year/ }).fill('12');

  for (const attempt of ['first', 'second']) {
    await registration.scrollIntoViewIfNeeded();
    await expect(page.getByRole('textbox', { name: /^Year/ })).not.toBeInViewport();
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('alert'), `the ${attempt} attempt`).toBeInViewport({ ratio: 1 });
    await expect(registration).not.toBeInViewport();
  }
});

test('on a desk the wheel scrolls from beside the content too', async ({ org, openAs }) => {
  const page = await openAs(org.admin, 'admin', { viewport: { width: 1280, height: 480 }, hasTouch: false });
  const last = button(page, /^Admin log/);
  await expect(last).toBeVisible();
  await expect(last).not.toBeInViewport();
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 2000);

  await expect(last).toBeInViewport();
  expect((await last.boundingBox())?.width).toBe(688);
});

async function press(page: Page, name: string | RegExp): Promise<void> {
  await tabTo(page, button(page, name));
  await page.keyboard.press('Enter');
}

async function choose(page: Page, name: string | RegExp): Promise<void> {
  await tabTo(page, radio(page, name));
  await page.keyboard.press('Space');
}

async function write(page: Page, field: Locator, text: string): Promise<void> {
  await tabTo(page, field);
  await page.keyboard.type(text);
}

async function tabTo(page: Page, control: Locator): Promise<void> {
  await expect(control).toBeEnabled();
  // A control that was just pressed takes a second press for a double tap, by key as by finger.
  await expect(page.getByTestId('double-tap-shield')).toHaveCount(0);
  for (let stop = 0; stop < MOST_STOPS; stop++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}
