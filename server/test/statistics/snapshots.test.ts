import type { Fairness } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { succeeded } from '../../../test-support/call';
import { reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { alter } from '../../../test-support/owner';
import { startServer } from '../../../test-support/server';

// The depots are shared out in the order of their ids, so this one moves all the others.
const FIRST_ID = '00000000-0000-4000-8000-000000000000';

const server = await startServer();
afterAll(() => server.close());

test('fairness counts each case once when a depot is added between its connections', async () => {
  const org = await makeOrganisation(server);
  await reportCase(org);
  await reportCase(org);
  await reportCase(org, { vehicle_id: org.vehicles[2].id });
  const addDepot = () =>
    alter(server, (db) =>
      sql`insert into depots (id, org_id, name, active) values (${FIRST_ID}, ${org.id}, 'New', true)`.execute(
        db,
      ),
    );
  const { asMember } = server.database;
  let added: Promise<unknown> | undefined;
  const spy = vi.spyOn(server.database, 'asMember').mockImplementation((member, work) => {
    if (added) return added.then(() => asMember(member, work));
    const first = asMember(member, work);
    added = first.then(addDepot);
    return first;
  });
  onTestFinished(() => spy.mockRestore());

  const { groups } = succeeded(await org.manager.call<Fairness>('GET', '/stats/fairness'));

  expect(groups.map(({ count }) => count).sort()).toEqual([1, 2]);
});
