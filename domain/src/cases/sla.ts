import { addHours } from 'date-fns/addHours';
import { SEVERITIES, type Severity } from './severity';
import type { SlaHours } from './sla-settings';
import type { CaseState } from './state';
import { isClosed, type Status } from './status';

const OFF_ROAD_TRIAGE_MINUTES = 30;

/** What a rating fixes for good. One in plain hours leaves out the times that follow from `due_at`. */
export interface Deadline {
  due_at: string;
  half_time_at?: string;
  due_soon_at?: string;
}

/** In hours that run through nights and weekends. `deadlineFor` says which kind a case gets. */
export function plainDeadline(createdAt: string, hours: number): Deadline {
  return { due_at: addHours(createdAt, hours).toISOString() };
}

export function isOverdue({ status, due_at }: { status: Status; due_at: string | null }, now: Date): boolean {
  return !isClosed(status) && due_at !== null && now.getTime() > Date.parse(due_at);
}

/** By how many milliseconds a resolved case missed its deadline. Zero for every other case. */
export function resolvedLateBy({
  status,
  due_at,
  closed_at,
}: Pick<CaseState, 'status' | 'due_at' | 'closed_at'>): number {
  if (status !== 'resolved' || due_at === null || closed_at === null) return 0;
  return Math.max(Date.parse(closed_at) - Date.parse(due_at), 0);
}

type Timed = Pick<CaseState, 'created_at' | 'due_at'>;

/** When half of a case's time has gone. Null while it is unrated. */
export function halfTimeAt(state: Timed & Pick<CaseState, 'half_time_at'>): string | null {
  return state.half_time_at ?? whenShareHasGone(state, 1 / 2);
}

/** When three quarters of it have. */
export function dueSoonAt(state: Timed & Pick<CaseState, 'due_soon_at'>): string | null {
  return state.due_soon_at ?? whenShareHasGone(state, 3 / 4);
}

function whenShareHasGone({ created_at, due_at }: Timed, share: number): string | null {
  const start = Date.parse(created_at);
  return due_at && new Date(start + (Date.parse(due_at) - start) * share).toISOString();
}

/** How long an open case may stay unrated: a critical case's hours, open or not, or less if it holds its vehicle. */
export function triageWaitMs(holdsVehicle: boolean, sla: SlaHours): number {
  return (holdsVehicle ? OFF_ROAD_TRIAGE_MINUTES : sla.critical * 60) * 60_000;
}

/** After this time an open case needs triage. Null once it is rated. */
export function triageDueAt(
  { severity, created_at, off_road_since }: Pick<CaseState, 'severity' | 'created_at' | 'off_road_since'>,
  sla: SlaHours,
): string | null {
  if (severity !== null) return null;
  return new Date(Date.parse(created_at) + triageWaitMs(off_road_since !== null, sla)).toISOString();
}

/** Null for a case that is unrated, still has time, was rejected in time, or is a duplicate. */
export function deadlineOutcome(
  state: Pick<CaseState, 'status' | 'due_at' | 'closed_at' | 'duplicate_of'>,
  now: Date,
): 'met' | 'missed' | null {
  if (state.due_at === null || state.duplicate_of !== null) return null;
  if ((state.closed_at ?? now.toISOString()) > state.due_at) return 'missed';
  return state.status === 'resolved' ? 'met' : null;
}

/** The first pair of levels where the graver one gets more time, which is allowed but seldom meant. */
export function invertedSlaPair(sla: SlaHours): { graver: Severity; milder: Severity } | null {
  for (const [place, graver] of SEVERITIES.entries()) {
    const milder = SEVERITIES.slice(place + 1).find((level) => sla[graver] > sla[level]);
    if (milder) return { graver, milder };
  }
  return null;
}
