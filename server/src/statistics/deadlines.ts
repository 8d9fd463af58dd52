import type { Stats } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { deadlineCondition } from '../cases/filters';
import type { Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import type { Scope } from './scope';

type Outcomes = Pick<Stats, 'met_count' | 'missed_count' | 'deadlines_met_percent' | 'duplicate_count'>;

/** How the cases reported in the period did against their deadlines, and how many were duplicates. */
export async function countDeadlines(db: Db, scope: Scope): Promise<Outcomes> {
  const [row] = await runPlanned(
    db,
    sql<Outcomes>`
      select *, 100 * met_count::float8 / nullif(met_count + missed_count, 0) as deadlines_met_percent from (
        select
          count(*) filter (where ${deadlineCondition('met', scope.now)}) as met_count,
          count(*) filter (where ${deadlineCondition('missed', scope.now)}) as missed_count,
          count(duplicate_of) as duplicate_count
        from cases c where ${scope.atLevel} and ${scope.inPeriod('c.created_at')}
      ) counts`,
  );
  return row!;
}
