import {
  can,
  CLOSED_STATUSES,
  isClosed,
  isLasting,
  OPEN_STATUSES,
  severityRanks,
  triageWaitMs,
  type CaseQuery,
  type CurrentFlag,
  type Flag,
  type Severity,
  type Status,
} from '@vehicle-cases/domain';
import { dayEnd, dayStart, localDate } from '@vehicle-cases/domain/calendar';
import { sql, type RawBuilder } from 'kysely';
import { assigneesOf } from '../db/assignees';
import type { Caller } from '../platform/sessions';
import { activeStaff } from './columns';

/** About a case called `c`. Fixed values are written out, so that a prepared statement can use the partial indexes. */
export type Condition = RawBuilder<unknown>;

export function allOf(conditions: (Condition | false | null | undefined | '')[]): Condition {
  return sql.join(conditions.filter(Boolean), sql` and `);
}

type FilterName = Exclude<keyof CaseQuery, 'q' | 'sort' | 'cursor' | 'date'>;
type FilterValues = { [Name in FilterName]-?: NonNullable<CaseQuery[Name]> };

interface FilterContext {
  caller: Caller;
  now: Date;
  /** The column that `from` and `to` go by. */
  time: RawBuilder<unknown>;
}

const FILTERS: {
  [Name in FilterName]: (value: FilterValues[Name], context: FilterContext) => Condition | null;
} = {
  status: statusCondition,
  severity: severityCondition,
  category: (id) => sql`c.category_id = ${id}`,
  vehicle: (id) => sql`c.vehicle_id = ${id}`,
  depot: (id) => sql`c.depot_id = ${id}`,
  assignee: (id, { caller }) => sql`c.assignee_id = ${id === 'me' ? caller.id : id}`,
  flag: (flag, { caller, now }) => flagCondition(flag, caller, now),
  off_road: (holds) => (holds ? sql`c.off_road_since is not null` : sql`c.off_road_since is null`),
  duplicate: (isDuplicate) => (isDuplicate ? sql`c.duplicate_of is not null` : sql`c.duplicate_of is null`),
  deadline: (outcome, { now }) => deadlineCondition(outcome, now),
  from: (date, { caller, time }) => sql`${time} >= ${dayStart(date, caller.time_zone)}`,
  to: (date, { caller, time }) => sql`${time} < ${dayEnd(date, caller.time_zone)}`,
};
const FILTER_NAMES = Object.keys(FILTERS) as FilterName[];

/** Every filter of a list but its search, within what the caller may see. */
export function filterCondition(caller: Caller, query: CaseQuery, now: Date): Condition {
  const context = { caller, now, time: query.date === 'closed' ? sql`c.closed_at` : sql`c.created_at` };
  const values: Partial<FilterValues> = query;
  const filter = <Name extends FilterName>(name: Name, value?: FilterValues[Name]): Condition | null =>
    value === undefined ? null : FILTERS[name](value, context);
  return allOf([
    sql`c.org_id = ${caller.org_id}`,
    !can(caller.role, 'see_all_cases') && sql`c.reporter_id = ${caller.id}`,
    sideCondition(query),
    ...FILTER_NAMES.map((name) => filter(name, values[name])),
  ]);
}

/** The domain's `caseFlags` in SQL, for a case that is known to be open. */
export function openFlagCondition(
  flag: CurrentFlag,
  { org_id, sla, time_zone }: Caller,
  now: Date,
): Condition {
  switch (flag) {
    case 'overdue':
      return sql`c.due_at < ${now.toISOString()}`;
    case 'needs_triage': {
      const [holding, other] = severityRanks(null).map((rank) => sql.lit(rank));
      const cutoff = (holds: boolean): string =>
        new Date(now.getTime() - triageWaitMs(holds, sla)).toISOString();
      return sql`(c.priority = ${holding} and c.created_at < ${cutoff(true)}
        or c.priority = ${other} and c.created_at < ${cutoff(false)})`;
    }
    case 'needs_owner':
      // As a list of numbers, since the planner would test an OR on every open case.
      return sql`c.number = any(array(
        select number from cases where org_id = ${org_id} and handed_back
        union all select number from cases where org_id = ${org_id} and closed_at is null and assignee_id = any(array(
          select m.id from members m where m.id = any(${assigneesOf(org_id, 'open')}) and not ${activeStaff('m')}))))`;
    case 'stalled':
      // An overdue case is past half its time, and that test is much the quicker.
      return sql`(c.status = 'assigned' and (c.due_at < ${now.toISOString()}
          or coalesce(c.half_time_at, c.created_at + (c.due_at - c.created_at) / 2) < ${now.toISOString()})
        or c.waiting_until < ${localDate(now, time_zone)})`;
  }
}

/** The domain's `deadlineOutcome` in SQL. */
export function deadlineCondition(outcome: 'met' | 'missed', now: Date): Condition {
  return outcome === 'met'
    ? sql`c.status = 'resolved' and c.closed_at <= c.due_at`
    : sql`c.due_at < coalesce(c.closed_at, ${now.toISOString()}) and c.duplicate_of is null`;
}

function flagCondition(flag: Flag, caller: Caller, now: Date): Condition {
  if (!isLasting(flag)) return openFlagCondition(flag, caller, now);
  // The first test is the condition of the index that holds every flagged case.
  return sql`c.lasting_flags <> '{}' and ${sql.lit(flag)} = any(c.lasting_flags)`;
}

export function isOnlyClosed({ status, date }: CaseQuery): boolean {
  return status?.every(isClosed) || date === 'closed';
}

/** Open or closed, where the filters settle it. The planner would search in earnest for a case that is both. */
function sideCondition(query: CaseQuery): Condition | null {
  const { status, flag } = query;
  const onlyOpen = (status && !status.some(isClosed)) || (flag && !isLasting(flag));
  const onlyClosed = isOnlyClosed(query);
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
  const ranks = severities.flatMap(severityRanks);
  const listed = sql`c.priority in (${sql.join(ranks.map((rank) => sql.lit(rank)))})`;
  return ranks.length > 1 ? sql`${listed} and c.priority >= ${sql.lit(Math.min(...ranks))}` : listed;
}
