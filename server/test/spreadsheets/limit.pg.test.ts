import { MAX_EXPORTED_CASES } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { alter } from '../../../test-support/owner';
import { startServer } from '../../../test-support/server';

test('an export of one case too many is refused, and one of the most cases begins', async () => {
  const server = await startServer();
  onTestFinished(() => server.close());
  const org = await makeOrganisation(server);
  await reportCase(org, { vehicle_id: org.vehicles[2].id });
  await reportCase(org);
  await alter(server, async (db) => {
    const { rows } = await sql<{ name: string }>`select attname as name from pg_attribute
      where attrelid = 'cases'::regclass and attnum > 0 and not attisdropped and attgenerated = ''
        and attname not in ('id', 'client_id', 'number')`.execute(db);
    const copied = sql.join(rows.map(({ name }) => sql.ref(name)));
    for (let first = 3; first <= MAX_EXPORTED_CASES + 1; first += 5000) {
      await sql`insert into cases (id, client_id, number, ${copied})
        select gen_random_uuid(), gen_random_uuid(), n, ${copied}
        from cases, generate_series(${first}::integer, ${Math.min(first + 4999, MAX_EXPORTED_CASES + 1)}::integer) n
        where number = 2`.execute(db);
    }
  });

  expect(await org.manager.call('GET', '/exports/cases.xlsx')).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('50,000') },
  });
  const headers = { Authorization: `Bearer ${org.manager.token}` };
  const most = await fetch(`${server.url}/exports/cases.xlsx?depot=${org.depots[0].id}`, { headers });
  expect(most.status).toBe(200);
  await most.body!.cancel();
});
