import { z } from 'zod';
import type { Language } from './language';
import { messageText, type MessageKey } from './messages';

const HTTP_STATUS = {
  unauthenticated: 401,
  forbidden: 403,
  no_membership: 403,
  not_found: 404,
  stale: 409,
  queue_changed: 409,
  self_promotion: 409,
  too_large: 413,
  invalid_input: 422,
  invalid_transition: 422,
  severity_required: 422,
  text_required: 422,
  reopen_expired: 422,
  invalid_assignee: 422,
  client_id_reused: 422,
  case_full: 422,
  invalid_photo: 422,
  too_many_photos: 422,
  duplicate_registration: 422,
  last_admin: 422,
  nothing_to_erase: 422,
  still_active: 422,
  member_erased: 422,
  invalid_invite: 422,
  already_member: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  photo_store_unavailable: 503,
} satisfies Partial<Record<MessageKey, number>>;

export type ErrorCode = keyof typeof HTTP_STATUS;
export type FieldProblems = Record<string, MessageKey>;

/** A coded "no". It holds message keys, and gets its language only when it is shown. */
export interface Refusal {
  code: ErrorCode;
  message: MessageKey;
  fields?: FieldProblems;
}

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

export function refusal(code: ErrorCode, message: MessageKey = code): Refusal {
  return { code, message };
}

export function fieldRefusal(fields: FieldProblems, code: ErrorCode = 'invalid_input'): Refusal {
  return { code, message: code, fields };
}

export function httpStatus({ code }: Refusal): number {
  return HTTP_STATUS[code];
}

export function errorBody({ code, message, fields }: Refusal, language: Language): ErrorBody {
  if (!fields) return { code, message: messageText(message, language) };
  const problems = Object.entries(fields).map(([name, key]) => [name, messageText(key, language)] as const);
  // A caller that shows only the message should still learn the cause.
  const causes = problems.map(([name, text]) => `${name}: ${text}`).join(' ');
  return {
    code,
    message: message === 'invalid_input' ? causes : messageText(message, language),
    fields: Object.fromEntries(problems),
  };
}
