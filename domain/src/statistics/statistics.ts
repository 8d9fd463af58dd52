import { z } from 'zod';
import { LASTING_FLAGS } from '../cases/flags';
import { SEVERITIES } from '../cases/severity';
import { STAGES } from '../cases/stages';
import { CATEGORY_KINDS } from '../fleet/fleet';
import { says } from '../input/check';
import { dateField, idField, parameter } from '../input/fields';

export const STATS_LEVELS = ['organisation', 'depot', 'vehicle'] as const;
export type StatsLevel = (typeof STATS_LEVELS)[number];
export const STATS_PERIODS = ['30d', '90d', '12m', 'this_month', 'last_month'] as const;
export type StatsPeriod = (typeof STATS_PERIODS)[number];
export const TOP_VEHICLE_COUNT = 10;

/** `period` counts back from `to`, or from the organisation's today, and is used when `from` is left out. */
export const statsQuerySchema = z
  .object({
    level: parameter(z.enum(STATS_LEVELS)),
    id: parameter(idField),
    from: parameter(dateField),
    to: parameter(dateField),
    period: parameter(z.enum(STATS_PERIODS)),
  })
  .refine(({ level, id }) => (level ?? 'organisation') === 'organisation' || id !== undefined, {
    path: ['id'],
    ...says('required'),
  });
export type StatsQuery = z.output<typeof statsQuerySchema>;

const period = { from: z.iso.date(), to: z.iso.date() };
const figure = z.number().nullable();
const flagCounts = z.record(z.enum(LASTING_FLAGS), z.int());

export const statsSchema = z.object({
  ...period,
  previous: z.object(period).meta({ description: 'The period to set these figures beside' }),
  per_week: z.array(z.object({ week_start: z.iso.date(), count: z.int() })),
  by_category: z.array(
    z.object({ category_id: z.uuid(), name: z.string(), kind: z.enum(CATEGORY_KINDS), count: z.int() }),
  ),
  top_vehicles: z.array(z.object({ vehicle_id: z.uuid(), registration: z.string(), count: z.int() })),
  resolved_count: z.int(),
  median_resolve_seconds: figure,
  within_sla_percent: figure,
  met_count: z.int(),
  missed_count: z.int(),
  deadlines_met_percent: figure,
  duplicate_count: z.int(),
});
export type Stats = z.infer<typeof statsSchema>;

const fairnessGroupSchema = z.object({
  depot_id: z.uuid(),
  depot_name: z.string(),
  severity: z.enum(SEVERITIES).nullable(),
  count: z.int(),
  resolved_count: z.int(),
  within_sla_count: z.int(),
  rejected_count: z.int(),
  overdue_count: z.int(),
  /** Of those resolved late or overdue, the ones that had no assignee halfway to their deadline. */
  slow_start_count: z.int(),
  needs_triage_count: z.int(),
  met_count: z.int(),
  missed_count: z.int(),
  missed_seconds: z
    .record(z.enum(STAGES), z.number())
    .meta({ description: 'Summed over the missed cases, each up to its deadline' }),
  median_first_rating_seconds: figure,
  median_first_assignment_seconds: figure,
  within_sla_percent: figure,
  rejected_percent: z.number(),
});
export type FairnessGroup = z.infer<typeof fairnessGroupSchema>;

export const fairnessSchema = z.object({
  ...period,
  groups: z.array(fairnessGroupSchema),
  flags: flagCounts,
});
export type Fairness = z.infer<typeof fairnessSchema>;

const staffRowSchema = z.object({
  member_id: z.uuid(),
  name: z.string(),
  open: z.int().meta({ description: 'Now, whatever the period' }),
  taken: z.int(),
  resolved: z.int(),
  rejected: z.int(),
  flags: flagCounts,
});
export type StaffRow = z.infer<typeof staffRowSchema>;

export const staffFiguresSchema = z.object({ ...period, items: z.array(staffRowSchema) });
export type StaffFigures = z.infer<typeof staffFiguresSchema>;
