import type { Severity } from './severity';
import type { CaseState } from './state';

/** An unrated case may be critical, so it is seen before everything but a known critical one. */
const QUEUE_STEPS = ['critical', 'unrated_off_road', 'unrated', 'high', 'medium', 'low'] as const;
export const LAST_RANK = QUEUE_STEPS.length - 1;

/** The severities in the queue's order, where null is unrated. */
export const PRIORITY_ORDER = ['critical', null, 'high', 'medium', 'low'] as const;

type Ranked = Pick<CaseState, 'severity' | 'off_road_since'>;
type Aged = Pick<CaseState, 'created_at' | 'number'>;
export type Queued = Ranked & Aged;

/** The case's step in the queue, from 0. */
export function priorityRank({ severity, off_road_since }: Ranked): number {
  return QUEUE_STEPS.indexOf(severity ?? (off_road_since ? 'unrated_off_road' : 'unrated'));
}

/** The steps on which cases of this severity stand. */
export function severityRanks(severity: Severity | null): number[] {
  const steps = severity ? [severity] : (['unrated_off_road', 'unrated'] as const);
  return steps.map((step) => QUEUE_STEPS.indexOf(step));
}

export function byPriority(a: Queued, b: Queued): number {
  return priorityRank(a) - priorityRank(b) || byAge(a, b);
}

export function byAge(a: Aged, b: Aged): number {
  return Date.parse(a.created_at) - Date.parse(b.created_at) || a.number - b.number;
}

/**
 * Where a case stands among the New cases at its depot. Taking it passes over those ahead, except unrated ones
 * reported after it: rating the top case moves it behind them, and that is no fault. A case that holds its
 * vehicle also passes over no unrated case that does not.
 */
export function queuePlace(subject: Queued, newAtDepot: Queued[]): { position: number; passedOver: number } {
  const ahead = newAtDepot.filter((other) => byPriority(other, subject) < 0);
  const counts = (unrated: Queued): boolean =>
    byAge(unrated, subject) < 0 && !(subject.off_road_since && !unrated.off_road_since);
  const passed = ahead.filter((other) => other.severity !== null || counts(other));
  return { position: ahead.length + 1, passedOver: passed.length };
}

/** How many New cases stand ahead of this one now, and would stand behind it at that severity. */
export function casesMovedPast(subject: Queued, severity: Severity, newAtDepot: Queued[]): number {
  const rated = { ...subject, severity };
  return newAtDepot.filter((other) => byPriority(other, subject) < 0 && byPriority(other, rated) > 0).length;
}
