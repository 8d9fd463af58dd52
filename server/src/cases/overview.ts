import {
  CLOSED_STATUSES,
  OLDEST_OPEN_COUNT,
  OPEN_STATUSES,
  type CaseQuery,
  type Overview,
  type Status,
} from '@vehicle-cases/domain';
import { localDate, periodEndingOn } from '@vehicle-cases/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import type { Caller } from '../platform/sessions';
import { filterCondition, openFlagCondition, type Condition } from './filters';
import { listCases } from './list';

const COUNTED_FLAGS = ['overdue', 'needs_triage', 'needs_owner'] as const;

/** Each number is counted with the conditions of the list that its tile opens. */
export async function readOverview(
  db: Db,
  caller: Caller,
  depot: string | undefined,
  now: Date,
): Promise<Overview> {
  const { from } = periodEndingOn(localDate(now, caller.time_zone), '30d');
  const open: CaseQuery = { depot, status: [...OPEN_STATUSES], sort: 'age' };
  const closed: CaseQuery = { depot, date: 'closed', from };
  const flags = COUNTED_FLAGS.map((flag) => [flag, openFlagCondition(flag, caller, now)] as const);

  const [{ overdue, needs_triage, needs_owner, ...openCounts }, closedCounts, oldest] = await Promise.all([
    count(db, filterCondition(caller, open, now), [...OPEN_STATUSES.map(inStatus), ...flags]),
    count(db, filterCondition(caller, closed, now), CLOSED_STATUSES.map(inStatus)),
    listCases(db, caller, open, now, OLDEST_OPEN_COUNT),
  ]);
  return {
    counts: { ...openCounts, ...closedCounts },
    closed_from: from,
    overdue,
    needs_triage,
    needs_owner,
    oldest_open: oldest.items,
  };
}

function inStatus<Name extends Status>(status: Name): readonly [Name, Condition] {
  return [status, sql`c.status = ${sql.lit(status)}`];
}

async function count<Name extends string>(
  db: Db,
  among: Condition,
  tiles: (readonly [Name, Condition])[],
): Promise<Record<Name, number>> {
  const columns = tiles.map(
    ([name, condition]) => sql`count(*) filter (where ${condition}) as ${sql.id(name)}`,
  );
  const [counts] = await runPlanned(
    db,
    sql<Record<Name, number>>`select ${sql.join(columns)} from cases c where ${among}`,
  );
  return counts!;
}
