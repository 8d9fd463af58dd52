import type { Changes, ChangesQuery } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPrepared } from '../db/prepared';

const DEFAULT_LIMIT = 500;

/** Positions are given out under one lock and committed in their order, so none can appear behind a reader. */
export async function listChanges(db: Db, orgId: string, query: ChangesQuery): Promise<Changes> {
  const { after = 0, limit = DEFAULT_LIMIT } = query;
  const items = await runPrepared(
    db,
    sql<Changes['items'][number]>`
      select position, case_id, seq, type from ledger_entries entry,
        lateral (select type from case_events where case_id = entry.case_id and seq = entry.seq limit 1) event
      where org_id = ${orgId} and position > ${after} and kind = 'event'
      order by position limit ${limit}`,
  );
  return { items, next: items.at(-1)?.position ?? after };
}
