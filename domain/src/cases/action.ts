import canonicalize from 'canonicalize';
import { z } from 'zod';
import { says } from '../input/check';
import { dateField, idField, textField, timeField } from '../input/fields';
import { odometerField } from '../input/odometer';
import { CORRECTABLE_FIELDS } from './event';
import { SEVERITIES } from './severity';

export const MAX_TEXT_LENGTH = 2000;

// Missing or short text is left to the rules, so that the loser of a race hears of the conflict first.
export const actionTextField = textField(0, MAX_TEXT_LENGTH, 'text_length')
  .nullish()
  .transform((text) => text || null);

/** Null is the same as leaving the field out. */
function optional<Value, Input>(
  field: z.ZodType<Value, Input>,
): z.ZodOptional<z.ZodType<Value | undefined, Input | null>> {
  return field
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

const common = { expected_updated_at: timeField, text: actionTextField, client_id: idField.nullish() };
const leavingQueue = { ...common, expected_passed_over: optional(z.int().min(0)) };
const withHold = { ...common, off_road: optional(z.boolean()) };

export const caseActionSchema = z.discriminatedUnion(
  'type',
  [
    z.object({ ...leavingQueue, type: z.literal('take') }),
    z.object({ ...leavingQueue, type: z.literal('assign'), to: idField }),
    z.object({ ...common, type: z.literal('set_severity'), to: z.enum(SEVERITIES) }),
    z.object({ ...common, type: z.literal('start') }),
    z.object({ ...common, type: z.literal('wait'), until: optional(dateField) }),
    z.object({ ...withHold, type: z.literal('resolve') }),
    z.object({ ...withHold, type: z.literal('reject') }),
    z.object({ ...withHold, ...leavingQueue, type: z.literal('reopen') }),
    z.object({ ...common, type: z.literal('comment'), expected_updated_at: timeField.nullish() }),
    z.object({ ...common, type: z.literal('set_off_road'), off_road: z.boolean() }),
    z
      .object({
        ...common,
        type: z.literal('correct'),
        vehicle_id: optional(idField),
        category_id: optional(idField),
        depot_id: optional(idField),
        odometer_km: odometerField.nullish().meta({ description: 'Null removes the reading' }),
      })
      .refine(
        (action) => CORRECTABLE_FIELDS.some((name) => action[name] !== undefined),
        says('nothing_to_correct'),
      ),
    z.object({ ...common, type: z.literal('duplicate'), to: idField }),
    z.object({ ...common, type: z.literal('hand_back') }),
  ],
  says('not_allowed_value'),
);
export type ActionRequest = z.input<typeof caseActionSchema>;
export type CaseAction = z.output<typeof caseActionSchema>;
export type ActionType = CaseAction['type'];
export type ActionOf<Type extends ActionType> = Extract<CaseAction, { type: Type }> & { type: Type };

export const takeNextSchema = z.object({
  depot_id: idField.nullish(),
  client_id: idField.nullish(),
  expected_self_promotion: optional(z.boolean()).meta({
    description: 'If false, a case that would be flagged self_promoted is not taken, and the answer is 409',
  }),
});
export type TakeNextRequest = z.input<typeof takeNextSchema>;

/**
 * What a `client_id` stands for: every field but the conflict checks. Sent again with the same key it is a retry;
 * with another, a mistake. Stored receipts hold its hash, so a field that is left out adds nothing to it.
 */
export function actionKey(caseId: string, action: CaseAction): string {
  const { type, text, to, client_id, expected_updated_at, ...rest } = { to: null, ...action };
  const others = Object.entries(rest).filter(
    ([name, value]) => value !== undefined && name !== 'expected_passed_over',
  );
  return canonicalize([caseId, type, to, text, ...(others.length > 0 ? [Object.fromEntries(others)] : [])])!;
}

export function takeNextKey({ depot_id }: TakeNextRequest): string {
  return JSON.stringify(['take_next', depot_id ?? null]);
}
