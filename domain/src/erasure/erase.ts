import { z } from 'zod';
import { actionTextField } from '../cases/action';
import { appendEvents, type Change, type EventContext } from '../cases/chain';
import { eventsOfType, type CaseEvent, type ErasedPart } from '../cases/event';
import type { CaseState } from '../cases/state';
import { isClosed } from '../cases/status';
import { says } from '../input/check';
import { idField } from '../input/fields';
import { visibleLength } from '../input/text';
import { refusal, type Refusal } from '../messages/refusal';
import { isErased } from './erased';

const MIN_REASON_LENGTH = 5;

export const erasureSchema = z
  .object({
    seq: z.int32().min(1).nullish().meta({ description: 'The event whose content is to go' }),
    note_id: idField.nullish(),
    text: actionTextField.meta({ description: 'The reason' }),
  })
  .refine(({ seq, note_id }) => (seq == null) !== (note_id == null), { path: ['seq'], ...says('erase_one') });
export type ErasureRequest = z.input<typeof erasureSchema>;
export type Erasure = z.output<typeof erasureSchema>;

export function reasonRefusal(text: string | null): Refusal | null {
  if (visibleLength(text ?? '') >= MIN_REASON_LENGTH) return null;
  return { ...refusal('text_required'), fields: { text: 'text_required' } };
}

/** What erasing one of these events would remove. Null if it has nothing that can be erased. */
export function erasablePart(event: CaseEvent, events: CaseEvent[]): ErasedPart | null {
  if (isErased(event)) return null;
  if (event.type === 'created') return 'report';
  if (event.type === 'photo_added') return event.details.kind === 'work' ? 'work_photo' : 'photo';
  if (event.text === null) return null;
  return event.seq === closingEvent(events)?.seq ? 'closing_note' : 'text';
}

/** The event whose text stands on the row of a closed case. */
export function closingEvent<Event extends CaseEvent>(events: Event[]): Event | undefined {
  const last = eventsOfType<CaseEvent, 'status_changed' | 'reopened'>(
    events,
    'status_changed',
    'reopened',
  ).at(-1);
  return last && isClosed(last.to_value) ? (last as Event) : undefined;
}

/** Any case takes it, also a closed or a full one. Erasing the same thing again changes nothing. */
export function decideErasure(
  state: CaseState,
  { target, events, reason }: { target: CaseEvent; events: CaseEvent[]; reason: string | null },
  context: EventContext,
): Change | { refusal: Refusal } {
  if (isErased(target)) return appendEvents(state, [], context);
  const part = erasablePart(target, events);
  if (!part) return { refusal: refusal('nothing_to_erase') };
  return appendEvents(state, [{ type: 'erased', text: reason, details: { seq: target.seq, part } }], context);
}
