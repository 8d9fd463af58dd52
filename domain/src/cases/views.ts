import { z } from 'zod';
import { CATEGORY_KINDS } from '../fleet/fleet';
import { caseEventSchema, filedReportSchema } from './event';
import { FLAGS } from './flags';
import { photoSchema } from './photo';
import { SEVERITIES } from './severity';
import { STATUSES } from './status';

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
  registration: z.string(),
  depot_name: z.string(),
  category_name: z.string(),
  category_kind: z.enum(CATEGORY_KINDS),
  reporter_name: z.string(),
  assignee_name: z.string().nullable(),
  photo_count: z.int(),
  overdue: z.boolean(),
  flags: z.array(z.enum(FLAGS)).meta({ description: 'Empty for reporters' }),
});
export type CaseRow = z.infer<typeof caseRowSchema>;

const eventNamesSchema = z.object({
  actor_name: z.string(),
  from_name: z.string().nullable().meta({ description: 'On assigned: the earlier assignee' }),
  to_name: z.string().nullable().meta({ description: 'On assigned: the new assignee' }),
});
const timelineEventSchema = caseEventSchema.and(eventNamesSchema);
export type TimelineEvent = z.infer<typeof timelineEventSchema>;

export const fullCaseSchema = caseRowSchema.extend({
  make: z.string(),
  model: z.string(),
  events: z.array(timelineEventSchema),
  photos: z.array(photoSchema),
  suggested_severity: z.enum(SEVERITIES).nullable(),
  queue_position: z.int().nullable().meta({ description: 'For a New case; 1 is next at its depot' }),
  would_pass_over: z
    .int()
    .nullable()
    .meta({ description: 'For staff, on a New case: what taking it now records' }),
  last_seq: z.int(),
  fingerprint: z.string(),
});
export type FullCase = z.infer<typeof fullCaseSchema>;

/** A case for its PDF. Phones cannot be trusted with named time zones, so the server gives the offsets. */
export const caseExportSchema = z.object({
  case: fullCaseSchema,
  org_name: z.string(),
  time_zone: z.string(),
  exported_at: time,
  utc_offsets: z
    .record(z.string(), z.int())
    .meta({ description: "Minutes ahead of UTC in the organisation's zone, for each time in this answer" }),
});
export type CaseExport = z.infer<typeof caseExportSchema>;

/** The data of a `case` event on the stream. */
export type CaseNotice = Pick<CaseRow, 'id' | 'updated_at'>;

export const OLDEST_OPEN_COUNT = 10;

export const overviewSchema = z.object({
  counts: z.record(z.enum(STATUSES), z.int()),
  closed_from: z.iso.date().meta({ description: 'Resolved and rejected count cases closed from this date' }),
  overdue: z.int(),
  needs_triage: z.int(),
  needs_owner: z.int(),
  oldest_open: z.array(caseRowSchema),
});
export type Overview = z.infer<typeof overviewSchema>;
