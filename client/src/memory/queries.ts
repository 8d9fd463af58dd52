import {
  byPriority,
  can,
  canSeeCase,
  caseRowSchema,
  deadlineOutcome,
  fieldRefusal,
  isClosed,
  NO_DEADLINE,
  OLDEST_OPEN_COUNT,
  OPEN_STATUSES,
  PAGE_SIZE,
  refusal,
  matchesSearch,
  STATUSES,
  type CaseQuery,
  type CaseRow,
  type Flag,
  type Overview,
  type Page,
  type Status,
} from '@vehicle-cases/domain';
import { localDate, periodEndingOn } from '@vehicle-cases/domain/calendar';
import { refuse } from './refuse';
import type { MemoryCall } from './store';
import { caseRow } from './views';

type Place = Pick<CaseRow, 'severity' | 'off_road_since' | 'due_at' | 'created_at' | 'closed_at' | 'number'>;

export function listCases(call: MemoryCall, query: CaseQuery): Page<CaseRow> {
  if (query.flag && !can(call.actor.role, 'see_all_cases')) refuse(refusal('forbidden'));
  const after = query.cursor === undefined ? null : readCursor(query.cursor);
  const rows = matchingRows(call, query).filter((row) => !after || order(query)(after, row) < 0);
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE), next_cursor: last ? writeCursor(last) : null };
}

export function overview(call: MemoryCall, depot: string | undefined): Overview {
  const { from } = periodEndingOn(localDate(call.now, call.fleet.time_zone), '30d');
  const open = matchingRows(call, { depot, status: [...OPEN_STATUSES], sort: 'age' });
  const closed = matchingRows(call, { depot, date: 'closed', from, duplicate: false });
  const held = new Set(matchingRows(call, { off_road: true }).map(({ vehicle_id }) => vehicle_id));
  const inStatus = (status: Status): number =>
    (isClosed(status) ? closed : open).filter((row) => row.status === status).length;
  const flagged = (flag: Flag): number => open.filter(({ flags }) => flags.includes(flag)).length;
  return {
    counts: Object.fromEntries(STATUSES.map((status) => [status, inStatus(status)])) as Overview['counts'],
    closed_from: from,
    overdue: flagged('overdue'),
    needs_triage: flagged('needs_triage'),
    needs_owner: flagged('needs_owner'),
    stalled: flagged('stalled'),
    duplicates: matchingRows(call, { depot, date: 'closed', from, duplicate: true }).length,
    off_road: call.fleet.vehicles.filter(
      ({ id, depot_id }) => held.has(id) && depot_id === (depot ?? depot_id),
    ).length,
    oldest_open: open.slice(0, OLDEST_OPEN_COUNT),
  };
}

function matchingRows(call: MemoryCall, query: CaseQuery): CaseRow[] {
  return [...call.cases.values()]
    .filter((state) => canSeeCase(call.actor, state))
    .map((state) => caseRow(call, state))
    .filter((row) => matchesFilters(call, row, query) && matchesSearch(row, query.q ?? ''))
    .sort(order(query));
}

type FilterName = Exclude<keyof CaseQuery, 'q' | 'sort' | 'cursor' | 'date'>;

function matchesFilters({ actor, fleet, now }: MemoryCall, row: CaseRow, query: CaseQuery): boolean {
  const time = timeOf(row, query);
  const date = (): string => localDate(new Date(time!), fleet.time_zone);
  if (time === null) return false;
  const matches: Record<FilterName, () => boolean> = {
    status: () => query.status!.includes(row.status),
    severity: () => query.severity!.includes(row.severity),
    category: () => query.category === row.category_id,
    vehicle: () => query.vehicle === row.vehicle_id,
    depot: () => query.depot === row.depot_id,
    assignee: () => (query.assignee === 'me' ? actor.id : query.assignee) === row.assignee_id,
    flag: () => row.flags.includes(query.flag!),
    off_road: () => query.off_road === row.off_road,
    duplicate: () => query.duplicate === (row.duplicate_of !== null),
    deadline: () => query.deadline === deadlineOutcome(row, now),
    from: () => date() >= query.from!,
    to: () => date() <= query.to!,
  };
  return Object.entries(matches).every(([name, test]) => query[name as FilterName] === undefined || test());
}

function order(query: CaseQuery): (a: Place, b: Place) => number {
  if ((query.sort ?? 'priority') === 'priority') return byPriority;
  const direction = query.sort === 'newest' ? -1 : 1;
  const ms = (place: Place): number =>
    Date.parse(query.sort === 'due' ? (place.due_at ?? NO_DEADLINE) : (timeOf(place, query) ?? ''));
  return (a, b) => direction * (ms(a) - ms(b) || a.number - b.number);
}

function timeOf(place: Place, { date }: CaseQuery): string | null {
  return date === 'closed' ? place.closed_at : place.created_at;
}

function writeCursor({ severity, off_road_since, due_at, created_at, closed_at, number }: Place): string {
  return JSON.stringify({ severity, off_road_since, due_at, created_at, closed_at, number });
}

function readCursor(cursor: string): Place {
  try {
    return caseRowSchema
      .pick({
        severity: true,
        off_road_since: true,
        due_at: true,
        created_at: true,
        closed_at: true,
        number: true,
      })
      .parse(JSON.parse(cursor));
  } catch {
    return refuse(fieldRefusal({ cursor: 'bad_cursor' }));
  }
}
