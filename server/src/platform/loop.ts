import { setTimeout as pause } from 'node:timers/promises';
import type { BaseLogger } from 'pino';

// What arrives during a run or this pause is handled together in the next run.
const SHORTEST_PAUSE_MS = 100;
// Much of a run's cost is the same for one change as for many, so a job that was woken this often waits longer.
const BUSY_WAKES = 20;
const BUSY_PAUSE_MS = 250;
// Short, but it lets requests and other jobs have the locks and the connection.
const BACKLOG_PAUSE_MS = 20;

export interface TimedJob {
  /** For the log and for /health. */
  name: string;
  everyMs: number;
  /**
   * Does a short piece of work, and gives true if more is waiting. Every server runs it, at any moment.
   * `stopping` aborts when this server shuts down.
   */
  run(stopping: AbortSignal): Promise<boolean | void>;
  /** Whether its work has waited for so long that the operator should look. */
  isBehind?(): Promise<boolean>;
}

/** Runs one job again and again, never twice at once. */
export class Loop {
  private woken = new AbortController();
  private wakes = 0;
  private lastFailure: string | null = null;

  constructor(
    private readonly job: TimedJob,
    private readonly log: Pick<BaseLogger, 'warn'>,
  ) {}

  /** Has the job run again soon, also if it is running now. */
  wake(): void {
    this.wakes++;
    // Aborting makes an error with a stack, even when it has no effect.
    if (!this.woken.signal.aborted) this.woken.abort();
  }

  async runUntil(stopping: AbortSignal): Promise<void> {
    stopping.addEventListener('abort', () => this.wake());
    while (!stopping.aborted) {
      this.woken = new AbortController();
      this.wakes = 0;
      const hasMore = await this.runOnce(stopping);
      await pause(hasMore ? BACKLOG_PAUSE_MS : SHORTEST_PAUSE_MS);
      if (hasMore) continue;
      if (this.wakes >= BUSY_WAKES) await pause(BUSY_PAUSE_MS);
      await pause(this.job.everyMs, null, { signal: this.woken.signal, ref: false }).catch(() => null);
    }
  }

  private async runOnce(stopping: AbortSignal): Promise<boolean | void> {
    try {
      const hasMore = await this.job.run(stopping);
      this.lastFailure = null;
      return hasMore;
    } catch (error) {
      // An outage would otherwise log the same line every second.
      if (String(error) !== this.lastFailure)
        this.log.warn({ err: error, job: this.job.name }, 'a job failed');
      this.lastFailure = String(error);
    }
  }
}
