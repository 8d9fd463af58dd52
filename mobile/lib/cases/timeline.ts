import { eventsOfType, type NamedNote, type TimelineEvent } from '@vehicle-cases/domain';

export type TimelineItem = TimelineEvent | (NamedNote & { type: 'note' });

/** Events in their order, with each note after the last event that is not later than it. */
export function timelineOf(events: TimelineEvent[], notes: NamedNote[]): TimelineItem[] {
  const waiting = notes.map((note) => ({ ...note, type: 'note' as const }));
  const merged = events.flatMap((event): TimelineItem[] => {
    const firstLater = waiting.findIndex((note) => note.created_at >= event.created_at);
    return [...waiting.splice(0, firstLater === -1 ? waiting.length : firstLater), event];
  });
  return [...merged, ...waiting];
}

export function authorOf(item: TimelineItem): { name: string; role: NamedNote['author_role'] } {
  return item.type === 'note'
    ? { name: item.author_name, role: item.author_role }
    : { name: item.actor_name, role: item.actor_role };
}

export function latestMessage(events: TimelineEvent[], notes: NamedNote[]): TimelineItem | undefined {
  return timelineOf(eventsOfType(events, 'comment').slice(-1), notes.slice(-1)).at(-1);
}
