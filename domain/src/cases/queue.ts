import type { Severity } from './severity';
import type { CaseState } from './state';

/** An unrated case may be critical, so it is seen before everything but a known critical one. */
export const PRIORITY_ORDER = ['critical', null, 'high', 'medium', 'low'] as const;

type Queued = Pick<CaseState, 'severity' | 'created_at' | 'number'>;

export function priorityRank(severity: Severity | null): number {
  return PRIORITY_ORDER.indexOf(severity);
}

export function byPriority(a: Queued, b: Queued): number {
  return priorityRank(a.severity) - priorityRank(b.severity) || byAge(a, b);
}

export function byAge(a: Queued, b: Queued): number {
  return Date.parse(a.created_at) - Date.parse(b.created_at) || a.number - b.number;
}

/**
 * Where a New case stands among the New cases at its depot. Taking it passes over those ahead, except
 * unrated ones reported after it: rating the top case moves it behind them, and that is no fault.
 */
export function queuePlace(subject: Queued, newAtDepot: Queued[]): { position: number; passedOver: number } {
  const ahead = newAtDepot.filter((other) => byPriority(other, subject) < 0);
  const passed = ahead.filter((other) => other.severity !== null || byAge(other, subject) < 0);
  return { position: ahead.length + 1, passedOver: passed.length };
}
