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
    z.object({ ...common, type: z.enum(['take', 'start', 'wait', 'resolve', 'reject', 'reopen']) }),
    z.object({ ...common, type: z.literal('assign'), to: idField }),
    z.object({ ...common, type: z.literal('set_severity'), to: z.enum(SEVERITIES) }),
    z.object({ ...common, type: z.literal('comment'), expected_updated_at: timeField.nullish() }),
  ],
  says('not_allowed_value'),
);
export type ActionRequest = z.input<typeof caseActionSchema>;
export type CaseAction = z.output<typeof caseActionSchema>;
export type ActionType = CaseAction['type'];

export const takeNextSchema = z.object({ depot_id: idField.nullish(), client_id: idField.nullish() });
export type TakeNextRequest = z.input<typeof takeNextSchema>;

/** What a `client_id` stands for. Sent again with the same key it is a retry; with another, a mistake. */
export function actionKey(caseId: string, action: CaseAction): string {
  return JSON.stringify([caseId, action.type, 'to' in action ? action.to : null, action.text]);
}

export function takeNextKey({ depot_id }: TakeNextRequest): string {
  return JSON.stringify(['take_next', depot_id ?? null]);
}
