import { addHours } from 'date-fns/addHours';
import { z } from 'zod';
import { wholeNumberField } from '../input/fields';
import { SEVERITIES, type Severity } from './severity';
import type { CaseState } from './state';
import { isClosed, type Status } from './status';

const hoursField = wholeNumberField(1, 8760, 'sla_hours');

export const slaHoursSchema = z.object({
  critical: hoursField,
  high: hoursField,
  medium: hoursField,
  low: hoursField,
});
export type SlaHours = z.infer<typeof slaHoursSchema>;

export const DEFAULT_SLA_HOURS: SlaHours = { critical: 4, high: 24, medium: 72, low: 168 };

export function dueAt(createdAt: string, severity: Severity, sla: SlaHours): string {
  return addHours(createdAt, sla[severity]).toISOString();
}

export function isOverdue({ status, due_at }: { status: Status; due_at: string | null }, now: Date): boolean {
  return !isClosed(status) && due_at !== null && now.getTime() > Date.parse(due_at);
}

/** By how many milliseconds a resolved case missed its deadline. Zero for every other case. */
export function resolvedLateBy({
  status,
  due_at,
  closed_at,
}: Pick<CaseState, 'status' | 'due_at' | 'closed_at'>): number {
  if (status !== 'resolved' || due_at === null || closed_at === null) return 0;
  return Math.max(Date.parse(closed_at) - Date.parse(due_at), 0);
}

/** An open, unrated case created before this time needs triage: were it critical, it would be overdue. */
export function triageCutoff(sla: SlaHours, now: Date): string {
  return addHours(now, -sla.critical).toISOString();
}

/** The first pair of levels where the graver one gets more time, which is allowed but seldom meant. */
export function invertedSlaPair(sla: SlaHours): { graver: Severity; milder: Severity } | null {
  for (const [place, graver] of SEVERITIES.entries()) {
    const milder = SEVERITIES.slice(place + 1).find((level) => sla[graver] > sla[level]);
    if (milder) return { graver, milder };
  }
  return null;
}
