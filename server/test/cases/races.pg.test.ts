import { randomUUID } from 'node:crypto';
import type { FullCase } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { act, readCase, reportCase, sampleReport, tryAction } from '../../../test-support/cases';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { caseIn, listed, numbers, oneTo } from './helpers';

const server = await startServer();
let org: TestOrganisation;
beforeEach(async () => {
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

function together<T>(count: number, work: (place: number) => Promise<T>): Promise<T[]> {
  return Promise.all(oneTo(count).map(work));
}

function statuses(answers: { status: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test('50 simultaneous Takes have one winner and 49 conflicts', async () => {
  const handlers = await together(50, () => org.addPerson('handler'));
  const reported = await reportCase(org);
  const answers = await Promise.all(handlers.map((handler) => tryAction(handler, reported, 'take')));
  const winner = handlers[answers.findIndex(({ status }) => status === 200)];

  expect(statuses(answers)).toEqual({ 200: 1, 409: 49 });
  expect(await readCase(org.admin, reported)).toMatchObject({ assignee_id: winner?.id, last_seq: 3 });
});

test('50 simultaneous reports are numbered 1 to 50', async () => {
  const reported = await together(50, () => reportCase(org));
  expect(reported.map(({ number }) => number).sort((a, b) => a - b)).toEqual(oneTo(50));
});

test('50 copies of one report make one case and leave no gap', async () => {
  const report = sampleReport(org);
  const answers = await together(50, () => org.reporter.call('POST', '/cases', report));
  await reportCase(org);

  expect(statuses(answers)).toEqual({ 200: 49, 201: 1 });
  expect(await numbers(org.admin)).toEqual([1, 2]);
});

test('50 simultaneous comments all join one chain', async () => {
  const reported = await reportCase(org);
  const answers = await together(50, (place) =>
    act(org.reporter, reported, 'comment', { text: `No. ${place}` }),
  );

  expect(new Set(answers.map(({ updated_at }) => updated_at)).size).toBe(50);
  expect((await readCase(org.admin, reported)).events.map(({ seq }) => seq)).toEqual(oneTo(51));
});

test('20 copies of one action, or of one Take next, each happen once', async () => {
  const [first] = [await reportCase(org), await reportCase(org), await reportCase(org)];
  const [takeId, nextId] = [randomUUID(), randomUUID()];
  const takes = await together(20, () => tryAction(org.handler, first, 'take', { client_id: takeId }));
  const nexts = await together(20, () => org.handler.call('POST', '/cases/take-next', { client_id: nextId }));

  expect(takes.map(({ body }) => body.last_seq)).toEqual(Array(20).fill(3));
  expect(nexts.map(({ body }) => body.number)).toEqual(Array(20).fill(2));
  expect(await numbers(org.admin, 'status=new')).toEqual([3]);
});

test('20 handlers pressing Take next together get the first 20 cases, one each, and none is flagged', async () => {
  const severities = ['low', null, 'critical', 'medium', 'high'] as const;
  for (const place of oneTo(30)) await caseIn(org, 'new', severities[place % 5], org.manager);
  const queue = await numbers(org.admin);
  const handlers = await together(20, () => org.addPerson('handler'));
  await Promise.all(handlers.map((handler) => handler.call('POST', '/cases/take-next')));
  const taken = await listed(org.admin, 'status=assigned');

  expect(taken.map(({ number }) => number)).toEqual(queue.slice(0, 20));
  expect(taken.map(({ assignee_id }) => assignee_id).sort()).toEqual(handlers.map(({ id }) => id).sort());
  expect(taken.flatMap(({ flags }) => flags)).toEqual([]);
});

test('Take next waits for a first case that is locked, and does not pass it over', async () => {
  const [first] = [await reportCase(org), await reportCase(org)];
  const { pending } = await server.database.asOwner(async (db) => {
    await db.selectFrom('cases').select('id').where('id', '=', first.id).forNoKeyUpdate().execute();
    const pending = org.handler.call<FullCase>('POST', '/cases/take-next');
    const waiters = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await vi.waitUntil(async () => (await waiters.execute(db)).rows.length > 0, { timeout: 30_000 });
    return { pending };
  });
  expect((await pending).body.number).toBe(1);
});
