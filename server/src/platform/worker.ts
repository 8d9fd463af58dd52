import { setMaxListeners } from 'node:events';
import type { BaseLogger } from 'pino';
import type { Database } from '../db/database';
import type { ChangeFeed } from './feed';
import { Loop, type TimedJob } from './loop';
import { pendingEntriesJob, type WorkerStep } from './pending-entries';

declare module 'fastify' {
  interface FastifyInstance {
    worker: Worker;
  }
}

interface WorkerParts {
  database: Database;
  feed: Pick<ChangeFeed, 'subscribe'>;
  logger: Pick<BaseLogger, 'warn'>;
  steps: WorkerStep[];
  timedJobs: TimedJob[];
}

/** All that a server does between requests. Each job has a loop of its own, so a slow one delays no other. */
export class Worker {
  private readonly stopping = new AbortController();
  private readonly entriesJob: TimedJob;
  private readonly jobs: TimedJob[];
  private running: Promise<unknown> = Promise.resolve();

  constructor(private readonly parts: WorkerParts) {
    // Every job and every mail under way listens, and Node warns of a leak from the eleventh.
    setMaxListeners(0, this.stopping.signal);
    this.entriesJob = pendingEntriesJob(parts.database, parts.steps);
    this.jobs = [this.entriesJob, ...parts.timedJobs];
  }

  start(): void {
    const { feed, logger, timedJobs } = this.parts;
    const entries = new Loop(this.entriesJob, logger);
    feed.subscribe(({ type }) => {
      if (type === 'case' || type === 'member_changed') entries.wake();
    });
    const loops = [entries, ...timedJobs.map((job) => new Loop(job, logger))];
    this.running = Promise.all(loops.map((loop) => loop.runUntil(this.stopping.signal)));
  }

  /** Waits for the runs that are under way. What is left stays in the database for the next server. */
  async stop(): Promise<void> {
    this.stopping.abort();
    await this.running;
  }

  /** Does now all that is due by the clock, in the order of the jobs, or only the jobs that are named. */
  async runUntilIdle(...names: string[]): Promise<void> {
    for (const job of this.jobs.filter(({ name }) => names.length === 0 || names.includes(name))) {
      while (await job.run(this.stopping.signal));
    }
  }

  async jobsBehind(): Promise<string[]> {
    const names: string[] = [];
    for (const job of this.jobs) if (await job.isBehind?.()) names.push(job.name);
    return names;
  }
}
