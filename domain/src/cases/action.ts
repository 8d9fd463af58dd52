import canonicalize from 'canonicalize';
import { z } from 'zod';
import { says } from '../input/check';
import { idField, textField, timeField } from '../input/fields';
import { SEVERITIES } from './severity';

export const MAX_TEXT_LENGTH = 2000;

const common = {
  expected_updated_at: timeField,
  // Missing or short text is left to the rules, so that the loser of a race hears of the conflict first.
  text: textField(0, MAX_TEXT_LENGTH, 'text_length')
    .nullish()
    .transform((text) => text || null),
  client_id: idField.nullish(),
};

export const caseActionSchema = z.discriminatedUnion(
  'type',
  [
    z.object({ ...common, type: z.literal('take') }),
    z.object({ ...common, type: z.literal('start') }),
    z.object({ ...common, type: z.literal('wait') }),
    z.object({ ...common, type: z.literal('resolve') }),
    z.object({ ...common, type: z.literal('reject') }),
    z.object({ ...common, type: z.literal('reopen') }),
    z.object({ ...common, type: z.literal('assign'), to: idField }),
    z.object({ ...common, type: z.literal('set_severity'), to: z.enum(SEVERITIES) }),
    z.object({ ...common, type: z.literal('comment'), expected_updated_at: timeField.nullish() }),
  ],
  says('not_allowed_value'),
);
export type ActionRequest = z.input<typeof caseActionSchema>;
export type CaseAction = z.output<typeof caseActionSchema>;
export type ActionType = CaseAction['type'];
export type ActionOf<Type extends ActionType> = Extract<CaseAction, { type: Type }> & { type: Type };

export const takeNextSchema = z.object({ depot_id: idField.nullish(), client_id: idField.nullish() });
export type TakeNextRequest = z.input<typeof takeNextSchema>;

/**
 * What a `client_id` stands for: every field but the conflict check. Sent again with the same key it is a retry;
 * with another, a mistake. Stored receipts hold its hash, so a field that is null or left out adds nothing to it.
 */
export function actionKey(caseId: string, action: CaseAction): string {
  const { type, text, to, client_id, expected_updated_at, ...rest } = { to: null, ...action };
  const others = Object.entries(rest).filter(([, value]) => value != null);
  return canonicalize([caseId, type, to, text, ...(others.length > 0 ? [Object.fromEntries(others)] : [])])!;
}

export function takeNextKey({ depot_id }: TakeNextRequest): string {
  return JSON.stringify(['take_next', depot_id ?? null]);
}
