import type { Locator, Page } from '@playwright/test';

// Screens beneath the top one stay in the page, hidden. Roles skip them; text and test ids need the filter.
export function button(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function rows(page: Page): Locator {
  return page.getByTestId('case-row').filter({ visible: true });
}

export function summary(page: Page): Locator {
  return page.getByTestId('case-summary').filter({ visible: true });
}

export function timeline(page: Page): Locator {
  return page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
}

export function news(page: Page): Locator {
  return page.getByRole('list', { name: 'What changed' }).getByRole('listitem');
}

export function numbered(...numbers: number[]): RegExp[] {
  return numbers.map((number) => new RegExp(`^#${number} · `));
}

export async function chooseFromMore(page: Page, action: string): Promise<void> {
  await button(page, 'More').click();
  await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
}

export async function rate(page: Page, level: string): Promise<void> {
  await button(page, 'Set severity').click();
  await page.getByRole('radio', { name: new RegExp(`^${level}`) }).click();
  await button(page, 'Save severity').click();
}
