import { isRoutine, occasionsIn, type CaseEvent, type CaseState, type Occasion } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import type { PendingEntry, WorkerStep } from '../platform/pending-entries';
import { casesById, casesWhere } from './case-states';
import { raiseAlerts } from './raise';
import type { AlertServices } from './services';
import { setTimers } from './timers';

/** Raises the alerts that follow from new entries, and sets the timers of the cases that they changed. */
export function alertStep(services: AlertServices): WorkerStep {
  return async (db, orgId, entries) => {
    const ofKind = (kind: PendingEntry['kind']): PendingEntry[] =>
      entries.filter((entry) => entry.kind === kind);
    const changedIds = ofKind('event').map(({ case_id }) => case_id!);
    const [changed, unrated, ...occasions] = await Promise.all([
      casesById(db, orgId, changedIds),
      unratedAfterSlaChange(db, orgId, ofKind('admin_log')),
      ofEvents(db, ofKind('event')),
      ofNotes(db, orgId, ofKind('note')),
      ...ofKind('staff_left').map((entry) => ofStaffLeaving(db, entry, services.clock())),
    ]);
    const states = new Map([...changed, ...unrated].map((state) => [state.id, state]));
    await setTimers(db, orgId, [...states.values()], services.clock());
    await raiseAlerts(services, db, orgId, occasions.flat());
  };
}

async function ofEvents(db: Db, entries: PendingEntry[]): Promise<Occasion[]> {
  if (entries.length === 0) return [];
  const taken = await runPlanned(
    db,
    sql<CaseEvent>`select case_events.* from case_events join unnest(
      ${entries.map(({ case_id }) => case_id)}::uuid[], ${entries.map(({ seq }) => seq)}::integer[]
    ) with ordinality entry (case_id, seq, place) using (case_id, seq) order by place`,
  );
  const notable = taken.filter((event) => !isRoutine(event));
  if (notable.length === 0) return [];
  const caseIds = [...new Set(notable.map(({ case_id }) => case_id))];
  const wanted = new Set(notable.map(({ id }) => id));
  // Earlier comments change nothing that an alert depends on, and a case can have hundreds.
  const events = await runPlanned(
    db,
    sql<CaseEvent>`select * from case_events
      where case_id = any(${caseIds}) and (type <> 'comment' or id = any(${[...wanted]})) order by seq`,
  );
  const occasions = caseIds.flatMap((caseId) =>
    occasionsIn(
      events.filter(({ case_id }) => case_id === caseId),
      ({ id }) => wanted.has(id),
    ),
  );
  const repeats = await Promise.all(occasions.map((occasion) => isToldElsewhere(db, occasion)));
  return occasions.filter((_, place) => !repeats[place]);
}

/** Whoever reported one fault several times hears once that its main case was closed. */
async function isToldElsewhere(db: Db, { kind, outcome, state }: Occasion): Promise<boolean> {
  const { duplicate_of: mainId, reporter_id, number } = state;
  if (kind !== 'closed' || outcome === 'duplicate' || mainId === null) return false;
  const other = await db
    .selectFrom('cases')
    .select('id')
    .where('reporter_id', '=', reporter_id)
    .where((is) => is('id', '=', mainId).or(is('duplicate_of', '=', mainId).and('number', '<', number)))
    .executeTakeFirst();
  return other !== undefined;
}

async function ofNotes(db: Db, orgId: string, entries: PendingEntry[]): Promise<Occasion[]> {
  if (entries.length === 0) return [];
  const notes = await db
    .selectFrom('case_notes')
    .select(['case_id', 'author_id', 'created_at'])
    .where('id', 'in', entryIds(entries))
    .where('erases', 'is', null)
    .orderBy('created_at')
    .execute();
  const states = await casesById(
    db,
    orgId,
    notes.map(({ case_id }) => case_id),
  );
  return notes.flatMap(({ case_id, author_id, created_at }) =>
    states
      .filter(({ id }) => id === case_id)
      .map((state) => ({ kind: 'note', state, actorId: author_id, at: created_at })),
  );
}

/** A case that was handed back has had the flag since then. */
async function ofStaffLeaving(db: Db, entry: PendingEntry, now: Date): Promise<Occasion[]> {
  const left = await casesWhere(db, entry.org_id, (is) =>
    is('assignee_id', '=', entry.entry_id).and('closed_at', 'is', null).and('handed_back', '=', false),
  );
  return left.map((state) => ({
    kind: 'needs_owner',
    state,
    actorId: entry.actor_id,
    at: now.toISOString(),
  }));
}

/** A deadline stays as it was set, but the time for triage follows today's hours. */
async function unratedAfterSlaChange(db: Db, orgId: string, entries: PendingEntry[]): Promise<CaseState[]> {
  if (entries.length === 0) return [];
  const change = await db
    .selectFrom('admin_log')
    .select('id')
    .where('id', 'in', entryIds(entries))
    .where('subject', '=', 'sla')
    .executeTakeFirst();
  return change ? casesWhere(db, orgId, (is) => is('closed_at', 'is', null).and('severity', 'is', null)) : [];
}

function entryIds(entries: PendingEntry[]): string[] {
  return entries.map(({ entry_id }) => entry_id!);
}
