import {
  erasablePart,
  eventsOfType,
  isErased,
  type ErasedPart,
  type NamedNote,
  type TimelineEvent,
} from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import { nameThen } from '../common/names';

export type TimelineItem = TimelineEvent | (NamedNote & { type: 'note' });

export type ErasablePart = ErasedPart | 'note';

/** Erased events share one id, so an event goes by its `seq`. */
export function keyOf(item: TimelineItem): string {
  return item.type === 'note' ? item.id : String(item.seq);
}

/** Events in their order, with each note after the last event that is not later than it. */
export function timelineOf(events: TimelineEvent[], notes: NamedNote[]): TimelineItem[] {
  const waiting = notes.map((note) => ({ ...note, type: 'note' as const }));
  const merged = events.flatMap((event): TimelineItem[] => {
    const firstLater = waiting.findIndex((note) => note.created_at >= event.created_at);
    return [...waiting.splice(0, firstLater === -1 ? waiting.length : firstLater), event];
  });
  return [...merged, ...waiting];
}

export function authorOf(item: TimelineItem, t: TFunction): { name: string; role: NamedNote['author_role'] } {
  return item.type === 'note'
    ? { name: nameThen(item.author_name_then, item.author_name, t), role: item.author_role }
    : { name: nameThen(item.actor_name_then, item.actor_name, t), role: item.actor_role };
}

export function latestMessage(events: TimelineEvent[], notes: NamedNote[]): TimelineItem | undefined {
  const messages = timelineOf(
    eventsOfType(events, 'comment'),
    notes.filter(({ erases }) => !erases),
  );
  return messages.filter((message) => !wasErased(message)).at(-1);
}

export function wasErased(item: TimelineItem): boolean {
  return item.type === 'note' ? item.erased : isErased(item);
}

export function erasableIn(item: TimelineItem, events: TimelineEvent[]): ErasablePart | null {
  if (item.type !== 'note') return erasablePart(item, events);
  return item.erased ? null : 'note';
}
