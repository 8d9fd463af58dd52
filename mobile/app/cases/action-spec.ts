import type { CaseAction, FullCase } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';
import type { FormType } from '@/lib/cases/action-form';
import type { IconName } from '@/lib/theme/marks';

type OwnFields<Request, Type> = Request extends { type: infer Types }
  ? Type extends Types
    ? Omit<Request, 'type' | 'text' | 'client_id' | 'expected_updated_at'>
    : never
  : never;

/** The fields that this action's request has, besides those of every action. */
export type ActionFields<Type extends FormType> = OwnFields<CaseAction | { type: 'note' }, Type>;

type Wording = (t: TFunction, item: FullCase) => string;

export interface PickerProps<Value> {
  item: FullCase;
  value: Value | undefined;
  /** All of the form's values, for a field that depends on another. */
  values: Record<string, unknown>;
  /** Why the value was refused. */
  error?: string;
  onChange: (value: Value | undefined) => void;
}

export interface WarningProps<Fields> {
  item: FullCase;
  values: Partial<Fields>;
}

export interface FieldSpec<Value> {
  /** Without one, the initial value is sent unasked. */
  Picker?: ComponentType<PickerProps<Value>>;
  /** `opened` is the case as it was when the form opened, and `chosen` what the user has chosen since. */
  initial?(item: FullCase, opened: FullCase, chosen: Record<string, unknown>): Value | undefined;
  /** A field that does not apply to this case is neither shown nor sent. */
  appliesTo?(item: FullCase): boolean;
  /** Makes an answer required, and is shown above the buttons without one. */
  missing?: Wording;
}

export interface TextSpec<Fields> {
  label: Wording;
  /** Without it, the text field is always shown. */
  isAsked?(item: FullCase, values: Partial<Fields>): boolean;
  /** Only staff will read the text. */
  isInternal?: boolean;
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
  /** What these choices would lead to. It stays in view, above the buttons. */
  Warning?: ComponentType<WarningProps<Fields>>;
  /** Whether the case already is as these choices would make it. */
  isAlreadySo?(item: FullCase, values: Partial<Fields>): boolean;
  fields: { [Name in keyof Fields]-?: FieldSpec<Exclude<Fields[Name], undefined>> };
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
  opened = item,
): Record<string, unknown> {
  return Object.fromEntries(
    fieldsFor(spec, item).map(([name, field]) => [
      name,
      name in chosen ? chosen[name] : field.initial?.(item, opened, chosen),
    ]),
  );
}
