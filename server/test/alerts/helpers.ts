import type { Alert, AlertPage } from '@vehicle-cases/domain';
import { succeeded } from '../../../test-support/call';
import { makeOrganisation } from '../../../test-support/organisation';
import type { Person } from '../../../test-support/person';
import type { TestServer } from '../../../test-support/server';

/** The usual organisation, whose staff have no depot, and a handler and a manager at each depot. */
export async function staffedOrganisation(server: TestServer) {
  const org = await makeOrganisation(server);
  const [north, south] = org.depots.map(({ id }) => ({ depot_id: id }));
  const people = {
    reporter: org.reporter,
    otherReporter: org.otherReporter,
    handler: org.handler,
    manager: org.manager,
    admin: org.admin,
    northHandler: await org.addPerson('handler', north),
    northManager: await org.addPerson('manager', north),
    southHandler: await org.addPerson('handler', south),
    southManager: await org.addPerson('manager', south),
  };
  return { ...org, ...people, told: () => told(server, people) };
}

export async function alertsOf(person: Person): Promise<AlertPage> {
  return succeeded(await person.call<AlertPage>('GET', '/alerts'));
}

export async function allAlerts(list: (cursor?: string) => Promise<AlertPage>): Promise<Alert[]> {
  const alerts: Alert[] = [];
  for (let page = await list(); ; page = await list(page.next_cursor)) {
    alerts.push(...page.items);
    if (page.next_cursor === null) return alerts;
  }
}

/** Runs the worker, and gives by kind the names of those with a new alert, once for each. They then read them. */
async function told(server: TestServer, people: Record<string, Person>): Promise<Record<string, string>> {
  await server.app.worker.runUntilIdle();
  const names: Record<string, string[]> = {};
  for (const [name, person] of Object.entries(people)) {
    const { body } = await person.call<AlertPage>('GET', '/alerts');
    for (const { kind, read } of body.items ?? []) if (!read) (names[kind] ??= []).push(name);
    await person.call('POST', '/alerts/read', {});
  }
  return Object.fromEntries(Object.entries(names).map(([kind, all]) => [kind, all.join(' ')]));
}
