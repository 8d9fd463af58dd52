import {
  PRIORITY_ORDER,
  severityRanks,
  STAGES,
  sum,
  type Fairness,
  type FairnessGroup,
} from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import { deadlineCondition, openFlagCondition } from '../cases/filters';
import type { Db, MemberDatabase } from '../db/database';
import { runPlanned } from '../db/prepared';
import { countEachFlag, medianSeconds, msUntil } from './measures';
import type { Scope } from './scope';

/** PostgreSQL finds medians on one core, so this many connections share the depots. */
const CONNECTIONS = 3;

const LEVELS = JSON.stringify(
  PRIORITY_ORDER.map((severity) => ({ severity, ranks: severityRanks(severity) })),
);
const MISSED_SECONDS = STAGES.map(
  (stage) => sql`${sql.lit(stage)}, coalesce(${sql.ref(`${stage}_ms`)}, 0)::float8 / 1000`,
);

interface Share {
  groups: FairnessGroup[];
  /** A digest of how many depots there were and which one each transferred case was at, as this connection saw it. */
  placement: string;
}

export async function readFairness(database: MemberDatabase, scope: Scope): Promise<Fairness> {
  const [groups, flags] = await Promise.all([
    readGroups(database, scope, scope.query.level === 'vehicle' ? 1 : CONNECTIONS),
    database.asMember(scope.caller, (db) => countFlags(db, scope)),
  ]);
  return { ...scope.period, groups: groups.sort(bySeverityAndDepot), flags };
}

/** After a transfer or a new depot between two connections' snapshots, cases would be counted twice or not at all. */
async function readGroups(database: MemberDatabase, scope: Scope, parts: number): Promise<FairnessGroup[]> {
  const shares = await Promise.all(
    Array.from({ length: parts }, (_, part) =>
      database.asMember(scope.caller, (db) => readShare(db, scope, part, parts)),
    ),
  );
  const agree = new Set(shares.map(({ placement }) => placement)).size === 1;
  return agree ? shares.flatMap(({ groups }) => groups) : readGroups(database, scope, 1);
}

/** Each group is read as its own range of one index, so that the period's cases are never sorted into groups. */
async function readShare(db: Db, scope: Scope, part: number, parts: number): Promise<Share> {
  const [share] = await runPlanned(
    db,
    sql<Share>`
      with all_depots as (
        select id, name, row_number() over (order by id) as place from depots where org_id = ${scope.caller.org_id}
      ), own_depots as (
        select id, name from all_depots where place % ${parts} = ${part}
      ), groups as (
        select depot.id as depot_id, depot.name as depot_name, levels.severity,
          count, resolved_count, rejected_count, overdue_count, slow_start_count, needs_triage_count,
          met_count, met_count as within_sla_count, missed_count,
          json_build_object(${sql.join(MISSED_SECONDS)}) as missed_seconds,
          median_first_rating_seconds, median_first_assignment_seconds,
          case when levels.severity is not null
            then 100 * met_count::float8 / nullif(resolved_count, 0) end as within_sla_percent,
          100 * rejected_count::float8 / count as rejected_percent
        from own_depots depot
        cross join json_to_recordset(${LEVELS}) levels (severity text, ranks smallint[])
        cross join lateral (
          select ${measures(scope)} from cases c
          where ${scope.created} and depot_id = depot.id and priority = any(ranks)
        ) figures
        where count > 0
      )
      select
        (select coalesce(json_agg(groups), '[]') from groups) as groups,
        (select count(*) from all_depots) || ' ' || (
          select coalesce(sum(hashtext(number || ' ' || depot_id)), 0) from cases c
          where ${scope.created} and 'transferred' = any(lasting_flags)) as placement`,
  );
  return share!;
}

/** The counts have the conditions of the lists that they open. */
function measures({ caller, now }: Scope): RawBuilder<unknown> {
  const missed = deadlineCondition('missed', now);
  const stages = STAGES.map((stage) => sql.ref(`${stage}_ms`));
  return sql`
    count(*),
    count(*) filter (where status = 'resolved') as resolved_count,
    count(*) filter (where status = 'rejected') as rejected_count,
    count(*) filter (where ${deadlineCondition('met', now)}) as met_count,
    count(*) filter (where ${missed}) as missed_count,
    ${sql.join(stages.map((column) => sql`sum(${column}) filter (where ${missed}) as ${column}`))},
    count(*) filter (where closed_at is null and ${openFlagCondition('overdue', caller, now)}) as overdue_count,
    count(*) filter (where closed_at is null and ${openFlagCondition('needs_triage', caller, now)})
      as needs_triage_count,
    count(*) filter (
      where ${missed} and status <> 'rejected'
        and (first_assigned_at is null or first_assigned_at - created_at > due_at - first_assigned_at)
    ) as slow_start_count,
    ${medianSeconds(msUntil('first_rated_at'))} as median_first_rating_seconds,
    ${medianSeconds(msUntil('first_assigned_at'))} as median_first_assignment_seconds`;
}

async function countFlags(db: Db, scope: Scope): Promise<Fairness['flags']> {
  const combinations = await runPlanned(
    db,
    sql<{ lasting_flags: string[]; count: number }>`
      select lasting_flags, count(*) from cases c where ${scope.created} and lasting_flags <> '{}' group by 1`,
  );
  return countEachFlag((flag) =>
    sum(combinations, ({ lasting_flags, count }) => (lasting_flags.includes(flag) ? count : 0)),
  );
}

function bySeverityAndDepot(a: FairnessGroup, b: FairnessGroup): number {
  return (
    PRIORITY_ORDER.indexOf(a.severity) - PRIORITY_ORDER.indexOf(b.severity) ||
    a.depot_name.localeCompare(b.depot_name)
  );
}
