import {
  CLOSED_STATUSES,
  OLDEST_OPEN_COUNT,
  OPEN_STATUSES,
  type CaseQuery,
  type Overview,
  type Status,
} from '@vehicle-cases/domain';
import { localDate, periodEndingOn } from '@vehicle-cases/domain/calendar';
import { sql, type RawBuilder } from 'kysely';
import type { Db, MemberDatabase } from '../db/database';
import { runPlanned } from '../db/prepared';
import type { Caller } from '../platform/sessions';
import { filterCondition, openFlagCondition, type Condition } from './filters';
import { listCases } from './list';

/** A field of the answer, and the expression that gives it. */
type Tile<Name> = readonly [Name, RawBuilder<unknown>];

/** Each number is counted with the conditions of the list that its tile opens. */
export async function readOverview(
  database: MemberDatabase,
  caller: Caller,
  depot: string | undefined,
  now: Date,
): Promise<Overview> {
  const { from } = periodEndingOn(localDate(now, caller.time_zone), '30d');
  const open: CaseQuery = { depot, status: [...OPEN_STATUSES], sort: 'age' };
  const among = (query: CaseQuery): Condition => filterCondition(caller, query, now);
  const flags = (['overdue', 'needs_triage', 'stalled'] as const).map((flag) =>
    countWhere(flag, openFlagCondition(flag, caller, now)),
  );
  // Part of the statement that counts the rejected cases, since it is taken from their number.
  const duplicateCount = sql`(select count(*) from cases c where ${among({ depot, date: 'closed', from, duplicate: true })})`;

  // The pass over every open case gets a connection of its own. The rest is as much work again, and gets two.
  const [
    { overdue, needs_triage, stalled, ...openCounts },
    [{ duplicates, ...closed }, oldest],
    [{ needs_owner }, off_road],
  ] = await Promise.all([
    database.asMember(caller, (db) => count(db, among(open), [...OPEN_STATUSES.map(inStatus), ...flags])),
    database.asMember(caller, (db) =>
      Promise.all([
        count(db, among({ depot, date: 'closed', from }), [
          ...CLOSED_STATUSES.map(inStatus),
          ['duplicates', duplicateCount],
        ]),
        listCases(db, caller, open, now, OLDEST_OPEN_COUNT),
      ]),
    ),
    database.asMember(caller, (db) =>
      Promise.all([
        count(db, among({ depot, flag: 'needs_owner' }), [['needs_owner', sql`count(*)`]]),
        countOffRoad(db, caller, depot),
      ]),
    ),
  ]);
  return {
    counts: { ...openCounts, ...closed, rejected: closed.rejected - duplicates },
    closed_from: from,
    overdue,
    needs_triage,
    needs_owner,
    stalled,
    duplicates,
    off_road,
    oldest_open: oldest.items,
  };
}

/** By the depot that the vehicle belongs to now, as the list of vehicles goes. */
async function countOffRoad(db: Db, { org_id }: Caller, depot: string | undefined): Promise<number> {
  const among = depot
    ? sql`array(select id from vehicles where org_id = ${org_id} and depot_id = ${depot})`
    : sql``;
  const [row] = await runPlanned(
    db,
    sql<{ count: number }>`select count(*) from off_road_vehicles(${among})`,
  );
  return row!.count;
}

function inStatus<Name extends Status>(status: Name): Tile<Name> {
  return countWhere(status, sql`c.status = ${sql.lit(status)}`);
}

function countWhere<Name extends string>(name: Name, condition: Condition): Tile<Name> {
  return [name, sql`count(*) filter (where ${condition})`];
}

async function count<Name extends string>(
  db: Db,
  among: Condition,
  tiles: Tile<Name>[],
): Promise<Record<Name, number>> {
  const columns = tiles.map(([name, value]) => sql`${value} as ${sql.id(name)}`);
  const [counts] = await runPlanned(
    db,
    sql<Record<Name, number>>`select ${sql.join(columns)} from cases c where ${among}`,
  );
  return counts!;
}
