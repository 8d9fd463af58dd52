import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { runPrepared } from '../db/prepared';
import type { Clock } from './clock';
import { liveTokens } from './sessions';

const GATHER_MS = 100;

export type IsStoredToken = (tokenHash: string) => Promise<boolean>;

/**
 * For an address that sends too many unknown tokens. Refusing all its tokens unseen would lock out the members
 * who share that address, so they are gathered and looked up together: ten queries a second at most.
 */
export function tokenChecker(database: Database, clock: Clock): IsStoredToken {
  let batch: { hashes: string[]; stored: Promise<Set<string>> } | null = null;

  async function lookUpSoon(hashes: string[]): Promise<Set<string>> {
    await pause(GATHER_MS);
    batch = null;
    const rows = await database.withoutTransaction((db) =>
      runPrepared(
        db,
        sql<{
          token_hash: string;
        }>`select token_hash from ${liveTokens(clock())} s where token_hash = any(${hashes})`,
      ),
    );
    return new Set(rows.map(({ token_hash }) => token_hash));
  }

  return async (tokenHash) => {
    if (!batch) {
      const hashes: string[] = [];
      batch = { hashes, stored: lookUpSoon(hashes) };
    }
    batch.hashes.push(tokenHash);
    return (await batch.stored).has(tokenHash);
  };
}
