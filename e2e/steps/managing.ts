import type { Page } from '@playwright/test';
import type { FullCase, NewReport, Severity } from '@vehicle-cases/domain';
import type { TestOrganisation } from '../../test-support/organisation';
import { act, expect, reportCase } from '../support';
import { button, rows } from '../support/locators';

/** A case that the handler has rated and taken. */
export async function handled(
  org: TestOrganisation,
  severity: Severity,
  values?: Partial<NewReport>,
): Promise<FullCase> {
  const rated = await act(org.handler, await reportCase(org, values), 'set_severity', { to: severity });
  return act(org.handler, rated, 'take');
}

export async function confirm(page: Page, name: string | RegExp): Promise<void> {
  await button(page.getByRole('dialog'), name).click();
}

/** Presses a number, checks that the list holds these cases and no others, and goes back. */
export async function expectListOf(page: Page, name: string | RegExp, cases: FullCase[]): Promise<void> {
  await button(page, name).click();
  await expect(page).toHaveURL(/case-list/);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  // A long list draws its later rows only as they come into view.
  const seen = new Set<number>();
  const numbers = async (): Promise<number[]> => {
    for (const text of await rows(page).allInnerTexts()) seen.add(Number(/#(\d+)/.exec(text)?.[1]));
    await rows(page).evaluateAll((all) => all.at(-1)?.scrollIntoView());
    return [...seen].sort();
  };
  await expect
    .poll(numbers, { message: `the list behind ${name}` })
    .toEqual(cases.map(({ number }) => number).sort());
  await button(page, 'Back').click();
}
