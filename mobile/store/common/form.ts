import { ApiRefusal } from '@vehicle-cases/client';
import { checkInput, messageText } from '@vehicle-cases/domain';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { useLanguage } from '@/lib/i18n';
import { sendFailureText } from '../cases/send-once';
import { useResumableState } from '../session/interrupted';

interface FormOptions<Values, Schema extends z.ZodType> {
  /** A field follows it until the user has touched that field. */
  initial: Values;
  schema: Schema;
  /** Under this name, what was typed outlives the end of a session. */
  resumeAs?: string;
  /** Turns what was typed into what the schema takes, under the same field names. */
  toInput?: (values: Values) => unknown;
  onSubmit: (checked: z.output<Schema>) => Promise<unknown>;
}

export interface Form<Values> {
  values: Values;
  /** The props of one field: `<TextField label="Name" {...form.field('name')} />`. */
  field<Name extends keyof Values & string>(
    name: Name,
  ): { value: Values[Name]; onChange: (value: Values[Name]) => void; error: string | undefined };
  /** A failure that belongs to no field. */
  error: string | null;
  changed: boolean;
  isTouched(name: string): boolean;
  busy: boolean;
  submit(): void;
}

/** Checks with the schema that the server uses, sends once, and puts each problem under its field. */
export function useForm<Values extends object, Schema extends z.ZodType>(
  options: FormOptions<Values, Schema>,
): Form<Values> {
  const { initial, schema, toInput, onSubmit } = options;
  const language = useLanguage();
  const [edits, setEdits] = useResumableState<Partial<Values>>(options.resumeAs ?? null, {});
  const values = { ...initial, ...edits };
  const [problems, setProblems] = useState<Record<string, string | undefined>>({});
  const [error, setError] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);
  const sending = useRef(false);

  function show(fields: Record<string, string>, otherwise: string): void {
    setProblems(fields);
    setError(Object.keys(fields).some((name) => name in values) ? null : otherwise);
  }

  function submit(): void {
    if (sending.current) return;
    const checked = checkInput(schema, toInput ? toInput(values) : values);
    if (!checked.ok) {
      const texts = Object.entries(checked.fields).map(
        ([name, key]) => [name, messageText(key, language)] as const,
      );
      return show(Object.fromEntries(texts), texts.map(([, text]) => text).join(' '));
    }
    sending.current = true;
    setBusy(true);
    setProblems({});
    setError(null);
    onSubmit(checked.value)
      .catch((failure: Error) =>
        show(failure instanceof ApiRefusal ? failure.fields : {}, sendFailureText(failure)),
      )
      .finally(() => {
        sending.current = false;
        setBusy(false);
      });
  }

  return {
    values,
    field: (name) => ({
      value: values[name],
      error: problems[name],
      onChange(value) {
        setEdits((before) => ({ ...before, [name]: value }));
        setProblems((before) => ({ ...before, [name]: undefined }));
        setError(null);
      },
    }),
    error,
    changed: JSON.stringify(values) !== JSON.stringify(initial),
    isTouched: (name) => name in edits,
    busy,
    submit,
  };
}
