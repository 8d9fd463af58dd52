import type { Locator, Page } from '@playwright/test';
import type { FullCase, NewReport } from '@vehicle-cases/domain';
import type { TestOrganisation } from '../../test-support/organisation';
import { reportCase } from '../support';

/** One after another, so that their numbers follow the list. */
export async function reportCases(org: TestOrganisation, reports: Partial<NewReport>[]): Promise<FullCase[]> {
  const cases = [];
  for (const values of reports) cases.push(await reportCase(org, values));
  return cases;
}

/** The heading of the case that Triage shows. */
export function inTriage(page: Page, number: number): Locator {
  return page.getByRole('button', { name: new RegExp(`^Open case #${number} `) });
}

export function checkbox(page: Page, name: string | RegExp): Locator {
  return page.getByRole('checkbox', { name });
}
