import type { Stats } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import { medianSeconds, msUntil, ROOM_TO_SORT } from './measures';
import type { Scope } from './scope';

type Resolving = Pick<Stats, 'resolved_count' | 'median_resolve_seconds' | 'within_sla_percent'>;

const MS_OPEN = sql<number>`${msUntil('closed_at')} - closed_ms`;

/** Measures the cases that are resolved now, and were last closed in the period. */
export async function measureResolved(db: Db, scope: Scope): Promise<Resolving> {
  db.enqueue(ROOM_TO_SORT);
  const [row] = await runPlanned(
    db,
    sql<Resolving>`
      select
        count(*) as resolved_count,
        ${medianSeconds(MS_OPEN)} as median_resolve_seconds,
        100 * count(*) filter (where closed_at <= due_at)::float8 / nullif(count(due_at), 0) as within_sla_percent
      from cases c where ${scope.closed} and status = 'resolved'`,
  );
  return row!;
}
