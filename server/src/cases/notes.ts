import {
  decideNote,
  ERASED_TEXT,
  type CaseNote,
  type CaseState,
  type NamedNote,
  type NewNote,
} from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { advisoryLock } from '../db/lock';
import { runPrepared } from '../db/prepared';
import { refuse } from '../platform/errors';
import type { Services } from '../platform/routes';
import type { Caller } from '../platform/sessions';
import { timeAfterEvents } from './event-time';
import { eventContext, lockCase } from './store';

interface Known {
  count: number;
  author_name: string;
}

/** It leaves the case's row as it is, so it makes nobody's action stale. */
export async function addNote(
  services: Services,
  db: Db,
  caller: Caller,
  caseId: string,
  request: NewNote,
): Promise<{ note: NamedNote; isNew: boolean }> {
  const clientId = request.client_id ?? null;
  if (clientId) advisoryLock(db, `note ${caller.id} ${clientId}`);
  const [state, [known], [earlier]] = await Promise.all([
    lockCase(db, caller, caseId),
    runPrepared(
      db,
      sql<Known>`select (select count(*) from case_notes where case_id = ${caseId} and erases is null),
          display_name as author_name
        from members where id = ${caller.id}`,
    ),
    runPrepared(
      db,
      sql<CaseNote>`select id, org_id, case_id, author_id, author_role, text, created_at from case_notes
        where author_id = ${caller.id} and client_id = ${clientId}`,
    ),
  ]);
  const { count, author_name } = known!;
  const context = eventContext(caller, await timeAfterEvents(services, db, [state]));
  const note = decideNote(state, request, { earlier, count }, context);
  if ('refusal' in note) refuse(note.refusal);
  if (!earlier) saveNote(db, services.feed, state, note, clientId);
  const erasure = { erased: earlier?.text === ERASED_TEXT, erases: null };
  return { note: { ...note, ...erasure, author_name, author_name_then: author_name }, isNew: !earlier };
}

export function saveNote(
  db: Db,
  feed: Pick<Services['feed'], 'publish'>,
  { updated_at }: CaseState,
  { id, org_id, case_id, author_id, author_role, text, created_at, erases }: CaseNote & { erases?: string },
  clientId: string | null = null,
): void {
  db.enqueue(sql`insert into case_notes (id, org_id, case_id, author_id, author_role, text, created_at, client_id, erases)
    values (${id}, ${org_id}, ${case_id}, ${author_id}, ${author_role}, ${text}, ${created_at}, ${clientId}, ${erases ?? null})`);
  db.afterCommit(() =>
    feed.publish({ type: 'case', id: case_id, org_id, reporter_id: null, updated_at, listings: [] }),
  );
}
