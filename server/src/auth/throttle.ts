import { refusal } from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { refuse } from '../platform/errors';
import { sha256 } from '../platform/hash';

interface FailureLimit {
  failures: number;
  windowMs: number;
}

const USER_LIMIT: FailureLimit = { failures: 10, windowMs: 15 * 60_000 };
/** Room for 600 people who join on one morning and each mistype three times. */
export const SERVER_LIMIT: FailureLimit = { failures: 2000, windowMs: 6 * 3_600_000 };

/**
 * Locks the user until the transaction ends, so that guesses sent together are counted one by one.
 * Gives the hash under which their failures are counted.
 */
export async function throttleUser(db: Db, userId: string, now: Date): Promise<string> {
  const user = await db
    .selectFrom('users')
    .select(['issuer', 'subject'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) refuse(refusal('unauthenticated'));
  const accountHash = sha256(`${user.issuer} ${user.subject}`);
  const retryAfterSeconds = await secondsToWait(db, USER_LIMIT, sql`account_hash = ${accountHash}`, now);
  if (retryAfterSeconds > 0) refuse(refusal('rate_limited', 'too_many_codes'), { retryAfterSeconds });
  return accountHash;
}

/** For how long codes that name no address stay paused. 0 when they are not. */
export function serverPauseSeconds(db: Db, now: Date): Promise<number> {
  return secondsToWait(db, SERVER_LIMIT, sql`counts_for_server`, now);
}

/** A failure during a pause is no guess at an open code, and must not prolong the pause. */
export async function noteFailure(db: Db, account_hash: string, isPaused: boolean, now: Date): Promise<void> {
  await db
    .insertInto('invite_failures')
    .values({ account_hash, failed_at: now.toISOString(), counts_for_server: !isPaused })
    .execute();
}

async function secondsToWait(
  db: Db,
  { failures, windowMs }: FailureLimit,
  counted: RawBuilder<boolean>,
  now: Date,
): Promise<number> {
  const oldestThatCounts = await db
    .selectFrom('invite_failures')
    .select('failed_at')
    .where(counted)
    .orderBy('failed_at', 'desc')
    .offset(failures - 1)
    .limit(1)
    .executeTakeFirst();
  if (!oldestThatCounts) return 0;
  return Math.max(Date.parse(oldestThatCounts.failed_at) + windowMs - now.getTime(), 0) / 1000;
}
