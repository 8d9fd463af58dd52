import { randomUUID } from 'node:crypto';
import {
  canSeeCase,
  foldCase,
  refusal,
  type Actor,
  type CaseEvent,
  type CaseState,
  type Change,
  type Pen,
} from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { runPrepared } from '../db/prepared';
import { CHAIN_COLUMNS, HANDLING_COLUMNS } from '../db/row-security';
import { refuse } from '../platform/errors';
import type { Notice } from '../platform/feed';
import { sha256 } from '../platform/hash';
import type { Caller } from '../platform/sessions';
import { columnList, STATE_COLUMNS } from './columns';

const STATE = columnList(STATE_COLUMNS);
const CHAIN = columnList(CHAIN_COLUMNS);
const CHAIN_AND_HANDLING = columnList([...CHAIN_COLUMNS, ...HANDLING_COLUMNS]);

/** The case as it now is, locked until the transaction ends. One that the caller may not see is not found. */
export async function lockCase(db: Db, caller: Caller, id: string): Promise<CaseState> {
  const [state] = await runPrepared(
    db,
    sql<CaseState>`select ${STATE} from cases where id = ${id} and org_id = ${caller.org_id} for no key update`,
  );
  return state && canSeeCase(caller, state) ? state : refuse(refusal('not_found'));
}

/** Read the clock after taking the lock, so that a case's events are in the order of their times. */
export function penFor({ id, role }: Actor, now: Date): Pen {
  return { actor: { id, role }, now, newId: randomUUID, sha256 };
}

/** Writes a change to a locked case. */
export async function saveChange(db: Db, { state, events }: Change): Promise<void> {
  if (events.length === 0) return;
  // The database lets a reporter set only the columns that a comment or a photo changes.
  const onlyAdds = events.every(({ type }) => type === 'comment' || type === 'photo_added');
  const columns = onlyAdds ? CHAIN : CHAIN_AND_HANDLING;
  await runPrepared(
    db,
    sql`with changed as (
        update cases
        set (${columns}) = (select ${columns} from json_populate_record(null::cases, ${JSON.stringify(state)}))
        where id = ${state.id} and org_id = ${state.org_id}
      ) ${insertEvents(events)}`,
  );
}

export async function saveNewCase(db: Db, { state, events }: Change): Promise<void> {
  await Promise.all([
    runPrepared(
      db,
      sql`with searchable as (
          insert into case_texts (org_id, reporter_id, number, folded)
          values (${state.org_id}, ${state.reporter_id}, ${state.number}, ${foldCase(state.description)})
        )
        insert into cases (${STATE})
        select ${STATE} from json_populate_record(null::cases, ${JSON.stringify(state)})`,
    ),
    // A statement of its own, since row security lets a reporter add events only to a case that is there.
    runPrepared(db, insertEvents(events)),
  ]);
}

/** For the change feed, once the transaction has committed. */
export function caseNotice({
  id,
  org_id,
  reporter_id,
  updated_at,
}: Pick<CaseState, 'id' | 'org_id' | 'reporter_id' | 'updated_at'>): Notice {
  return { type: 'case', id, org_id, reporter_id, updated_at };
}

function insertEvents(events: CaseEvent[]): RawBuilder<unknown> {
  return sql`insert into case_events select * from json_populate_recordset(null::case_events, ${JSON.stringify(events)})`;
}
