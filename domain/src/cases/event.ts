import { z } from 'zod';
import { ROLES } from '../access/permissions';
import { LASTING_FLAGS } from './flags';
import { HOLD_CHANGES } from './hold';
import { SEVERITIES } from './severity';
import { CLOSED_STATUSES, STATUSES } from './status';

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

export const CORRECTABLE_FIELDS = ['vehicle_id', 'category_id', 'depot_id', 'odometer_km'] as const;
const correctionSchema = filedReportSchema
  .pick({ vehicle_id: true, category_id: true, depot_id: true, odometer_km: true })
  .partial();
export type Correction = z.infer<typeof correctionSchema>;

/** A closing note is the text of the event that closed the case, while it also stands on the case's row. */
const ERASED_PARTS = ['text', 'closing_note', 'report', 'photo', 'work_photo'] as const;
export type ErasedPart = (typeof ERASED_PARTS)[number];

const none = z.null();
const status = z.enum(STATUSES);
const severity = z.enum(SEVERITIES);
const time = z.iso.datetime();

const anyDetails = z.object({
  flags: z.array(z.enum(LASTING_FLAGS)).optional().meta({ description: 'Lasting flags that it raises' }),
  hold: z
    .enum(HOLD_CHANGES)
    .optional()
    .meta({ description: "What it does to the case's hold on its vehicle" }),
  off_road_since: time.optional().meta({ description: 'When a hold that is received began' }),
});
export type EventDetails = z.infer<typeof anyDetails>;

/** Everything but `hash` is hashed, so an event holds no names or emails. */
const anyEvent = z.object({
  id: z.uuid(),
  org_id: z.uuid(),
  case_id: z.uuid(),
  seq: z.int(),
  actor_id: z.uuid(),
  actor_role: z.enum(ROLES),
  from_value: none,
  to_value: none,
  text: z.string().nullable(),
  details: anyDetails,
  created_at: time,
  hash: z.string(),
});

/** An event as it is stored. Only erasure changes a stored event, so a field that is added to a type must be optional. */
export const caseEventSchema = z.discriminatedUnion('type', [
  anyEvent.extend({
    type: z.literal('created'),
    to_value: z.literal('new'),
    details: anyDetails.extend({ report: filedReportSchema }),
  }),
  anyEvent.extend({
    type: z.literal('assigned'),
    from_value: z.uuid().nullable(),
    to_value: z.uuid(),
    details: anyDetails.extend({
      passed_over: z.int().optional().meta({ description: 'On a take or first assign' }),
    }),
  }),
  anyEvent.extend({
    type: z.literal('severity_set'),
    from_value: severity.nullable(),
    to_value: severity,
    details: anyDetails.extend({
      from_due_at: time.nullable(),
      to_due_at: time,
      half_time_at: time.optional().meta({ description: 'In opening hours: when half of them have gone' }),
      due_soon_at: time.optional().meta({ description: 'In opening hours: when three quarters have' }),
      suggested: severity
        .optional()
        .meta({ description: 'On a first rating that differs from the suggestion' }),
      promoted_past: z
        .int()
        .optional()
        .meta({ description: 'New cases that it moved past, unless as suggested' }),
    }),
  }),
  anyEvent.extend({
    type: z.literal('status_changed'),
    from_value: status,
    to_value: status,
    details: anyDetails.extend({
      until: z.iso.date().optional().meta({ description: 'On waiting: when the parts are expected' }),
      duplicate_of: z.uuid().optional().meta({ description: 'On a rejection as a duplicate: the main case' }),
    }),
  }),
  anyEvent.extend({ type: z.literal('comment') }),
  anyEvent.extend({ type: z.literal('reopened'), from_value: status, to_value: status }),
  anyEvent.extend({
    type: z.literal('photo_added'),
    to_value: z.uuid(),
    details: anyDetails.extend({ photo: photoRecordSchema, kind: z.literal('work').optional() }),
  }),
  anyEvent.extend({
    type: z.literal('off_road_set'),
    details: anyDetails.extend({ hold: z.enum(['placed', 'lifted']) }),
  }),
  anyEvent.extend({
    type: z.literal('corrected'),
    details: anyDetails.extend({ before: correctionSchema, after: correctionSchema }),
  }),
  anyEvent.extend({ type: z.literal('handed_back') }),
  anyEvent.extend({ type: z.literal('duplicate_added') }),
  anyEvent.extend({ type: z.literal('duplicate_moved'), from_value: z.uuid(), to_value: z.uuid() }),
  anyEvent.extend({
    type: z.literal('main_case_changed'),
    to_value: z.enum([...CLOSED_STATUSES, 'reopened']),
  }),
  anyEvent.extend({
    type: z.literal('erased'),
    details: anyDetails.extend({
      seq: z.int().meta({ description: 'The event whose content was erased' }),
      part: z.enum(ERASED_PARTS),
    }),
  }),
]);
export type CaseEvent = z.infer<typeof caseEventSchema>;
export type EventType = CaseEvent['type'];
export type EventOf<Type extends EventType> = Extract<CaseEvent, { type: Type }>;

export const EVENT_TYPES: EventType[] = caseEventSchema.options.map(({ shape }) => shape.type.value);

/** An event before it gets its actor, time and place in the chain. A field that may be empty may be left out. */
export type NewEvent<Type extends EventType = EventType> = Type extends EventType
  ? EmptyIsOptional<Pick<EventOf<Type>, 'type' | 'from_value' | 'to_value' | 'text' | 'details'>>
  : never;

type EmptyIsOptional<Fields> = Partial<Fields> & {
  [Name in keyof Fields as MayBeEmpty<Fields[Name]> extends true ? never : Name]: Fields[Name];
};
type MayBeEmpty<Value> = null extends Value ? true : Record<never, never> extends Value ? true : false;

/** The events of these types, in their order. */
export function eventsOfType<Event extends { type: string }, Type extends Event['type']>(
  events: Event[],
  ...types: Type[]
): Extract<Event, { type: Type }>[] {
  return events.filter((event): event is Extract<Event, { type: Type }> =>
    types.includes(event.type as Type),
  );
}
