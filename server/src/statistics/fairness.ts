import {
  LASTING_FLAGS,
  PRIORITY_ORDER,
  severityRanks,
  type Fairness,
  type FairnessGroup,
} from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db, MemberDatabase } from '../db/database';
import { runPlanned } from '../db/prepared';
import type { Caller } from '../platform/sessions';
import { median, secondsUntil, WITHIN_SLA_COUNT, WITHIN_SLA_PERCENT } from './measures';
import type { Scope } from './scope';

const LEVELS = JSON.stringify(
  PRIORITY_ORDER.map((severity) => ({ severity, ranks: severityRanks(severity) })),
);
const FLAG_COUNTS = LASTING_FLAGS.map(
  (flag) => sql`count(*) filter (where ${sql.lit(flag)} = any(lasting_flags)) as ${sql.id(flag)}`,
);

export async function readFairness(
  database: MemberDatabase,
  caller: Caller,
  scope: Scope,
): Promise<Fairness> {
  // PostgreSQL finds medians on one core, so two connections share the depots. A case never changes depot.
  const [even, odd, flags] = await Promise.all([
    database.asMember(caller, (db) => measureGroups(db, scope, 0)),
    database.asMember(caller, (db) => measureGroups(db, scope, 1)),
    database.asMember(caller, (db) => countFlags(db, scope)),
  ]);
  return { ...scope.period, groups: [...even, ...odd].sort(bySeverityAndDepot), flags };
}

/** Each group is read as its own range of one index, so that the period's cases are never sorted into groups. */
function measureGroups(db: Db, scope: Scope, half: 0 | 1): Promise<FairnessGroup[]> {
  const now = scope.now.toISOString();
  return runPlanned(
    db,
    sql<FairnessGroup>`
      select depots.id as depot_id, depots.name as depot_name, levels.severity, figures.*
      from depots
      cross join json_to_recordset(${LEVELS}) levels (severity text, ranks smallint[])
      cross join lateral (
        select
          count(*),
          count(*) filter (where status = 'resolved') as resolved_count,
          ${WITHIN_SLA_COUNT} as within_sla_count,
          count(*) filter (where status = 'rejected') as rejected_count,
          count(*) filter (where closed_at is null and due_at < ${now}) as overdue_count,
          count(*) filter (
            where due_at < coalesce(closed_at, ${now}) and status <> 'rejected'
              and (first_assigned_at is null or first_assigned_at - created_at > due_at - first_assigned_at)
          ) as slow_start_count,
          ${median(secondsUntil('first_rated_at'))} as median_first_rating_seconds,
          ${median(secondsUntil('first_assigned_at'))} as median_first_assignment_seconds,
          ${WITHIN_SLA_PERCENT} as within_sla_percent,
          100 * count(*) filter (where status = 'rejected')::float8 / nullif(count(*), 0) as rejected_percent
        from cases where ${scope.created} and depot_id = depots.id and priority = any(ranks)
      ) figures
      where depots.org_id = ${scope.orgId} and get_bit(uuid_send(depots.id), 0) = ${half} and count > 0`,
  );
}

async function countFlags(db: Db, scope: Scope): Promise<Fairness['flags']> {
  const [counts] = await runPlanned(
    db,
    sql<Fairness['flags']>`
      select ${sql.join(FLAG_COUNTS)} from cases where ${scope.created} and lasting_flags <> '{}'`,
  );
  return counts!;
}

function bySeverityAndDepot(a: FairnessGroup, b: FairnessGroup): number {
  return (
    PRIORITY_ORDER.indexOf(a.severity) - PRIORITY_ORDER.indexOf(b.severity) ||
    a.depot_name.localeCompare(b.depot_name)
  );
}
