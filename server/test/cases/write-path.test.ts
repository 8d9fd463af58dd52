import { randomUUID } from 'node:crypto';
import { appendEvents, type CaseState } from '@vehicle-cases/domain';
import { afterAll, expect, test } from 'vitest';
import { act, readCase, reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { readCase as readInTransaction } from '../../src/cases/detail';
import { listCases } from '../../src/cases/list';
import { receiptFor } from '../../src/cases/receipts';
import { eventContext, lockCase, saveChange } from '../../src/cases/store';

const server = await startServer();
const org = await makeOrganisation(server);
const caller = {
  ...org.handler,
  time_zone: org.time_zone,
  sla: { critical: 4, high: 24, medium: 72, low: 168, opening_hours_for: [] },
};
afterAll(() => server.close());

/** Writes two comments, with reads awaited before, between and after them. */
async function commentTwice(id, { failAtEnd = false, alter = {} as Partial<CaseState> }) {
  const notices = [];
  const feed = { publish: (notice) => notices.push(notice) };
  const now = server.clock.now();
  const error = await server.database
    .asMember(caller, async (db) => {
      for (const text of ['First', 'Second']) {
        const state = await lockCase(db, caller, id);
        await readInTransaction(db, caller, id, now);
        await listCases(db, caller, {}, now);
        const change = appendEvents(state, [{ type: 'comment', text }], eventContext(caller, now));
        saveChange(
          db,
          feed,
          { ...change, state: { ...change.state, ...alter } },
          receiptFor(caller, randomUUID(), text),
        );
        expect((await readInTransaction(db, caller, id, now)).events.at(-1).text).toBe(text);
      }
      expect(notices).toEqual([]);
      if (failAtEnd) throw new Error('Failed at the end');
    })
    .catch((failure) => failure.message);
  const rows = (table) =>
    server.database.asOwner((db) => db.selectFrom(table).selectAll().where('case_id', '=', id).execute());
  return {
    error,
    notices: notices.length,
    last_seq: (await readCase(org.handler, { id })).last_seq,
    events: (await rows('case_events')).length,
    receipts: (await rows('action_receipts')).length,
  };
}

test('a write with awaited reads in its middle commits whole', async () => {
  const { id } = await reportCase(org);
  expect(await commentTwice(id, {})).toEqual({
    error: undefined,
    notices: 2,
    last_seq: 3,
    events: 3,
    receipts: 2,
  });
});

test('or not at all', async () => {
  const { id } = await reportCase(org);
  const untouched = { notices: 0, last_seq: 1, events: 1, receipts: 0 };
  expect(await commentTwice(id, { failAtEnd: true })).toEqual({ error: 'Failed at the end', ...untouched });
});

test('a changed column is never dropped in silence', async () => {
  const { id } = await reportCase(org);
  const outcome = await commentTwice(id, { alter: { description: 'Nothing happened' } });
  expect(outcome).toMatchObject({ error: expect.stringContaining('permission denied'), events: 1 });
});

test('every event and admin change leaves a pending entry in its own transaction', async () => {
  const own = await makeOrganisation(server);
  const taken = await act(own.handler, await reportCase(own), 'take');
  await own.admin.call('POST', '/depots', { name: 'West' });
  const pending = await server.database.asOwner((db) =>
    db.selectFrom('pending_entries').selectAll().where('org_id', '=', own.id).orderBy('id').execute(),
  );
  expect(pending.slice(-5)).toMatchObject([
    ...[1, 2, 3].map((seq) => ({ kind: 'event', case_id: taken.id, seq })),
    { kind: 'name', entry_id: expect.any(String) },
    { kind: 'admin_log', entry_id: expect.any(String) },
  ]);
});
