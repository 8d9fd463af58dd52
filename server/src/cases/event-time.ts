import { timeAfter, type CaseState } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPrepared } from '../db/prepared';
import type { Services } from '../platform/routes';

type TimeServices = Pick<Services, 'clock' | 'log'>;

/** The time for new events on these locked cases. */
export async function timeAfterEvents(services: TimeServices, db: Db, cases: CaseState[]): Promise<Date> {
  // No event is later than its case's `updated_at`, so they need to be read only when that lies ahead.
  const now = services.clock();
  const ahead = cases.filter(({ updated_at }) => Date.parse(updated_at) > now.getTime());
  if (ahead.length === 0) return now;
  const [latest] = await runPrepared(
    db,
    sql<{ time: string }>`
      select max(created_at) as time from case_events
      join unnest(${ahead.map(({ id }) => id)}::uuid[], ${ahead.map(({ last_seq }) => last_seq)}::integer[])
        latest (case_id, seq) using (case_id, seq)`,
  );
  return timeAfterStamp(services, latest!.time);
}

export function timeAfterStamp({ clock, log }: TimeServices, previous: string | null): Date {
  const { time, clocksDisagree } = timeAfter(previous, clock());
  if (clocksDisagree) log.error({ previous, now: time }, "a stored time is far ahead of this server's clock");
  return time;
}
