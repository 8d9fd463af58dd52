import { createHash, randomBytes } from 'node:crypto';
import type { CodeExchange } from '@vehicle-cases/domain';
import type { Db } from '../db/database';
import { violates } from '../db/engine';
import type { Tables } from '../db/tables';
import { sha256 } from '../platform/hash';

const ATTEMPT_MS = 10 * 60_000;

/** A sign-in under way. It lives in the database, so that any server can carry it on. */
type Attempt = Tables['sign_in_attempts'];
type AppRequest = Pick<Attempt, 'return_url' | 'state' | 'code_challenge'>;

/** Gives the attempt's id, which travels to the issuer and back as its `state`. */
export async function beginAttempt(db: Db, request: AppRequest, now: Date): Promise<string> {
  const id = randomBytes(24).toString('base64url');
  const expires_at = new Date(now.getTime() + ATTEMPT_MS).toISOString();
  await db
    .insertInto('sign_in_attempts')
    .values({ id, ...request, expires_at })
    .execute();
  return id;
}

export function findAttempt(db: Db, id: string): Promise<Attempt | undefined> {
  return db.selectFrom('sign_in_attempts').selectAll().where('id', '=', id).executeTakeFirst();
}

/** An attempt takes one code, and a code belongs to one attempt. The same pair again is a reloaded page. */
export async function attachCode(db: Db, id: string, code: string, now: Date): Promise<boolean> {
  const code_hash = sha256(code);
  try {
    const attached = await db
      .updateTable('sign_in_attempts')
      .set({ code_hash })
      .where('id', '=', id)
      .where('expires_at', '>', now.toISOString())
      .where((is) => is('code_hash', 'is', null).or('code_hash', '=', code_hash))
      .returning('id')
      .executeTakeFirst();
    return attached !== undefined;
  } catch (error) {
    if (violates(error, 'sign_in_attempts_code_hash_key')) return false;
    throw error;
  }
}

/** A wrong verifier leaves the attempt alone, so that whoever overhears a code cannot spoil the sign-in. */
export function finishAttempt(db: Db, exchange: CodeExchange, now: Date): Promise<Attempt | undefined> {
  return db
    .deleteFrom('sign_in_attempts')
    .where('code_hash', '=', sha256(exchange.code))
    .where('code_challenge', '=', createHash('sha256').update(exchange.code_verifier).digest('base64url'))
    .where('expires_at', '>', now.toISOString())
    .returningAll()
    .executeTakeFirst();
}
