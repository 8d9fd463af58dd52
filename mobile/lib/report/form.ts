import {
  CATEGORY_KINDS,
  checkInput,
  descriptionField,
  locationTextField,
  typedOdometerField,
  type FieldProblems,
} from '@vehicle-cases/domain';
import { z } from 'zod';
import {
  chosenCategorySchema,
  chosenVehicleSchema,
  DRAFT_VERSION,
  photoFileSchema,
  type ChosenVehicle,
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
  vehicle: chosenVehicleSchema.nullable(),
  kind: z.enum(CATEGORY_KINDS).nullable(),
  category: chosenCategorySchema.nullable(),
  drivable: z.boolean().nullable(),
  description: z.string(),
  odometer: z.string(),
  location_text: z.string(),
  position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  photos: z.array(photoFileSchema),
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

export function blankForm(clientId: string, vehicle: ChosenVehicle | null): ReportForm {
  return {
    version: DRAFT_VERSION,
    client_id: clientId,
    step: 'subject',
    vehicle,
    kind: null,
    category: null,
    drivable: null,
    description: '',
    odometer: '',
    location_text: '',
    position: null,
    photos: [],
  };
}

/** Whether the form holds work that would be missed: more than the taps of the first step. */
export function isBegun(form: ReportForm): boolean {
  const typed = form.description + form.odometer + form.location_text;
  return typed.trim() !== '' || form.photos.length > 0 || form.position !== null;
}

/** What stands in the way of leaving a step. */
export function stepProblems(form: ReportForm, step: Step): FieldProblems {
  const checked = checkInput(step === 'subject' ? subjectSchema : wholeSchema, form);
  return checked.ok ? {} : checked.fields;
}

/** The step to show: the stored one, or an earlier one that still has a problem. */
export function currentStep(form: ReportForm): Step {
  const unfinished = (step: Step): boolean => Object.keys(stepProblems(form, step)).length > 0;
  return STEPS.find((step) => step === form.step || unfinished(step)) ?? form.step;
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

export function formOf({ client_id, payload, vehicle, category, photos }: Draft): ReportForm {
  const { lat, lng } = payload;
  return {
    ...blankForm(client_id, vehicle),
    step: 'review',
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
