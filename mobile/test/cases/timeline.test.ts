import type { NamedNote, TimelineEvent } from '@vehicle-cases/domain';
import { latestMessage, timelineOf } from '@/lib/cases/timeline';

const at = (minute: number) => `2027-01-06T10:0${minute}:00.000Z`;
const event = (id: string, minute: number) =>
  ({ id, type: 'comment', created_at: at(minute) }) as TimelineEvent;
const note = (id: string, minute: number) => ({ id, created_at: at(minute) }) as NamedNote;

it('puts each note among the events by its time, and after an event of the same moment', () => {
  const merged = timelineOf(
    [event('a', 1), event('c', 3), event('e', 5)],
    [note('b', 2), note('d', 3), note('f', 6)],
  );
  expect(merged.map(({ id }) => id).join('')).toBe('abcdef');
});

it('gives the later of the last comment and the last note', () => {
  expect(latestMessage([event('comment', 2)], [note('note', 1)])?.id).toBe('comment');
  expect(latestMessage([event('comment', 2)], [note('note', 3)])?.id).toBe('note');
  expect(latestMessage([], [])).toBeUndefined();
});
