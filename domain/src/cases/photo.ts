import { z } from 'zod';
import { canSeeCase, type Actor } from '../access/permissions';
import { refusal, type Refusal } from '../messages/refusal';
import { appendEvents, type Change, type EventContext } from './chain';
import type { PhotoRecord } from './event';
import type { CaseState } from './state';

export const MAX_PHOTOS = 6;
export const MAX_PHOTO_BYTES = 1_500_000;
export const MAX_PHOTO_PIXELS = 25_000_000;

export const photoSchema = z.object({
  id: z.uuid(),
  case_id: z.uuid(),
  storage_path: z.string(),
  width: z.int(),
  height: z.int(),
  created_at: z.iso.datetime(),
});
export type Photo = z.infer<typeof photoSchema>;

/** Photos are part of the report: its reporter may add them in any status, since a draft can arrive late. */
export function photoRefusal(
  state: Pick<CaseState, 'reporter_id' | 'photo_count'>,
  actor: Actor,
): Refusal | null {
  if (!canSeeCase(actor, state)) return refusal('not_found');
  if (actor.id !== state.reporter_id) return refusal('forbidden', 'photo_not_yours');
  return state.photo_count >= MAX_PHOTOS ? refusal('too_many_photos') : null;
}

export function addPhoto(state: CaseState, photo: PhotoRecord, context: EventContext): Change {
  return appendEvents(state, [{ type: 'photo_added', to_value: photo.id, details: { photo } }], context);
}
