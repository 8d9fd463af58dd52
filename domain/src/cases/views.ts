import { z } from 'zod';
import { CATEGORY_KINDS } from '../fleet/fleet';
import { checkpointSchema } from '../ledger/checkpoint';
import { caseEventSchema, filedReportSchema, type CaseEvent } from './event';
import { FLAGS } from './flags';
import { namedNoteSchema } from './note';
import { photoSchema } from './photo';
import { SEVERITIES } from './severity';
import { CLOSED_STATUSES, STATUSES } from './status';

const time = z.iso.datetime();

export const caseRowSchema = filedReportSchema.extend({
  id: z.uuid(),
  org_id: z.uuid(),
  status: z.enum(STATUSES),
  severity: z.enum(SEVERITIES).nullable(),
  reporter_id: z.uuid(),
  assignee_id: z.uuid().nullable(),
  resolution_note: z.string().nullable(),
  reject_reason: z.string().nullable(),
  created_at: time,
  updated_at: time,
  due_at: time.nullable(),
  closed_at: time.nullable(),
  closed_on: z.iso
    .date()
    .nullable()
    .meta({ description: "The date of `closed_at` in the organisation's zone" }),
  registration: z.string(),
  fleet_number: z.string().nullable(),
  depot_name: z.string(),
  category_name: z.string(),
  category_kind: z.enum(CATEGORY_KINDS),
  reporter_name: z.string(),
  assignee_name: z.string().nullable(),
  off_road: z.boolean().meta({ description: 'Whether this case holds its vehicle off the road' }),
  off_road_since: time.nullable().meta({ description: "When this case's hold began" }),
  duplicate_of: z.uuid().nullable(),
  main_case_outcome: z
    .enum(CLOSED_STATUSES)
    .nullable()
    .meta({ description: 'On a duplicate whose main case is closed' }),
  waiting_until: z.iso.date().nullable(),
  queue_position: z
    .int()
    .nullable()
    .meta({ description: "For a New case, in full or in a reporter's list; 1 is next at its depot" }),
  photo_count: z.int(),
  unread: z.boolean().meta({ description: 'Whether you have an unread alert on it' }),
  overdue: z.boolean(),
  flags: z.array(z.enum(FLAGS)).meta({ description: 'Empty for reporters' }),
});
export type CaseRow = z.infer<typeof caseRowSchema>;

const eventNamesSchema = z.object({
  actor_name: z.string(),
  from_name: z.string().nullable().meta({ description: 'On assigned: the earlier assignee' }),
  to_name: z.string().nullable().meta({ description: 'On assigned: the new assignee' }),
  names: z
    .record(z.string(), z.string())
    .nullable()
    .meta({ description: 'On corrected: the name of each id in it' }),
  actor_name_then: z.string().meta({ description: "Each of these is as it was at the event's time" }),
  from_name_then: z.string().nullable(),
  to_name_then: z.string().nullable(),
  names_then: z.record(z.string(), z.string()).nullable(),
});
export type TimelineEvent = CaseEvent & z.infer<typeof eventNamesSchema>;

// As an intersection, it would be published as two closed objects, each of which forbids the other's fields.
const [firstType, ...otherTypes] = caseEventSchema.options.map((event: z.ZodObject) =>
  event.extend(eventNamesSchema.shape),
);
const timelineEventSchema = z.discriminatedUnion('type', [
  firstType!,
  ...otherTypes,
]) as z.ZodType as z.ZodType<TimelineEvent, TimelineEvent>;

type NamesThen = 'actor_name_then' | 'from_name_then' | 'to_name_then' | 'names_then';

/** For an event whose earlier names are not known. */
export function withPresentNames(
  event: CaseEvent & Omit<z.infer<typeof eventNamesSchema>, NamesThen>,
): TimelineEvent {
  const { actor_name, from_name, to_name, names } = event;
  return {
    actor_name_then: actor_name,
    from_name_then: from_name,
    to_name_then: to_name,
    names_then: names,
    ...event,
  };
}

const duplicateSchema = caseRowSchema.pick({
  id: true,
  number: true,
  description: true,
  reporter_name: true,
  created_at: true,
  photo_count: true,
});

function forStaff<Schema extends z.ZodType>(schema: Schema, meaning: string): z.ZodNullable<Schema> {
  return schema.nullable().meta({ description: `For staff: ${meaning}` });
}

export const fullCaseSchema = caseRowSchema.extend({
  make: z.string(),
  model: z.string(),
  registration_then: z
    .string()
    .meta({ description: 'Each of these is as it was when the case was reported' }),
  depot_name_then: z.string(),
  category_name_then: z.string(),
  events: z.array(timelineEventSchema),
  photos: z.array(photoSchema),
  suggested_severity: z.enum(SEVERITIES).nullable(),
  vehicle_active: z.boolean(),
  hold_restorable: z.boolean().meta({ description: 'Whether reopening would restore a hold' }),
  notes: z.array(namedNoteSchema).meta({ description: 'Empty for reporters' }),
  duplicates: z.array(duplicateSchema).meta({ description: 'Empty for reporters' }),
  main_case: forStaff(z.object({ id: z.uuid(), number: z.int() }), 'on a duplicate'),
  held_by_other_case: forStaff(z.boolean(), 'whether another case holds the vehicle'),
  assignee_is_active_staff: forStaff(z.boolean(), 'whether a reopened case would stay with its assignee'),
  would_pass_over: forStaff(z.int(), 'what taking or reopening a case that has had no assignee would record'),
  would_pass_over_without_hold: forStaff(
    z.int(),
    'the same for reopening with off_road false, where a hold is restorable',
  ),
  would_self_promote: forStaff(z.boolean(), 'whether taking it would raise self_promoted'),
  deadlines: forStaff(z.record(z.enum(SEVERITIES), time), 'the due_at that each severity would give'),
  last_seq: z.int(),
  fingerprint: z.string(),
});
export type FullCase = z.infer<typeof fullCaseSchema>;

/** A case for its PDF. Phones cannot be trusted with named time zones, so the server gives the offsets. */
export const caseExportSchema = z.object({
  case: fullCaseSchema,
  checkpoint: forStaff(checkpointSchema, "the ledger's newest"),
  org_name: z.string(),
  time_zone: z.string(),
  exported_at: time,
  utc_offsets: z
    .record(z.string(), z.int())
    .meta({ description: "Minutes ahead of UTC in the organisation's zone, for each time in this answer" }),
});
export type CaseExport = z.infer<typeof caseExportSchema>;

export const OLDEST_OPEN_COUNT = 10;

export const overviewSchema = z.object({
  counts: z.record(z.enum(STATUSES), z.int()),
  closed_from: z.iso.date().meta({ description: 'Resolved and rejected count cases closed from this date' }),
  overdue: z.int(),
  needs_triage: z.int(),
  needs_owner: z.int(),
  stalled: z.int(),
  duplicates: z
    .int()
    .meta({ description: 'Closed as duplicates since closed_from, and left out of rejected' }),
  off_road: z.int().meta({ description: 'Vehicles that are off the road' }),
  oldest_open: z.array(caseRowSchema),
});
export type Overview = z.infer<typeof overviewSchema>;
