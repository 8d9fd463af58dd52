import { refusal } from '@vehicle-cases/domain';
import pLimit, { type LimitFunction } from 'p-limit';
import { refuse } from './errors';

const RETRY_SECONDS = 5;

export interface QueueLimits {
  /** How many run at once. */
  running: number;
  /** How many of those may be one organisation's. */
  runningEach: number;
  /** How many more of one organisation's may wait. */
  waitingEach: number;
}

export type Step = <T>(work: () => Promise<T>) => Promise<T>;

/**
 * Shares something scarce between organisations. Work waits in its organisation's own queue, which lets only a few
 * into the common one. So the organisations take turns, however much each has waiting.
 */
export class FairQueue {
  private readonly common: LimitFunction;
  private readonly own = new Map<string, { limit: LimitFunction; count: number }>();

  constructor(private readonly limits: QueueLimits) {
    this.common = pLimit(limits.running);
  }

  /** Refuses at once if the organisation's queue is full. */
  run<T>(orgId: string, work: () => Promise<T>): Promise<T> {
    return this.runInSteps(orgId, (step) => step(work));
  }

  /** For work that waits between its steps. Meanwhile it keeps its organisation's place, but no common one. */
  async runInSteps<T>(orgId: string, work: (step: Step) => Promise<T>): Promise<T> {
    const { runningEach, waitingEach } = this.limits;
    const own = this.own.get(orgId) ?? { limit: pLimit(runningEach), count: 0 };
    if (own.count >= runningEach + waitingEach) refuseAsBusy();
    this.own.set(orgId, own);
    own.count++;
    try {
      return await own.limit(work, this.common);
    } finally {
      if (--own.count === 0) this.own.delete(orgId);
    }
  }
}

/** Every release of the app sends again after a 429, as often as it takes. */
export function refuseAsBusy(): never {
  refuse(refusal('rate_limited', 'queue_full'), { retryAfterSeconds: RETRY_SECONDS });
}
