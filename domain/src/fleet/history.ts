import { z } from 'zod';
import { eventsOfType, type CaseEvent } from '../cases/event';
import { applyEvent, initialState } from '../cases/state';
import { caseExportSchema, fullCaseSchema } from '../cases/views';
import { says } from '../input/check';
import { dateField, parameter } from '../input/fields';

export const historyQuerySchema = z
  .object({
    from: parameter(dateField),
    to: parameter(dateField),
    after: parameter(z.coerce.number().pipe(z.int32().min(0))).meta({
      description: 'The `next` of the page before',
    }),
  })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], ...says('period_order') });
export type HistoryQuery = Partial<z.output<typeof historyQuerySchema>>;

/** A page of the cases that a vehicle had in a period, in the order of their numbers. */
export const vehicleHistorySchema = caseExportSchema.omit({ case: true }).extend({
  cases: z.array(fullCaseSchema),
  next: z.int().nullable(),
  case_count: z.int().meta({ description: 'On all pages' }),
  photo_count: z.int(),
  starts_at: z.iso.datetime().nullable(),
  ends_at: z.iso.datetime().nullable(),
});
export type VehicleHistory = z.infer<typeof vehicleHistorySchema>;

/** `until` is null while it lasts. `numbers` are those of the cases that held the vehicle. */
export interface TimeOffRoad {
  since: string;
  until: string | null;
  numbers: number[];
}

/** Each time that these cases kept a vehicle off the road, earliest first. Holds that meet or overlap are one time. */
export function timesOffRoad(vehicleId: string, cases: { events: CaseEvent[] }[]): TimeOffRoad[] {
  const holds = cases
    .flatMap(({ events }) => holdsOn(vehicleId, events))
    .sort((a, b) => Date.parse(a.since) - Date.parse(b.since));
  const times: TimeOffRoad[] = [];
  for (const hold of holds) {
    const last = times.at(-1);
    if (!last || (last.until !== null && last.until < hold.since)) {
      times.push(hold);
      continue;
    }
    if (last.until !== null && (hold.until === null || hold.until > last.until)) last.until = hold.until;
    last.numbers = [...new Set([...last.numbers, ...hold.numbers])];
  }
  return times;
}

function holdsOn(vehicleId: string, events: CaseEvent[]): TimeOffRoad[] {
  const [created] = eventsOfType(events, 'created');
  if (!created) return [];
  const holds: TimeOffRoad[] = [];
  let state = initialState(created);
  for (const event of events) {
    if (event !== created) state = applyEvent(state, event);
    const isHeld = state.off_road_since !== null && state.vehicle_id === vehicleId;
    const running = holds.at(-1)?.until === null ? holds.at(-1) : undefined;
    if (isHeld && !running) holds.push({ since: event.created_at, until: null, numbers: [state.number] });
    if (!isHeld && running) running.until = event.created_at;
  }
  return holds;
}
