import { LASTING_FLAGS, PRIORITY_ORDER, type Fairness, type FairnessGroup } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import { median, secondsUntil, WITHIN_SLA_PERCENT } from './measures';
import type { Scope } from './scope';

const FLAG_COUNTS = LASTING_FLAGS.map(
  (flag) => sql`count(*) filter (where ${sql.lit(flag)} = any(lasting_flags)) as ${sql.id(flag)}`,
);

/** Each group is read as its own range of one index, so that the period's cases are never sorted into groups. */
export async function readFairness(db: Db, scope: Scope): Promise<Fairness> {
  const [groups, [flags]] = await Promise.all([
    runPlanned(
      db,
      sql<FairnessGroup>`
      select depots.id as depot_id, depots.name as depot_name, levels.severity, figures.*
      from depots
      cross join unnest(${PRIORITY_ORDER}::text[]) with ordinality levels (severity, place)
      cross join lateral (
        select
          count(*),
          ${median(secondsUntil('first_rated_at'))} as median_first_rating_seconds,
          ${median(secondsUntil('first_assigned_at'))} as median_first_assignment_seconds,
          ${WITHIN_SLA_PERCENT} as within_sla_percent,
          100 * count(*) filter (where status = 'rejected')::float8 / nullif(count(*), 0) as rejected_percent
        from cases where ${scope.created} and depot_id = depots.id and priority = place - 1
      ) figures
      where depots.org_id = ${scope.orgId} and count > 0
      order by place, depots.name, depots.id`,
    ),
    runPlanned(
      db,
      sql<
        Fairness['flags']
      >`select ${sql.join(FLAG_COUNTS)} from cases where ${scope.created} and lasting_flags <> '{}'`,
    ),
  ]);
  return { ...scope.period, groups, flags: flags! };
}
