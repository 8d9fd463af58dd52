import {
  can,
  CLOSED_STATUSES,
  isClosed,
  LASTING_FLAGS,
  OPEN_STATUSES,
  priorityRank,
  triageCutoff,
  type CaseQuery,
  type Flag,
  type LastingFlag,
  type Severity,
  type Status,
} from '@vehicle-cases/domain';
import { dayEnd, dayStart } from '@vehicle-cases/domain/calendar';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../platform/sessions';
import { activeStaff } from './columns';

/** About a case called `c`. Fixed values are written out, so that a kept plan can use the partial indexes. */
export type Condition = RawBuilder<unknown>;

export function allOf(conditions: (Condition | false | null | undefined | '')[]): Condition {
  return sql.join(conditions.filter(Boolean), sql` and `);
}

/** Every filter of a list but its search, within what the caller may see. */
export function filterCondition(caller: Caller, query: CaseQuery, now: Date): Condition {
  const { status, severity, category, vehicle, depot, assignee, flag, from, to, date } = query;
  const time = date === 'closed' ? sql`c.closed_at` : sql`c.created_at`;
  return allOf([
    sql`c.org_id = ${caller.org_id}`,
    !can(caller.role, 'see_all_cases') && sql`c.reporter_id = ${caller.id}`,
    sideCondition(query),
    status && statusCondition(status),
    severity && severityCondition(severity),
    category && sql`c.category_id = ${category}`,
    vehicle && sql`c.vehicle_id = ${vehicle}`,
    depot && sql`c.depot_id = ${depot}`,
    assignee && sql`c.assignee_id = ${assignee === 'me' ? caller.id : assignee}`,
    flag && flagCondition(flag, caller, now),
    from && sql`${time} >= ${dayStart(from, caller.time_zone)}`,
    to && sql`${time} < ${dayEnd(to, caller.time_zone)}`,
  ]);
}

/** The domain's `caseFlags` in SQL, for a case that is known to be open. */
export function openFlagCondition(
  flag: Exclude<Flag, LastingFlag>,
  { org_id, sla }: Caller,
  now: Date,
): Condition {
  switch (flag) {
    case 'overdue':
      return sql`c.due_at < ${now.toISOString()}`;
    case 'needs_triage':
      return sql`${severityCondition([null])} and c.created_at < ${triageCutoff(sla, now)}`;
    case 'needs_owner':
      return sql`c.assignee_id = any(array(
        select m.id from members m
        where m.org_id = ${org_id} and not ${activeStaff('m')}
          and (select true from cases held where held.assignee_id = m.id and held.closed_at is null limit 1)))`;
  }
}

function flagCondition(flag: Flag, caller: Caller, now: Date): Condition {
  if (!isLasting(flag)) return openFlagCondition(flag, caller, now);
  const bit = 1 << LASTING_FLAGS.indexOf(flag);
  const everyValue = Array.from({ length: 1 << LASTING_FLAGS.length }, (_, value) => value);
  return sql`c.flag_bits in (${sql.join(everyValue.filter((value) => value & bit).map((value) => sql.lit(value)))})`;
}

export function isLasting(flag: Flag): flag is LastingFlag {
  return LASTING_FLAGS.some((lasting) => lasting === flag);
}

/** Open or closed, where the filters settle it. The planner would search in earnest for a case that is both. */
function sideCondition({ status, flag, date }: CaseQuery): Condition | null {
  const onlyOpen = (status && !status.some(isClosed)) || (flag && !isLasting(flag));
  const onlyClosed = status?.every(isClosed) || date === 'closed';
  if (onlyOpen) return onlyClosed ? sql`false` : sql`c.closed_at is null`;
  return onlyClosed ? sql`c.closed_at is not null` : null;
}

/** Null for all open or all closed statuses. Saying that twice would spoil the planner's estimates. */
function statusCondition(statuses: Status[]): Condition | null {
  const isWholeSide = [OPEN_STATUSES, CLOSED_STATUSES].some((side) => side.join() === statuses.join());
  return isWholeSide ? null : sql`c.status in (${sql.join(statuses.map((status) => sql.lit(status)))})`;
}

/** The lower bound lets a list in priority order start at its first severity, and not read its way there. */
function severityCondition(severities: (Severity | null)[]): Condition {
  const ranks = severities.map(priorityRank);
  const listed = sql`c.priority in (${sql.join(ranks.map((rank) => sql.lit(rank)))})`;
  return ranks.length > 1 ? sql`${listed} and c.priority >= ${sql.lit(Math.min(...ranks))}` : listed;
}
