import { z } from 'zod';
import { ROLES } from '../access/permissions';
import { SEVERITIES } from './severity';

export const EVENT_TYPES = [
  'created',
  'assigned',
  'severity_set',
  'status_changed',
  'comment',
  'reopened',
  'photo_added',
] as const;

/** What a `created` event records: the report, its number and its depot. */
export const filedReportSchema = z.object({
  number: z.int(),
  client_id: z.string(),
  vehicle_id: z.uuid(),
  depot_id: z.uuid(),
  category_id: z.uuid(),
  description: z.string(),
  drivable: z.boolean(),
  odometer_km: z.int().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  location_text: z.string().nullable(),
  reported_at: z.iso.datetime().nullable(),
});
export type FiledReport = z.infer<typeof filedReportSchema>;

const photoRecordSchema = z.object({ id: z.uuid(), sha256: z.string(), width: z.int(), height: z.int() });
export type PhotoRecord = z.infer<typeof photoRecordSchema>;

const eventDetailsSchema = z
  .object({
    report: filedReportSchema.meta({ description: 'On created' }),
    passed_over: z.int().meta({ description: 'On the assigned event of a take or first assign' }),
    from_due_at: z.iso.datetime().nullable().meta({ description: 'On severity_set' }),
    to_due_at: z.iso.datetime().meta({ description: 'On severity_set' }),
    suggested: z.enum(SEVERITIES).meta({ description: 'On a first rating that differs from the suggestion' }),
    photo: photoRecordSchema.meta({ description: 'On photo_added' }),
  })
  .partial();

/** An event as it is stored. Everything but `hash` is hashed, so it holds no names or emails. */
export const caseEventSchema = z.object({
  id: z.uuid(),
  org_id: z.uuid(),
  case_id: z.uuid(),
  seq: z.int(),
  type: z.enum(EVENT_TYPES),
  actor_id: z.uuid(),
  actor_role: z.enum(ROLES),
  from_value: z.string().nullable(),
  to_value: z.string().nullable(),
  text: z.string().nullable(),
  details: eventDetailsSchema,
  created_at: z.iso.datetime(),
  hash: z.string(),
});
export type CaseEvent = z.infer<typeof caseEventSchema>;

/** What a rule says happened, before it gets its actor, time and place in the chain. */
export type Happening = Pick<CaseEvent, 'type'> &
  Partial<Pick<CaseEvent, 'from_value' | 'to_value' | 'text' | 'details'>>;
