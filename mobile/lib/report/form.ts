import {
  CATEGORY_KINDS,
  checkInput,
  descriptionField,
  locationTextField,
  typedOdometerField,
  type FieldProblems,
} from '@vehicle-cases/domain';
import { z } from 'zod';
import { blankForm } from './blank-form';
import {
  chosenCategorySchema,
  chosenVehicleSchema,
  DRAFT_VERSION,
  photoFileSchema,
  type Draft,
  type NewDraft,
} from './draft';

export const STEPS = ['subject', 'details', 'review'] as const;
export type Step = (typeof STEPS)[number];

/** A report as far as it has been filled in, with its texts exactly as typed. */
export const reportFormSchema = z.object({
  version: z.literal(DRAFT_VERSION),
  client_id: z.string(),
  step: z.enum(STEPS),
  /** Why the server refused the draft that this form was made from. */
  refusal: z.string().nullable(),
  vehicle: chosenVehicleSchema.nullable(),
  kind: z.enum(CATEGORY_KINDS).nullable(),
  category: chosenCategorySchema.nullable(),
  drivable: z.boolean().nullable(),
  description: z.string(),
  odometer: z.string(),
  location_text: z.string(),
  position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  photos: z.array(photoFileSchema),
  /** Chosen but not yet stored. If nothing is preparing them, they were lost when the app closed. */
  unprepared_photos: z.int().default(0),
  /** The last one removed. Its file is kept for Undo. */
  removed_photo: photoFileSchema.nullable().default(null),
});
export type ReportForm = z.infer<typeof reportFormSchema>;

const subjectSchema = z.object({
  vehicle: chosenVehicleSchema,
  kind: z.enum(CATEGORY_KINDS),
  category: chosenCategorySchema,
});
const wholeSchema = subjectSchema.extend({
  drivable: z.boolean(),
  description: descriptionField,
  odometer: typedOdometerField,
  location_text: locationTextField,
});

/** Whether there is a report to come back to. The vehicle does not count, since it may be preselected. */
export function isBegun(form: ReportForm): boolean {
  return form.kind !== null;
}

type Listed = { id: string; active: boolean }[] | undefined;

/** Whether the form's vehicle or category has been deactivated since it was chosen. */
export function isRetired(choice: { id: string } | null, list: Listed): boolean {
  return list?.some(({ id, active }) => id === choice?.id && !active) ?? false;
}

/** What stands in the way of leaving the form's present step. */
export function stepProblems(form: ReportForm): FieldProblems {
  const checked = checkInput(form.step === 'subject' ? subjectSchema : wholeSchema, form);
  return checked.ok ? {} : checked.fields;
}

/** The finished form as a draft, or null while anything is missing. */
export function draftOf(form: ReportForm, now: Date): NewDraft | null {
  const checked = checkInput(wholeSchema, form);
  if (!checked.ok) return null;
  const { vehicle, category, description, drivable, odometer, location_text } = checked.value;
  const payload = {
    vehicle_id: vehicle.id,
    category_id: category.id,
    description,
    drivable,
    odometer_km: odometer,
    lat: form.position?.lat ?? null,
    lng: form.position?.lng ?? null,
    location_text: location_text || null,
    reported_at: now.toISOString(),
  };
  return { client_id: form.client_id, payload, vehicle, category, photos: form.photos };
}

export function formOf({ client_id, payload, vehicle, category, photos, last_error }: Draft): ReportForm {
  const { lat, lng } = payload;
  return {
    ...blankForm(client_id),
    step: 'review',
    refusal: last_error,
    vehicle,
    kind: category.kind,
    category,
    drivable: payload.drivable,
    description: payload.description,
    odometer: String(payload.odometer_km ?? ''),
    location_text: payload.location_text ?? '',
    position: lat === null || lng === null ? null : { lat, lng },
    photos: photos.map(({ id, file }) => ({ id, file })),
  };
}
