import type { ActionRequest, ActionType, FullCase } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';
import type { IconName } from '@/lib/theme/marks';

type OwnFields<Request, Type> = Request extends { type: infer Types }
  ? Type extends Types
    ? Omit<Request, 'type' | 'text' | 'client_id' | 'expected_updated_at'>
    : never
  : never;

/** The fields that this action's request has, besides those of every action. */
export type ActionFields<Type extends ActionType> = OwnFields<ActionRequest, Type>;

type Wording = (t: TFunction, item: FullCase) => string;

export interface PickerProps<Value> {
  item: FullCase;
  value: Value | undefined;
  /** Why the value was refused. */
  error?: string;
  onChange: (value: Value | undefined) => void;
}

export interface FieldSpec<Value> {
  /** Without one, the initial value is sent unasked. */
  Picker?: ComponentType<PickerProps<Value>>;
  initial?(item: FullCase): Value | undefined;
  /** A field that does not apply to this case is neither shown nor sent. */
  appliesTo?(item: FullCase): boolean;
  /** Makes an answer required, and is shown above the buttons without one. */
  missing?: Wording;
}

export interface TextSpec<Fields> {
  label: Wording;
  /** Without it, the text field is always shown. */
  isAsked?(item: FullCase, values: Partial<Fields>): boolean;
  /** Who will read the text, where that is not the reporter or the workshop. */
  audience?: Wording;
  /** Offered as buttons that add to the text. */
  phrases?(t: TFunction): Record<string, string>;
  autoFocus?: boolean;
}

/** How the app offers one action. Its form shows the notes, the fields in their order, and then the text. */
export interface ActionSpec<Fields = Record<string, unknown>> {
  icon: IconName;
  /** On its button, and as its form's title. */
  label: Wording;
  /** On the form's filled button. */
  confirm: Wording;
  danger?: boolean;
  /** Whether there is nothing to choose, write or know first, so that its button sends it with no form. */
  isOneTap?(item: FullCase): boolean;
  /** What to know before acting. */
  Notes?: ComponentType<{ item: FullCase }>;
  fields: { [Name in keyof Fields]-?: FieldSpec<NonNullable<Fields[Name]>> };
  text: TextSpec<Fields>;
}

export function fieldsFor({ fields }: ActionSpec, item: FullCase): [string, FieldSpec<unknown>][] {
  return Object.entries(fields as Record<string, FieldSpec<unknown>>).filter(
    ([, field]) => field.appliesTo?.(item) ?? true,
  );
}

/** What would be sent: for each field that applies, the user's choice or else its initial value. */
export function fieldValues(
  spec: ActionSpec,
  item: FullCase,
  chosen: Record<string, unknown> = {},
): Record<string, unknown> {
  return Object.fromEntries(
    fieldsFor(spec, item).map(([name, field]) => [
      name,
      name in chosen ? chosen[name] : field.initial?.(item),
    ]),
  );
}
