import type { z } from 'zod';
import { isMessageKey, type MessageKey } from '../messages/messages';
import type { FieldProblems } from '../messages/refusal';

export type Checked<T> = { ok: true; value: T } | { ok: false; fields: FieldProblems };

/** Checks input for a form or a route, and gives the first problem of each field as a message key. */
export function checkInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { error: generalProblem });
  if (result.success) return { ok: true, value: result.data };
  const fields: FieldProblems = {};
  for (const { path, message } of result.error.issues) {
    fields[String(path[0] ?? 'body')] ??= isMessageKey(message) ? message : 'not_allowed_value';
  }
  return { ok: false, fields };
}

/** Names a schema's message, so that a mistyped key does not compile. A missing value is "required". */
export function says(key: MessageKey): { error: (issue: { input?: unknown }) => MessageKey } {
  return { error: ({ input }) => (input == null ? 'required' : key) };
}

function generalProblem(issue: z.core.$ZodRawIssue): MessageKey {
  if (issue.input == null) return 'required';
  return issue.code === 'invalid_type' ? 'wrong_type' : 'not_allowed_value';
}
