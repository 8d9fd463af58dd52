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

/** What someone has chosen and typed for an action, under the names of its request's fields. */
interface ActionInput extends Record<string, unknown> {
  type: ActionType;
}

/** The request for the version that was read, checked by the server's own rules. */
export function checkAction(version: FullCase, input: ActionInput): Checked<CaseAction> {
  const expected_updated_at = input.type === 'comment' ? null : version.updated_at;
  const checked = checkInput(caseActionSchema, { ...input, expected_updated_at });
  const fields = checked.ok && textRefusal(input.type, checked.value.text ?? '')?.fields;
  return fields ? { ok: false, fields } : checked;
}

/** Why an action whose form is open is not possible for the case as it now is. */
export function actionBlocker(version: FullCase, type: ActionType, role: Role, now: Date): MessageKey | null {
  if (!can(role, permissionFor(type, version.status))) return 'reassign_forbidden';
  return statusRefusal(version, type, now)?.message ?? null;
}

/** How many cases in the queue would be passed over by taking or assigning this one. */
export function casesPassedOver({ would_pass_over }: FullCase): number {
  return would_pass_over ?? 0;
}

/** Why a rating is worth a reason, if it is. */
export function ratingDeparture(
  version: FullCase,
  to: Severity | undefined,
): 'lowering' | 'departing' | null {
  const { severity, suggested_severity: suggested } = version;
  if (to === undefined) return null;
  if (isLowerSeverity(to, severity)) return 'lowering';
  return severity === null && suggested !== null && suggested !== to ? 'departing' : null;
}
