import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { act, reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer, type TestServer } from '../../../test-support/server';
import { Worker } from '../../src/platform/worker';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(() => server.app.worker.runUntilIdle());
afterAll(() => server.close());

function workerWith({ steps = [], timedJobs = [], warn = vi.fn() }) {
  const feed = { subscribe: () => () => {} };
  return new Worker({ database: server.database, feed, logger: { warn }, steps, timedJobs });
}

const pendingIn = (org) =>
  server.database.asOwner((db) =>
    db.selectFrom('pending_entries').selectAll().where('org_id', '=', org.id).execute(),
  );

test('two workers hand each entry to the steps once, in the order of its case, over several batches', async () => {
  const org = await makeOrganisation(server);
  await server.app.worker.runUntilIdle();
  const { id } = await act(org.handler, await reportCase(org), 'take');
  await server.database.asOwner((db) =>
    sql`insert into pending_entries (org_id, kind, case_id, seq)
      select ${org.id}, 'event', ${id}, generate_series(4, 700)`.execute(db),
  );
  const seen = [];
  const steps = [async (_db, _orgId, entries) => void seen.push(...entries.map(({ seq }) => seq))];
  await Promise.all([workerWith({ steps }).runUntilIdle(), workerWith({ steps }).runUntilIdle()]);
  expect(seen).toEqual(Array.from({ length: 700 }, (_, place) => place + 1));
  expect(await pendingIn(org)).toEqual([]);
});

test("an organisation waits for one batch of another's backlog, and no more", async () => {
  const [busy, other] = [await makeOrganisation(server), await makeOrganisation(server)];
  await server.app.worker.runUntilIdle();
  const [backlog, single] = [await reportCase(busy), await reportCase(other)];
  await server.database.asOwner((db) =>
    sql`insert into pending_entries (org_id, kind, case_id, seq)
      select ${busy.id}, 'event', ${backlog.id}, generate_series(2, 1000)`.execute(db),
  );
  const turns = [];
  await workerWith({
    steps: [async (_db, _orgId, [{ case_id }]) => void turns.push(case_id)],
  }).runUntilIdle();
  expect(turns).toHaveLength(6);
  expect(turns.slice(0, 2)).toContain(single.id);
});

test("a step that fails keeps its organisation's entries, and other organisations are served", async () => {
  const orgs = [
    await makeOrganisation(server),
    await makeOrganisation(server),
    await makeOrganisation(server),
  ];
  await server.app.worker.runUntilIdle();
  for (const org of orgs) await reportCase(org);
  async function step(_db, orgId) {
    if (orgId === orgs[1].id) throw new Error('no luck');
  }
  await expect(workerWith({ steps: [step] }).runUntilIdle()).rejects.toThrow('no luck');
  expect((await Promise.all(orgs.map(pendingIn))).map(({ length }) => length)).toEqual([0, 1, 0]);
});

test.each([
  ['throws', () => Promise.reject(new Error('no luck'))],
  ['fails at the commit', (db) => db.enqueue(sql`select 'no luck'::integer`)],
])('a case on which a step %s holds up no other, and is handled in order once it can be', async (_, fail) => {
  const org = await makeOrganisation(server);
  await server.app.worker.runUntilIdle();
  const [, bad] = [await reportCase(org), await reportCase(org), await reportCase(org)];
  let isMended = false;
  const handled = [];
  async function step(db, _orgId, entries) {
    db.afterCommit(() => handled.push(...entries));
    if (!isMended && entries.some(({ case_id, seq }) => case_id === bad.id && seq === 1)) await fail(db);
  }
  const worker = workerWith({ steps: [step] });
  await expect(worker.runUntilIdle()).rejects.toThrow('no luck');
  await act(org.reporter, bad, 'comment', { text: 'Any news?' });
  await reportCase(org);
  await expect(worker.runUntilIdle()).rejects.toThrow(new RegExp(`${bad.id}.*no luck`));
  expect(handled).toHaveLength(3);
  expect(await pendingIn(org)).toMatchObject([{ case_id: bad.id }, { case_id: bad.id }]);

  isMended = true;
  await vi.waitFor(() => worker.runUntilIdle().then(() => expect(handled).toHaveLength(5)), 30_000);
  expect(handled.slice(3)).toMatchObject([1, 2].map((seq) => ({ case_id: bad.id, seq })));
});

test('a job that hangs or fails holds up no other, logs once, and is told to stop', async () => {
  const warn = vi.fn();
  const failing = vi.fn().mockRejectedValue(new Error('down'));
  const hanging = (stopping) => new Promise((resolve) => stopping.addEventListener('abort', () => resolve()));
  const timedJobs = [hanging, failing].map((run) => ({ name: 'sample', everyMs: 1, run }));
  const worker = workerWith({ timedJobs, warn });
  worker.start();
  const org = await makeOrganisation(server);
  await reportCase(org);
  await vi.waitFor(async () => expect(await pendingIn(org)).toEqual([]), { timeout: 30_000 });
  await vi.waitFor(() => expect(failing.mock.calls.length).toBeGreaterThan(2), { timeout: 30_000 });
  await worker.stop();
  expect(warn).toHaveBeenCalledTimes(1);
});

test('/health names a worker that has fallen behind, and still answers 200', async () => {
  await reportCase(await makeOrganisation(server));
  expect((await server.call('GET', '/health')).body).toEqual({ status: 'ok', trial: false });
  await server.database.asOwner((db) =>
    sql`update pending_entries set queued_at = queued_at - interval '31 seconds'`.execute(db),
  );
  expect(await server.call('GET', '/health')).toMatchObject({ status: 200, body: { behind: ['entries'] } });
  await server.app.worker.runUntilIdle();
  expect((await server.call('GET', '/health')).body).not.toHaveProperty('behind');
});
