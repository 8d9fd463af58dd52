import { categorySchema, filedReportSchema, fleetVehicleSchema } from '@vehicle-cases/domain';
import { z } from 'zod';

/** A new field with a default keeps it. For any other change, raise it and convert older drafts as they are read. */
export const DRAFT_VERSION = 1;

// Copies, so that a draft can be shown after sign-out has wiped the fleet's lists.
export const chosenVehicleSchema = fleetVehicleSchema
  .pick({
    id: true,
    registration: true,
    fleet_number: true,
    make: true,
    model: true,
  })
  .partial({ fleet_number: true });
export type ChosenVehicle = z.infer<typeof chosenVehicleSchema>;
export const chosenCategorySchema = categorySchema.pick({ id: true, kind: true, name: true });
export type ChosenCategory = z.infer<typeof chosenCategorySchema>;

export const photoFileSchema = z.object({
  /** Sent as the photo's `client_id`, so that a retry cannot add it twice. */
  id: z.string(),
  /** A name inside the draft photo folder, never a whole path. */
  file: z.string(),
});
export type PhotoFile = z.infer<typeof photoFileSchema>;

const photoProblemSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('missing') }),
  z.object({ kind: z.literal('refused'), message: z.string() }),
]);
export type PhotoProblem = z.infer<typeof photoProblemSchema>;

export const draftSchema = z.object({
  version: z.literal(DRAFT_VERSION),
  client_id: z.string(),
  // The shape alone: were a rule to tighten in an update, the draft would still be read, sent and answered.
  payload: filedReportSchema
    .omit({ number: true, depot_id: true, client_id: true })
    .extend({ reported_at: z.iso.datetime() }),
  vehicle: chosenVehicleSchema,
  category: chosenCategorySchema,
  /** Those that the server has not confirmed. */
  photos: z.array(photoFileSchema.extend({ problem: photoProblemSchema.nullable() })),
  /** The case, once the server has confirmed it. */
  filed: z.object({ id: z.string(), number: z.int() }).nullable(),
  refused: z.boolean(),
  /** False until a request with it has left the device. Drafts from 0.1.0 do not say. */
  may_have_arrived: z.boolean().default(true),
  /** Failures in a row. */
  attempts: z.int(),
  /** When to send next, by the phone's clock, or null when only a person or a reconnection will. */
  due_at: z.number().nullable(),
  /** The server's own words, when it answered. */
  last_error: z.string().nullable(),
});
export type Draft = z.infer<typeof draftSchema>;
export type NewDraft = Pick<Draft, 'client_id' | 'payload' | 'vehicle' | 'category'> & {
  photos: PhotoFile[];
};

export type DraftState = 'refused' | 'photo_problem' | 'offline' | 'sending' | 'retrying' | 'stopped';

export function draftState(draft: Draft, now: { sending: boolean; offline: boolean }): DraftState {
  if (draft.refused) return 'refused';
  if (!canSend(draft)) return 'photo_problem';
  if (now.offline && draft.due_at !== null) return 'offline';
  if (now.sending) return 'sending';
  return draft.due_at === null ? 'stopped' : 'retrying';
}

/** Whether the server surely does not have it, so that it can still be changed or discarded. */
export function canWithdraw(draft: Draft): boolean {
  return draft.refused || !draft.may_have_arrived;
}

/** Whether anything is left that sending could settle. */
export function canSend(draft: Draft): boolean {
  return !draft.refused && (draft.filed === null || draft.photos.some(({ problem }) => problem === null));
}
