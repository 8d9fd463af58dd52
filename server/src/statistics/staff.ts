import type { Language, StaffFigures, StaffRow } from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import { activeStaff } from '../cases/columns';
import type { Db, MemberDatabase } from '../db/database';
import { runPlanned } from '../db/prepared';
import { countEachFlag } from './measures';
import type { Scope } from './scope';

/** One number of one member's row, named by its field or its flag. */
interface Cell {
  member_id: string;
  figure: string;
  count: number;
}

/** Each member who serves the level or has a figure at it, in order of name. */
export async function readStaff(
  database: MemberDatabase,
  scope: Scope,
  language: Language,
): Promise<StaffFigures> {
  const count = (query: RawBuilder<Cell>): Promise<Cell[]> =>
    database.asMember(scope.caller, (db) => runPlanned(db, query));
  const cells = (await Promise.all(cellQueries(scope).map(count))).flat();
  const counts = new Map(cells.map((cell) => [`${cell.member_id} ${cell.figure}`, cell.count]));
  const counted = [...new Set(cells.map(({ member_id }) => member_id))];
  const members = await database.asMember(scope.caller, (db) => listMembers(db, scope, counted));
  const { compare } = new Intl.Collator(language);
  const items = members
    .sort((a, b) => compare(a.name, b.name))
    .map(({ member_id, name }): StaffRow => {
      const of = (figure: string): number => counts.get(`${member_id} ${figure}`) ?? 0;
      return {
        member_id,
        name,
        open: of('open'),
        taken: of('taken'),
        resolved: of('resolved'),
        rejected: of('rejected'),
        flags: countEachFlag(of),
      };
    });
  return { ...scope.period, items };
}

/** Each is a pass over an index of its own, and gets a connection. */
function cellQueries({ atLevel, counted, closed, inPeriod, start, end }: Scope): RawBuilder<Cell>[] {
  return [
    sql`select taken_by as member_id, 'taken' as figure, count(*) from cases c
      where ${counted} and taken_by is not null and ${inPeriod('first_assigned_at')} group by 1`,
    sql`select closed_by as member_id, status as figure, count(*) from cases c where ${closed} group by 1, 2`,
    sql`select assignee_id as member_id, 'open' as figure, count(*) from cases c
      where ${atLevel} and closed_at is null and assignee_id is not null group by 1`,
    // The times are compared as text, and the list is opened in SELECT: both are quicker. The planner takes each
    // list to hold 100 flags, and without OFFSET would start parallel workers for them.
    sql`select raised ->> 'member_id' as member_id, raised ->> 'flag' as figure, count(*) from (
        select jsonb_array_elements(raised_flags) as raised from (
          select raised_flags from cases c
          where ${counted} and last_flagged_at >= ${start} and created_at < ${end} offset 0
        ) flagged
      ) flags
      where raised ->> 'raised_at' >= ${start} collate "C" and raised ->> 'raised_at' < ${end} collate "C"
      group by 1, 2`,
  ];
}

function listMembers(
  db: Db,
  { caller, query }: Scope,
  counted: string[],
): Promise<Pick<StaffRow, 'member_id' | 'name'>[]> {
  const servesLevel = {
    organisation: sql`true`,
    depot: sql`m.depot_id = ${query.id}`,
    vehicle: sql`false`,
  }[query.level ?? 'organisation'];
  return runPlanned(
    db,
    sql`select id as member_id, display_name as name from members m
      where org_id = ${caller.org_id} and not is_key and (id = any(${counted}::uuid[]) or ${activeStaff('m')} and ${servesLevel})
      order by id`,
  );
}
