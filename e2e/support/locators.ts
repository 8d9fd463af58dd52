import type { Locator, Page } from '@playwright/test';

// Screens beneath the top one stay in the page, hidden. Roles skip them; text and test ids need the filter.
export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function field(page: Page, name: string | RegExp): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function radio(page: Page, name: string | RegExp): Locator {
  return page.getByRole('radio', { name, exact: true });
}

export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function rows(page: Page): Locator {
  return page.getByTestId('case-row').filter({ visible: true });
}
