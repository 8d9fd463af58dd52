import { randomUUID } from 'node:crypto';
import type { ActionType, FullCase, NewReport } from '@vehicle-cases/domain';
import { succeeded, type Answer } from './call';
import type { TestOrganisation } from './organisation';
import type { Person } from './person';

type Version = Pick<FullCase, 'id' | 'updated_at'>;
type Extra = Record<string, unknown>;

/** A valid report of a fault on the first vehicle. */
export function sampleReport(org: TestOrganisation, values: Partial<NewReport> = {}): NewReport {
  return {
    client_id: randomUUID(),
    vehicle_id: org.vehicles[0].id,
    category_id: org.categories.fault.id,
    description: 'The brakes squeal when cold',
    drivable: true,
    ...values,
  };
}

export async function reportCase(
  org: TestOrganisation,
  values: Partial<NewReport> = {},
  by: Person = org.reporter,
): Promise<FullCase> {
  return succeeded(await by.call<FullCase>('POST', '/cases', sampleReport(org, values)));
}

/** Sends an action against this version of the case. */
export function tryAction(
  by: Person,
  on: Version,
  type: ActionType,
  extra: Extra = {},
): Promise<Answer<FullCase>> {
  return by.call('POST', `/cases/${on.id}/actions`, { type, expected_updated_at: on.updated_at, ...extra });
}

export async function act(by: Person, on: Version, type: ActionType, extra?: Extra): Promise<FullCase> {
  return succeeded(await tryAction(by, on, type, extra));
}

export async function readCase(by: Person, { id }: Pick<FullCase, 'id'>): Promise<FullCase> {
  return succeeded(await by.call<FullCase>('GET', `/cases/${id}`));
}
