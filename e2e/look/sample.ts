import type { FullCase, Invite, NewReport } from '@vehicle-cases/domain';
import { createOrganisation } from '../../server/src/admin/new-organisation';
import { picture } from '../../test-support/pictures';
import { photoForm, upload } from '../../test-support/upload';
import { succeeded } from '../../test-support/call';
import { makeOrganisation, type TestOrganisation } from '../../test-support/organisation';
import { makeNewcomer, makePerson, type Person } from '../../test-support/person';
import { act, DAY, readCase, reportCase } from '../support';
import type { BrowserServer } from '../support/server';

const LONG_NAME =
  'Södra Norrlands regionala service- och underhållsverkstad för tunga fordon, släp och arbetsmaskiner';
const LONG_PERSON = 'Anna-Karin Margareta Sample von Löwenhielm-Bergström';
const LONG_TEXT = `https://example.com/${'x'.repeat(80)} `.padEnd(1999, 'Bromsarna gnisslar i kyla. ') + '.';

export type Who = 'visitor' | 'newcomer' | 'founder' | 'reporter' | 'otherReporter' | 'handler' | 'admin';

export interface Sample {
  /** A visitor has no session. */
  tokens: Partial<Record<Who, string>>;
  /** What stands for each `:name` in an address. */
  ids: Record<string, string>;
}

/** An organisation with cases at each stage, and names and texts at the server's limits. */
export async function makeSample(server: BrowserServer): Promise<Sample> {
  const org = await makeOrganisation(server, { name: LONG_NAME });
  const { admin, reporter, otherReporter, depots, vehicles, categories } = org;
  const handler = await org.addPerson('handler', { display_name: LONG_PERSON, depot_id: depots[0].id });
  succeeded(
    await admin.call('PATCH', `/depots/${depots[0].id}`, {
      name: LONG_NAME,
      opening_hours: { mon: [['07:00', '16:00']], fri: [['22:00', '06:00']] },
      closed_dates: ['2031-12-24', '2031-12-25'],
    }),
  );
  succeeded(await admin.call('PATCH', `/categories/${categories.damage.id}`, { name: LONG_NAME }));
  const invite = succeeded(await admin.call<Invite>('POST', '/invites', { role: 'reporter' }));
  const cases = await makeCases(server, org, handler);
  await server.app.worker.runUntilIdle();
  return {
    ids: {
      ...cases,
      depot: depots[0].id,
      vehicle: vehicles[0].id,
      category: categories.damage.id,
      member: handler.id,
      code: invite.code,
    },
    tokens: {
      newcomer: (await makeNewcomer(server)).token,
      founder: (await makeFounder(server)).token,
      reporter: reporter.token,
      otherReporter: otherReporter.token,
      handler: handler.token,
      admin: admin.token,
    },
  };
}

async function makeFounder(server: BrowserServer): Promise<Person> {
  const values = { name: 'Sample Start-up', time_zone: 'Europe/Stockholm' };
  const made = await server.database.asOwner((db) => createOrganisation(db, values, server.clock.now()));
  return makePerson(server, { org_id: made.organisation.id, role: 'admin' });
}

async function makeCases(
  { clock }: BrowserServer,
  org: TestOrganisation,
  handler: Person,
): Promise<Sample['ids']> {
  const longest = { category_id: org.categories.damage.id, description: LONG_TEXT, drivable: false };

  async function taken(values: Partial<NewReport>): Promise<FullCase> {
    const rated = await act(handler, await reportCase(org, values), 'set_severity', { to: 'high' });
    return act(handler, rated, 'take');
  }

  clock.advance(-3 * DAY);
  const toClose = await taken({});
  const toWorkOn = await taken({ ...longest, odometer_km: 2_000_000, location_text: LONG_NAME });
  clock.reset();
  const photo = await picture(640, 480).jpeg().toBuffer();
  for (const file of [photo, photo]) succeeded(await upload(org.reporter, toWorkOn, photoForm(file)));
  await reportCase(org, longest);
  return {
    closed: (await act(handler, toClose, 'resolve', { text: LONG_TEXT })).id,
    working: (await act(handler, await readCase(handler, toWorkOn), 'start')).id,
    fresh: (await reportCase(org)).id,
  };
}
