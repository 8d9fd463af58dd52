import { refusal } from '@vehicle-cases/domain';
import type { Db } from '../db/database';
import { refuse } from '../platform/errors';

const MAX_FAILURES = 10;
export const FAILURE_WINDOW_MS = 15 * 60_000;

/** Locks the user until the transaction ends, so that guesses sent together are counted one by one. */
export async function throttleGuesses(db: Db, userId: string, now: Date): Promise<void> {
  await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const oldestThatCounts = await db
    .selectFrom('invite_failures')
    .select('failed_at')
    .where('user_id', '=', userId)
    .orderBy('failed_at', 'desc')
    .offset(MAX_FAILURES - 1)
    .limit(1)
    .executeTakeFirst();
  if (!oldestThatCounts) return;
  const waitMs = Date.parse(oldestThatCounts.failed_at) + FAILURE_WINDOW_MS - now.getTime();
  if (waitMs > 0) refuse(refusal('rate_limited', 'too_many_codes'), { retryAfterSeconds: waitMs / 1000 });
}

export async function noteFailure(db: Db, userId: string, now: Date): Promise<void> {
  await db.insertInto('invite_failures').values({ user_id: userId, failed_at: now.toISOString() }).execute();
}
