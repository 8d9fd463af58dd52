import { isRoutine, occasionsIn, type CaseEvent, type CaseState, type Occasion } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import type { PendingEntry, WorkerStep } from '../platform/pending-entries';
import { casesById, casesWhere } from './case-states';
import { ofLostAssignees } from './lost-assignees';
import { raiseAlerts } from './raise';
import type { AlertServices } from './services';
import { setTimers } from './timers';

// New hours can move the timers of tens of thousands of cases, and requests wait while a statement is made.
const CASES_IN_A_STATEMENT = 1000;

/** Raises the alerts that follow from new entries, and sets the timers of the cases that they changed. */
export function alertStep(services: AlertServices): WorkerStep {
  return async (db, orgId, entries) => {
    const ofKind = (kind: PendingEntry['kind']): PendingEntry[] =>
      entries.filter((entry) => entry.kind === kind);
    const changedIds = ofKind('event').map(({ case_id }) => case_id!);
    const [events, changed, unrated] = await Promise.all([
      eventsOf(db, ofKind('event')),
      casesById(db, orgId, changedIds),
      unratedAfterSlaChange(db, orgId, ofKind('admin_log')),
    ]);
    const occasions = await Promise.all([
      ofEvents(db, events),
      ofNotes(db, orgId, ofKind('note')),
      ofLostAssignees(db, orgId, ofKind('staff_left'), events, services.clock()),
    ]);
    const states = new Map([...changed, ...unrated].map((state) => [state.id, state]));
    const timed = [...states.values()];
    for (let start = 0; start < timed.length; start += CASES_IN_A_STATEMENT) {
      await setTimers(db, orgId, timed.slice(start, start + CASES_IN_A_STATEMENT), services.clock());
    }
    await raiseAlerts(services, db, orgId, occasions.flat());
  };
}

async function eventsOf(db: Db, entries: PendingEntry[]): Promise<CaseEvent[]> {
  if (entries.length === 0) return [];
  return runPlanned(
    db,
    sql<CaseEvent>`select case_events.* from case_events join unnest(
      ${entries.map(({ case_id }) => case_id)}::uuid[], ${entries.map(({ seq }) => seq)}::integer[]
    ) with ordinality entry (case_id, seq, place) using (case_id, seq) order by place`,
  );
}

async function ofEvents(db: Db, taken: CaseEvent[]): Promise<Occasion[]> {
  const notable = taken.filter((event) => !isRoutine(event));
  if (notable.length === 0) return [];
  const caseIds = [...new Set(notable.map(({ case_id }) => case_id))];
  // Earlier comments change nothing that an alert depends on, and a case can have hundreds.
  const others = await runPlanned(
    db,
    sql<CaseEvent>`select * from case_events where case_id = any(${caseIds}) and type <> 'comment'`,
  );
  const occasions = caseIds.flatMap((caseId) => {
    const ofCase = (events: CaseEvent[]): CaseEvent[] => events.filter(({ case_id }) => case_id === caseId);
    // By seq, since every erased event has the same id.
    const wanted = new Set(ofCase(notable).map(({ seq }) => seq));
    const history = [...ofCase(others).filter(({ seq }) => !wanted.has(seq)), ...ofCase(notable)];
    return occasionsIn(
      history.sort((one, other) => one.seq - other.seq),
      ({ seq }) => wanted.has(seq),
    );
  });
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

/** A deadline stays as it was set, but the time for triage follows today's hours for critical cases. */
async function unratedAfterSlaChange(db: Db, orgId: string, entries: PendingEntry[]): Promise<CaseState[]> {
  if (entries.length === 0) return [];
  const change = await db
    .selectFrom('admin_log')
    .select('id')
    .where('id', 'in', entryIds(entries))
    .where('subject', '=', 'sla')
    // The entry holds only what changed.
    .where(sql<boolean>`after ? 'critical'`)
    .executeTakeFirst();
  return change ? casesWhere(db, orgId, (is) => is('closed_at', 'is', null).and('severity', 'is', null)) : [];
}

function entryIds(entries: PendingEntry[]): string[] {
  return entries.map(({ entry_id }) => entry_id!);
}
