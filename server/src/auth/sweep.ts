import type { Database, Db } from '../db/database';
import type { Clock } from '../platform/clock';
import type { TimedJob } from '../platform/loop';
import { SESSION_IDLE_MS } from '../platform/sessions';
import { SERVER_LIMIT } from './throttle';

// A spent ID token must stay on record until no server's clock would still accept it.
const GRACE_MS = 3_600_000;

/** Only frees space: every check compares times by itself. */
export function signInSweep({ database, clock }: { database: Database; clock: Clock }): TimedJob {
  return {
    name: 'sign_in_sweep',
    everyMs: 10 * 60_000,
    run: () => database.withoutTransaction((db) => sweepExpired(db, clock())),
  };
}

async function sweepExpired(db: Db, now: Date): Promise<void> {
  const ago = (ms: number): string => new Date(now.getTime() - ms - GRACE_MS).toISOString();
  await db.deleteFrom('sign_in_attempts').where('expires_at', '<', ago(0)).execute();
  await db.deleteFrom('used_id_tokens').where('expires_at', '<', ago(0)).execute();
  await db.deleteFrom('invites').where('expires_at', '<', ago(0)).execute();
  await db.deleteFrom('invite_failures').where('failed_at', '<', ago(SERVER_LIMIT.windowMs)).execute();
  await db.deleteFrom('deactivated_sessions').where('last_used_at', '<', ago(SESSION_IDLE_MS)).execute();
  await db.deleteFrom('sessions').where('expires_at', '<', ago(0)).execute();
  await db.deleteFrom('sessions').where('last_used_at', '<', ago(SESSION_IDLE_MS)).execute();
}
