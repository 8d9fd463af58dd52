import type { EventType, FullCase } from '@vehicle-cases/domain';
import type { FormRequest, FormType } from './action-form';

/** A request that was sent and not answered, and where the case stood then. */
export interface LostAttempt {
  request: FormRequest;
  afterSeq: number;
  noteCount: number;
}

const FIRST_EVENT: Record<Exclude<FormType, 'note' | 'hand_back' | 'comment'>, EventType> = {
  take: 'assigned',
  assign: 'assigned',
  set_severity: 'severity_set',
  start: 'status_changed',
  wait: 'status_changed',
  resolve: 'status_changed',
  reject: 'status_changed',
  reopen: 'reopened',
  set_off_road: 'off_road_set',
  correct: 'corrected',
  duplicate: 'status_changed',
};

/** Whether the case shows that the server carried it out. */
export function hasArrived(attempt: LostAttempt, { events, notes }: FullCase, memberId: string): boolean {
  const { type, text } = attempt.request;
  if (type === 'note' || type === 'hand_back') {
    return notes.slice(attempt.noteCount).some((note) => note.author_id === memberId && note.text === text);
  }
  const since = events.filter((event) => event.seq > attempt.afterSeq && event.type !== 'photo_added');
  // Every action but a comment is checked against a version, so it can only be the next thing that happened.
  return (type === 'comment' ? since : since.slice(0, 1)).some(
    (event) =>
      event.actor_id === memberId &&
      (event.type === 'comment'
        ? event.text === text
        : type !== 'comment' && event.type === FIRST_EVENT[type] && (text === null || event.text === text)),
  );
}
