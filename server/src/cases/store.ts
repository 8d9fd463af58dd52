import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  canSeeCase,
  foldText,
  listingsOf,
  refusal,
  type Actor,
  type CaseEvent,
  type CaseState,
  type Change,
  type EventContext,
} from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import { MEMBER_COLUMNS, STAFF_COLUMNS, STATE_COLUMNS } from '../db/case-columns';
import type { Db } from '../db/database';
import { runPrepared } from '../db/prepared';
import { trigramBits } from '../db/trigram-bits';
import { refuse } from '../platform/errors';
import type { ChangeFeed } from '../platform/feed';
import { sha256 } from '../platform/hash';
import type { Caller } from '../platform/sessions';
import { columnList, STATE } from './columns';
import { insertReceipt, type Receipt } from './receipts';

/** The case as it now is, locked until the transaction ends. One that the caller may not see is not found. */
export async function lockCase(
  db: Db,
  caller: Pick<Caller, 'id' | 'org_id' | 'role'>,
  id: string,
): Promise<CaseState> {
  const [state] = await runPrepared(
    db,
    sql<CaseState>`select ${STATE} from cases where id = ${id} and org_id = ${caller.org_id} for no key update`,
  );
  return state && canSeeCase(caller, state) ? state : refuse(refusal('not_found'));
}

/** Take the time from `timeAfterEvents`, so that a case's events are in the order of their times. */
export function eventContext({ id, role, is_key }: Actor, now: Date): EventContext {
  return { actor: { id, role, is_key }, now, newId: randomUUID, sha256 };
}

/**
 * The one way to change a case, which must be new or locked. In the caller's transaction it writes the row, the
 * events, a pending entry for each, and the retry receipt. The streams are told when that transaction commits.
 */
export function saveChange(
  db: Db,
  feed: Pick<ChangeFeed, 'publish'>,
  { before, state, events }: Change,
  receipt?: Receipt | null,
): void {
  if (events.length === 0) return;
  // A statement of its own, since row security lets a reporter add events only to a case that is there.
  if (!before) db.enqueue(insertCases([state]));
  const writes = [
    ...(before ? [sql`changed as (${updateCase(before, state)})`] : []),
    ...(before && before.description !== state.description
      ? [sql`searchable as (${updateText(state)})`]
      : []),
    ...(receipt ? [sql`receipt as (${insertReceipt(receipt, state)})`] : []),
    sql`pending as (${insertPending(state, events)})`,
  ];
  db.enqueue(sql`with ${sql.join(writes)} ${insertEvents(events)}`);
  const { id, org_id, reporter_id, updated_at } = state;
  const listings = listingsOf(before, state);
  db.afterCommit(() => feed.publish({ type: 'case', id, org_id, reporter_id, updated_at, listings }));
  for (const vehicleId of vehiclesAffected(before, state)) {
    db.afterCommit(() => feed.publish({ type: 'vehicle', id: vehicleId, org_id }));
  }
}

/** The vehicles on which a hold began, ended or moved. */
function vehiclesAffected(before: CaseState | null, state: CaseState): Set<string> {
  const isSame = before?.off_road_since === state.off_road_since && before.vehicle_id === state.vehicle_id;
  const holding = isSame ? [] : [before, state].filter((version) => version?.off_road_since);
  return new Set(holding.map((version) => version!.vehicle_id));
}

function updateText({ org_id, number, description }: CaseState): RawBuilder<unknown> {
  return sql`update case_texts set folded = ${foldText(description)} where org_id = ${org_id} and number = ${number}`;
}

/** The rows and their texts for the search. Outside this file, this and `insertEvents` are only for seeding. */
export function insertCases(states: CaseState[]): RawBuilder<unknown> {
  const texts = states.map(({ org_id, reporter_id, number, description }) => {
    return { org_id, reporter_id, number, folded: foldText(description) };
  });
  return sql`with searchable as (
      insert into case_texts select * from json_populate_recordset(null::case_texts, ${JSON.stringify(texts)})
    )
    insert into cases (${STATE}, trigram_bits)
    select ${STATE}, trigram_bits from json_populate_recordset(null::cases, ${JSON.stringify(states.map(withBits))})`;
}

function withBits(state: CaseState): CaseState & { trigram_bits: string } {
  return { ...state, trigram_bits: trigramBits(foldText(state.description)) };
}

/** Writes every column that differs. The database refuses one that the member may not change. */
function updateCase(before: CaseState, state: CaseState): RawBuilder<unknown> {
  const changed = STATE_COLUMNS.filter(
    (name) => before[name] !== state[name] && !isDeepStrictEqual(before[name], state[name]),
  );
  // Two fixed lists serve nearly every change, which keeps the prepared statements few.
  const fixed = [MEMBER_COLUMNS, STAFF_COLUMNS].find((list) => changed.every((name) => list.includes(name)));
  const columns = columnList(fixed ?? [...changed, 'trigram_bits']);
  const values = fixed ? Object.fromEntries(changed.map((name) => [name, state[name]])) : withBits(state);
  return sql`update cases
    set (${columns}) = (select ${columns} from json_populate_record(cases, ${JSON.stringify(values)}))
    where id = ${state.id} and org_id = ${state.org_id}`;
}

function insertPending({ org_id, id }: CaseState, events: CaseEvent[]): RawBuilder<unknown> {
  return sql`insert into pending_entries (org_id, kind, case_id, seq)
    select ${org_id}, 'event', ${id}, unnest(${events.map(({ seq }) => seq)}::integer[])`;
}

export function insertEvents(events: CaseEvent[]): RawBuilder<unknown> {
  return sql`insert into case_events select * from json_populate_recordset(null::case_events, ${JSON.stringify(events)})`;
}
