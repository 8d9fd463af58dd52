import { z } from 'zod';
import { can, canSeeCase, type Actor } from '../access/permissions';
import { refusal, type Refusal } from '../messages/refusal';
import { FULL_AT_EVENTS } from './capacity';
import { appendEvents, type Change, type EventContext } from './chain';
import type { PhotoRecord } from './event';
import type { CaseState } from './state';

export const MAX_PHOTOS = 6;
export const MAX_WORK_PHOTOS = 24;
export const MAX_PHOTO_BYTES = 1_500_000;
export const MAX_PHOTO_PIXELS = 25_000_000;

export const PHOTO_KINDS = ['report', 'work'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export const photoSchema = z.object({
  id: z.uuid(),
  case_id: z.uuid(),
  kind: z.enum(PHOTO_KINDS),
  storage_path: z.string(),
  width: z.int(),
  height: z.int(),
  created_at: z.iso.datetime(),
});
export type Photo = z.infer<typeof photoSchema>;

/** Staff add work photos, and the reporter those of the report: in any status, since a draft can arrive late. */
export function photoAccessRefusal(
  state: Pick<CaseState, 'reporter_id'>,
  kind: PhotoKind,
  actor: Actor,
): Refusal | null {
  if (!canSeeCase(actor, state)) return refusal('not_found');
  if (kind === 'work') return can(actor.role, 'handle_cases') ? null : refusal('forbidden');
  return actor.id === state.reporter_id ? null : refusal('forbidden', 'photo_not_yours');
}

export function photoLimitRefusal(state: CaseState, kind: PhotoKind): Refusal | null {
  const { photo_count, work_photo_count, last_seq } = state;
  if (last_seq >= FULL_AT_EVENTS) return refusal('case_full');
  if (kind === 'work')
    return work_photo_count < MAX_WORK_PHOTOS ? null : refusal('too_many_photos', 'too_many_work_photos');
  return photo_count - work_photo_count < MAX_PHOTOS ? null : refusal('too_many_photos');
}

export function addPhoto(
  state: CaseState,
  photo: PhotoRecord,
  kind: PhotoKind,
  context: EventContext,
): Change {
  const details = kind === 'work' ? { photo, kind } : { photo };
  return appendEvents(state, [{ type: 'photo_added', to_value: photo.id, details }], context);
}
