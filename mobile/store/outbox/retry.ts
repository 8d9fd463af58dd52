import { ApiRefusal } from '@vehicle-cases/client';
import { canSend, type Draft } from '../../lib/report/draft';

const RETRY_AFTER_MS = [5_000, 30_000, 120_000];
// For a wait that uses no attempt. Offline it hardly matters, since reconnecting sends at once.
const FREE_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 15 * 60_000;
const WORTH_REPEATING = [401, 408, 429];

/** The server has said no to the content itself, so sending it again would change nothing. */
export function isFinalRefusal(error: unknown): error is ApiRefusal {
  return error instanceof ApiRefusal && error.status < 500 && !WORTH_REPEATING.includes(error.status);
}

export function afterFailure(draft: Draft, error: unknown, now: number, offline: boolean): Partial<Draft> {
  const answer = error instanceof ApiRefusal ? error : null;
  const last_error = answer?.message ?? null;
  if (answer?.status === 429) {
    const asked = answer.retryAfterSeconds === null ? FREE_WAIT_MS : answer.retryAfterSeconds * 1000;
    return { last_error, due_at: now + Math.min(asked, LONGEST_WAIT_MS) };
  }
  if (!answer && offline) return { last_error, due_at: now + FREE_WAIT_MS };
  const wait = RETRY_AFTER_MS[draft.attempts];
  return { last_error, attempts: draft.attempts + 1, due_at: wait === undefined ? null : now + wait };
}

/** How long until a draft is due: 0 for now, Infinity for not by itself. */
export function waitLeft(draft: Draft, now: number): number {
  if (!canSend(draft) || draft.due_at === null) return Infinity;
  const left = draft.due_at - now;
  // No wait is ever set that long, so the phone's clock has been turned back.
  return left > LONGEST_WAIT_MS ? 0 : Math.max(left, 0);
}
