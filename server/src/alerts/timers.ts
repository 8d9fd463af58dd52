import {
  isOverdue,
  listingsOf,
  timersOf,
  type AlertTimer,
  type CaseState,
  type Occasion,
} from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import { batchRunner, type Batch } from '../platform/batches';
import type { Notice } from '../platform/feed';
import type { TimedJob } from '../platform/loop';
import { casesById } from './case-states';
import { raiseAlerts } from './raise';
import type { AlertServices } from './services';

const SWEEP_EVERY_MS = 2000;
const BATCH_SIZE = 100;
const BEHIND_AFTER_MS = 60_000;

/** Makes the waiting timers of these cases those that their rows now give. */
export async function setTimers(db: Db, orgId: string, states: CaseState[], now: Date): Promise<void> {
  if (states.length === 0) return;
  const sla = await db
    .selectFrom('sla_settings')
    .selectAll()
    .where('org_id', '=', orgId)
    .executeTakeFirstOrThrow();
  const timers = states.flatMap((state) =>
    timersOf(state, sla).map((timer) => ({ org_id: orgId, case_id: state.id, ...timer })),
  );
  // A raised timer waits again only when its moment moves into the future, for then the flag has gone and will return.
  await runPlanned(
    db,
    sql`with wanted as (
        select org_id, case_id, kind, deadline, fires_at
        from json_populate_recordset(null::alert_timers, ${JSON.stringify(timers)})
      ), dropped as (
        delete from alert_timers timer
        where case_id = any(${states.map(({ id }) => id)}) and not raised and not exists (
          select from wanted where (case_id, kind, deadline) = (timer.case_id, timer.kind, timer.deadline))
      )
      insert into alert_timers as timer (org_id, case_id, kind, deadline, fires_at) select * from wanted
      on conflict (case_id, kind, deadline) do update
      set fires_at = excluded.fires_at,
        raised = timer.raised and (timer.kind <> 'needs_triage' or excluded.fires_at <= ${now.toISOString()})
      where timer.fires_at <> excluded.fires_at`,
  );
}

/** Raises the alerts of the clock. It reads only the timers that have fallen due, through their index. */
export function deadlineSweep(services: AlertServices): TimedJob {
  const { database, clock } = services;
  const runBatches = batchRunner(database, 'timers', (db, batch) => raiseDue(services, db, batch));
  let pastIsSkipped = false;

  const organisationsDueBy = (time: Date): Promise<{ org_id: string }[]> =>
    database.withoutTransaction((db) =>
      runPlanned(
        db,
        sql<{ org_id: string }>`select distinct org_id from alert_timers where ${waitingAt(time)}`,
      ),
    );

  return {
    name: 'deadlines',
    everyMs: SWEEP_EVERY_MS,
    async run() {
      if (!pastIsSkipped) await database.asOwner((db) => skipPast(db, clock()), { patient: true });
      pastIsSkipped = true;
      return runBatches(await organisationsDueBy(clock()));
    },
    isBehind: async () =>
      (await organisationsDueBy(new Date(clock().getTime() - BEHIND_AFTER_MS))).length > 0,
  };
}

function waitingAt(time: Date): RawBuilder<unknown> {
  return sql`not raised and not from_upgrade and fires_at <= ${time.toISOString()}`;
}

/** The upgrade raises no alert for a moment that had passed before it. */
function skipPast(db: Db, now: Date): Promise<unknown> {
  return runPlanned(
    db,
    sql`update alert_timers set raised = fires_at <= ${now.toISOString()}, from_upgrade = false where from_upgrade`,
  );
}

async function raiseDue(services: AlertServices, db: Db, batch: Batch): Promise<boolean> {
  const { orgId } = batch;
  const now = services.clock();
  const due = await runPlanned(
    db,
    sql<{ case_id: string }>`select case_id from alert_timers
      where org_id = ${orgId} and ${waitingAt(now)} and ${batch.includes(sql`case_id`)}
      order by fires_at limit ${BATCH_SIZE}`,
  );
  const caseIds = (batch.subjects = due.map(({ case_id }) => case_id));
  const states = await casesById(db, orgId, caseIds);
  // A case may have changed while its entry still waits.
  await setTimers(db, orgId, states, now);
  const raised = await runPlanned(
    db,
    sql<Pick<AlertTimer, 'kind'> & { case_id: string }>`update alert_timers set raised = true
      where case_id = any(${caseIds}) and ${waitingAt(now)} returning case_id, kind`,
  );
  const occasions = states.flatMap((state) =>
    raised
      .filter(({ case_id, kind }) => case_id === state.id && !(kind === 'due_soon' && isOverdue(state, now)))
      .map(({ kind }): Occasion => ({ kind, state, actorId: null, at: now.toISOString() })),
  );
  await raiseAlerts(services, db, orgId, occasions);
  announceFlags(services, db, occasions);
  return due.length === BATCH_SIZE;
}

/** A flag that the clock raises changes rows and counts, also on the screens of staff who get no alert of it. */
function announceFlags({ feed }: AlertServices, db: Db, occasions: Occasion[]): void {
  const notices = occasions
    .filter(({ kind }) => kind !== 'due_soon')
    .map(({ state }): Notice => {
      const { id, org_id, updated_at } = state;
      return { type: 'case', id, org_id, reporter_id: null, updated_at, listings: listingsOf(null, state) };
    });
  if (notices.length > 0) feed.publishWithCommit(db, notices);
}
