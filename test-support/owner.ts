// What the database's owner can do to the record, and no member can.
import { foldText, replay, type CaseEvent } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../server/src/db/database';
import { trigramBits } from '../server/src/db/trigram-bits';
import { appendEntries } from '../server/src/ledger/append';
import { chain } from '../server/test/audit/published-form';
import type { TestServer } from './server';

const GUARDED = [
  'cases',
  'case_events',
  'case_notes',
  'photos',
  'admin_log',
  'name_history',
  'ledger_entries',
];

type Server = Pick<TestServer, 'database'>;

/** With the triggers off. */
export function alter(server: Server, change: string | ((db: Db) => Promise<unknown>)): Promise<void> {
  const triggers = (db: Db, state: string) =>
    sql.raw(GUARDED.map((table) => `alter table ${table} ${state} trigger user`).join(';')).execute(db);
  return server.database.asOwner(async (db) => {
    await triggers(db, 'disable');
    await (typeof change === 'string' ? sql.raw(change).execute(db) : change(db));
    await triggers(db, 'enable');
  });
}

/** Edits a case's events, makes all their hashes anew, and makes its row and its text for search agree. */
export function rewriteCase(
  server: Server,
  id: string,
  edit: (events: CaseEvent[]) => unknown,
): Promise<void> {
  return alter(server, async (db) => {
    const stored = db.selectFrom('case_events').selectAll().where('case_id', '=', id).orderBy('seq');
    const events = await stored.$castTo<CaseEvent>().execute();
    edit(events);
    for (const [place, hash] of chain(events).entries()) events[place]!.hash = hash;
    const replayed = replay(events)!;
    const folded = foldText(replayed.description);
    const state = { ...replayed, trigram_bits: trigramBits(folded) };
    const columns = sql.join(Object.keys(state).map((name) => sql.ref(name)));
    await sql`delete from case_events where case_id = ${id}`.execute(db);
    await sql`insert into case_events
      select * from json_populate_recordset(null::case_events, ${JSON.stringify(events)})`.execute(db);
    await sql`update cases set (${columns}) =
      (select ${columns} from json_populate_record(null::cases, ${JSON.stringify(state)})) where id = ${id}`.execute(
      db,
    );
    await sql`update case_texts set folded = ${folded}
      where org_id = ${state.org_id} and number = ${state.number}`.execute(db);
  });
}

/** Makes the ledger anew from the rows that are left, in its own order or backwards. */
export function rebuildLedger(server: Server, orgId: string, order: 'asc' | 'desc' = 'asc'): Promise<void> {
  return alter(server, async (db) => {
    const entries = await db
      .selectFrom('ledger_entries')
      .select(['kind', 'case_id', 'seq', 'entry_id'])
      .where('org_id', '=', orgId)
      .orderBy('position', order)
      .execute();
    await db.deleteFrom('ledger_entries').where('org_id', '=', orgId).execute();
    await appendEntries(db, orgId, entries);
  });
}
