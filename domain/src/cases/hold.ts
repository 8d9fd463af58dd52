import type { CaseEvent } from './event';
import type { CaseState } from './state';
import { isClosed } from './status';

/**
 * What an event did to its case's hold on the vehicle. It is `passed` to a main case, `received` from a
 * duplicate, and `moved` to another vehicle by a correction.
 */
export const HOLD_CHANGES = [
  'placed',
  'lifted',
  'kept',
  'passed',
  'received',
  'moved',
  'not_restored',
] as const;
export type HoldChange = (typeof HOLD_CHANGES)[number];

type Hold = Pick<CaseState, 'off_road_since' | 'hold_restorable'>;

/** Null when the event left the hold alone. */
export function holdChange(before: Hold, event: CaseEvent): HoldChange | null {
  if (event.type === 'created') return event.details.report.drivable ? null : 'placed';
  if (event.details.hold) return event.details.hold;
  // Events from before there were holds name none. In those, closing lifts a hold and reopening restores it.
  if (event.type === 'status_changed' && isClosed(event.to_value) && before.off_road_since) return 'lifted';
  return event.type === 'reopened' && before.hold_restorable ? 'placed' : null;
}

export const NO_HOLD: Hold = { off_road_since: null, hold_restorable: false };

export function holdAfter(before: Hold, event: CaseEvent): Hold {
  const { off_road_since, hold_restorable } = before;
  switch (holdChange(before, event)) {
    case 'placed':
      return { off_road_since: event.created_at, hold_restorable: false };
    case 'received':
      return { off_road_since: event.details.off_road_since ?? event.created_at, hold_restorable: false };
    case 'lifted':
    case 'passed':
      return { off_road_since: null, hold_restorable: event.type === 'status_changed' };
    case 'not_restored':
      return NO_HOLD;
    case 'kept':
    case 'moved':
    case null:
      return { off_road_since, hold_restorable };
  }
}

/** What each of a case's events did to its hold, in their order. */
export function holdChanges(events: CaseEvent[]): (HoldChange | null)[] {
  let hold = NO_HOLD;
  return events.map((event) => {
    const change = holdChange(hold, event);
    hold = holdAfter(hold, event);
    return change;
  });
}

/** A vehicle is off the road since the earliest of its holds began. Null when there is none. */
export function earliestHold(cases: Pick<CaseState, 'off_road_since'>[]): string | null {
  return cases.flatMap(({ off_road_since }) => off_road_since ?? []).sort()[0] ?? null;
}
