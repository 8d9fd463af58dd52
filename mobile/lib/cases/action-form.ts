import {
  actionKey,
  can,
  caseActionSchema,
  checkInput,
  COMMENTS_END_AT_EVENTS,
  flagOfRating,
  FULL_AT_EVENTS,
  MAX_NOTES,
  newNoteSchema,
  permissionFor,
  STATUS_TABLE,
  statusRefusal,
  textRefusal,
  visibleLength,
  type ActionType,
  type Actor,
  type CaseAction,
  type Checked,
  type FullCase,
  type MessageKey,
  type Severity,
} from '@vehicle-cases/domain';

/** A note is no action on the case, but it is written and sent like one. */
export type FormType = ActionType | 'note';
export type FormRequest = CaseAction | { type: 'note'; text: string };

/** What someone has chosen and typed for an action, under the names of its request's fields. */
interface ActionInput extends Record<string, unknown> {
  type: FormType;
}

/** The request for the version that was read, checked by the server's own rules. */
export function checkAction(version: FullCase, input: ActionInput): Checked<FormRequest> {
  if (input.type === 'note') return checkNote(input);
  const expected_updated_at = input.type === 'comment' ? null : version.updated_at;
  const checked = checkInput(caseActionSchema, { ...input, expected_updated_at });
  const fields = checked.ok && textRefusal(input.type, checked.value.text ?? '')?.fields;
  return fields ? { ok: false, fields } : checked;
}

function checkNote(input: ActionInput): Checked<FormRequest> {
  const checked = checkInput(newNoteSchema, input);
  if (!checked.ok) return checked;
  const text = checked.value.text ?? '';
  return visibleLength(text) > 0
    ? { ok: true, value: { type: 'note', text } }
    : { ok: false, fields: { text: 'note_required' } };
}

/** Equal for two requests that ask for the same thing. */
export function requestKey(caseId: string, request: FormRequest): string {
  return request.type === 'note' ? `note ${request.text}` : actionKey(caseId, request);
}

export function leastText(type: FormType): number {
  return type === 'note' ? 1 : STATUS_TABLE[type].minText;
}

/** Why an action whose form is open is not possible for the case as it now is. */
export function actionBlocker(version: FullCase, type: FormType, actor: Actor, now: Date): MessageKey | null {
  if (type === 'note') return version.notes.length >= MAX_NOTES ? 'notes_full' : null;
  if (!can(actor.role, permissionFor(type, version.status))) return 'reassign_forbidden';
  const handBack = type === 'hand_back' ? handBackBlocker(version, actor) : null;
  return statusRefusal(version, type, now)?.message ?? handBack ?? capacityBlocker(version, type);
}

/** The server would take a second request for a new assignee, but nobody would be told of it. */
export function handBackBlocker({ assignee_id, flags }: FullCase, actor: Actor): MessageKey | null {
  if (assignee_id !== actor.id) return 'not_your_case';
  return flags.includes('needs_owner') ? 'already_handed_back' : null;
}

function capacityBlocker({ last_seq, off_road }: FullCase, type: ActionType): MessageKey | null {
  const fits = ['resolve', 'reject', 'duplicate'].includes(type) || (type === 'set_off_road' && off_road);
  if (last_seq >= FULL_AT_EVENTS && !fits) return 'case_full';
  return type === 'comment' && last_seq >= COMMENTS_END_AT_EVENTS ? 'comments_full' : null;
}

/** How many cases in the queue would be passed over by taking or assigning this one. */
export function casesPassedOver({ would_pass_over }: FullCase): number {
  return would_pass_over ?? 0;
}

/** Why a rating is worth a reason, if it is. */
export function ratingDeparture(
  version: FullCase,
  to: Severity | undefined,
): 'lowering' | 'underRating' | 'departing' | null {
  const { severity, suggested_severity: suggested } = version;
  if (to === undefined) return null;
  const flag = flagOfRating(version, to);
  if (flag) return flag === 'downgraded' ? 'lowering' : 'underRating';
  return severity === null && suggested !== null && suggested !== to ? 'departing' : null;
}
