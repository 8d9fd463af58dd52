// The figures worked out plainly from each case's timeline, sharing no code with the server.
import {
  LASTING_FLAGS,
  type Fairness,
  type FullCase,
  type StaffRow,
  type Stats,
} from '@vehicle-cases/domain';
import { DAY } from '../../../test-support/clock';

interface Period {
  from: string;
  to: string;
}

type Event = FullCase['events'][number];

export function statsByHand(all: FullCase[], period: Period, zone: string, now: Date): Stats {
  const cases = all.filter((item) => !item.duplicate_of);
  const created = cases.filter((item) => within(item.created_at, period, zone));
  const resolved = cases.filter(
    (item) => item.status === 'resolved' && within(item.closed_at!, period, zone),
  );
  const weeks = [];
  for (let week = mondayOf(period.from); week <= period.to; week = addDays(week, 7)) weeks.push(week);
  const days = (Date.parse(period.to) - Date.parse(period.from)) / DAY + 1;
  const [met, missed] = [
    created.filter(hasMet).length,
    created.filter((item) => hasMissed(item, now)).length,
  ];
  return {
    ...period,
    previous: { from: addDays(period.from, -days), to: addDays(period.from, -1) },
    met_count: met,
    missed_count: missed,
    deadlines_met_percent: met + missed === 0 ? null : (100 * met) / (met + missed),
    duplicate_count: all.filter((item) => item.duplicate_of && within(item.created_at, period, zone)).length,
    per_week: weeks.map((week_start) => ({
      week_start,
      count: created.filter((item) => mondayOf(dateIn(zone, item.created_at)) === week_start).length,
    })),
    by_category: largestFirst(created, 'category_name').map(({ first, all }) => ({
      category_id: first.category_id,
      name: first.category_name,
      kind: first.category_kind,
      count: all.length,
    })),
    top_vehicles: largestFirst(created, 'registration').map(({ first, all }) => ({
      vehicle_id: first.vehicle_id,
      registration: first.registration,
      count: all.length,
    })),
    resolved_count: resolved.length,
    median_resolve_seconds: medianSeconds(resolved.map(timeOpen)),
    within_sla_percent: withinSla(resolved),
  };
}

export function fairnessByHand(cases: FullCase[], period: Period, zone: string, now: Date): Fairness {
  const created = cases.filter((item) => !item.duplicate_of && within(item.created_at, period, zone));
  const groups = ['critical', null, 'high', 'medium', 'low']
    .flatMap((severity) =>
      groupBy(
        created.filter((item) => item.severity === severity),
        'depot_name',
      ),
    )
    .map(({ first, all }) => ({
      depot_id: first.depot_id,
      depot_name: first.depot_name,
      severity: first.severity,
      count: all.length,
      resolved_count: all.filter((item) => item.status === 'resolved').length,
      within_sla_count: all.filter((item) => item.status === 'resolved' && item.due_at && !isLate(item, now))
        .length,
      rejected_count: all.filter((item) => item.status === 'rejected').length,
      overdue_count: all.filter((item) => item.closed_at === null && isLate(item, now)).length,
      slow_start_count: all.filter((item) => isLate(item, now) && startedSlowly(item)).length,
      needs_triage_count: all.filter(
        (item) => !item.closed_at && !item.severity && +now - Date.parse(item.created_at) > DAY / 6,
      ).length,
      met_count: all.filter(hasMet).length,
      missed_count: all.filter((item) => hasMissed(item, now)).length,
      missed_seconds: {
        queue: missedSeconds(all, 'new', now),
        not_started: missedSeconds(all, 'assigned', now),
        work: missedSeconds(all, 'in_progress', now),
        waiting: missedSeconds(all, 'waiting', now),
      },
      median_first_rating_seconds: medianSeconds(all.flatMap((item) => timeToFirst('severity_set', item))),
      median_first_assignment_seconds: medianSeconds(all.flatMap((item) => timeToFirst('assigned', item))),
      within_sla_percent: withinSla(all),
      rejected_percent: (100 * all.filter((item) => item.status === 'rejected').length) / all.length,
    }));
  const flags = LASTING_FLAGS.map((flag) => [
    flag,
    created.filter((item) => item.flags.includes(flag)).length,
  ]);
  return { ...period, groups, flags: Object.fromEntries(flags) };
}

