import type { AlertPage } from '@vehicle-cases/domain';
import { afterAll, expect, test } from 'vitest';
import { act } from '../../../test-support/cases';
import { startUpgradedServer } from '../../../test-support/release-0.1.0/server';
import { allChanges, get, settledCheckpoint, verify } from './helpers';

const server = await startUpgradedServer();
afterAll(() => server.close());

test('the existing record goes in first, alerts do not wait for it, and it is sound all the while', async () => {
  const { admin, handler, reporter } = server.people;
  const existing = await server.database.asOwner((db) =>
    db.selectFrom('case_events').select('seq').where('org_id', '=', admin.org_id).execute(),
  );
  const [own] = (await get<{ items: { id: string; updated_at: string }[] }>(reporter, '/cases')).items;
  await act(handler, own!, 'comment', { text: 'Has passed the worker' });
  await server.app.worker.runUntilIdle('entries');
  const commented = await act(handler, own!, 'comment', { text: 'Still waits for the worker' });

  expect((await get<AlertPage>(reporter, '/alerts')).items).toMatchObject([{ kind: 'comment' }]);
  expect(await get(admin, '/audit/checkpoint')).toMatchObject({ size: 0 });
  expect((await verify(server)).faults).toEqual([]);

  await server.app.worker.runUntilIdle('ledger_backfill');
  const checkpoint = await settledCheckpoint(server, admin);
  const changes = await allChanges(admin);
  expect(changes).toHaveLength(existing.length + 2);
  expect(changes.slice(-2)).toMatchObject(
    [1, 0].map((back) => ({ case_id: own!.id, seq: commented.last_seq - back })),
  );
  expect((await verify(server)).faults).toEqual([]);
  expect((await verify(server, checkpoint)).faults).toEqual([]);
  expect(
    await server.database.asOwner((db) => db.selectFrom('ledger_backfills').selectAll().execute()),
  ).toEqual([]);
});
