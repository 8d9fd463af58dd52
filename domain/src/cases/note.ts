import { z } from 'zod';
import { ROLES } from '../access/permissions';
import { ERASED_TEXT } from '../erasure/erased';
import { idField } from '../input/fields';
import { visibleLength } from '../input/text';
import { refusal, type Refusal } from '../messages/refusal';
import { actionTextField } from './action';
import type { EventContext } from './chain';
import type { CaseState } from './state';

export const MAX_NOTES = 500;

/** An internal note. It stands beside the case's chain and not in it, so that a reporter finds no trace of it. */
export const caseNoteSchema = z.object({
  id: z.uuid(),
  org_id: z.uuid(),
  case_id: z.uuid(),
  author_id: z.uuid(),
  author_role: z.enum(ROLES),
  text: z.string(),
  created_at: z.iso.datetime(),
});
export type CaseNote = z.infer<typeof caseNoteSchema>;

export const namedNoteSchema = caseNoteSchema.extend({
  author_name: z.string(),
  author_name_then: z.string(),
  erased: z.boolean(),
  erases: z
    .uuid()
    .nullable()
    .meta({ description: 'On the entry that records the erasure of a note: that note' }),
});
export type NamedNote = z.infer<typeof namedNoteSchema>;

export const newNoteSchema = z.object({ text: actionTextField, client_id: idField.nullish() });
export type NoteRequest = z.input<typeof newNoteSchema>;
export type NewNote = z.output<typeof newNoteSchema>;

export function createNote(
  { id, org_id }: CaseState,
  text: string,
  { actor, now, newId }: EventContext,
): CaseNote {
  const author = { author_id: actor.id, author_role: actor.role };
  return { id: newId(), org_id, case_id: id, ...author, text, created_at: now.toISOString() };
}

interface NoteFacts {
  /** The note that the author has sent this `client_id` for before. */
  earlier: CaseNote | undefined;
  count: number;
}

/** The note to answer with. It is to be stored unless it is the earlier one. */
export function decideNote(
  state: CaseState,
  { text }: NewNote,
  { earlier, count }: NoteFacts,
  context: EventContext,
): CaseNote | { refusal: Refusal } {
  if (earlier) {
    return earlier.case_id === state.id && (earlier.text === text || earlier.text === ERASED_TEXT)
      ? earlier
      : { refusal: refusal('client_id_reused') };
  }
  if (text === null || visibleLength(text) === 0) {
    return {
      refusal: { code: 'text_required', message: 'note_required', fields: { text: 'note_required' } },
    };
  }
  return count < MAX_NOTES
    ? createNote(state, text, context)
    : { refusal: refusal('case_full', 'notes_full') };
}
