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

const OPEN = sql`c.closed_at is null`;
const CLOSED = sql`c.closed_at is not null`;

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
    status && statusCondition(status),
    severity && severityCondition(severity),
    category && sql`c.category_id = ${category}`,
    vehicle && sql`c.vehicle_id = ${vehicle}`,
    depot && sql`c.depot_id = ${depot}`,
    assignee && sql`c.assignee_id = ${assignee === 'me' ? caller.id : assignee}`,
    flag && flagCondition(flag, caller, now),
    date === 'closed' && CLOSED,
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
      return sql`c.assignee_id in (select m.id from members m where m.org_id = ${org_id} and not ${activeStaff('m')})`;
  }
}

function flagCondition(flag: Flag, caller: Caller, now: Date): Condition {
  if (!isLasting(flag)) return allOf([OPEN, openFlagCondition(flag, caller, now)]);
  const bit = 1 << LASTING_FLAGS.indexOf(flag);
  const everyValue = Array.from({ length: 1 << LASTING_FLAGS.length }, (_, value) => value);
  return sql`c.flag_bits in (${sql.join(everyValue.filter((value) => value & bit).map((value) => sql.lit(value)))})`;
}

function isLasting(flag: Flag): flag is LastingFlag {
  return LASTING_FLAGS.some((lasting) => lasting === flag);
}

function statusCondition(statuses: Status[]): Condition {
  const named = sql`c.status in (${sql.join(statuses.map((status) => sql.lit(status)))})`;
  if (statuses.every(isClosed)) return allOf([CLOSED, statuses.length < CLOSED_STATUSES.length && named]);
  if (statuses.some(isClosed)) return named;
  return allOf([OPEN, statuses.length < OPEN_STATUSES.length && named]);
}

function severityCondition(severities: (Severity | null)[]): Condition {
  return sql`c.priority in (${sql.join(severities.map((severity) => sql.lit(priorityRank(severity))))})`;
}
