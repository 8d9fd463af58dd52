import {
  can,
  caseActionSchema,
  checkInput,
  isLowerSeverity,
  permissionFor,
  statusRefusal,
  textRefusal,
  type ActionType,
  type CaseAction,
  type Checked,
  type FullCase,
  type MessageKey,
  type Role,
  type Severity,
} from '@vehicle-cases/domain';

/** What someone has chosen and typed for an action. `to` is a severity or a member's id. */
interface ActionInput {
  type: ActionType;
  to?: string | null;
  text?: string;
}

/** The request for the version that was read, checked by the server's own rules. */
export function checkAction(version: FullCase, input: ActionInput): Checked<CaseAction> {
  const expected_updated_at = input.type === 'comment' ? null : version.updated_at;
  const checked = checkInput(caseActionSchema, { ...input, expected_updated_at });
  const fields = checked.ok && textRefusal(input.type, checked.value.text ?? '')?.fields;
  return fields ? { ok: false, fields } : checked;
}

/** Whether there is something to choose, write or know first. Any other action is sent by its one tap. */
export function needsForm(type: ActionType, version: FullCase): boolean {
  return type === 'take' ? casesPassedOver(type, version) > 0 : type !== 'start' && type !== 'wait';
}

/** Why an action whose form is open is not possible for the case as it now is. */
export function actionBlocker(version: FullCase, type: ActionType, role: Role, now: Date): MessageKey | null {
  if (!can(role, permissionFor(type, version.status))) return 'reassign_forbidden';
  return statusRefusal(version, type, now)?.message ?? null;
}

export function preselected(type: ActionType, version: FullCase): Severity | null {
  return type === 'set_severity' ? (version.severity ?? version.suggested_severity) : null;
}

/** An ordinary rating or first assignment asks for no reason, to keep the usual way short. */
export function asksForText(type: ActionType, version: FullCase, to: string | null): boolean {
  if (type === 'set_severity') return ratingDeparture(version, to as Severity | null) !== null;
  return type !== 'assign' || version.status !== 'new' || casesPassedOver(type, version) > 0;
}

export function casesPassedOver(type: ActionType, { would_pass_over }: FullCase): number {
  return type === 'take' || type === 'assign' ? (would_pass_over ?? 0) : 0;
}

/** Why a rating is worth a reason, if it is. */
export function ratingDeparture(version: FullCase, to: Severity | null): 'lowering' | 'departing' | null {
  const { severity, suggested_severity: suggested } = version;
  if (to === null) return null;
  if (isLowerSeverity(to, severity)) return 'lowering';
  return severity === null && suggested !== null && suggested !== to ? 'departing' : null;
}
