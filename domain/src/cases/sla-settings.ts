import { z } from 'zod';
import { idField, wholeNumberField } from '../input/fields';
import { SEVERITIES } from './severity';

const hoursField = wholeNumberField(1, 8760, 'sla_hours');

export const slaHoursSchema = z.object({
  critical: hoursField,
  high: hoursField,
  medium: hoursField,
  low: hoursField,
});
export type SlaHours = z.infer<typeof slaHoursSchema>;

export const DEFAULT_SLA_HOURS: SlaHours = { critical: 4, high: 24, medium: 72, low: 168 };

export const slaSchema = slaHoursSchema.extend({
  opening_hours_for: z
    .array(z.enum(SEVERITIES))
    .overwrite((chosen) => SEVERITIES.filter((severity) => chosen.includes(severity)))
    .meta({ description: "The severities that count only the depot's opening hours" }),
});
export type Sla = z.infer<typeof slaSchema>;
export const slaChangeSchema = slaSchema.partial({ opening_hours_for: true });
export type SlaChange = z.infer<typeof slaChangeSchema>;

export const DEFAULT_SLA: Sla = { ...DEFAULT_SLA_HOURS, opening_hours_for: [] };

export const slaExampleRequestSchema = slaSchema.extend({ depot_id: idField });
export type SlaExampleRequest = z.infer<typeof slaExampleRequestSchema>;

const localTime = z.iso.datetime({ local: true }).meta({ description: "In the organisation's zone" });
export const slaExampleSchema = z.object({
  reported: localTime,
  due: z.record(z.enum(SEVERITIES), localTime),
});
export type SlaExample = z.infer<typeof slaExampleSchema>;