export function staffByHand(all: FullCase[], id: string, period: Period, zone: string): Partial<StaffRow> {
  const cases = all.filter((item) => !item.duplicate_of);
  const did = (find: (item: FullCase) => Event | undefined | false): number =>
    cases
      .map(find)
      .filter((event) => event && event.actor_id === id && within(event.created_at, period, zone)).length;
  const closedAs = (status: string): number =>
    did((item) => item.status === status && item.events.findLast(({ type }) => type === 'status_changed'));
  const raised = (raises: (event: Event, item: FullCase) => unknown): number =>
    did((item) => item.events.find((event) => event.actor_id === id && raises(event, item)));
  const rank = (severity: unknown): number => ['low', 'medium', 'high', 'critical'].indexOf(String(severity));
  return {
    member_id: id,
    open: cases.filter((item) => !item.closed_at && item.assignee_id === id).length,
    taken: did(({ events }) => {
      const first = events.find(({ type }) => type === 'assigned');
      return first?.to_value === id && first;
    }),
    resolved: closedAs('resolved'),
    rejected: closedAs('rejected'),
    flags: {
      out_of_turn: raised(({ details }) => details.passed_over),
      downgraded: raised((one) => one.type === 'severity_set' && rank(one.to_value) < rank(one.from_value)),
      reopened: raised(({ type }) => type === 'reopened'),
      transferred: raised(({ details }) => details.after?.depot_id),
      self_handled: raised(
        (one, item) => item.reporter_id === id && one.type === 'status_changed' && /^re/.test(one.to_value),
      ),
    },
  };
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

function timeOpen({ events }: FullCase): number {
  let total = 0;
  for (const { type, to_value, created_at } of events) {
    if (type === 'created' || type === 'reopened') total -= Date.parse(created_at);
    if (to_value === 'resolved' || to_value === 'rejected') total += Date.parse(created_at);
  }
  return total;
}

function timeToFirst(type: string, { events, created_at }: FullCase): number[] {
  const first = events.find((event) => event.type === type);
  return first ? [Date.parse(first.created_at) - Date.parse(created_at)] : [];
}

function isLate({ status, due_at, closed_at }: FullCase, now: Date): boolean {
  return status !== 'rejected' && due_at !== null && (closed_at ?? now.toISOString()) > due_at;
}

function hasMet({ status, due_at, closed_at }: FullCase): boolean {
  return status === 'resolved' && due_at !== null && closed_at! <= due_at;
}

function hasMissed({ due_at, closed_at }: FullCase, now: Date): boolean {
  return due_at !== null && (closed_at ?? now.toISOString()) > due_at;
}

function missedSeconds(cases: FullCase[], status: string, now: Date): number {
  let total = 0;
  for (const { events, due_at } of cases.filter((item) => hasMissed(item, now))) {
    const moves = events.filter(({ type }) => ['created', 'status_changed', 'reopened'].includes(type));
    const inTime = moves.filter(({ created_at }) => created_at < due_at!);
    for (const [place, { to_value, created_at }] of inTime.entries()) {
      const until = inTime[place + 1]?.created_at ?? due_at!;
      if (to_value === status) total += Date.parse(until) - Date.parse(created_at);
    }
  }
  return total / 1000;
}

function startedSlowly(item: FullCase): boolean {
  const [waited = Infinity] = timeToFirst('assigned', item);
  return waited > (Date.parse(item.due_at!) - Date.parse(item.created_at)) / 2;
}

function withinSla(cases: FullCase[]): number | null {
  const rated = cases.filter((item) => item.status === 'resolved' && item.severity !== null);
  return rated.length === 0
    ? null
    : (100 * rated.filter((item) => item.closed_at! <= item.due_at!).length) / rated.length;
}

function medianSeconds(times: number[]): number | null {
  const sorted = times.toSorted((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return sorted.length === 0 ? null : (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2000;
}

type Name = 'category_name' | 'registration' | 'depot_name';
type Group = { first: FullCase; all: FullCase[] };

function largestFirst(cases: FullCase[], name: Name): Group[] {
  return groupBy(cases, name).sort((a, b) => b.all.length - a.all.length);
}

function groupBy(cases: FullCase[], name: Name): Group[] {
  return [...new Set(cases.map((item) => item[name]))].sort().map((value) => {
    const all = cases.filter((item) => item[name] === value);
    return { first: all[0]!, all };
  });
}

function within(time: string, { from, to }: Period, zone: string): boolean {
  return dateIn(zone, time) >= from && dateIn(zone, time) <= to;
}

function dateIn(timeZone: string, time: string): string {
  return new Date(time).toLocaleDateString('sv-SE', { timeZone });
}

function mondayOf(date: string): string {
  return addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
}
