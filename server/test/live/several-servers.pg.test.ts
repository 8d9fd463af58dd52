import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { succeeded } from '../../../test-support/call';
import { reportCase } from '../../../test-support/cases';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startServer, type TestServer } from '../../../test-support/server';
import { soon, watch } from './watch';

let first: TestServer;
let second: TestServer;
let org: TestOrganisation;
beforeAll(async () => {
  first = await startServer();
  second = await startServer({ beside: first });
});
afterAll(() => second.close().then(first.close));
beforeEach(async () => {
  org = await makeOrganisation(first);
});

test('a change on one server reaches more streams on another than the database has connections', async () => {
  const people = await Promise.all(Array.from({ length: 30 }, () => org.addPerson('handler')));
  const streams = await Promise.all(people.map((person) => watch(second, person)));
  const { id, updated_at } = await reportCase(org);
  for (const stream of streams) await soon(() => expect(stream.cases()).toMatchObject([{ id, updated_at }]));
});

test('a sign-out, a new role and a deactivation on one server end streams on another', async () => {
  const streams = await Promise.all(
    [org.reporter, org.handler, org.manager, org.admin].map((person) => watch(second, person)),
  );
  succeeded(await org.reporter.call('POST', '/auth/sign-out'));
  succeeded(await org.admin.call('PATCH', `/members/${org.handler.id}`, { role: 'reporter' }));
  succeeded(await org.admin.call('PATCH', `/members/${org.manager.id}`, { active: false }));
  await soon(() => expect(streams.map((stream) => stream.ended)).toEqual([true, true, true, false]));
});

test('after a lost listener, a stream is told of the gap and goes on, unless it lost its access meanwhile', async () => {
  const [stream, demoted] = [await watch(second, org.manager), await watch(second, org.handler)];
  await first.database.asOwner(async (db) => {
    await db.updateTable('members').set({ role: 'reporter' }).where('id', '=', org.handler.id).execute();
  });
  // A listener's last statement is its LISTEN, or the empty SELECT that checks its link.
  const { rows } = await first.database.asOwner((db) =>
    sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and (query like 'listen %' or query = 'select')`.execute(db),
  );
  expect(rows).toHaveLength(2);

  await soon(() => expect(stream.text).toContain('event: gap\ndata: {}\n\n'));
  await soon(() => expect(demoted.ended).toBe(true));
  const { id, updated_at } = await reportCase(org);
  await soon(() => expect(stream.cases()).toMatchObject([{ id, updated_at }]));
});
