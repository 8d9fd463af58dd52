import { DEFAULT_SLA } from '@vehicle-cases/domain';
import { makeOrganisation } from '../../test-support/organisation';
import { createHttpCaseApi } from '../src';
import { createMemoryCaseApi } from '../src/memory';

export const PEOPLE = ['reporter', 'otherReporter', 'handler', 'manager', 'admin'];

/** One new organisation twice over: on the real server, and in memory with the same ids and clock. */
export async function matchingWorlds(server) {
  const org = await makeOrganisation(server);
  const members = PEOPLE.map((name) => {
    const { id, role, display_name, active } = org[name];
    return { id, role, display_name, active };
  });
  const fleet = {
    org_id: org.id,
    time_zone: org.time_zone,
    sla: DEFAULT_SLA,
    depots: org.depots,
    vehicles: org.vehicles,
    categories: Object.values(org.categories),
    members,
  };
  const inMemory = createMemoryCaseApi(fleet, server.clock.now);
  const overHttp = (person) => createHttpCaseApi({ baseUrl: server.url, token: () => person.token });
  const everyone = (calls) => Object.fromEntries(PEOPLE.map((name) => [name, calls(org[name])]));
  return {
    org,
    link: inMemory.link,
    http: everyone((person) => overHttp(person).cases),
    memory: everyone(({ id }) => inMemory.as(id)),
    async changeRole(name, role) {
      await overHttp(org.admin).members.change(org[name].id, { role });
      members[PEOPLE.indexOf(name)].role = role;
    },
    async changeDepot(place, values) {
      fleet.depots[place] = await overHttp(org.admin).depots.change(org.depots[place].id, values);
    },
    async changeSla(hours) {
      fleet.sla = await overHttp(org.admin).sla.set(hours);
    },
  };
}

export function sampleReport(org, values = {}) {
  return {
    client_id: crypto.randomUUID(),
    vehicle_id: org.vehicles[0].id,
    category_id: org.categories.fault.id,
    description: 'The brakes grind when cold',
    drivable: true,
    ...values,
  };
}

export async function allPages(calls, filters) {
  const pages = [await calls.list(filters)];
  while (pages.at(-1).next_cursor) pages.push(await calls.list(filters, pages.at(-1).next_cursor));
  return pages.map(({ items }) => items);
}
