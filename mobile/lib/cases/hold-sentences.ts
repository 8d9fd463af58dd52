import { holdChanges, type CaseEvent, type HoldChange } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';

export interface HoldLine {
  /** Its subject is the event's actor. */
  text: string;
  /** Whether the event leaves the vehicle stopped. */
  stops: boolean;
}

/** What a case's events did to its hold, by `seq`, for those whose own sentence does not say it. */
export function holdLines(events: CaseEvent[], t: TFunction): Map<string, HoldLine> {
  const changes = holdChanges(events);
  return new Map(
    events.flatMap((event, place) => {
      const change = changes[place];
      if (!change || event.type === 'off_road_set') return [];
      const stops = change !== 'lifted' && change !== 'not_restored';
      return [[String(event.seq), { text: t(`vehicles.hold.${wording(change, event)}`), stops }]];
    }),
  );
}

function wording(change: HoldChange, event: CaseEvent): HoldChange | 'reported' | 'liftedUnrepaired' {
  if (event.type === 'created') return 'reported';
  return change === 'lifted' && event.to_value !== 'resolved' ? 'liftedUnrepaired' : change;
}
