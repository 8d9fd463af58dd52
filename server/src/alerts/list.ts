import { idField, PAGE_SIZE, type AlertPage } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/database';
import { runPrepared } from '../db/prepared';
import { pageOf, readCursor } from '../platform/cursor';
import type { Caller } from '../platform/sessions';

const keySchema = z.tuple([z.iso.datetime({ precision: 3 }).regex(/^[1-9]/), idField]);

/** Newest first. The cursor names an alert and not its `position`, which counts everyone's alerts. */
export async function listAlerts(db: Db, caller: Caller, cursor: string | undefined): Promise<AlertPage> {
  const after = readCursor(cursor, keySchema);
  const rest =
    after &&
    sql`and (created_at, position) < (${after[0]}, coalesce((select position from alerts where id = ${after[1]}), 0))`;
  const [rows, [counted]] = await Promise.all([
    runPrepared(
      db,
      sql<AlertPage['items'][number]>`
        select id, kind, case_id, outcome, count, created_at, read_at is not null as read,
          (select number from cases where id = case_id) as case_number,
          (select registration from vehicles where id = alerts.vehicle_id) as registration
        from alerts where member_id = ${caller.id} ${rest ?? sql``}
        order by created_at desc, position desc limit ${sql.lit(PAGE_SIZE + 1)}`,
    ),
    runPrepared(
      db,
      sql<{ unread: number }>`
        select count(*) as unread from alerts where member_id = ${caller.id} and read_at is null`,
    ),
  ]);
  return { ...pageOf(rows, PAGE_SIZE, ({ created_at, id }) => [created_at, id]), unread: counted!.unread };
}

/** Whether there was anything to read. It locks in the order in which the worker does. */
export async function markRead(db: Db, caller: Caller, caseId: string | null, now: Date): Promise<boolean> {
  const unread = db
    .selectFrom('alerts')
    .select('id')
    .where('member_id', '=', caller.id)
    .where('read_at', 'is', null)
    .$if(caseId !== null, (query) => query.where('case_id', '=', caseId))
    .orderBy('id')
    .forNoKeyUpdate();
  const { numUpdatedRows } = await db
    .updateTable('alerts')
    .set({ read_at: now.toISOString() })
    .where('id', 'in', unread)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
