import { z } from 'zod';

export const ADMIN_SUBJECTS = [
  'depot',
  'vehicle',
  'category',
  'member',
  'invite',
  'api_key',
  'sla',
  'organisation',
] as const;
export type AdminSubject = (typeof ADMIN_SUBJECTS)[number];

const valuesSchema = z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]));

export const adminLogEntrySchema = z.object({
  id: z.uuid(),
  actor_id: z.uuid().nullable().meta({ description: "Null for an operator's command" }),
  actor_name: z.string().nullable(),
  actor_name_then: z.string().nullable(),
  subject: z.enum(ADMIN_SUBJECTS),
  subject_name: z.string().meta({ description: 'Its name, registration or code at the time' }),
  subject_name_now: z.string().nullable().meta({ description: 'Of a member, vehicle, depot or category' }),
  depot_names_then: z
    .record(z.string(), z.string())
    .meta({ description: 'Of each depot_id in before and after' }),
  action: z.enum(['created', 'changed', 'revoked', 'joined', 'signed_out', 'anonymised', 'deleted_account']),
  before: valuesSchema.nullable(),
  after: valuesSchema.nullable(),
  created_at: z.iso.datetime(),
});
export type AdminLogEntry = z.infer<typeof adminLogEntrySchema>;
