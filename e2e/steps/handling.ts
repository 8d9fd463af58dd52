import type { Locator, Page } from '@playwright/test';
import { button, radio } from '../support/locators';

export function summary(page: Page): Locator {
  return page.getByTestId('case-summary').filter({ visible: true });
}

export function timeline(page: Page): Locator {
  return page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
}

export function newEvents(page: Page): Locator {
  return page.getByRole('list', { name: 'What changed' }).getByRole('listitem');
}

export function numbered(...numbers: number[]): RegExp[] {
  return numbers.map((number) => new RegExp(`^#${number} · `));
}

export async function chooseFromMore(page: Page, action: string): Promise<void> {
  await button(page, 'More').click();
  await button(page.getByRole('dialog'), action).click();
}

export async function rate(page: Page, level: string): Promise<void> {
  await button(page, 'Set severity').click();
  await radio(page, new RegExp(`^${level}`)).click();
  await button(page, 'Save severity').click();
}
