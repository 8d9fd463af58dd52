import type { Status } from './status';

/** Where an open case's elapsed time goes. Time spent closed before a reopening is in none of them. */
export const STAGES = ['queue', 'not_started', 'work', 'waiting'] as const;
export type Stage = (typeof STAGES)[number];

export const STATUS_OF_STAGE: Record<Stage, Status> = {
  queue: 'new',
  not_started: 'assigned',
  work: 'in_progress',
  waiting: 'waiting',
};

/** Each status that a case has had, with the milliseconds from its report until it got it. */
export type StatusHistory = [status: Status, beganMs: number][];

export type StageTimes = Record<`${Stage}_ms`, number>;

/** An event that a wrong clock dated before the last one takes effect at the same time as that. */
export function withStatus(history: StatusHistory, status: Status, msSinceReport: number): StatusHistory {
  return [...history, [status, Math.max(msSinceReport, history.at(-1)?.[1] ?? 0)]];
}

/**
 * The time in each stage from the report to the deadline, if the latest status lasts until then. Once a case has
 * missed its deadline that is what happened, so the times need no clock and change only with an event.
 */
export function stageTimes(history: StatusHistory, allowedMs: number): StageTimes {
  const times = { queue_ms: 0, not_started_ms: 0, work_ms: 0, waiting_ms: 0 };
  for (const [place, [status, beganMs]] of history.entries()) {
    const stage = STAGES.find((one) => STATUS_OF_STAGE[one] === status);
    const endedMs = Math.min(history[place + 1]?.[1] ?? allowedMs, allowedMs);
    if (stage) times[`${stage}_ms`] += Math.max(endedMs - beganMs, 0);
  }
  return times;
}
