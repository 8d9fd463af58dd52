import { z } from 'zod';
import { cursorField, idField, parameter } from '../input/fields';

export const ALERT_KINDS = [
  'off_road',
  'released',
  'critical',
  'assigned',
  'comment',
  'note',
  'closed',
  'needs_triage',
  'due_soon',
  'overdue',
  'needs_owner',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** All that a reporter is shown, also of the alerts that they got while they were staff. */
export const REPORTER_ALERT_KINDS: readonly AlertKind[] = ['released', 'comment', 'closed'];
/** These stay on screen until they are dismissed. */
export const URGENT_ALERT_KINDS: readonly AlertKind[] = ['off_road', 'critical'];

const OUTCOMES = ['resolved', 'rejected', 'duplicate'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const alertSchema = z.object({
  id: z.uuid(),
  kind: z.enum(ALERT_KINDS),
  case_id: z.uuid(),
  case_number: z.int(),
  registration: z.string().meta({ description: 'Of the vehicle that the case was on then' }),
  outcome: z.enum(OUTCOMES).nullable().meta({ description: 'On closed' }),
  count: z.int().meta({ description: 'While it is unread, further comments or notes join the same alert' }),
  created_at: z.iso.datetime().meta({ description: 'Of the latest thing that it tells of' }),
  read: z.boolean(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertQuerySchema = z.object({ cursor: parameter(cursorField) });

export const alertPageSchema = z.object({
  items: z.array(alertSchema),
  next_cursor: z.string().nullable(),
  unread: z.int(),
});
export type AlertPage = z.infer<typeof alertPageSchema>;

export const readAlertsSchema = z.object({ case_id: idField.nullish() });

/** The data of an `alert` event on the stream. */
export type AlertNotice = Pick<Alert, 'id' | 'kind' | 'case_id'>;
