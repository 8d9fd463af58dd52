import {
  blankEvent,
  createNote,
  decideErasure,
  ERASED_TEXT,
  refusal,
  type CaseEvent,
  type CaseState,
  type Erasure,
  type EventContext,
} from '@vehicle-cases/domain';
import { timeAfterEvents } from '../cases/event-time';
import { saveNote } from '../cases/notes';
import { blankReceipts } from '../cases/receipts';
import { eventContext, lockCase, saveChange } from '../cases/store';
import type { Db } from '../db/database';
import { scheduleRemoval } from '../photos/removals';
import { refuse } from '../platform/errors';
import { beginErasing, journalErasure, withoutSalt, type ErasureServices } from './journal';

interface Erasing {
  services: ErasureServices;
  db: Db;
  state: CaseState;
  reason: string;
  context: EventContext;
}

/** Erases an event's content or a note, as the owner. Gives the key of a photo that is now due to leave the store. */
export async function eraseFromCase(
  services: ErasureServices,
  db: Db,
  admin: { id: string; org_id: string },
  caseId: string,
  { seq, note_id, text }: Erasure & { text: string },
): Promise<string | null> {
  const actor = { ...admin, role: 'admin' as const };
  const state = await lockCase(db, actor, caseId);
  const context = eventContext(actor, await timeAfterEvents(services, db, [state]));
  beginErasing(db);
  const erasing = { services, db, state, reason: text, context };
  return note_id ? eraseNote(erasing, note_id).then(() => null) : eraseEvent(erasing, seq!);
}

async function eraseEvent(
  { services, db, state, reason, context }: Erasing,
  seq: number,
): Promise<string | null> {
  const { id: case_id, org_id, reporter_id } = state;
  const events = await db
    .selectFrom('case_events')
    .selectAll()
    .where('case_id', '=', case_id)
    .orderBy('seq')
    .$castTo<CaseEvent>()
    .execute();
  const target = events.find((event) => event.seq === seq) ?? refuse(refusal('not_found'));
  const change = decideErasure(state, { target, events, reason }, context);
  if ('refusal' in change) refuse(change.refusal);
  if (change.events.length === 0) return null;

  const { id, text, details } = blankEvent(target);
  await db
    .updateTable('case_events')
    .set({ id, text, details })
    .where((is) => is.and({ case_id, seq }))
    .execute();
  blankReceipts(db, target.actor_id, case_id);
  saveChange(db, services.feed, change);
  const record = { org_id, actor_id: context.actor.id, case_id, hash: target.hash };
  await journalErasure(services, db, { kind: 'event', ...record }, { reporter_id });
  if (target.type !== 'photo_added') return null;

  // The row stays, so that an upload that is sent again does not bring the photo back.
  const photo = await db
    .selectFrom('photos')
    .selectAll()
    .where('id', '=', target.to_value)
    .executeTakeFirstOrThrow();
  scheduleRemoval(db, photo, services.clock());
  return photo.storage_path;
}

async function eraseNote({ services, db, state, reason, context }: Erasing, id: string): Promise<void> {
  const { id: case_id, org_id } = state;
  const note = await db
    .selectFrom('case_notes')
    .selectAll()
    .where((is) => is.and({ id, case_id }))
    .executeTakeFirst();
  if (!note) refuse(refusal('not_found'));
  if (note.salt === null) return;

  await db
    .updateTable('case_notes')
    .set({ text: ERASED_TEXT, ...withoutSalt('note', note) })
    .where('id', '=', id)
    .execute();
  // The text of a hand-back is a note, and also part of that action's receipt.
  blankReceipts(db, note.author_id, case_id);
  saveNote(db, services.feed, state, { ...createNote(state, reason, context), erases: id });
  await journalErasure(
    services,
    db,
    { kind: 'note', org_id, actor_id: context.actor.id, case_id, note_id: id },
    {},
  );
}
