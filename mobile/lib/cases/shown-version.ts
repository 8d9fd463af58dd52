import { closingEvent, eventsOfType, type FullCase, type TimelineEvent } from '@vehicle-cases/domain';

/** The version of a case that someone has been shown. Their actions are sent against this version. */
export interface ShownVersion {
  version: FullCase;
  /** The events that came with the last change of version and that the reader did not just make. */
  newEvents: TimelineEvent[];
}

/** Moves to a later version, and points out everything that it adds. */
export function withAllChanges(shown: FullCase, latest: FullCase): ShownVersion {
  return { version: latest, newEvents: eventsSince(shown, latest) };
}

/** The same, leaving out the reader's own events. The answer to a comment or a retry can hold other people's. */
export function withOthersChanges(shown: FullCase, latest: FullCase, memberId: string): ShownVersion {
  return {
    version: latest,
    newEvents: eventsSince(shown, latest).filter((event) => event.actor_id !== memberId),
  };
}

/** Whether `latest` may replace `shown` unannounced: it differs only in photos, notes, erasures, the clock or the queue. */
export function isQuietUpdate(shown: Pick<FullCase, 'last_seq'>, latest: FullCase): boolean {
  return (
    latest.last_seq >= shown.last_seq &&
    eventsSince(shown, latest).every(({ type }) => type === 'photo_added' || type === 'erased')
  );
}

/** An older version that is still being shown, without what has been erased or anonymised since. */
export function withoutErased(shown: FullCase, latest: FullCase): FullCase {
  if (latest.last_seq <= shown.last_seq) return shown;
  const { description, location_text, lat, lng, reporter_name, notes, duplicates } = latest;
  const events = latest.events.filter(({ seq }) => seq <= shown.last_seq);
  const closingNote = closingEvent(events)?.text ?? null;
  return {
    ...shown,
    ...{ description, location_text, lat, lng, reporter_name, notes, duplicates, events },
    assignee_name: eventsOfType(events, 'assigned').at(-1)?.to_name ?? null,
    resolution_note: shown.resolution_note && closingNote,
    reject_reason: shown.reject_reason && closingNote,
    photos: shown.photos.filter((photo) => latest.photos.some(({ id }) => id === photo.id)),
  };
}

function eventsSince(shown: Pick<FullCase, 'last_seq'>, latest: FullCase): TimelineEvent[] {
  return latest.events.filter((event) => event.seq > shown.last_seq);
}
